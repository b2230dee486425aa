import { beforeEach, expect, test } from 'vitest';

import { inviteUser, listAuditEvents, runCleanupJobs } from '../../../test-support/administration';
import { createReadyDocument } from '../../../test-support/content';
import { createTestServer, matchFailure } from '../../../test-support/test-server';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

async function deleteAccount(user) {
  await server.call(user, 'deleteAccount', {});
  await runCleanupJobs(server);
}

test('removes the name and address from the user record and the audit log', async () => {
  const user = await server.addUser({ role: 'manager', displayName: 'Departing User' });
  const { id } = await createReadyDocument(server);
  await server.call(server.admin, 'transferItem', { kind: 'document', id, toUserId: user.id });
  await server.call(user, 'deleteDocument', { documentId: id });
  await server.call(server.admin, 'updateUser', { userId: user.id, role: 'rep' });

  await deleteAccount({ ...user, role: 'rep' });

  const records = [await server.getRecord('users', user.id), ...(await listAuditEvents(server))];
  expect(records).toHaveLength(5);
  expect(JSON.stringify(records)).not.toContain(user.displayName);
  expect(JSON.stringify(records)).not.toContain(user.email);
});

test('keeps the Auth account, so that other phones learn of the deletion', async () => {
  const { uid } = await server.context.auth.createUser({ uid: server.manager.id });

  await deleteAccount(server.manager);

  expect(await server.context.auth.getUser(uid)).toMatchObject({ uid, disabled: false });
});

test('refuses the remaining tokens as deleted', async () => {
  await deleteAccount(server.manager);

  await expect(server.call(server.manager, 'exchangeToken', {})).rejects.toMatchObject(
    matchFailure('account-deleted'),
  );
});

test('removes the user from their teams', async () => {
  const user = await server.addUser({ role: 'rep', teamIds: [await server.addTeam()] });

  await deleteAccount(user);

  expect((await server.getRecord('users', user.id)).teamIds).toEqual([]);
});

test('frees the address', async () => {
  await deleteAccount(server.manager);

  const user = await inviteUser(server, { email: server.manager.email });

  expect(user.id).not.toBe(server.manager.id);
});

test('cannot be undone by reactivation', async () => {
  await deleteAccount(server.manager);

  await expect(
    server.call(server.admin, 'setUserActive', { userId: server.manager.id, active: true }),
  ).rejects.toMatchObject(matchFailure('not-found'));
});

test('leaves content transferable', async () => {
  const { id } = await createReadyDocument(server);
  await deleteAccount(server.manager);

  await server.call(server.admin, 'transferContent', {
    fromUserId: server.manager.id,
    toUserId: server.admin.id,
  });

  expect((await server.getRecord('documents', id)).createdBy).toBe(server.admin.id);
});
