import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { nativeDocumentPicker } from '../document-picker';
import { cp } from './fake-blob-util';
import { createDirectories, deleteDirectories, File, Paths } from './fake-file-system';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system'));
jest.mock('react-native-blob-util', () => ({ fs: jest.requireActual('./fake-blob-util') }));

beforeEach(createDirectories);
afterEach(deleteDirectories);

test('takes the size from the file, not from the provider', async () => {
  const file = new File(Paths.cache, 'copy.pdf');
  file.write('12345');
  const asset = { uri: file.uri, name: 'Deck.pdf' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...asset, size: 0 }] });

  expect(await nativeDocumentPicker.pickFiles()).toMatchObject([
    { name: 'Deck.pdf', sizeBytes: 5 },
  ]);
});

test('streams the provider’s content into a copy on Android only', async () => {
  const file = new File(Paths.cache, 'Deck.pdf');
  file.write('12345');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: 'Deck.pdf' }] });
  cp.mockClear();

  const [{ uri }] = await nativeDocumentPicker.pickFiles();

  expect(cp.mock.calls).toEqual(Platform.select({ ios: [], android: [[file.uri, uri]] }));
});

test('resolves to no files when cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocumentPicker.pickFiles()).toEqual([]);
});

test('reads a range of a picked file', async () => {
  const file = new File(Paths.cache, 'copy.zip');
  file.write('12345');

  const bytes = await nativeDocumentPicker.readRange(
    { uri: file.uri },
    { offset: 1, sizeBytes: 2 },
  );

  expect(Buffer.from(bytes).toString()).toBe('23');
});

test('deletes the copy of a discarded file, and accepts a second call', async () => {
  const file = new File(Paths.cache, 'copy.pdf');
  file.write('12345');

  await nativeDocumentPicker.discardFile({ uri: file.uri });
  await nativeDocumentPicker.discardFile({ uri: file.uri });

  expect(file.exists).toBe(false);
});
