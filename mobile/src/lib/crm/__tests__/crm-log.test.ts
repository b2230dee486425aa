import { expect, test } from 'vitest';

import { recordSession, runBackgroundWork, runSyncPass, signInRep } from '@/lib/__tests__/fixtures';
import { mergeSessions } from '@/lib/sessions/session-list';

import { completeCrmLog, connectCrm } from '../../../../test-support/crm-builders';
import { CRM_CONTACTS } from '../../../../test-support/fake-crm-logging';
import { getCrmLogState, getLogItemId } from '../crm-log-state';
import { changeMeetingContact, queueCrmLog, retryCrmLog } from '../queue-crm-log';

const [CONTACT, OTHER_CONTACT] = CRM_CONTACTS;

function getSession({ sessions, queue }) {
  return mergeSessions(sessions.listRecords(), queue.items.listValues())[0];
}

function getState(workspace) {
  const session = getSession(workspace);
  const item = workspace.queue.items.get(getLogItemId(session.id));
  return getCrmLogState(session, workspace.crmLogs.findRequest(session.id), item);
}

/** Records a meeting and asks for it to be logged, both offline. */
async function queueLogOffline() {
  const app = await signInRep();
  const { server, workspace, device } = app;
  connectCrm(server);
  await runSyncPass(workspace);
  device.setConnected(false);
  await recordSession(workspace);
  const session = getSession(workspace);
  await queueCrmLog(workspace, session, CONTACT);
  return {
    ...app,
    session,
    async reconnect() {
      device.setConnected(true);
      await runBackgroundWork();
    },
    async updateRequest(fields) {
      server.updateRecord('crmLogRequests', session.id, fields);
      await runBackgroundWork();
    },
  };
}

async function sendLog() {
  const app = await queueLogOffline();
  await app.reconnect();
  return app;
}

async function failLog() {
  const app = await sendLog();
  await app.updateRequest({ status: 'failed', errorCode: 'crm-refused', errorDetail: 'No.' });
  return app;
}

test('a request that is queued offline survives a restart, and follows its Session', async () => {
  const { server, session, restart, reconnect } = await queueLogOffline();
  const { workspace } = await restart();
  expect(getState(workspace).status).toBe('queued');

  await reconnect();

  expect(server.listRecords('crmLogRequests')).toMatchObject([
    { id: session.id, contactId: CONTACT.id },
  ]);
  expect(getState(workspace).status).toBe('logging');
});

test('a second tap after the request has been sent queues nothing', async () => {
  const { workspace, session, device } = await sendLog();
  device.setConnected(false);

  await queueCrmLog(workspace, session, CONTACT);

  expect(workspace.queue.items.listValues()).toEqual([]);
});

test('crmLogged reaches the list with no screen open, and the listener then stops', async () => {
  const { server, workspace, session, device } = await sendLog();
  const listenerCount = device.listeners.size;

  completeCrmLog(server, session.id);
  await runBackgroundWork();

  expect(getSession(workspace).crmLogged).toBe(true);
  expect(device.listeners.size).toBe(listenerCount - 1);
});

test('a result that arrives while the app is closed shows after a restart', async () => {
  const { server, session, device, restart } = await sendLog();
  device.killProcess();
  completeCrmLog(server, session.id);

  const { workspace } = await restart();

  expect(getSession(workspace).crmLogged).toBe(true);
});

test('a sync with a failed request reads only the user and the organisation', async () => {
  const { server, workspace } = await failLog();
  server.readCount = 0;

  await runSyncPass(workspace);

  expect(server.readCount).toBe(2);
});

test('a request that awaits another attempt is waiting, with its reason', async () => {
  const { workspace, updateRequest } = await sendLog();

  await updateRequest({ errorCode: 'crm-limit-reached' });

  expect(getState(workspace)).toMatchObject({ status: 'waiting', errorCode: 'crm-limit-reached' });
});

test('a failure is kept, unseen, across an offline restart', async () => {
  const { session, device, restart } = await failLog();
  device.setConnected(false);

  const { workspace } = await restart();

  expect(getState(workspace)).toMatchObject({ status: 'failed', errorDetail: 'No.' });
  expect(workspace.crmLogs.findRequest(session.id).isUnseenFailure).toBe(true);
});

test('a retried request is followed until it is logged', async () => {
  const { server, workspace, session } = await failLog();

  await retryCrmLog(workspace, session);
  await runBackgroundWork();
  expect(server.requireRecord('crmLogRequests', session.id).status).toBe('queued');
  completeCrmLog(server, session.id);
  await runBackgroundWork();

  expect(getState(workspace).status).toBe('logged');
});

test.each([
  ['queued on the phone', queueLogOffline],
  ['failed', failLog],
])('a request that is %s goes to a newly chosen contact', async (_state, createRequest) => {
  const { server, workspace, session, reconnect } = await createRequest();

  await changeMeetingContact(workspace, session, OTHER_CONTACT);
  await reconnect();

  expect(server.listRecords('crmLogRequests')).toMatchObject([
    { status: 'queued', contactId: OTHER_CONTACT.id },
  ]);
});

test('the contact cannot change once the server may hold the request', async () => {
  const { workspace, session, faults, reconnect } = await queueLogOffline();
  faults.loseReply('backend.setRecord crmLogRequests');
  await reconnect();

  expect(await changeMeetingContact(workspace, session, OTHER_CONTACT)).toBe(false);
});

test('Retry returns to the first contact when the server refuses a change', async () => {
  const { server, workspace, session, faults } = await failLog();
  faults.reject('backend.call retryCrmLog', 'crm-outcome-unknown', { count: 1 });
  await changeMeetingContact(workspace, session, OTHER_CONTACT);
  await runBackgroundWork();

  await retryCrmLog(workspace, session);
  await runBackgroundWork();

  expect(server.listRecords('crmLogRequests')).toMatchObject([
    { status: 'queued', contactId: CONTACT.id },
  ]);
});
