import { DAY_MS } from '@deckroam/domain';
import { describe, expect, test } from 'vitest';

import {
  advanceTime,
  recordSession,
  runBackgroundWork,
  runSyncPass,
  signInRep,
  startSession,
} from '@/lib/__tests__/fixtures';
import { SYNC_INTERVAL_MS } from '@/lib/sync/sync-scheduler';

import { addUser } from '../../../../test-support/builders';
import { launchApp } from '../../../../test-support/test-app';

async function launchAndGetState(device) {
  const { accountManager } = await launchApp(device);
  await runBackgroundWork();
  return accountManager.store.getState();
}

describe('launch', () => {
  test('opens the downloads when the backend never answers', async () => {
    const { faults, itemId, restart } = await signInRep();
    faults.hang('backend');

    const { accountManager, workspace } = await restart();

    expect(accountManager.store.getState().status).toBe('unlocked');
    expect(workspace.downloads.installed.get(itemId).version).toBe(1);
  });

  test('stays locked when the device refuses', async () => {
    const { device, restart } = await signInRep();
    device.isUnlockAccepted = false;

    const { accountManager } = await restart();

    expect(accountManager.store.getState().status).toBe('locked');
  });

  test('opens unlocked when the lock is disabled', async () => {
    const { device, workspace } = await signInRep();
    await workspace.preferences.set({ ...workspace.preferences.get(), isLockEnabled: false });

    expect((await launchAndGetState(device)).status).toBe('unlocked');
  });

  test('stays locked when the device has no passcode', async () => {
    const { device, restart } = await signInRep();
    device.isLockEnrolled = false;

    const { accountManager } = await restart();

    expect(accountManager.store.getState().status).toBe('locked');
  });

  test('learns of a deactivation when the device has no passcode', async () => {
    const { device, server, rep, listStoredFiles } = await signInRep();
    device.isLockEnrolled = false;
    server.updateRecord('users', rep.id, { active: false });

    expect((await launchAndGetState(device)).reason).toBe('deactivated');
    expect(listStoredFiles()).toEqual([]);
  });

  test('reports data from a newer schema, and leaves it unchanged', async () => {
    const { device, workspace } = await signInRep();
    const key = workspace.context.getPath('queue/item');
    const text = JSON.stringify({ schemaVersion: 2, value: {} });
    device.keyValueEntries.set(key, text);

    expect((await launchAndGetState(device)).errorCode).toBe('stored-data-newer');
    expect(device.keyValueEntries.get(key)).toBe(text);
  });
});

describe('offline expiry', () => {
  test.each([
    ['locked', 30 * DAY_MS - 60_000],
    ['signed-out', 30 * DAY_MS + 60_000],
  ])('is %s after %i ms offline', async (expectedStatus, offlineMs) => {
    const { device } = await signInRep();
    device.setConnected(false);
    device.clockOffsetMs = offlineMs;

    expect((await launchAndGetState(device)).status).toBe(expectedStatus);
  });

  test('counts from the last successful sync', async () => {
    const { device, workspace } = await signInRep();
    device.clockOffsetMs = 20 * DAY_MS;
    await runSyncPass(workspace);

    device.setConnected(false);
    device.clockOffsetMs = 40 * DAY_MS;

    expect((await launchAndGetState(device)).status).toBe('locked');
  });

  test('is not extended by setting the clock back', async () => {
    const { device } = await signInRep();
    device.setConnected(false);
    for (const dayCount of [20, 0]) {
      device.clockOffsetMs = dayCount * DAY_MS;
      await launchAndGetState(device);
    }

    device.clockOffsetMs = 11 * DAY_MS;

    expect((await launchAndGetState(device)).reason).toBe('offline-too-long');
  });

  test('is not extended by setting the clock back before each launch', async () => {
    const { device } = await signInRep();
    device.setConnected(false);
    const reasons = [];

    for (let day = 1; day <= 31; day++) {
      device.clockOffsetMs -= 60_000;
      reasons.push((await launchAndGetState(device)).reason);
    }

    expect(reasons).toContain('offline-too-long');
  });

  test('counts monotonic time when the wall clock hides it', async () => {
    const { device, accountManager } = await signInRep();
    device.setConnected(false);
    device.setForeground(false);
    await advanceTime(31 * DAY_MS);
    device.clockOffsetMs = -31 * DAY_MS;

    device.setForeground(true);
    await runBackgroundWork();

    expect(accountManager.store.getState().reason).toBe('offline-too-long');
  });

  test('applies to an app that stays in the foreground', async () => {
    const { device, accountManager } = await signInRep();
    device.setConnected(false);
    device.clockOffsetMs = 30 * DAY_MS;

    await advanceTime(SYNC_INTERVAL_MS);

    expect(accountManager.store.getState().reason).toBe('offline-too-long');
  });

  test('does not interrupt an open Session', async () => {
    const { device, workspace, accountManager } = await signInRep();
    startSession(workspace);
    workspace.recorder.open();
    device.setConnected(false);
    device.clockOffsetMs = 31 * DAY_MS;

    await runSyncPass(workspace);

    expect(accountManager.store.getState().status).toBe('unlocked');
  });

  test('applies to a running app when it returns to the foreground', async () => {
    const { device, accountManager } = await signInRep();
    device.setConnected(false);
    device.clockOffsetMs = 31 * DAY_MS;

    device.setForeground(true);
    await runBackgroundWork();

    expect(accountManager.store.getState().reason).toBe('offline-too-long');
  });

  test('keeps the queue for the next sign-in', async () => {
    const { device, workspace, server, signIn } = await signInRep();
    device.setConnected(false);
    const id = await recordSession(workspace);
    device.clockOffsetMs = 31 * DAY_MS;
    await launchAndGetState(device);

    device.setConnected(true);
    await signIn();

    expect(server.listRecords('sessions')).toMatchObject([{ id }]);
  });
});

