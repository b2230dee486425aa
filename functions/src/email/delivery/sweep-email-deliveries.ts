import { logger } from 'firebase-functions';
import pLimit from 'p-limit';

import { deliverEmail } from './deliver-email';
import { getDeliveries } from './delivery-records';
import { recordFailure } from './record-outcome';
import type { ServerContext } from '../../server-context';

const DELIVERIES_PER_SWEEP = 200;
const SWEEP_CONCURRENCY = 8;

export const SWEEP_FUNCTION_TIMEOUT_SECONDS = 540;

/** Makes each retry that is due, and fails each attempt whose invocation crashed or timed out. */
export async function sweepEmailDeliveries(context: ServerContext): Promise<void> {
  const { docs } = await getDeliveries(context.firestore)
    .where('dueAt', '<=', context.getTime())
    .limit(DELIVERIES_PER_SWEEP)
    .get();
  await pLimit(SWEEP_CONCURRENCY).map(docs, (snapshot) => {
    const { state, attemptCount } = snapshot.data();
    const result =
      state === 'sending'
        ? recordFailure(context, snapshot.id, attemptCount, { failure: 'unknown', response: null })
        : deliverEmail(context, snapshot.id);
    return result.catch((error) => logger.error(`Sweeping email ${snapshot.id} failed`, error));
  });
}
