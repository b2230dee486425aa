import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { addToastOffset } from '@/store/toast-store';

import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';
import { EdgeGradient } from './edge-gradient';
import { FloatingButton } from './floating-button';
import { FrostedPanel } from './frosted-panel';
import { ScreenFrame, type ScreenProps } from './screen-frame';

interface StackScreenProps extends ScreenProps {
  onBack?: () => void;
  primaryAction?: ButtonProps;
  onMore?: () => void;
}

/** The frame of a pushed screen. Its floating bar stays above the keyboard. */
export function StackScreen({ onBack, primaryAction, onMore, ...screenProps }: StackScreenProps) {
  const { sideInset, bottomInset } = useLayoutMetrics(sizes.maxFloatingWidth);
  const [barHeight, setBarHeight] = useState<number>(sizes.floatingControl);
  const disabledReason = primaryAction?.disabledReason;
  const reasonHeight = disabledReason ? barHeight - sizes.floatingControl : 0;
  useEffect(() => (reasonHeight > 0 ? addToastOffset(reasonHeight) : undefined), [reasonHeight]);

  const bar = (
    <KeyboardStickyView
      offset={{ opened: bottomInset - spacing.sm }}
      onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { left: sideInset, right: sideInset, bottom: bottomInset }]}
    >
      {disabledReason ? (
        <FrostedPanel style={styles.reason}>
          <AppText variant="caption" color="textMuted" isCentered>
            {disabledReason}
          </AppText>
        </FrostedPanel>
      ) : null}
      <View style={styles.controls}>
        {onBack && <FloatingButton kind="back" label="Back" onPress={onBack} />}
        <View style={styles.primary}>
          {primaryAction && (
            <Button
              {...primaryAction}
              disabledReason={undefined}
              isDisabled={primaryAction.isDisabled || Boolean(disabledReason)}
            />
          )}
        </View>
        {onMore && <FloatingButton kind="more" label="More options" onPress={onMore} />}
      </View>
    </KeyboardStickyView>
  );

  const controls = (
    <>
      {disabledReason ? <EdgeGradient edge="bottom" height={bottomInset + 2 * barHeight} /> : null}
      {bar}
    </>
  );

  return <ScreenFrame {...screenProps} controlsHeight={barHeight} controls={controls} />;
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', gap: spacing.sm, pointerEvents: 'box-none' },
  reason: { alignSelf: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  primary: { flex: 1 },
});
