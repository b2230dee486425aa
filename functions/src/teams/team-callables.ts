import {
  AppError,
  type AuditTarget,
  type CallableOutput,
  isSameTeamName,
  LIMITS,
  type ParsedInput,
  type Team,
  type User,
} from '@deckroam/domain';

import { recordAuditEvent } from '../audit/record-audit-event';
import { assertIdPrefix, assertSameOrganisation } from '../auth/authorisation';
import { queueCleanup } from '../organisations/cleanup-jobs';
import type { ServerContext } from '../server-context';
import { getTeamReference, readTeam } from './team-records';
import { getCollection } from '../store/records';
import { getUserReference, readMember, runAsAdministrator } from '../users/user-transactions';

function createTeamTarget({ id, name }: Team): AuditTarget {
  return { kind: 'team', id, name };
}

export function saveTeam(
  context: ServerContext,
  caller: User,
  { teamId, name }: ParsedInput<'saveTeam'>,
): Promise<CallableOutput<'saveTeam'>> {
  const { firestore } = context;
  const team = { id: teamId, orgId: caller.orgId, name };
  return runAsAdministrator(context, caller, async (transaction) => {
    const query = getCollection(firestore, 'teams').where('orgId', '==', caller.orgId);
    const teams = (await transaction.get(query)).docs.map((snapshot) => snapshot.data());
    const previous = teams.find(({ id }) => id === teamId);
    if (previous?.name === name) return { team };

    if (!previous) assertIdPrefix(caller, teamId);
    if (!previous && teams.length >= LIMITS.teamCount) {
      throw new AppError('team-limit', `orgId ${caller.orgId} has ${teams.length} teams`);
    }
    if (teams.some((other) => other !== previous && isSameTeamName(other.name, name))) {
      throw new AppError('team-name-in-use', `another team of orgId ${caller.orgId} has the name`);
    }

    transaction.set(getTeamReference(firestore, teamId), team);
    recordAuditEvent(context, transaction, {
      actor: caller,
      action: previous ? 'team-renamed' : 'team-created',
      target: createTeamTarget(team),
      detail: previous ? `Was ${previous.name}` : '',
    });
    return { team };
  });
}

export function deleteTeam(
  context: ServerContext,
  caller: User,
  { teamId }: ParsedInput<'deleteTeam'>,
): Promise<CallableOutput<'deleteTeam'>> {
  const { firestore } = context;
  const reference = getTeamReference(firestore, teamId);
  return runAsAdministrator(context, caller, async (transaction) => {
    const team = (await transaction.get(reference)).data();
    if (!team) return {};
    assertSameOrganisation(caller, team);

    transaction.delete(reference);
    queueCleanup(firestore, transaction, { kind: 'team', orgId: team.orgId, id: teamId });
    const target = createTeamTarget(team);
    recordAuditEvent(context, transaction, { actor: caller, action: 'team-deleted', target });
    return {};
  });
}

function setMembership(user: User, teamId: string, isMember: boolean): User {
  if (user.teamIds.includes(teamId) === isMember) return user;
  if (!isMember) return { ...user, teamIds: user.teamIds.filter((id) => id !== teamId) };
  if (user.teamIds.length >= LIMITS.teamsPerUser) {
    throw new AppError('user-team-limit', `user ${user.id} is in ${user.teamIds.length} teams`);
  }
  return { ...user, teamIds: [...user.teamIds, teamId] };
}

function describeMemberChanges(changedUsers: User[], teamId: string): string {
  const addedCount = changedUsers.filter(({ teamIds }) => teamIds.includes(teamId)).length;
  const removedCount = changedUsers.length - addedCount;
  return [addedCount > 0 && `${addedCount} added`, removedCount > 0 && `${removedCount} removed`]
    .filter(Boolean)
    .join(', ');
}

export function setTeamMembers(
  context: ServerContext,
  caller: User,
  { teamId, addedUserIds, removedUserIds }: ParsedInput<'setTeamMembers'>,
): Promise<CallableOutput<'setTeamMembers'>> {
  const { firestore } = context;
  const userIds = [...new Set([...addedUserIds, ...removedUserIds])];
  return runAsAdministrator(context, caller, async (transaction) => {
    if (addedUserIds.some((id) => removedUserIds.includes(id))) {
      throw new AppError('invalid-input', 'addedUserIds and removedUserIds share an id');
    }
    const team = await readTeam(firestore, transaction, caller, teamId);
    const previousUsers = await Promise.all(
      userIds.map((id) => readMember(firestore, transaction, caller, id)),
    );
    const users = previousUsers.map((user) =>
      setMembership(user, teamId, addedUserIds.includes(user.id)),
    );
    const changedUsers = users.filter((user) => !previousUsers.includes(user));
    if (changedUsers.length === 0) return { users };

    for (const { id, teamIds } of changedUsers) {
      transaction.update(getUserReference(firestore, id), { teamIds });
    }
    recordAuditEvent(context, transaction, {
      actor: caller,
      action: 'team-members-changed',
      target: createTeamTarget(team),
      detail: describeMemberChanges(changedUsers, teamId),
    });
    return { users };
  });
}
