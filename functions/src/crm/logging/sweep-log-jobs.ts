import { logger } from 'firebase-functions';
import pLimit from 'p-limit';

import { getLogJobs } from './log-jobs';
import { logSessionToCrm } from './log-session';
import type { ServerContext } from '../../server-context';

const JOBS_PER_SWEEP = 200;
const SWEEP_CONCURRENCY = 5;

/** Makes each retry that is due, and takes over each lease whose invocation crashed or timed out. */
export async function sweepCrmLogJobs(context: ServerContext): Promise<void> {
  const { docs } = await getLogJobs(context.firestore)
    .where('dueAt', '<=', context.getTime())
    .limit(JOBS_PER_SWEEP)
    .get();
  await pLimit(SWEEP_CONCURRENCY).map(docs, ({ id }) =>
    logSessionToCrm(context, id).catch((error) => logger.error(`Sweeping job ${id} failed`, error)),
  );
}
