import { DAY_MS } from '@deckroam/domain';
import { expect, test } from 'vitest';

import { getDailyCount } from '../daily-count';

const QUOTA = { day: 1, sendCount: 7 };

test('keeps the count until the end of the UTC day', () => {
  expect(getDailyCount(QUOTA, 'sendCount', 2 * DAY_MS - 1)).toEqual({ day: 1, count: 7 });
});

test('resets the count on the next UTC day', () => {
  expect(getDailyCount(QUOTA, 'sendCount', 2 * DAY_MS)).toEqual({ day: 2, count: 0 });
});

test('counts 0 without a quota record', () => {
  expect(getDailyCount(undefined, 'sendCount', DAY_MS)).toEqual({ day: 1, count: 0 });
});
