import { emailSendSchema, type ErrorCode } from '@deckroam/domain';

import type { ServerContext } from '../../server-context';
import type { MailError } from '../mailer';
import {
  canAttempt,
  createErrorFields,
  createNextAttempt,
  getDeliveries,
  readAttemptedSend,
} from './delivery-records';

/** The delay before each retry. */
export const RETRY_DELAYS_MS = [1, 5, 15, 60, 240].map((minutes) => minutes * 60_000);

const FINISHED = { state: 'finished', dueAt: null } as const;

const FAILURE_CODES = {
  temporary: 'email-retries-exhausted',
  refused: 'email-refused',
  unknown: 'email-outcome-unknown',
} as const;

/** Fails a send that the checks refused, unless another invocation has made the attempt. */
export function recordRejection(
  { firestore, getTime }: ServerContext,
  sendId: string,
  errorCode: ErrorCode,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const send = await transaction.get(firestore.collection('emailSends').doc(sendId));
    const delivery = await transaction.get(getDeliveries(firestore).doc(sendId));
    if (!canAttempt(delivery.data(), getTime())) return;
    if (delivery.exists) transaction.update(delivery.ref, FINISHED);
    if (send.get('status') !== 'queued') return;
    transaction.update(send.ref, {
      status: 'failed',
      ...createErrorFields(errorCode),
      // Malformed items would fail every query that returns this record.
      ...(!emailSendSchema.safeParse(send.data()).success && { items: [], itemIds: [] }),
    });
  });
}

/** Counts an error before the lease as an attempt, which is retried like a temporary failure. */
export function recordPreparationFailure(
  { firestore, getTime }: ServerContext,
  sendId: string,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const send = await transaction.get(firestore.collection('emailSends').doc(sendId));
    const delivery = await transaction.get(getDeliveries(firestore).doc(sendId));
    if (!canAttempt(delivery.data(), getTime())) return;
    const attempt = createNextAttempt(delivery.data());
    const retryDelayMs = RETRY_DELAYS_MS[attempt.attemptCount - 1];

    if (send.get('status') !== 'queued') {
      transaction.set(delivery.ref, { ...attempt, ...FINISHED });
    } else if (retryDelayMs !== undefined) {
      transaction.set(delivery.ref, {
        ...attempt,
        state: 'waiting',
        dueAt: getTime() + retryDelayMs,
      });
      transaction.update(send.ref, createErrorFields('email-delayed'));
    } else {
      transaction.set(delivery.ref, { ...attempt, ...FINISHED });
      transaction.update(send.ref, {
        status: 'failed',
        ...createErrorFields(FAILURE_CODES.temporary),
      });
    }
  });
}

export function recordAcceptance(
  { firestore, getTime }: ServerContext,
  sendId: string,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const records = await readAttemptedSend(firestore, transaction, sendId);
    if (records.delivery.state === 'sending') records.updateDelivery(FINISHED);
    // The status is `failed` when the lease expired first.
    const isUnconfirmed = records.send.status === 'queued' || records.send.status === 'failed';
    records.updateSend({
      sentAt: getTime(),
      ...(isUnconfirmed && { status: 'sent', ...createErrorFields(null) }),
    });
  });
}

/** `attemptCount` identifies the attempt, so that a late report cannot end a later one. */
export function recordFailure(
  { firestore, getTime }: ServerContext,
  sendId: string,
  attemptCount: number,
  { failure, response }: Pick<MailError, 'failure' | 'response'>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { send, delivery, updateSend, updateDelivery, appendEvent } = await readAttemptedSend(
      firestore,
      transaction,
      sendId,
    );
    if (delivery.state !== 'sending' || delivery.attemptCount !== attemptCount) return;
    const retryDelayMs = RETRY_DELAYS_MS[attemptCount - 1];

    if (send.status !== 'queued') {
      updateDelivery(FINISHED);
    } else if (failure === 'temporary' && retryDelayMs !== undefined) {
      updateDelivery({ state: 'waiting', dueAt: getTime() + retryDelayMs });
      updateSend(createErrorFields('email-delayed', response));
    } else if (failure === 'bounced') {
      updateDelivery({ state: 'bounced', dueAt: null });
      updateSend({
        status: 'bounced',
        sentAt: getTime(),
        ...createErrorFields('email-bounced', response),
      });
      appendEvent('bounced', getTime());
    } else {
      updateDelivery(FINISHED);
      updateSend({ status: 'failed', ...createErrorFields(FAILURE_CODES[failure], response) });
    }
  });
}
