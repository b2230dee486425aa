import {
  calculateOpenRate,
  calculatePositiveShare,
  outcomeSchema,
  type ReportTotals,
} from '@deckroam/domain';
import { StyleSheet, View } from 'react-native';

import { OUTCOMES } from '@/components/meetings/outcomes';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ROW_PADDING } from '@/components/ui/row-content';
import { StackedBar } from '@/components/ui/stacked-bar';
import { spacing, tones } from '@/constants/theme';
import { formatCount } from '@/lib/format';
import { formatPercent, formatTotal } from '@/lib/reports/figures';

interface OutcomeRowProps {
  name: string;
  totals: ReportTotals;
  onPress: () => void;
}

export function OutcomeRow({ name, totals, onPress }: OutcomeRowProps) {
  const positiveShare = calculatePositiveShare(totals.outcomes);
  const openRate = calculateOpenRate(totals.emails);
  const value = positiveShare === null ? 'No outcomes' : `${formatPercent(positiveShare)} positive`;
  const meetingCount = formatCount(totals.sessionCount, 'meeting');
  const details =
    openRate === null ? meetingCount : `${meetingCount} · ${formatPercent(openRate)} opened`;
  const segments = outcomeSchema.options
    .map((outcome) => ({ ...OUTCOMES[outcome], count: totals.outcomes[outcome] }))
    .filter(({ count }) => count > 0);
  const counts = segments.map(({ label, count }) => `${label} ${count}`);

  return (
    <AppPressable
      role="button"
      label={[name, value, details, ...counts].join(', ')}
      accessibilityHint="Filters the report"
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.line}>
        <AppText variant="label" numberOfLines={2} style={styles.fill}>
          {name}
        </AppText>
        <AppText variant="labelStrong" isTabular>
          {value}
        </AppText>
      </View>
      <StackedBar
        segments={segments.map(({ count, tone }) => ({ count, color: tones[tone].color }))}
      />
      <View style={[styles.line, styles.wrapped]}>
        <AppText variant="caption" color="textMuted" style={styles.details}>
          {details}
        </AppText>
        <View style={styles.line}>
          {segments.map(({ label, count, icon, tone }) => (
            <View key={label} style={styles.count}>
              <Icon name={icon} size={14} color={tones[tone].color} />
              <AppText variant="caption" color="textMuted" isTabular>
                {formatTotal(count)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.md,
  },
  line: { flexDirection: 'row', columnGap: spacing.sm },
  wrapped: { flexWrap: 'wrap', rowGap: spacing.xxs },
  fill: { flex: 1 },
  details: { flexGrow: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
