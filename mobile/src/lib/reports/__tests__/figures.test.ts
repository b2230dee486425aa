import { listDays } from '@deckroam/domain';
import { expect, test } from 'vitest';

import { resolveRange } from '../date-range';
import { createDayBars } from '../day-bars';
import { compareCounts, compareShares } from '../figures';
import { createTimeFormatter } from '../record-rows';

test.each([
  ['Last 30 days', '2028-03-02', '2028-03-31'],
  ['Last month', '2028-02-01', '2028-02-29'],
  ['This quarter', '2028-01-01', '2028-03-31'],
] as const)('on 31 March 2028, "%s" is from %s to %s', (preset, fromDay, toDay) => {
  expect(resolveRange(preset, '2028-03-31')).toEqual({ fromDay, toDay });
});

test('groups days into weeks that end on the last day when they do not fit', () => {
  const days = listDays({ fromDay: '2027-01-01', toDay: '2027-01-09' });

  expect(
    createDayBars(
      days.map((day) => ({ day, sessionCount: 1 })),
      8,
    ),
  ).toEqual([
    { fromDay: '2027-01-01', toDay: '2027-01-02', sessionCount: 2 },
    { fromDay: '2027-01-03', toDay: '2027-01-09', sessionCount: 7 },
  ]);
});

test.each([
  [15, 10, { direction: 'up', label: '50%' }],
  [999, 1000, { direction: 'down', label: '<1%' }],
  [3, 0, { direction: 'up', label: '3' }],
  [0, 0, { direction: 'none', label: 'No change' }],
])('compares the count %i with %i', (count, previousCount, expected) => {
  expect(compareCounts(count, previousCount)).toEqual(expected);
});

test('compares shares in percentage points', () => {
  expect(compareShares(0.4, 0.5)).toEqual({ direction: 'down', label: '10 points' });
});

test('gives no change of share when the previous period has none', () => {
  expect(compareShares(0.4, null)).toBeNull();
});

test('formats the first minutes of a day in the given time zone', () => {
  const formatTime = createTimeFormatter('Asia/Kolkata');

  expect(formatTime(Date.parse('2027-01-09T18:35Z'))).toBe('2027-01-10 00:05');
});

test('labels a time as UTC when the phone lacks the time zone', () => {
  const formatTime = createTimeFormatter('Mars/Olympus_Mons');

  expect(formatTime(Date.parse('2027-01-09T18:35Z'))).toBe('2027-01-09 18:35 UTC');
});
