import { AppError, DAY_MS, timestampSchema } from '@deckroam/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { ServerContext } from '../../server-context';
import { createConverter } from '../../store/records';

export const RETENTION_MS = 7 * DAY_MS;
export const COLLECTION_FUNCTION_TIMEOUT_SECONDS = 540;

/** Exceeds the function's timeout, so the holder of an expired lease is no longer deleting. */
const DELETION_LEASE_MS = (COLLECTION_FUNCTION_TIMEOUT_SECONDS + 30) * 1000;

/** Says that no record refers to the file whose hash is its id. */
const markSchema = z.object({
  markedAt: timestampSchema,
  /** When a pass last found the file unreferenced. */
  confirmedAt: timestampSchema,
  /** Until this time the collector can be deleting the file. 0 while it is only marked. */
  leaseDeadline: timestampSchema,
});

export function getCollectionReference(firestore: Firestore, orgId: string) {
  return firestore.collection('mediaCollections').doc(orgId);
}

function getMarks(firestore: Firestore, orgId: string) {
  return getCollectionReference(firestore, orgId)
    .collection('deletionMarks')
    .withConverter(createConverter(markSchema.parse));
}

/**
 * Keeps the files for at least `RETENTION_MS`. Call it before storing a file or referring to one.
 * Rejects with the code `unavailable` while the collector is deleting one of them.
 */
export async function retainMedia(
  { firestore, getTime }: ServerContext,
  orgId: string,
  hashes: string[],
): Promise<void> {
  const marks = getMarks(firestore, orgId);
  const snapshots = await firestore.getAll(...hashes.map((hash) => marks.doc(hash)));
  const references = snapshots.filter(({ exists }) => exists).map(({ ref }) => ref);
  if (references.length === 0) return;

  await firestore.runTransaction(async (transaction) => {
    for (const snapshot of await transaction.getAll(...references)) {
      if (snapshot.get('leaseDeadline') > getTime()) {
        throw new AppError('unavailable', `media file ${snapshot.id} is being deleted`);
      }
      transaction.delete(snapshot.ref);
    }
  });
}

/**
 * Marks the files that a pass found unreferenced. Leases and returns those that were marked
 * `RETENTION_MS` before the pass started: the caller deletes them, then calls `deleteMarks`.
 */
export function markUnreferencedMedia(
  { firestore, getTime }: ServerContext,
  orgId: string,
  hashes: string[],
  passStartedAt: number,
): Promise<string[]> {
  const marks = getMarks(firestore, orgId);
  return firestore.runTransaction(async (transaction) => {
    const expiredHashes: string[] = [];
    for (const snapshot of await transaction.getAll(...hashes.map((hash) => marks.doc(hash)))) {
      const { markedAt = getTime(), leaseDeadline = 0 } = snapshot.data() ?? {};
      const isLeased = leaseDeadline > getTime();
      const isExpired = !isLeased && passStartedAt - markedAt >= RETENTION_MS;
      if (isExpired) expiredHashes.push(snapshot.id);
      transaction.set(snapshot.ref, {
        markedAt,
        confirmedAt: getTime(),
        leaseDeadline: isExpired ? getTime() + DELETION_LEASE_MS : leaseDeadline,
      });
    }
    return expiredHashes;
  });
}

export async function deleteMarks(
  firestore: Firestore,
  orgId: string,
  hashes: string[],
): Promise<void> {
  const batch = firestore.batch();
  for (const hash of hashes) batch.delete(getMarks(firestore, orgId).doc(hash));
  await batch.commit();
}

/** Deletes up to `limit` marks that the pass did not confirm, and returns their number. */
export function deleteUnconfirmedMarks(
  firestore: Firestore,
  orgId: string,
  passStartedAt: number,
  limit: number,
): Promise<number> {
  const query = getMarks(firestore, orgId).where('confirmedAt', '<', passStartedAt).limit(limit);
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(query);
    for (const { ref } of docs) transaction.delete(ref);
    return docs.length;
  });
}
