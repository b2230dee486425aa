import { type ErrorCode, getErrorCode } from '@deckroam/domain';
import { useRef, useState } from 'react';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Ignored while an earlier run is pending, so a double tap acts once. */
  run: (...args: Arguments) => void;
  isPending: boolean;
  /** Why the last run failed, or null. */
  errorCode: ErrorCode | null;
  clearError: () => void;
}

export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  function run(...args: Arguments): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setErrorCode(null);
    action(...args)
      .catch((error: unknown) => setErrorCode(getErrorCode(error)))
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  }

  return { run, isPending, errorCode, clearError: () => setErrorCode(null) };
}
