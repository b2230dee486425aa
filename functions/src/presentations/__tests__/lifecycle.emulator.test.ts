import { randomUUID } from 'node:crypto';

import { getVersionId } from '@deckroam/domain';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  createPublishInput,
  createReadyDocument,
  createSlide,
  publishFirstPage,
} from '../../../test-support/content';
import { createTestServer, matchFailure } from '../../../test-support/test-server';

let server;
let document;
let firstVersion;
let presentationId;
beforeEach(async () => {
  server = await createTestServer();
  document = await createReadyDocument(server);
  firstVersion = await publishFirstPage(server, document);
  presentationId = firstVersion.id;
});

async function publishSecondPage(fields = {}) {
  const input = createPublishInput(presentationId, [createSlide(document.id, 1)]);
  const content = { ...input.content, ...fields };
  return (await server.call(server.manager, 'publishPresentation', { ...input, content }))
    .presentation;
}

async function callRestoreVersion({
  caller = server.manager,
  version = 1,
  requestId = randomUUID(),
} = {}) {
  const input = { presentationId, version, requestId };
  return (await server.call(caller, 'restoreVersion', input)).presentation;
}

async function setStatus({ caller = server.manager, status = 'archived' } = {}) {
  return (await server.call(caller, 'setPresentationStatus', { presentationId, status }))
    .presentation;
}

describe.each([
  ['restoreVersion', callRestoreVersion],
  ['setPresentationStatus', setStatus],
])('%s', (_name, call) => {
  test('refuses a manager who is not the owner', async () => {
    await expect(call({ caller: server.admin })).rejects.toMatchObject(matchFailure('not-owner'));
  });

  test('refuses a rep', async () => {
    const caller = await server.addUser({ role: 'rep' });

    await expect(call({ caller })).rejects.toMatchObject(matchFailure('permission-denied'));
  });

  test('hides the presentation from another organisation', async () => {
    const caller = (await createTestServer()).admin;

    await expect(call({ caller })).rejects.toMatchObject(matchFailure('not-found'));
  });
});

describe('restoreVersion', () => {
  test('publishes the old content as a new version after its document is deleted', async () => {
    await publishSecondPage({ title: 'Renamed' });
    await server.context.firestore.collection('documents').doc(document.id).delete();

    const { title, slides, manifest } = firstVersion;
    expect(await callRestoreVersion()).toMatchObject({ version: 3, title, slides, manifest });
  });

  test('names the restored version in the change note', async () => {
    await callRestoreVersion();

    const record = await server.getRecord('presentationVersions', getVersionId(presentationId, 2));
    expect(record.changeNote).toBe('Restored version 1');
  });

  test('publishes one version for a repeated request', async () => {
    const requestId = randomUUID();
    await callRestoreVersion({ requestId });

    expect((await callRestoreVersion({ requestId })).version).toBe(2);
  });

  test('keeps the current expiry', async () => {
    const { expiresAt } = await publishSecondPage({ expiresAt: server.clock.now + 1000 });

    expect((await callRestoreVersion()).expiresAt).toBe(expiresAt);
  });

  test('keeps the draft', async () => {
    const draft = server.context.firestore.collection('presentationDrafts').doc(presentationId);
    await draft.set({ title: 'Unpublished' });

    await callRestoreVersion();

    expect((await draft.get()).exists).toBe(true);
  });

  test('refuses a version that does not exist', async () => {
    await expect(callRestoreVersion({ version: 9 })).rejects.toMatchObject(
      matchFailure('not-found'),
    );
  });
});

describe('setPresentationStatus', () => {
  test('unarchives', async () => {
    await setStatus();

    expect((await setStatus({ status: 'published' })).status).toBe('published');
  });

  test('increments the content revision once for a repeated call', async () => {
    const revision = await server.getContentRevision();

    await setStatus();
    await setStatus();

    expect(await server.getContentRevision()).toBe(revision + 1);
  });

  test.each([
    ['publishing', publishSecondPage],
    ['restoring', callRestoreVersion],
  ])('%s leaves it archived', async (_name, publish) => {
    await setStatus();

    expect((await publish()).status).toBe('archived');
  });
});

describe('publishPresentation', () => {
  test.each(['uploading', 'converting'])('refuses while a replacement is %s', async (status) => {
    await server.updateRecord('documents', document.id, { status });

    await expect(publishSecondPage()).rejects.toMatchObject(matchFailure('document-not-ready'));
  });

  test('refuses a past expiry', async () => {
    await expect(publishSecondPage({ expiresAt: server.clock.now })).rejects.toMatchObject(
      matchFailure('expiry-passed'),
    );
  });

  test('refuses two fields with one key', async () => {
    const field = { key: 'name', label: 'Name', required: false };

    await expect(publishSecondPage({ personalFields: [field, field] })).rejects.toMatchObject(
      matchFailure('invalid-input'),
    );
  });
});

test('getMediaUrls stops signing for a rep at the expiry', async () => {
  const rep = await server.addUser({ role: 'rep' });
  const { cover, version, expiresAt } = await publishSecondPage({
    expiresAt: server.clock.now + 1,
  });
  await server.updateRecord('presentations', presentationId, { assignedUserIds: [rep.id] });
  const source = { kind: 'presentation', id: presentationId, version };
  const getUrls = () =>
    server.call(rep, 'getMediaUrls', { requests: [{ source, hashes: [cover.sha256] }] });
  expect((await getUrls()).urls).toHaveProperty(cover.sha256);

  server.clock.now = expiresAt;

  expect((await getUrls()).urls).toEqual({});
});

test('getServerTime returns the server’s clock', async () => {
  expect(await server.call(server.manager, 'getServerTime', {})).toEqual({
    time: server.clock.now,
  });
});
