import {
  AppError,
  assertConversationMember,
  type CallableOutput,
  type Conversation,
  getReadMarkerId,
  mergeGroupMembers,
  type ParsedInput,
  type User,
} from '@deckroam/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { assertActiveUsers, writeJoinMarkers } from './conversation-members';
import { assertSameOrganisation } from '../auth/authorisation';
import type { ServerContext } from '../server-context';
import { getCollection } from '../store/records';

function assertGroup(
  caller: User,
  conversation: Conversation | undefined,
): asserts conversation is Conversation {
  assertSameOrganisation(caller, conversation);
  if (conversation.kind !== 'group') {
    throw new AppError('not-found', `conversation ${conversation.id} is not a group`);
  }
}

export async function updateGroup(
  { firestore }: ServerContext,
  caller: User,
  { conversationId, title, addedUserIds }: ParsedInput<'updateGroup'>,
): Promise<CallableOutput<'updateGroup'>> {
  await assertActiveUsers(firestore, caller.orgId, addedUserIds);
  const reference = getCollection(firestore, 'conversations').doc(conversationId);
  return firestore.runTransaction(async (transaction) => {
    const group = (await transaction.get(reference)).data();
    assertGroup(caller, group);
    assertConversationMember(group, caller);
    const fields = {
      title: title ?? group.title,
      memberIds: mergeGroupMembers(group.memberIds, addedUserIds),
    };
    transaction.update(reference, fields);
    writeJoinMarkers(firestore, transaction, group, fields.memberIds);
    return { conversation: { ...group, ...fields } };
  });
}

export async function leaveGroup(
  { firestore }: ServerContext,
  caller: User,
  { conversationId }: ParsedInput<'leaveGroup'>,
): Promise<CallableOutput<'leaveGroup'>> {
  const reference = getCollection(firestore, 'conversations').doc(conversationId);
  assertGroup(caller, (await reference.get()).data());
  await firestore
    .batch()
    .update(reference, { memberIds: FieldValue.arrayRemove(caller.id) })
    .delete(getCollection(firestore, 'readMarkers').doc(getReadMarkerId(caller.id, conversationId)))
    .commit();
  return {};
}
