import { AppError } from '@deckroam/domain';

import type { FileStore } from '@/services/file-store';

import type { FakeDevice } from './fake-device';
import { calculateSha256 } from './fake-media-store';

export function createMemoryFileStore(device: FakeDevice): FileStore {
  const { files, faults, server } = device;

  function readFile(path: string): Buffer {
    const bytes = files.get(path);
    if (!bytes) throw new AppError('file-missing', `no file exists at path ${path}`);
    return bytes;
  }

  function writeFile(path: string, bytes: Buffer): void {
    const { freeBytes } = device;
    files.set(path, bytes.subarray(0, freeBytes));
    if (bytes.length > freeBytes) throw new AppError('storage-full', `freeBytes is ${freeBytes}`);
  }

  function moveFile(sourcePath: string, targetPath: string): void {
    files.set(targetPath, readFile(sourcePath));
    files.delete(sourcePath);
  }

  function listPaths(directory: string): string[] {
    const prefix = `${directory}/`;
    return [...files.keys()].filter((path) => path.startsWith(prefix));
  }

  function runTransfer(name: string, signal: AbortSignal, transfer: () => void): Promise<void> {
    return new Promise((resolve, reject) => {
      const rejectAsCancelled = () => reject(new AppError('cancelled', 'signal is aborted'));
      signal.addEventListener('abort', rejectAsCancelled);
      faults
        .run(name, () => {
          if (signal.aborted) return rejectAsCancelled();
          device.assertConnected();
          transfer();
        })
        .then(resolve, reject)
        .finally(() => signal.removeEventListener('abort', rejectAsCancelled));
    });
  }

  return {
    getUri: (path) => `file:///${path}`,
    listNames: (directory) =>
      faults.run(`files.listNames ${directory}`, () => [
        ...new Set(
          listPaths(directory).map((path) => path.slice(directory.length + 1).replace(/\/.*/, '')),
        ),
      ]),
    hasFile: (path) => faults.run(`files.hasFile ${path}`, () => files.has(path)),
    readText: (path) => faults.run(`files.readText ${path}`, () => readFile(path).toString()),
    writeText: (path, text) =>
      faults.run(`files.writeText ${path}`, () => writeFile(path, Buffer.from(text))),
    calculateSha256: (path) =>
      faults.run(`files.calculateSha256 ${path}`, () => calculateSha256(readFile(path))),
    copy: (sourcePath, targetPath) =>
      faults.run(`files.copy ${targetPath}`, () => writeFile(targetPath, readFile(sourcePath))),
    move: (sourcePath, targetPath) =>
      faults.run(`files.move ${targetPath}`, () => moveFile(sourcePath, targetPath)),
    delete: (path) =>
      faults.run(`files.delete ${path}`, () => {
        for (const entryPath of [path, ...listPaths(path)]) files.delete(entryPath);
      }),
    getFreeBytes: () => faults.run('files.getFreeBytes', () => device.freeBytes),
    importFile: (pickedUri, path) =>
      faults.run(`files.importFile ${path}`, () => moveFile(pickedUri, path)),
    download: (url, path, { signal, onProgress }) =>
      runTransfer(`files.download ${path}`, signal, () => {
        const bytes = server.media.download(url);
        writeFile(path, bytes);
        onProgress(bytes.length);
      }),
    upload: (url, path, { offset, sizeBytes }, { signal, onProgress }) =>
      runTransfer(`files.upload ${path}`, signal, () => {
        server.media.upload(url, readFile(path).subarray(offset, offset + sizeBytes));
        onProgress(sizeBytes);
      }),
  };
}
