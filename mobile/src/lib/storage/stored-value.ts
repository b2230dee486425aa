import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesceRuns } from '@/lib/async/coalesce-runs';
import type { KeyValueStore } from '@/services/device';

import { deserialiseStoredValue, serialiseStoredValue } from './stored-format';

export type TextStorage = Pick<KeyValueStore, 'getItem' | 'setItem'>;

/** One stored value. `store` shows a change at once; `set` resolves when it is durable. */
export class StoredValue<Value> {
  readonly store: StoreApi<Value>;
  private readonly save = coalesceRuns(() =>
    this.storage.setItem(this.key, serialiseStoredValue(this.get())),
  );

  constructor(
    private readonly storage: TextStorage,
    private readonly key: string,
    initialValue: Value,
  ) {
    this.store = createStore(() => initialValue);
  }

  async load(): Promise<void> {
    const text = await this.storage.getItem(this.key);
    if (text !== null) this.store.setState(deserialiseStoredValue<Value>(text), true);
  }

  get(): Value {
    return this.store.getState();
  }

  set(value: Value): Promise<void> {
    this.store.setState(value, true);
    return this.save();
  }
}
