import { AppError, type CallableOutput, type ParsedInput, type User } from '@deckroam/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { createUserTarget, recordAuditEvent } from '../audit/record-audit-event';
import { assertSameOrganisation } from '../auth/authorisation';
import type { ServerContext } from '../server-context';
import { changeOwner, type OwnedCollection, OWNER_FIELDS, readRecipient } from './ownership';
import { getUserReference, runAsAdministrator } from './user-transactions';

/**
 * In order of transfer: the drafts that remain after the presentations are unpublished, and a rep
 * is refused before any link moves. A draft can be 1 MiB, and a commit at most 10 MiB.
 */
export const TRANSFER_PAGE_SIZES: Record<OwnedCollection, number> = {
  documents: 100,
  presentations: 25,
  presentationDrafts: 5,
  emailSends: 250,
};

const ITEM_COLLECTIONS = {
  presentation: 'presentations',
  document: 'documents',
  link: 'emailSends',
} as const;

function describeRecipient(recipient: User) {
  return { detail: `To ${recipient.displayName}`, detailUserId: recipient.id };
}

/** Returns the first page of records that `owner` still has, or null. */
async function readNextPage(firestore: Firestore, transaction: Transaction, owner: User) {
  for (const collection of Object.keys(TRANSFER_PAGE_SIZES) as OwnedCollection[]) {
    const { docs: snapshots } = await transaction.get(
      firestore
        .collection(collection)
        .where(OWNER_FIELDS[collection], '==', owner.id)
        .limit(TRANSFER_PAGE_SIZES[collection]),
    );
    if (snapshots.length > 0) return { collection, snapshots };
  }
  return null;
}

export function transferContent(
  context: ServerContext,
  caller: User,
  { fromUserId, toUserId }: ParsedInput<'transferContent'>,
): Promise<CallableOutput<'transferContent'>> {
  const { firestore } = context;
  // Exists from a transfer's first page to its end, so that all pages share one audit event.
  const progressReference = firestore.doc(`contentTransfers/${fromUserId}`);

  return runAsAdministrator(context, caller, async (transaction) => {
    if (fromUserId === toUserId) throw new AppError('invalid-input', 'toUserId equals fromUserId');
    const owner = (await transaction.get(getUserReference(firestore, fromUserId))).data();
    assertSameOrganisation(caller, owner);
    const recipient = await readRecipient(firestore, transaction, caller, toUserId);
    const progress = await transaction.get(progressReference);

    const page = await readNextPage(firestore, transaction, owner);
    if (!page) {
      transaction.delete(progressReference);
      return { transferredCount: 0, isComplete: true };
    }

    await changeOwner(context, transaction, page.collection, page.snapshots, recipient);
    if (progress.get('toUserId') !== toUserId) {
      transaction.set(progressReference, { toUserId });
      recordAuditEvent(context, transaction, {
        actor: caller,
        action: 'content-transferred',
        target: createUserTarget(owner),
        ...describeRecipient(recipient),
      });
    }
    return { transferredCount: page.snapshots.length, isComplete: false };
  });
}

export function transferItem(
  context: ServerContext,
  caller: User,
  { kind, id, toUserId }: ParsedInput<'transferItem'>,
): Promise<CallableOutput<'transferItem'>> {
  const { firestore } = context;
  const collection = ITEM_COLLECTIONS[kind];
  return runAsAdministrator(context, caller, async (transaction) => {
    const snapshot = await transaction.get(firestore.collection(collection).doc(id));
    assertSameOrganisation(caller, { orgId: snapshot.get('orgId') });
    const recipient = await readRecipient(firestore, transaction, caller, toUserId);
    if (snapshot.get(OWNER_FIELDS[collection]) === toUserId) return {};

    await changeOwner(context, transaction, collection, [snapshot], recipient);
    recordAuditEvent(context, transaction, {
      actor: caller,
      action: 'item-transferred',
      target: { kind, id, name: kind === 'link' ? '' : snapshot.get('title') },
      ...describeRecipient(recipient),
    });
    return {};
  });
}
