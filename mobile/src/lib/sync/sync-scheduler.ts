import { type ErrorCode, getErrorCode } from '@deckroam/domain';
import { createStore } from 'zustand/vanilla';

import { coalesceRuns } from '@/lib/async/coalesce-runs';
import type { UserContext } from '@/lib/user-context';

export const SYNC_INTERVAL_MS = 15 * 60_000;
export const FIRST_RETRY_DELAY_MS = 5_000;

export interface SyncActivity {
  isSyncing: boolean;
  /** Why the last pass failed, or null. */
  errorCode: ErrorCode | null;
}

export interface SyncTask {
  /** Resolves to false when work remains that an early retry could complete. */
  runPass(): Promise<boolean>;
  onFailure(errorCode: ErrorCode): void;
}

/**
 * Runs one sync pass at a time: when the app opens, when the connection returns, every 15 minutes
 * in the foreground, and on request. An incomplete pass is retried with exponential backoff.
 */
export class SyncScheduler {
  readonly store = createStore<SyncActivity>(() => ({ isSyncing: false, errorCode: null }));
  /** Resolves after a pass that started after the call. Never rejects. */
  readonly triggerSync = coalesceRuns(() => this.runPass());
  private timer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;

  constructor(
    private readonly context: UserContext,
    private readonly task: SyncTask,
  ) {}

  start(): void {
    const { services, network, lifecycle, signal } = this.context;
    const unsubscribeNetwork = services.network.subscribe((state) => {
      const previous = network.getState();
      if (state.isConnected === previous.isConnected && state.isMetered === previous.isMetered) {
        return;
      }
      network.setState(state);
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      if (state.isConnected) void this.triggerSync();
    });
    const unsubscribeLifecycle = services.lifecycle.subscribe((isForeground) => {
      lifecycle.setState({ isForeground });
      if (isForeground) void this.triggerSync();
      else clearTimeout(this.timer);
    });
    signal.addEventListener('abort', () => {
      unsubscribeNetwork();
      unsubscribeLifecycle();
      clearTimeout(this.timer);
    });
    void this.triggerSync();
  }

  /** Replaces the time of the next pass. In the background, the return to the foreground starts it. */
  scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.context.lifecycle.getState().isForeground || this.context.signal.aborted) return;
    this.timer = setTimeout(this.triggerSync, delayMs);
  }

  private async runPass(): Promise<void> {
    if (this.context.signal.aborted) return;
    clearTimeout(this.timer);
    this.store.setState({ isSyncing: true });
    let isComplete = false;
    let errorCode: ErrorCode | null = null;
    try {
      isComplete = await this.task.runPass();
    } catch (error) {
      errorCode = getErrorCode(error);
    }
    if (this.context.signal.aborted) return;
    this.store.setState({ isSyncing: false, errorCode });
    this.scheduleNextPass(isComplete);
    if (errorCode) this.task.onFailure(errorCode);
  }

  private scheduleNextPass(isComplete: boolean): void {
    const delayMs = isComplete ? SYNC_INTERVAL_MS : this.retryDelayMs;
    this.retryDelayMs = isComplete ? FIRST_RETRY_DELAY_MS : Math.min(delayMs * 2, SYNC_INTERVAL_MS);
    this.scheduleSync(delayMs);
  }
}
