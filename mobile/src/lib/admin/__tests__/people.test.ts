import { expect, test } from 'vitest';

import { filterPeople, isLastAdministrator, listPeople, listRecipients } from '../people';

function createPeople(...users) {
  const defaults = {
    email: '',
    role: 'rep',
    teamIds: [],
    active: true,
    invitedAt: null,
    deletedAt: null,
  };
  return listPeople(
    users.map((user) => ({ ...defaults, displayName: user.id, ...user })),
    [],
  );
}

const listIds = (people) => people.map(({ id }) => id);

test.each([
  ['all', ['active', 'deactivated', 'invited']],
  ['active', ['active']],
  ['invited', ['invited']],
  ['deactivated', ['deactivated', 'deleted']],
])('filters by %s', (filter, expectedIds) => {
  const people = createPeople(
    { id: 'invited', invitedAt: 1 },
    { id: 'deleted', active: false, deletedAt: 1 },
    { id: 'deactivated', active: false },
    { id: 'active' },
  );

  expect(listIds(filterPeople(people, filter))).toEqual(expectedIds);
});

test.each([
  [{}, false],
  [{ invitedAt: 1 }, true],
  [{ active: false }, true],
])('with a second administrator %j, isLastAdministrator is %s', (fields, expected) => {
  const people = createPeople({ id: 'a', role: 'admin' }, { id: 'b', role: 'admin', ...fields });

  expect(isLastAdministrator(people[0], people)).toBe(expected);
});

test.each([
  [true, ['manager']],
  [false, ['manager', 'rep']],
])('lists the recipients when hasContent is %s', (hasContent, expectedIds) => {
  const people = createPeople(
    { id: 'owner', role: 'manager' },
    { id: 'invited', role: 'manager', invitedAt: 1 },
    { id: 'manager', role: 'manager' },
    { id: 'rep' },
  );

  expect(listIds(listRecipients(people, 'owner', hasContent))).toEqual(expectedIds);
});
