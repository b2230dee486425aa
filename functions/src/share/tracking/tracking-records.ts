import { setTimeout } from 'node:timers/promises';

import {
  countSchema,
  type EmailActivity,
  emailActivitySchema,
  type EmailSend,
  emailSendSchema,
  idSchema,
  timestampSchema,
} from '@deckroam/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getViewNotificationReference } from './view-notification';
import type { ServerContext } from '../../server-context';

const MAXIMUM_ATTEMPT_COUNT = 40;
const RETRY_DELAY_STEP_MS = 20;
const CONFLICT_STATUSES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS];

const trackingStateSchema = z.object({
  /** The time of the last counted pixel load, until a link visit follows it. */
  pixelOpenedAt: timestampSchema.nullable().default(null),
  hasInteraction: z.boolean().default(false),
  recentBatchIds: z.array(idSchema).default([]),
  rateWindowStartedAt: timestampSchema.default(0),
  rateWindowBatchCount: countSchema.default(0),
  /** The clock time up to which reading time has been credited. */
  readingCreditedUntil: timestampSchema.default(0),
});

/** The server's bookkeeping for the EmailSend of the same id. */
export type TrackingState = z.infer<typeof trackingStateSchema>;

export interface TrackingRecords {
  send: EmailSend;
  activity: EmailActivity;
  state: TrackingState;
}

export interface TrackingChange {
  send?: Partial<EmailSend>;
  activity: Partial<EmailActivity>;
  state: Partial<TrackingState>;
  /** Queues the email that tells the sender of the first view. */
  notifiesSender?: boolean;
}

/** Returns null to write nothing. It runs again after each conflict. */
type ComputeChange = (records: TrackingRecords) => TrackingChange | null;

async function attemptUpdate(
  { firestore, getTime }: ServerContext,
  sendId: string,
  computeChange: ComputeChange,
): Promise<void> {
  const readSnapshot = (collection: string) => firestore.collection(collection).doc(sendId).get();
  const [state, send, activity] = await Promise.all([
    readSnapshot('shareTrackingStates'),
    readSnapshot('emailSends'),
    readSnapshot('emailActivities'),
  ]);
  // An erasure after this read changes the activity, which fails the precondition below.
  if (activity.get('erasedAt') !== undefined) return;
  const change = computeChange({
    send: emailSendSchema.parse(send.data()),
    activity: emailActivitySchema.parse(activity.data()),
    state: trackingStateSchema.parse(state.data() ?? {}),
  });
  if (!change) return;

  const batch = firestore.batch();
  if (state.exists) batch.update(state.ref, change.state, { lastUpdateTime: state.updateTime });
  else batch.create(state.ref, change.state);
  batch.update(activity.ref, change.activity, { lastUpdateTime: activity.updateTime });
  if (change.send) batch.update(send.ref, change.send, { lastUpdateTime: send.updateTime });
  if (change.notifiesSender) {
    const notification = { viewedAt: getTime(), isClaimed: false };
    batch.create(getViewNotificationReference(firestore, sendId), notification);
  }
  await batch.commit();
}

/**
 * Updates a send's records atomically, with preconditions instead of a transaction. Concurrent
 * transactions on one record deadlock on their read locks and back off for seconds, whereas here
 * one writer succeeds in every round.
 */
export async function updateTrackingRecords(
  context: ServerContext,
  sendId: string,
  computeChange: ComputeChange,
): Promise<void> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptUpdate(context, sendId, computeChange);
    } catch (error) {
      const isConflict = CONFLICT_STATUSES.includes((error as { code: GrpcStatus }).code);
      if (!isConflict || attemptCount === MAXIMUM_ATTEMPT_COUNT) throw error;
      await setTimeout(Math.random() * attemptCount * RETRY_DELAY_STEP_MS);
    }
  }
}
