import { randomUUID } from 'node:crypto';

import { QUEUED_CRM_LOG_STATE } from '@deckroam/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createRulesEnvironment } from '../test-support/rules-environment';

let rules;
beforeAll(async () => {
  rules = await createRulesEnvironment();
});
afterAll(() => rules.cleanUp());

/** Stores a Session of `rep`, and returns a request for it. */
async function prepareRequest(fields = {}) {
  const id = `rep_${randomUUID()}`;
  await rules.seed(`sessions/${id}`, { id, orgId: 'org', userId: 'rep', crmLogged: false });
  return {
    id,
    orgId: 'org',
    userId: 'rep',
    contactId: '003000000000001AAA',
    contactName: 'Sample Client',
    timeZone: 'Europe/London',
    createdAt: 1,
    ...QUEUED_CRM_LOG_STATE,
    ...fields,
  };
}

async function seedRequest() {
  const request = await prepareRequest();
  const path = `crmLogRequests/${request.id}`;
  await rules.seed(path, request);
  return { request, path };
}

const setRequest = (request) => (client) => client.set(`crmLogRequests/${request.id}`, request);

test('only the Session’s user creates its request', async () => {
  const attemptCreate = async (client, userId) =>
    setRequest(await prepareRequest({ userId }))(client);

  expect(await rules.listAllowedCallers(attemptCreate)).toEqual(['rep']);
});

test.each([
  ['a Session that does not exist', { id: 'rep_absent' }],
  ['the status logged', { status: 'logged' }],
  ['a taskId', { taskId: '00T000000000001AAA' }],
  ['an errorDetail', { errorDetail: 'text' }],
  ['an id that is not a Contact’s', { contactId: '001000000000001AAA' }],
  ['a contactId with trailing text', { contactId: "003000000000001AAA'" }],
  ['a createdAt that is not a safe integer', { createdAt: 2 ** 60 }],
  ['another organisation', { orgId: 'other' }],
  ['an unknown field', { ownerId: 'a' }],
])('refuses %s', async (_, fields) => {
  expect(await rules.isAllowed('rep', setRequest(await prepareRequest(fields)))).toBe(false);
});

test.each(['set', 'update', 'delete'])('nobody can %s an existing request', async (method) => {
  const { request, path } = await seedRequest();

  expect(await rules.listAllowedCallers((client) => client[method](path, request))).toEqual([]);
});

test('its user and the managers read a request', async () => {
  const { path } = await seedRequest();

  const callers = await rules.listAllowedCallers((client) => client.get(path));

  expect(callers).toEqual(['rep', 'owner', 'manager', 'admin']);
});

test('only the user that an id names reads an absent request', async () => {
  const attemptRead = (client) => client.get('crmLogRequests/rep_absent');

  expect(await rules.listAllowedCallers(attemptRead)).toEqual(['rep']);
});

test('nobody can set crmLogged', async () => {
  const { id } = await prepareRequest();

  const attemptUpdate = (client) => client.update(`sessions/${id}`, { crmLogged: true });

  expect(await rules.listAllowedCallers(attemptUpdate)).toEqual([]);
});
