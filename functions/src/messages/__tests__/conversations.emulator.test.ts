import { getDirectConversationId } from '@deckroam/domain';
import { beforeEach, describe, expect, test } from 'vitest';

import { createMessage, getUnreadCount } from '../../../test-support/messages';
import { createId, createTestServer, matchFailure } from '../../../test-support/test-server';
import { numberMessages } from '../number-messages';

let server, manager, rep;
beforeEach(async () => {
  server = await createTestServer();
  manager = server.manager;
  rep = await server.addUser({ role: 'rep' });
});

const ensureConversation = async (caller, input) =>
  (await server.call(caller, 'ensureConversation', input)).conversation;
const ensureDirect = (caller, userId) => ensureConversation(caller, { kind: 'direct', userId });

describe('a direct conversation', () => {
  test('is the same for two people who start it at once', async () => {
    const [first, second] = await Promise.all([
      ensureDirect(manager, rep.id),
      ensureDirect(rep, manager.id),
    ]);

    expect(first).toEqual(second);
    expect(first.id).toBe(getDirectConversationId(rep.id, manager.id));
    expect(first.memberIds.toSorted()).toEqual([manager.id, rep.id].toSorted());
  });

  test('keeps its messages when it is ensured again', async () => {
    const { id } = await ensureDirect(manager, rep.id);
    await createMessage(server, manager, id);
    await numberMessages(server.context, id);

    expect(await ensureDirect(rep, manager.id)).toMatchObject({ messageCount: 1 });
  });

  test.each([
    ['an unknown user', async () => ({ id: 'absent' })],
    ['a deactivated user', () => server.addUser({ role: 'rep', active: false })],
    ['a user of another organisation', async () => (await createTestServer()).manager],
  ])('is refused with %s', async (_name, getUser) => {
    await expect(ensureDirect(rep, (await getUser()).id)).rejects.toMatchObject(
      matchFailure('conversation-user-unavailable'),
    );
  });

  test('is refused with oneself', async () => {
    await expect(ensureDirect(rep, rep.id)).rejects.toMatchObject(matchFailure('invalid-input'));
  });

  test.each(['updateGroup', 'leaveGroup'])('refuses %s', async (name) => {
    const { id } = await ensureDirect(manager, rep.id);
    const input = { conversationId: id, addedUserIds: [server.admin.id] };

    await expect(server.call(rep, name, input)).rejects.toMatchObject(matchFailure('not-found'));
  });
});

describe('a group', () => {
  let input, conversationId;
  beforeEach(async () => {
    conversationId = createId(manager);
    input = { kind: 'group', conversationId, title: 'Bid', memberIds: [rep.id, rep.id] };
    await ensureConversation(manager, input);
  });

  const getGroup = () => server.getRecord('conversations', conversationId);
  const leaveGroup = (caller) => server.call(caller, 'leaveGroup', { conversationId });
  const updateGroup = (caller, fields) =>
    server.call(caller, 'updateGroup', { conversationId, addedUserIds: [], ...fields });

  test('holds its creator and each member once', async () => {
    expect(await getGroup()).toMatchObject({ title: 'Bid', memberIds: [manager.id, rep.id] });
  });

  test.each([
    ['a deactivated user', () => server.addUser({ role: 'rep', active: false })],
    ['a user of another organisation', async () => (await createTestServer()).manager],
  ])('is created without %s', async (_name, getUser) => {
    const memberIds = [rep.id, (await getUser()).id];

    const group = await ensureConversation(manager, {
      ...input,
      conversationId: createId(manager),
      memberIds,
    });

    expect(group.memberIds).toEqual([manager.id, rep.id]);
  });

  test('cannot take the id of a direct conversation', async () => {
    const directId = getDirectConversationId(manager.id, rep.id);

    await expect(
      ensureConversation(manager, { ...input, conversationId: directId }),
    ).rejects.toMatchObject(matchFailure('invalid-input'));
  });

  test('does not regain a member who left when it is ensured again', async () => {
    await leaveGroup(rep);

    expect((await ensureConversation(manager, input)).memberIds).toEqual([manager.id]);
  });

  test('is not returned to its creator after they left', async () => {
    await leaveGroup(manager);

    await expect(ensureConversation(manager, input)).rejects.toMatchObject(
      matchFailure('conversation-not-member'),
    );
  });

  test('can be left twice', async () => {
    await leaveGroup(rep);
    await leaveGroup(rep);

    expect((await getGroup()).memberIds).toEqual([manager.id]);
  });

  test('is renamed by any member', async () => {
    await updateGroup(rep, { title: ' Tender ' });

    expect((await getGroup()).title).toBe('Tender');
  });

  test('keeps its title when a member is added', async () => {
    await updateGroup(rep, { addedUserIds: [server.admin.id] });

    expect(await getGroup()).toMatchObject({
      title: 'Bid',
      memberIds: [manager.id, rep.id, server.admin.id],
    });
  });

  test('refuses an administrator who adds themselves', async () => {
    await expect(
      updateGroup(server.admin, { addedUserIds: [server.admin.id] }),
    ).rejects.toMatchObject(matchFailure('conversation-not-member'));
  });

  test('refuses to add a deactivated user', async () => {
    const user = await server.addUser({ role: 'rep', active: false });

    await expect(updateGroup(rep, { addedUserIds: [user.id] })).rejects.toMatchObject(
      matchFailure('conversation-user-unavailable'),
    );
  });

  test('marks its history as read only for a joining member', async () => {
    await createMessage(server, manager, conversationId);
    await numberMessages(server.context, conversationId);

    await updateGroup(manager, { addedUserIds: [server.admin.id, rep.id] });

    expect(await getUnreadCount(server, server.admin, conversationId)).toBe(0);
    expect(await getUnreadCount(server, rep, conversationId)).toBe(1);
  });
});
