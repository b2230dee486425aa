import { callables } from '@deckroam/domain';
import { beforeEach, expect, test, vi } from 'vitest';

import { createTestServer, matchFailure } from '../../../test-support/test-server';

const uploadKey = { documentId: 'a', uploadId: 'a' };
const slide = { id: 'a', documentId: 'a', pageId: 'a', title: null, notes: null };
const filter = { fromDay: '2026-01-01', toDay: '2026-01-30' };
const MANAGER_INPUTS = {
  beginUpload: { ...uploadKey, title: 'Deck', folder: '', fileName: 'a.pdf', sizeBytes: 1 },
  completeUpload: uploadKey,
  cancelUpload: uploadKey,
  publishPresentation: {
    presentationId: 'a',
    requestId: 'a',
    content: { title: 'Pitch', tags: [], personalFields: [], expiresAt: null, slides: [slide] },
  },
  assignPresentation: { presentationId: 'a', assignedTeamIds: [], assignedUserIds: [] },
  assignDocument: { documentId: 'a', assignedTeamIds: [], assignedUserIds: [] },
  deleteDocument: { documentId: 'a' },
  updatePresentation: {
    presentationId: 'a',
    requestId: 'a',
    documentIds: ['a'],
    removedSlideIds: [],
  },
  restoreVersion: { presentationId: 'a', requestId: 'a', version: 1 },
  setPresentationStatus: { presentationId: 'a', status: 'archived' },
};
const ADMINISTRATOR_INPUTS = {
  inviteUsers: { emails: ['new@example.com'], role: 'admin', teamIds: [] },
  resendInvitation: { userId: 'a' },
  cancelInvitation: { userId: 'a' },
  updateUser: { userId: 'a', role: 'admin' },
  setUserActive: { userId: 'a', active: false },
  saveTeam: { teamId: 'a', name: 'North' },
  deleteTeam: { teamId: 'a' },
  setTeamMembers: { teamId: 'a', addedUserIds: [], removedUserIds: [] },
  updateOrganisation: { name: 'Example' },
  transferContent: { fromUserId: 'a', toUserId: 'b' },
  transferItem: { kind: 'document', id: 'a', toUserId: 'b' },
};
const INPUTS = {
  ...ADMINISTRATOR_INPUTS,
  deleteAccount: {},
  uploadLateSessions: { sessions: [], personalisations: [] },
  ...MANAGER_INPUTS,
  exchangeToken: {},
  beginCrmConnection: { clientId: 'a', clientSecret: 'a', environment: 'sandbox', myDomain: '' },
  getCrmConnection: {},
  disconnectCrm: {},
  getSystemMetrics: {},
  previewErasure: { address: 'client@example.com' },
  eraseClient: { address: 'client@example.com', requestId: 'a' },
  listErasures: {},
  eraseMeeting: { sessionId: 'a' },
  listMeetings: { userId: null, latestStartedAt: null, after: null },
  getServerTime: {},
  getReport: { filter },
  listAnswerValues: { filter, key: 'Budget' },
  listReportSessions: { filter },
  listReportEmails: { filter },
  rebuildReports: {},
  ensureConversation: { kind: 'direct', userId: 'a' },
  updateGroup: { conversationId: 'a', addedUserIds: [] },
  leaveGroup: { conversationId: 'a' },
  searchCrmContacts: { query: 'Demo' },
  findCrmContactsByEmail: { email: 'client@example.com' },
  retryCrmLog: { sessionId: 'a' },
  revokeEmailLink: { sendId: 'a' },
  getEmailPreviewUrl: { sendId: 'a' },
  getMediaUrls: { requests: [] },
};
const SIGNED_IN_NAMES = Object.keys(callables).filter((name) => !name.endsWith('SignInCode'));
const ACTIVE_USER_NAMES = SIGNED_IN_NAMES.filter((name) => name !== 'uploadLateSessions');

let server;
beforeEach(async () => {
  server = await createTestServer();
});

test.each(SIGNED_IN_NAMES)('%s refuses a call without a token', async (name) => {
  await expect(server.call(null, name, INPUTS[name])).rejects.toMatchObject(
    matchFailure('unauthenticated'),
  );
});

test.each(ACTIVE_USER_NAMES)('%s refuses a deactivated user', async (name) => {
  const user = await server.addUser({
    role: 'manager',
    active: false,
    deactivatedAt: server.clock.now,
  });

  await expect(server.call(user, name, INPUTS[name])).rejects.toMatchObject(
    matchFailure('account-deactivated'),
  );
});

test.each(ACTIVE_USER_NAMES.filter((name) => name !== 'exchangeToken'))(
  '%s refuses a token with a stale role',
  async (name) => {
    await server.updateRecord('users', server.manager.id, { role: 'rep' });

    await expect(server.call(server.manager, name, INPUTS[name])).rejects.toMatchObject(
      matchFailure('stale-token'),
    );
  },
);

test.each(Object.keys(MANAGER_INPUTS))('%s refuses a rep', async (name) => {
  const rep = await server.addUser({ role: 'rep' });

  await expect(server.call(rep, name, INPUTS[name])).rejects.toMatchObject(
    matchFailure('permission-denied'),
  );
});

test.each(Object.keys(ADMINISTRATOR_INPUTS))('%s refuses a manager', async (name) => {
  await expect(server.call(server.manager, name, INPUTS[name])).rejects.toMatchObject(
    matchFailure('permission-denied'),
  );
});

test('refuses a token that names another organisation', async () => {
  const caller = { ...server.manager, orgId: 'other' };

  await expect(server.call(caller, 'exchangeToken', {})).rejects.toMatchObject(
    matchFailure('unauthenticated'),
  );
});

test('exchanges a stale token for one with the current role', async () => {
  await server.updateRecord('users', server.manager.id, { role: 'rep' });

  const { customToken } = await server.call(server.manager, 'exchangeToken', {});

  const payload = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString());
  expect(payload).toMatchObject({
    uid: server.manager.id,
    claims: { orgId: server.organisation.id, role: 'rep' },
  });
});

test.each([undefined, null, 'text', { documentId: '../a', uploadId: 'a' }])(
  'refuses the input %j',
  async (input) => {
    await expect(server.call(server.manager, 'cancelUpload', input)).rejects.toMatchObject(
      matchFailure('invalid-input'),
    );
  },
);

test('reveals nothing about an unexpected error', async () => {
  const documentId = `${server.manager.id}_a`;
  vi.spyOn(server.mediaStore, 'getUploadUrl').mockRejectedValue(new Error('bucket secret-name'));

  const error = await server
    .call(server.manager, 'beginUpload', { ...INPUTS.beginUpload, documentId })
    .catch((reason) => reason);

  expect(error.toJSON()).toEqual({
    status: 'INTERNAL',
    message: 'internal',
    details: { code: 'internal' },
  });
});
