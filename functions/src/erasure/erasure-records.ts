import { countSchema, erasureSchema, idSchema } from '@deckroam/domain';
import {
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { hashAddress } from '../email/suppressions';
import type { ServerContext } from '../server-context';
import { createConverter, getCollection } from '../store/records';

/** The collections whose records name an address, and the field that dates each record. */
export const ADDRESS_SOURCES = [
  { collection: 'sessions', addressField: 'clientEmail', timeField: 'startedAt' },
  { collection: 'emailSends', addressField: 'to', timeField: 'createdAt' },
  { collection: 'personalisations', addressField: 'clientEmail', timeField: 'createdAt' },
] as const;
export type AddressSource = (typeof ADDRESS_SOURCES)[number];

const storedErasureSchema = erasureSchema.extend({ orgId: idSchema });

/** The unfinished work of the erasure with the same id. Each write triggers `runErasureJob`. */
const erasureJobSchema = z.object({
  encryptedAddress: z.string(),
  /** Indexes `ADDRESS_SOURCES`. */
  sourceIndex: countSchema,
  /** The id of the last record of the previous page. */
  afterId: z.string().nullable(),
});

/** An erasure's id is the `hashAddress` of its address. */
export function getErasures(firestore: Firestore) {
  return firestore.collection('erasures').withConverter(createConverter(storedErasureSchema.parse));
}

export function getErasureJobs(firestore: Firestore) {
  return firestore.collection('erasureJobs').withConverter(createConverter(erasureJobSchema.parse));
}

/** The records are not parsed: the rules cannot check the items of their lists. */
export function queryByAddress(
  firestore: Firestore,
  { collection, addressField }: AddressSource,
  orgId: string,
  address: string,
) {
  return firestore
    .collection(collection)
    .where('orgId', '==', orgId)
    .where(addressField, '==', address);
}

/** A record that was stored by `time` predates it, whatever the phone's clock said. */
export function isCreatedAtOrBefore(
  record: DocumentSnapshot,
  source: AddressSource,
  time: number,
): boolean {
  return record.get(source.timeField) <= time || Number(record.createTime?.toMillis()) <= time;
}

/** True when `record` names an address that was erased after the record's time. */
export async function hasErasedAddress(
  context: ServerContext,
  record: DocumentSnapshot,
): Promise<boolean> {
  const source = ADDRESS_SOURCES.find(({ collection }) => collection === record.ref.parent.id);
  const address: string | null | undefined = source && record.get(source.addressField);
  if (!source || !address) return false;
  const erasureId = hashAddress(context, record.get('orgId'), address);
  const erasure = (await getErasures(context.firestore).doc(erasureId).get()).data();
  return erasure !== undefined && isCreatedAtOrBefore(record, source, erasure.requestedAt);
}

/** Makes the organisation's phones drop their copies of client data on their next sync. */
export function incrementErasureRevision(
  firestore: Firestore,
  transaction: Transaction,
  orgId: string,
): void {
  transaction.update(getCollection(firestore, 'organisations').doc(orgId), {
    erasureRevision: FieldValue.increment(1),
  });
}
