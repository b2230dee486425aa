import { AppError } from './errors';
import { LIMITS } from './limits';
import {
  type Conversation,
  countReceivedMessages,
  getReadMarkerId,
  type Message,
  type ReadMarker,
} from './records/conversation';
import type { Team, User } from './records/organisation';

// A group's id is `<user id>_<random>`. The server generates user ids, so none is `direct` or `team`.

/** The order of the arguments does not matter. */
export function getDirectConversationId(userIdA: string, userIdB: string): string {
  return ['direct', ...[userIdA, userIdB].sort()].join('_');
}

export function getTeamConversationId(teamId: string): string {
  return `team_${teamId}`;
}

export function createEmptyConversation(
  fields: Pick<Conversation, 'id' | 'orgId' | 'kind' | 'title' | 'teamId' | 'memberIds'>,
  createdAt: number,
): Conversation {
  return {
    ...fields,
    lastMessageAt: createdAt,
    lastMessage: null,
    messageCount: 0,
    sentCounts: {},
  };
}

/** The result has no members. */
export function createTeamConversation(team: Team, createdAt: number): Conversation {
  const id = getTeamConversationId(team.id);
  return createEmptyConversation(
    { id, orgId: team.orgId, kind: 'team', title: team.name, teamId: team.id, memberIds: [] },
    createdAt,
  );
}

/** A team conversation's `memberIds` follows `user.teamIds` after a delay, so both must agree. */
export function isConversationMember(conversation: Conversation, user: User): boolean {
  return (
    conversation.memberIds.includes(user.id) &&
    (conversation.teamId === null || user.teamIds.includes(conversation.teamId))
  );
}

export function assertConversationMember(conversation: Conversation, user: User): void {
  if (!isConversationMember(conversation, user)) {
    throw new AppError('conversation-not-member', `user ${user.id} is not in ${conversation.id}`);
  }
}

/** Returns the union of both lists. Throws if it exceeds `LIMITS.groupMemberCount`. */
export function mergeGroupMembers(memberIds: string[], addedUserIds: string[]): string[] {
  const mergedIds = [...new Set([...memberIds, ...addedUserIds])];
  if (mergedIds.length > LIMITS.groupMemberCount) {
    throw new AppError('conversation-full', `the group would have ${mergedIds.length} members`);
  }
  return mergedIds;
}

/** Returns the marker of a joining user, for whom no earlier message counts as unread. */
export function createJoinMarker(conversation: Conversation, userId: string): ReadMarker {
  return {
    id: getReadMarkerId(userId, conversation.id),
    orgId: conversation.orgId,
    userId,
    conversationId: conversation.id,
    readCount: countReceivedMessages(conversation, userId),
  };
}

/** Returns one line of at most `LIMITS.messagePreviewLength` code points. */
export function getMessagePreview({
  text,
  attachments,
}: Pick<Message, 'text' | 'attachments'>): string {
  const source = text.trim() || attachments.map(({ title }) => title).join(', ');
  const characters = [...source.replace(/\s+/g, ' ')];
  if (characters.length <= LIMITS.messagePreviewLength) return characters.join('');
  return `${characters.slice(0, LIMITS.messagePreviewLength - 1).join('')}…`;
}

/** Returns `conversation` with `message` counted as its newest, whose sequence is `messageCount`. */
export function appendMessage(conversation: Conversation, message: Message): Conversation {
  const { id, senderId, sentAt } = message;
  const { messageCount, sentCounts } = conversation;
  return {
    ...conversation,
    lastMessageAt: sentAt,
    lastMessage: { id, senderId, preview: getMessagePreview(message) },
    messageCount: messageCount + 1,
    sentCounts: { ...sentCounts, [senderId]: (sentCounts[senderId] ?? 0) + 1 },
  };
}
