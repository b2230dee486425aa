import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { ProgressBar } from './progress-bar';

interface MeterRowProps {
  title: string;
  subtitle?: string;
  value: string;
  /** Length of the bar, from 0 to 1. */
  fraction: number;
  leading?: ReactNode;
}

/** A row of a horizontal bar chart, such as the time on one slide. */
export function MeterRow({ title, subtitle, value, fraction, leading }: MeterRowProps) {
  return (
    <View accessible style={styles.row}>
      {leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="caption" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" isTabular>
            {value}
          </AppText>
        </View>
        <View aria-hidden>
          <ProgressBar label={title} progress={fraction} />
        </View>
        {subtitle ? (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  body: { flex: 1, gap: spacing.xs },
  text: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
