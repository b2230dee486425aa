import { randomUUID } from 'node:crypto';

import { LIMITS } from '@deckroam/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createRulesEnvironment } from '../test-support/rules-environment';

const MANAGERS = ['owner', 'manager', 'admin'];
const MEMBERS = ['rep', 'teamlessRep', ...MANAGERS];
const EMOJI = '😀';

let rules;
beforeAll(async () => {
  rules = await createRulesEnvironment();
});
afterAll(() => rules.cleanUp());

const createId = (name) => `${name}_${randomUUID()}`;
const createList = (length, item) => Array.from({ length }, () => item);

describe.each([
  'organisations',
  'users',
  'teams',
  'documents',
  'presentations',
  'presentationVersions',
])('no client', (collection) => {
  const record = { orgId: 'org', createdBy: 'owner' };

  test(`creates in ${collection}`, async () => {
    const attemptCreate = (client, name) => client.set(`${collection}/${createId(name)}`, record);

    expect(await rules.listAllowedCallers(attemptCreate)).toEqual([]);
  });

  test.each(['update', 'delete'])(`can %s in ${collection}`, async (method) => {
    const path = `${collection}/org`;
    await rules.seed(path, record);

    expect(await rules.listAllowedCallers((client) => client[method](path, { a: 1 }))).toEqual([]);
  });
});

describe('users', () => {
  test('active users change their own displayName', async () => {
    const attemptRename = (client, name) =>
      client.update(`users/${name}`, { displayName: 'Renamed' });

    expect(await rules.listAllowedCallers(attemptRename)).toEqual([...MEMBERS, 'outsider']);
  });

  test('nobody changes another user’s displayName', async () => {
    const attemptRename = (client) => client.update('users/rep', { displayName: 'Demo Rep' });

    expect(await rules.listAllowedCallers(attemptRename)).toEqual(['rep']);
  });

  test('nobody changes another user’s role', async () => {
    const promote = (client) => client.update('users/rep', { role: 'manager' });

    expect(await rules.listAllowedCallers(promote)).toEqual([]);
  });

  test.each([
    { role: 'rep' },
    { active: false },
    { teamIds: ['team'] },
    { orgId: 'other' },
    { email: 'a@example.com' },
    { invitedAt: 1 },
    { deactivatedAt: 1 },
    { displayName: ' ' },
    { displayName: 1 },
  ])('an administrator cannot give their own record %j', async (change) => {
    const attemptUpdate = (client) => client.update('users/admin', change);

    expect(await rules.isAllowed('admin', attemptUpdate)).toBe(false);
  });
});

test.each([{ role: 'admin' }, { teamIds: ['other'] }])(
  'a rep cannot give their own record %j',
  async (change) => {
    expect(await rules.isAllowed('rep', (client) => client.update('users/rep', change))).toBe(
      false,
    );
  },
);

test('nobody writes an audit event', async () => {
  const attemptWrite = (client, name) =>
    client.set('auditEvents/a', { orgId: 'org', actorId: name });

  expect(await rules.listAllowedCallers(attemptWrite)).toEqual([]);
});

describe('documents', () => {
  async function seedDocument(createdBy) {
    const path = `documents/${createId(createdBy)}`;
    await rules.seed(path, { orgId: 'org', createdBy, title: 'Deck', folder: '', updatedAt: 1 });
    return path;
  }

  test.each([
    ['owner', ['owner']],
    ['rep', []],
    ['stale', []],
    ['inactive', []],
  ])('the title and folder of a document of %s are writable by %j', async (owner, expected) => {
    const path = await seedDocument(owner);
    const change = {
      title: EMOJI.repeat(LIMITS.titleLength),
      folder: EMOJI.repeat(LIMITS.folderLength),
      updatedAt: 2,
    };

    expect(await rules.listAllowedCallers((client) => client.update(path, change))).toEqual(
      expected,
    );
  });

  test.each([
    { status: 'ready' },
    { createdBy: 'manager' },
    { assignedUserIds: ['rep'] },
    { title: '' },
    { folder: EMOJI.repeat(LIMITS.folderLength + 1) },
    { updatedAt: 'now' },
  ])('the owner cannot write %j', async (change) => {
    const path = await seedDocument('owner');

    expect(await rules.isAllowed('owner', (client) => client.update(path, change))).toBe(false);
  });
});

