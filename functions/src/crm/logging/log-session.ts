import { AppError, type CrmLogRequest, sessionSchema, timestampSchema } from '@deckroam/domain';
import { logger } from 'firebase-functions';

import {
  type Attempt,
  beginAttempt,
  LEASE_MS,
  MAXIMUM_ATTEMPT_COUNT,
  updateLeasedRecords,
} from './log-jobs';
import { recordFailure, recordLogged } from './record-outcome';
import { createTask, findOwnerId, findTaskId, getClosedStatus } from './salesforce-tasks';
import { createTaskContent } from './task-content';
import { redactIfErased } from '../../erasure/redact-late-records';
import type { ServerContext } from '../../server-context';
import { getRecord } from '../../store/records';
import { getSalesforceSession } from '../connection/sessions';
import { SalesforceError } from '../salesforce-client';
import { consumeUserQuota } from '../user-quota';

/** Salesforce can go on to commit a request for this long after its caller has given up. */
export const LATE_COMMIT_WINDOW_MS = 10 * 60_000;

/** Salesforce's dates end in the year 4000. */
const loggableSessionSchema = sessionSchema.extend({
  startedAt: timestampSchema.max(Date.UTC(4000, 0)),
});

/** The rules cannot check the elements of a Session's lists. */
async function readTaskContent({ firestore }: ServerContext, request: CrmLogRequest) {
  const [snapshot, rep] = await Promise.all([
    firestore.collection('sessions').doc(request.id).get(),
    getRecord(firestore, 'users', request.userId),
  ]);
  if (!snapshot.exists || !rep) {
    throw new AppError('not-found', `Session ${request.id} or its user does not exist`);
  }
  const session = loggableSessionSchema.safeParse(snapshot.data());
  if (!session.success) throw new AppError('invalid-input', session.error.message);
  return { content: createTaskContent(session.data, rep, request.timeZone), repEmail: rep.email };
}

/** Records that a Task may exist before it is sent, so that a crash leaves that knowledge behind. */
async function sendTask(
  context: ServerContext,
  attempt: Attempt,
  fields: object,
  ownerId: string | undefined,
): Promise<string> {
  const time = context.getTime();
  const job = { taskSentAt: time, dueAt: time + LEASE_MS };
  if (!(await updateLeasedRecords(context, attempt, { job }))) {
    throw new AppError('cancelled', `leaseId ${attempt.job.leaseId} was superseded`);
  }
  try {
    return await createTask(context, attempt.request.orgId, fields, ownerId);
  } catch (error) {
    if (error instanceof SalesforceError && !error.isOutcomeUnknown) {
      await updateLeasedRecords(context, attempt, { job: { taskSentAt: null } });
    }
    throw error;
  }
}

async function findOrCreateTask(context: ServerContext, attempt: Attempt): Promise<string> {
  const { request, job } = attempt;
  if (job.attemptCount > MAXIMUM_ATTEMPT_COUNT) {
    throw new AppError('internal', `attempt ${job.attemptCount - 1} did not finish`);
  }
  const { content, repEmail } = await readTaskContent(context, request);
  // Throws without a usable connection, so that waiting for reconnection consumes no quota.
  await getSalesforceSession(context, request.orgId);
  await consumeUserQuota(context, request.userId);

  const lookupTime = context.getTime();
  const existingTaskId = await findTaskId(context, request);
  if (existingTaskId) return existingTaskId;
  if (job.taskSentAt !== null && lookupTime < job.taskSentAt + LATE_COMMIT_WINDOW_MS) {
    throw new AppError('crm-unavailable', `the Task sent at ${job.taskSentAt} may still commit`);
  }

  const [status, ownerId] = await Promise.all([
    getClosedStatus(context, request.orgId),
    findOwnerId(context, request.orgId, repEmail),
  ]);
  const fields = { ...content, WhoId: request.contactId, Status: status };
  return sendTask(context, attempt, fields, ownerId);
}

/** Makes the next attempt at a CrmLogRequest, if one is due. The caller retries when this rejects. */
export async function logSessionToCrm(context: ServerContext, sessionId: string): Promise<void> {
  await redactIfErased(context, 'sessions', sessionId);
  const attempt = await beginAttempt(context, sessionId);
  if (!attempt) return;
  try {
    await recordLogged(context, sessionId, await findOrCreateTask(context, attempt));
  } catch (error) {
    const log = error instanceof AppError ? logger.info : logger.error;
    log(`Logging Session ${sessionId} failed`, error);
    await recordFailure(context, attempt, error);
  }
}
