import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';

import type { MediaFile } from '@deckroam/domain';
import pLimit from 'p-limit';

import { recordStoredFile } from '../metrics/media-usage';
import type { ServerContext } from '../server-context';
import { retainMedia } from './collection/deletion-marks';

const STORE_CONCURRENCY = 16;

export interface LocalFile {
  path: string;
  sha256: string;
  sizeBytes: number;
}

/** Keys are scoped to the organisation, so a hash never reveals or shares another's file. */
export function getMediaKey(orgId: string, sha256: string): string {
  return `media/${orgId}/${sha256}`;
}

export async function hashFile(path: string): Promise<LocalFile> {
  const hash = createHash('sha256');
  const stream = createReadStream(path);
  for await (const chunk of stream) hash.update(chunk);
  return { path, sha256: hash.digest('hex'), sizeBytes: stream.bytesRead };
}

/** Stores each file under its hash, and cancels any pending deletion of it. */
export async function storeMediaFiles(
  context: ServerContext,
  orgId: string,
  files: (LocalFile & MediaFile)[],
  signal?: AbortSignal,
): Promise<void> {
  const filesByHash = new Map(files.map((file) => [file.sha256, file]));
  await retainMedia(context, orgId, [...filesByHash.keys()]);
  const limit = pLimit(STORE_CONCURRENCY);
  try {
    await limit.map(filesByHash.values(), async (file) => {
      const { sha256, path, contentType } = file;
      signal?.throwIfAborted();
      await context.mediaStore.put({ id: getMediaKey(orgId, sha256), path, contentType });
      await recordStoredFile(context.firestore, orgId, file);
    });
  } finally {
    limit.clearQueue();
  }
}
