import { expect, test } from 'vitest';

import { runBackgroundWork, signInRep } from '@/lib/__tests__/fixtures';

import { createEmailSend } from '../../../../test-support/email-builders';
import { mergeEmailSends } from '../email-list';

function listStatuses({ emails, queue }) {
  return mergeEmailSends(emails.listRecords(), queue.items.listValues()).map(
    ({ status }) => status,
  );
}

async function queueEmailOffline() {
  const app = await signInRep();
  const record = createEmailSend(app.rep);
  app.device.setConnected(false);
  await app.workspace.queue.add({
    id: record.id,
    title: 'Email',
    operation: { type: 'create', collection: 'emailSends', record },
  });
  return {
    ...app,
    sendId: record.id,
    async reconnect() {
      app.device.setConnected(true);
      await runBackgroundWork();
    },
    async setServerStatus(status) {
      app.server.updateRecord('emailSends', record.id, { status });
      await runBackgroundWork();
    },
  };
}

test('a queued email stays listed until it is sent, with no screen open', async () => {
  const { workspace, reconnect, setServerStatus } = await queueEmailOffline();
  const states = new Set();
  const recordState = () => states.add(listStatuses(workspace).join());
  workspace.queue.items.store.subscribe(recordState);
  workspace.emails.subscribe(recordState);

  await reconnect();
  await setServerStatus('sent');

  expect([...states]).toEqual(['queued', 'sent']);
});

test('stops listening once no email is queued on the server', async () => {
  const { device, reconnect, setServerStatus } = await queueEmailOffline();
  await reconnect();
  expect(device.countListeners('emailSends')).toBe(1);

  await setServerStatus('sent');

  expect(device.countListeners('emailSends')).toBe(0);
});

test('learns the outcome of an email that was queued when the app was killed', async () => {
  const { device, reconnect, setServerStatus, restart } = await queueEmailOffline();
  await reconnect();
  device.killProcess();
  await setServerStatus('sent');

  expect(listStatuses((await restart()).workspace)).toEqual(['sent']);
});

test('lists an email that the rules refused as failed', async () => {
  const { workspace, faults, reconnect } = await queueEmailOffline();
  faults.reject('backend.setRecord emailSends', 'permission-denied');

  await reconnect();

  expect(listStatuses(workspace)).toEqual(['failed']);
});

test.each(['failed', 'bounced'])('remembers an unseen %s email after a restart', async (status) => {
  const { sendId, reconnect, setServerStatus, restart } = await queueEmailOffline();
  await reconnect();

  await setServerStatus(status);

  expect((await restart()).workspace.emails.unseenFailureIds.get()).toEqual([sendId]);
});

test('does not report a failure again once it has been seen', async () => {
  const { workspace, server, sendId, reconnect, setServerStatus } = await queueEmailOffline();
  await reconnect();
  workspace.emails.watch();
  await setServerStatus('failed');

  await workspace.emails.markFailureSeen(sendId);
  server.updateRecord('emailSends', sendId, { linkRevokedAt: 1 });
  await runBackgroundWork();

  expect(workspace.emails.unseenFailureIds.get()).toEqual([]);
});

test('a cancelled email never reaches the server', async () => {
  const { workspace, server, sendId, reconnect } = await queueEmailOffline();

  expect(await workspace.queue.cancelEmail(sendId)).toBe(true);
  await reconnect();

  expect(server.listRecords('emailSends')).toEqual([]);
});

test('refuses to cancel an email whose reply was lost, even after a restart', async () => {
  const { device, faults, sendId, reconnect, restart } = await queueEmailOffline();
  faults.loseReply('backend.setRecord emailSends');
  await reconnect();
  device.setConnected(false);

  const { workspace } = await restart();

  expect(await workspace.queue.cancelEmail(sendId)).toBe(false);
});
