import { getErrorCode } from '@deckroam/domain';

import type { Services } from '@/services/services';

import type { TextStorage } from './stored-value';

/**
 * Storage for values that are too large for the key-value store. Each write makes a new file and
 * then switches the key to its name, so an interrupted write leaves the previous value.
 */
export function createFileTextStorage({ files, keyValueStore, ids }: Services): TextStorage {
  return {
    async getItem(key) {
      const fileName = await keyValueStore.getItem(key);
      if (fileName === null) return null;
      try {
        return await files.readText(`${key}/${fileName}`);
      } catch (error) {
        if (getErrorCode(error) === 'file-missing') return null;
        throw error;
      }
    },

    async setItem(key, text) {
      const fileName = `${ids.createId()}.json`;
      await files.writeText(`${key}/${fileName}`, text);
      await keyValueStore.setItem(key, fileName);
      for (const name of await files.listNames(key)) {
        if (name !== fileName) await files.delete(`${key}/${name}`);
      }
    },
  };
}
