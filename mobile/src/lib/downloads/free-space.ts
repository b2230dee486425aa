import { AppError } from '@deckroam/domain';

import type { FileStore } from '@/services/file-store';

/** Left free so that a download cannot stop a meeting from being saved. */
export const RESERVED_BYTES = 50 * 1024 * 1024;

export class InsufficientSpaceError extends AppError {
  constructor(readonly missingBytes: number) {
    super('storage-full', `the download needs ${missingBytes} more free bytes`);
  }
}

/** Resolves to zero or less when `sizeBytes` fits. */
export async function calculateMissingBytes(files: FileStore, sizeBytes: number): Promise<number> {
  return sizeBytes + RESERVED_BYTES - (await files.getFreeBytes());
}

export async function assertFreeSpace(files: FileStore, sizeBytes: number): Promise<void> {
  const missingBytes = await calculateMissingBytes(files, sizeBytes);
  if (missingBytes > 0) throw new InsufficientSpaceError(missingBytes);
}
