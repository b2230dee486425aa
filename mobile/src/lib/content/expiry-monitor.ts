import { logFailure } from '@/lib/async/log-failure';
import { StoredValue } from '@/lib/storage/stored-value';
import type { UserContext } from '@/lib/user-context';

import type { Catalogue } from './catalogue';
import { getStatusAtTime } from './catalogue-records';

/** A timer does not follow a change of the wall clock, so a pending expiry is rechecked. */
const MAX_CHECK_DELAY_MS = 30_000;

/** Keeps the `expired` status of the catalogue's presentations current, without a connection. */
export class ExpiryMonitor {
  /** The last time read from the server, or of a status change. An earlier clock reading is ignored. */
  readonly minimumTime: StoredValue<number>;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: UserContext,
    private readonly catalogue: Catalogue,
    private readonly onStatusChange: () => void,
  ) {
    const { services, getPath } = context;
    this.minimumTime = new StoredValue(services.keyValueStore, getPath('expiry-time'), 0);
  }

  start(): void {
    const { services, signal } = this.context;
    const unsubscribeCatalogue = this.catalogue.state.store.subscribe(() => this.updateStatuses());
    const unsubscribeLifecycle = services.lifecycle.subscribe(() => this.updateStatuses());
    signal.addEventListener('abort', () => {
      unsubscribeCatalogue();
      unsubscribeLifecycle();
      clearTimeout(this.timer);
    });
    this.updateStatuses();
  }

  /**
   * Reads the server's time while anything can expire, because the phone's clock can be slow. A
   * clock behind `minimumTime` can also have been corrected after running ahead.
   */
  async verifyTime(): Promise<void> {
    const { services, backend } = this.context;
    const canExpire = this.catalogue.state
      .get()
      .presentations.some(({ status, expiresAt }) => status === 'published' && expiresAt !== null);
    if (!canExpire && services.clock.getTime() >= this.minimumTime.get()) return;
    const { time } = await backend.call('getServerTime', {});
    await this.minimumTime.set(time);
    this.updateStatuses();
  }

  private updateStatuses(): void {
    const time = Math.max(this.context.services.clock.getTime(), this.minimumTime.get());
    const { presentations } = this.catalogue.state.get();
    if (presentations.some((item) => item.status !== getStatusAtTime(item, time))) {
      this.minimumTime.set(time).catch(logFailure);
      this.catalogue.applyExpiry(time).catch(logFailure);
      this.onStatusChange();
    }

    clearTimeout(this.timer);
    const delaysMs = presentations.flatMap(({ expiresAt }) =>
      expiresAt !== null && expiresAt > time ? [expiresAt - time] : [],
    );
    if (delaysMs.length === 0 || this.context.signal.aborted) return;
    this.timer = setTimeout(() => this.updateStatuses(), Math.min(...delaysMs, MAX_CHECK_DELAY_MS));
  }
}
