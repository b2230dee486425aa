import { viewerEventBatchesSchema } from '@deckroam/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createEventQueue } from '../event-queue';

const createAnswer = (value) => ({ type: 'answer', itemIndex: 0, key: 'Goal', value });

let postBatches, onResult, queue;
const listBatches = () =>
  postBatches.mock.calls.flatMap(([batches]) => viewerEventBatchesSchema.parse(batches));
const listPostedValues = () => listBatches().map(({ events }) => events[0].value);

beforeEach(() => {
  vi.useFakeTimers();
  postBatches = vi.fn().mockResolvedValue(204);
  onResult = vi.fn();
  queue = createEventQueue({ postBatches, onResult });
});
afterEach(() => vi.useRealTimers());

test('splits many events into batches that the server accepts', async () => {
  const events = Array.from({ length: 205 }, (_, index) => createAnswer(String(index)));
  queue.add(events);
  await vi.runAllTimersAsync();
  expect(listBatches().flatMap((batch) => batch.events)).toEqual(events);
});

test('retries a failed batch under the same batchId', async () => {
  postBatches.mockRejectedValueOnce(new Error('offline')).mockResolvedValueOnce(429);
  queue.add([createAnswer('old')]);
  await vi.runAllTimersAsync();
  expect(new Set(listBatches().map(({ batchId }) => batchId)).size).toBe(1);
  expect(onResult.mock.calls.map(([, result]) => result)).toEqual([
    'retrying',
    'retrying',
    'delivered',
  ]);
});

test('posts a newer answer only after the older one', async () => {
  postBatches.mockResolvedValueOnce(500);
  queue.add([createAnswer('old')]);
  queue.add([createAnswer('new')]);
  await vi.runAllTimersAsync();
  expect(listPostedValues()).toEqual(['old', 'old', 'new']);
});

test('does not retry a rejected batch', async () => {
  postBatches.mockResolvedValueOnce(400);
  queue.add([createAnswer('old')]);
  await vi.runAllTimersAsync();
  expect(onResult.mock.calls).toEqual([[[createAnswer('old')], 'rejected']]);
});

test('posts the batch in flight and the waiting ones in one request when the page closes', () => {
  queue.add([createAnswer('old')]);
  queue.add([createAnswer('new')]);
  queue.sendAllNow();
  const [[[batchInFlight]], [closingBatches]] = postBatches.mock.calls;
  expect(closingBatches).toMatchObject([batchInFlight, { events: [createAnswer('new')] }]);
});
