import { randomUUID } from 'node:crypto';

import { countSchema, type CrmLogRequest, timestampSchema } from '@deckroam/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { ServerContext } from '../../server-context';
import { createConverter, getCollection } from '../../store/records';

export const LEASE_MS = 3 * 60_000;

/** With the backoff, this spans more than the 24 hours over which Salesforce counts API requests. */
export const MAXIMUM_ATTEMPT_COUNT = 24;

/** The attempts at the CrmLogRequest of the same id. Deleted once that is logged. */
const logJobSchema = z.object({
  attemptCount: countSchema,
  /** Identifies the attempt that is running. */
  leaseId: z.string().nullable(),
  /** The end of the lease, or the next attempt's time. Null once the request has failed. */
  dueAt: timestampSchema.nullable(),
  /** When a Task was sent whose outcome is still unknown. */
  taskSentAt: timestampSchema.nullable(),
});
export type LogJob = z.infer<typeof logJobSchema>;

export interface Attempt {
  request: CrmLogRequest;
  job: LogJob;
}

export function getLogJobs(firestore: Firestore) {
  return firestore.collection('crmLogJobs').withConverter(createConverter(logJobSchema.parse));
}

export async function readLogRecords(
  firestore: Firestore,
  transaction: Transaction,
  sessionId: string,
) {
  const requestReference = getCollection(firestore, 'crmLogRequests').doc(sessionId);
  const jobReference = getLogJobs(firestore).doc(sessionId);
  const request = (await transaction.get(requestReference)).data();
  const job = (await transaction.get(jobReference)).data() ?? {
    attemptCount: 0,
    leaseId: null,
    dueAt: 0,
    taskSentAt: null,
  };
  return { request, requestReference, job, jobReference };
}

/** Takes the lease, or returns null when no attempt is due. */
export function beginAttempt(context: ServerContext, sessionId: string): Promise<Attempt | null> {
  const { firestore, getTime } = context;
  return firestore.runTransaction(async (transaction) => {
    const { request, job, jobReference } = await readLogRecords(firestore, transaction, sessionId);
    if (!request) transaction.delete(jobReference);
    if (request?.status !== 'queued' || Number(job.dueAt) > getTime()) return null;

    const leasedJob = {
      ...job,
      attemptCount: job.attemptCount + 1,
      leaseId: randomUUID(),
      dueAt: getTime() + LEASE_MS,
    };
    transaction.set(jobReference, leasedJob);
    return { request, job: leasedJob };
  });
}

/** Returns false, and writes nothing, when `attempt` no longer holds the lease. */
export function updateLeasedRecords(
  { firestore }: ServerContext,
  attempt: Attempt,
  fields: { job: Partial<LogJob>; request?: Partial<CrmLogRequest> },
): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const records = await readLogRecords(firestore, transaction, attempt.request.id);
    if (records.job.leaseId !== attempt.job.leaseId) return false;
    transaction.update(records.jobReference, fields.job);
    if (fields.request) transaction.update(records.requestReference, fields.request);
    return true;
  });
}
