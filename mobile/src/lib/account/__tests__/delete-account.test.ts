import { expect, test } from 'vitest';

import {
  advanceTime,
  runBackgroundWork,
  runSyncPass,
  signInRep,
  startSession,
} from '@/lib/__tests__/fixtures';

const DELETE_CALL = 'backend.call deleteAccount';
const CALLABLE_TIMEOUT_MS = 60_000;

function listUserEntries({ keyValueEntries, files }, { id }) {
  return [...keyValueEntries, ...files].filter((entry) => entry.join().includes(id));
}

test('leaves no key, file or token of the user', async () => {
  const { device, rep, accountManager, workspace } = await signInRep();
  startSession(workspace);

  await accountManager.deleteAccount(workspace);
  await runBackgroundWork();

  expect(listUserEntries(device, rep)).toEqual([]);
  expect(device.claims).toBeNull();
});

test('erases the data when the reply is lost', async () => {
  const { device, rep, faults, accountManager, workspace } = await signInRep();
  faults.delayReply(DELETE_CALL);

  accountManager.deleteAccount(workspace).catch(() => {});
  await advanceTime(CALLABLE_TIMEOUT_MS);
  await runBackgroundWork();

  expect(accountManager.store.getState().reason).toBe('deleted');
  expect(listUserEntries(device, rep)).toEqual([]);
});

test('keeps the data when the token expires after a refused deletion', async () => {
  const { faults, accountManager, workspace, listStoredFiles } = await signInRep();
  faults.reject(DELETE_CALL, 'last-administrator');
  faults.reject('backend.getRecord', 'unauthenticated');

  await expect(accountManager.deleteAccount(workspace)).rejects.toMatchObject({
    code: 'last-administrator',
  });
  await runSyncPass(workspace);

  expect(accountManager.store.getState().reason).toBe('token-invalid');
  expect(listStoredFiles()).not.toEqual([]);
});

async function deleteAccountOnOtherPhone() {
  const app = await signInRep();
  app.server.updateRecord('users', app.rep.id, { active: false, deletedAt: Date.now() });
  return app;
}

test('erases the data of an account that was deleted on another phone', async () => {
  const { device, rep, accountManager, workspace } = await deleteAccountOnOtherPhone();

  await runSyncPass(workspace);

  expect(accountManager.store.getState().reason).toBe('deleted');
  expect(listUserEntries(device, rep)).toEqual([]);
});

test('erases the data when a queued call is the first to learn of the deletion', async () => {
  const { device, rep, workspace } = await deleteAccountOnOtherPhone();
  const operation = { type: 'call', name: 'retryCrmLog', input: { sessionId: 'a' } };

  await workspace.queue.add({ id: 'a', title: 'Retry', operation });
  await runBackgroundWork();

  expect(listUserEntries(device, rep)).toEqual([]);
});
