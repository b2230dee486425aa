import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getVersionId } from '@deckroam/domain';
import { beforeEach, expect, test } from 'vitest';

import { listAuditEvents } from '../../../test-support/administration';
import { completeTestUpload, createPublishInput, createSlide } from '../../../test-support/content';
import { createId, createTestServer, matchFailure } from '../../../test-support/test-server';
import { loadManifest } from '../../media/manifests';

let server;
let document;
let otherDocument;
let published;
beforeEach(async () => {
  server = await createTestServer();
  server.context.convertDocument = convertWordsToPages;
  document = await uploadPages('cover photo closing');
  otherDocument = await uploadPages('other');
  const slides = [1, 2].map((pageIndex) => createSlide(document.id, pageIndex));
  const input = createPublishInput(createId(server.manager), [
    ...slides,
    createSlide(otherDocument.id, 0),
  ]);
  published = (await server.call(server.manager, 'publishPresentation', input)).presentation;
});

/** Each word of the file becomes the image of a page that has no text. */
async function convertWordsToPages({ inputPath, outputDirectory }) {
  const pages = [];
  for (const word of (await readFile(inputPath, 'utf8')).split(' ')) {
    const imagePath = join(outputDirectory, word);
    await writeFile(imagePath, word);
    const fields = { width: 16, height: 9, title: '', text: '', notes: '', links: [] };
    pages.push({ imagePath, thumbnailPath: imagePath, ...fields });
  }
  return { kind: 'pdf', contentType: 'application/pdf', warnings: [], pages };
}

async function uploadPages(words, documentId) {
  const upload = await completeTestUpload(server, Buffer.from(words), documentId);
  await upload.convert();
  return upload.getDocument();
}

async function updatePresentation(fields = {}, caller = server.manager) {
  const { presentation } = await server.call(caller, 'updatePresentation', {
    presentationId: published.id,
    requestId: randomUUID(),
    documentIds: [document.id],
    removedSlideIds: [],
    ...fields,
  });
  return presentation;
}

async function loadSlides({ orgId, manifest }) {
  return (await loadManifest(server.context, orgId, manifest)).slides;
}

test('publishes the edited page under the same slide id', async () => {
  const { pageImageUrls } = await uploadPages('cover edited closing', document.id);

  const updated = await updatePresentation();

  expect(updated).toMatchObject({ version: 2, slides: published.slides });
  expect((await loadSlides(updated))[0].page.image.sha256).toBe(pageImageUrls[1]);
});

test('names the document in the change note', async () => {
  await uploadPages('cover edited closing', document.id);

  await updatePresentation();

  const version = await server.getRecord('presentationVersions', getVersionId(published.id, 2));
  expect(version.changeNote).toBe('Updated to the latest “Deck”.');
});

test.each([
  ['replaced', () => uploadPages('unrelated', otherDocument.id)],
  ['deleted', () => server.context.firestore.doc(`documents/${otherDocument.id}`).delete()],
])('leaves the slide of another document that was %s', async (_, changeOtherDocument) => {
  await uploadPages('cover edited closing', document.id);
  await changeOtherDocument();

  const updated = await updatePresentation();

  expect((await loadSlides(updated))[2]).toEqual((await loadSlides(published))[2]);
});

test('keeps the owner’s draft', async () => {
  const draft = server.context.firestore.doc(`presentationDrafts/${published.id}`);
  await draft.set({ title: 'Unpublished' });
  await uploadPages('cover edited closing', document.id);

  await updatePresentation();

  expect((await draft.get()).data()).toEqual({ title: 'Unpublished' });
});

test('publishes nothing when no slide changed', async () => {
  await uploadPages('edited photo closing appendix', document.id);

  expect(await updatePresentation()).toEqual(published);
});

test('records one audit event for a repeated update', async () => {
  const requestId = randomUUID();
  await uploadPages('cover edited closing', document.id);

  await updatePresentation({ requestId });
  await updatePresentation({ requestId });

  const events = await listAuditEvents(server);
  expect(events.filter(({ action }) => action === 'presentation-updated')).toMatchObject([
    { actorId: server.manager.id, target: { kind: 'presentation', id: published.id } },
  ]);
});

test('publishes once when repeated', async () => {
  const requestId = randomUUID();
  await uploadPages('cover edited closing', document.id);
  await updatePresentation({ requestId });
  await uploadPages('cover again closing', document.id);

  expect((await updatePresentation({ requestId })).version).toBe(2);
});

test('refuses to remove a slide without confirmation', async () => {
  await uploadPages('cover closing', document.id);

  await expect(updatePresentation()).rejects.toMatchObject(matchFailure('update-outdated'));
});

test('removes a confirmed slide whose page is gone', async () => {
  await uploadPages('cover closing', document.id);
  const [removedId, ...expectedIds] = published.slides.map(({ id }) => id);

  const updated = await updatePresentation({ removedSlideIds: [removedId] });

  expect(updated.slides.map(({ id }) => id)).toEqual(expectedIds);
});

test('refuses an administrator who is not the owner', async () => {
  await expect(updatePresentation({}, server.admin)).rejects.toMatchObject(
    matchFailure('not-owner'),
  );
});
