import {
  AppError,
  type CallableOutput,
  isErased,
  type ParsedInput,
  QUEUED_CRM_LOG_STATE,
  type User,
} from '@deckroam/domain';

import { readLogRecords } from './log-jobs';
import { logSessionToCrm } from './log-session';
import { assertSameOrganisation } from '../../auth/authorisation';
import type { ServerContext } from '../../server-context';
import { getRecord } from '../../store/records';

type RetryInput = ParsedInput<'retryCrmLog'>;

function requeueRequest(context: ServerContext, caller: User, { sessionId, contact }: RetryInput) {
  const { firestore, getTime } = context;
  return firestore.runTransaction(async (transaction) => {
    const records = await readLogRecords(firestore, transaction, sessionId);
    const { request, job } = records;
    assertSameOrganisation(caller, request);
    if (request.userId !== caller.id) {
      throw new AppError('not-owner', `user ${caller.id} does not own request ${sessionId}`);
    }
    if (request.status === 'logged') return;
    if (isErased(request)) throw new AppError('client-erased', `request ${sessionId} is redacted`);

    const isContactChanged = contact !== undefined && contact.id !== request.contactId;
    if (isContactChanged && job.taskSentAt !== null) {
      throw new AppError('crm-outcome-unknown', `a Task may exist on ${request.contactId}`);
    }
    const isRunning = job.leaseId !== null && Number(job.dueAt) > getTime();
    if (isRunning && !isContactChanged) return;

    // A running attempt loses its lease, so it sends no Task to the previous contact.
    transaction.set(records.jobReference, {
      ...job,
      attemptCount: 0,
      leaseId: null,
      dueAt: getTime(),
    });
    transaction.update(records.requestReference, {
      ...QUEUED_CRM_LOG_STATE,
      ...(contact && { contactId: contact.id, contactName: contact.name }),
    });
  });
}

export async function retryCrmLog(
  context: ServerContext,
  caller: User,
  input: RetryInput,
): Promise<CallableOutput<'retryCrmLog'>> {
  await requeueRequest(context, caller, input);
  await logSessionToCrm(context, input.sessionId);
  const request = await getRecord(context.firestore, 'crmLogRequests', input.sessionId);
  assertSameOrganisation(caller, request);
  return { request };
}
