import { createStore } from 'zustand/vanilla';

export interface MapChange<Value> {
  id: string;
  /** Undefined after a deletion. */
  value: Value | undefined;
  previousValue: Value | undefined;
}

/** Reads the map's current entries: it is not a snapshot. */
export interface MapView<Value> extends Pick<ReadonlyMap<string, Value>, 'get' | 'has' | 'values'> {
  size: number;
  /** The entries that changed since the previous view. */
  changes: MapChange<Value>[];
}

/** A map whose `store` publishes a new view after each update, without copying the entries. */
export class ObservableMap<Value> {
  private readonly entries = new Map<string, Value>();
  readonly store = createStore(() => this.createView([]));

  get(id: string): Value | undefined {
    return this.entries.get(id);
  }

  listEntries(): [string, Value][] {
    return [...this.entries];
  }

  listValues(): Value[] {
    return [...this.entries.values()];
  }

  /** A value of undefined deletes the entry. */
  set(id: string, value: Value | undefined): void {
    this.setEntries([[id, value]]);
  }

  /** Like `set` for each entry, with one notification. */
  setEntries(entries: Iterable<readonly [string, Value | undefined]>): void {
    const changes: MapChange<Value>[] = [];
    for (const [id, value] of entries) {
      const previousValue = this.entries.get(id);
      if (value === previousValue) continue;
      if (value === undefined) this.entries.delete(id);
      else this.entries.set(id, value);
      changes.push({ id, value, previousValue });
    }
    this.store.setState(this.createView(changes), true);
  }

  replaceEntries(entries: ReadonlyMap<string, Value>): void {
    const deletedIds = [...this.entries.keys()].filter((id) => !entries.has(id));
    this.setEntries([...deletedIds.map((id) => [id, undefined] as const), ...entries]);
  }

  private createView(changes: MapChange<Value>[]): MapView<Value> {
    const { entries } = this;
    return {
      get: (id) => entries.get(id),
      has: (id) => entries.has(id),
      values: () => entries.values(),
      size: entries.size,
      changes,
    };
  }
}
