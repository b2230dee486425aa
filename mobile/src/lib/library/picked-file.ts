import {
  AppError,
  assertFileSize,
  type ErrorCode,
  getErrorCode,
  isOfficeArchive,
  LIMITS,
  listPackageEntries,
  truncateText,
} from '@deckroam/domain';
import JSZip from 'jszip';

import type { DocumentPicker, PickedFile } from '@/services/device';

import { hasZipSignature, type RangeReader, readZipDirectory } from './zip-directory';

/** JSZip reads each entry's local header, and so needs the whole archive in memory. */
const MAXIMUM_LOADED_ZIP_SIZE_BYTES = 2 * 2 ** 20;

export function getDefaultTitle(fileName: string): string {
  const baseName = fileName.replace(/\.[a-z][a-z0-9]*$/i, '');
  return truncateText(baseName.replace(/[_\s]+/g, ' ').trim(), LIMITS.titleLength);
}

/** Applies the server's rules to an HTML5 package. Any other file passes. */
async function assertValidPackage(readRange: RangeReader, sizeBytes: number): Promise<void> {
  if (!(await hasZipSignature(readRange))) return;
  const entries = await readZipDirectory(readRange, sizeBytes);
  if (!entries || isOfficeArchive(entries)) return;
  listPackageEntries(entries);

  if (sizeBytes > MAXIMUM_LOADED_ZIP_SIZE_BYTES) return;
  await JSZip.loadAsync(await readRange({ offset: 0, sizeBytes })).catch((cause: unknown) => {
    throw new AppError('file-damaged', `invalid ZIP archive: ${String(cause)}`, { cause });
  });
}

/** Returns null when `file` may be uploaded. */
export async function getFileErrorCode(
  picker: Pick<DocumentPicker, 'readRange'>,
  file: PickedFile,
): Promise<ErrorCode | null> {
  try {
    assertFileSize(file.sizeBytes);
    await assertValidPackage((range) => picker.readRange(file, range), file.sizeBytes);
    return null;
  } catch (error) {
    return getErrorCode(error);
  }
}
