import { DAY_MS, FAILURE_WINDOW_MS, MAXIMUM_CLOCK_SKEW_MS } from '@deckroam/domain';
import { expect, test, vi } from 'vitest';

import {
  advanceTime,
  createScenario,
  recordSession,
  runBackgroundWork,
  runSyncPass,
  signInRep,
} from '@/lib/__tests__/fixtures';
import { SYNC_INTERVAL_MS } from '@/lib/sync/sync-scheduler';

import { SIGN_OUT_REPORT_TIMEOUT_MS } from '../device-reporter';

const DEVICE_WRITE = 'backend.setRecord devices';

const getDevice = (server) => server.listRecords('devices')[0];

test('reports readiness once the downloads have finished', async () => {
  const { server, faults, signIn } = createScenario();
  const resumeDownload = faults.hang('backend.call getMediaUrls');
  await signIn();
  expect(getDevice(server)).toMatchObject({ status: 'not-ready', readyItemCount: 0 });

  resumeDownload();
  await runBackgroundWork();

  expect(getDevice(server)).toMatchObject({
    status: 'ready',
    readyItemCount: 1,
    assignedItemCount: 1,
  });
});

test('is not ready while it holds an older version', async () => {
  const { server, faults, workspace, publishNextVersion } = await signInRep();
  faults.hang('backend.call getMediaUrls');
  publishNextVersion();

  await runSyncPass(workspace);

  expect(getDevice(server)).toMatchObject({ status: 'not-ready', readyItemCount: 0 });
});

test('writes nothing after a pass or a restart that changes nothing', async () => {
  const { faults, workspace, restart } = await signInRep();
  const writeCount = faults.countOperations(DEVICE_WRITE);

  await runSyncPass(workspace);
  await restart();

  expect(faults.countOperations(DEVICE_WRITE)).toBe(writeCount);
});

test('reports a scheduled pass once, and starts no other', async () => {
  const { faults } = await signInRep();
  faults.operationNames.length = 0;

  await advanceTime(SYNC_INTERVAL_MS);

  expect(faults.countOperations(DEVICE_WRITE)).toBe(1);
  expect(faults.countOperations('backend.getRecord users')).toBe(1);
});

test('keeps one record across restarts', async () => {
  const { server, restart, addAssignedPresentation } = await signInRep();
  addAssignedPresentation();

  await restart();

  expect(server.listRecords('devices')).toMatchObject([{ assignedItemCount: 2 }]);
});

test('records the sync as the activity of its user', async () => {
  const { server, rep } = await signInRep();

  expect(server.getRecord('userActivities', rep.id).lastSyncedAt).toBe(
    getDevice(server).lastSyncedAt,
  );
});

test('a report that hangs leaves the pass complete and the queue empty', async () => {
  const { faults, signIn } = createScenario();
  faults.hang(DEVICE_WRITE);

  const { workspace } = await signIn();

  expect(workspace.scheduler.store.getState()).toEqual({ isSyncing: false, errorCode: null });
  expect(workspace.queue.items.listValues()).toEqual([]);
});

test('being offline is not a failure', async () => {
  const { server, device, workspace } = await signInRep();
  device.setConnected(false);
  await runSyncPass(workspace);

  device.setConnected(true);
  await advanceTime(SYNC_INTERVAL_MS + 1000);

  expect(getDevice(server).failures).toEqual([]);
});

test('reports a refused meeting by its kind and code only', async () => {
  const { server, faults, workspace } = await signInRep();
  faults.reject('backend.setRecord sessions', 'invalid-input');

  await recordSession(workspace);

  expect(getDevice(server).failedItemCount).toBe(1);
  expect(getDevice(server).failures).toEqual([
    {
      source: 'meeting',
      errorCode: 'invalid-input',
      occurrenceCount: 1,
      lastOccurredAt: expect.any(Number),
    },
  ]);
});

test('keeps a failure across a restart until it can be reported', async () => {
  const { server, faults, workspace, restart } = await signInRep();
  const restoreWrites = faults.reject(DEVICE_WRITE, 'unavailable');
  faults.reject('backend.getRecord organisations', 'internal', { count: 1 });
  await runSyncPass(workspace);

  restoreWrites();
  await restart();

  expect(getDevice(server).failures).toMatchObject([{ source: 'sync', errorCode: 'internal' }]);
});

test('does not write again for a repeat of a reported failure', async () => {
  const { faults, workspace } = await signInRep();
  faults.reject('backend.getRecord organisations', 'internal');
  await runSyncPass(workspace);
  const writeCount = faults.countOperations(DEVICE_WRITE);

  await advanceTime(60_000);

  expect(faults.countOperations(DEVICE_WRITE)).toBe(writeCount);
});

test('drops a failure after the failure window', async () => {
  const { server, faults, workspace } = await signInRep();
  faults.reject('backend.getRecord organisations', 'internal', { count: 1 });
  await runSyncPass(workspace);

  vi.setSystemTime(Date.now() + FAILURE_WINDOW_MS + 1);
  await runSyncPass(workspace);

  expect(getDevice(server)).toMatchObject({ failures: [], lastFailureAt: 0 });
});

test.each([400, -400])('reports server time when the clock is off by %i days', async (dayCount) => {
  const { server, device, signIn } = createScenario();
  device.clockOffsetMs = dayCount * DAY_MS;

  await signIn();

  expect(Math.abs(getDevice(server).lastSyncedAt - Date.now())).toBeLessThan(MAXIMUM_CLOCK_SKEW_MS);
});

test('reports a sign-out', async () => {
  const { server, accountManager } = await signInRep();

  await accountManager.signOut();

  expect(getDevice(server).status).toBe('signed-out');
});

test('signs out when the report hangs', async () => {
  const { faults, accountManager } = await signInRep();
  faults.hang(DEVICE_WRITE);

  void accountManager.signOut();
  await advanceTime(SIGN_OUT_REPORT_TIMEOUT_MS);

  expect(accountManager.store.getState().status).toBe('signed-out');
});
