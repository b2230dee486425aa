import {
  type CallableOutput,
  emailSchema,
  getUserStatus,
  type InvitationResult,
  LIMITS,
  type ParsedInput,
  ROLE_NAMES,
  type User,
} from '@deckroam/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { createUserTarget, recordAuditEvent } from '../audit/record-audit-event';
import type { ServerContext } from '../server-context';
import { newUserSchema, writeNewUser } from './create-user';
import { queueInvitationEmail, readInvitationQuota } from './invitation-records';
import { getUserEmailReference } from './user-emails';
import { getUserReference, runAsAdministrator } from './user-transactions';
import { readTeams } from '../teams/team-records';

/** Returns the result that `email` has if the quota allows it. */
async function checkAddress(
  firestore: Firestore,
  transaction: Transaction,
  orgId: string,
  email: string,
): Promise<InvitationResult> {
  if (!emailSchema.safeParse(email).success) return { email, status: 'invalid' };
  const entry = (await transaction.get(getUserEmailReference(firestore, email))).data();
  if (!entry) return { email, status: 'invited' };

  const user = (await transaction.get(getUserReference(firestore, entry.userId))).data();
  if (user?.orgId !== orgId) return { email, status: 'unavailable' };
  const status = getUserStatus(user) === 'invited' ? 'already-invited' : 'already-member';
  return { email, status };
}

function createInvitedUser(
  fields: Pick<User, 'orgId' | 'email' | 'role' | 'teamIds' | 'invitedAt'>,
): User {
  const localPart = fields.email.slice(0, fields.email.indexOf('@'));
  return newUserSchema.parse({ ...fields, displayName: localPart.slice(0, LIMITS.titleLength) });
}

export function inviteUsers(
  context: ServerContext,
  caller: User,
  { role, ...input }: ParsedInput<'inviteUsers'>,
): Promise<CallableOutput<'inviteUsers'>> {
  const { firestore } = context;
  const { orgId } = caller;
  const emails = [...new Set(input.emails.map((email) => email.trim().toLowerCase()))];

  return runAsAdministrator(context, caller, async (transaction) => {
    const teams = await readTeams(firestore, transaction, caller, input.teamIds);
    const quota = await readInvitationQuota(context, transaction, orgId);
    const results = await Promise.all(
      emails.map((email) => checkAddress(firestore, transaction, orgId, email)),
    );

    // An unavailable address uses the quota too, which limits probing for other users' addresses.
    const quotaConsumingResults = results.filter(
      ({ status }) => status === 'invited' || status === 'unavailable',
    );
    for (const result of quotaConsumingResults.slice(quota.remainingCount))
      result.status = 'limit-reached';
    quota.consume(Math.min(quotaConsumingResults.length, quota.remainingCount));

    const teamIds = teams.map(({ id }) => id);
    for (const { email } of results.filter(({ status }) => status === 'invited')) {
      const user = createInvitedUser({ orgId, email, role, teamIds, invitedAt: context.getTime() });
      writeNewUser(firestore, transaction, user);
      queueInvitationEmail(firestore, transaction, user, caller);
      recordAuditEvent(context, transaction, {
        actor: caller,
        action: 'user-invited',
        target: createUserTarget(user),
        detail: ROLE_NAMES[role],
      });
    }
    return { results };
  });
}
