import { expect, test } from 'vitest';

import { createDayFormatter, getPreviousRange } from '../report-days';
import {
  calculateAverageDwellMs,
  calculateOpenRate,
  calculatePositiveShare,
} from '../report-calculations';

test('the open rate leaves out bounces', () => {
  expect(calculateOpenRate({ sent: 1, delivered: 2, opened: 1, bounced: 6 })).toBe(0.25);
});

test('there is no open rate when nothing was sent', () => {
  expect(calculateOpenRate({ sent: 0, delivered: 0, opened: 0, bounced: 1 })).toBeNull();
});

test('the positive share leaves out the outcome none', () => {
  expect(calculatePositiveShare({ positive: 2, neutral: 1, negative: 1, none: 6 })).toBe(0.5);
});

test('the average dwell divides by the viewing Sessions', () => {
  expect(calculateAverageDwellMs({ totalMs: 9000, sessionCount: 3 })).toBe(3000);
});

test('the previous range has the same length and ends on the day before', () => {
  expect(getPreviousRange({ fromDay: '2028-03-01', toDay: '2028-03-07' })).toEqual({
    fromDay: '2028-02-23',
    toDay: '2028-02-29',
  });
});

test.each([
  ['2026-03-28T23:59:59Z', '2026-03-28'],
  ['2026-03-29T22:59:59Z', '2026-03-29'],
  ['2026-03-29T23:00:00Z', '2026-03-30'],
])('%s is on %s in London, around a change of offset', (time, expectedDay) => {
  expect(createDayFormatter('Europe/London')(Date.parse(time))).toBe(expectedDay);
});
