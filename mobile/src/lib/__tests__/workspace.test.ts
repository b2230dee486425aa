import { QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';

import { TRANSFER_RETRY_DELAY_MS } from '@/lib/sync/sync-pass';

import {
  recordSession,
  runBackgroundWork,
  runSyncPass,
  signInManager,
  signInRep,
} from './fixtures';
import { killApp } from '../../../test-support/test-app';

test('repeats a download soon after an outage interrupted it', async () => {
  const { workspace, faults, itemId, publishNextVersion } = await signInRep();
  const removeFault = faults.reject('files.download', 'unavailable');
  publishNextVersion();
  await runSyncPass(workspace);
  removeFault();

  await vi.advanceTimersByTimeAsync(TRANSFER_RETRY_DELAY_MS);
  await runBackgroundWork();

  expect(workspace.downloads.installed.get(itemId).version).toBe(2);
});

test('reads the meeting list before it is first opened', async () => {
  const { workspace } = await signInRep();

  const { queryKey } = workspace.sessions.createOptions();

  expect(workspace.queryCache.client.getQueryData(queryKey).pages).toEqual([[]]);
});

test('keeps a meeting pending while the backend denies every request', async () => {
  const { workspace, faults } = await signInRep();
  faults.reject('backend.setRecord', 'permission-denied');
  faults.reject('backend.getRecord', 'permission-denied');

  const sessionId = await recordSession(workspace);

  expect(workspace.queue.items.get(sessionId).status).toBe('pending');
});

test.each(['backend.getClaims', 'backend.getRecord', 'files.download'])(
  'leaves no timer when it closes during %s',
  async (operationName) => {
    const { device, workspace, faults, publishNextVersion } = await signInRep();
    faults.hang(operationName);
    publishNextVersion();
    await runSyncPass(workspace);

    killApp(device);
    await vi.advanceTimersByTimeAsync(0);

    expect(vi.getTimerCount()).toBe(0);
  },
);

test('leaves no timer when a screen unmounts after it closes', async () => {
  const { workspace } = await signInRep();
  const options = workspace.reports.createReportOptions(workspace.reports.view.getState());
  const unsubscribe = new QueryObserver(workspace.queryCache.client, options).subscribe(() => {});
  await runBackgroundWork();

  workspace.close();
  unsubscribe();
  await runBackgroundWork();

  expect(vi.getTimerCount()).toBe(0);
});

test('starts no request after it closes', async () => {
  const { workspace, faults } = await signInRep();
  const requestCount = faults.countOperations('backend');

  workspace.close();

  await expect(workspace.context.backend.verifyUser()).rejects.toMatchObject({ code: 'cancelled' });
  expect(faults.countOperations('backend')).toBe(requestCount);
});

test('stores no report with the scope of an earlier role', async () => {
  const { workspace, server, manager } = await signInManager();
  const { reports, queryCache } = workspace;
  server.updateRecord('users', manager.id, { role: 'rep' });

  queryCache.client
    .fetchQuery(reports.createReportOptions(reports.view.getState()))
    .then((report) => reports.saveLastReport(report))
    .catch(() => {});
  await runBackgroundWork();

  expect(reports.view.getState().scope).toBe('own');
  expect(reports.lastReport.get()).toBeNull();
});

test('syncs after a call has exchanged a stale token', async () => {
  const { workspace, server, manager } = await signInManager();
  const previousSyncTime = workspace.lastSyncedAt.get();
  server.updateRecord('users', manager.id, { role: 'rep' });

  await workspace.context.backend.call('getMediaUrls', { requests: [] });
  await runBackgroundWork();

  expect(workspace.lastSyncedAt.get()).toBeGreaterThan(previousSyncTime);
});
