import { beforeEach, expect, test } from 'vitest';

import {
  CONTACT,
  createCrmLogScenario,
  OTHER_CONTACT,
} from '../../../../test-support/crm-log-scenario';
import { createTestServer, matchFailure } from '../../../../test-support/test-server';

let scenario;
beforeEach(async () => {
  scenario = await createCrmLogScenario();
});

test.each([
  ['failed', { validationMessage: 'Choose a call result.' }],
  ['waiting', { isApiLimitReached: true }],
])('logs a %s request at once', async (_, faults) => {
  scenario.salesforce.data.faults = faults;
  await scenario.runTrigger();
  scenario.salesforce.data.faults = {};

  expect(await scenario.retryLog()).toMatchObject({ status: 'logged', errorDetail: null });
});

test('logs to another contact after the first was deleted', async () => {
  scenario.salesforce.data.records.Contact.shift();
  await scenario.runTrigger();

  const request = await scenario.retryLog(OTHER_CONTACT);

  expect(request).toMatchObject({ status: 'logged', contactName: OTHER_CONTACT.name });
  expect(scenario.tasks).toMatchObject([{ WhoId: OTHER_CONTACT.id }]);
});

test('refuses another contact while a Task may exist', async () => {
  scenario.salesforce.failNextRequest('/sobjects/Task', 'lost-response');
  await scenario.runTrigger();

  await expect(scenario.retryLog(OTHER_CONTACT)).rejects.toMatchObject(
    matchFailure('crm-outcome-unknown'),
  );
});

test('changes nothing once the request is logged', async () => {
  await scenario.runTrigger();

  const request = await scenario.retryLog(OTHER_CONTACT);

  expect(request).toMatchObject({ status: 'logged', contactId: CONTACT.id });
  expect(scenario.tasks).toHaveLength(1);
});

test('refuses an administrator who does not own the request', async () => {
  const { server, sessionId } = scenario;

  await expect(server.call(server.admin, 'retryCrmLog', { sessionId })).rejects.toMatchObject(
    matchFailure('not-owner'),
  );
});

test('reports another organisation’s request as missing', async () => {
  const { call, admin } = await createTestServer();

  await expect(call(admin, 'retryCrmLog', { sessionId: scenario.sessionId })).rejects.toMatchObject(
    matchFailure('not-found'),
  );
});
