import { expect, test, vi } from 'vitest';

import { TRANSFER_RETRY_DELAY_MS } from '@/lib/workspace';

import { recordSession, runBackgroundWork, runSync, signInRep } from './fixtures';

test('repeats a download soon after an outage interrupted it', async () => {
  const { workspace, faults, itemId, publishNextVersion } = await signInRep();
  const removeFault = faults.reject('files.download', 'unavailable');
  publishNextVersion();
  await runSync(workspace);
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
