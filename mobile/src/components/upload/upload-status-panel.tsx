import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { getCornerStyle, spacing, tones } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import type { UploadDescription } from './describe-upload';

export function UploadStatusPanel({ heading, detail, tone, icon, progress }: UploadDescription) {
  const { colors } = useTheme();
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.panel, { backgroundColor: colors[tint] }]}>
      <View style={[styles.icon, { backgroundColor: colors.elevated }]}>
        <Icon name={icon} size={24} color={color} />
      </View>
      <AppText role="heading" aria-live="polite" variant="heading" color={color} isCentered>
        {heading}
      </AppText>
      <AppText variant="label" isCentered isTabular>
        {detail}
      </AppText>
      {progress !== undefined && (
        <View style={styles.progress}>
          <ProgressBar label={heading} progress={progress} trackColor="elevated" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...getCornerStyle('card'),
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: 200,
    padding: spacing.xl,
  },
  icon: { ...getCornerStyle('card'), padding: spacing.lg, marginBottom: spacing.sm },
  progress: { width: '70%', marginTop: spacing.md },
});
