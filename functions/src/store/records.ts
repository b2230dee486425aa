import { type CollectionName, parseRecord, type RecordOf } from '@deckroam/domain';
import {
  type CollectionReference,
  type DocumentData,
  FieldValue,
  type Firestore,
  type FirestoreDataConverter,
  type Transaction,
} from 'firebase-admin/firestore';

/** Types a collection's writes, and validates its reads with `parse`. */
export function createConverter<Data extends DocumentData>(
  parse: (data: unknown) => Data,
): FirestoreDataConverter<Data, Data> {
  return {
    toFirestore: (data: unknown) => data as Data,
    fromFirestore: (snapshot) => parse(snapshot.data()),
  };
}

export function getCollection<Name extends CollectionName>(
  firestore: Firestore,
  name: Name,
): CollectionReference<RecordOf<Name>, RecordOf<Name>> {
  return firestore
    .collection(name)
    .withConverter(createConverter((data) => parseRecord(name, data)));
}

export async function getRecord<Name extends CollectionName>(
  firestore: Firestore,
  name: Name,
  id: string,
): Promise<RecordOf<Name> | undefined> {
  return (await getCollection(firestore, name).doc(id).get()).data();
}

/** Reads `ids` in one request. Omits each record that is missing or in another organisation. */
export async function getOrganisationRecords<Name extends Exclude<CollectionName, 'organisations'>>(
  firestore: Firestore,
  name: Name,
  orgId: string,
  ids: string[],
): Promise<Map<string, RecordOf<Name>>> {
  if (ids.length === 0) return new Map();
  const references = [...new Set(ids)].map((id) => firestore.collection(name).doc(id));
  const snapshots = await firestore.getAll(...references);
  return new Map(
    snapshots
      .filter((snapshot) => snapshot.get('orgId') === orgId)
      .map((snapshot) => [snapshot.id, parseRecord(name, snapshot.data())]),
  );
}

/** Makes the organisation's phones pull content on their next sync. */
export function incrementContentRevision(
  firestore: Firestore,
  transaction: Transaction,
  orgId: string,
): void {
  transaction.update(getCollection(firestore, 'organisations').doc(orgId), {
    contentRevision: FieldValue.increment(1),
  });
}
