import { AppError, countSchema, DAY_MS } from '@deckroam/domain';
import { z } from 'zod';

import type { ServerContext } from '../server-context';
import { createConverter } from '../store/records';

/** An operation is a search or an attempt to log, and makes at most five API requests. */
export const OPERATIONS_PER_MINUTE = 60;
export const OPERATIONS_PER_DAY = 500;

/** `minute` and `day` count from the epoch. */
const quotaSchema = z.object({
  minute: countSchema,
  minuteCount: countSchema,
  day: countSchema,
  dayCount: countSchema,
});

/** Counts one operation, so that no user can exhaust the organisation's API allowance. */
export async function consumeUserQuota(context: ServerContext, userId: string): Promise<void> {
  const { firestore, getTime } = context;
  const reference = firestore
    .collection('crmQuotas')
    .withConverter(createConverter(quotaSchema.parse))
    .doc(userId);
  const minute = Math.floor(getTime() / 60_000);
  const day = Math.floor(getTime() / DAY_MS);

  await firestore.runTransaction(async (transaction) => {
    const quota = (await transaction.get(reference)).data();
    const minuteCount = (quota?.minute === minute ? quota.minuteCount : 0) + 1;
    const dayCount = (quota?.day === day ? quota.dayCount : 0) + 1;
    if (minuteCount > OPERATIONS_PER_MINUTE || dayCount > OPERATIONS_PER_DAY) {
      throw new AppError('crm-user-limit', `minuteCount is ${minuteCount}, dayCount ${dayCount}`);
    }
    transaction.set(reference, { minute, minuteCount, day, dayCount });
  });
}
