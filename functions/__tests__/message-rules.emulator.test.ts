import { randomUUID } from 'node:crypto';

import {
  createConversationsQuery,
  createEmptyConversation,
  createMessagesQuery,
  createReadMarkersQuery,
  getDirectConversationId,
  getReadMarkerId,
  LIMITS,
} from '@deckroam/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createRulesEnvironment, USERS } from '../test-support/rules-environment';

const MEMBERS = ['rep', 'teamlessRep'];
/** The last three are listed, but are not active users of the organisation with a valid token. */
const MEMBER_IDS = [...MEMBERS, 'outsider', 'stale', 'inactive'];

function createConversation(id, fields) {
  const defaults = { orgId: 'org', kind: 'group', title: '', teamId: null, memberIds: MEMBER_IDS };
  return createEmptyConversation({ id, ...defaults, ...fields }, 1);
}

const GROUP = createConversation('rep_group');
/** `teamlessRep` has left the team, and the trigger has not run yet. */
const TEAM = {
  ...createConversation('team_team', { kind: 'team', teamId: 'team' }),
  lastMessageAt: 2,
};
const LEFT_GROUP = createConversation('rep_left', { memberIds: ['manager'] });

let rules;
beforeAll(async () => {
  rules = await createRulesEnvironment();
  for (const conversation of [GROUP, TEAM, LEFT_GROUP]) {
    await rules.seed(`conversations/${conversation.id}`, conversation);
  }
});
afterAll(() => rules.cleanUp());

function createAttachments(length, fields = {}) {
  const attachmentIds = Array.from({ length }, (_, index) => `item-${index}`);
  const attachments = attachmentIds.map((id) => ({ kind: 'document', id, title: id, ...fields }));
  return { attachmentIds, attachments };
}

function createMessage(senderId, fields = {}) {
  return {
    id: `${senderId}_${randomUUID()}`,
    orgId: 'org',
    conversationId: GROUP.id,
    senderId,
    text: 'Hello',
    ...createAttachments(0),
    sentAt: 1,
    sequence: null,
    state: 'sent',
    ...fields,
  };
}

const saveMessage = (client, message) => client.set(`messages/${message.id}`, message);
const isAccepted = (fields) =>
  rules.isAllowed('rep', (client) => saveMessage(client, createMessage('rep', fields)));
const listReaders = (path) => rules.listAllowedCallers((client) => client.get(path));
const listQueriers = (query) => rules.listAllowedCallers((client) => client.queryIds(query));

async function seedMessage(fields = {}) {
  const message = createMessage('rep', fields);
  await rules.seed(`messages/${message.id}`, message);
  return { message, path: `messages/${message.id}` };
}

describe('conversations', () => {
  test('only members read one, which excludes the administrator', async () => {
    expect(await listReaders(`conversations/${GROUP.id}`)).toEqual(MEMBERS);
  });

  test('the list holds the user’s conversations, newest first', async () => {
    const ids = await rules.clients.rep.queryIds(createConversationsQuery(USERS.rep));

    expect(ids).toEqual([TEAM.id, GROUP.id]);
  });

  test('nobody else runs a user’s list query', async () => {
    expect(await listQueriers(createConversationsQuery(USERS.rep))).toEqual(['rep']);
  });

  test('only its two users learn that a direct conversation is absent', async () => {
    const id = getDirectConversationId('rep', 'manager');

    expect(await listReaders(`conversations/${id}`)).toEqual(['rep', 'manager']);
  });

  test.each([
    [
      'creates',
      (client, name) => client.set(`conversations/${name}_a`, createConversation(`${name}_a`)),
    ],
    ['joins', (client, name) => client.update(`conversations/${GROUP.id}`, { memberIds: [name] })],
    ['deletes', (client) => client.delete(`conversations/${GROUP.id}`)],
  ])('no client %s one', async (_name, operation) => {
    expect(await rules.listAllowedCallers(operation)).toEqual([]);
  });
});

describe('reading messages', () => {
  test('only members read a message, which excludes the administrator', async () => {
    expect(await listReaders((await seedMessage()).path)).toEqual(MEMBERS);
  });

  test('only members query a thread, which excludes the administrator', async () => {
    expect(await listQueriers(createMessagesQuery(USERS.rep, GROUP.id))).toEqual(MEMBERS);
  });

  test('removal from a team denies its thread at once', async () => {
    expect(await listQueriers(createMessagesQuery(USERS.rep, TEAM.id))).toEqual(['rep']);
  });

  test('nobody queries all of the organisation’s messages', async () => {
    const query = { collection: 'messages', allOf: [['orgId', '==', 'org']] };

    expect(await listQueriers(query)).toEqual([]);
  });

  test('a sender reads their message back after leaving', async () => {
    const { path } = await seedMessage({ conversationId: LEFT_GROUP.id });

    expect(await listReaders(path)).toEqual(['rep', 'manager']);
  });

  test('only its sender reads an absent message', async () => {
    expect(await listReaders('messages/rep_absent')).toEqual(['rep']);
  });
});

