import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { AppError, decodeZipEntryName, LIMITS, type ZipEntry } from '@deckroam/domain';
import { type Entry, getFileNameLowLevel, openPromise, type ZipFile } from 'yauzl';

const MAXIMUM_ENTRY_COUNT = 20_000;
const MAXIMUM_UNCOMPRESSED_SIZE_BYTES = 4 * LIMITS.fileSizeBytes;
const MAXIMUM_BUFFERED_ENTRY_SIZE_BYTES = 32 * 2 ** 20;
const UNICODE_PATH_FIELD_ID = 0x7075;

export interface ZipArchive {
  entryNames: string[];
  openEntry(entryName: string): Promise<Readable>;
  readEntry(entryName: string): Promise<Buffer>;
}

/** Opens an archive for the duration of `read`. yauzl enforces each entry's declared size. */
export async function readZipArchive<Result>(
  inputPath: string,
  read: (archive: ZipArchive) => Promise<Result>,
): Promise<Result> {
  const zipFile = await openPromise(inputPath, { autoClose: false }).catch(throwZipError);
  try {
    const entries = await listEntries(zipFile).catch(throwZipError);
    function getEntry(entryName: string): Entry {
      const entry = entries.get(entryName);
      if (!entry) throw new AppError('file-damaged', `the archive has no entry ${entryName}`);
      return entry;
    }
    const openEntry = (entryName: string) => zipFile.openReadStreamPromise(getEntry(entryName));
    async function readEntry(entryName: string): Promise<Buffer> {
      const { uncompressedSize } = getEntry(entryName);
      assertAtMost(`the size of ${entryName}`, uncompressedSize, MAXIMUM_BUFFERED_ENTRY_SIZE_BYTES);
      return openEntry(entryName).then(buffer).catch(throwZipError);
    }
    return await read({ entryNames: [...entries.keys()], openEntry, readEntry });
  } finally {
    zipFile.close();
  }
}

interface ReadableZipEntry extends ZipEntry {
  openStream(): Promise<Readable>;
}

/** Opens an archive for the duration of `read`, which gets every entry with its name unchecked. */
export async function readZipEntries<Result>(
  inputPath: string,
  read: (entries: ReadableZipEntry[]) => Result | Promise<Result>,
): Promise<Result> {
  const options = { autoClose: false, decodeStrings: false };
  const zipFile = await openPromise(inputPath, options).catch(throwZipError);
  try {
    return await read(await listUncheckedEntries(zipFile).catch(throwZipError));
  } finally {
    zipFile.close();
  }
}

async function listUncheckedEntries(zipFile: ZipFile): Promise<ReadableZipEntry[]> {
  assertAtMost('entryCount', zipFile.entryCount, MAXIMUM_ENTRY_COUNT);
  const entries: ReadableZipEntry[] = [];
  for await (const entry of zipFile.eachEntry()) {
    const { fileNameRaw, extraFields, uncompressedSize, generalPurposeBitFlag } = entry;
    entries.push({
      name: extraFields.some(({ id }) => id === UNICODE_PATH_FIELD_ID)
        ? getFileNameLowLevel(generalPurposeBitFlag, fileNameRaw, extraFields, true)
        : decodeZipEntryName(fileNameRaw),
      uncompressedSize,
      generalPurposeBitFlag,
      externalFileAttributes: entry.externalFileAttributes,
      openStream: () => zipFile.openReadStreamPromise(entry),
    });
  }
  return entries;
}

export function throwZipError(cause: unknown): never {
  if (cause instanceof AppError) throw cause;
  throw new AppError('file-damaged', `invalid ZIP archive: ${String(cause)}`, { cause });
}

async function listEntries(zipFile: ZipFile): Promise<Map<string, Entry>> {
  assertAtMost('entryCount', zipFile.entryCount, MAXIMUM_ENTRY_COUNT);
  const entries = new Map<string, Entry>();
  let totalSizeBytes = 0;
  for await (const entry of zipFile.eachEntry()) {
    if (entry.isEncrypted()) {
      throw new AppError('file-password-protected', `entry ${entry.fileName} is encrypted`);
    }
    totalSizeBytes += entry.uncompressedSize;
    assertAtMost('the uncompressed size', totalSizeBytes, MAXIMUM_UNCOMPRESSED_SIZE_BYTES);
    if (!entry.fileName.endsWith('/')) entries.set(entry.fileName, entry);
  }
  return entries;
}

function assertAtMost(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new AppError('file-too-complex', `${name} is ${value}, over the limit of ${limit}`);
  }
}
