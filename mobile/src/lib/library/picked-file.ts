import {
  assertFileSize,
  type ErrorCode,
  getErrorCode,
  LIMITS,
  truncateText,
} from '@deckroam/domain';

import type { PickedFile } from '@/services/device';

export function getDefaultTitle(fileName: string): string {
  const baseName = fileName.replace(/\.[a-z][a-z0-9]*$/i, '');
  return truncateText(baseName.replace(/[_\s]+/g, ' ').trim(), LIMITS.titleLength);
}

/** Returns null when `file` may be uploaded. */
export function getFileErrorCode(file: PickedFile): ErrorCode | null {
  try {
    assertFileSize(file.sizeBytes);
    return null;
  } catch (error) {
    return getErrorCode(error);
  }
}
