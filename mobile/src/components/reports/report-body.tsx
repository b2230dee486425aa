import {
  calculateOpenRate,
  calculatePositiveShare,
  countDays,
  type Report,
} from '@deckroam/domain';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useWorkspace } from '@/hooks/use-workspace';
import { compareCounts, compareShares, formatPercent, formatTotal } from '@/lib/reports/figures';
import type { LoadedReport } from '@/lib/reports/report-store';

import { ChangeTile } from './change-tile';
import { DayChart } from './day-chart';
import { EmailChart } from './email-chart';
import { openSection, REPORT_SECTIONS, type SectionName } from './report-sections';

const PREVIEW_ROW_COUNT = 3;

function Section({ name, report }: { name: SectionName; report: Report }) {
  const { reports } = useWorkspace();
  const { title, emptyText, renderRows } = REPORT_SECTIONS[name];
  const rows = renderRows(report, (change) => reports.select(change));
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {rows.slice(0, PREVIEW_ROW_COUNT)}
        {rows.length === 0 && (
          <AppText variant="label" color="textMuted" style={styles.emptyText}>
            {emptyText}
          </AppText>
        )}
        {rows.length > PREVIEW_ROW_COUNT && (
          <Button
            variant="plain"
            label={`See all ${rows.length}`}
            accessibilityLabel={`See all ${rows.length}: ${title}`}
            onPress={() => openSection(name)}
          />
        )}
      </RowGroup>
    </>
  );
}

function Tiles({ totals, previousTotals }: Pick<Report, 'totals' | 'previousTotals'>) {
  const positiveShare = calculatePositiveShare(totals.outcomes);
  const openRate = calculateOpenRate(totals.emails);
  return (
    <View style={styles.tiles}>
      <ChangeTile
        label="Meetings"
        value={formatTotal(totals.sessionCount)}
        change={compareCounts(totals.sessionCount, previousTotals.sessionCount)}
      />
      <ChangeTile
        label="Positive"
        value={positiveShare === null ? null : formatPercent(positiveShare)}
        emptyLabel="No outcomes"
        change={compareShares(positiveShare, calculatePositiveShare(previousTotals.outcomes))}
      />
      <ChangeTile
        label="Open rate"
        value={openRate === null ? null : formatPercent(openRate)}
        emptyLabel="No emails yet"
        change={compareShares(openRate, calculateOpenRate(previousTotals.emails))}
      />
    </View>
  );
}

export function ReportBody({ loadedReport }: { loadedReport: LoadedReport }) {
  const { scope, filter, report } = loadedReport;
  const dayCount = countDays(filter);
  return (
    <>
      <Tiles totals={report.totals} previousTotals={report.previousTotals} />
      <AppText variant="caption" color="textMuted" style={styles.comparison}>
        Compared with the previous {dayCount === 1 ? 'day' : `${dayCount} days`}
      </AppText>
      <DayChart days={report.days} onOpenList={() => openSection('days')} />
      <Section name="slides" report={report} />
      <SectionHeader title="Email open rate" />
      <EmailChart emails={report.totals.emails} />
      <Section name="answers" report={report} />
      <Section name="presentations" report={report} />
      {scope === 'organisation' && <Section name="reps" report={report} />}
      <Section name="stops" report={report} />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  comparison: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
  emptyText: { padding: spacing.lg },
});
