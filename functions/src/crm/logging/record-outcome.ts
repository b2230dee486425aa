import { type ErrorCode, getErrorCode, HOUR_MS, truncateText } from '@deckroam/domain';

import { type Attempt, getLogJobs, MAXIMUM_ATTEMPT_COUNT, updateLeasedRecords } from './log-jobs';
import type { ServerContext } from '../../server-context';
import { getCollection } from '../../store/records';
import { SalesforceError } from '../salesforce-client';

const FIRST_RETRY_DELAY_MS = 60_000;
export const MAXIMUM_RETRY_DELAY_MS = 2 * HOUR_MS;
export const RECONNECTION_POLL_MS = 5 * 60_000;
const ERROR_DETAIL_LENGTH = 500;

const TEMPORARY_CODES: ErrorCode[] = [
  'crm-unavailable',
  'crm-limit-reached',
  'crm-user-limit',
  'internal',
];

/** How Salesforce refuses a `WhoId` that is deleted, merged, unknown or hidden. */
const MISSING_CONTACT_ERROR_CODES = [
  'ENTITY_IS_DELETED',
  'INVALID_CROSS_REFERENCE_KEY',
  'INSUFFICIENT_ACCESS_ON_CROSS_REFERENCE_ENTITY',
  'INVALID_QUERY_FILTER_OPERATOR',
  'MALFORMED_ID',
];

function describeError(error: unknown): { errorCode: ErrorCode; errorDetail: string | null } {
  if (!(error instanceof SalesforceError) || error.code !== 'crm-refused') {
    return { errorCode: getErrorCode(error), errorDetail: null };
  }
  if (MISSING_CONTACT_ERROR_CODES.includes(error.errorCode ?? '')) {
    return { errorCode: 'crm-contact-missing', errorDetail: null };
  }
  return {
    errorCode: error.code,
    errorDetail:
      error.salesforceMessage && truncateText(error.salesforceMessage, ERROR_DETAIL_LENGTH),
  };
}

/** `dueAt` is null when the failure is final. Waiting for reconnection uses up no attempts. */
function planRetry(errorCode: ErrorCode, attemptCount: number, time: number) {
  if (errorCode === 'crm-reconnect-needed') {
    return { attemptCount: 0, dueAt: time + RECONNECTION_POLL_MS };
  }
  const canRetry = TEMPORARY_CODES.includes(errorCode) && attemptCount < MAXIMUM_ATTEMPT_COUNT;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAXIMUM_RETRY_DELAY_MS);
  return { attemptCount, dueAt: canRetry ? time + delayMs : null };
}

export async function recordFailure(
  context: ServerContext,
  attempt: Attempt,
  error: unknown,
): Promise<void> {
  const errorFields = describeError(error);
  const retry = planRetry(errorFields.errorCode, attempt.job.attemptCount, context.getTime());
  await updateLeasedRecords(context, attempt, {
    job: { ...retry, leaseId: null },
    request: { ...errorFields, status: retry.dueAt === null ? 'failed' : 'queued' },
  });
}

/** Needs no lease: the Task exists, whichever attempt has learnt of it. */
export async function recordLogged(
  { firestore }: ServerContext,
  sessionId: string,
  taskId: string,
): Promise<void> {
  const fields = { status: 'logged', taskId, errorCode: null, errorDetail: null } as const;
  await firestore
    .batch()
    .update(getCollection(firestore, 'crmLogRequests').doc(sessionId), fields)
    .update(getCollection(firestore, 'sessions').doc(sessionId), { crmLogged: true })
    .delete(getLogJobs(firestore).doc(sessionId))
    .commit();
}
