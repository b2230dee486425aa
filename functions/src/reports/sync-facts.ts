import { isDeepStrictEqual } from 'node:util';

import type { DocumentData, Firestore } from 'firebase-admin/firestore';

import {
  type FactLocation,
  getGroupId,
  getLocationReference,
  getPageGroup,
  measureFactBytes,
} from './fact-pages';
import { createFact, type SourceCollection } from './facts';
import { PageChanges } from './page-changes';
import type { ServerContext } from '../server-context';

/** Replaces the fact at `oldLocation` with that of `record`, and returns the new location. */
export async function replaceFact(
  changes: PageChanges,
  collection: SourceCollection,
  record: { id: string; data: DocumentData | undefined },
  oldLocation?: FactLocation,
): Promise<FactLocation | null> {
  if (oldLocation) {
    changes.setFact(oldLocation.page, record.id, null, -oldLocation.sizeBytes);
  }
  const fact = createFact(collection, record.id, record.data);
  if (!record.data || !fact) return null;

  const { time, userId } = fact.summary;
  const group = getPageGroup(record.data.orgId, userId, time);
  const sizeBytes = measureFactBytes(fact);
  const fitsOldLocation =
    oldLocation &&
    getGroupId(oldLocation.page) === getGroupId(group) &&
    sizeBytes <= oldLocation.sizeBytes;
  const page = fitsOldLocation ? oldLocation.page : await changes.findOpenPage(group);
  changes.setFact(page, record.id, fact, sizeBytes);
  return { page, sizeBytes };
}

/**
 * Makes the stored facts of `recordIds` match the records as they are now. The transaction locks
 * each record and its location but reads no page, so only calls for the same record contend.
 */
export async function syncFacts(
  firestore: Firestore,
  collection: SourceCollection,
  recordIds: string[],
): Promise<void> {
  const recordReferences = recordIds.map((id) => firestore.collection(collection).doc(id));
  const locationReferences = recordIds.map((id) => getLocationReference(firestore, collection, id));
  const committedChanges = await firestore.runTransaction(async (transaction) => {
    const records = await transaction.getAll(...recordReferences);
    const oldLocations = await transaction.getAll(...locationReferences);
    const changes = new PageChanges(firestore, collection);
    for (const [index, record] of records.entries()) {
      const oldLocation = oldLocations[index]?.data();
      const source = { id: record.id, data: record.data() };
      const location = await replaceFact(changes, collection, source, oldLocation);
      const reference = getLocationReference(firestore, collection, record.id);
      if (location) transaction.set(reference, location);
      else if (oldLocation) transaction.delete(reference);
    }
    changes.write(transaction);
    return changes;
  });
  await committedChanges.compactPages();
}

/** Handles a write trigger. `before` and `after` decide only whether the write affects reports. */
export async function aggregateRecord(
  { firestore }: ServerContext,
  collection: SourceCollection,
  recordId: string,
  { before, after }: { before?: DocumentData; after?: DocumentData },
): Promise<void> {
  const [oldFact, newFact] = [before, after].map((data) => createFact(collection, recordId, data));
  if (isDeepStrictEqual(oldFact, newFact)) return;
  await syncFacts(firestore, collection, [recordId]);
}
