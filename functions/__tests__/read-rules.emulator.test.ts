import {
  createActiveUsersQuery,
  createAuditEventsQuery,
  createDocumentsQuery,
  createDraftsQuery,
  createEmailSendsQuery,
  createPresentationsQuery,
  createSessionsQuery,
  createTeamsQuery,
  createUsersByEmailQuery,
  createUsersQuery,
  createVersionsQuery,
  LIMITS,
} from '@deckroam/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createRulesEnvironment, USERS } from '../test-support/rules-environment';

const MANAGERS = ['owner', 'manager', 'admin'];
const MEMBERS = ['rep', 'teamlessRep', ...MANAGERS];

const unassigned = { orgId: 'org', createdBy: 'owner', assignedTeamIds: [], assignedUserIds: [] };
const teamAssigned = { ...unassigned, assignedTeamIds: ['team'] };
const userAssigned = { ...unassigned, assignedUserIds: ['teamlessRep'] };

/** Each record, and the callers who can read it. */
const RECORDS = [
  ['organisations/org', { id: 'org' }, MEMBERS],
  ['teams/team', { orgId: 'org' }, MEMBERS],
  ['users/stale', USERS.stale, [...MEMBERS, 'stale']],
  ['users/inactive', USERS.inactive, [...MEMBERS, 'inactive']],
  ['documents/none', unassigned, MANAGERS],
  ['documents/team', teamAssigned, ['rep', ...MANAGERS]],
  ['documents/user', userAssigned, ['teamlessRep', ...MANAGERS]],
  ['presentations/none', { ...unassigned, status: 'published' }, MANAGERS],
  ['presentations/team', { ...teamAssigned, status: 'published' }, ['rep', ...MANAGERS]],
  ['presentations/user', { ...userAssigned, status: 'published' }, ['teamlessRep', ...MANAGERS]],
  ['presentations/archived', { ...teamAssigned, status: 'archived' }, MANAGERS],
  ['presentationVersions/team_1', { orgId: 'org', presentationId: 'team' }, MANAGERS],
  ['presentationVersions/archived_1', { orgId: 'org', presentationId: 'archived' }, MANAGERS],
  ['presentationDrafts/owner_a', { orgId: 'org', createdBy: 'owner' }, ['owner']],
  ['presentationDrafts/stale_a', { orgId: 'org', createdBy: 'stale' }, []],
  ['sessions/rep_a', { orgId: 'org', userId: 'rep', startedAt: 1 }, ['rep', ...MANAGERS]],
  ['sessions/inactive_a', { orgId: 'org', userId: 'inactive', startedAt: 1 }, MANAGERS],
  ['auditEvents/a', { orgId: 'org', createdAt: 1 }, ['admin']],
  ['crmConnections/org', { orgId: 'org' }, []],
  ['mediaCollections/org/deletionMarks/a', { orgId: 'org' }, []],
  ['mediaUsages/org/storedFiles/a', { orgId: 'org' }, []],
];

let rules;
beforeAll(async () => {
  rules = await createRulesEnvironment();
  for (const [path, data] of RECORDS) await rules.seed(path, data);
});
afterAll(() => rules.cleanUp());

test.each(RECORDS)('%s is readable only by its readers', async (path, _data, expected) => {
  expect(await rules.listAllowedCallers((client) => client.get(path))).toEqual(expected);
});

test('a rep can no longer read a document once it is unassigned', async () => {
  const path = 'documents/withdrawn';
  const readDocument = (client) => client.get(path);
  await rules.seed(path, teamAssigned);
  expect(await rules.isAllowed('rep', readDocument)).toBe(true);

  await rules.seed(path, unassigned);

  expect(await rules.isAllowed('rep', readDocument)).toBe(false);
});

test.each([
  ['sessions/rep_absent', ['rep']],
  ['presentationDrafts/owner_absent', ['owner']],
  ['documents/absent', [...MEMBERS, 'outsider']],
  ['presentations/absent', [...MEMBERS, 'outsider']],
])('the absence of %s is readable by %j', async (path, expected) => {
  expect(await rules.listAllowedCallers((client) => client.get(path))).toEqual(expected);
});

describe.each([
  createActiveUsersQuery,
  createDocumentsQuery,
  createDraftsQuery,
  createPresentationsQuery,
  createSessionsQuery,
  createEmailSendsQuery,
  createTeamsQuery,
  createUsersQuery,
])('$name', (createQuery) => {
  test('passes for every member of the organisation and nobody else', async () => {
    const allowedNames = await rules.listAllowedCallers((client, name) =>
      client.queryIds(createQuery({ ...(USERS[name] ?? USERS.rep), orgId: 'org' })),
    );

    expect(allowedNames).toEqual(MEMBERS);
  });
});

describe.each([createDocumentsQuery, createPresentationsQuery])('$name', (createQuery) => {
  test.each([
    ['rep', ['team']],
    ['teamlessRep', ['user']],
  ])('returns to %s only %j', async (name, expected) => {
    expect(await rules.clients[name].queryIds(createQuery(USERS[name]))).toEqual(expected);
  });

  test('passes for a rep in the maximum number of teams', async () => {
    const teamIds = Array.from({ length: LIMITS.teamsPerUser - 1 }, (_, index) => `team-${index}`);
    const user = { ...USERS.rep, teamIds: [...teamIds, 'team'] };
    await rules.seed('users/rep', user);

    expect(await rules.clients.rep.queryIds(createQuery(user))).toEqual(['team']);
  });

  test.each([{ role: 'manager' }, { teamIds: ['team'] }, { id: 'rep' }])(
    'is denied to a rep who builds it with %j',
    async (change) => {
      const query = createQuery({ ...USERS.teamlessRep, ...change });

      expect(await rules.isAllowed('teamlessRep', (client) => client.queryIds(query))).toBe(false);
    },
  );
});

test.each([
  ['drafts', createDraftsQuery(USERS.owner), ['owner']],
  ['sessions', createSessionsQuery(USERS.rep), ['rep', ...MANAGERS]],
])('one user’s %s are listable only by their readers', async (_name, query, expected) => {
  expect(await rules.listAllowedCallers((client) => client.queryIds(query))).toEqual(expected);
});

test.each(['none', 'archived'])(
  'only managers list the versions of presentations/%s',
  async (id) => {
    const query = createVersionsQuery(USERS.owner, id);

    expect(await rules.listAllowedCallers((client) => client.queryIds(query))).toEqual(MANAGERS);
  },
);

test('only an administrator of the organisation lists its audit events', async () => {
  const query = createAuditEventsQuery(USERS.admin);

  expect(await rules.listAllowedCallers((client) => client.queryIds(query))).toEqual(['admin']);
});

describe('createUsersByEmailQuery', () => {
  const query = createUsersByEmailQuery(USERS.admin, [USERS.rep.email, USERS.outsider.email]);

  test('passes for every member of the organisation and nobody else', async () => {
    expect(await rules.listAllowedCallers((client) => client.queryIds(query))).toEqual(MEMBERS);
  });

  test('returns no user of another organisation', async () => {
    expect(await rules.clients.admin.queryIds(query)).toEqual(['rep']);
  });

  test('is denied without its organisation filter', async () => {
    const unscopedQuery = { ...query, allOf: query.allOf.filter(([field]) => field !== 'orgId') };

    expect(await rules.listAllowedCallers((client) => client.queryIds(unscopedQuery))).toEqual([]);
  });
});
