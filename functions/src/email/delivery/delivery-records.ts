import { randomBytes } from 'node:crypto';

import {
  countSchema,
  type EmailSend,
  type ErrorCode,
  isErased,
  timestampSchema,
  truncateText,
} from '@deckroam/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { appendEvents } from '../../share/share-links';
import { createConverter, getCollection } from '../../store/records';

const ERROR_DETAIL_LENGTH = 300;

export const DELIVERY_ID_PATTERN = /deckroam-[0-9a-f]{32}/;

/** The attempts to deliver the EmailSend of the same id. */
const deliverySchema = z.object({
  /** Matches `DELIVERY_ID_PATTERN`. Unguessable, so that nobody can forge a bounce. */
  deliveryId: z.string(),
  attemptCount: countSchema,
  state: z.enum(['sending', 'waiting', 'finished', 'delivered', 'bounced']),
  /** The end of the lease while `sending`, the next attempt's time while `waiting`, else null. */
  dueAt: timestampSchema.nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

/** The number of emails that the user of the same id sent on `day`, in days since the epoch. */
const quotaSchema = z.object({ day: countSchema, sendCount: countSchema });

export function getDeliveries(firestore: Firestore) {
  return firestore
    .collection('emailDeliveries')
    .withConverter(createConverter(deliverySchema.parse));
}

export function getQuotas(firestore: Firestore) {
  return firestore.collection('emailQuotas').withConverter(createConverter(quotaSchema.parse));
}

export function createDeliveryId(): string {
  return `deckroam-${randomBytes(16).toString('hex')}`;
}

/** Returns the identifying fields of the attempt that follows `delivery`, or of the first. */
export function createNextAttempt(delivery: Delivery | undefined) {
  return {
    deliveryId: delivery?.deliveryId ?? createDeliveryId(),
    attemptCount: (delivery?.attemptCount ?? 0) + 1,
  };
}

/** True before the first attempt, and when a retry is due. */
export function canAttempt(delivery: Delivery | undefined, time: number): boolean {
  return !delivery || (delivery.state === 'waiting' && Number(delivery.dueAt) <= time);
}

export function createErrorFields(errorCode: ErrorCode | null, response: string | null = null) {
  return { errorCode, errorDetail: response && truncateText(response, ERROR_DETAIL_LENGTH) };
}

/** Reads the records of a send that has had an attempt, and returns functions that update them. */
export async function readAttemptedSend(
  firestore: Firestore,
  transaction: Transaction,
  sendId: string,
) {
  const sendReference = getCollection(firestore, 'emailSends').doc(sendId);
  const activityReference = getCollection(firestore, 'emailActivities').doc(sendId);
  const deliveryReference = getDeliveries(firestore).doc(sendId);
  const send = (await transaction.get(sendReference)).data();
  const activity = (await transaction.get(activityReference)).data();
  const delivery = (await transaction.get(deliveryReference)).data();
  if (!send || !activity || !delivery) throw new Error(`sendId ${sendId} has had no attempt`);

  return {
    send,
    delivery,
    // The mail server's words can quote the recipient.
    updateSend: (fields: Partial<EmailSend>) =>
      transaction.update(sendReference, isErased(send) ? { ...fields, errorDetail: null } : fields),
    updateDelivery: (fields: Pick<Delivery, 'state' | 'dueAt'>) =>
      transaction.update(deliveryReference, fields),
    appendEvent: (type: 'delivered' | 'bounced', at: number) =>
      transaction.update(activityReference, { events: appendEvents(activity, [{ type, at }]) }),
  };
}
