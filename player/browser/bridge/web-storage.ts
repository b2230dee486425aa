import { isWebStorageWithinLimits, type WebStorage } from '@deckroam/domain';

import type { AppChannel } from './app-channel';
import { overrideProperty } from './overrides';
import { createStorage, defineCookies, type StorageArea } from './storage-apis';

type AreaName = keyof WebStorage;

/** Replaces `localStorage`, `sessionStorage` and cookies with data that the app keeps. */
export function replaceWebStorage(channel: AppChannel): void {
  const { state } = channel;
  /** The writes that the app has not received. They wait while the slide is inactive. */
  const pendingWrites = new Map<string, (storage: WebStorage) => WebStorage>();

  function flushWrites(): void {
    channel.saveState();
    if (!channel.isActive || pendingWrites.size === 0) return;
    pendingWrites.clear();
    channel.send({ type: 'storage', storage: state.storage });
  }

  function createArea(name: AreaName): StorageArea {
    return {
      read: () => new Map(state.storage[name]),
      write(key, value) {
        const applyWrite = (storage: WebStorage) => withValue(storage, name, key, value);
        const nextStorage = applyWrite(state.storage);
        if (!isWebStorageWithinLimits(nextStorage)) {
          throw new DOMException(`Web storage has no room for "${key}"`, 'QuotaExceededError');
        }
        state.storage = nextStorage;
        pendingWrites.set(`${name}:${key}`, applyWrite);
        queueMicrotask(flushWrites);
      },
    };
  }

  channel.onEnter(({ storage }) => {
    state.storage = storage;
    for (const applyWrite of pendingWrites.values()) state.storage = applyWrite(state.storage);
    flushWrites();
  });

  overrideProperty(window, 'localStorage', createStorage(createArea('local')));
  overrideProperty(window, 'sessionStorage', createStorage(createArea('session')));
  defineCookies(createArea('cookies'));
}

function withValue(
  storage: WebStorage,
  name: AreaName,
  key: string,
  value: string | null,
): WebStorage {
  const entries = new Map(storage[name]);
  if (value === null) entries.delete(key);
  else entries.set(key, value);
  return { ...storage, [name]: [...entries] };
}
