import { expect, test } from 'vitest';

import {
  advanceTime,
  recordSession,
  runBackgroundWork,
  runSyncPass,
  signInManager,
  signInRep,
  startSession,
} from '@/lib/__tests__/fixtures';
import { REQUEST_TIMEOUT_MS } from '@/lib/async/with-timeout';

import { FIRST_RETRY_DELAY_MS } from '../sync-scheduler';

const SESSION_WRITE = 'backend.setRecord sessions';

function createCallEntry(id, dependsOn?) {
  const input = { documentId: id, uploadId: id };
  return { id, title: id, dependsOn, operation: { type: 'call', name: 'cancelUpload', input } };
}

test('confirms an item only once it is durable', async () => {
  const { workspace, faults, device } = await signInManager();
  device.setConnected(false);
  const completeWrite = faults.hang('keyValueStore.setItem');
  let isConfirmed = false;

  void workspace.queue.add(createCallEntry('item')).then(() => (isConfirmed = true));
  await runBackgroundWork();
  expect(isConfirmed).toBe(false);

  completeWrite();
  await runBackgroundWork();
  expect(isConfirmed).toBe(true);
});

test('keeps a Session that was recorded offline across a restart', async () => {
  const { workspace, device, restart } = await signInRep();
  device.setConnected(false);
  const sessionId = await recordSession(workspace);

  const restarted = await restart();

  expect(restarted.workspace.queue.items.get(sessionId)).toMatchObject({
    status: 'pending',
    operation: { record: { syncState: 'local' } },
  });
});

test('sends a queued Session when the connection returns', async () => {
  const { workspace, device, server } = await signInRep();
  device.setConnected(false);
  const id = await recordSession(workspace);

  device.setConnected(true);
  await runBackgroundWork();

  expect(server.listRecords('sessions')).toMatchObject([{ id, syncState: 'synced' }]);
  expect(workspace.queue.items.listValues()).toEqual([]);
});

test('creates one record when the reply is lost', async () => {
  const { workspace, faults, server } = await signInRep();
  faults.loseReply(SESSION_WRITE, { count: 1 });

  const id = await recordSession(workspace);
  await advanceTime(FIRST_RETRY_DELAY_MS);

  expect(server.listRecords('sessions')).toMatchObject([{ id }]);
  expect(workspace.queue.items.listValues()).toEqual([]);
});

test('creates one record when the app is killed before the reply', async () => {
  const { workspace, faults, server, restart } = await signInRep();
  faults.delayReply(SESSION_WRITE, { count: 1 });
  const id = await recordSession(workspace);

  const restarted = await restart();

  expect(server.listRecords('sessions')).toMatchObject([{ id }]);
  expect(restarted.workspace.queue.items.listValues()).toEqual([]);
});

test('leaves an item pending after a timeout', async () => {
  const { workspace, faults } = await signInRep();
  faults.hang(SESSION_WRITE);
  const sessionId = await recordSession(workspace);

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(workspace.scheduler.store.getState().errorCode).toBe('timeout');
  expect(workspace.queue.items.get(sessionId).status).toBe('pending');
});

test('keeps a refused item with its reason across a restart', async () => {
  const { workspace, faults, restart } = await signInRep();
  const removeFault = faults.reject(SESSION_WRITE, 'permission-denied');
  const sessionId = await recordSession(workspace);
  removeFault();

  const restarted = await restart();

  expect(restarted.workspace.queue.items.get(sessionId)).toMatchObject({
    status: 'failed',
    errorCode: 'permission-denied',
  });
});

test('sends a refused item on retry', async () => {
  const { workspace, faults, server } = await signInRep();
  const removeFault = faults.reject(SESSION_WRITE, 'permission-denied');
  const id = await recordSession(workspace);
  removeFault();

  await workspace.queue.retry(id);
  await runBackgroundWork();

  expect(server.listRecords('sessions')).toMatchObject([{ id }]);
});

test('blocks only the dependants of a refused item', async () => {
  const { workspace, faults } = await signInManager();
  faults.reject('backend.call cancelUpload', 'not-owner', { count: 1 });

  await workspace.queue.add(createCallEntry('refused'));
  await workspace.queue.add(createCallEntry('dependant', 'refused'));
  await workspace.queue.add(createCallEntry('independent'));
  await runBackgroundWork();

  expect(workspace.queue.items.listValues()).toMatchObject([
    { id: 'refused', status: 'failed', errorCode: 'not-owner' },
    { id: 'dependant', status: 'pending' },
  ]);
});

test('keeps an item pending after an internal server error', async () => {
  const { workspace, faults } = await signInRep();
  faults.reject(SESSION_WRITE, 'internal');

  const sessionId = await recordSession(workspace);

  expect(workspace.queue.items.get(sessionId).status).toBe('pending');
});

test('exchanges a token with a stale role and sends the item', async () => {
  const { workspace, server, rep } = await signInRep();
  server.updateRecord('users', rep.id, { role: 'manager' });

  const id = await recordSession(workspace);

  expect(server.listRecords('sessions')).toMatchObject([{ id }]);
});

test('sends the item when a concurrent request has already exchanged the stale token', async () => {
  const { workspace, server, rep, faults } = await signInRep();
  server.updateRecord('users', rep.id, { role: 'manager' });
  const deliverDenial = faults.delayReply(SESSION_WRITE, { count: 1 });
  const id = await recordSession(workspace);

  await workspace.context.backend.call('getMediaUrls', { requests: [] });
  deliverDenial();
  await runBackgroundWork();

  expect(server.listRecords('sessions')).toMatchObject([{ id }]);
});

test('keeps the queue through a deactivation, and sends it after reactivation', async () => {
  const { workspace, server, rep, signIn } = await signInRep();
  server.updateRecord('users', rep.id, { active: false });
  const id = await recordSession(workspace);
  expect(server.listRecords('sessions')).toEqual([]);

  server.updateRecord('users', rep.id, { active: true });
  await signIn();

  expect(server.listRecords('sessions')).toMatchObject([{ id }]);
});

test('sends the queue on mobile data', async () => {
  const { workspace, device, server } = await signInRep();
  device.setMetered(true);

  await recordSession(workspace);

  expect(server.listRecords('sessions')).toHaveLength(1);
});

test('sends the queue while a download hangs', async () => {
  const { workspace, faults, server, publishNextVersion } = await signInRep();
  faults.hang('files.download');
  publishNextVersion();
  await runSyncPass(workspace);

  await recordSession(workspace);

  expect(server.listRecords('sessions')).toHaveLength(1);
});

test('sends a Session that is queued behind a draft when the disk is full', async () => {
  const { workspace, device, server, content, itemId } = await signInManager();
  void workspace.downloads.download(itemId);
  await runBackgroundWork();
  device.setConnected(false);
  await workspace.drafts.create(content);
  startSession(workspace);
  await workspace.recorder.finish();

  device.freeBytes = 0;
  device.setConnected(true);
  await runBackgroundWork();

  expect(server.listRecords('sessions')).toHaveLength(1);
});

test('keeps the upload order across a restart and a clock change', async () => {
  const { workspace, device, server, restart } = await signInRep();
  device.setConnected(false);
  const firstId = await recordSession(workspace);
  device.clockOffsetMs = -3_600_000;
  const secondId = await recordSession((await restart()).workspace);

  device.setConnected(true);
  await runBackgroundWork();

  expect(server.listRecords('sessions').map(({ id }) => id)).toEqual([firstId, secondId]);
});
