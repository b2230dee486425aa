import { StyleSheet, View } from 'react-native';

import { getCornerStyle, sizes, spacing, type Tone, tones } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { useTheme } from '@/hooks/use-theme';

import type { Action } from './app-pressable';
import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Notice({
  message,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  action,
}: NoticeProps) {
  const { colors } = useTheme();
  const { isLargeText } = useLayoutMetrics();
  const { color, tint } = tones[tone];

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText variant="label" style={[styles.message, isLargeText && styles.fullLine]}>
        {message}
      </AppText>
      {action && <Button variant="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...getCornerStyle('card'),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  message: { flexGrow: 1, flexBasis: 0, minWidth: 0, paddingVertical: spacing.md },
  fullLine: { flexBasis: '80%' },
});
