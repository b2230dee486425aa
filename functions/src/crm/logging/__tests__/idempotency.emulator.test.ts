import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createCrmLogScenario, OTHER_CONTACT } from '../../../../test-support/crm-log-scenario';
import { LEASE_MS } from '../log-jobs';
import { LATE_COMMIT_WINDOW_MS } from '../log-session';

const TASK_PATH = '/sobjects/Task';

let scenario;
beforeEach(async () => {
  scenario = await createCrmLogScenario();
});
afterEach(() => vi.restoreAllMocks());

/** Starts the trigger, and suspends it at its first response from a URL that contains `urlPart`. */
function suspendTrigger(urlPart) {
  const originalFetch = fetch;
  return new Promise((reportSuspended) => {
    const spy = vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
      const response = await originalFetch(url, init);
      if (!String(url).includes(urlPart)) return response;
      spy.mockRestore();
      await new Promise((resume) => {
        reportSuspended(() => {
          resume();
          return trigger;
        });
      });
      return response;
    });
    const trigger = scenario.runTrigger();
  });
}

async function expectOneLoggedTask() {
  expect(scenario.tasks).toHaveLength(1);
  const taskId = scenario.tasks[0].Id;
  expect(await scenario.getRequest()).toMatchObject({ status: 'logged', taskId });
}

test('a repeated trigger makes one Task', async () => {
  await scenario.runTrigger();
  await scenario.runTrigger();

  await expectOneLoggedTask();
});

test('concurrent triggers make one Task', async () => {
  await Promise.all([scenario.runTrigger(), scenario.runTrigger(), scenario.runTrigger()]);

  await expectOneLoggedTask();
});

test('a lost response makes one Task', async () => {
  scenario.salesforce.failNextRequest(TASK_PATH, 'lost-response');
  await scenario.runTrigger();

  await scenario.sweepAfter(LATE_COMMIT_WINDOW_MS);

  await expectOneLoggedTask();
});

test('a crash after the Task is created makes one Task', async () => {
  await suspendTrigger(TASK_PATH);

  await scenario.sweepAfter(LEASE_MS);

  await expectOneLoggedTask();
});

test('an attempt that has lost its lease sends no Task', async () => {
  const resumeTrigger = await suspendTrigger('TaskStatus');
  await scenario.sweepAfter(LEASE_MS);

  await resumeTrigger();

  await expectOneLoggedTask();
});

test('after a timeout, the Task is sent again only once the first cannot commit', async () => {
  scenario.salesforce.failNextRequest(TASK_PATH, 'hang');
  await scenario.runTrigger();

  await scenario.sweepAfter(LATE_COMMIT_WINDOW_MS - 1);
  expect(scenario.tasks).toEqual([]);

  await scenario.sweepAfter(LATE_COMMIT_WINDOW_MS);
  await expectOneLoggedTask();
}, 30_000);

test('Retry during an attempt starts no other', async () => {
  const resumeTrigger = await suspendTrigger('TaskStatus');

  expect(await scenario.retryLog()).toMatchObject({ status: 'queued' });
  await resumeTrigger();

  await expectOneLoggedTask();
});

test('changing the contact during an attempt logs to the new contact only', async () => {
  const resumeTrigger = await suspendTrigger('TaskStatus');

  await scenario.retryLog(OTHER_CONTACT);
  await resumeTrigger();

  expect(scenario.tasks).toMatchObject([{ WhoId: OTHER_CONTACT.id }]);
});
