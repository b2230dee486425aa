import { FileMode, type File } from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { ByteRange } from '../file-store';

/** `File.slice` reads the whole file; a handle reads only the range. */
export function readRange(file: File, range: ByteRange): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = range.offset;
    return handle.readBytes(range.sizeBytes);
  } finally {
    handle.close();
  }
}

/** react-native-blob-util takes paths, and does not decode a URI. */
function getSystemPath(file: File): string {
  return decodeURIComponent(file.uri.replace(/^file:\/\//, ''));
}

/** Streams the file on a native thread. expo-crypto needs the whole file in memory. */
export function calculateFileSha256(file: File): Promise<string> {
  return ReactNativeBlobUtil.fs.hash(getSystemPath(file), 'sha256');
}

/** `File.copy` writes an empty file when an Android provider serves its content through a pipe. */
export async function copyProviderContent(contentUri: string, target: File): Promise<void> {
  await ReactNativeBlobUtil.fs.cp(contentUri, getSystemPath(target));
}
