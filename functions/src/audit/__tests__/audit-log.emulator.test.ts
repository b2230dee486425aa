import { INVITATION_RESEND_INTERVAL_MS } from '@deckroam/domain';
import { beforeEach, expect, test } from 'vitest';

import { inviteUser, listAuditEvents } from '../../../test-support/administration';
import {
  createPublishInput,
  createReadyDocument,
  createSlide,
  publishFirstPage,
} from '../../../test-support/content';
import { createEmail, createId, createTestServer } from '../../../test-support/test-server';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

const createDocumentKey = async () => ({ documentId: (await createReadyDocument(server)).id });
const createPresentationKey = async () => ({
  presentationId: (await publishFirstPage(server, await createReadyDocument(server))).id,
});
const createAssignment = () => ({ assignedTeamIds: [], assignedUserIds: [server.admin.id] });

/** The expected action, the caller, the callable and its input. */
const CALLS = [
  [
    'user-invited',
    'admin',
    'inviteUsers',
    () => ({ emails: [createEmail()], role: 'rep', teamIds: [] }),
  ],
  [
    'invitation-resent',
    'admin',
    'resendInvitation',
    async () => {
      const { id } = await inviteUser(server);
      server.clock.now += INVITATION_RESEND_INTERVAL_MS;
      return { userId: id };
    },
  ],
  [
    'invitation-cancelled',
    'admin',
    'cancelInvitation',
    async () => ({ userId: (await inviteUser(server)).id }),
  ],
  ['user-role-changed', 'admin', 'updateUser', () => ({ userId: server.manager.id, role: 'rep' })],
  [
    'user-teams-changed',
    'admin',
    'updateUser',
    async () => ({ userId: server.manager.id, teamIds: [await server.addTeam()] }),
  ],
  [
    'user-deactivated',
    'admin',
    'setUserActive',
    () => ({ userId: server.manager.id, active: false }),
  ],
  [
    'user-reactivated',
    'admin',
    'setUserActive',
    async () => {
      const userId = server.manager.id;
      await server.call(server.admin, 'setUserActive', { userId, active: false });
      return { userId, active: true };
    },
  ],
  ['team-created', 'admin', 'saveTeam', () => ({ teamId: createId(server.admin), name: 'North' })],
  [
    'team-renamed',
    'admin',
    'saveTeam',
    async () => ({ teamId: await server.addTeam(), name: 'North' }),
  ],
  ['team-deleted', 'admin', 'deleteTeam', async () => ({ teamId: await server.addTeam() })],
  [
    'team-members-changed',
    'admin',
    'setTeamMembers',
    async () => ({
      teamId: await server.addTeam(),
      addedUserIds: [server.manager.id],
      removedUserIds: [],
    }),
  ],
  ['organisation-updated', 'admin', 'updateOrganisation', () => ({ name: 'Renamed' })],
  ['reports-rebuilt', 'admin', 'rebuildReports', () => ({})],
  [
    'item-transferred',
    'admin',
    'transferItem',
    async () => ({
      kind: 'document',
      id: (await createReadyDocument(server)).id,
      toUserId: server.admin.id,
    }),
  ],
  [
    'crm-disconnected',
    'admin',
    'disconnectCrm',
    async () => {
      await server.updateRecord('organisations', server.admin.orgId, { crmConnected: true });
      return {};
    },
  ],
  [
    'presentation-published',
    'manager',
    'publishPresentation',
    async () =>
      createPublishInput(createId(server.manager), [
        createSlide((await createReadyDocument(server)).id, 0),
      ]),
  ],
  [
    'presentation-restored',
    'manager',
    'restoreVersion',
    async () => ({ ...(await createPresentationKey()), requestId: 'a', version: 1 }),
  ],
  [
    'presentation-archived',
    'manager',
    'setPresentationStatus',
    async () => ({ ...(await createPresentationKey()), status: 'archived' }),
  ],
  [
    'presentation-unarchived',
    'manager',
    'setPresentationStatus',
    async () => {
      const key = await createPresentationKey();
      await server.call(server.manager, 'setPresentationStatus', { ...key, status: 'archived' });
      return { ...key, status: 'published' };
    },
  ],
  [
    'presentation-assigned',
    'manager',
    'assignPresentation',
    async () => ({ ...(await createPresentationKey()), ...createAssignment() }),
  ],
  [
    'document-assigned',
    'manager',
    'assignDocument',
    async () => ({ ...(await createDocumentKey()), ...createAssignment() }),
  ],
  ['document-deleted', 'manager', 'deleteDocument', createDocumentKey],
];

test.each(CALLS)(
  'records %s once for a repeated call',
  async (action, callerName, name, createInput) => {
    const [caller, input] = [server[callerName], await createInput()];

    await server.call(caller, name, input);
    await server.call(caller, name, input);

    const events = (await listAuditEvents(server)).filter((event) => event.action === action);
    expect(events).toMatchObject([
      { actorId: caller.id, actorName: caller.displayName, createdAt: server.clock.now },
    ]);
  },
);
