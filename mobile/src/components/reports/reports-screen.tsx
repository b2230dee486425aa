import { router } from 'expo-router';

import { SyncBadge } from '@/components/sync/sync-badge';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { TabScreen } from '@/components/ui/tab-screen';

export function ReportsScreen() {
  return (
    <TabScreen title="Reports" trailing={<SyncBadge />}>
      <ScreenScrollView>
        <EmptyState
          icon="bar-chart-2"
          title="No reports"
          message="This version of Deckroam has no charts. Each meeting has its own summary."
          action={{
            label: 'See my meetings',
            onPress: () => router.navigate({ pathname: '/', params: { segment: 'meetings' } }),
          }}
        />
      </ScreenScrollView>
    </TabScreen>
  );
}
