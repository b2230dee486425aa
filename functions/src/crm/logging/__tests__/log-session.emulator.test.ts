import { connectOrganisation } from '@deckroam/dev/salesforce/connect-organisation';
import { CONNECTED_USER_ID } from '@deckroam/dev/salesforce/org-data';
import { DAY_MS } from '@deckroam/domain';
import { beforeEach, describe, expect, test } from 'vitest';

import { CONTACT, createCrmLogScenario } from '../../../../test-support/crm-log-scenario';
import { getLogJobs, MAXIMUM_ATTEMPT_COUNT } from '../log-jobs';
import { MAXIMUM_RETRY_DELAY_MS, RECONNECTION_POLL_MS } from '../record-outcome';

let scenario;
let data;
beforeEach(async () => {
  scenario = await createCrmLogScenario();
  data = scenario.salesforce.data;
});

function setAttemptCount(attemptCount) {
  return getLogJobs(scenario.server.context.firestore)
    .doc(scenario.sessionId)
    .update({ attemptCount });
}

test('creates a completed Task on the contact, owned by the rep', async () => {
  await scenario.runTrigger();

  expect(scenario.tasks).toMatchObject([
    {
      WhoId: CONTACT.id,
      OwnerId: scenario.salesforceUser.Id,
      Status: 'Completed',
      ActivityDate: '2026-07-01',
      Description: expect.stringContaining('Asked for a quote.'),
    },
  ]);
});

test('marks the request and the Session as logged', async () => {
  await scenario.runTrigger();

  const taskId = scenario.tasks[0].Id;
  expect(await scenario.getRequest()).toMatchObject({ status: 'logged', taskId });
  expect(await scenario.getSession()).toMatchObject({ crmLogged: true });
});

test('the stand-in’s page shows the notes as text', async () => {
  await scenario.server.updateRecord('sessions', scenario.sessionId, { notes: '<b>Call</b>' });
  await scenario.runTrigger();

  const page = await fetch(`http://127.0.0.1:${scenario.salesforce.port}/`);

  expect(await page.text()).toContain('&lt;b&gt;Call&lt;/b&gt;');
});

describe('the connected user owns the Task when the rep’s user', () => {
  test.each([
    ['has another address', { Email: 'other@example.com' }],
    ['is inactive', { IsActive: false }],
    ['is a portal user', { UserType: 'CspLitePortal' }],
  ])('%s', async (_, fields) => {
    Object.assign(scenario.salesforceUser, fields);

    await scenario.runTrigger();

    expect(scenario.tasks).toMatchObject([{ OwnerId: CONNECTED_USER_ID }]);
  });

  test('shares its address with another', async () => {
    data.records.User.push({ ...scenario.salesforceUser, Id: '005000000000098AAA' });

    await scenario.runTrigger();

    expect(scenario.tasks).toMatchObject([{ OwnerId: CONNECTED_USER_ID }]);
  });

  test('is refused as its owner', async () => {
    data.faults.ownerErrorCode = 'INACTIVE_OWNER_OR_USER';

    await scenario.runTrigger();

    expect(scenario.tasks).toMatchObject([{ OwnerId: CONNECTED_USER_ID }]);
  });
});

test('uses the first closed status when there is no Completed', async () => {
  data.records.TaskStatus = [
    { Id: '1', ApiName: 'Open', IsClosed: false, SortOrder: '1' },
    { Id: '2', ApiName: 'Abandoned', IsClosed: true, SortOrder: '3' },
    { Id: '3', ApiName: 'Done', IsClosed: true, SortOrder: '2' },
  ];

  await scenario.runTrigger();

  expect(scenario.tasks).toMatchObject([{ Status: 'Done' }]);
});

test('refreshes an expired session', async () => {
  scenario.salesforce.expireSessions();

  await scenario.runTrigger();

  expect(await scenario.getRequest()).toMatchObject({ status: 'logged' });
});

