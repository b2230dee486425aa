import { expect, test } from 'vitest';

import { advanceTime, runBackgroundWork, runSyncPass, signInRep } from '@/lib/__tests__/fixtures';

import { SYNC_INTERVAL_MS } from '../sync-scheduler';

/** Each sync pass reads the user's record once. */
const PROFILE_READ = 'backend.getRecord users';

async function signInAndCountPasses() {
  const scenario = await signInRep();
  const initialCount = scenario.faults.countOperations(PROFILE_READ);
  const countPasses = () => scenario.faults.countOperations(PROFILE_READ) - initialCount;
  return { ...scenario, countPasses };
}

test('syncs when the app opens', async () => {
  const { restart, addAssignedPresentation } = await signInRep();
  addAssignedPresentation();

  const { workspace } = await restart();

  expect(workspace.catalogue.state.get().presentations).toHaveLength(2);
});

test('syncs on return to the foreground', async () => {
  const { device, countPasses } = await signInAndCountPasses();

  device.setForeground(false);
  device.setForeground(true);
  await runBackgroundWork();

  expect(countPasses()).toBe(1);
});

test('syncs when the connection returns', async () => {
  const { device, countPasses } = await signInAndCountPasses();

  device.setConnected(false);
  device.setConnected(true);
  await runBackgroundWork();

  expect(countPasses()).toBe(1);
});

test('syncs every 15 minutes in the foreground', async () => {
  const { countPasses } = await signInAndCountPasses();

  await advanceTime(60 * 60_000);

  expect(countPasses()).toBe(4);
});

test('does not sync in the background', async () => {
  const { device, countPasses } = await signInAndCountPasses();

  device.setForeground(false);
  await advanceTime(2 * SYNC_INTERVAL_MS);

  expect(countPasses()).toBe(0);
});

test('does not sync after sign-out', async () => {
  const { accountManager, faults, device } = await signInRep();
  await accountManager.signOut();
  const requestCount = faults.countOperations('backend');

  device.setForeground(true);
  await advanceTime(2 * SYNC_INTERVAL_MS);

  expect(faults.countOperations('backend')).toBe(requestCount);
});

test('doubles the retry delay after each failure', async () => {
  const { workspace, faults, countPasses } = await signInAndCountPasses();
  faults.reject(PROFILE_READ, 'unavailable');
  await workspace.scheduler.triggerSync();

  for (const [index, delayMs] of [5_000, 10_000, 20_000].entries()) {
    await advanceTime(delayMs - 1);
    expect(countPasses()).toBe(index + 1);
    await advanceTime(1);
    expect(countPasses()).toBe(index + 2);
  }
});

test('limits the retry delay to the sync interval', async () => {
  const { faults, countPasses } = await signInAndCountPasses();
  faults.reject(PROFILE_READ, 'unavailable');
  await advanceTime(10 * SYNC_INTERVAL_MS);
  const passCount = countPasses();

  await advanceTime(3 * SYNC_INTERVAL_MS);

  expect(countPasses() - passCount).toBe(3);
});

test('combines the requests made during a pass into one later pass', async () => {
  const { workspace, faults, countPasses } = await signInAndCountPasses();
  const resumePass = faults.hang(PROFILE_READ);
  for (let index = 0; index < 3; index += 1) await runSyncPass(workspace);
  expect(countPasses()).toBe(1);

  resumePass();
  await runBackgroundWork();

  expect(countPasses()).toBe(2);
});

test('keeps the last sync time when a pass fails', async () => {
  const { workspace, faults } = await signInRep();
  const lastSyncedAt = workspace.lastSyncedAt.get();
  faults.reject(PROFILE_READ, 'unavailable');

  await runSyncPass(workspace);

  expect(lastSyncedAt).not.toBeNull();
  expect(workspace.lastSyncedAt.get()).toBe(lastSyncedAt);
});
