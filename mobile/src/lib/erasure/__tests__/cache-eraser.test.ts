import { expect, test, vi } from 'vitest';

import { runSyncPass, signInRep } from '@/lib/__tests__/fixtures';
import { ACTIVITY_QUERY_SCOPE } from '@/lib/email/email-activity';
import { REPORTS_QUERY_KEY } from '@/lib/reports/report-store';

import { createSession } from '../../../../../functions/test-support/session-builder';
import { connectCrm } from '../../../../test-support/crm-builders';
import { createEmailSend } from '../../../../test-support/email-builders';
import { CRM_CONTACTS } from '../../../../test-support/fake-crm-logging';
import { eraseMeeting } from '../../../../test-support/fake-erasure';

async function cacheMeeting() {
  const app = await signInRep();
  const { server, rep, workspace } = app;
  connectCrm(server);
  const session = server.setRecord('sessions', createSession(rep, { clientName: 'Sample Client' }));
  await workspace.sessions.reload();
  await runSyncPass(workspace);
  return { ...app, session, eraseOnServer: () => eraseMeeting(server, rep, session.id) };
}

test('a sync replaces the stored copy of an erased meeting', async () => {
  const { workspace, device, restart, eraseOnServer } = await cacheMeeting();
  eraseOnServer();

  await runSyncPass(workspace);

  device.setConnected(false);
  expect((await restart()).workspace.sessions.listRecords()).toMatchObject([{ clientName: '' }]);
});

test('a sync replaces the stored copy of an erased email', async () => {
  const { server, rep, workspace, eraseOnServer } = await cacheMeeting();
  const send = server.setRecord('emailSends', createEmailSend(rep, { status: 'sent' }));
  await workspace.emails.reload();
  server.updateRecord('emailSends', send.id, { to: '', erasedAt: 1 });
  eraseOnServer();

  await runSyncPass(workspace);

  expect(workspace.emails.listRecords()).toMatchObject([{ to: '' }]);
});

test('a sync drops the stored CRM contacts', async () => {
  const { workspace, eraseOnServer } = await cacheMeeting();
  await workspace.crmContacts.addContact(CRM_CONTACTS[0]);
  eraseOnServer();

  await runSyncPass(workspace);

  expect(workspace.crmContacts.getUsedContacts().contacts).toEqual([]);
});

test.each([{ queryKey: [ACTIVITY_QUERY_SCOPE, 'a'] }, { queryKey: [...REPORTS_QUERY_KEY, 'a'] }])(
  'a sync drops the cached query $queryKey',
  async ({ queryKey }) => {
    const { workspace, eraseOnServer } = await cacheMeeting();
    workspace.queryCache.client.setQueryData(queryKey, { answer: 'Sample answer' });
    eraseOnServer();

    await runSyncPass(workspace);

    expect(workspace.queryCache.client.getQueryData(queryKey)).toBeUndefined();
  },
);

test('a sync with an unchanged revision runs no query', async () => {
  const { workspace, eraseOnServer } = await cacheMeeting();
  eraseOnServer();
  await runSyncPass(workspace);
  const queryRecords = vi.spyOn(workspace.context.backend, 'queryRecords');

  await runSyncPass(workspace);

  expect(queryRecords).not.toHaveBeenCalled();
});

test('the next sync repeats a reload that failed', async () => {
  const { workspace, eraseOnServer } = await cacheMeeting();
  eraseOnServer();
  vi.spyOn(workspace.sessions, 'reload').mockRejectedValueOnce(new Error('connection lost'));
  await runSyncPass(workspace);

  await runSyncPass(workspace);

  expect(workspace.sessions.listRecords()).toMatchObject([{ clientName: '' }]);
});
