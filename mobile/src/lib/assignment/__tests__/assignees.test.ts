import { expect, test } from 'vitest';

import {
  countReachedUsers,
  isSameAssignment,
  listAssignees,
  searchAssignees,
  toggleAssignee,
} from '../assignees';

const EMPTY_ASSIGNMENT = { assignedTeamIds: [], assignedUserIds: [] };
const TEAMS = [
  { id: 'south', name: 'South' },
  { id: 'north', name: 'North' },
];
const USERS = [
  { id: 'rep', displayName: 'Demo Rep', email: 'one@example.com', teamIds: ['north', 'south'] },
  { id: 'cafe', displayName: 'Café Rep', email: 'two@example.com', teamIds: ['north'] },
  { id: 'admin', displayName: 'Demo Admin', email: 'three@example.com', teamIds: [] },
];

function listIds(assignees) {
  return assignees.map(({ id }) => id);
}

test('lists teams before users, with assigned ones first and the rest by name', () => {
  const assignees = listAssignees(TEAMS, USERS, { ...EMPTY_ASSIGNMENT, assignedUserIds: ['rep'] });

  expect(listIds(assignees)).toEqual(['north', 'south', 'rep', 'cafe', 'admin']);
});

test('counts the members of each team', () => {
  const teams = listAssignees(TEAMS, USERS, EMPTY_ASSIGNMENT).slice(0, 2);

  expect(teams).toMatchObject([{ memberCount: 2 }, { memberCount: 1 }]);
});

test.each([
  ['REP cafe', ['cafe']],
  ['three@', ['admin']],
  [' nor ', ['north']],
])('searching for %j finds %j', (query, expectedIds) => {
  expect(listIds(searchAssignees(listAssignees(TEAMS, USERS, EMPTY_ASSIGNMENT), query))).toEqual(
    expectedIds,
  );
});

test('counts a user once, however they are reached', () => {
  const assignment = { assignedTeamIds: ['north', 'south'], assignedUserIds: ['rep', 'inactive'] };

  expect(countReachedUsers(assignment, USERS)).toBe(2);
});

test('toggling a selected assignee removes only that one', () => {
  const assignment = { assignedTeamIds: ['north', 'south'], assignedUserIds: ['rep'] };

  expect(toggleAssignee(assignment, { kind: 'team', id: 'north' })).toEqual({
    assignedTeamIds: ['south'],
    assignedUserIds: ['rep'],
  });
});

test('the order of ids does not distinguish two assignments', () => {
  const first = { ...EMPTY_ASSIGNMENT, assignedUserIds: ['rep', 'admin'] };
  const second = { ...EMPTY_ASSIGNMENT, assignedUserIds: ['admin', 'rep'] };

  expect(isSameAssignment(first, second)).toBe(true);
});
