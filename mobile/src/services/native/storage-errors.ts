import { AppError, type ErrorCode } from '@deckroam/domain';

/** The libraries report a full disk only in the system's message: POSIX, Cocoa or SQLite. */
const DISK_FULL_PATTERN = /ENOSPC|No space left|out of space|enough space|disk is full/i;

export function convertStorageError(error: unknown, defaultCode: ErrorCode = 'internal'): AppError {
  if (error instanceof AppError) return error;
  const message = String(error);
  const code = DISK_FULL_PATTERN.test(message) ? 'storage-full' : defaultCode;
  return new AppError(code, message, { cause: error });
}

export async function runStorageOperation<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw convertStorageError(error);
  }
}
