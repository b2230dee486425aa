import type { Report } from '@deckroam/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { borderWidths, sizes, spacing } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { useTheme } from '@/hooks/use-theme';
import { formatCount } from '@/lib/format';
import { formatRange } from '@/lib/reports/date-range';
import { createDayBars, type DayBar } from '@/lib/reports/day-bars';
import { formatTotal } from '@/lib/reports/figures';

const CHART_HEIGHT = 112;
const MIN_BAR_PITCH = 3;
const BAR_WIDTH_FRACTION = 0.72;
/** Marks a day with no meetings. */
const EMPTY_BAR_HEIGHT = 2;
/** Up to this many bars, each has its own label. */
const LABELLED_BAR_COUNT = 7;

function listAxisLabels(bars: DayBar[], isWeekly: boolean): string[] {
  const formatDay = (day: string, pattern: string) => format(parseISO(day), pattern);
  if (bars.length <= LABELLED_BAR_COUNT) {
    // date-fns drops a line break from a pattern.
    return bars.map(({ toDay }) => `${formatDay(toDay, 'EEE')}\n${formatDay(toDay, 'd')}`);
  }
  return [bars[0]?.fromDay, bars[Math.floor((bars.length - 1) / 2)]?.toDay, bars.at(-1)?.toDay]
    .filter((day) => day !== undefined)
    .map((day) => formatDay(day, isWeekly ? 'd MMM yy' : 'd MMM'));
}

/** Tapping a bar shows its dates and count. Screen readers get a summary. */
export function DayChart({ days, onOpenList }: Pick<Report, 'days'> & { onOpenList: () => void }) {
  const { colors } = useTheme();
  const width = useLayoutMetrics().contentWidth - 2 * spacing.lg;
  const [selectedDay, setSelectedDay] = useState<string>();

  const bars = createDayBars(days, width / MIN_BAR_PITCH);
  const isWeekly = bars.length < days.length;
  const title = isWeekly ? 'Meetings per week' : 'Meetings per day';
  const peakCount = Math.max(...bars.map((bar) => bar.sessionCount));
  const peakBar = bars.find((bar) => bar.sessionCount === peakCount);
  const selectedBar = bars.find((bar) => bar.toDay === selectedDay);
  const pitch = width / bars.length;
  const barWidth = Math.min(pitch * BAR_WIDTH_FRACTION, sizes.touchTarget);
  const barRadius = Math.min(barWidth / 4, spacing.xs);
  const summary =
    peakBar && peakCount > 0
      ? `The peak is ${formatCount(peakCount, 'meeting')}, ${formatRange(peakBar)}.`
      : 'No meetings.';

  function getBarColor(bar: DayBar): string {
    if (bar.sessionCount === 0) return colors.border;
    return bar === selectedBar ? colors.text : colors.accent;
  }

  return (
    <Card>
      <View accessible role="img" aria-label={`${title}. ${summary}`} style={styles.card}>
        <View style={styles.header}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="textMuted" isTabular>
            {selectedBar
              ? `${formatRange(selectedBar)}: ${formatTotal(selectedBar.sessionCount)}`
              : `Peak ${formatTotal(peakCount)}`}
          </AppText>
        </View>
        {/* Centres each bar over its label. */}
        <View style={{ paddingLeft: (pitch - barWidth) / 2 }}>
          <BarChart
            data={bars.map((bar) => ({
              value: bar.sessionCount,
              frontColor: getBarColor(bar),
              onPress: () => setSelectedDay(bar === selectedBar ? undefined : bar.toDay),
            }))}
            width={width - (pitch - barWidth) / 2}
            height={CHART_HEIGHT}
            maxValue={Math.max(peakCount, 1)}
            minHeight={EMPTY_BAR_HEIGHT}
            barWidth={barWidth}
            barBorderRadius={barRadius}
            spacing={pitch - barWidth}
            initialSpacing={0}
            endSpacing={0}
            hideAxesAndRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            disableScroll
            // The chart starts a timer of this length, and does not cancel it on unmounting.
            animationDuration={0}
          />
        </View>
        <View style={styles.axis}>
          {listAxisLabels(bars, isWeekly).map((label) => (
            <AppText
              key={label}
              variant="badge"
              color="textMuted"
              style={bars.length <= LABELLED_BAR_COUNT && styles.barLabel}
            >
              {label}
            </AppText>
          ))}
        </View>
      </View>
      <View style={[styles.footer, { borderColor: colors.surfaceStrong }]}>
        <Button variant="plain" label="See each day" onPress={onOpenList} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  footer: { borderTopWidth: borderWidths.hairline },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: spacing.sm,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  barLabel: { flex: 1, textAlign: 'center' },
});
