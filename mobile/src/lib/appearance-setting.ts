import { logFailure } from '@/lib/async/log-failure';
import { StoredValue } from '@/lib/storage/stored-value';
import type { Appearance } from '@/services/device';
import type { Services } from '@/services/services';

/** The appearance belongs to the phone, so that it also applies before sign-in. */
export class AppearanceSetting {
  readonly value: StoredValue<Appearance>;

  constructor({ keyValueStore, display }: Services) {
    this.value = new StoredValue<Appearance>(keyValueStore, 'appearance', 'system');
    this.value.store.subscribe((appearance) => display.setAppearance(appearance));
  }

  /** Never rejects: an unreadable setting leaves the system's appearance. */
  async load(): Promise<void> {
    await this.value.load().catch(logFailure);
  }
}
