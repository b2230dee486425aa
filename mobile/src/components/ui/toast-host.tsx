import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { borderWidths, getCornerStyle, motion, shadows, sizes, spacing } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { useTheme } from '@/hooks/use-theme';
import { dismissToast, useToastStore } from '@/store/toast-store';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon } from './icon';
import { TONE_ICONS } from './notice';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

/** Shows the current toast above the floating bars and the keyboard. Mount it after the navigator. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const offset = useToastStore(({ offsets }) =>
    Math.max(0, ...offsets.map(({ height }) => height)),
  );
  const { colors } = useTheme();
  const { sideInset, bottomInset } = useLayoutMetrics(sizes.maxFloatingWidth);
  const keyboardHeight = useKeyboardState(({ height }) => height);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'success', action } = toast;
  const barBottom = Math.max(bottomInset, keyboardHeight + spacing.sm);

  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(motion.dialog.enterMs)}
      exiting={FadeOut.duration(motion.dialog.exitMs)}
      style={[
        styles.toast,
        {
          left: sideInset,
          right: sideInset,
          bottom: barBottom + sizes.tabBar + spacing.md + offset,
          backgroundColor: colors.toast,
          borderColor: colors.border,
        },
      ]}
    >
      <Icon name={TONE_ICONS[tone]} size={18} color={tone} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...getCornerStyle('card'),
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.floatingControl,
    paddingHorizontal: spacing.lg,
    borderWidth: borderWidths.hairline,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
