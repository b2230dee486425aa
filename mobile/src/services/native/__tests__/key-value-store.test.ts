import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeKeyValueStore } from '../key-value-store';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

test('lists only the entries with the prefix', async () => {
  await nativeKeyValueStore.setItem('queue/1', 'a');
  await nativeKeyValueStore.setItem('other/queue/2', 'b');

  expect(await nativeKeyValueStore.listEntries('queue/')).toEqual([['queue/1', 'a']]);
});

test('omits an entry that is removed during the listing', async () => {
  AsyncStorage.getAllKeys.mockResolvedValueOnce(['queue/removed']);

  expect(await nativeKeyValueStore.listEntries('queue/')).toEqual([]);
});

test('reports a full database', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full (code 13)'));

  await expect(nativeKeyValueStore.setItem('a', 'b')).rejects.toMatchObject({
    code: 'storage-full',
  });
});
