import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { ErrorNotice } from '@/components/ui/error-notice';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAction } from '@/hooks/use-action';
import { useConversation } from '@/hooks/use-chat';
import { useIsConnected, useWorkspace } from '@/hooks/use-workspace';
import { formatPeopleCount } from '@/lib/format';

import { ConversationUnavailable } from './conversation-unavailable';
import { PeoplePicker } from './people-picker';

export function AddPeopleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { backend } = useWorkspace().context;
  const { conversation, status } = useConversation(id);
  const isConnected = useIsConnected();
  const [addedUserIds, setAddedUserIds] = useState<string[]>([]);
  const add = useAction(async () => {
    await backend.call('updateGroup', { conversationId: id, addedUserIds });
    navigateBack();
  });
  if (conversation?.kind !== 'group') return <ConversationUnavailable status={status} />;

  return (
    <StackScreen
      title="Add people"
      subtitle="They can read the earlier messages too."
      onBack={navigateBack}
      primaryAction={{
        label: addedUserIds.length > 0 ? `Add ${formatPeopleCount(addedUserIds.length)}` : 'Add',
        icon: 'user-plus',
        isDisabled: addedUserIds.length === 0,
        isLoading: add.isPending,
        disabledReason: isConnected ? undefined : 'You’re offline. Connect to add people.',
        onPress: add.run,
      }}
    >
      <ErrorNotice errorCode={add.errorCode} isPinned />
      <PeoplePicker
        memberIds={conversation.memberIds}
        selectedIds={addedUserIds}
        onChange={setAddedUserIds}
      />
    </StackScreen>
  );
}
