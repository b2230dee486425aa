import { SyncBadge } from '@/components/sync/sync-badge';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { TabScreen } from '@/components/ui/tab-screen';

export function MessagesScreen() {
  return (
    <TabScreen title="Messages" trailing={<SyncBadge />}>
      <ScreenScrollView>
        <EmptyState
          icon="message-square"
          title="No messages"
          message="This version of Deckroam doesn’t send chats or emails."
        />
      </ScreenScrollView>
    </TabScreen>
  );
}