describe('presentationDrafts', () => {
  function createDraft(createdBy, id = createId(createdBy)) {
    const content = { title: '', tags: [], slides: [], personalFields: [], expiresAt: null };
    return { id, orgId: 'org', createdBy, updatedAt: 1, ...content };
  }
  const saveDraft = (client, draft) => client.set(`presentationDrafts/${draft.id}`, draft);

  test('managers create drafts with their own prefix', async () => {
    const attemptCreate = (client, name) => saveDraft(client, createDraft(name));

    expect(await rules.listAllowedCallers(attemptCreate)).toEqual(MANAGERS);
  });

  test('nobody takes an id with another user’s prefix', async () => {
    const attemptCreate = (client, name) => saveDraft(client, createDraft(name, createId('owner')));

    expect(await rules.listAllowedCallers(attemptCreate)).toEqual(['owner']);
  });

  test('only a presentation’s owner drafts it, whatever its prefix', async () => {
    const id = createId('owner');
    await rules.seed(`presentations/${id}`, { orgId: 'org', createdBy: 'admin' });

    const attemptCreate = (client, name) => saveDraft(client, createDraft(name, id));

    expect(await rules.listAllowedCallers(attemptCreate)).toEqual(['admin']);
  });

  test.each([
    ['owner', 'updated', (client, name, id) => saveDraft(client, createDraft(name, id)), ['owner']],
    ['rep', 'updated', (client, name, id) => saveDraft(client, createDraft(name, id)), []],
    ['owner', 'deleted', (client, _, id) => client.delete(`presentationDrafts/${id}`), ['owner']],
    ['stale', 'deleted', (client, _, id) => client.delete(`presentationDrafts/${id}`), []],
  ])('a draft of %s is %s only by a manager who owns it', async (owner, _, write, expected) => {
    const allowedNames = await rules.listAllowedCallers(async (client, name) => {
      const draft = createDraft(owner);
      await rules.seed(`presentationDrafts/${draft.id}`, draft);
      await write(client, name, draft.id);
    });

    expect(allowedNames).toEqual(expected);
  });

  test('deleting an absent draft succeeds for its owner', async () => {
    const attemptDelete = (client) => client.delete('presentationDrafts/owner_absent');

    expect(await rules.listAllowedCallers(attemptDelete)).toEqual(['owner']);
  });

  test('accepts a draft at every limit', async () => {
    const draft = {
      ...createDraft('owner'),
      title: EMOJI.repeat(LIMITS.titleLength),
      tags: createList(LIMITS.tagCount, 'tag'),
      slides: createList(LIMITS.slideCount, {}),
      personalFields: createList(LIMITS.personalFieldCount, {}),
    };

    expect(await rules.isAllowed('owner', (client) => saveDraft(client, draft))).toBe(true);
  });

  test.each([
    ['createdBy', 'manager'],
    ['orgId', 'other'],
    ['title', EMOJI.repeat(LIMITS.titleLength + 1)],
    ['tags', createList(LIMITS.tagCount + 1, 'tag')],
    ['slides', createList(LIMITS.slideCount + 1, {})],
    ['personalFields', createList(LIMITS.personalFieldCount + 1, {})],
    ['personalFields', 'text'],
    ['unknownField', 1],
  ])('refuses an update with an invalid %s', async (field, value) => {
    const draft = createDraft('owner');
    await saveDraft(rules.clients.owner, draft);

    const attemptUpdate = (client) => saveDraft(client, { ...draft, [field]: value });

    expect(await rules.isAllowed('owner', attemptUpdate)).toBe(false);
  });
});

describe('sessions', () => {
  const slideView = { slideId: 'slide', title: 'Welcome', ms: 1 };
  const capture = { key: 'key', value: EMOJI.repeat(LIMITS.captureValueLength), at: 1 };

  function createSession(userId, fields = {}) {
    return {
      id: createId(userId),
      orgId: 'org',
      userId,
      presentationId: 'unassigned',
      presentationVersion: 1,
      presentationTitle: 'Pitch',
      slideCount: 1,
      personalisationId: null,
      personalValues: {},
      skippedSlideIds: [],
      contactRef: null,
      clientName: '',
      clientCompany: '',
      clientEmail: null,
      startedAt: Date.now(),
      endedAt: Date.now(),
      outcome: 'none',
      notes: '',
      slideViews: [slideView],
      lastSlideId: 'slide',
      captures: [],
      crmLogged: false,
      syncState: 'synced',
      ...fields,
    };
  }
  const saveSession = (client, session) => client.set(`sessions/${session.id}`, session);
  const isAccepted = (fields) =>
    rules.isAllowed('rep', (client) => saveSession(client, createSession('rep', fields)));

  test('members create their own, whatever the presentation’s assignment', async () => {
    const attemptCreate = (client, name) => saveSession(client, createSession(name));

    expect(await rules.listAllowedCallers(attemptCreate)).toEqual(MEMBERS);
  });

  test.each(['set', 'delete'])('nobody can %s an existing one', async (method) => {
    const session = createSession('rep');
    await saveSession(rules.clients.rep, session);

    const attemptWrite = (client) => client[method](`sessions/${session.id}`, session);

    expect(await rules.listAllowedCallers(attemptWrite)).toEqual([]);
  });

  test('accepts one at every limit, in characters outside the BMP', async () => {
    const fields = {
      presentationTitle: EMOJI.repeat(LIMITS.titleLength),
      notes: EMOJI.repeat(LIMITS.textLength),
      slideViews: createList(LIMITS.slideCount, slideView),
      captures: createList(LIMITS.captureCount, capture),
    };

    expect(await isAccepted(fields)).toBe(true);
  });

  test('accepts one during which the clock was set back', async () => {
    expect(await isAccepted({ endedAt: 1 })).toBe(true);
  });

  test.each([
    ['id', createId('manager')],
    ['id', createId('representative')],
    ['userId', 'manager'],
    ['orgId', 'other'],
    ['syncState', 'local'],
    ['crmLogged', true],
    ['contactRef', 1],
    ['outcome', 'won'],
    ['clientEmail', 'Client@example.com'],
    ['skippedSlideIds', null],
    ['personalValues', 'text'],
    ['presentationVersion', 0],
    ['startedAt', 'today'],
    ['notes', EMOJI.repeat(LIMITS.textLength + 1)],
    ['slideViews', createList(LIMITS.slideCount + 1, slideView)],
    ['captures', createList(LIMITS.captureCount + 1, {})],
    ['unknownField', 1],
  ])('refuses an invalid %s', async (field, value) => {
    expect(await isAccepted({ [field]: value })).toBe(false);
  });
});
