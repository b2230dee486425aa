import * as ExpoSecureStore from 'expo-secure-store';
import pLimit from 'p-limit';

import type { SecureStore } from '../device';

/**
 * A value is stored as chunks in one of two slots, and a header names the current slot. A write
 * fills the other slot and then replaces the header, so an interruption keeps the old value.
 */
const SLOTS = ['a', 'b'] as const;
type Slot = (typeof SLOTS)[number];

interface Header {
  slot: Slot;
  chunkCount: number;
}

/** Some iOS releases refuse a value above 2,048 bytes. 500 code points take at most 2,000. */
const CHUNK_PATTERN = /[^]{1,500}/gu;

const OPTIONS: ExpoSecureStore.SecureStoreOptions = {
  keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** The library allows only letters, digits, `.`, `-` and `_`. Here `.` separates and `_` escapes. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

function getHeaderKey(key: string): string {
  return `${encodeKey(key)}.header`;
}

function getChunkKey(key: string, slot: Slot, index: number): string {
  return `${encodeKey(key)}.${slot}.${index}`;
}

async function readHeader(key: string): Promise<Header | null> {
  const json = await ExpoSecureStore.getItemAsync(getHeaderKey(key), OPTIONS);
  return json === null ? null : (JSON.parse(json) as Header);
}

async function readChunks(key: string, slot: Slot): Promise<string[]> {
  const chunks: string[] = [];
  for (;;) {
    const chunkKey = getChunkKey(key, slot, chunks.length);
    const chunk = await ExpoSecureStore.getItemAsync(chunkKey, OPTIONS);
    if (chunk === null) return chunks;
    chunks.push(chunk);
  }
}

/** Deletes the last chunk first, so that `readChunks` finds what an interruption leaves. */
async function clearSlot(key: string, slot: Slot): Promise<void> {
  const chunks = await readChunks(key, slot);
  for (let index = chunks.length - 1; index >= 0; index--) {
    await ExpoSecureStore.deleteItemAsync(getChunkKey(key, slot, index), OPTIONS);
  }
}

async function readValue(key: string): Promise<string | null> {
  const header = await readHeader(key);
  if (!header) return null;
  const chunks = await readChunks(key, header.slot);
  // Android discards an entry that it can no longer decrypt.
  return chunks.length === header.chunkCount ? chunks.join('') : null;
}

async function writeValue(key: string, value: string): Promise<void> {
  const previousHeader = await readHeader(key);
  const slot = previousHeader?.slot === 'a' ? 'b' : 'a';
  const chunks = value.match(CHUNK_PATTERN) ?? [];

  await clearSlot(key, slot);
  for (const [index, chunk] of chunks.entries()) {
    await ExpoSecureStore.setItemAsync(getChunkKey(key, slot, index), chunk, OPTIONS);
  }
  const header: Header = { slot, chunkCount: chunks.length };
  await ExpoSecureStore.setItemAsync(getHeaderKey(key), JSON.stringify(header), OPTIONS);
  if (previousHeader) await clearSlot(key, previousHeader.slot);
}

async function removeValue(key: string): Promise<void> {
  await ExpoSecureStore.deleteItemAsync(getHeaderKey(key), OPTIONS);
  for (const slot of SLOTS) await clearSlot(key, slot);
}

const runExclusively = pLimit(1);

export const nativeSecureStore: SecureStore = {
  getItem: (key) => runExclusively(readValue, key),
  setItem: (key, value) => runExclusively(writeValue, key, value),
  removeItem: (key) => runExclusively(removeValue, key),
};
