import { expect, test } from 'vitest';

import { LIMITS } from '../limits';
import { decodeZipEntryName, isOfficeArchive, listPackageEntries } from '../package-archive';

function createEntry(name, fields = {}) {
  return {
    name,
    uncompressedSize: 1,
    generalPurposeBitFlag: 0,
    externalFileAttributes: 0,
    ...fields,
  };
}
const createEntries = (names) => names.map((name) => createEntry(name));
const matchCode = (code) => expect.objectContaining({ code });

test.each([
  ['a wrapping directory', ['deck/', 'deck/index.html', 'deck/a/b.js'], ['index.html', 'a/b.js']],
  [
    'macOS metadata',
    ['deck/index.html', '__MACOSX/deck/._index.html', '.DS_Store'],
    ['index.html'],
  ],
  ['backslashes', ['deck\\index.html', 'deck\\a\\', 'deck\\a\\b.js'], ['index.html', 'a/b.js']],
  ['an upper-case index', ['./Index.HTML'], ['index.html']],
  ['a decomposed accent', ['index.html', 'cafe\u0301 1.png'], ['index.html', 'caf\u00e9 1.png']],
  ['a directory in two cases', ['index.html', 'Img/a', 'img/b'], ['index.html', 'Img/a', 'Img/b']],
])('accepts %s', (_name, names, expectedPaths) => {
  expect(listPackageEntries(createEntries(names)).map(({ path }) => path)).toEqual(expectedPaths);
});

test.each([[[]], [['main.html']], [['a/index.html', 'b/index.html']]])(
  'rejects %j for its missing index.html',
  (names) => {
    expect(() => listPackageEntries(createEntries(names))).toThrow(matchCode('file-index-missing'));
  },
);

test.each([
  ['../a.js', {}, 'file-zip-unsafe'],
  ['a\\..\\..\\b.js', {}, 'file-zip-unsafe'],
  ['/a.js', {}, 'file-zip-unsafe'],
  ['C:\\a.js', {}, 'file-zip-unsafe'],
  ['link', { externalFileAttributes: 0o120777 * 2 ** 16 }, 'file-zip-unsafe'],
  ['encrypted.js', { generalPurposeBitFlag: 1 }, 'file-password-protected'],
  ['INDEX.html', {}, 'file-zip-names'],
  ['index.html/a.js', {}, 'file-zip-names'],
  ['a\n.js', {}, 'file-zip-names'],
  ['é'.repeat(128), {}, 'file-zip-names'],
  ['large.mp4', { uncompressedSize: LIMITS.zipUnpackedBytes }, 'file-zip-too-large'],
])('rejects the entry %j with %j as %s', (name, fields, code) => {
  const entries = [createEntry('index.html'), createEntry(name, fields)];

  expect(() => listPackageEntries(entries)).toThrow(matchCode(code));
});

test('rejects one file more than zipEntryCount', () => {
  const names = [
    'index.html',
    ...Array.from({ length: LIMITS.zipEntryCount }, (_, index) => `${index}`),
  ];

  expect(() => listPackageEntries(createEntries(names))).toThrow(matchCode('file-zip-too-large'));
});

test.each([
  ['UTF-8', [0x63, 0xc3, 0xa9]],
  ['code page 437', [0x63, 0x82]],
])('decodes a name in %s', (_name, bytes) => {
  expect(decodeZipEntryName(Uint8Array.from(bytes))).toBe('cé');
});

test.each([
  [['[Content_Types].xml', 'ppt/presentation.xml'], true],
  [['[Content_Types].xml', 'index.html'], false],
  [['main.html'], false],
])('isOfficeArchive of %j is %s', (names, expected) => {
  expect(isOfficeArchive(createEntries(names))).toBe(expected);
});
