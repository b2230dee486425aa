import { LIMITS, type ViewerEvent, type ViewerEventBatch } from '@deckroam/domain';

/** Keeps a batch of the longest answers within the 64 KiB that a `keepalive` request may have. */
const EVENTS_PER_BATCH = 10;
const INITIAL_RETRY_DELAY_MS = 2_000;
const MAXIMUM_RETRY_DELAY_MS = 60_000;

export type DeliveryResult = 'delivered' | 'retrying' | 'rejected';

interface EventQueueOptions {
  /** Resolves with the HTTP status. */
  postBatches(batches: ViewerEventBatch[]): Promise<number>;
  onResult(events: ViewerEvent[], result: DeliveryResult): void;
}

function createBatchId(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

function classifyStatus(status: number): DeliveryResult {
  if (status < 300) return 'delivered';
  return status >= 500 || status === 408 || status === 429 ? 'retrying' : 'rejected';
}

/** Posts one batch at a time, so that an older answer cannot overwrite a newer one. */
export function createEventQueue({ postBatches, onResult }: EventQueueOptions) {
  const batches: ViewerEventBatch[] = [];
  let isSending = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const attemptPost = (postedBatches: ViewerEventBatch[]) =>
    postBatches(postedBatches).then(classifyStatus, (): DeliveryResult => 'retrying');

  async function sendPending(): Promise<void> {
    const [batch] = batches;
    if (isSending || !batch) return;
    clearTimeout(retryTimer);
    isSending = true;
    const result = await attemptPost([batch]);
    isSending = false;
    if (result === 'retrying') {
      onResult(
        batches.flatMap(({ events }) => events),
        result,
      );
      retryTimer = setTimeout(sendPending, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAXIMUM_RETRY_DELAY_MS);
      return;
    }
    batches.shift();
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    onResult(batch.events, result);
    await sendPending();
  }

  return {
    sendPending,

    add(events: ViewerEvent[]): void {
      for (let start = 0; start < events.length; start += EVENTS_PER_BATCH) {
        const batchEvents = events.slice(start, start + EVENTS_PER_BATCH);
        batches.push({ batchId: createBatchId(), events: batchEvents });
      }
      void sendPending();
    },

    /**
     * For a page that is closing: posts the batches in order in one request. That includes the one
     * in flight, so that the server ignores it as a repeat if it arrives later.
     */
    sendAllNow(): void {
      const hasWaitingBatch = batches.length > (isSending ? 1 : 0);
      if (hasWaitingBatch) void attemptPost(batches.slice(0, LIMITS.viewerBatchesPerRequest));
    },
  };
}
