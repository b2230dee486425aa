import { randomUUID } from 'node:crypto';

import {
  type administrationCallables,
  AppError,
  type CallableOutput,
  canManageContent,
  canUploadLateRecords,
  DELETED_USER_NAME,
  emailSchema,
  getUserStatus,
  type InvitationResult,
  isSameTeamName,
  type ParsedInput,
  type User,
} from '@deckroam/domain';

import type { TokenClaims } from '@/services/backend';

import { addUser } from './builders';
import type { FakeServer } from './fake-server';

type Handlers = {
  [Name in keyof typeof administrationCallables]: (
    server: FakeServer,
    input: ParsedInput<Name>,
    claims: TokenClaims | null,
  ) => CallableOutput<Name>;
};

function assertNotLastAdministrator(server: FakeServer, userId: string): void {
  const administrators = server
    .listRecords('users')
    .filter((user) => user.role === 'admin' && getUserStatus(user) === 'active');
  if (administrators.length === 1 && administrators[0]?.id === userId) {
    throw new AppError('last-administrator', `user ${userId} is the only active administrator`);
  }
}

function assertInvited(server: FakeServer, userId: string): void {
  if (server.getRecord('users', userId)?.invitedAt === null) {
    throw new AppError('invitation-accepted', `user ${userId} has signed in`);
  }
}

function inviteUser(
  server: FakeServer,
  fields: Pick<User, 'email' | 'role' | 'teamIds'>,
): InvitationResult['status'] {
  if (!emailSchema.safeParse(fields.email).success) return 'invalid';
  const user = server.listRecords('users').find(({ email }) => email === fields.email);
  if (user) return getUserStatus(user) === 'invited' ? 'already-invited' : 'already-member';
  const displayName = fields.email.slice(0, fields.email.indexOf('@'));
  addUser(server, { ...fields, id: randomUUID(), displayName, invitedAt: Date.now() });
  return 'invited';
}

function setMembership(server: FakeServer, userId: string, teamId: string, isMember: boolean) {
  const otherIds = server.requireRecord('users', userId).teamIds.filter((id) => id !== teamId);
  const teamIds = isMember ? [...otherIds, teamId] : otherIds;
  return server.updateRecord('users', userId, { teamIds });
}

function transferItem(server: FakeServer, { kind, id, toUserId }: ParsedInput<'transferItem'>) {
  const recipient = server.requireRecord('users', toUserId);
  if (getUserStatus(recipient) !== 'active') {
    throw new AppError('transfer-recipient-inactive', `user ${toUserId} is not active`);
  }
  if (kind === 'link') server.updateRecord('emailSends', id, { ownerId: toUserId });
  else if (canManageContent(recipient))
    server.updateRecord(`${kind}s`, id, { createdBy: toUserId });
  else throw new AppError('transfer-recipient-role', `role is ${recipient.role}`);
}

