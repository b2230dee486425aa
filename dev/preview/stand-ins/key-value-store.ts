import type { KeyValueStore } from '@/services/device';
import { nativeKeyValueStore } from '@/services/native/key-value-store';

/**
 * On a phone, a write completes in a later task, so a frame can be drawn first. In a browser,
 * AsyncStorage writes to localStorage and resolves within the current task.
 */
export const previewKeyValueStore: KeyValueStore = {
  ...nativeKeyValueStore,

  async setItem(key, value) {
    await nativeKeyValueStore.setItem(key, value);
    await scheduler.postTask(() => {});
  },
};
