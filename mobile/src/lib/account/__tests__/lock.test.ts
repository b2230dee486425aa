import { MINUTE_MS } from '@deckroam/domain';
import { expect, test } from 'vitest';

import { advanceTime, signInRep, startSession } from '@/lib/__tests__/fixtures';

import { SIGN_IN_CODE } from '../../../../test-support/fake-server';
import { LOCK_TIMEOUT_MS } from '../lock-timeout';

async function advanceTimeInBackground(device, durationMs, clockChangeMs = 0) {
  device.setForeground(false);
  await advanceTime(durationMs);
  device.clockOffsetMs += clockChangeMs;
  device.setForeground(true);
}

test.each([
  ['unlocked', LOCK_TIMEOUT_MS - 1],
  ['locked', LOCK_TIMEOUT_MS],
])('is %s after %i ms in the background', async (expectedStatus, durationMs) => {
  const { device, accountManager } = await signInRep();

  await advanceTimeInBackground(device, durationMs);

  expect(accountManager.store.getState().status).toBe(expectedStatus);
});

test('locks when the clock was set back in the background', async () => {
  const { device, accountManager } = await signInRep();

  await advanceTimeInBackground(device, MINUTE_MS, -MINUTE_MS);

  expect(accountManager.store.getState().status).toBe('locked');
});

test('locks after a deep sleep, in which only the wall clock advances', async () => {
  const { device, accountManager } = await signInRep();

  await advanceTimeInBackground(device, 0, LOCK_TIMEOUT_MS);

  expect(accountManager.store.getState().status).toBe('locked');
});

test('does not lock when the lock is disabled', async () => {
  const { device, accountManager, workspace } = await signInRep();
  await workspace.preferences.set({ ...workspace.preferences.get(), isLockEnabled: false });

  await advanceTimeInBackground(device, LOCK_TIMEOUT_MS);

  expect(accountManager.store.getState().status).toBe('unlocked');
});

test('counts no dwell time while locked', async () => {
  const { device, accountManager, workspace } = await signInRep();
  startSession(workspace);
  const stopTiming = workspace.recorder.startTiming();
  await advanceTime(2_000);

  await advanceTimeInBackground(device, LOCK_TIMEOUT_MS);
  await advanceTime(MINUTE_MS);
  await accountManager.unlock();
  await advanceTime(1_000);
  stopTiming();

  expect(workspace.recorder.session.get().slideViews).toMatchObject([{ ms: 3_000 }]);
});

async function lockWithoutPasscode() {
  const app = await signInRep();
  app.device.isLockEnrolled = false;
  await advanceTimeInBackground(app.device, LOCK_TIMEOUT_MS);
  return app;
}

test('stays locked when the device has no passcode', async () => {
  const { accountManager } = await lockWithoutPasscode();

  expect(await accountManager.unlock()).toBe('no-passcode');
  expect(accountManager.store.getState().status).toBe('locked');
});

test('unlocks the same workspace with a sign-in code', async () => {
  const { accountManager, workspace, rep } = await lockWithoutPasscode();

  await accountManager.requestCode(rep.email);
  await accountManager.signIn(rep.email, SIGN_IN_CODE);

  expect(accountManager.store.getState().status).toBe('unlocked');
  expect(workspace.context.signal.aborted).toBe(false);
});

test('resumes an open Session when the device has no passcode', async () => {
  const { accountManager, workspace } = await lockWithoutPasscode();
  startSession(workspace);
  workspace.recorder.open();

  await accountManager.unlock();

  expect(accountManager.store.getState().status).toBe('unlocked');
});

async function resumeSessionWithoutPasscode() {
  const app = await lockWithoutPasscode();
  startSession(app.workspace);
  const closeSlides = app.workspace.recorder.open();
  await app.accountManager.unlock();
  return { ...app, closeSlides };
}

test('stays unlocked without a passcode until the resumed Session is saved', async () => {
  const { accountManager, workspace, closeSlides } = await resumeSessionWithoutPasscode();

  workspace.recorder.open();
  closeSlides();
  await workspace.recorder.finish();

  expect(accountManager.store.getState().status).toBe('unlocked');
});

test('locks again without a passcode when the last screen of the Session closes', async () => {
  const { accountManager, closeSlides } = await resumeSessionWithoutPasscode();

  closeSlides();

  expect(accountManager.store.getState().status).toBe('locked');
});

test('stays signed out when the screen of a resumed Session closes afterwards', async () => {
  const { accountManager, closeSlides } = await resumeSessionWithoutPasscode();
  await accountManager.signOut();

  closeSlides();

  expect(accountManager.store.getState().status).toBe('signed-out');
});
