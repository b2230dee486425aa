import { randomUUID } from 'node:crypto';

import { AppError, canManageContent, getUserStatus, type User } from '@deckroam/domain';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../server-context';
import { readMember } from './user-transactions';
import { incrementContentRevision } from '../store/records';

export const OWNER_FIELDS = {
  documents: 'createdBy',
  presentations: 'createdBy',
  presentationDrafts: 'createdBy',
  emailSends: 'ownerId',
};
export type OwnedCollection = keyof typeof OWNER_FIELDS;

export async function readRecipient(
  firestore: Firestore,
  transaction: Transaction,
  caller: User,
  userId: string,
): Promise<User> {
  const recipient = await readMember(firestore, transaction, caller, userId);
  const status = getUserStatus(recipient);
  if (status !== 'active') {
    throw new AppError('transfer-recipient-inactive', `user ${userId} has status ${status}`);
  }
  return recipient;
}

/** The prefix of an unpublished draft's id decides who can publish it, so it gets a new id. */
function moveUnpublishedDraft(transaction: Transaction, draft: DocumentSnapshot, recipient: User) {
  const id = `${recipient.id}_${randomUUID()}`;
  transaction.delete(draft.ref);
  transaction.create(draft.ref.parent.doc(id), { ...draft.data(), id, createdBy: recipient.id });
}

/**
 * Gives `snapshots` of `collection` to `recipient`, each presentation with its draft. Drafts passed
 * directly must be unpublished. Reads, then writes: call it before the transaction's other writes.
 */
export async function changeOwner(
  { firestore, getTime }: ServerContext,
  transaction: Transaction,
  collection: OwnedCollection,
  snapshots: DocumentSnapshot[],
  recipient: User,
): Promise<void> {
  if (collection === 'emailSends') {
    for (const { ref } of snapshots) transaction.update(ref, { ownerId: recipient.id });
    return;
  }
  if (!canManageContent(recipient)) {
    throw new AppError(
      'transfer-recipient-role',
      `role ${recipient.role} cannot own ${collection}`,
    );
  }
  if (collection === 'presentationDrafts') {
    for (const draft of snapshots) moveUnpublishedDraft(transaction, draft, recipient);
    return;
  }

  if (collection === 'presentations') {
    const references = snapshots.map(({ id }) => firestore.doc(`presentationDrafts/${id}`));
    const drafts = await transaction.getAll(...references, { fieldMask: ['id'] });
    for (const { ref } of drafts.filter(({ exists }) => exists)) {
      transaction.update(ref, { createdBy: recipient.id });
    }
  }
  for (const { ref } of snapshots) {
    transaction.update(ref, { createdBy: recipient.id, updatedAt: getTime() });
  }
  incrementContentRevision(firestore, transaction, recipient.orgId);
}
