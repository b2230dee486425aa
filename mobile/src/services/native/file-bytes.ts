import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { FileMode, type File } from 'expo-file-system';

import type { ByteRange } from '../file-store';

/** expo-crypto has no incremental digest, so it needs the whole file in memory. */
const NATIVE_DIGEST_LIMIT_BYTES = 16 * 1024 * 1024;
const HASH_CHUNK_SIZE_BYTES = 128 * 1024;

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

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export async function calculateFileSha256(file: File): Promise<string> {
  const fileSizeBytes = file.size;
  if (fileSizeBytes <= NATIVE_DIGEST_LIMIT_BYTES) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, await file.bytes());
    return bytesToHex(new Uint8Array(hash));
  }

  const hasher = sha256.create();
  for (let offset = 0; offset < fileSizeBytes; offset += HASH_CHUNK_SIZE_BYTES) {
    hasher.update(readRange(file, { offset, sizeBytes: HASH_CHUNK_SIZE_BYTES }));
    await yieldToEventLoop();
  }
  return bytesToHex(hasher.digest());
}
