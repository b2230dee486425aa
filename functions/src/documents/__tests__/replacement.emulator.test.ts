import { randomBytes } from 'node:crypto';

import { AppError } from '@deckroam/domain';
import { beforeEach, expect, test, vi } from 'vitest';

import {
  beginTestUpload,
  completeTestUpload,
  listStagingKeys,
} from '../../../test-support/content';
import { createTestServer } from '../../../test-support/test-server';

const ORIGINAL_FILE = randomBytes(100);

let server;
let firstUpload;
let original;
let rep;
beforeEach(async () => {
  server = await createTestServer();
  rep = await server.addUser({ role: 'rep' });
  firstUpload = await completeTestUpload(server, ORIGINAL_FILE);
  await firstUpload.convert();
  await server.updateRecord('documents', firstUpload.key.documentId, {
    title: 'Price list',
    folder: 'Pricing',
    assignedUserIds: [rep.id],
  });
  original = await firstUpload.getDocument();
});

async function replaceFile(bytes = randomBytes(50)) {
  const upload = await completeTestUpload(server, bytes, original.id);
  await upload.convert();
  return upload;
}

function failReplacement() {
  vi.spyOn(server.context, 'convertDocument').mockRejectedValueOnce(
    new AppError('file-damaged', 'page 3'),
  );
  return replaceFile();
}

test('keeps the title, folder and assignment, and increases the version', async () => {
  const upload = await replaceFile();

  expect(await upload.getDocument()).toMatchObject({
    status: 'ready',
    title: 'Price list',
    folder: 'Pricing',
    assignedUserIds: [rep.id],
    sizeBytes: 50,
    content: { version: 2 },
  });
});

test.each([
  ['matching', ORIGINAL_FILE, ['1-0', '1-1']],
  ['unrelated', randomBytes(50), ['2-0', '2-1']],
])('identifies %s pages', async (_, bytes, expected) => {
  const upload = await replaceFile(bytes);

  expect((await upload.getDocument()).content.pageIds).toEqual(expected);
});

test('lets a rep download the old content meanwhile', async () => {
  await completeTestUpload(server, undefined, original.id);
  const hashes = original.pageImageUrls;

  const { urls } = await server.call(rep, 'getMediaUrls', {
    requests: [{ source: { kind: 'document', id: original.id }, hashes }],
  });

  expect(Object.keys(urls)).toEqual(hashes);
});

test('keeps the old content when conversion fails', async () => {
  const upload = await failReplacement();

  expect(await upload.getDocument()).toMatchObject({
    errorCode: 'file-damaged',
    content: original.content,
    sizeBytes: original.sizeBytes,
  });
});

test('can be retried after a failure', async () => {
  const upload = await failReplacement();

  await upload.complete();
  await upload.convert();

  expect((await upload.getDocument()).content.version).toBe(2);
});

test('restores the document when cancelled', async () => {
  const upload = await failReplacement();

  await upload.cancel();

  expect(await upload.getDocument()).toEqual(original);
  expect(listStagingKeys(server)).toEqual([]);
});

test('is not undone by a late repeat of an earlier upload', async () => {
  const expected = await (await replaceFile()).getDocument();

  await firstUpload.begin();

  expect(await firstUpload.getDocument()).toEqual(expected);
});

test('ignores the conversion of a superseded replacement', async () => {
  const superseded = await completeTestUpload(server, undefined, original.id);
  await beginTestUpload(server, undefined, original.id);

  await superseded.convert();

  expect((await superseded.getDocument()).content).toEqual(original.content);
});
