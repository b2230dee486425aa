import { AppError, countSchema } from '@deckroam/domain';
import { z } from 'zod';

import type { ServerContext } from '../server-context';
import { getDailyCount } from '../store/daily-count';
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
  const time = getTime();
  const minute = Math.floor(time / 60_000);

  await firestore.runTransaction(async (transaction) => {
    const quota = (await transaction.get(reference)).data();
    const minuteCount = (quota?.minute === minute ? quota.minuteCount : 0) + 1;
    const { day, count } = getDailyCount(quota, 'dayCount', time);
    const dayCount = count + 1;
    if (minuteCount > OPERATIONS_PER_MINUTE || dayCount > OPERATIONS_PER_DAY) {
      throw new AppError('crm-user-limit', `minuteCount is ${minuteCount}, dayCount ${dayCount}`);
    }
    transaction.set(reference, { minute, minuteCount, day, dayCount });
  });
}
