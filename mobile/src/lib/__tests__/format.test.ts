import { expect, test } from 'vitest';

import {
  formatAge,
  formatFileSize,
  formatCount,
  formatDayAndTime,
  formatDuration,
} from '../format';

const CURRENT_TIME = new Date(2027, 2, 10, 0, 30).getTime();

test.each([
  [0, '0 slides'],
  [1, '1 slide'],
  [2, '2 slides'],
])('formats the count %i as %s', (count, expected) => {
  expect(formatCount(count, 'slide')).toBe(expected);
});

test.each([
  [1, '1 KB'],
  [1000 * 1024, '1.0 MB'],
  [200 * 1024 ** 2, '200 MB'],
  [1.5 * 1024 ** 3, '1.5 GB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [59_600, '1:00'],
  [3_665_000, '1:01:05'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  ['Today, 00:05', new Date(2027, 2, 10, 0, 5)],
  ['Yesterday, 23:55', new Date(2027, 2, 9, 23, 55)],
  ['8 Mar, 14:00', new Date(2027, 2, 8, 14)],
  ['31 Dec 2026, 09:00', new Date(2026, 11, 31, 9)],
])('formats a time as %s', (expected, date) => {
  expect(formatDayAndTime(date.getTime(), CURRENT_TIME)).toBe(expected);
});

test.each([
  [-5, 'just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [24 * 60, '1 day ago'],
])('formats an age of %i minutes as %s', (minuteCount, expected) => {
  expect(formatAge(CURRENT_TIME - minuteCount * 60_000, CURRENT_TIME)).toBe(expected);
});
