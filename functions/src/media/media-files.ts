import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { MediaFile } from '@deckroam/domain';

import type { MediaStore } from './media-store';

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

export async function storeMediaFile(
  mediaStore: MediaStore,
  orgId: string,
  { path, sha256, sizeBytes }: LocalFile,
  contentType: string,
): Promise<MediaFile> {
  await mediaStore.put({ id: getMediaKey(orgId, sha256), path, contentType });
  return { sha256, sizeBytes, contentType };
}

/** Deletes the directory when `run` settles. */
export async function runInTemporaryDirectory<Result>(
  run: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'deckroam-'));
  try {
    return await run(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
