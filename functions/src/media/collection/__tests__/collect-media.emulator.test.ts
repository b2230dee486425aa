import { randomBytes } from 'node:crypto';

import { DAY_MS } from '@deckroam/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import {
  beginTestUpload,
  completeTestUpload,
  createReadyDocument,
  listStagingKeys,
  publishFirstPage,
} from '../../../../test-support/content';
import { createSentEmail } from '../../../../test-support/shares';
import { createTestServer } from '../../../../test-support/test-server';
import { getDocumentReference } from '../../../documents/document-records';
import { getMediaKey } from '../../media-files';
import { collectMedia, COLLECTION_BUDGET_MS } from '../collect-media';
import { COLLECTION_PAGE_SIZE } from '../collection-pass';
import { markUnreferencedMedia } from '../deletion-marks';

const FILE = randomBytes(100);

let server;
let document;
beforeEach(async () => {
  server = await createTestServer();
  document = await uploadFile();
});
afterEach(async () => {
  vi.restoreAllMocks();
  await server.context.firestore.doc(`organisations/${server.organisation.id}`).delete();
});

async function uploadFile() {
  const upload = await completeTestUpload(server, FILE);
  await upload.convert();
  return upload.getDocument();
}

function deleteRecord({ id }) {
  return getDocumentReference(server.context.firestore, id).delete();
}

async function collectAfter(dayCount) {
  server.clock.now += dayCount * DAY_MS;
  await collectMedia(server.context);
}

function isStored(sha256 = document.sourceUrl) {
  return server.mediaStore.objects.has(getMediaKey(server.organisation.id, sha256));
}

/** Runs `action` before the next call of the media store's `method` with a media key. */
function interceptStore(method, action) {
  const original = server.mediaStore[method];
  const spy = vi.spyOn(server.mediaStore, method).mockImplementation(async (key) => {
    if (key.startsWith('media/')) {
      spy.mockRestore();
      await action();
    }
    return original(key);
  });
  server.context.manifestCache.clear();
}

test('keeps every file of a document', async () => {
  const expected = [...server.mediaStore.objects.keys()];

  await collectAfter(0);
  await collectAfter(7);

  expect([...server.mediaStore.objects.keys()]).toEqual(expected);
});

test('deletes files seven days after it first finds them unreferenced', async () => {
  await deleteRecord(document);
  await collectAfter(30);

  await collectAfter(6);
  expect(isStored()).toBe(true);
  await collectAfter(1);
  expect(server.mediaStore.objects.size).toBe(0);
});

async function replaceFile() {
  const upload = await completeTestUpload(server, randomBytes(100), document.id);
  await upload.convert();
}

test('keeps the replaced pages of a live link, after a full page of other links', async () => {
  const otherItems = [{ record: await createReadyDocument(server) }];
  await Promise.all(
    Array.from({ length: COLLECTION_PAGE_SIZE }, () => createSentEmail(server, otherItems)),
  );
  await createSentEmail(server, [{ record: document }], { id: 'z-last' });
  await replaceFile();

  await collectAfter(0);
  await collectAfter(7);

  expect(isStored(document.content.manifest.sha256)).toBe(true);
  expect(isStored(document.pageImageUrls[1])).toBe(true);
});

test.each([{ linkExpiresAt: 1 }, { linkRevokedAt: 1 }])(
  'deletes the replaced pages of a link with %j',
  async (fields) => {
    await createSentEmail(server, [{ record: document }], fields);
    await replaceFile();

    await collectAfter(0);
    await collectAfter(7);

    expect(isStored(document.pageImageUrls[1])).toBe(false);
  },
);

test('keeps only the published pages of a deleted document', async () => {
  const { manifest } = await publishFirstPage(server, document);
  await deleteRecord(document);

  await collectAfter(0);
  await collectAfter(7);

  expect([manifest.sha256, ...document.pageImageUrls].map(isStored)).toEqual([true, true, false]);
});

test('restarts the seven days when a file is used between two passes', async () => {
  await deleteRecord(document);
  await collectAfter(0);
  await deleteRecord(await uploadFile());

  await collectAfter(7);

  expect(isStored()).toBe(true);
});

test('forgets the mark of a file that turns out to be referenced', async () => {
  const { context, organisation, clock } = server;
  await markUnreferencedMedia(context, organisation.id, [document.sourceUrl], clock.now);
  await collectAfter(1);
  await deleteRecord(document);

  await collectAfter(7);

  expect(isStored()).toBe(true);
});

test('keeps a file that an upload reuses after the documents were scanned', async () => {
  await createReadyDocument(server);
  await deleteRecord(document);
  await collectAfter(0);
  interceptStore('read', uploadFile);

  await collectAfter(7);

  expect(isStored()).toBe(true);
});

test('fails an upload that reuses a file while it is being deleted', async () => {
  await deleteRecord(document);
  await collectAfter(0);
  let concurrentDocument;
  interceptStore('delete', async () => (concurrentDocument = await uploadFile()));

  await collectAfter(7);

  expect(concurrentDocument).toMatchObject({ status: 'failed', content: null });
});

test('deletes nothing when a manifest cannot be read', async () => {
  await createReadyDocument(server);
  await deleteRecord(document);
  await collectAfter(0);
  const fileCount = server.mediaStore.objects.size;
  interceptStore('read', () => Promise.reject(new Error('connection reset')));

  await collectAfter(7);

  expect(server.mediaStore.objects.size).toBe(fileCount);
});

test('finds a reference beyond the first page of records', async () => {
  const { firestore } = server.context;
  const batch = firestore.batch();
  for (let index = 0; index < COLLECTION_PAGE_SIZE; index++) {
    const id = `-${index}`;
    batch.set(getDocumentReference(firestore, id), { ...document, id, content: null });
  }
  await batch.commit();

  await collectAfter(0);
  await collectAfter(7);

  expect(isStored()).toBe(true);
});

test('stops at its time budget, and resumes without listing the files again', async () => {
  await createReadyDocument(server);
  await deleteRecord(document);
  await collectAfter(0);
  interceptStore('read', () => (server.clock.now += COLLECTION_BUDGET_MS));
  await collectAfter(7);
  expect(isStored()).toBe(true);
  const list = vi.spyOn(server.mediaStore, 'list');

  await collectAfter(0);

  expect(isStored()).toBe(false);
  expect(list).not.toHaveBeenCalledWith(getMediaKey(server.organisation.id, ''));
});

test.each([
  [6, 1],
  [7, 0],
])('after %i days leaves %i parts of an unfinished upload', async (dayCount, expected) => {
  (await beginTestUpload(server)).sendParts();
  // The memory store reports that every object was modified at time 0.
  server.clock.now = 0;

  await collectAfter(dayCount);

  expect(listStagingKeys(server)).toHaveLength(expected);
});
