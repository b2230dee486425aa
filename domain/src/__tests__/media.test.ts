import { expect, test } from 'vitest';

import { LIMITS, UPLOAD_PART_SIZE_BYTES } from '../limits';
import { listManifestFiles } from '../manifests';
import { assertFileSize, listUploadParts } from '../media';

const page = { thumbnail: { sha256: 'thumbnail' }, image: { sha256: 'image' } };

test('puts the remainder in the last upload part', () => {
  expect(listUploadParts(UPLOAD_PART_SIZE_BYTES + 1)).toEqual([
    { index: 0, offset: 0, sizeBytes: UPLOAD_PART_SIZE_BYTES },
    { index: 1, offset: UPLOAD_PART_SIZE_BYTES, sizeBytes: 1 },
  ]);
});

test('adds no empty part to an exact multiple of the part size', () => {
  expect(listUploadParts(2 * UPLOAD_PART_SIZE_BYTES)).toHaveLength(2);
});

test('accepts a file of exactly the limit', () => {
  expect(() => assertFileSize(LIMITS.fileSizeBytes)).not.toThrow();
});

test('lists the files of a repeated page once', () => {
  const manifest = { kind: 'presentation', slides: [{ page }, { page }] };

  expect(listManifestFiles(manifest)).toEqual([page.thumbnail, page.image]);
});

test('lists the source file of a document', () => {
  const source = { sha256: 'source' };

  expect(listManifestFiles({ kind: 'document', source, pages: [page] })).toContain(source);
});