describe('writing messages', () => {
  test('only members send', async () => {
    const attemptSend = (client, name) => saveMessage(client, createMessage(name));

    expect(await rules.listAllowedCallers(attemptSend)).toEqual(MEMBERS);
  });

  test('removal from a team denies sending at once', async () => {
    const attemptSend = (client, name) =>
      saveMessage(client, createMessage(name, { conversationId: TEAM.id }));

    expect(await rules.listAllowedCallers(attemptSend)).toEqual(['rep']);
  });

  test.each([
    ['the longest text', { text: '🌞'.repeat(LIMITS.textLength) }],
    ['an attachment without text', { text: '', ...createAttachments(1) }],
    ['the most attachments', createAttachments(LIMITS.attachmentCount)],
    [
      'the most attachments for a team',
      { ...createAttachments(LIMITS.attachmentCount), conversationId: TEAM.id },
    ],
  ])('accepts %s', async (_name, fields) => {
    expect(await isAccepted(fields)).toBe(true);
  });

  test.each([
    ['another sender', { senderId: 'teamlessRep' }],
    ['another user’s id prefix', { id: 'teamlessRep_a' }],
    ['another organisation', { orgId: 'other' }],
    ['an absent conversation', { conversationId: 'absent' }],
    ['a sequence', { sequence: 1 }],
    ['the state queued', { state: 'queued' }],
    ['blank text', { text: ' \n' }],
    ['text over the limit', { text: 'a'.repeat(2 * LIMITS.textLength + 1) }],
    ['too many attachments', createAttachments(LIMITS.attachmentCount + 1)],
    ['an unknown attachment kind', createAttachments(1, { kind: 'session' })],
    ['an attachment title that is not text', createAttachments(1, { title: 1 })],
    ['attachmentIds without attachments', { attachmentIds: ['a'] }],
    ['a sentAt that no Date holds', { sentAt: Number.MAX_SAFE_INTEGER }],
    ['an unknown field', { isPinned: true }],
  ])('refuses %s', async (_name, fields) => {
    expect(await isAccepted(fields)).toBe(false);
  });

  test.each([
    ['overwrites', (client, { message }) => saveMessage(client, message)],
    ['edits', (client, { path }) => client.update(path, { text: 'Edited' })],
    ['deletes', (client, { path }) => client.delete(path)],
  ])('nobody %s a message', async (_name, operation) => {
    const seeded = await seedMessage();

    expect(await rules.listAllowedCallers((client) => operation(client, seeded))).toEqual([]);
  });
});

describe('read markers', () => {
  const id = getReadMarkerId('rep', GROUP.id);
  const path = `readMarkers/${id}`;
  const marker = { id, orgId: 'org', userId: 'rep', conversationId: GROUP.id, readCount: 1 };
  beforeAll(() => rules.seed(path, marker));

  test('only the reader creates one', async () => {
    const created = { ...marker, id: getReadMarkerId('rep', TEAM.id), conversationId: TEAM.id };
    const attemptCreate = (client) => client.set(`readMarkers/${created.id}`, created);

    expect(await rules.listAllowedCallers(attemptCreate)).toEqual(['rep']);
  });

  test('only the reader updates one, whichever userId it states', async () => {
    const attemptUpdate = (client, name) =>
      client.set(path, { ...marker, userId: name, readCount: 2 });

    expect(await rules.listAllowedCallers(attemptUpdate)).toEqual(['rep']);
  });

  test('only the reader reads one', async () => {
    expect(await listReaders(path)).toEqual(['rep']);
  });

  test('only the reader queries them', async () => {
    expect(await listQueriers(createReadMarkersQuery(USERS.rep))).toEqual(['rep']);
  });

  test.each([{ readCount: -1 }, { conversationId: 'other' }, { extra: 1 }])(
    'refuses %j',
    async (fields) => {
      const attemptSave = (client) => client.set(path, { ...marker, ...fields });

      expect(await rules.isAllowed('rep', attemptSave)).toBe(false);
    },
  );
});
