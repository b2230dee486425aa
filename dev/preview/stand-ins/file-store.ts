import { AppError } from '@deckroam/domain';
import { bytesToHex } from '@noble/hashes/utils.js';
import { createStore, delMany, entries, set } from 'idb-keyval';

import type { FileStore, TransferOptions } from '@/services/file-store';
import { runStorageOperation } from '@/services/native/storage-errors';
import { assertSuccessStatus, convertTransferErrors } from '@/services/native/transfer-errors';

import { useDeviceState } from '../device-state';

const FREE_BYTES = 32 * 1024 ** 3;

async function fetchBlob(url: string, { signal, onProgress }: TransferOptions): Promise<Blob> {
  const response = await fetch(url, { signal, cache: 'no-store' });
  assertSuccessStatus(response.status);
  let transferredBytes = 0;
  const progressStream = new TransformStream<Uint8Array>({
    transform(chunk, controller) {
      transferredBytes += chunk.length;
      onProgress(transferredBytes);
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(progressStream)).blob();
}

/** Keeps files in IndexedDB. Their handles load first, because `getUri` is synchronous. */
export async function loadPreviewFileStore(): Promise<FileStore> {
  const database = createStore('deckroam-preview-files', 'files');
  const blobs = new Map(await entries<string, Blob>(database));
  const objectUrls = new WeakMap<Blob, string>();

  function getBlob(path: string): Blob {
    const blob = blobs.get(path);
    if (!blob) throw new AppError('file-missing', `No file exists at ${path}`);
    return blob;
  }

  function listPaths(directory: string): string[] {
    return [...blobs.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  async function saveBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, database);
    blobs.set(path, blob);
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    if (useDeviceState.getState().isStorageFull) {
      throw new AppError('storage-full', `Cannot write ${path}: isStorageFull is true`);
    }
    await saveBlob(path, blob);
  }

  async function deletePaths(paths: string[]): Promise<void> {
    await delMany(paths, database);
    for (const path of paths) blobs.delete(path);
  }

  return {
    getUri(path) {
      const blob = blobs.get(path);
      // As on a phone, a missing file fails when the image loads, not during rendering.
      if (!blob) return 'data:,';
      const url = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, url);
      return url;
    },

    async listNames(directory) {
      const relativePaths = listPaths(directory).map((path) => path.slice(directory.length + 1));
      return [...new Set(relativePaths.map((path) => path.replace(/\/.*/, '')))];
    },

    hasFile: async (path) => blobs.has(path),

    readText: (path) => runStorageOperation(() => getBlob(path).text()),

    writeText: (path, text) => runStorageOperation(() => writeBlob(path, new Blob([text]))),

    calculateSha256: (path) =>
      runStorageOperation(async () => {
        const hash = await crypto.subtle.digest('SHA-256', await getBlob(path).arrayBuffer());
        return bytesToHex(new Uint8Array(hash));
      }),

    copy: (sourcePath, targetPath) =>
      runStorageOperation(() => writeBlob(targetPath, getBlob(sourcePath))),

    move: (sourcePath, targetPath) =>
      runStorageOperation(async () => {
        await saveBlob(targetPath, getBlob(sourcePath));
        await deletePaths([sourcePath]);
      }),

    delete: (path) => runStorageOperation(() => deletePaths([path, ...listPaths(path)])),

    getFreeBytes: async () => (useDeviceState.getState().isStorageFull ? 0 : FREE_BYTES),

    importFile: (pickedUri, path) =>
      runStorageOperation(async () => {
        const response = await fetch(pickedUri).catch(() => {
          throw new AppError('file-missing', `No file exists at ${pickedUri}`);
        });
        await writeBlob(path, await response.blob());
        URL.revokeObjectURL(pickedUri);
      }),

    download: (url, path, options) =>
      convertTransferErrors(options.signal, async () =>
        writeBlob(path, await fetchBlob(url, options)),
      ),

    upload: (url, path, { offset, sizeBytes }, { signal, onProgress }) =>
      convertTransferErrors(signal, async () => {
        const body = getBlob(path).slice(offset, offset + sizeBytes);
        const response = await fetch(url, { method: 'PUT', body, signal });
        assertSuccessStatus(response.status);
        onProgress(sizeBytes);
      }),
  };
}
