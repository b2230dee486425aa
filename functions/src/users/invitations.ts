import {
  AppError,
  type CallableOutput,
  INVITATION_RESEND_INTERVAL_MS,
  type ParsedInput,
  type User,
} from '@deckroam/domain';

import { createUserTarget, recordAuditEvent } from '../audit/record-audit-event';
import { assertSameOrganisation } from '../auth/authorisation';
import { queueCleanup } from '../organisations/cleanup-jobs';
import type { ServerContext } from '../server-context';
import { queueInvitationEmail, readInvitationQuota } from './invitation-records';
import { getUserEmailReference } from './user-emails';
import { getUserReference, readMember, runAsAdministrator } from './user-transactions';

function assertInvited(user: User): asserts user is User & { invitedAt: number } {
  if (user.invitedAt === null) {
    throw new AppError('invitation-accepted', `user ${user.id} has signed in`);
  }
}

export function resendInvitation(
  context: ServerContext,
  caller: User,
  { userId }: ParsedInput<'resendInvitation'>,
): Promise<CallableOutput<'resendInvitation'>> {
  const { firestore } = context;
  return runAsAdministrator(context, caller, async (transaction) => {
    const user = await readMember(firestore, transaction, caller, userId);
    assertInvited(user);
    if (!user.active) throw new AppError('invalid-input', `user ${userId} is not active`);
    const now = context.getTime();
    if (now < user.invitedAt + INVITATION_RESEND_INTERVAL_MS) return { user };

    const quota = await readInvitationQuota(context, transaction, caller.orgId);
    if (quota.remainingCount === 0) {
      throw new AppError('invitation-daily-limit', `orgId ${caller.orgId} has used today's quota`);
    }
    quota.consume(1);
    transaction.update(getUserReference(firestore, userId), { invitedAt: now });
    queueInvitationEmail(firestore, transaction, user, caller);
    const target = createUserTarget(user);
    recordAuditEvent(context, transaction, { actor: caller, action: 'invitation-resent', target });
    return { user: { ...user, invitedAt: now } };
  });
}

export function cancelInvitation(
  context: ServerContext,
  caller: User,
  { userId }: ParsedInput<'cancelInvitation'>,
): Promise<CallableOutput<'cancelInvitation'>> {
  const { firestore } = context;
  const reference = getUserReference(firestore, userId);
  return runAsAdministrator(context, caller, async (transaction) => {
    const user = (await transaction.get(reference)).data();
    if (!user) return {};
    assertSameOrganisation(caller, user);
    assertInvited(user);

    transaction.delete(reference);
    transaction.delete(getUserEmailReference(firestore, user.email));
    queueCleanup(firestore, transaction, { kind: 'invitation', orgId: user.orgId, id: userId });
    recordAuditEvent(context, transaction, {
      actor: caller,
      action: 'invitation-cancelled',
      target: createUserTarget(user),
    });
    return {};
  });
}

/** Returns the user after the first sign-in, or undefined if the invitation was just cancelled. */
export function acceptInvitation(
  { firestore }: ServerContext,
  userId: string,
): Promise<User | undefined> {
  const reference = getUserReference(firestore, userId);
  return firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(reference)).data();
    if (!user?.active) return undefined;
    transaction.update(reference, { invitedAt: null });
    return { ...user, invitedAt: null };
  });
}
