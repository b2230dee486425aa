import { createHash } from 'node:crypto';

import { DAY_MS } from '@deckroam/domain';
import type {
  CollectionReference,
  Firestore,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import type { FactByCollection, SourceCollection } from './facts';

/** A 30-day report reads 62 days of each shard. Changing this needs a rebuild. */
const SHARD_COUNT = 8;

/**
 * A page takes no new fact from this size. The other half of Firestore's 1 MiB is for concurrent
 * writers, which do not see each other. If they exceed it, the commit fails and its retry sees a
 * full page.
 */
export const FULL_PAGE_BYTES = 512 * 1024;

/** The pages of one shard of the users on one UTC day. */
export interface PageGroup {
  orgId: string;
  shard: number;
  /** Days since the Unix epoch. */
  utcDay: number;
}

/** A page has these fields, `sizeBytes`, and for each source collection JSON facts by record id. */
export interface PageKey extends PageGroup {
  index: number;
}

/** Where a record's fact is stored. */
export interface FactLocation {
  page: PageKey;
  sizeBytes: number;
}

export function getPages(firestore: Firestore): CollectionReference {
  return firestore.collection('reportPages');
}

export function getLocationReference(
  firestore: Firestore,
  collection: SourceCollection,
  recordId: string,
) {
  const locations = firestore.collection('reportLocations') as CollectionReference<FactLocation>;
  return locations.doc(`${collection}_${recordId}`);
}

function getShard(userId: string): number {
  return createHash('sha256').update(userId).digest().readUInt32BE() % SHARD_COUNT;
}

export function getPageGroup(orgId: string, userId: string, time: number): PageGroup {
  return { orgId, shard: getShard(userId), utcDay: Math.floor(time / DAY_MS) };
}

export function getGroupId({ orgId, shard, utcDay }: PageGroup): string {
  return `${orgId}_${shard}_${utcDay}`;
}

export function getPageId(page: PageKey): string {
  return `${getGroupId(page)}_${page.index}`;
}

/** Firestore counts one more byte for each of the two strings. */
export function measureFactBytes(recordId: string, json: string): number {
  return Buffer.byteLength(recordId) + Buffer.byteLength(json) + 2;
}

export function queryShard(firestore: Firestore, orgId: string, shard: number): Query {
  return getPages(firestore).where('orgId', '==', orgId).where('shard', '==', shard);
}

export function listFacts<Collection extends SourceCollection>(
  page: QueryDocumentSnapshot,
  collection: Collection,
): [recordId: string, fact: FactByCollection[Collection]][] {
  const facts: Record<string, string> = page.get(collection) ?? {};
  return Object.entries(facts).map(([recordId, json]) => [recordId, JSON.parse(json)]);
}

interface PageSelection {
  orgId: string;
  /** Null selects every user. */
  userIds: ReadonlySet<string> | null;
  startTime: number;
  /** Exclusive. */
  endTime: number;
}

/** Streams the pages that can hold a selected fact, so that memory does not grow with the range. */
export async function scanPages(
  firestore: Firestore,
  { orgId, userIds, startTime, endTime }: PageSelection,
  visitPage: (page: QueryDocumentSnapshot) => void,
): Promise<void> {
  const shards = userIds ? new Set([...userIds].map(getShard)) : Array(SHARD_COUNT).keys();
  await Promise.all(
    [...shards].map(async (shard) => {
      const pages = queryShard(firestore, orgId, shard)
        .where('utcDay', '>=', Math.floor(startTime / DAY_MS))
        .where('utcDay', '<', Math.ceil(endTime / DAY_MS))
        .stream() as AsyncIterable<unknown> as AsyncIterable<QueryDocumentSnapshot>;
      for await (const page of pages) visitPage(page);
    }),
  );
}
