import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { AppError, listUploadParts, type UploadPart } from '@deckroam/domain';
import * as logger from 'firebase-functions/logger';

import type { LocalFile } from '../media/media-files';
import type { MediaStore } from '../media/media-store';

/** An upload whose parts the phone sends to the store, each as its own object. */
export interface StagedUpload {
  orgId: string;
  documentId: string;
  uploadId: string;
  sizeBytes: number;
}

export function getStagedUpload(
  document: { id: string; orgId: string },
  upload: { id: string; sizeBytes: number },
): StagedUpload {
  return {
    orgId: document.orgId,
    documentId: document.id,
    uploadId: upload.id,
    sizeBytes: upload.sizeBytes,
  };
}

function getStagingPrefix({ orgId, documentId, uploadId }: StagedUpload): string {
  return `staging/${orgId}/${documentId}/${uploadId}/`;
}

export function getPartKey(upload: StagedUpload, part: UploadPart): string {
  return `${getStagingPrefix(upload)}${part.index}`;
}

/** Lists the parts that are absent or have the wrong size. */
export async function listMissingParts(
  mediaStore: MediaStore,
  upload: StagedUpload,
): Promise<UploadPart[]> {
  const storedSizes = new Map<string, number>();
  for await (const { id, sizeBytes } of mediaStore.list(getStagingPrefix(upload))) {
    storedSizes.set(id, sizeBytes);
  }
  return listUploadParts(upload.sizeBytes).filter(
    (part) => storedSizes.get(getPartKey(upload, part)) !== part.sizeBytes,
  );
}

export async function assertPartsComplete(
  mediaStore: MediaStore,
  upload: StagedUpload,
): Promise<void> {
  const indexes = (await listMissingParts(mediaStore, upload)).map((part) => part.index);
  if (indexes.length > 0) {
    throw new AppError('upload-incomplete', `missing part indexes: ${indexes.join(', ')}`);
  }
}

/** Streams the parts into the file at `path`, hashing them on the way. */
export async function assembleParts(
  mediaStore: MediaStore,
  upload: StagedUpload,
  path: string,
  signal: AbortSignal,
): Promise<LocalFile> {
  await assertPartsComplete(mediaStore, upload);
  const hash = createHash('sha256');

  async function* readChunks() {
    for (const part of listUploadParts(upload.sizeBytes)) {
      for await (const chunk of await mediaStore.read(getPartKey(upload, part))) {
        hash.update(chunk);
        yield chunk;
      }
    }
  }

  const output = createWriteStream(path);
  await pipeline(readChunks, output, { signal });
  return { path, sha256: hash.digest('hex'), sizeBytes: output.bytesWritten };
}

/** Logs a failure instead of rejecting: `collectMedia` deletes what remains. */
export async function deleteParts(mediaStore: MediaStore, upload: StagedUpload): Promise<void> {
  const keys = listUploadParts(upload.sizeBytes).map((part) => getPartKey(upload, part));
  try {
    await Promise.all(keys.map((key) => mediaStore.delete(key)));
  } catch (error) {
    logger.warn(`Deleting the parts under ${getStagingPrefix(upload)} failed`, error);
  }
}
