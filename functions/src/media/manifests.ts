import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

import {
  listManifestFiles,
  listManifestPages,
  type Manifest,
  manifestSchema,
  type MediaFile,
  sumFileSizes,
} from '@deckroam/domain';
import { LRUCache } from 'lru-cache';

import type { ServerContext } from '../server-context';
import { retainMedia } from './collection/deletion-marks';
import { getMediaKey, hashFile, storeMediaFiles } from './media-files';
import { runInTemporaryDirectory } from '../temporary-directory';

const CACHE_SIZE_BYTES = 32 * 2 ** 20;

/** The number of manifests that one request reads from the store at a time. */
export const MANIFEST_READ_CONCURRENCY = 8;

/** Parsed manifests by media key. A key names its content, so an entry is never stale. */
export type ManifestCache = LRUCache<string, Manifest>;

export function createManifestCache(): ManifestCache {
  return new LRUCache({ maxSize: CACHE_SIZE_BYTES });
}

export async function loadManifest(
  context: ServerContext,
  orgId: string,
  file: MediaFile,
): Promise<Manifest> {
  const key = getMediaKey(orgId, file.sha256);
  const cachedManifest = context.manifestCache.get(key);
  if (cachedManifest) return cachedManifest;

  const manifest = manifestSchema.parse(await json(await context.mediaStore.read(key)));
  context.manifestCache.set(key, manifest, { size: file.sizeBytes });
  return manifest;
}

/** The fields by which a document or presentation refers to its manifest. */
export interface ManifestSummary {
  manifest: MediaFile;
  cover: MediaFile;
  downloadSizeBytes: number;
}

export async function storeManifest(
  context: ServerContext,
  orgId: string,
  manifest: Manifest,
): Promise<ManifestSummary> {
  const [firstPage] = listManifestPages(manifest);
  if (!firstPage) throw new Error('manifest has no pages');

  const listedFiles = listManifestFiles(manifest);
  const listedHashes = listedFiles.map(({ sha256 }) => sha256);
  await retainMedia(context, orgId, listedHashes);
  const file = await runInTemporaryDirectory(async (directory) => {
    const path = join(directory, 'manifest.json');
    await writeFile(path, JSON.stringify(manifest));
    const { sha256, sizeBytes } = await hashFile(path);
    const mediaFile = { sha256, sizeBytes, contentType: 'application/json' };
    await storeMediaFiles(context, orgId, [{ ...mediaFile, path }]);
    return mediaFile;
  });
  return {
    manifest: file,
    cover: firstPage.thumbnail,
    downloadSizeBytes: sumFileSizes([file, ...listedFiles]),
  };
}
