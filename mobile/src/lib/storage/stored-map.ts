import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/device';

import { deserialise, serialise } from './stored-format';

/** A map with one storage key for each entry. `store` shows a change only once it is durable. */
export class StoredMap<Value> {
  readonly store: StoreApi<ReadonlyMap<string, Value>> = createStore(() => new Map());
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly keyPrefix: string,
  ) {}

  async load(): Promise<void> {
    const entries = await this.keyValueStore.listEntries(this.keyPrefix);
    const values = entries.map(
      ([key, text]) => [key.slice(this.keyPrefix.length), deserialise<Value>(text)] as const,
    );
    this.store.setState(new Map(values), true);
  }

  get(id: string): Value | undefined {
    return this.store.getState().get(id);
  }

  listValues(): Value[] {
    return [...this.store.getState().values()];
  }

  set(id: string, value: Value): Promise<void> {
    return this.update(id, () => value);
  }

  delete(id: string): Promise<void> {
    return this.update(id, () => undefined);
  }

  async clear(): Promise<void> {
    for (const id of this.store.getState().keys()) await this.delete(id);
  }

  /** Applies `change` after every earlier write. A result of undefined deletes the entry. */
  update(id: string, change: (current: Value | undefined) => Value | undefined): Promise<void> {
    return this.runExclusively(async () => {
      const current = this.get(id);
      const next = change(current);
      if (next === current) return;

      const values = new Map(this.store.getState());
      if (next === undefined) {
        await this.keyValueStore.removeItem(this.keyPrefix + id);
        values.delete(id);
      } else {
        await this.keyValueStore.setItem(this.keyPrefix + id, serialise(next));
        values.set(id, next);
      }
      this.store.setState(values, true);
    });
  }
}
