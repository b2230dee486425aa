import { deduplicateFiles, listManifestFiles, type MediaFile } from '@deckroam/domain';
import { FieldPath } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { deleteStoredFileRecord } from '../../metrics/media-usage';
import type { ServerContext } from '../../server-context';
import { getCollection } from '../../store/records';
import { loadManifest, MANIFEST_READ_CONCURRENCY } from '../manifests';
import { getMediaKey } from '../media-files';
import type { CollectionPass } from './checkpoint';
import {
  deleteMarks,
  deleteUnconfirmedMarks,
  markUnreferencedMedia,
  RETENTION_MS,
} from './deletion-marks';
import { type ManifestPage, readLiveLinkManifests } from './live-links';

export const COLLECTION_PAGE_SIZE = 100;
const DELETE_CONCURRENCY = 16;

/** Makes every stored file of the organisation a candidate for deletion. */
export async function startPass(context: ServerContext, orgId: string): Promise<CollectionPass> {
  const startedAt = context.getTime();
  const prefix = getMediaKey(orgId, '');
  const candidates = new Set<string>();
  for await (const { id } of context.mediaStore.list(prefix)) {
    candidates.add(id.slice(prefix.length));
  }
  return { orgId, startedAt, phase: 'documents', cursor: null, candidates };
}

async function readRecordManifests(
  context: ServerContext,
  pass: CollectionPass,
  collection: 'documents' | 'presentationVersions',
): Promise<ManifestPage> {
  const query = getCollection(context.firestore, collection)
    .where('orgId', '==', pass.orgId)
    .orderBy(FieldPath.documentId())
    .limit(COLLECTION_PAGE_SIZE);
  const { docs } = await (pass.cursor ? query.startAfter(pass.cursor) : query).get();

  const manifestFiles = docs.flatMap((snapshot): MediaFile | MediaFile[] => {
    const record = snapshot.data();
    return 'manifest' in record ? record.manifest : (record.content?.manifest ?? []);
  });
  return { manifestFiles, nextCursor: docs[COLLECTION_PAGE_SIZE - 1]?.id ?? null };
}

/** Removes the files of one page of records from the candidates. Returns true after the last. */
async function scanRecords(
  context: ServerContext,
  pass: CollectionPass,
  source: 'documents' | 'presentationVersions' | 'links',
): Promise<boolean> {
  if (pass.candidates.size === 0) return true;
  const { manifestFiles, nextCursor } = await (source === 'links'
    ? readLiveLinkManifests(context.firestore, pass, COLLECTION_PAGE_SIZE)
    : readRecordManifests(context, pass, source));
  await pLimit(MANIFEST_READ_CONCURRENCY).map(deduplicateFiles(manifestFiles), async (file) => {
    const manifest = await loadManifest(context, pass.orgId, file);
    for (const { sha256 } of [file, ...listManifestFiles(manifest)]) pass.candidates.delete(sha256);
  });
  pass.cursor = nextCursor;
  return pass.cursor === null;
}

/** Marks one page of the candidates, and deletes the expired ones. Returns true after the last. */
async function sweepCandidates(context: ServerContext, pass: CollectionPass): Promise<boolean> {
  const { orgId, startedAt, candidates } = pass;
  const hashes = [...candidates].slice(0, COLLECTION_PAGE_SIZE);
  if (hashes.length === 0) return true;

  const expiredHashes = await markUnreferencedMedia(context, orgId, hashes, startedAt);
  await pLimit(DELETE_CONCURRENCY).map(expiredHashes, async (hash) => {
    // In this order a failure leaves the file, which the next pass finds again.
    await deleteStoredFileRecord(context.firestore, orgId, hash);
    await context.mediaStore.delete(getMediaKey(orgId, hash));
  });
  await deleteMarks(context.firestore, orgId, expiredHashes);
  for (const hash of hashes) candidates.delete(hash);
  return false;
}

/** Unmarks one page of the files that are referenced again. Returns true after the last. */
async function unmarkFiles({ firestore }: ServerContext, pass: CollectionPass): Promise<boolean> {
  const { orgId, startedAt } = pass;
  const count = await deleteUnconfirmedMarks(firestore, orgId, startedAt, COLLECTION_PAGE_SIZE);
  return count < COLLECTION_PAGE_SIZE;
}

/** Deletes one page of abandoned upload parts. Returns true after the last. */
async function deleteAbandonedParts(
  { mediaStore }: ServerContext,
  { orgId, startedAt }: CollectionPass,
): Promise<boolean> {
  const keys: string[] = [];
  for await (const { id, modifiedAt } of mediaStore.list(`staging/${orgId}/`)) {
    if (startedAt - modifiedAt >= RETENTION_MS) keys.push(id);
    if (keys.length === COLLECTION_PAGE_SIZE) break;
  }
  await pLimit(DELETE_CONCURRENCY).map(keys, (key) => mediaStore.delete(key));
  return keys.length < COLLECTION_PAGE_SIZE;
}

/** Does one page of work. Nothing is deleted until every record and manifest has been read. */
export async function advancePass(context: ServerContext, pass: CollectionPass): Promise<void> {
  switch (pass.phase) {
    case 'documents':
      if (await scanRecords(context, pass, 'documents')) pass.phase = 'versions';
      return;
    case 'versions':
      if (await scanRecords(context, pass, 'presentationVersions')) pass.phase = 'links';
      return;
    case 'links':
      if (await scanRecords(context, pass, 'links')) pass.phase = 'sweep';
      return;
    case 'sweep':
      if (await sweepCandidates(context, pass)) pass.phase = 'unmark';
      return;
    case 'unmark':
      if (await unmarkFiles(context, pass)) pass.phase = 'staging';
      return;
    case 'staging':
      if (await deleteAbandonedParts(context, pass)) pass.phase = 'finished';
  }
}
