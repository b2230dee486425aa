import { beforeEach, expect, test } from 'vitest';

import { createMessage } from '../../../test-support/messages';
import { createTestServer } from '../../../test-support/test-server';
import { numberMessages } from '../number-messages';

let server, manager, admin, conversationId;
beforeEach(async () => {
  server = await createTestServer();
  ({ manager, admin } = server);
  const input = { kind: 'direct', userId: admin.id };
  conversationId = (await server.call(manager, 'ensureConversation', input)).conversation.id;
});

const runTrigger = () => numberMessages(server.context, conversationId);
const getConversation = () => server.getRecord('conversations', conversationId);
const listSequences = (messages) =>
  Promise.all(messages.map(async ({ id }) => (await server.getRecord('messages', id)).sequence));

async function createMessages(senders) {
  const messages = [];
  for (const sender of senders) messages.push(await createMessage(server, sender, conversationId));
  return messages;
}

test('the first trigger to run numbers all waiting messages in order of arrival', async () => {
  const messages = await createMessages([manager, admin, manager, admin, manager, admin]);

  await runTrigger();

  expect(await listSequences(messages)).toEqual([1, 2, 3, 4, 5, 6]);
});

test('a later message continues the sequence', async () => {
  await createMessages([manager, admin]);
  await runTrigger();
  const messages = await createMessages([admin]);

  await runTrigger();

  expect(await listSequences(messages)).toEqual([3]);
});

test('replaces the phone’s time with the time of arrival', async () => {
  const [{ id, createTime }] = await createMessages([manager]);

  await runTrigger();

  expect((await server.getRecord('messages', id)).sentAt).toBe(createTime);
});

test('summarises the messages in the conversation', async () => {
  const [, , { id, createTime }] = await createMessages([manager, admin, manager]);

  await runTrigger();

  expect(await getConversation()).toMatchObject({
    lastMessage: { id, senderId: manager.id, preview: 'Hello' },
    lastMessageAt: createTime,
    messageCount: 3,
    sentCounts: { [manager.id]: 2, [admin.id]: 1 },
  });
});

test('a repeated trigger changes nothing', async () => {
  await createMessages([manager]);
  await runTrigger();
  const expected = await getConversation();

  await runTrigger();

  expect(await getConversation()).toEqual(expected);
});

test('concurrent triggers count each message once', async () => {
  const messages = await createMessages([manager, admin, manager]);

  await Promise.all(messages.map(runTrigger));

  expect(await listSequences(messages)).toEqual([1, 2, 3]);
  expect((await getConversation()).messageCount).toBe(3);
});
