import { expect, test } from 'vitest';

import { runBackgroundWork, runSyncPass } from '@/lib/__tests__/fixtures';
import { CONVERSATION_PAGE_SIZE } from '@/lib/chat/conversation-list';
import { findFirstUnreadId } from '@/lib/chat/thread-messages';

import { createRange, listSequences, sendText, signInToGroup } from './chat-scenario';

const QUERY = 'backend.queryRecords messages';

test('opening a long thread loads one page, through its listener only', async () => {
  const { chat, groupId, faults } = await signInToGroup(500);
  const queryCount = faults.countOperations(QUERY);

  chat.threads.getThread(groupId).watcher.watch();
  await runBackgroundWork();

  expect(listSequences(chat, groupId)).toEqual(createRange(451, 500));
  expect(faults.countOperations(QUERY)).toBe(queryCount);
});

test('an open thread keeps its older pages when a message arrives', async () => {
  const { chat, groupId, receiveMessages } = await signInToGroup(120);
  const thread = chat.threads.getThread(groupId);
  thread.watcher.watch();
  await thread.loadOlderPage();
  await thread.loadOlderPage();

  receiveMessages(1);
  await runBackgroundWork();

  expect(listSequences(chat, groupId)).toEqual(createRange(1, 121));
});

test('reports a failure to load an older page', async () => {
  const { chat, groupId, setConnected } = await signInToGroup(60);
  await setConnected(false);
  const thread = chat.threads.getThread(groupId);

  await thread.loadOlderPage();

  expect(thread.store.getState()).toMatchObject({
    olderErrorCode: 'unavailable',
    isLoadingOlder: false,
  });
});

test('has no gap when more than a page arrived while away', async () => {
  const { chat, groupId, receiveMessages, setConnected } = await signInToGroup(10);
  const thread = chat.threads.getThread(groupId);
  thread.watcher.watch();
  await setConnected(false);
  receiveMessages(70);

  await setConnected(true);
  expect(listSequences(chat, groupId)).toEqual(createRange(31, 80));
  await thread.loadOlderPage();

  expect(listSequences(chat, groupId)).toEqual(createRange(1, 80));
});

test('reads only the new messages of an unopened conversation', async () => {
  const { server, receiveMessages } = await signInToGroup(60);
  const { readCount } = server;

  receiveMessages(3);
  await runBackgroundWork();

  expect(server.readCount - readCount).toBe(3);
});

test('the newest page of an unopened conversation is readable after an offline restart', async () => {
  const { groupId, receiveMessages, setConnected, restartChat } = await signInToGroup(60);
  receiveMessages(3);
  await runBackgroundWork();
  await setConnected(false);

  const chat = await restartChat();
  await chat.threads.getThread(groupId).restoration;

  expect(listSequences(chat, groupId)).toEqual(createRange(14, 63));
});

test('the next sync pass repeats a failed read of new messages', async () => {
  const { chat, workspace, groupId, faults, receiveMessages } = await signInToGroup();
  faults.reject(QUERY, 'unavailable', { count: 1 });
  receiveMessages(2);
  await runBackgroundWork();

  await runSyncPass(workspace);

  expect(listSequences(chat, groupId)).toEqual([1, 2]);
});

test('a message rewrites only its own conversation’s history', async () => {
  const { rep, faults, addGroup, receiveMessages } = await signInToGroup(1);
  const otherId = addGroup('other');
  receiveMessages(1, otherId);
  await runBackgroundWork();

  receiveMessages(1);
  await runBackgroundWork();

  expect(faults.countOperations(`files.writeText users/${rep.id}/chat/threads/${otherId}`)).toBe(1);
});

function listStoredMessages(device) {
  const values = [...device.files.values(), ...device.keyValueEntries.values()];
  return values.map(String).filter((text) => /Message \d/.test(text));
}

test('removal deletes the conversation, its history and its draft', async () => {
  const { chat, device, groupId, manager, setGroupMembers, listRows } = await signInToGroup(3);
  await chat.drafts.update(groupId, { text: 'Message 4' });

  setGroupMembers([manager.id]);
  await runBackgroundWork();

  expect(listRows()).toEqual([]);
  expect(listStoredMessages(device)).toEqual([]);
});

test('deactivation deletes every stored message', async () => {
  const { workspace, device, server, rep } = await signInToGroup(3);
  expect(listStoredMessages(device)).not.toEqual([]);

  server.updateRecord('users', rep.id, { active: false });
  await runSyncPass(workspace);

  expect(listStoredMessages(device)).toEqual([]);
});

test('the next user of the phone sees none of the previous user’s messages', async () => {
  const { chat, accountManager, server, groupId, manager, rep, signIn, setGroupMembers, listRows } =
    await signInToGroup();
  setGroupMembers([rep.id]);
  await sendText(chat, groupId, 'Hello');
  await runBackgroundWork();
  await accountManager.signOut();

  const { workspace } = await signIn(manager);

  expect(server.listRecords('messages')).toHaveLength(1);
  expect(listRows(workspace.chat)).toEqual([]);
});

test('does not listen during a meeting, and catches up afterwards', async () => {
  const { workspace, device, receiveMessages, listRows } = await signInToGroup();
  const closeMeeting = workspace.recorder.open();
  receiveMessages(2);
  expect(device.listeners.size).toBe(0);

  closeMeeting();
  await runBackgroundWork();

  expect(listRows()).toMatchObject([{ unreadCount: 2 }]);
});

test('pages the list, and lists a conversation once when it moves to the top', async () => {
  const { chat, groupId, addGroup, receiveMessages, listRows } = await signInToGroup();
  for (const index of createRange(1, 59)) addGroup(`group-${index}`);
  await runBackgroundWork();
  expect(listRows()).toHaveLength(50);

  chat.conversations.loadMore();
  await runBackgroundWork();
  receiveMessages(1);
  await runBackgroundWork();

  expect(listRows()).toHaveLength(60);
  expect(listRows()[0].conversation.id).toBe(groupId);
});

test('the first unread message skips the user’s own and later ones', () => {
  const history = ['other', 'other', 'me', 'other', 'other'].map((senderId, index) => ({
    id: `message-${index + 1}`,
    senderId,
    sequence: index + 1,
  }));

  expect(findFirstUnreadId(history, 'me', { unreadCount: 2, messageCount: 4 })).toBe('message-2');
});

test.each([
  ['a direct conversation', true, (chat, userId) => chat.openDirect(userId)],
  ['a new group', false, (chat, userId) => chat.createGroup('Bid', [userId])],
])('looking for %s loads another page: %s', async (_name, expected, openConversation) => {
  const { chat, manager, addGroup } = await signInToGroup();
  for (const index of createRange(1, CONVERSATION_PAGE_SIZE)) addGroup(`group-${index}`);
  await runBackgroundWork();

  chat.conversations.loadMoreToFind(openConversation(chat, manager.id));

  expect(chat.conversations.paging.getState().isLoadingMore).toBe(expected);
});
