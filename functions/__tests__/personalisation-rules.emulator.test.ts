import { randomUUID } from 'node:crypto';

import { LIMITS } from '@deckroam/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createRulesEnvironment } from '../test-support/rules-environment';

const MANAGERS = ['owner', 'manager', 'admin'];
const LONGEST_TEXT = '😀'.repeat(LIMITS.personalValueLength);

let rules;
beforeAll(async () => {
  rules = await createRulesEnvironment();
});
afterAll(() => rules.cleanUp());

function createRecord(userId, fields = {}) {
  return {
    id: `${userId}_${randomUUID()}`,
    orgId: 'org',
    userId,
    presentationId: 'unassigned',
    contactRef: 'phone:1',
    clientName: 'Sample Client',
    clientCompany: 'Example Foods',
    clientEmail: 'client@example.com',
    values: { company: 'Example Foods' },
    skippedSlideIds: ['slide-2'],
    createdAt: 1,
    ...fields,
  };
}

const getPath = ({ id }) => `personalisations/${id}`;
const saveRecord = (client, record) => client.set(getPath(record), record);
const isAccepted = (fields) =>
  rules.isAllowed('rep', (client) => saveRecord(client, createRecord('rep', fields)));
const createValues = (length) =>
  Object.fromEntries(Array.from({ length }, (_, index) => [`key_${index}`, LONGEST_TEXT]));

test('active members of the organisation create their own', async () => {
  const attemptCreate = (client, name) => saveRecord(client, createRecord(name));

  expect(await rules.listAllowedCallers(attemptCreate)).toEqual([
    'rep',
    'teamlessRep',
    ...MANAGERS,
  ]);
});

test('nobody creates one for another user', async () => {
  const attemptCreate = (client) => saveRecord(client, createRecord('rep'));

  expect(await rules.listAllowedCallers(attemptCreate)).toEqual(['rep']);
});

test.each(['set', 'update', 'delete'])('nobody can %s an existing one', async (method) => {
  const record = createRecord('rep');
  await saveRecord(rules.clients.rep, record);

  const attemptWrite = (client) =>
    client[method](getPath(record), { ...record, clientName: 'Other' });

  expect(await rules.listAllowedCallers(attemptWrite)).toEqual([]);
});

test('its user and the organisation’s managers read it', async () => {
  const record = createRecord('rep');
  await saveRecord(rules.clients.rep, record);

  const attemptRead = (client) => client.get(getPath(record));

  expect(await rules.listAllowedCallers(attemptRead)).toEqual(['rep', ...MANAGERS]);
});

test('only the user whom its id names reads an absent one', async () => {
  const attemptRead = (client) => client.get(getPath(createRecord('rep')));

  expect(await rules.listAllowedCallers(attemptRead)).toEqual(['rep']);
});

test('accepts one at every limit', async () => {
  const values = createValues(LIMITS.personalFieldCount);

  expect(await isAccepted({ clientName: LONGEST_TEXT, clientCompany: LONGEST_TEXT, values })).toBe(
    true,
  );
});

test.each([
  ['id', 'manager_1'],
  ['userId', 'manager'],
  ['orgId', 'other'],
  ['contactRef', 1],
  ['clientName', `${LONGEST_TEXT}x`],
  ['clientEmail', 'Client@example.com'],
  ['values', []],
  ['values', createValues(LIMITS.personalFieldCount + 1)],
  ['skippedSlideIds', null],
  ['createdAt', 'today'],
  ['unknownField', 1],
])('refuses an invalid %s', async (field, value) => {
  expect(await isAccepted({ [field]: value })).toBe(false);
});
