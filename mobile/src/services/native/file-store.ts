import { AppError } from '@deckroam/domain';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../file-store';
import { calculateFileSha256, readRange } from './file-bytes';
import { runStorageOperation } from './storage-errors';
import { assertSuccessStatus, convertTransferErrors } from './transfer-errors';

/** The library leaves brackets and bars unencoded, and Android's URI parser rejects them. */
function getUri(path: string): string {
  return Paths.join(Paths.document, path).replace(/[[\]|]/g, encodeURIComponent);
}

function getFile(path: string): File {
  return new File(getUri(path));
}

function requireFile(file: File): File {
  if (!file.exists) throw new AppError('file-missing', `No file exists at ${file.uri}`);
  return file;
}

function prepareTarget(path: string): File {
  const parentPath = path.split('/').slice(0, -1).join('/');
  new Directory(getUri(parentPath)).create({ intermediates: true, idempotent: true });
  return getFile(path);
}

function moveFile(source: File, targetPath: string): Promise<void> {
  return requireFile(source).move(prepareTarget(targetPath), { overwrite: true });
}

/** Keeps files in the document directory, which the system never evicts. */
export const nativeFileStore: FileStore = {
  getUri,

  listNames: (path) =>
    runStorageOperation(() => {
      const directory = new Directory(getUri(path));
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    }),

  hasFile: (path) => runStorageOperation(() => getFile(path).exists),

  readText: (path) => runStorageOperation(() => requireFile(getFile(path)).text()),

  writeText: (path, text) => runStorageOperation(() => prepareTarget(path).write(text)),

  calculateSha256: (path) =>
    runStorageOperation(() => {
      const file = requireFile(getFile(path));
      return calculateFileSha256(file).catch((error: unknown) => {
        // The file can be deleted while the hash waits in a native queue.
        requireFile(file);
        throw error;
      });
    }),

  copy: (sourcePath, targetPath) =>
    runStorageOperation(() =>
      requireFile(getFile(sourcePath)).copy(prepareTarget(targetPath), { overwrite: true }),
    ),

  move: (sourcePath, targetPath) =>
    runStorageOperation(() => moveFile(getFile(sourcePath), targetPath)),

  delete: (path) =>
    runStorageOperation(() => {
      // `exists` is false for an entry of the other kind.
      const directory = new Directory(getUri(path));
      const entry = directory.exists ? directory : getFile(path);
      if (entry.exists) entry.delete();
    }),

  getFreeBytes: () => runStorageOperation(() => Paths.availableDiskSpace),

  importFile: (pickedUri, path) => runStorageOperation(() => moveFile(new File(pickedUri), path)),

  download: (url, path, { signal, onProgress }) =>
    convertTransferErrors(signal, async () => {
      await File.downloadFileAsync(url, prepareTarget(path), {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    }),

  upload: (url, path, range, { signal, onProgress }) =>
    convertTransferErrors(signal, async () => {
      // The library uploads only whole files.
      const partFile = new File(Paths.cache, `upload-part-${randomUUID()}`);
      try {
        partFile.write(readRange(requireFile(getFile(path)), range));
        const { status } = await partFile.upload(url, {
          httpMethod: 'PUT',
          // An iOS background session waits for a connection instead of failing.
          sessionType: 'foreground',
          signal,
          onProgress: ({ bytesSent }) => onProgress(bytesSent),
        });
        assertSuccessStatus(status);
      } finally {
        if (partFile.exists) partFile.delete();
      }
    }),
};
