import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../device';
import { copyProviderContent, readRange } from './file-bytes';
import { runStorageOperation } from './storage-errors';

/** On Android the picker's own copy runs on the main thread, and a large file freezes the app. */
const PICKER_COPIES_FILES = Platform.OS === 'ios';

async function copyToCache(uri: string): Promise<File> {
  const copy = new File(Paths.cache, randomUUID());
  await copyProviderContent(uri, copy);
  return copy;
}

export const nativeDocumentPicker: DocumentPicker = {
  pickFiles: () =>
    runStorageOperation(async () => {
      const { assets } = await getDocumentAsync({
        // Providers report wrong types. The server identifies a file by its content.
        type: '*/*',
        multiple: true,
        copyToCacheDirectory: PICKER_COPIES_FILES,
      });
      return Promise.all(
        (assets ?? []).map(async ({ uri, name }) => {
          const copy = PICKER_COPIES_FILES ? new File(uri) : await copyToCache(uri);
          // The size that a provider reports can be missing or stale.
          return { uri: copy.uri, name, sizeBytes: copy.size };
        }),
      );
    }),

  readRange: ({ uri }, range) => runStorageOperation(() => readRange(new File(uri), range)),

  discardFile: ({ uri }) =>
    runStorageOperation(() => {
      const file = new File(uri);
      if (file.exists) file.delete();
    }),
};
