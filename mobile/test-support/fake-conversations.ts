import {
  appendMessage,
  AppError,
  assertConversationMember,
  type Conversation,
  createEmptyConversation,
  createJoinMarker,
  getDirectConversationId,
  getReadMarkerId,
  mergeGroupMembers,
  type Message,
  type ParsedInput,
  type User,
} from '@deckroam/domain';

import type { FakeServer } from './fake-server';

function assertActiveUsers(server: FakeServer, userIds: string[]): void {
  const unavailableId = userIds.find((userId) => !server.getRecord('users', userId)?.active);
  if (unavailableId) {
    throw new AppError('conversation-user-unavailable', `user ${unavailableId} is not active`);
  }
}

function setMembers(server: FakeServer, conversation: Conversation, memberIds: string[]) {
  const joiningIds = memberIds.filter((userId) => !conversation.memberIds.includes(userId));
  if (conversation.messageCount > 0) {
    for (const userId of joiningIds) {
      server.setRecord('readMarkers', createJoinMarker(conversation, userId));
    }
  }
  return server.setRecord('conversations', { ...conversation, memberIds });
}

/** Stores `message` as the trigger leaves it: numbered, and counted in its conversation. */
export function deliverMessage(server: FakeServer, message: Message): Message {
  const sentAt = Date.now();
  const conversation = appendMessage(
    server.requireRecord('conversations', message.conversationId),
    { ...message, sentAt },
  );
  server.setRecord('conversations', conversation);
  return server.setRecord('messages', { ...message, sentAt, sequence: conversation.messageCount });
}

function resolveConversation(
  server: FakeServer,
  user: User,
  input: ParsedInput<'ensureConversation'>,
): Conversation {
  const { id, title, memberIds } =
    input.kind === 'direct'
      ? { id: getDirectConversationId(user.id, input.userId), title: '', memberIds: [input.userId] }
      : { ...input, id: input.conversationId };
  const existing = server.getRecord('conversations', id);
  if (existing) return existing;
  if (input.kind === 'direct') assertActiveUsers(server, memberIds);
  const activeIds = memberIds.filter((userId) => server.getRecord('users', userId)?.active);
  const fields = { id, orgId: user.orgId, kind: input.kind, title, teamId: null };
  return server.setRecord(
    'conversations',
    createEmptyConversation(
      { ...fields, memberIds: mergeGroupMembers([user.id], activeIds) },
      Date.now(),
    ),
  );
}

export function ensureConversation(
  server: FakeServer,
  user: User,
  input: ParsedInput<'ensureConversation'>,
): Conversation {
  const conversation = resolveConversation(server, user, input);
  assertConversationMember(conversation, user);
  return conversation;
}

export function updateGroup(
  server: FakeServer,
  user: User,
  { conversationId, title, addedUserIds }: ParsedInput<'updateGroup'>,
): Conversation {
  const group = server.requireRecord('conversations', conversationId);
  assertConversationMember(group, user);
  assertActiveUsers(server, addedUserIds);
  const memberIds = mergeGroupMembers(group.memberIds, addedUserIds);
  return setMembers(server, { ...group, title: title ?? group.title }, memberIds);
}

export function leaveGroup(server: FakeServer, user: User, conversationId: string): void {
  const group = server.requireRecord('conversations', conversationId);
  const memberIds = group.memberIds.filter((userId) => userId !== user.id);
  setMembers(server, group, memberIds);
  server.deleteRecord('readMarkers', getReadMarkerId(user.id, conversationId));
}