/** Unlike the real callables, these record no audit events and transfer no drafts. */
export function createAdministrationHandlers(
  authenticateUser: (server: FakeServer, claims: TokenClaims | null) => User,
): Handlers {
  function authenticateAdministrator(server: FakeServer, claims: TokenClaims | null): User {
    const user = authenticateUser(server, claims);
    if (user.role !== 'admin') throw new AppError('permission-denied', `role is ${user.role}`);
    return user;
  }

  return {
    inviteUsers(server, { emails, ...fields }, claims) {
      authenticateAdministrator(server, claims);
      const results = [...new Set(emails.map((email) => email.trim().toLowerCase()))].map(
        (email) => ({ email, status: inviteUser(server, { ...fields, email }) }),
      );
      return { results };
    },

    resendInvitation(server, { userId }, claims) {
      authenticateAdministrator(server, claims);
      assertInvited(server, userId);
      return { user: server.updateRecord('users', userId, { invitedAt: Date.now() }) };
    },

    cancelInvitation(server, { userId }, claims) {
      authenticateAdministrator(server, claims);
      assertInvited(server, userId);
      server.deleteRecord('users', userId);
      return {};
    },

    updateUser(server, input, claims) {
      authenticateAdministrator(server, claims);
      const previous = server.requireRecord('users', input.userId);
      const { role = previous.role, teamIds = previous.teamIds } = input;
      if (role !== 'admin') assertNotLastAdministrator(server, previous.id);
      return { user: server.updateRecord('users', previous.id, { role, teamIds }) };
    },

    setUserActive(server, { userId, active }, claims) {
      authenticateAdministrator(server, claims);
      if (!active) assertNotLastAdministrator(server, userId);
      const deactivatedAt = active ? null : Date.now();
      return { user: server.updateRecord('users', userId, { active, deactivatedAt }) };
    },

    saveTeam(server, { teamId, name }, claims) {
      const { id, orgId } = authenticateAdministrator(server, claims);
      if (!server.getRecord('teams', teamId) && !teamId.startsWith(`${id}_`)) {
        throw new AppError('invalid-input', `new id ${teamId} must start with ${id}_`);
      }
      const otherTeams = server.listRecords('teams').filter((team) => team.id !== teamId);
      if (otherTeams.some((team) => isSameTeamName(team.name, name))) {
        throw new AppError('team-name-in-use', `another team has the name ${name}`);
      }
      return { team: server.setRecord('teams', { id: teamId, orgId, name }) };
    },

    deleteTeam(server, { teamId }, claims) {
      authenticateAdministrator(server, claims);
      server.deleteRecord('teams', teamId);
      for (const { id } of server.listRecords('users')) setMembership(server, id, teamId, false);
      return {};
    },

    setTeamMembers(server, { teamId, addedUserIds, removedUserIds }, claims) {
      authenticateAdministrator(server, claims);
      const users = [...addedUserIds, ...removedUserIds].map((id) =>
        setMembership(server, id, teamId, addedUserIds.includes(id)),
      );
      return { users };
    },

    updateOrganisation(server, input, claims) {
      const { orgId } = authenticateAdministrator(server, claims);
      const previous = server.requireRecord('organisations', orgId);
      const { name = previous.name, timeZone = previous.timeZone } = input;
      return { organisation: server.updateRecord('organisations', orgId, { name, timeZone }) };
    },

    transferContent(server, { fromUserId, toUserId }, claims) {
      authenticateAdministrator(server, claims);
      const content = (['document', 'presentation'] as const).flatMap((kind) =>
        server
          .listRecords(`${kind}s`)
          .filter(({ createdBy }) => createdBy === fromUserId)
          .map(({ id }) => ({ kind, id })),
      );
      const links = server
        .listRecords('emailSends')
        .filter(({ ownerId }) => ownerId === fromUserId)
        .map(({ id }) => ({ kind: 'link' as const, id }));
      const items = [...content, ...links];
      for (const item of items) transferItem(server, { ...item, toUserId });
      return { transferredCount: items.length, isComplete: items.length === 0 };
    },

    transferItem(server, input, claims) {
      authenticateAdministrator(server, claims);
      transferItem(server, input);
      return {};
    },

    deleteAccount(server, _input, claims) {
      const { id } = authenticateUser(server, claims);
      assertNotLastAdministrator(server, id);
      const profile = { email: '', displayName: DELETED_USER_NAME };
      server.updateRecord('users', id, { ...profile, active: false, deletedAt: Date.now() });
      return {};
    },

    uploadLateSessions(server, input, claims) {
      const user = claims && server.getRecord('users', claims.userId);
      if (!user) throw new AppError('unauthenticated', 'the request has no valid token');
      if (!canUploadLateRecords(user, Date.now())) {
        throw new AppError('late-upload-expired', `user ${user.id} can no longer upload records`);
      }
      for (const collection of ['personalisations', 'sessions'] as const) {
        for (const record of input[collection]) {
          if (!server.getRecord(collection, record.id)) server.setRecord(collection, record);
        }
      }
      return {};
    },
  };
}
