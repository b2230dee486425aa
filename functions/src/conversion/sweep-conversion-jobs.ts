import { AppError } from '@deckroam/domain';

import type { ServerContext } from '../server-context';
import { failJob, getJobs } from './conversion-jobs';

const JOBS_PER_SWEEP = 200;

/** Fails each job whose invocation crashed, timed out or never started. */
export async function sweepConversionJobs(context: ServerContext): Promise<void> {
  const expiredJobs = await getJobs(context.firestore)
    .where('deadline', '<=', context.getTime())
    .limit(JOBS_PER_SWEEP)
    .get();
  const error = new AppError('conversion-failed', 'the conversion stopped without a result');
  for (const snapshot of expiredJobs.docs) await failJob(context, snapshot.data(), error);
}
