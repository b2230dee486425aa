import * as ExpoSecureStore from 'expo-secure-store';

import { nativeSecureStore } from '../secure-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const KEY = 'firebase:authUser:key:[DEFAULT]';
const OLD_VALUE = 'o'.repeat(1800);
const NEW_VALUE = 'n'.repeat(1200);

let keychain;
let remainingMutationCount;

function countMutation() {
  if (remainingMutationCount-- <= 0) throw new Error('The process was killed');
}

beforeEach(() => {
  keychain = new Map();
  remainingMutationCount = Infinity;
  ExpoSecureStore.getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
  ExpoSecureStore.setItemAsync.mockImplementation(async (key, value) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    if (Buffer.byteLength(value) > 2048) throw new Error('The value is too large');
    countMutation();
    // The round trip through UTF-8 destroys half of a surrogate pair, as the native side does.
    keychain.set(key, Buffer.from(value).toString());
  });
  ExpoSecureStore.deleteItemAsync.mockImplementation(async (key) => {
    countMutation();
    keychain.delete(key);
  });
});

test.each([
  ['an empty value', ''],
  ['a long value with line breaks', 'token\n'.repeat(2000)],
  ['surrogate pairs at chunk boundaries', `a${'😀'.repeat(2000)}`],
])('stores %s', async (_description, value) => {
  await nativeSecureStore.setItem(KEY, value);

  expect(await nativeSecureStore.getItem(KEY)).toBe(value);
});

test('keeps a key apart from its encoded form', async () => {
  await nativeSecureStore.setItem('a:b', 'value');

  expect(await nativeSecureStore.getItem('a_58_b')).toBeNull();
});

test.each([0, 1, 2, 3])('keeps the old value when a write stops after %i steps', async (count) => {
  await nativeSecureStore.setItem(KEY, OLD_VALUE);
  remainingMutationCount = count;

  await expect(nativeSecureStore.setItem(KEY, NEW_VALUE)).rejects.toThrow();

  expect(await nativeSecureStore.getItem(KEY)).toBe(OLD_VALUE);
});

test.each([2, 4, 6])('removes every chunk after a write that stopped at step %i', async (count) => {
  await nativeSecureStore.setItem(KEY, OLD_VALUE);
  remainingMutationCount = count;
  await expect(nativeSecureStore.setItem(KEY, NEW_VALUE)).rejects.toThrow();
  remainingMutationCount = Infinity;

  await nativeSecureStore.removeItem(KEY);

  expect(keychain.size).toBe(0);
});

test('applies concurrent writes in order', async () => {
  await Promise.all([OLD_VALUE, NEW_VALUE].map((value) => nativeSecureStore.setItem(KEY, value)));

  expect(await nativeSecureStore.getItem(KEY)).toBe(NEW_VALUE);
});

test('treats a value with a lost chunk as absent', async () => {
  await nativeSecureStore.setItem(KEY, OLD_VALUE);
  keychain.delete([...keychain.keys()][1]);

  expect(await nativeSecureStore.getItem(KEY)).toBeNull();
});

test('keeps every entry on this device only', async () => {
  await nativeSecureStore.setItem(KEY, OLD_VALUE);

  const levels = ExpoSecureStore.setItemAsync.mock.calls.map((call) => call[2].keychainAccessible);
  expect(new Set(levels)).toEqual(new Set(['this-device-only']));
});
