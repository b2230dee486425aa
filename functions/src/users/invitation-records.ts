import { countSchema, idSchema, LIMITS, type User } from '@deckroam/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { ServerContext } from '../server-context';
import { getDailyCount } from '../store/daily-count';
import { createConverter } from '../store/records';

const invitationEmailSchema = z.object({ userId: idSchema, inviterId: idSchema });

/** `day` counts from the epoch. */
const quotaSchema = z.object({ day: countSchema, invitationCount: countSchema });

/** Creating a record triggers `sendInvitation`. */
export function getInvitationEmails(firestore: Firestore) {
  return firestore
    .collection('invitationEmails')
    .withConverter(createConverter(invitationEmailSchema.parse));
}

export function queueInvitationEmail(
  firestore: Firestore,
  transaction: Transaction,
  user: User,
  inviter: User,
): void {
  const record = { userId: user.id, inviterId: inviter.id };
  transaction.create(getInvitationEmails(firestore).doc(), record);
}

/** Reads what is left of the organisation's invitations for today. `consume` only writes. */
export async function readInvitationQuota(
  { firestore, getTime }: ServerContext,
  transaction: Transaction,
  orgId: string,
) {
  const reference = firestore
    .collection('invitationQuotas')
    .withConverter(createConverter(quotaSchema.parse))
    .doc(orgId);
  const quota = (await transaction.get(reference)).data();
  const { day, count: usedCount } = getDailyCount(quota, 'invitationCount', getTime());
  return {
    remainingCount: LIMITS.invitationsPerDay - usedCount,
    consume(count: number): void {
      transaction.set(reference, { day, invitationCount: usedCount + count });
    },
  };
}
