import { getErrorCode } from '@deckroam/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { ErrorState } from '@/components/ui/error-state';
import { Notice } from '@/components/ui/notice';
import { useWorkspace } from '@/hooks/use-workspace';
import { describeFilter } from '@/lib/reports/report-selection';

import { ReportSkeleton } from './report-skeleton';

/** Stands in for a report that is loading or has failed to load. */
export function ReportPlaceholder({ query }: { query: UseQueryResult }) {
  const { reports } = useWorkspace();
  const lastReport = useStore(reports.lastReport.store);
  if (!query.error || query.isFetching) return <ReportSkeleton />;
  return (
    <>
      {lastReport && (
        <Notice
          icon="bar-chart-2"
          message={`Your last report is saved: ${describeFilter(lastReport.selection, lastReport.filter)}`}
          action={{ label: 'Show', onPress: () => reports.select(lastReport.selection) }}
        />
      )}
      <ErrorState
        title="This report hasn’t loaded"
        errorCode={getErrorCode(query.error)}
        onRetry={query.refetch}
      />
    </>
  );
}
