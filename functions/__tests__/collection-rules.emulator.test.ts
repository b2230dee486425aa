import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createRulesEnvironment } from '../test-support/rules-environment';

const MANAGERS = ['owner', 'manager', 'admin'];
const MEMBERS = ['rep', 'teamlessRep', ...MANAGERS];

/** A record of `owner`'s, under every field name that the rules read as ownership. */
const ID = 'owner_record';
const RECORD = {
  id: ID,
  orgId: 'org',
  createdBy: 'owner',
  userId: 'owner',
  ownerId: 'owner',
  senderId: 'owner',
  memberIds: ['owner'],
  assignedUserIds: [],
  assignedTeamIds: [],
  status: 'published',
  teamId: null,
  presentationId: ID,
  conversationId: ID,
};

/** The callers who can read `RECORD`, for each collection that has a `match` block. */
const READERS = {
  auditEvents: ['admin'],
  conversations: ['owner'],
  crmLogRequests: MANAGERS,
  devices: ['admin'],
  documents: MANAGERS,
  emailActivities: MANAGERS,
  emailSends: MANAGERS,
  messages: ['owner'],
  // `ID` is no caller's orgId.
  organisations: [],
  personalisations: MANAGERS,
  presentationDrafts: ['owner'],
  presentations: MANAGERS,
  presentationVersions: MANAGERS,
  readMarkers: ['owner'],
  scriptErrors: ['owner'],
  sessions: MANAGERS,
  teams: MEMBERS,
  userActivities: [],
  users: MEMBERS,
};

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(([, name]) => name);
}

function listRuleCollections() {
  const text = readFileSync(resolve(import.meta.dirname, '../../firestore.rules'), 'utf8');
  return listMatches(text, /match \/(\w+)\//g).filter((name) => name !== 'databases');
}

function listServerCollections() {
  const directory = resolve(import.meta.dirname, '../src');
  return readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith('.ts') && !path.includes('__tests__'))
    .flatMap((path) =>
      listMatches(readFileSync(join(directory, path), 'utf8'), /\.(?:collection|doc)\(['`](\w+)/g),
    );
}

const collections = [...new Set([...listRuleCollections(), ...listServerCollections()])].sort();

let rules;
beforeAll(async () => {
  rules = await createRulesEnvironment();
  for (const collection of collections) await rules.seed(`${collection}/${ID}`, RECORD);
});
afterAll(() => rules.cleanUp());

test('READERS lists every collection of firestore.rules', () => {
  expect(Object.keys(READERS).sort()).toEqual(listRuleCollections().sort());
});

test('the server-only collections are found in the source', () => {
  expect(collections).toEqual(expect.arrayContaining(['signInCodes', 'crmConnections']));
});

// The callers include another organisation's administrator, every role and a signed-out client.
describe.each(collections)('%s', (collection) => {
  const path = `${collection}/${ID}`;

  test('is read only by its readers', async () => {
    const allowedNames = await rules.listAllowedCallers((client) => client.get(path));

    expect(allowedNames).toEqual(READERS[collection] ?? []);
  });

  test('takes no record of arbitrary fields', async () => {
    const attemptCreate = (client, name) =>
      client.set(`${collection}/${name}_new`, { ...RECORD, createdBy: name, userId: name });

    expect(await rules.listAllowedCallers(attemptCreate)).toEqual([]);
  });

  test('takes no update of arbitrary fields', async () => {
    const attemptUpdate = (client) => client.update(path, { role: 'admin' });

    expect(await rules.listAllowedCallers(attemptUpdate)).toEqual([]);
  });

  test('loses no record to a client, except a draft to its owner', async () => {
    const allowedNames = await rules.listAllowedCallers(async (client) => {
      await client.delete(path);
      await rules.seed(path, RECORD);
    });

    expect(allowedNames).toEqual(collection === 'presentationDrafts' ? ['owner'] : []);
  });
});
