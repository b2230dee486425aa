import type { KeyValueStore } from '@/services/device';

import type { FaultInjector } from './fault-injector';

export function createMemoryKeyValueStore(
  entries: Map<string, string>,
  faults: FaultInjector,
): KeyValueStore {
  return {
    getItem: (key) => faults.run(`keyValueStore.getItem ${key}`, () => entries.get(key) ?? null),
    setItem: (key, value) =>
      faults.run(`keyValueStore.setItem ${key}`, () => void entries.set(key, value)),
    removeItem: (key) =>
      faults.run(`keyValueStore.removeItem ${key}`, () => void entries.delete(key)),
    listEntries: (prefix) =>
      faults.run(`keyValueStore.listEntries ${prefix}`, () =>
        [...entries].filter(([key]) => key.startsWith(prefix)),
      ),
  };
}
