import { LIMITS } from '@deckroam/domain';
import { expect, test } from 'vitest';

import { getDefaultTitle, getFileErrorCode } from '../picked-file';

test.each([
  ['Price list.pdf', 'Price list'],
  ['Q3_board__deck.PDF', 'Q3 board deck'],
  ['Release 2.1', 'Release 2.1'],
])('the default title of %s is %s', (fileName, expectedTitle) => {
  expect(getDefaultTitle(fileName)).toBe(expectedTitle);
});

test('truncates the default title to the title limit', () => {
  expect(getDefaultTitle(`${'a'.repeat(200)}.pdf`)).toHaveLength(LIMITS.titleLength);
});

test.each([
  [0, 'file-empty'],
  [LIMITS.fileSizeBytes, null],
  [LIMITS.fileSizeBytes + 1, 'file-too-large'],
])('the error code for %i bytes is %s', (sizeBytes, expectedCode) => {
  expect(getFileErrorCode({ uri: 'file:///a', name: 'a.pdf', sizeBytes })).toBe(expectedCode);
});
