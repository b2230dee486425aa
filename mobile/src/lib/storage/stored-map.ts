import pLimit from 'p-limit';

import type { KeyValueStore } from '@/services/device';

import { ObservableMap } from './observable-map';
import { deserialiseStoredValue, serialiseStoredValue } from './stored-format';

/** A map with one storage key for each entry. `store` shows a change only once it is durable. */
export class StoredMap<Value> {
  private readonly entries = new ObservableMap<Value>();
  readonly store = this.entries.store;
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly keyPrefix: string,
  ) {}

  async load(): Promise<void> {
    const entries = await this.keyValueStore.listEntries(this.keyPrefix);
    const values = entries.map(
      ([key, text]) =>
        [key.slice(this.keyPrefix.length), deserialiseStoredValue<Value>(text)] as const,
    );
    this.entries.replaceEntries(new Map(values));
  }

  get(id: string): Value | undefined {
    return this.entries.get(id);
  }

  listEntries(): [string, Value][] {
    return this.entries.listEntries();
  }

  listValues(): Value[] {
    return this.entries.listValues();
  }

  set(id: string, value: Value): Promise<void> {
    return this.update(id, () => value);
  }

  delete(id: string): Promise<void> {
    return this.update(id, () => undefined);
  }

  async clear(): Promise<void> {
    for (const [id] of this.listEntries()) await this.delete(id);
  }

  /** Applies `change` after every earlier write. A result of undefined deletes the entry. */
  update(id: string, change: (current: Value | undefined) => Value | undefined): Promise<void> {
    return this.runExclusively(async () => {
      const current = this.get(id);
      const next = change(current);
      if (next === current) return;

      if (next === undefined) await this.keyValueStore.removeItem(this.keyPrefix + id);
      else await this.keyValueStore.setItem(this.keyPrefix + id, serialiseStoredValue(next));
      this.entries.set(id, next);
    });
  }
}
