import { LIMITS } from '@deckroam/domain';
import { expect, test } from 'vitest';

import { advanceTime, runBackgroundWork, runSyncPass } from '@/lib/__tests__/fixtures';
import { NUMBERING_TIMEOUT_MS } from '@/lib/chat/thread-cache';
import { FIRST_RETRY_DELAY_MS } from '@/lib/sync/sync-scheduler';

import {
  createRange,
  listMessages,
  listSequences,
  listStatuses,
  sendText,
  signInToGroup,
} from './chat-scenario';

const SEND = 'backend.setRecord messages';

test('lists a message and empties the composer before storage or the network answers', async () => {
  const { chat, groupId, faults } = await signInToGroup();
  faults.hang('keyValueStore');

  void sendText(chat, groupId, 'Hello');

  expect(listStatuses(chat, groupId)).toEqual(['Hello: queued']);
  expect(chat.drafts.get(groupId).text).toBe('');
});

test('a storage failure returns the text to the composer, ahead of newer typing', async () => {
  const { chat, groupId, faults, rep } = await signInToGroup();
  faults.reject(`keyValueStore.setItem users/${rep.id}/queue/`, 'storage-full');

  const sending = sendText(chat, groupId, 'Hello');
  void chat.drafts.update(groupId, { text: 'again' });

  await expect(sending).rejects.toMatchObject({ code: 'storage-full' });
  expect(chat.drafts.get(groupId).text).toBe('Hello\nagain');
  expect(listMessages(chat, groupId)).toEqual([]);
});

test('the draft survives a kill before its message is durable', async () => {
  const { chat, groupId, faults, rep, restartChat } = await signInToGroup();
  faults.hang(`keyValueStore.setItem users/${rep.id}/queue/`);
  void sendText(chat, groupId, 'Hello');
  await runBackgroundWork();

  expect((await restartChat()).drafts.get(groupId).text).toBe('Hello');
});

test('the draft does not return after a kill once its message is durable', async () => {
  const { chat, groupId, faults, rep, restartChat, setConnected } = await signInToGroup();
  await setConnected(false);
  faults.hang(`keyValueStore.removeItem users/${rep.id}/chat/drafts/`, { count: 1 });
  void sendText(chat, groupId, 'Hello');
  await runBackgroundWork();

  const restarted = await restartChat();

  expect(restarted.drafts.get(groupId).text).toBe('');
  expect(listStatuses(restarted, groupId)).toEqual(['Hello: queued']);
});

test('a double tap sends one message', async () => {
  const { chat, groupId, listServerTexts } = await signInToGroup();

  await Promise.all([sendText(chat, groupId, 'Hello'), chat.sendMessage(groupId)]);
  await runBackgroundWork();

  expect(listServerTexts()).toEqual(['Hello']);
});

test('a blank draft sends nothing', async () => {
  const { chat, groupId } = await signInToGroup();

  await sendText(chat, groupId, ' \n');

  expect(listMessages(chat, groupId)).toEqual([]);
});

test('refuses text over the limit, and keeps it', async () => {
  const { chat, groupId } = await signInToGroup();
  const text = 'a'.repeat(LIMITS.textLength + 1);

  await expect(sendText(chat, groupId, text)).rejects.toMatchObject({ code: 'invalid-input' });

  expect(chat.drafts.get(groupId).text).toBe(text);
});

test('opening a direct conversation creates and lists nothing', async () => {
  const { chat, server, manager, directId, listRows } = await signInToGroup();

  expect(chat.openDirect(manager.id)).toBe(directId);
  await runBackgroundWork();

  expect(server.getRecord('conversations', directId)).toBeNull();
  expect(listRows()).toHaveLength(1);
});

test('offline messages of a new conversation go in order after a restart', async () => {
  const { chat, manager, setConnected, restartChat, listRows } = await signInToGroup();
  await setConnected(false);
  const id = chat.openDirect(manager.id);
  await sendText(chat, id, 'One');
  await sendText(chat, id, 'Two');
  const restarted = await restartChat();
  expect(listRows(restarted)[0].newestMessage).toMatchObject({ preview: 'Two', status: 'queued' });

  await setConnected(true);

  expect(listStatuses(restarted, id)).toEqual(['One: sent', 'Two: sent']);
  expect(listSequences(restarted, id)).toEqual([1, 2]);
});

