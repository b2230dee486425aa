import { getErrorCode } from '@deckroam/domain';

import { logFailure } from '@/lib/async/log-failure';
import type { UserContext } from '@/lib/user-context';

export const FIRST_RESUBSCRIBE_DELAY_MS = 1_000;
const MAX_RESUBSCRIBE_DELAY_MS = 5 * 60_000;

type Subscribe<Value> = (
  onChange: (value: Value) => void,
  onError: (error: Error) => void,
) => () => void;

/**
 * Runs a listener while the phone is connected and the app is in the foreground, until the
 * returned function is called or the workspace closes. A refused listener restarts with
 * exponential backoff, after a stale token has been exchanged.
 */
export function keepSubscribed<Value>(
  { backend, network, lifecycle, signal }: UserContext,
  subscribe: Subscribe<Value>,
  onChange: (value: Value) => Promise<void>,
): () => void {
  let unsubscribe: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RESUBSCRIBE_DELAY_MS;
  let isStopped = signal.aborted;

  function handleChange(value: Value): void {
    retryDelayMs = FIRST_RESUBSCRIBE_DELAY_MS;
    onChange(value).catch(logFailure);
  }

  function handleError(error: Error): void {
    unsubscribe = undefined;
    if (getErrorCode(error) === 'permission-denied') backend.verifyUser().catch(logFailure);
    retryTimer = setTimeout(updateSubscription, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RESUBSCRIBE_DELAY_MS);
  }

  function updateSubscription(): void {
    clearTimeout(retryTimer);
    if (!isStopped && network.getState().isConnected && lifecycle.getState().isForeground) {
      unsubscribe ??= subscribe(handleChange, handleError);
    } else {
      unsubscribe?.();
      unsubscribe = undefined;
    }
  }

  const unsubscribeNetwork = network.subscribe(updateSubscription);
  const unsubscribeLifecycle = lifecycle.subscribe(updateSubscription);

  function stopSubscription(): void {
    isStopped = true;
    unsubscribeNetwork();
    unsubscribeLifecycle();
    signal.removeEventListener('abort', stopSubscription);
    updateSubscription();
  }

  signal.addEventListener('abort', stopSubscription);
  updateSubscription();
  return stopSubscription;
}
