import { AppError } from '@deckroam/domain';

export const REQUEST_TIMEOUT_MS = 15_000;

interface TimeoutOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

/**
 * Rejects with `timeout` after `timeoutMs`, or with `cancelled` once `signal` is aborted. The
 * operation itself continues and can still commit.
 */
export async function withTimeout<Result>(
  operation: Promise<Result>,
  operationName: string,
  { timeoutMs = REQUEST_TIMEOUT_MS, signal }: TimeoutOptions = {},
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let rejectAsCancelled = () => {};
  const interruption = new Promise<never>((_, reject) => {
    rejectAsCancelled = () =>
      reject(new AppError('cancelled', `the signal of ${operationName} is aborted`));
    timer = setTimeout(
      () => reject(new AppError('timeout', `${operationName} exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
  });
  if (signal?.aborted) rejectAsCancelled();
  signal?.addEventListener('abort', rejectAsCancelled);
  try {
    return await Promise.race([operation, interruption]);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', rejectAsCancelled);
  }
}
