import { type CallableOutput, type ParsedInput, ROLE_NAMES, type User } from '@deckroam/domain';

import { createUserTarget, recordAuditEvent } from '../audit/record-audit-event';
import type { ServerContext } from '../server-context';
import {
  assertNotLastAdministrator,
  getUserReference,
  readMember,
  runAsAdministrator,
} from './user-transactions';
import { readTeams } from '../teams/team-records';

function hasSameIds(first: string[], second: string[]): boolean {
  return first.length === second.length && first.every((id) => second.includes(id));
}

export function updateUser(
  context: ServerContext,
  caller: User,
  input: ParsedInput<'updateUser'>,
): Promise<CallableOutput<'updateUser'>> {
  const { firestore } = context;
  return runAsAdministrator(context, caller, async (transaction) => {
    const previous = await readMember(firestore, transaction, caller, input.userId);
    const teams = await readTeams(firestore, transaction, caller, input.teamIds ?? []);
    const role = input.role ?? previous.role;
    const teamIds = input.teamIds ? teams.map(({ id }) => id) : previous.teamIds;
    const event = { actor: caller, target: createUserTarget(previous) };

    if (role !== previous.role) {
      await assertNotLastAdministrator(firestore, transaction, previous);
      const detail = `${ROLE_NAMES[previous.role]} to ${ROLE_NAMES[role]}`;
      recordAuditEvent(context, transaction, { ...event, action: 'user-role-changed', detail });
    }
    if (!hasSameIds(teamIds, previous.teamIds)) {
      const detail = teams.map(({ name }) => name).join(', ') || 'No teams';
      recordAuditEvent(context, transaction, { ...event, action: 'user-teams-changed', detail });
    }
    transaction.update(getUserReference(firestore, previous.id), { role, teamIds });
    return { user: { ...previous, role, teamIds } };
  });
}

/** Leaves the Auth account enabled: `uploadLateSessions` needs the user's token to refresh. */
export function setUserActive(
  context: ServerContext,
  caller: User,
  { userId, active }: ParsedInput<'setUserActive'>,
): Promise<CallableOutput<'setUserActive'>> {
  const { firestore } = context;
  return runAsAdministrator(context, caller, async (transaction) => {
    const previous = await readMember(firestore, transaction, caller, userId);
    if (previous.active === active) return { user: previous };
    await assertNotLastAdministrator(firestore, transaction, previous);

    const changes = { active, deactivatedAt: active ? null : context.getTime() };
    transaction.update(getUserReference(firestore, userId), changes);
    recordAuditEvent(context, transaction, {
      actor: caller,
      action: active ? 'user-reactivated' : 'user-deactivated',
      target: createUserTarget(previous),
    });
    return { user: { ...previous, ...changes } };
  });
}
