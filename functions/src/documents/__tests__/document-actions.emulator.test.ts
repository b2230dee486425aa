import { beforeEach, describe, expect, test } from 'vitest';

import {
  beginTestUpload,
  completeTestUpload,
  createReadyDocument,
  listStagingKeys,
  publishFirstPage,
} from '../../../test-support/content';
import { createTestServer, matchFailure } from '../../../test-support/test-server';
import { getJobReference } from '../../conversion/conversion-jobs';

let server, document;
beforeEach(async () => {
  server = await createTestServer();
  document = await createReadyDocument(server);
});

function assignDocument(caller, fields = {}) {
  const input = { documentId: document.id, assignedTeamIds: [], assignedUserIds: [], ...fields };
  return server.call(caller, 'assignDocument', input);
}

function deleteDocument(caller = server.manager) {
  return server.call(caller, 'deleteDocument', { documentId: document.id });
}

async function listReadableHashes(caller, source = { kind: 'document', id: document.id }) {
  const requests = [{ source, hashes: [document.pageImageUrls[0]] }];
  return Object.keys((await server.call(caller, 'getMediaUrls', { requests })).urls);
}

describe('assignDocument', () => {
  test('lets a manager who is not the owner assign', async () => {
    const assignedTeamIds = [await server.addTeam()];

    await assignDocument(await server.addUser({ role: 'manager' }), { assignedTeamIds });

    expect(await server.getRecord('documents', document.id)).toMatchObject({ assignedTeamIds });
  });

  test('increments the content revision once for a repeated call', async () => {
    const revision = await server.getContentRevision();

    await assignDocument(server.manager, { assignedUserIds: [server.admin.id] });
    await assignDocument(server.manager, { assignedUserIds: [server.admin.id] });

    expect(await server.getContentRevision()).toBe(revision + 1);
  });

  test('gives a rep the media only while the document is assigned', async () => {
    const rep = await server.addUser({ role: 'rep' });
    await assignDocument(server.manager, { assignedUserIds: [rep.id] });
    expect(await listReadableHashes(rep)).toHaveLength(1);

    await assignDocument(server.manager, { assignedUserIds: [] });

    expect(await listReadableHashes(rep)).toEqual([]);
  });

  test('refuses a rep', async () => {
    await expect(assignDocument(await server.addUser({ role: 'rep' }))).rejects.toMatchObject(
      matchFailure('permission-denied'),
    );
  });

  test('refuses a manager of another organisation', async () => {
    const { manager } = await createTestServer();

    await expect(assignDocument(manager)).rejects.toMatchObject(matchFailure('not-found'));
  });

  test('refuses an assignee of another organisation', async () => {
    const assignedUserIds = [(await createTestServer()).manager.id];

    await expect(assignDocument(server.manager, { assignedUserIds })).rejects.toMatchObject(
      matchFailure('invalid-input'),
    );
  });

  test('refuses a document without content', async () => {
    const { documentId } = (await beginTestUpload(server)).key;

    await expect(assignDocument(server.manager, { documentId })).rejects.toMatchObject(
      matchFailure('document-not-ready'),
    );
  });
});

describe('deleteDocument', () => {
  test('deletes the record and increments the content revision once', async () => {
    const revision = await server.getContentRevision();

    await deleteDocument();
    await deleteDocument();

    expect(await server.getRecord('documents', document.id)).toBeUndefined();
    expect(await server.getContentRevision()).toBe(revision + 1);
  });

  test.each([
    ['rep', 'permission-denied'],
    ['manager', 'not-owner'],
    ['admin', 'not-owner'],
  ])('refuses another %s with %s', async (role, code) => {
    await expect(deleteDocument(await server.addUser({ role }))).rejects.toMatchObject(
      matchFailure(code),
    );
  });

  test('refuses a manager of another organisation', async () => {
    const { manager } = await createTestServer();

    await expect(deleteDocument(manager)).rejects.toMatchObject(matchFailure('not-found'));
  });

  test('leaves the pages of a published version readable', async () => {
    const { id, version } = await publishFirstPage(server, document);

    await deleteDocument();

    const source = { kind: 'presentation', id, version };
    expect(await listReadableHashes(server.manager, source)).toEqual([document.pageImageUrls[0]]);
  });

  test('deletes the job and the parts of a replacement', async () => {
    await completeTestUpload(server, undefined, document.id);

    await deleteDocument();

    expect((await getJobReference(server.context.firestore, document.id).get()).exists).toBe(false);
    expect(listStagingKeys(server)).toEqual([]);
  });
});
