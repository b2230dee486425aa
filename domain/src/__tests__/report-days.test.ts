import { expect, test } from 'vitest';

import { createDayFormatter, getPreviousRange } from '../report-days';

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
