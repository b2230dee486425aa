import type { Conversation } from '@deckroam/domain';

import { formatCount } from '@/lib/format';

import type { UsersById } from './use-users-by-id';

const MAX_TITLE_NAME_COUNT = 3;

export function getUserName(usersById: UsersById, userId: string): string {
  return usersById.get(userId)?.displayName ?? 'Colleague';
}

/** Lists the members whose names stand for a conversation that has no title. */
export function listTitleUserIds({ title, memberIds }: Conversation, userId: string): string[] {
  return title === '' ? memberIds.filter((id) => id !== userId).slice(0, MAX_TITLE_NAME_COUNT) : [];
}

export function getConversationTitle(
  conversation: Conversation,
  userId: string,
  usersById: UsersById,
): string {
  if (conversation.title !== '') return conversation.title;
  const names = listTitleUserIds(conversation, userId).map((id) => getUserName(usersById, id));
  const unnamedCount = conversation.memberIds.length - 1 - names.length;
  if (names.length === 0) return 'Only you';
  return names.join(', ') + (unnamedCount > 0 ? ` and ${formatCount(unnamedCount, 'other')}` : '');
}

export function describeMembership({ kind, memberIds }: Conversation): string {
  return `${kind === 'team' ? 'Team' : 'Group'} · ${formatCount(memberIds.length, 'member')}`;
}
