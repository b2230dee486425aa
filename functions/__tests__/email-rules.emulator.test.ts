import { randomUUID } from 'node:crypto';

import { LIMITS, QUEUED_EMAIL_STATE } from '@deckroam/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createRulesEnvironment } from '../test-support/rules-environment';

const MANAGERS = ['owner', 'manager', 'admin'];

let rules;
beforeAll(async () => {
  rules = await createRulesEnvironment();
});
afterAll(() => rules.cleanUp());

function createItems(length) {
  const itemIds = Array.from({ length }, (_, index) => `item-${index}`);
  return { itemIds, items: itemIds.map((id) => ({ kind: 'document', id })) };
}

function createSend(userId, fields = {}) {
  return {
    id: `${userId}_${randomUUID()}`,
    orgId: 'org',
    userId,
    ownerId: userId,
    to: 'client@example.com',
    toName: '',
    subject: 'Subject',
    body: '',
    ...createItems(1),
    sessionId: null,
    trackingToken: randomUUID(),
    linkLifetimeDays: 1,
    notifiesOnView: true,
    createdAt: 1,
    ...QUEUED_EMAIL_STATE,
    ...fields,
  };
}

const saveSend = (client, send) => client.set(`emailSends/${send.id}`, send);
const isAccepted = (fields) =>
  rules.isAllowed('rep', (client) => saveSend(client, createSend('rep', fields)));

async function seedRecord(collection, fields = {}) {
  const record = createSend('rep', fields);
  const path = `${collection}/${record.id}`;
  await rules.seed(`emailSends/${record.id}`, record);
  await rules.seed(path, record);
  return { path, record };
}

test('active members of the organisation create their own sends', async () => {
  const attemptCreate = (client, name) => saveSend(client, createSend(name));

  expect(await rules.listAllowedCallers(attemptCreate)).toEqual([
    'rep',
    'teamlessRep',
    ...MANAGERS,
  ]);
});

test('nobody creates a send for another user', async () => {
  const attemptCreate = (client) => saveSend(client, createSend('rep'));

  expect(await rules.listAllowedCallers(attemptCreate)).toEqual(['rep']);
});

test.each([
  { id: `manager_${randomUUID()}` },
  { orgId: 'other' },
  { ownerId: 'manager' },
  { status: 'sent' },
  { opens: 1 },
  { errorCode: 'internal' },
  { errorDetail: '' },
  { sentAt: 1 },
  { firstOpenedAt: 1 },
  { linkExpiresAt: 1 },
  { linkRevokedAt: 1 },
  { trackingToken: 'short' },
  { to: 'Client@example.com' },
  { linkLifetimeDays: 0 },
  { items: [], itemIds: [] },
  { itemIds: [] },
  { unknownField: 1 },
])('refuses a send with %j', async (fields) => {
  expect(await isAccepted(fields)).toBe(false);
});

test.each([
  ['emailSubjectLength', (length) => ({ subject: '😀'.repeat(length) })],
  ['textLength', (length) => ({ body: '😀'.repeat(length) })],
  ['personalValueLength', (length) => ({ toName: '😀'.repeat(length) })],
  ['emailItemCount', createItems],
  ['linkLifetimeDays', (linkLifetimeDays) => ({ linkLifetimeDays })],
])('the rules agree with LIMITS.%s', async (name, createFields) => {
  expect(await isAccepted(createFields(LIMITS[name]))).toBe(true);
  expect(await isAccepted(createFields(LIMITS[name] + 1))).toBe(false);
});

test.for(['emailSends', 'emailActivities'])(
  'the owner and managers read %s',
  async (collection) => {
    const { path } = await seedRecord(collection);

    expect(await rules.listAllowedCallers((client) => client.get(path))).toEqual([
      'rep',
      ...MANAGERS,
    ]);
  },
);

test.for(['emailSends', 'emailActivities'])(
  'the new owner reads %s in place of the sender after a transfer',
  async (collection) => {
    const { path } = await seedRecord(collection, { ownerId: 'teamlessRep' });

    expect(await rules.listAllowedCallers((client) => client.get(path))).toEqual([
      'teamlessRep',
      ...MANAGERS,
    ]);
  },
);

test.each([
  ['update', 'emailSends'],
  ['delete', 'emailSends'],
  ['update', 'emailActivities'],
  ['delete', 'emailActivities'],
])('nobody can %s a record of %s', async (method, collection) => {
  const { path } = await seedRecord(collection);

  const attemptWrite = (client) => client[method](path, { status: 'opened', opens: 1 });

  expect(await rules.listAllowedCallers(attemptWrite)).toEqual([]);
});

test('nobody creates an activity', async () => {
  const record = createSend('rep');

  const attemptCreate = (client) => client.set(`emailActivities/${record.id}`, record);

  expect(await rules.listAllowedCallers(attemptCreate)).toEqual([]);
});
