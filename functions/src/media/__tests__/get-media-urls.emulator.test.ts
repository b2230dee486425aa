import { beforeEach, describe, expect, test, vi } from 'vitest';

import {
  createPublishInput,
  createReadyDocument,
  createSlide,
  publishFirstPage,
} from '../../../test-support/content';
import { createTestServer } from '../../../test-support/test-server';

let server;
let rep;
let document;
let documentSource;
beforeEach(async () => {
  server = await createTestServer();
  rep = await server.addUser({ role: 'rep', teamIds: ['team'] });
  document = await createReadyDocument(server);
  documentSource = { kind: 'document', id: document.id };
});

async function listSignedHashes(caller, source, hashes = document.pageImageUrls) {
  const { urls } = await server.call(caller, 'getMediaUrls', { requests: [{ source, hashes }] });
  return Object.keys(urls);
}

describe('for a document', () => {
  test('signs the key of the organisation’s file', async () => {
    const requests = [{ source: documentSource, hashes: [document.sourceUrl] }];

    const { urls } = await server.call(server.admin, 'getMediaUrls', { requests });

    expect(urls).toEqual({
      [document.sourceUrl]: `get:media/${server.organisation.id}/${document.sourceUrl}`,
    });
  });

  test('omits a file of another document', async () => {
    const { pageImageUrls } = await createReadyDocument(server);

    expect(await listSignedHashes(server.manager, documentSource, pageImageUrls)).toEqual([]);
  });

  test('gives an unassigned rep nothing', async () => {
    expect(await listSignedHashes(rep, documentSource)).toEqual([]);
  });

  test('gives a rep the files that are assigned to their team', async () => {
    await server.updateRecord('documents', document.id, { assignedTeamIds: ['team'] });

    expect(await listSignedHashes(rep, documentSource)).toEqual(document.pageImageUrls);
  });

  test('gives another organisation nothing', async () => {
    const { admin } = await createTestServer();

    expect(await listSignedHashes(admin, documentSource)).toEqual([]);
  });

  test('answers for the other sources when one is missing', async () => {
    const requests = [
      { source: { kind: 'document', id: 'missing' }, hashes: document.pageImageUrls },
      { source: documentSource, hashes: [document.sourceUrl] },
    ];

    const { urls } = await server.call(server.manager, 'getMediaUrls', { requests });

    expect(Object.keys(urls)).toEqual([document.sourceUrl]);
  });

  test('signs the manifest and cover without reading the manifest', async () => {
    const read = vi.spyOn(server.mediaStore, 'read');
    const hashes = [document.content.manifest.sha256, document.content.cover.sha256];

    expect(await listSignedHashes(server.manager, documentSource, hashes)).toEqual(hashes);
    expect(read).not.toHaveBeenCalled();
  });

  test('reads a manifest once', async () => {
    const read = vi.spyOn(server.mediaStore, 'read');

    await listSignedHashes(server.manager, documentSource);
    await listSignedHashes(server.manager, documentSource);

    expect(read).toHaveBeenCalledOnce();
  });
});

describe('for a presentation', () => {
  let source;
  beforeEach(async () => {
    const { id } = await publishFirstPage(server, document);
    await server.updateRecord('presentations', id, { assignedUserIds: [rep.id] });
    source = { kind: 'presentation', id, version: 1 };
  });

  test('gives an assigned rep only the pages that it uses', async () => {
    const hashes = [...document.pageImageUrls, document.sourceUrl];

    expect(await listSignedHashes(rep, source, hashes)).toEqual([document.pageImageUrls[0]]);
  });

  test('gives an assigned rep nothing of an earlier version', async () => {
    const input = createPublishInput(source.id, [createSlide(document.id, 1)]);
    await server.call(server.manager, 'publishPresentation', input);

    expect(await listSignedHashes(rep, source)).toEqual([]);
  });

  test.each([{ assignedUserIds: [] }, { status: 'archived' }])(
    'gives a rep nothing after the change %j',
    async (change) => {
      await server.updateRecord('presentations', source.id, change);

      expect(await listSignedHashes(rep, source)).toEqual([]);
    },
  );

  test('gives another organisation nothing', async () => {
    const { admin } = await createTestServer();

    expect(await listSignedHashes(admin, source)).toEqual([]);
  });
});
