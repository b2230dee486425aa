import { SentList } from '@/components/emails/sent-list';
import { openComposer } from '@/components/send-email/open-composer';
import { SyncBadge } from '@/components/sync/sync-badge';
import { TabScreen } from '@/components/ui/tab-screen';

export function MessagesScreen() {
  return (
    <TabScreen
      title="Messages"
      trailing={<SyncBadge />}
      createAction={{ label: 'New email', onPress: () => openComposer({}) }}
    >
      <SentList />
    </TabScreen>
  );
}
