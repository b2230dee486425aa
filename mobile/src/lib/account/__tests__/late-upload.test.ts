import { expect, test } from 'vitest';

import {
  advanceTime,
  recordSession,
  runBackgroundWork,
  signInRep,
  startSession,
} from '@/lib/__tests__/fixtures';
import { FIRST_RETRY_DELAY_MS } from '@/lib/sync/sync-scheduler';

import { addUser } from '../../../../test-support/builders';
import { SIGN_IN_CODE } from '../../../../test-support/fake-server';
import { launchApp } from '../../../../test-support/test-app';

const UPLOAD_CALL = 'backend.call uploadLateSessions';

/** Returns an offline phone with one queued Session, whose user has been deactivated. */
async function deactivateOfflineRep() {
  const app = await signInRep();
  app.device.setConnected(false);
  const sessionId = await recordSession(app.workspace);
  app.server.updateRecord('users', app.rep.id, { active: false, deactivatedAt: Date.now() });
  return {
    ...app,
    sessionId,
    getProgress: () => app.accountManager.store.getState().lateUpload.progress.getState(),
    async reconnect() {
      app.device.setConnected(true);
      await runBackgroundWork();
    },
  };
}

test('uploads a queued Session, and then removes the token', async () => {
  const { server, device, sessionId, reconnect, getProgress } = await deactivateOfflineRep();

  await reconnect();

  expect(server.listRecords('sessions')).toMatchObject([{ id: sessionId }]);
  expect(getProgress()).toMatchObject({ pendingCount: 0, uploadedCount: 1 });
  expect(device.claims).toBeNull();
});

test('uploads the Personalisation of a queued Session', async () => {
  const { server, workspace, presentation, reconnect } = await deactivateOfflineRep();
  const personalisation = workspace.personalisations.createBlank(presentation.id);
  await workspace.personalisations.consume(personalisation);

  await reconnect();

  expect(server.listRecords('personalisations')).toMatchObject([{ id: personalisation.id }]);
});

test('finishes and uploads an interrupted Session', async () => {
  const { server, workspace, reconnect, listStoredFiles } = await deactivateOfflineRep();
  startSession(workspace);

  await reconnect();

  expect(server.listRecords('sessions')).toHaveLength(2);
  expect(listStoredFiles()).toEqual([]);
});

test('deletes the downloads while the upload is unanswered', async () => {
  const { faults, reconnect, listStoredFiles, getProgress } = await deactivateOfflineRep();
  faults.hang(UPLOAD_CALL);

  await reconnect();

  expect(listStoredFiles()).toEqual([]);
  expect(getProgress().pendingCount).toBe(1);
});

test('retries after an outage', async () => {
  const { server, faults, reconnect } = await deactivateOfflineRep();
  const removeFault = faults.reject(UPLOAD_CALL, 'unavailable');
  await reconnect();

  removeFault();
  await advanceTime(2 * FIRST_RETRY_DELAY_MS);

  expect(server.listRecords('sessions')).toHaveLength(1);
});

test('continues after a restart, without opening the workspace', async () => {
  const { server, device, faults, reconnect } = await deactivateOfflineRep();
  const removeFault = faults.reject(UPLOAD_CALL, 'unavailable');
  await reconnect();

  removeFault();
  const { accountManager } = await launchApp(device);

  expect(accountManager.store.getState().reason).toBe('deactivated');
  await runBackgroundWork();
  expect(server.listRecords('sessions')).toHaveLength(1);
});

test('stops after a refusal', async () => {
  const { device, faults, reconnect, getProgress } = await deactivateOfflineRep();
  faults.reject(UPLOAD_CALL, 'late-upload-expired');

  await reconnect();

  expect(getProgress()).toMatchObject({ pendingCount: 0, refusedCount: 1 });
  expect(device.claims).toBeNull();
});

test('sends a refused Session after reactivation', async () => {
  const { server, rep, faults, reconnect, signIn } = await deactivateOfflineRep();
  faults.reject(UPLOAD_CALL, 'late-upload-expired');
  await reconnect();

  server.updateRecord('users', rep.id, { active: true });
  await signIn();

  expect(server.listRecords('sessions')).toHaveLength(1);
});

test('does not send a queued email, even after reactivation', async () => {
  const { server, rep, workspace, reconnect, signIn } = await deactivateOfflineRep();
  const record = { id: workspace.context.createRecordId() };
  const operation = { type: 'create', collection: 'emailSends', record };
  await workspace.queue.add({ id: record.id, title: 'Email', operation });
  await reconnect();

  server.updateRecord('users', rep.id, { active: true });
  const { queue } = (await signIn()).workspace;

  expect(queue.items.get(record.id)).toMatchObject({
    status: 'failed',
    errorCode: 'account-deactivated',
  });
});

test('leaves the token of a user who signs in during the upload', async () => {
  const { server, device, faults, accountManager, reconnect } = await deactivateOfflineRep();
  const deliverReply = faults.delayReply(UPLOAD_CALL);
  await reconnect();
  const nextUser = addUser(server);

  await accountManager.requestCode(nextUser.email);
  await accountManager.signIn(nextUser.email, SIGN_IN_CODE);
  deliverReply();
  await runBackgroundWork();

  expect(device.claims.userId).toBe(nextUser.id);
});

test('deletes the prepared Personalisations', async () => {
  const { device, workspace, presentation, reconnect } = await deactivateOfflineRep();
  const personalisation = workspace.personalisations.createBlank(presentation.id);
  await workspace.personalisations.prepared.set(personalisation.id, personalisation);

  await reconnect();

  expect([...device.keyValueEntries].join()).not.toContain(personalisation.id);
});

test('deletes the unfinished uploads and their files', async () => {
  const { device, workspace, reconnect } = await deactivateOfflineRep();
  const file = device.addPickedFile('deck.pdf', 100);
  await workspace.uploads.start({ file, title: 'Deck', folder: '' });
  await runBackgroundWork();

  await reconnect();

  expect([...device.keyValueEntries.keys(), ...device.files.keys()].join()).not.toContain(
    '/uploads/',
  );
});

/** Also returns each status that the app had from the sign-in onwards. */
async function signInAfterDeactivation() {
  const app = await deactivateOfflineRep();
  const { accountManager, rep } = app;
  await accountManager.signOut();
  await app.reconnect();
  const statuses = new Set();
  accountManager.store.subscribe(({ status }) => statuses.add(status));
  await accountManager.requestCode(rep.email);
  await accountManager.signIn(rep.email, SIGN_IN_CODE);
  await runBackgroundWork();
  return { ...app, statuses };
}

test('uploads the Session and deletes the downloads of a user who was signed out', async () => {
  const { server, sessionId, listStoredFiles } = await signInAfterDeactivation();

  expect(server.listRecords('sessions')).toMatchObject([{ id: sessionId }]);
  expect(listStoredFiles()).toEqual([]);
});

test('never opens the workspace for a deactivated user who signs in', async () => {
  const { statuses, device } = await signInAfterDeactivation();

  expect([...statuses]).toEqual(['signed-out']);
  expect(device.claims).toBeNull();
});
