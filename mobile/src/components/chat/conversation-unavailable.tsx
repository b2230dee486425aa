import { navigateBack } from '@/components/navigation/navigate-back';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import type { ConversationStatus } from '@/hooks/use-chat';
import { useIsConnected } from '@/hooks/use-workspace';

import { ThreadSkeleton } from './thread-skeleton';

export function ConversationUnavailable({ status }: { status: ConversationStatus }) {
  const isConnected = useIsConnected();
  if (status === 'pending' && isConnected) {
    return (
      <StackScreen onBack={navigateBack}>
        <ScreenScrollView>
          <ThreadSkeleton />
        </ScreenScrollView>
      </StackScreen>
    );
  }
  return (
    <NotFoundScreen
      title="This chat isn’t available"
      message={
        status === 'pending'
          ? 'You’re offline. It appears when you reconnect.'
          : 'Only its members can open it.'
      }
    />
  );
}
