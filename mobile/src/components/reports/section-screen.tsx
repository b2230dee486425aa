import { useLocalSearchParams } from 'expo-router';

import { navigateBack } from '@/components/navigation/navigate-back';
import { UnknownRouteScreen } from '@/components/navigation/unknown-route-screen';
import { Notice } from '@/components/ui/notice';
import { RowGroupItem } from '@/components/ui/row-group';
import { ScreenList } from '@/components/ui/screen-list';
import { StackScreen } from '@/components/ui/stack-screen';
import { useReport } from '@/hooks/use-report';
import { useWorkspace } from '@/hooks/use-workspace';
import { formatTotal } from '@/lib/reports/figures';
import { describeFilter, type ReportSelection } from '@/lib/reports/report-selection';

import { ReportPlaceholder } from './report-placeholder';
import { REPORT_SECTIONS, type SectionName } from './report-sections';

function SectionList({ name }: { name: SectionName }) {
  const { reports } = useWorkspace();
  const query = useReport();
  const { data } = query;
  const { title, emptyText, rowCountName, renderRows } = REPORT_SECTIONS[name];

  function selectFilter(change: Partial<ReportSelection>) {
    reports.select(change);
    navigateBack();
  }

  const rows = data ? renderRows(data.report, selectFilter) : [];
  const rowCount = data && rowCountName ? data.report.rowCounts[rowCountName] : rows.length;

  return (
    <StackScreen
      title={title}
      titleVariant="title"
      subtitle={data && describeFilter(data.selection, data.filter)}
      onBack={() => navigateBack()}
    >
      <ScreenList
        data={rows}
        keyExtractor={(row) => String(row.key)}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
            {item}
          </RowGroupItem>
        )}
        empty={data ? <Notice message={emptyText} /> : <ReportPlaceholder query={query} />}
        footer={
          rowCount > rows.length && (
            <Notice
              message={`These are the first ${rows.length} of ${formatTotal(rowCount)}. Filter the report to see the others.`}
            />
          )
        }
      />
    </StackScreen>
  );
}

export function SectionScreen() {
  const { section } = useLocalSearchParams<{ section: SectionName }>();
  if (!Object.keys(REPORT_SECTIONS).includes(section)) return <UnknownRouteScreen />;
  return <SectionList name={section} />;
}
