import { AppError, DAY_MS, type EmailSend, LIMITS } from '@deckroam/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ApprovedItem } from './approve-item';
import {
  canAttempt,
  createErrorFields,
  createNextAttempt,
  type Delivery,
  getDeliveries,
  getQuotas,
} from './delivery-records';
import type { ServerContext } from '../../server-context';
import { getShareLinks } from '../../share/share-links';
import { getDailyCount } from '../../store/daily-count';
import { getCollection } from '../../store/records';

export const ATTEMPT_LEASE_MS = 5 * 60_000;

async function consumeQuota(
  { firestore, getTime }: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const reference = getQuotas(firestore).doc(userId);
  const quota = (await transaction.get(reference)).data();
  const { day, count: sendCount } = getDailyCount(quota, 'sendCount', getTime());
  if (sendCount >= LIMITS.emailsPerDay) {
    throw new AppError('email-daily-limit', `user ${userId} has sent ${sendCount} emails today`);
  }
  transaction.set(reference, { day, sendCount: sendCount + 1 });
}

/**
 * Leases the send and activates its link, before any SMTP traffic. Returns null when another
 * invocation has made the attempt.
 */
export function beginAttempt(
  context: ServerContext,
  { id, orgId, userId, linkLifetimeDays }: EmailSend,
  items: ApprovedItem[],
): Promise<Delivery | null> {
  const { firestore, getTime } = context;
  const sendReference = getCollection(firestore, 'emailSends').doc(id);
  const deliveryReference = getDeliveries(firestore).doc(id);

  return firestore.runTransaction(async (transaction) => {
    const send = await transaction.get(sendReference);
    const status = send.get('status');
    const delivery = (await transaction.get(deliveryReference)).data();
    if (!canAttempt(delivery, getTime())) return null;
    if (status !== 'queued') throw new AppError('cancelled', `send ${id} has status ${status}`);
    const isFirstLease = send.get('linkExpiresAt') === null;
    if (isFirstLease) await consumeQuota(context, transaction, userId);

    const attempt: Delivery = {
      ...createNextAttempt(delivery),
      state: 'sending',
      dueAt: getTime() + ATTEMPT_LEASE_MS,
    };
    transaction.set(deliveryReference, attempt);
    // No earlier attempt reached the recipient, so a retry can replace these two records.
    transaction.set(getShareLinks(firestore).doc(id), {
      orgId,
      items: items.map(({ title, manifest }) => ({ title, manifest })),
    });
    transaction.set(getCollection(firestore, 'emailActivities').doc(id), {
      id,
      orgId,
      userId,
      slideCount: items.reduce((total, { slideCount }) => total + slideCount, 0),
      slideViews: [],
      answers: [],
      events: [],
    });
    transaction.update(sendReference, {
      ...createErrorFields(null),
      linkExpiresAt: getTime() + linkLifetimeDays * DAY_MS,
    });
    return attempt;
  });
}
