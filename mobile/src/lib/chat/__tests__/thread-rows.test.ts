import { DAY_MS, MINUTE_MS } from '@deckroam/domain';
import { expect, test } from 'vitest';

import { createThreadRows } from '../thread-rows';

const NOON = new Date(2027, 0, 10, 12).getTime();

function createRows(overrides, firstUnreadId = null) {
  const messages = overrides.map((fields, index) => ({
    id: `message-${index}`,
    senderId: 'rep',
    sentAt: NOON,
    status: 'sent',
    ...fields,
  }));
  return createThreadRows(messages, 'rep', firstUnreadId);
}

test('the first message of each day starts a day', () => {
  const rows = createRows([{}, {}, { sentAt: NOON + DAY_MS }]);
  expect(rows.map((row) => row.startsDay)).toEqual([true, false, true]);
});

test('another sender starts a group', () => {
  const rows = createRows([{}, {}, { senderId: 'manager' }]);
  expect(rows.map((row) => row.startsGroup)).toEqual([true, false, true]);
});

test('an interval over five minutes starts a group', () => {
  const rows = createRows([0, 5, 11].map((minutes) => ({ sentAt: NOON + minutes * MINUTE_MS })));
  expect(rows.map((row) => row.startsGroup)).toEqual([true, false, true]);
});

test('the first unread message starts a group', () => {
  const [, row] = createRows([{}, {}], 'message-1');
  expect(row).toMatchObject({ startsUnread: true, startsGroup: true });
});

test('each failed message and the last queued one show a status', () => {
  const statuses = ['sent', 'failed', 'failed', 'queued', 'queued'];
  const rows = createRows(statuses.map((status) => ({ status })));
  expect(rows.map((row) => row.showsStatus)).toEqual([false, true, true, false, true]);
});

test('a received message shows no status', () => {
  expect(createRows([{ senderId: 'manager' }])[0].showsStatus).toBe(false);
});
