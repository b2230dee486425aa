import {
  createDevicesQuery,
  failureReasonSchema,
  MAXIMUM_CLOCK_SKEW_MS,
  MAXIMUM_DEVICE_FAILURE_COUNT,
} from '@deckroam/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createDevice } from '../test-support/device-builder';
import { createRulesEnvironment, USERS } from '../test-support/rules-environment';

const EXCESSIVE_SKEW_MS = 2 * MAXIMUM_CLOCK_SKEW_MS;

let rules;
beforeAll(async () => {
  rules = await createRulesEnvironment();
});
afterAll(() => rules.cleanUp());

const setDevice = (device) => (client) => client.set(`devices/${device.id}`, device);
const setActivity = (lastSyncedAt) => (client) =>
  client.set('userActivities/rep', { id: 'rep', orgId: 'org', lastSyncedAt });

async function seedDevice() {
  const device = createDevice(USERS.rep);
  await rules.seed(`devices/${device.id}`, device);
  return device;
}

test('only its user creates a device', async () => {
  const attemptCreate = (client) => setDevice(createDevice(USERS.rep))(client);

  expect(await rules.listAllowedCallers(attemptCreate)).toEqual(['rep']);
});

test('only its user replaces a device, whichever user the new record names', async () => {
  const { id } = await seedDevice();
  const attemptReplacement = (client, name) =>
    setDevice(createDevice(USERS[name] ?? USERS.rep, { id }))(client);

  expect(await rules.listAllowedCallers(attemptReplacement)).toEqual(['rep']);
});

test('only an administrator of the organisation reads a device', async () => {
  const { id } = await seedDevice();

  expect(await rules.listAllowedCallers((client) => client.get(`devices/${id}`))).toEqual([
    'admin',
  ]);
});

test.each(['all', 'not-ready', 'failed'])('only an administrator lists %s', async (filter) => {
  const query = createDevicesQuery(USERS.admin, filter);

  expect(await rules.listAllowedCallers((client) => client.queryIds(query))).toEqual(['admin']);
});

test('accepts a device with every failure reason and the most failures', async () => {
  const time = Date.now();
  const failure = {
    source: 'sync',
    errorCode: 'internal',
    occurrenceCount: 1,
    lastOccurredAt: time,
  };
  const device = createDevice(USERS.rep, {
    failures: Array(MAXIMUM_DEVICE_FAILURE_COUNT).fill(failure),
    lastFailureTimes: Object.fromEntries(failureReasonSchema.options.map((name) => [name, time])),
  });

  expect(await rules.isAllowed('rep', setDevice(device))).toBe(true);
});

test.each([
  ['another organisation', { orgId: 'other' }],
  ['a fast clock', { reportedAt: Date.now() + EXCESSIVE_SKEW_MS, lastSyncedAt: null }],
  ['a slow clock', { reportedAt: Date.now() - EXCESSIVE_SKEW_MS }],
  ['a future sync', { lastSyncedAt: Date.now() + EXCESSIVE_SKEW_MS }],
  ['a future failure', { lastFailureTimes: { media: Date.now() + EXCESSIVE_SKEW_MS } }],
  [
    'too many failures',
    { failures: Array(MAXIMUM_DEVICE_FAILURE_COUNT + 1).fill({ lastOccurredAt: 1 }) },
  ],
  ['an unknown field', { title: 'Subject' }],
])('denies a device with %s', async (_name, fields) => {
  expect(await rules.isAllowed('rep', setDevice(createDevice(USERS.rep, fields)))).toBe(false);
});

test('only its user writes an activity', async () => {
  expect(await rules.listAllowedCallers(setActivity(Date.now()))).toEqual(['rep']);
});

test('denies a future activity', async () => {
  expect(await rules.isAllowed('rep', setActivity(Date.now() + EXCESSIVE_SKEW_MS))).toBe(false);
});
