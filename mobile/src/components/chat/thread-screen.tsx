import { type Conversation, getUserMessage } from '@deckroam/domain';
import { useLocalSearchParams } from 'expo-router';

import { Notice } from '@/components/ui/notice';
import { useConversation } from '@/hooks/use-chat';
import { useUser } from '@/hooks/use-workspace';

import { ComposerBar } from './composer-bar';
import { ConversationUnavailable } from './conversation-unavailable';
import {
  describeMembership,
  getConversationTitle,
  listTitleUserIds,
} from './describe-conversation';
import { MessageComposer } from './message-composer';
import { ThreadBody } from './thread-body';
import { ThreadFrame } from './thread-frame';
import { ThreadHeader } from './thread-header';
import { useUsersById } from './use-users-by-id';

export function ThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { conversation, status } = useConversation(id);
  if (!conversation) return <ConversationUnavailable status={status} />;
  return <Thread key={id} conversation={conversation} isRemoved={status === 'removed'} />;
}

function Thread({ conversation, isRemoved }: { conversation: Conversation; isRemoved: boolean }) {
  const userId = useUser().id;
  const usersById = useUsersById(listTitleUserIds(conversation, userId));
  const title = getConversationTitle(conversation, userId, usersById);
  const isDirect = conversation.kind === 'direct';
  const colleague = isDirect ? [...usersById.values()][0] : undefined;

  function getReadOnlyReason(): string | null {
    if (isRemoved) return getUserMessage('conversation-not-member');
    if (colleague?.active === false) return 'You can’t message a deactivated account.';
    return null;
  }
  const readOnlyReason = getReadOnlyReason();

  return (
    <ThreadFrame
      header={
        <ThreadHeader
          conversation={conversation}
          title={title}
          subtitle={
            isDirect ? (colleague?.email ?? 'Direct chat') : describeMembership(conversation)
          }
        />
      }
      footer={
        readOnlyReason ? (
          <ComposerBar>
            <Notice icon="lock" message={readOnlyReason} />
          </ComposerBar>
        ) : (
          <MessageComposer conversationId={conversation.id} />
        )
      }
    >
      <ThreadBody conversation={conversation} />
    </ThreadFrame>
  );
}
