import { type ReactNode, use } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { borderWidths, getCornerStyle, motion, sizes, spacing } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { useModalPresence, useModalProgress } from '@/hooks/use-modal-transition';
import { useTheme } from '@/hooks/use-theme';

import { Coverable, CoverContext } from './coverable';

export interface ModalProps {
  isVisible: boolean;
  /** Requests closing: a tap on the scrim, Android's back button or the escape gesture. */
  onClose: () => void;
  /** Runs once the modal has left the screen, when iOS can present another. */
  onClosed?: () => void;
}

interface ModalFrameProps extends ModalProps {
  kind: 'sheet' | 'dialog';
  label: string;
  children: ReactNode;
}

/** The scrim, panel and transition that Sheet and Dialog share. A closed one creates none of them. */
export function ModalFrame({ onClosed, ...modalProps }: ModalFrameProps) {
  const isMounted = useModalPresence(
    modalProps.isVisible,
    motion[modalProps.kind].exitMs,
    onClosed,
  );
  return isMounted ? <MountedModal {...modalProps} /> : null;
}

function MountedModal({ kind, label, isVisible, onClose, children }: ModalFrameProps) {
  const isSheet = kind === 'sheet';
  const isCovered = use(CoverContext) !== null;
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { sideInset, topInset, bottomInset } = useLayoutMetrics(
    isSheet ? sizes.maxFloatingWidth : sizes.maxDialogWidth,
  );
  const progress = useModalProgress(isVisible, motion[kind]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() =>
    isSheet
      ? { transform: [{ translateY: (1 - progress.get()) * height }] }
      : {
          opacity: progress.get(),
          transform: [{ scale: interpolate(progress.get(), [0, 1], [0.94, 1]) }],
        },
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={() => isCovered || onClose()}
    >
      <Coverable>
        <View onAccessibilityEscape={onClose} style={styles.fill}>
          <Animated.View
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
          >
            <Pressable
              role="button"
              aria-label="Dismiss"
              onPress={() => onClose()}
              style={styles.scrimTarget}
            />
          </Animated.View>
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={spacing.sm - bottomInset}
            style={styles.passThrough}
          >
            <View
              style={[
                styles.passThrough,
                {
                  justifyContent: isSheet ? 'flex-end' : 'center',
                  paddingHorizontal: sideInset,
                  paddingTop: topInset + spacing.sm,
                  paddingBottom: bottomInset,
                },
              ]}
            >
              <Animated.View
                style={[
                  styles.panel,
                  isSheet && styles.sheetPanel,
                  { backgroundColor: colors.elevated, borderColor: colors.border },
                  panelStyle,
                ]}
              >
                {children}
              </Animated.View>
            </View>
          </KeyboardAvoidingView>
        </View>
      </Coverable>
      {/* Absorbs a second tap during the exit animation. */}
      {!isVisible && (
        <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
      )}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrimTarget: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
  panel: {
    ...getCornerStyle('sheet'),
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: borderWidths.hairline,
  },
  // Larger than the screen's content, whose title and floating bar would show at its corners.
  sheetPanel: {
    marginHorizontal: -spacing.sm,
    marginTop: -spacing.sm,
    maxHeight: sizes.maxSheetHeight,
  },
});
