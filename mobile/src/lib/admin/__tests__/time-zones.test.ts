import { afterEach, expect, test, vi } from 'vitest';

import { searchAssignees } from '@/lib/assignment/assignees';

import { findSupportedTimeZone, getTimeZoneOption, listTimeZones } from '../time-zones';

afterEach(() => vi.restoreAllMocks());

test('lists the pinned zones first, and once', () => {
  const ids = listTimeZones(['Europe/London', 'UTC', 'UTC']).map(({ id }) => id);

  expect(ids.slice(0, 2)).toEqual(['Europe/London', 'UTC']);
  expect(new Set(ids).size).toBe(ids.length);
});

test.each([
  ['mumbai', 'Asia/Kolkata'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['united kingdom', 'Europe/London'],
])('finds the zone of %s', (query, id) => {
  expect(searchAssignees(listTimeZones([]), query)).toContainEqual(expect.objectContaining({ id }));
});

test('describes a deprecated name', () => {
  expect(getTimeZoneOption('Asia/Calcutta').description).toMatch(/^India · .* · UTC\+5:30$/);
});

test('keeps a zone that the phone supports', () => {
  expect(findSupportedTimeZone('Europe/Kyiv')).toBe('Europe/Kyiv');
});

test('substitutes an equivalent for a zone that the phone rejects', () => {
  const { DateTimeFormat } = Intl;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options?.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });

  expect(findSupportedTimeZone('Europe/Kyiv')).toBe('Europe/Kiev');
});
