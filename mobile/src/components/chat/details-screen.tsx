import type { Conversation } from '@deckroam/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { Avatar } from '@/components/ui/avatar';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroupItem } from '@/components/ui/row-group';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionHeader } from '@/components/ui/section-header';
import { StackScreen } from '@/components/ui/stack-screen';
import { useConversation } from '@/hooks/use-chat';
import { useIsConnected, useUser } from '@/hooks/use-workspace';

import { ConversationUnavailable } from './conversation-unavailable';
import {
  describeMembership,
  getConversationTitle,
  getUserName,
  listTitleUserIds,
} from './describe-conversation';
import { GroupActions } from './group-actions';
import { useUsersById } from './use-users-by-id';

export function DetailsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { conversation, status } = useConversation(id);
  if (!conversation || conversation.kind === 'direct' || status === 'removed') {
    return <ConversationUnavailable status={status} />;
  }
  return <Details conversation={conversation} isSynced={status === 'synced'} />;
}

function Details({ conversation, isSynced }: { conversation: Conversation; isSynced: boolean }) {
  const userId = useUser().id;
  const isConnected = useIsConnected();
  const usersById = useUsersById(listTitleUserIds(conversation, userId));
  const memberIds = [userId, ...conversation.memberIds.filter((id) => id !== userId)];

  function renderActions(): ReactNode {
    if (conversation.kind === 'team') {
      return (
        <Notice message="Everyone in the team is in this chat. An administrator manages its name and members." />
      );
    }
    if (!isConnected) {
      return (
        <Notice
          icon="wifi-off"
          message="You’re offline. Connect to add people, rename the group or leave it."
        />
      );
    }
    if (!isSynced)
      return <Notice icon="clock" message="You can change this group once it has synced." />;
    return <GroupActions group={conversation} />;
  }

  return (
    <StackScreen
      title={getConversationTitle(conversation, userId, usersById)}
      titleVariant="title"
      subtitle={describeMembership(conversation)}
      onBack={navigateBack}
    >
      <ScreenList
        data={memberIds}
        keyExtractor={(id) => id}
        header={
          <>
            {renderActions()}
            <SectionHeader title="Members" />
          </>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === memberIds.length - 1}>
            <MemberRow userId={item} isSelf={item === userId} />
          </RowGroupItem>
        )}
      />
    </StackScreen>
  );
}

function MemberRow({ userId, isSelf }: { userId: string; isSelf: boolean }) {
  const usersById = useUsersById([userId]);
  const member = usersById.get(userId);
  const name = getUserName(usersById, userId);
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={member?.active === false ? 'Account deactivated' : member?.email}
      value={isSelf ? 'You' : undefined}
    />
  );
}
