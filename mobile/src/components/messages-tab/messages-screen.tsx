import { router, useLocalSearchParams } from 'expo-router';

import { ChatList } from '@/components/chat/chat-list';
import { SentList } from '@/components/emails/sent-list';
import { openComposer } from '@/components/send-email/open-composer';
import { SyncBadge } from '@/components/sync/sync-badge';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TabScreen } from '@/components/ui/tab-screen';
import { useUnreadMessageCount } from '@/hooks/use-chat';
import { useUnseenFailureIds } from '@/hooks/use-email-sends';

function appendCount(label: string, count: number): string {
  return count > 0 ? `${label} (${count})` : label;
}

function openNewChat(): void {
  router.push('/chats/new');
}

export function MessagesScreen() {
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = params.segment === 'emails' ? 'emails' : 'chats';
  const unreadCount = useUnreadMessageCount();
  const failureCount = useUnseenFailureIds().length;

  const header = (
    <SegmentedControl
      label="View"
      options={[
        { value: 'chats', label: appendCount('Chats', unreadCount) },
        { value: 'emails', label: appendCount('Sent emails', failureCount) },
      ]}
      value={segment}
      onChange={(value) => router.setParams({ segment: value })}
    />
  );

  return (
    <TabScreen
      title="Messages"
      trailing={<SyncBadge />}
      createAction={
        segment === 'emails'
          ? { label: 'New email', onPress: () => openComposer({}) }
          : { label: 'New chat', onPress: openNewChat }
      }
    >
      {segment === 'emails' ? (
        <SentList header={header} />
      ) : (
        <ChatList
          header={header}
          onSelect={(id) => router.push(`/chats/${id}`)}
          onCreate={openNewChat}
        />
      )}
    </TabScreen>
  );
}
