import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { useReportView } from '@/hooks/use-report';
import { useWorkspace } from '@/hooks/use-workspace';
import { DEFAULT_SELECTION, isDefaultSelection } from '@/lib/reports/report-selection';

const MESSAGES = {
  own: 'You have no meetings or emails in the last 30 days. Present to a client, and your figures appear here.',
  organisation:
    'No one has held a meeting or sent an email in the last 30 days. Publish and assign a presentation to get your team started.',
};

export function EmptyReport() {
  const { reports } = useWorkspace();
  const { scope, selection } = useReportView();
  if (!isDefaultSelection(selection)) {
    return (
      <EmptyState
        icon="filter"
        title="Nothing matches"
        message="No meetings or emails match these dates and filters."
        action={{ label: 'Reset filters', onPress: () => reports.select(DEFAULT_SELECTION) }}
      />
    );
  }
  return (
    <EmptyState
      icon="bar-chart-2"
      title="Nothing to report yet"
      message={MESSAGES[scope]}
      action={{ label: 'Go to presentations', onPress: () => router.navigate('/') }}
    />
  );
}