test('a group made offline reaches the server without a message', async () => {
  const { chat, server, manager, setConnected } = await signInToGroup();
  await setConnected(false);
  const id = chat.createGroup('Launch', [manager.id]);

  await setConnected(true);

  expect(server.getRecord('conversations', id)).toMatchObject({ title: 'Launch' });
});

test.each([SEND, 'backend.call ensureConversation'])(
  'a lost reply to %s sends each message once',
  async (operationName) => {
    const { chat, manager, faults, listServerTexts } = await signInToGroup();
    faults.loseReply(operationName, { count: 1 });
    const id = chat.openDirect(manager.id);

    await sendText(chat, id, 'One');
    await advanceTime(FIRST_RETRY_DELAY_MS + 500);

    expect(listServerTexts()).toEqual(['One']);
    expect(listStatuses(chat, id)).toEqual(['One: sent']);
    expect(chat.outbox.store.getState()).toEqual([]);
  },
);

test('a message waits for an earlier one that is pending after an internal error', async () => {
  const { chat, groupId, faults, setConnected, listServerTexts } = await signInToGroup();
  await setConnected(false);
  await sendText(chat, groupId, 'One');
  await sendText(chat, groupId, 'Two');
  faults.reject(SEND, 'internal', { count: 1 });

  await setConnected(true);
  expect(listServerTexts()).toEqual([]);
  await advanceTime(FIRST_RETRY_DELAY_MS);

  expect(listServerTexts()).toEqual(['One', 'Two']);
});

test.each([
  ['hangs', (faults) => faults.hang('backend.call retryCrmLog')],
  ['meets an outage', (faults) => faults.reject('backend.call retryCrmLog', 'unavailable')],
])('a queued message is sent while an earlier Salesforce request %s', async (_name, addFault) => {
  const { chat, workspace, groupId, faults, setConnected, listServerTexts } = await signInToGroup();
  await setConnected(false);
  const operation = { type: 'call', name: 'retryCrmLog', input: { sessionId: 'session' } };
  await workspace.queue.add({ id: 'retry', title: 'Log to CRM', operation });
  await sendText(chat, groupId, 'Hello');
  await runBackgroundWork();
  addFault(faults);

  await setConnected(true);

  expect(listServerTexts()).toEqual(['Hello']);
});

async function sendToDeactivatedUser() {
  const scenario = await signInToGroup();
  const { chat, server, manager } = scenario;
  server.updateRecord('users', manager.id, { active: false });
  const id = chat.openDirect(manager.id);
  await sendText(chat, id, 'One');
  await sendText(chat, id, 'Two');
  await runBackgroundWork();
  return scenario;
}

test('every message behind a refused conversation shows its reason', async () => {
  const { chat, directId } = await sendToDeactivatedUser();

  const refusal = { status: 'failed', errorCode: 'conversation-user-unavailable' };
  expect(listMessages(chat, directId)).toMatchObject([refusal, refusal]);
});

test('retrying one refused message sends them all in order', async () => {
  const { chat, server, manager, directId, listServerTexts } = await sendToDeactivatedUser();
  server.updateRecord('users', manager.id, { active: true });

  await chat.retryMessage(listMessages(chat, directId)[1].id);
  await runBackgroundWork();

  expect(listServerTexts()).toEqual(['One', 'Two']);
});

test('discarding a refused message removes only that one', async () => {
  const { chat, directId } = await sendToDeactivatedUser();

  await chat.discardMessage(listMessages(chat, directId)[0].id);

  expect(listStatuses(chat, directId)).toEqual(['Two: failed']);
});

