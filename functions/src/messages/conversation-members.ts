import { AppError, type Conversation, createJoinMarker } from '@deckroam/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getCollection, getOrganisationRecords } from '../store/records';

export async function filterActiveUserIds(
  firestore: Firestore,
  orgId: string,
  userIds: string[],
): Promise<string[]> {
  const users = await getOrganisationRecords(firestore, 'users', orgId, userIds);
  return userIds.filter((userId) => users.get(userId)?.active);
}

export async function assertActiveUsers(
  firestore: Firestore,
  orgId: string,
  userIds: string[],
): Promise<void> {
  const activeIds = await filterActiveUserIds(firestore, orgId, userIds);
  const unavailableId = userIds.find((userId) => !activeIds.includes(userId));
  if (unavailableId) {
    throw new AppError(
      'conversation-user-unavailable',
      `users/${unavailableId} is not an active user of orgId ${orgId}`,
    );
  }
}

/** Marks the history as read for each of `userIds` that is not yet in `conversation.memberIds`. */
export function writeJoinMarkers(
  firestore: Firestore,
  transaction: Transaction,
  conversation: Conversation,
  userIds: string[],
): void {
  if (conversation.messageCount === 0) return;
  const memberIds = new Set(conversation.memberIds);
  for (const userId of userIds.filter((id) => !memberIds.has(id))) {
    const marker = createJoinMarker(conversation, userId);
    transaction.set(getCollection(firestore, 'readMarkers').doc(marker.id), marker);
  }
}
