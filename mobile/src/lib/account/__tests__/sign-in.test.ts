import { expect, test } from 'vitest';

import { advanceTime, createScenario, runBackgroundWork } from '@/lib/__tests__/fixtures';

import { SIGN_IN_CODE } from '../../../../test-support/fake-server';
import { getWorkspace, launchApp } from '../../../../test-support/test-app';

const VERIFY_CALL = 'backend.call verifySignInCode';
const TIMEOUT_MS = 15_000;

async function requestCode() {
  const scenario = createScenario();
  const { accountManager } = await launchApp(scenario.device);
  await accountManager.requestCode(scenario.rep.email);
  const submitCode = (code = SIGN_IN_CODE) =>
    accountManager.signIn(scenario.rep.email, code).then(
      () => 'signed-in',
      (error) => error.code,
    );
  const getStatus = () => accountManager.store.getState().status;
  return { ...scenario, accountManager, submitCode, getStatus };
}

test('opens the workspace for the correct code', async () => {
  const { submitCode, getStatus } = await requestCode();

  await submitCode();

  expect(getStatus()).toBe('unlocked');
});

test('stores no account for a wrong code', async () => {
  const { submitCode, device } = await requestCode();

  expect(await submitCode('000000')).toBe('sign-in-code-invalid');

  expect((await launchApp(device)).accountManager.store.getState().status).toBe('signed-out');
});

test.each([VERIFY_CALL, 'backend.signIn'])('times out after 15 s when %s hangs', async (name) => {
  const { submitCode, faults } = await requestCode();
  faults.hang(name);
  let result;
  void submitCode().then((value) => (result = value));

  await advanceTime(TIMEOUT_MS - 1);
  expect(result).toBeUndefined();
  await advanceTime(1);
  expect(result).toBe('timeout');
});

test('times out a code request after 15 s', async () => {
  const { accountManager, rep, faults } = await requestCode();
  faults.hang('backend.call requestSignInCode');
  const result = accountManager.requestCode(rep.email).catch((error) => error.code);

  await advanceTime(TIMEOUT_MS);

  expect(await result).toBe('timeout');
});

test.each([VERIFY_CALL, 'backend.signIn'])('signs in on Retry after %s hung', async (name) => {
  const { submitCode, faults } = await requestCode();
  faults.hang(name, { count: 1 });
  void submitCode();
  await advanceTime(TIMEOUT_MS);

  expect(await submitCode()).toBe('signed-in');
});

async function receiveReplyAfterTimeout() {
  const scenario = await requestCode();
  const deliverReply = scenario.faults.delayReply(VERIFY_CALL, { count: 1 });
  void scenario.submitCode();
  await advanceTime(TIMEOUT_MS);
  deliverReply();
  await runBackgroundWork();
  return scenario;
}

test('signs in on Retry when the code was accepted after the timeout', async () => {
  const { submitCode } = await receiveReplyAfterTimeout();

  expect(await submitCode()).toBe('signed-in');
});

test('stores no token when the code is accepted after the timeout', async () => {
  const { device, getStatus } = await receiveReplyAfterTimeout();

  expect(getStatus()).toBe('signed-out');
  expect(device.claims).toBeNull();
});

test('signs in on Retry after the account could not be stored', async () => {
  const { submitCode, faults } = await requestCode();
  faults.reject('keyValueStore.setItem account', 'storage-full', { count: 1 });
  expect(await submitCode()).toBe('storage-full');

  expect(await submitCode()).toBe('signed-in');
});

test('does not accept a used code after sign-out', async () => {
  const { submitCode, accountManager } = await requestCode();
  await submitCode();
  await accountManager.signOut();

  expect(await submitCode()).toBe('sign-in-code-invalid');
});

test('closes the open workspace when another one replaces it', async () => {
  const { submitCode, accountManager } = await requestCode();
  await submitCode();
  const { signal } = getWorkspace(accountManager).context;

  await accountManager.restore();

  expect(signal.aborted).toBe(true);
});

test('refuses to sign out while the stored account cannot be cleared', async () => {
  const { submitCode, accountManager, faults, getStatus } = await requestCode();
  await submitCode();
  faults.reject('keyValueStore.setItem account', 'storage-full');

  await expect(accountManager.signOut()).rejects.toMatchObject({ code: 'storage-full' });

  expect(getStatus()).toBe('unlocked');
});
