import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../device';
import { runStorageOperation } from './storage-errors';

export const nativeKeyValueStore: KeyValueStore = {
  getItem: (key) => runStorageOperation(() => AsyncStorage.getItem(key)),
  setItem: (key, value) => runStorageOperation(() => AsyncStorage.setItem(key, value)),
  removeItem: (key) => runStorageOperation(() => AsyncStorage.removeItem(key)),

  listEntries: (prefix) =>
    runStorageOperation(async () => {
      const keys = await AsyncStorage.getAllKeys();
      const entries = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(prefix)));
      // A value is null when its key was removed between the two reads.
      return entries.filter((entry): entry is [string, string] => entry[1] !== null);
    }),
};
