import { DAY_MS } from '@deckroam/domain';
import { expect, test } from 'vitest';

import {
  advanceTime,
  createScenario,
  runBackgroundWork,
  runSyncPass,
  startSession,
} from '@/lib/__tests__/fixtures';

import { selectVisiblePresentations } from '../catalogue-records';

const LIFETIME_MS = 5 * 60_000;

/** A rep with a downloaded presentation that expires in LIFETIME_MS, whose phone is offline. */
async function createOfflineScenario() {
  const scenario = createScenario();
  const { server, presentation, device, rep } = scenario;
  server.updateRecord('presentations', presentation.id, { expiresAt: Date.now() + LIFETIME_MS });
  const { workspace } = await scenario.signIn();
  device.setConnected(false);
  const countVisible = ({ catalogue } = workspace) =>
    selectVisiblePresentations(catalogue.state.get().presentations, rep).length;
  return { ...scenario, workspace, countVisible };
}

test('hides a presentation at its expiry while the app stays open', async () => {
  const { countVisible } = await createOfflineScenario();
  await advanceTime(LIFETIME_MS - 1000);
  expect(countVisible()).toBe(1);

  await advanceTime(1000);

  expect(countVisible()).toBe(0);
});

test('deletes the files of an expired presentation', async () => {
  const { listStoredFiles } = await createOfflineScenario();
  expect(listStoredFiles()).not.toEqual([]);

  await advanceTime(LIFETIME_MS);

  expect(listStoredFiles()).toEqual([]);
});

test('keeps the files of a running Session', async () => {
  const { workspace, presentation, listStoredFiles, listVersionFiles } =
    await createOfflineScenario();
  startSession(workspace);

  await advanceTime(LIFETIME_MS);

  expect(listStoredFiles()).toEqual(listVersionFiles(presentation));
});

test('hides a presentation that expired while the app was closed', async () => {
  const { device, restart, countVisible } = await createOfflineScenario();
  device.clockOffsetMs = DAY_MS;

  expect(countVisible((await restart()).workspace)).toBe(0);
});

test('setting the clock back does not revive it after a restart', async () => {
  const { device, restart, countVisible } = await createOfflineScenario();
  await advanceTime(LIFETIME_MS);

  device.clockOffsetMs = -LIFETIME_MS / 2;

  expect(countVisible((await restart()).workspace)).toBe(0);
});

test('setting the clock back does not revive it after a full pull', async () => {
  const { device, workspace, countVisible } = await createOfflineScenario();
  await advanceTime(LIFETIME_MS);
  device.clockOffsetMs = -DAY_MS;

  workspace.catalogue.invalidate();
  device.setConnected(true);
  await runSyncPass(workspace);

  expect(countVisible()).toBe(0);
});

test('a sync downloads again what a clock that ran ahead had hidden', async () => {
  const { device, workspace, itemId, countVisible } = await createOfflineScenario();
  device.clockOffsetMs = DAY_MS;
  await advanceTime(60_000);
  expect(countVisible()).toBe(0);

  device.clockOffsetMs = 0;
  device.setConnected(true);
  await runBackgroundWork();

  expect(workspace.downloads.installed.get(itemId)).toBeDefined();
});

test('hides an expired presentation after a sync, although the clock is slow', async () => {
  const { device, countVisible } = await createOfflineScenario();
  device.clockOffsetMs = -DAY_MS;
  await advanceTime(LIFETIME_MS);

  device.setConnected(true);
  await advanceTime(1000);

  expect(countVisible()).toBe(0);
});
