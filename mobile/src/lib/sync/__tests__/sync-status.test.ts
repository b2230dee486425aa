import { expect, test } from 'vitest';

import { getSyncStatus } from '../sync-status';

const PENDING = { status: 'pending' };
const FAILED = { status: 'failed' };

test.each([
  ['synced', 'an empty queue', {}],
  ['pending', 'a pending item', { items: [PENDING] }],
  ['failed', 'a failed item', { items: [PENDING, FAILED] }],
  ['failed', 'a refused pull', { errorCode: 'permission-denied' }],
  ['syncing', 'a running pass', { isSyncing: true, items: [PENDING] }],
  ['offline', 'no connection', { isConnected: false, isSyncing: true }],
  ['offline', 'a backend timeout', { errorCode: 'timeout' }],
])('is %s with %s', (expectedState, _description, conditions) => {
  const { isConnected = true, isSyncing = false, errorCode = null, items = [] } = conditions;

  expect(getSyncStatus(isConnected, { isSyncing, errorCode }, items).state).toBe(expectedState);
});

test('counts pending and failed items separately', () => {
  const activity = { isSyncing: false, errorCode: null };

  expect(getSyncStatus(true, activity, [PENDING, FAILED, PENDING])).toMatchObject({
    pendingCount: 2,
    failedCount: 1,
  });
});
