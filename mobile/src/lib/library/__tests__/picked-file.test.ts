import { LIMITS } from '@deckroam/domain';
import JSZip from 'jszip';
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
])('the error code for %i bytes is %s', async (sizeBytes, expectedCode) => {
  const picker = { readRange: async () => Buffer.from('%PDF') };

  expect(await getFileErrorCode(picker, { uri: 'file:///a', name: 'a.pdf', sizeBytes })).toBe(
    expectedCode,
  );
});

function createZip(contentsByName) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(contentsByName)) zip.file(name, content);
  return zip.generateAsync({ type: 'nodebuffer', comment: 'An archive comment' });
}

async function checkBytes(bytes) {
  let readSizeBytes = 0;
  async function readRange(_file, { offset, sizeBytes }) {
    readSizeBytes += sizeBytes;
    return bytes.subarray(offset, offset + sizeBytes);
  }
  const file = { uri: 'file:///a', name: 'a', sizeBytes: bytes.length };
  return { errorCode: await getFileErrorCode({ readRange }, file), readSizeBytes };
}

test.each([
  [['Café deck/Index.HTML', '__MACOSX/._a'], null],
  [['[Content_Types].xml', 'ppt/presentation.xml'], null],
  [['main.html'], 'file-index-missing'],
  [['index.html', '../a.js'], 'file-zip-unsafe'],
])('the error code for a ZIP of %j is %s', async (names, expectedCode) => {
  const zip = await createZip(Object.fromEntries(names.map((name) => [name, 'content'])));

  expect((await checkBytes(zip)).errorCode).toBe(expectedCode);
});

test('refuses a truncated ZIP', async () => {
  const zip = await createZip({ 'index.html': 'content' });

  expect((await checkBytes(zip.subarray(0, 60))).errorCode).toBe('file-damaged');
});

test('refuses a small ZIP whose local header is damaged', async () => {
  const zip = await createZip({ 'index.html': 'content', 'a.js': 'content' });
  zip.write('XX', zip.lastIndexOf('PK\x03\x04'));

  expect((await checkBytes(zip)).errorCode).toBe('file-damaged');
});

test('reads only the ends of a large ZIP', async () => {
  const zip = await createZip({ 'index.html': '', 'video.mp4': Buffer.alloc(3 * 2 ** 20) });

  const { errorCode, readSizeBytes } = await checkBytes(zip);

  expect(errorCode).toBeNull();
  expect(readSizeBytes).toBeLessThan(70_000);
});
