import { AppError } from '@deckroam/domain';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects with `timeout` after `timeoutMs`. The operation itself continues and can still commit. */
export async function withTimeout<Result>(
  operation: Promise<Result>,
  operationName: string,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new AppError('timeout', `${operationName} exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
