import { shareAsync } from 'expo-sharing';

import { nativeShareSheet } from '../share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(() => Promise.resolve()) }));

const FILE = { uri: 'file:///documents/exports/summary.csv', name: 'summary.csv' };

test('declares the file as CSV to Android and to iOS', async () => {
  await nativeShareSheet.shareCsvFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: 'summary.csv',
  });
});

test('rejects when the system cannot present the sheet', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('MissingCurrentViewController'));

  await expect(nativeShareSheet.shareCsvFile(FILE)).rejects.toThrow('MissingCurrentViewController');
});