test('a removed member keeps a refused message, without the history', async () => {
  const { chat, groupId, manager, setConnected, setGroupMembers, listRows } =
    await signInToGroup(3);
  await setConnected(false);
  await sendText(chat, groupId, 'Hello');
  setGroupMembers([manager.id]);

  await setConnected(true);

  const refusal = { status: 'failed', errorCode: 'conversation-not-member' };
  expect(listMessages(chat, groupId)).toMatchObject([{ text: 'Hello', ...refusal }]);
  expect(listRows()).toMatchObject([{ unreadCount: 0, newestMessage: refusal }]);
});

test('a message is listed exactly once at every step of its delivery', async () => {
  const { chat, groupId } = await signInToGroup();
  const counts = new Set();
  const recordCount = () => counts.add(listMessages(chat, groupId).length);
  chat.outbox.store.subscribe(recordCount);
  chat.threads.getThread(groupId).store.subscribe(recordCount);

  await sendText(chat, groupId, 'Hello');
  await runBackgroundWork();

  expect([...counts]).toEqual([1]);
  expect(listSequences(chat, groupId)).toEqual([1]);
});

test('a sent message that was not read back survives an offline restart', async () => {
  const { chat, groupId, faults, setConnected, restartChat } = await signInToGroup();
  faults.hang('backend.watch');
  await sendText(chat, groupId, 'Hello');
  await runBackgroundWork();
  await setConnected(false);

  const messages = listMessages(await restartChat(), groupId);

  expect(messages).toMatchObject([{ text: 'Hello', status: 'sent', sequence: null }]);
});

test('a sent message leaves the end of the thread once a page of newer ones precedes it', async () => {
  const { chat, groupId, faults, setConnected, receiveMessages } = await signInToGroup();
  const removeFault = faults.hang('backend.watch');
  await sendText(chat, groupId, 'Hello');
  await runBackgroundWork();
  await setConnected(false);
  removeFault();
  receiveMessages(60);
  await advanceTime(NUMBERING_TIMEOUT_MS);

  await setConnected(true);

  expect(listSequences(chat, groupId)).toEqual(createRange(12, 61));
});

test('sending starts no sync pass', async () => {
  const { chat, groupId, faults, listServerTexts } = await signInToGroup();
  const passCount = faults.countOperations('backend.getRecord organisations');

  await sendText(chat, groupId, 'Hello');
  await advanceTime(2 * FIRST_RETRY_DELAY_MS);

  expect(listServerTexts()).toEqual(['Hello']);
  expect(faults.countOperations('backend.getRecord organisations')).toBe(passCount);
});

test('sending does not wait for a running sync pass', async () => {
  const { chat, workspace, groupId, faults, listServerTexts } = await signInToGroup();
  faults.hang('backend.getRecord organisations');
  await runSyncPass(workspace);

  await sendText(chat, groupId, 'Hello');
  await runBackgroundWork();

  expect(listServerTexts()).toEqual(['Hello']);
});

test('does not restore the draft of a sent message that a full disk left stored', async () => {
  const { chat, groupId, faults, workspace, restartChat } = await signInToGroup();
  const keyPrefix = workspace.context.getPath('chat/drafts/');
  faults.reject(`keyValueStore.removeItem ${keyPrefix}`, 'storage-full', { count: 1 });
  await sendText(chat, groupId, 'Hello');
  await runBackgroundWork();

  const restartedChat = await restartChat();

  expect(restartedChat.drafts.get(groupId).text).toBe('');
});

test('the draft does not return after a kill once its second attempt is durable', async () => {
  const { chat, groupId, faults, restartChat } = await signInToGroup();
  await chat.drafts.update(groupId, { text: 'Hello' });
  const removeFault = faults.reject('keyValueStore.setItem', 'storage-full');
  await expect(chat.sendMessage(groupId)).rejects.toMatchObject({ code: 'storage-full' });
  removeFault();
  faults.hang('keyValueStore.removeItem', { count: 1 });
  void chat.sendMessage(groupId);
  await runBackgroundWork();

  const restartedChat = await restartChat();

  expect(restartedChat.drafts.get(groupId).text).toBe('');
});
