import { expect, test } from 'vitest';

import { searchAssignees } from '@/lib/assignment/assignees';

import { getTimeZoneOption, listTimeZones } from '../time-zones';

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
