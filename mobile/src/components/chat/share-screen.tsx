import { router, useLocalSearchParams } from 'expo-router';

import { navigateBack } from '@/components/navigation/navigate-back';
import { StackScreen } from '@/components/ui/stack-screen';

import { ChatList } from './chat-list';
import { useOpenThread } from './use-open-thread';

export function ShareScreen() {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  const openThread = useOpenThread();
  const openNewChat = () => router.replace({ pathname: '/chats/new', params: { itemId } });
  return (
    <StackScreen
      title="Share in chat"
      subtitle="Only people who are assigned it can open it."
      onBack={navigateBack}
      primaryAction={{ label: 'New chat', icon: 'edit', onPress: openNewChat }}
    >
      <ChatList onSelect={openThread} onCreate={openNewChat} />
    </StackScreen>
  );
}
