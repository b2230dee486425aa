import { createCapture, type EmailActivity, type EmailSend } from '@deckroam/domain';

import { addSlideView, changeAnswer } from './activity-changes';
import { createOpenedFields } from './count-open';
import { type TrackingState, updateTrackingRecords } from './tracking-records';
import type { ValidatedBatch, ValidatedEvent } from './validate-batch';
import type { ServerContext } from '../../server-context';

export const RATE_WINDOW_MS = 60_000;
export const BATCHES_PER_RATE_WINDOW = 120;

/** The most reading time that can arrive at once, as it does after a lost connection. */
export const READING_BURST_MS = 5 * 60_000;

const RECENT_BATCH_ID_COUNT = 2 * BATCHES_PER_RATE_WINDOW;

export class RateLimitError extends Error {}

function countBatch(state: TrackingState, time: number): Partial<TrackingState> {
  if (time - state.rateWindowStartedAt >= RATE_WINDOW_MS) {
    return { rateWindowStartedAt: time, rateWindowBatchCount: 1 };
  }
  if (state.rateWindowBatchCount >= BATCHES_PER_RATE_WINDOW) {
    throw new RateLimitError(`rateWindowBatchCount reached ${BATCHES_PER_RATE_WINDOW}`);
  }
  return { rateWindowBatchCount: state.rateWindowBatchCount + 1 };
}

interface EventOptions {
  send: EmailSend;
  time: number;
  readingAllowanceMs: number;
}

function applyEvents(
  initialActivity: EmailActivity,
  events: ValidatedEvent[],
  { send, time, readingAllowanceMs }: EventOptions,
) {
  let activity = initialActivity;
  let unusedAllowanceMs = readingAllowanceMs;
  for (const event of events) {
    const { itemIndex } = event;
    if (event.type === 'read') {
      const { slideId, title } = event;
      const ms = Math.min(event.ms, unusedAllowanceMs);
      unusedAllowanceMs -= ms;
      if (ms > 0) activity = addSlideView(activity, { itemIndex, slideId, title, ms });
    } else {
      const capture = createCapture(event.key, event.value, time);
      const meetingCaptures = send.items[itemIndex]?.captures ?? [];
      if (capture) activity = changeAnswer(activity, { ...capture, itemIndex }, meetingCaptures);
    }
  }
  const { slideViews, answers } = activity;
  return { activityFields: { slideViews, answers, events: activity.events }, unusedAllowanceMs };
}

/** Ignores a repeated `batchId`. Rejects with a `RateLimitError` past the rate limit. */
export function recordViewerEvents(
  context: ServerContext,
  sendId: string,
  { batchId, events }: ValidatedBatch,
): Promise<void> {
  return updateTrackingRecords(context, sendId, ({ send, activity, state }) => {
    if (state.recentBatchIds.includes(batchId)) return null;
    const time = context.getTime();
    const rateFields = countBatch(state, time);
    const elapsedMs = Math.max(0, time - state.readingCreditedUntil);
    const { activityFields, unusedAllowanceMs } = applyEvents(activity, events, {
      send,
      time,
      readingAllowanceMs: Math.min(elapsedMs, READING_BURST_MS),
    });
    return {
      // A page that the browser prefetched is read without a counted request.
      send: send.opens === 0 ? createOpenedFields(send, time) : undefined,
      activity: activityFields,
      state: {
        ...rateFields,
        hasInteraction: true,
        recentBatchIds: [...state.recentBatchIds, batchId].slice(-RECENT_BATCH_ID_COUNT),
        readingCreditedUntil: time - unusedAllowanceMs,
      },
      notifiesSender: send.notifiesOnView && !state.hasInteraction,
    };
  });
}