describe('fails without another attempt', () => {
  const updateSession = (fields) =>
    scenario.server.updateRecord('sessions', scenario.sessionId, fields);

  test.each([
    ['a deleted contact', () => data.records.Contact.shift(), 'crm-contact-missing'],
    ['no closed status', () => data.records.TaskStatus.splice(0), 'crm-status-missing'],
    ['a malformed Session', () => updateSession({ captures: [1] }), 'invalid-input'],
    ['a startedAt past every date', () => updateSession({ startedAt: 9e15 }), 'invalid-input'],
    [
      'a disconnected organisation',
      () => scenario.server.call(scenario.server.admin, 'disconnectCrm', {}),
      'crm-not-connected',
    ],
  ])('for %s', async (_, injectFault, errorCode) => {
    await injectFault();

    await scenario.runTrigger();

    expect(await scenario.getRequest()).toMatchObject({ status: 'failed', errorCode });
  });

  test('for a validation rule, with its message', async () => {
    data.faults.validationMessage = 'Choose a call result.';

    await scenario.runTrigger();
    data.faults = {};
    await scenario.sweepAfter(DAY_MS);

    expect(await scenario.getRequest()).toMatchObject({
      status: 'failed',
      errorCode: 'crm-refused',
      errorDetail: 'Choose a call result.',
    });
    expect(await scenario.getSession()).toMatchObject({ crmLogged: false });
  });
});

describe('retries', () => {
  const ROW_LOCK = { status: 400, body: [{ errorCode: 'UNABLE_TO_LOCK_ROW', message: 'locked' }] };

  test.each([
    ['the API limit', '/sobjects/Task', 'limit-exceeded', 'crm-limit-reached'],
    ['a locked row', '/sobjects/Task', ROW_LOCK, 'crm-unavailable'],
    ['maintenance', '/query', 'maintenance', 'crm-unavailable'],
  ])('after %s', async (_, pathPart, fault, errorCode) => {
    scenario.salesforce.failNextRequest(pathPart, fault);

    await scenario.runTrigger();
    expect(await scenario.getRequest()).toMatchObject({ status: 'queued', errorCode });

    await scenario.sweepAfter(60_000);
    expect(await scenario.getRequest()).toMatchObject({ status: 'logged', errorCode: null });
  });

  test('with a doubling delay', async () => {
    data.faults.isApiLimitReached = true;
    await scenario.runTrigger();
    await scenario.sweepAfter(60_000);

    await scenario.sweepAfter(119_999);
    expect(data.apiRequestCount).toBe(2);
    await scenario.sweepAfter(1);
    expect(data.apiRequestCount).toBe(3);
  });

  test('until the last attempt fails', async () => {
    data.faults.isApiLimitReached = true;
    await scenario.runTrigger();
    await setAttemptCount(MAXIMUM_ATTEMPT_COUNT - 1);

    await scenario.sweepAfter(MAXIMUM_RETRY_DELAY_MS);

    expect(await scenario.getRequest()).toMatchObject({
      status: 'failed',
      errorCode: 'crm-limit-reached',
    });
  });

  test('until the last attempt crashes', async () => {
    scenario.salesforce.failNextRequest('/query', 'maintenance');
    await scenario.runTrigger();
    await setAttemptCount(MAXIMUM_ATTEMPT_COUNT);

    await scenario.sweepAfter(MAXIMUM_RETRY_DELAY_MS);

    expect(await scenario.getRequest()).toMatchObject({ status: 'failed', errorCode: 'internal' });
  });

  test('for as long as reconnection is needed', async () => {
    scenario.salesforce.revokeGrants();
    await scenario.runTrigger();
    await setAttemptCount(MAXIMUM_ATTEMPT_COUNT - 1);

    await scenario.sweepAfter(RECONNECTION_POLL_MS);

    expect(await scenario.getRequest()).toMatchObject({
      status: 'queued',
      errorCode: 'crm-reconnect-needed',
    });
  });

  test('without consuming quota while reconnection is needed', async () => {
    const quota = scenario.server.context.firestore.doc(`crmQuotas/${scenario.rep.id}`);
    scenario.salesforce.revokeGrants();
    await scenario.runTrigger();
    const expectedQuota = (await quota.get()).data();

    await scenario.sweepAfter(RECONNECTION_POLL_MS);

    expect((await quota.get()).data()).toEqual(expectedQuota);
  });

  test('after reconnection', async () => {
    scenario.salesforce.revokeGrants();
    await scenario.runTrigger();
    await connectOrganisation(scenario.server.context, scenario.server.admin);

    await scenario.sweepAfter(RECONNECTION_POLL_MS);

    expect(await scenario.getRequest()).toMatchObject({ status: 'logged' });
  });
});
