import { createHash } from 'node:crypto';

import { DAY_MS } from '@deckroam/domain';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { Fact, SourceCollection } from './facts';

/** A 30-day report reads 62 days of each shard. Changing this needs a rebuild. */
const SHARD_COUNT = 4;

/**
 * A page takes no new fact once its facts have this size as JSON. The rest of Firestore's 1 MiB is
 * for the blocks that pending facts replace, and for concurrent writers, which do not see each
 * other. If they exceed it, the commit fails and its retry sees a full page.
 */
export const FULL_PAGE_BYTES = 512 * 1024;

/** The pages of one shard of the users on one UTC day. */
export interface PageGroup {
  orgId: string;
  shard: number;
  /** Days since the Unix epoch. */
  utcDay: number;
}

/** A page has these fields, `sizeBytes` and those of `PageContent`. */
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

/** Returns the shards that hold the facts of `userIds`. Null selects every user. */
export function listShards(userIds: ReadonlySet<string> | null): number[] {
  return [...(userIds ? new Set([...userIds].map(getShard)) : Array(SHARD_COUNT).keys())];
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

/** Returns the size of a pending fact. Firestore counts one more byte for each string. */
export function measureFactBytes(fact: Fact): number {
  return Buffer.byteLength(fact.details.id) + Buffer.byteLength(JSON.stringify(fact)) + 2;
}
