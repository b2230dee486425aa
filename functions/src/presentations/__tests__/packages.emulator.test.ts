import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { completeTestUpload, createPublishInput, createSlide } from '../../../test-support/content';
import { createId, createTestServer } from '../../../test-support/test-server';
import { convertDocument } from '../../conversion/converter/convert-document';
import { createZip } from '../../conversion/converter/test-support/powerpoint-fixtures';
import { loadManifest } from '../../media/manifests';

let server;
beforeEach(async () => {
  server = await createTestServer();
  server.context.convertDocument = convertDocument;
});

async function uploadZip(files, documentId = undefined) {
  const upload = await completeTestUpload(server, await createZip(files), documentId);
  await upload.convert();
  return upload.getDocument();
}

async function listPackageIds({ manifest }) {
  return Object.keys(
    (await loadManifest(server.context, server.manager.orgId, manifest)).packages ?? {},
  );
}

test('fails an upload without index.html', async () => {
  expect(await uploadZip({ 'main.html': '' })).toMatchObject({
    status: 'failed',
    errorCode: 'file-index-missing',
  });
});

test('stores the report with the content', async () => {
  expect(await uploadZip({ 'index.html': '<img src="logo.png">' })).toMatchObject({
    kind: 'html5',
    content: { report: { missingFiles: ['logo.png'] } },
  });
});

test('an updated version lists the new package and the unchanged one, but not the replaced one', async () => {
  const replaced = await uploadZip({ 'index.html': 'First' });
  const unchanged = await uploadZip({ 'index.html': 'Other' });
  const input = createPublishInput(createId(server.manager), [
    createSlide(replaced.id, 0),
    createSlide(unchanged.id, 0),
  ]);
  await server.call(server.manager, 'publishPresentation', input);
  const replacement = await uploadZip({ 'index.html': 'Second' }, replaced.id);

  const { presentation } = await server.call(server.manager, 'updatePresentation', {
    presentationId: input.presentationId,
    requestId: randomUUID(),
    documentIds: [replaced.id],
    removedSlideIds: [],
  });

  const expectedIds = [
    ...(await listPackageIds(replacement.content)),
    ...(await listPackageIds(unchanged.content)),
  ];
  expect(expectedIds).toHaveLength(2);
  expect((await listPackageIds(presentation)).sort()).toEqual(expectedIds.sort());
});
