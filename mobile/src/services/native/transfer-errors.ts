import { AppError } from '@deckroam/domain';

import { convertStorageError } from './storage-errors';

/** expo-file-system reports a download's status only in its message. Android adds the colon. */
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

function createStatusError(status: number): AppError {
  const code = status === 403 ? 'media-url-expired' : 'media-refused';
  return new AppError(code, `The media store answered with status ${status}`);
}

export function assertSuccessStatus(status: number): void {
  if (status < 200 || status > 299) throw createStatusError(status);
}

export async function convertTransferErrors(
  signal: AbortSignal,
  transfer: () => Promise<void>,
): Promise<void> {
  try {
    await transfer();
  } catch (error) {
    if (signal.aborted) throw new AppError('cancelled', 'The transfer was aborted');
    const status = DOWNLOAD_STATUS_PATTERN.exec(String(error))?.[1];
    throw status ? createStatusError(Number(status)) : convertStorageError(error, 'unavailable');
  }
}
