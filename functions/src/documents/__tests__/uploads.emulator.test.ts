import { randomBytes } from 'node:crypto';

import { LIMITS, UPLOAD_PART_SIZE_BYTES } from '@deckroam/domain';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  beginTestUpload,
  completeTestUpload,
  listStagingKeys,
} from '../../../test-support/content';
import { createId, createTestServer, matchFailure } from '../../../test-support/test-server';
import { propagateDocumentEdit } from '../propagate-document-edit';

const TWO_PART_FILE = randomBytes(UPLOAD_PART_SIZE_BYTES + 10);

let server;
beforeEach(async () => {
  server = await createTestServer();
});

async function beginWith(fields) {
  const { input } = await beginTestUpload(server);
  const documentId = createId(server.manager);
  return server.call(server.manager, 'beginUpload', { ...input, documentId, ...fields });
}

describe('beginUpload', () => {
  test('creates an uploading document and increments the content revision', async () => {
    const upload = await beginTestUpload(server);

    expect(await upload.getDocument()).toMatchObject({
      status: 'uploading',
      createdBy: server.manager.id,
      upload: { id: upload.key.uploadId, sizeBytes: 100 },
    });
    expect(await server.getContentRevision()).toBe(1);
  });

  test.each([
    ['Deck.PPTX', 'ppt'],
    ['deck.zip', 'html5'],
    ['deck.pdf', 'pdf'],
  ])('gives %s the kind %s until it is converted', async (fileName, kind) => {
    const { document } = await beginWith({ fileName });

    expect(document.kind).toBe(kind);
  });

  test('resumes with only the missing parts', async () => {
    const upload = await beginTestUpload(server, TWO_PART_FILE);
    upload.sendParts(upload.missingParts.slice(0, 1));

    const { missingParts } = await upload.begin();

    expect(missingParts.map((part) => part.index)).toEqual([1]);
  });

  test.each([
    [0, 'file-empty'],
    [LIMITS.fileSizeBytes + 1, 'file-too-large'],
  ])('refuses sizeBytes %i with %s', async (sizeBytes, code) => {
    await expect(beginWith({ sizeBytes })).rejects.toMatchObject(matchFailure(code));
  });

  test('refuses a new id with another user’s prefix', async () => {
    await expect(beginWith({ documentId: createId(server.admin) })).rejects.toMatchObject(
      matchFailure('invalid-input'),
    );
  });

  test('refuses to resume with another size', async () => {
    const { input } = await beginTestUpload(server);

    await expect(beginWith({ ...input, sizeBytes: 101 })).rejects.toMatchObject(
      matchFailure('invalid-input'),
    );
  });

  test('replaces a lone surrogate in the title', async () => {
    const { document } = await beginWith({ title: 'Deck \uD83D' });

    expect((await server.getRecord('documents', document.id)).title).toBe('Deck \uFFFD');
  });

  test('deletes the parts of the upload that it supersedes', async () => {
    const upload = await completeTestUpload(server);

    await beginTestUpload(server, undefined, upload.key.documentId);

    expect(listStagingKeys(server)).toEqual([]);
  });
});

describe('completeUpload', () => {
  test('marks the document converting', async () => {
    const upload = await completeTestUpload(server);

    expect((await upload.getDocument()).status).toBe('converting');
  });

  test('refuses an upload with a missing part', async () => {
    const upload = await beginTestUpload(server, TWO_PART_FILE);
    upload.sendParts(upload.missingParts.slice(1));

    await expect(upload.complete()).rejects.toMatchObject(matchFailure('upload-incomplete'));
  });

  test('refuses a part of the wrong size', async () => {
    const upload = await beginTestUpload(server);
    upload.sendParts();
    server.mediaStore.objects.set(listStagingKeys(server)[0], randomBytes(99));

    await expect(upload.complete()).rejects.toMatchObject(matchFailure('upload-incomplete'));
  });

  test('refuses a superseded upload', async () => {
    const upload = await completeTestUpload(server);
    await beginTestUpload(server, undefined, upload.key.documentId);

    await expect(upload.complete()).rejects.toMatchObject(matchFailure('not-found'));
  });
});

describe('cancelUpload', () => {
  test('deletes the document and its parts', async () => {
    const upload = await completeTestUpload(server);

    await upload.cancel();

    expect(await upload.getDocument()).toBeUndefined();
    expect(listStagingKeys(server)).toEqual([]);
  });

  test('succeeds when repeated', async () => {
    const upload = await beginTestUpload(server);
    await upload.cancel();

    await expect(upload.cancel()).resolves.toEqual({});
  });
});

test.each(['begin', 'complete'])('%s changes nothing during conversion', async (step) => {
  const upload = await completeTestUpload(server);
  const revision = await server.getContentRevision();

  const { document } = await upload[step]();

  expect(document.status).toBe('converting');
  expect(await server.getContentRevision()).toBe(revision);
});

test.each(['begin', 'complete', 'cancel'])('%s changes nothing after conversion', async (step) => {
  const upload = await completeTestUpload(server);
  await upload.convert();
  const expected = await upload.getDocument();

  const { missingParts = [] } = await upload[step]();

  expect(missingParts).toEqual([]);
  expect(await upload.getDocument()).toEqual(expected);
});

describe.each(['beginUpload', 'completeUpload', 'cancelUpload'])('%s', (name) => {
  test('refuses an administrator who is not the owner', async () => {
    const { input } = await beginTestUpload(server);

    await expect(server.call(server.admin, name, input)).rejects.toMatchObject(
      matchFailure('not-owner'),
    );
  });

  test('hides a document from another organisation', async () => {
    const { input } = await beginTestUpload(server);
    const { admin } = await createTestServer();

    await expect(server.call(admin, name, input)).rejects.toMatchObject(matchFailure('not-found'));
  });
});

test.each([
  [{ title: 'Renamed' }, 1],
  [{ folder: 'Moved' }, 1],
  [{ status: 'ready' }, 0],
])('the edit %j increments the content revision by %i', async (change, expected) => {
  const before = { orgId: server.organisation.id, title: 'Deck', folder: '' };

  await propagateDocumentEdit(server.context, before, { ...before, ...change });

  expect(await server.getContentRevision()).toBe(expected);
});
