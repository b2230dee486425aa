import { expect, test } from 'vitest';

import { advanceTime, runBackgroundWork } from '@/lib/__tests__/fixtures';
import { isVisibleToUser } from '@/lib/sync/queue-item';
import { FIRST_RETRY_DELAY_MS } from '@/lib/sync/sync-scheduler';

import { sendText, signInToGroup } from './chat-scenario';
import { FakeDevice } from '../../../../test-support/fake-device';
import { signInAs } from '../../../../test-support/test-app';

function markRead(chat) {
  return chat.markers.markRead(chat.conversations.listSynced()[0]);
}

test('the user’s own messages are not unread', async () => {
  const { chat, groupId, listRows } = await signInToGroup(3);

  await sendText(chat, groupId, 'Hello');
  await runBackgroundWork();

  expect(listRows()).toMatchObject([{ unreadCount: 3 }]);
});

test('reading offline clears the count at once and across a restart', async () => {
  const { chat, setConnected, restartChat, listRows } = await signInToGroup(3);
  await setConnected(false);

  const marking = markRead(chat);
  expect(listRows()).toMatchObject([{ unreadCount: 0 }]);
  await marking;

  expect(listRows(await restartChat())).toMatchObject([{ unreadCount: 0 }]);
});

test('a queued marker is hidden from the user', async () => {
  const { chat, workspace, setConnected } = await signInToGroup(3);
  await setConnected(false);

  await markRead(chat);

  const items = workspace.queue.items.listValues();
  expect(items.map(({ operation }) => isVisibleToUser(operation))).toEqual([false]);
});

test('reading on one phone clears the count on the other', async () => {
  const { server, rep, receiveMessages, listRows } = await signInToGroup(3);
  const { workspace } = await signInAs(new FakeDevice(server), rep);
  await runBackgroundWork();

  await markRead(workspace.chat);
  receiveMessages(1);
  await runBackgroundWork();

  expect(listRows()).toMatchObject([{ unreadCount: 1 }]);
});

test('an older queued marker does not lower the server’s', async () => {
  const { chat, server, workspace, faults, setConnected } = await signInToGroup(3);
  await setConnected(false);
  await markRead(chat);
  const [{ operation }] = workspace.queue.items.listValues();
  server.setRecord('readMarkers', { ...operation.record, readCount: 5 });

  await setConnected(true);

  expect(faults.countOperations('backend.setRecord readMarkers')).toBe(0);
  expect(workspace.queue.items.listValues()).toEqual([]);
});

test('restores a marker that a simultaneous write lowered', async () => {
  const { chat, server } = await signInToGroup(3);
  await markRead(chat);
  await runBackgroundWork();
  const [{ id }] = server.listRecords('readMarkers');

  server.updateRecord('readMarkers', id, { readCount: 1 });
  await runBackgroundWork();

  expect(server.getRecord('readMarkers', id).readCount).toBe(3);
});

test('a marker starts no sync pass', async () => {
  const { chat, server, faults } = await signInToGroup(3);
  const passCount = faults.countOperations('backend.getRecord organisations');

  await markRead(chat);
  await advanceTime(2 * FIRST_RETRY_DELAY_MS);

  expect(server.listRecords('readMarkers')).toMatchObject([{ readCount: 3 }]);
  expect(faults.countOperations('backend.getRecord organisations')).toBe(passCount);
});
