import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../device';
import { runStorageOperation } from './storage-errors';

const MIME_TYPES = [
  'application/pdf',
  'application/vnd.ms-powerpoint',
  'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  'application/vnd.openxmlformats-officedocument.presentationml.slideshow',
  'application/zip',
  // Some providers report these types instead. The server identifies a file by its content.
  'application/x-zip-compressed',
  'application/octet-stream',
];

export const nativeDocumentPicker: DocumentPicker = {
  pickFiles: () =>
    runStorageOperation(async () => {
      const { assets } = await getDocumentAsync({
        type: MIME_TYPES,
        multiple: true,
        copyToCacheDirectory: true,
      });
      // The size that a provider reports can be missing or stale, so it comes from the copy.
      return (assets ?? []).map(({ uri, name }) => ({ uri, name, sizeBytes: new File(uri).size }));
    }),

  discardFile: ({ uri }) =>
    runStorageOperation(() => {
      const file = new File(uri);
      if (file.exists) file.delete();
    }),
};
