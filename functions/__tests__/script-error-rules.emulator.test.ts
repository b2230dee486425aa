import { randomUUID } from 'node:crypto';

import { createScriptErrorsQuery, LIMITS } from '@deckroam/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createRulesEnvironment, USERS } from '../test-support/rules-environment';

let rules;
beforeAll(async () => {
  rules = await createRulesEnvironment();
  await rules.seed('presentations/deck', { orgId: 'org', createdBy: 'owner' });
});
afterAll(() => rules.cleanUp());

function createRecord(fields = {}) {
  return {
    id: `rep_${randomUUID()}`,
    orgId: 'org',
    userId: 'rep',
    sessionId: 'rep_session',
    presentationId: 'deck',
    presentationVersion: 1,
    slideId: 'slide-1',
    slideTitle: 'Calculator',
    message: 'total is not defined',
    occurredAt: 1,
    ...fields,
  };
}

const setRecord = (record) => (client) => client.set(`scriptErrors/${record.id}`, record);

test('only the user that a record names creates it', async () => {
  const attemptCreate = (client) => setRecord(createRecord())(client);

  expect(await rules.listAllowedCallers(attemptCreate)).toEqual(['rep']);
});

test('accepts a message at the limit', async () => {
  const record = createRecord({ message: '😀'.repeat(LIMITS.scriptErrorLength) });

  expect(await rules.isAllowed('rep', setRecord(record))).toBe(true);
});

test.each([
  ['a message past the limit', { message: '😀'.repeat(LIMITS.scriptErrorLength + 1) }],
  ['an unknown field', { company: 'Example Foods' }],
  ['another organisation', { orgId: 'other' }],
  ['an id without the caller’s prefix', { id: 'owner_1' }],
])('refuses %s', async (_, fields) => {
  expect(await rules.isAllowed('rep', setRecord(createRecord(fields)))).toBe(false);
});

test.each(['update', 'delete'])('nobody can %s a record', async (method) => {
  const record = createRecord();
  const path = `scriptErrors/${record.id}`;
  await rules.seed(path, record);

  const attemptChange = (client) => client[method](path, { message: 'changed' });

  expect(await rules.listAllowedCallers(attemptChange)).toEqual([]);
});

test('only the presentation’s owner lists its errors', async () => {
  const query = createScriptErrorsQuery(USERS.owner, 'deck');

  expect(await rules.listAllowedCallers((client) => client.queryIds(query))).toEqual(['owner']);
});
