import { expect, test } from 'vitest';

import { createDocumentsQuery, createPresentationsQuery } from '../queries';

const rep = { id: 'rep', orgId: 'organisation', role: 'rep', teamIds: ['team'] };

test('limits a rep to published presentations that are assigned to them or their teams', () => {
  expect(createPresentationsQuery(rep)).toEqual({
    collection: 'presentations',
    allOf: [
      ['orgId', '==', 'organisation'],
      ['status', '==', 'published'],
    ],
    anyOf: [
      ['assignedUserIds', 'array-contains', 'rep'],
      ['assignedTeamIds', 'array-contains-any', ['team']],
    ],
  });
});

test('omits the team filter for a rep without teams', () => {
  expect(createDocumentsQuery({ ...rep, teamIds: [] }).anyOf).toEqual([
    ['assignedUserIds', 'array-contains', 'rep'],
  ]);
});

test.each(['manager', 'admin'])('filters only by organisation for the role %s', (role) => {
  expect(createPresentationsQuery({ ...rep, role })).toEqual({
    collection: 'presentations',
    allOf: [['orgId', '==', 'organisation']],
  });
});