describe('revocation', () => {
  test('signs a deactivated user out and deletes the content', async () => {
    const { server, rep, workspace, accountManager, listStoredFiles } = await signInRep();

    server.updateRecord('users', rep.id, { active: false });
    await runSyncPass(workspace);

    expect(accountManager.store.getState().reason).toBe('deactivated');
    expect(listStoredFiles()).toEqual([]);
  });

  test('follows a call that is refused between sync passes', async () => {
    const { server, rep, workspace, accountManager } = await signInRep();
    server.updateRecord('users', rep.id, { active: false });

    workspace.context.backend.call('getMediaUrls', { requests: [] }).catch(() => {});
    await runBackgroundWork();

    expect(accountManager.store.getState().reason).toBe('deactivated');
  });

  test('does not repeat a refused call continuously during a Session', async () => {
    const { server, rep, workspace, faults } = await signInRep();
    workspace.recorder.open();
    server.updateRecord('users', rep.id, { active: false });
    const operation = { type: 'call', name: 'retryCrmLog', input: { sessionId: 'a' } };

    await workspace.queue.add({ id: 'a', title: 'Retry', operation });
    await runBackgroundWork();

    expect(faults.countOperations('backend.call retryCrmLog')).toBe(2);
  });

  test('waits until the screen of a running Session closes', async () => {
    const { server, rep, workspace, accountManager } = await signInRep();
    startSession(workspace);
    const closeScreen = workspace.recorder.open();
    server.updateRecord('users', rep.id, { active: false });
    await runSyncPass(workspace);
    expect(accountManager.store.getState().status).toBe('unlocked');

    closeScreen();
    await runBackgroundWork();

    expect(accountManager.store.getState().reason).toBe('deactivated');
  });

  test('stays open when Auth has dropped its stored user', async () => {
    const { device, workspace, accountManager } = await signInRep();

    device.claims = null;
    await runSyncPass(workspace);

    expect(accountManager.store.getState().status).toBe('unlocked');
    expect(workspace.scheduler.store.getState().errorCode).toBe('token-missing');
  });

  test('keeps the downloads when the token is invalid', async () => {
    const { device, workspace, accountManager, presentation, ...scenario } = await signInRep();

    device.faults.reject('backend.getRecord', 'unauthenticated');
    await runSyncPass(workspace);

    expect(accountManager.store.getState().reason).toBe('token-invalid');
    expect(scenario.listStoredFiles()).toEqual(scenario.listVersionFiles(presentation));
  });
});

describe('sign-out', () => {
  async function signOutWithUnsentWork() {
    const app = await signInRep();
    const removeFault = app.faults.reject('backend.setRecord', 'unavailable');
    await recordSession(app.workspace);
    startSession(app.workspace);
    await app.accountManager.signOut();
    removeFault();
    return app;
  }

  test('shows another user nothing of the previous one', async () => {
    const { server, signIn } = await signOutWithUnsentWork();

    const { workspace } = await signIn(addUser(server));

    expect(workspace.catalogue.state.get().presentations).toEqual([]);
    expect(workspace.downloads.installed.listValues()).toEqual([]);
    expect(workspace.queue.items.listValues()).toEqual([]);
    expect(workspace.recorder.session.get()).toBeNull();
  });

  test('stores the data of a user only in their namespace', async () => {
    const { device, rep } = await signOutWithUnsentWork();

    const sharedEntries = [...device.keyValueEntries, ...device.files].filter(
      ([key]) => !key.startsWith(`users/${rep.id}/`),
    );

    expect(sharedEntries.join()).not.toContain(rep.id);
  });

  test('keeps the queue and the running Session for the same user', async () => {
    const { server, signIn } = await signOutWithUnsentWork();
    await (await signIn(addUser(server))).accountManager.signOut();

    const { workspace } = await signIn();

    expect(server.listRecords('sessions')).toHaveLength(1);
    expect(workspace.recorder.session.get()).not.toBeNull();
  });

  test('is not undone by a sync pass that was in flight', async () => {
    const { device, faults, workspace, accountManager } = await signInRep();
    const deliverReply = faults.delayReply('backend.getRecord organisations');
    await runSyncPass(workspace);

    await accountManager.signOut();
    deliverReply();
    await runBackgroundWork();

    expect(await launchAndGetState(device)).toMatchObject({ status: 'signed-out', reason: null });
  });
});

test('stays signed out after a forced sign-out on a full disk', async () => {
  const { device, faults, accountManager } = await signInRep();
  faults.reject('keyValueStore.setItem', 'storage-full');

  await accountManager.signOut('token-invalid');

  expect((await launchAndGetState(device)).status).toBe('signed-out');
});
