import { expect, test } from 'vitest';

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
