import { StyleSheet, View } from 'react-native';

import { getCornerStyle, sizes, spacing, tones } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppPressable } from './app-pressable';
import { StatusLabel, type StatusLabelProps } from './status-label';

interface BadgeProps extends StatusLabelProps {
  onPress?: () => void;
  /** Replaces `label` for screen readers when the badge is pressable. */
  accessibilityLabel?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  onPress,
  accessibilityLabel = label,
}: BadgeProps) {
  const { colors } = useTheme();
  const badge = (
    <View style={[styles.badge, { backgroundColor: colors[tones[tone].tint] }]}>
      <StatusLabel label={label} tone={tone} icon={icon} />
    </View>
  );
  if (!onPress) return badge;

  return (
    <AppPressable
      role="button"
      label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      {badge}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...getCornerStyle('chip'),
    minHeight: 28,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
