import { AppError } from '@deckroam/domain';

import type { TransferOptions } from '@/services/file-store';

export const STALL_TIMEOUT_MS = 30_000;

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('cancelled', 'signal is aborted');
}

/** Runs a file transfer of any duration, but rejects with `timeout` once it stops progressing. */
export async function runTransfer(
  transfer: (options: TransferOptions) => Promise<void>,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  throwIfCancelled(signal);
  const controller = new AbortController();
  const abortTransfer = () => {
    clearTimeout(timer);
    controller.abort();
  };
  let timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abortTransfer);
  try {
    await transfer({
      signal: controller.signal,
      onProgress: (transferredBytes) => {
        clearTimeout(timer);
        timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
        onProgress(transferredBytes);
      },
    });
  } catch (error) {
    throwIfCancelled(signal);
    if (!controller.signal.aborted) throw error;
    throw new AppError('timeout', `transfer made no progress for ${STALL_TIMEOUT_MS} ms`);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortTransfer);
  }
}
