import { hashKey } from '@tanstack/react-query';
import { RefreshControl } from 'react-native';

import { SyncBadge } from '@/components/sync/sync-badge';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { TabScreen } from '@/components/ui/tab-screen';
import { useAction } from '@/hooks/use-action';
import { useReport, useReportView } from '@/hooks/use-report';
import { countEmails } from '@/lib/reports/figures';

import { EmptyReport } from './empty-report';
import { FilterBar } from './filter-bar';
import { ReportBody } from './report-body';
import { ReportHeading } from './report-heading';
import { ReportNotices } from './report-notices';
import { ReportPlaceholder } from './report-placeholder';

export function ReportsScreen() {
  const view = useReportView();
  const query = useReport();
  const refresh = useAction(() => query.refetch());

  function renderContent() {
    if (!query.data) return <ReportPlaceholder query={query} />;
    const { sessionCount, emails } = query.data.report.totals;
    const hasActivity = sessionCount + countEmails(emails) > 0;
    return (
      <>
        <ReportHeading loadedReport={query.data} canExport={hasActivity} />
        <ReportNotices query={query} />
        {hasActivity ? <ReportBody loadedReport={query.data} /> : <EmptyReport />}
      </>
    );
  }

  return (
    <TabScreen title="Reports" trailing={<SyncBadge />}>
      <FilterBar />
      {/* The key scrolls a newly chosen report to its top. */}
      <ScreenScrollView
        key={hashKey([view])}
        refreshControl={<RefreshControl refreshing={refresh.isPending} onRefresh={refresh.run} />}
      >
        {renderContent()}
      </ScreenScrollView>
    </TabScreen>
  );
}
