import { LIMITS } from '@deckroam/domain';
import { expect, test } from 'vitest';

import {
  advanceTime,
  FIRST_SLIDE,
  runBackgroundWork,
  SECOND_SLIDE,
  signInRep,
  startSession,
} from '@/lib/__tests__/fixtures';

import { CHECKPOINT_INTERVAL_MS } from '../session-recorder';

async function startPresenting() {
  const app = await signInRep();
  const { recorder } = app.workspace;
  startSession(app.workspace);
  const stopTiming = recorder.startTiming();
  async function finishSession() {
    const sessionId = await recorder.finish();
    await runBackgroundWork();
    return app.server.getRecord('sessions', sessionId);
  }
  return { ...app, recorder, stopTiming, finishSession };
}

test('sums the dwell time of each slide, in order of first view', async () => {
  const { recorder, finishSession } = await startPresenting();

  await advanceTime(7_000);
  recorder.showSlide(SECOND_SLIDE);
  await advanceTime(2_000);
  recorder.showSlide(FIRST_SLIDE);
  await advanceTime(1_000);

  expect((await finishSession()).slideViews).toEqual([
    { slideId: 'slide-1', title: 'Page 1', ms: 8_000 },
    { slideId: 'slide-2', title: 'Page 2', ms: 2_000 },
  ]);
});

test('excludes background time', async () => {
  const { device, finishSession } = await startPresenting();

  await advanceTime(1_000);
  device.setForeground(false);
  await advanceTime(60_000);
  device.setForeground(true);
  await advanceTime(2_000);

  expect((await finishSession()).slideViews).toMatchObject([{ ms: 3_000 }]);
});

test('excludes the time after timing stops', async () => {
  const { stopTiming, finishSession } = await startPresenting();

  await advanceTime(1_000);
  stopTiming();
  await advanceTime(60_000);

  const { slideViews, startedAt, endedAt } = await finishSession();
  expect(slideViews).toMatchObject([{ ms: 1_000 }]);
  expect(endedAt - startedAt).toBe(1_000);
});

test('measures dwell time independently of the wall clock', async () => {
  const { device, finishSession } = await startPresenting();

  device.clockOffsetMs = -3_600_000;
  await advanceTime(1_000);

  const { slideViews, startedAt, endedAt } = await finishSession();
  expect(slideViews).toMatchObject([{ ms: 1_000 }]);
  expect(endedAt).toBe(startedAt);
});

test('restores the slide and the last checkpoint after the app is killed', async () => {
  const { recorder, restart } = await startPresenting();
  recorder.showSlide(SECOND_SLIDE);
  await advanceTime(CHECKPOINT_INTERVAL_MS + 1_000);

  const { workspace } = await restart();

  expect(workspace.recorder.session.get()).toMatchObject({
    currentSlideId: 'slide-2',
    slideViews: [{ ms: 0 }, { ms: CHECKPOINT_INTERVAL_MS }],
  });
});

test('records the outcome, and notes truncated to the limit', async () => {
  const { recorder, finishSession } = await startPresenting();

  recorder.setReview({ outcome: 'positive', notes: '😀'.repeat(LIMITS.textLength + 1) });

  expect(await finishSession()).toMatchObject({
    outcome: 'positive',
    notes: '😀'.repeat(LIMITS.textLength),
  });
});

test('keeps the Session running when it cannot be queued', async () => {
  const { recorder, faults } = await startPresenting();
  faults.reject('keyValueStore.setItem', 'storage-full');

  await expect(recorder.finish()).rejects.toMatchObject({ code: 'storage-full' });

  expect(recorder.session.get()).not.toBeNull();
});

test('does not resume a Session that was queued just before the app was killed', async () => {
  const { recorder, workspace, device, faults, restart } = await startPresenting();
  device.setConnected(false);
  await runBackgroundWork();
  const key = workspace.context.getPath('running-session');
  faults.hang(`keyValueStore.setItem ${key}`, { count: 1 });
  void recorder.finish();
  await runBackgroundWork();

  const restarted = (await restart()).workspace;

  expect(restarted.recorder.session.get()).toBeNull();
  expect(restarted.queue.items.listValues()).toHaveLength(1);
});

test('creates one record when finish is called twice', async () => {
  const { recorder, server } = await startPresenting();

  await Promise.all([recorder.finish(), recorder.finish()]);
  await runBackgroundWork();

  expect(server.listRecords('sessions')).toHaveLength(1);
});

test('refuses to replace a running Session', async () => {
  const { workspace } = await startPresenting();

  expect(() => startSession(workspace)).toThrow('still running');
});

test('does not resume an uploaded Session that a full disk left stored', async () => {
  const { workspace, faults, finishSession, restart, stopTiming } = await startPresenting();
  stopTiming();
  await runBackgroundWork();
  const key = workspace.context.getPath('running-session');
  faults.reject(`keyValueStore.setItem ${key}`, 'storage-full', { count: 1 });
  await finishSession();

  const restarted = await restart();

  expect(restarted.workspace.recorder.session.get()).toBeNull();
});

test('opens the workspace while a queued Session cannot be cleared', async () => {
  const { workspace, device, faults, finishSession, restart } = await startPresenting();
  device.setConnected(false);
  const key = workspace.context.getPath('running-session');
  faults.reject(`keyValueStore.setItem ${key}`, 'storage-full');
  await finishSession();

  const restarted = await restart();

  expect(restarted.workspace.recorder.session.get()).toBeNull();
});

test('saves no checkpoint after its workspace has closed', async () => {
  const { workspace, recorder } = await startPresenting();
  workspace.close();
  const closedSession = recorder.session.get();

  recorder.startTiming();
  await advanceTime(CHECKPOINT_INTERVAL_MS);

  expect(recorder.session.get()).toEqual(closedSession);
});
