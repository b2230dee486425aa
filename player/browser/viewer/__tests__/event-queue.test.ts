import { viewerEventBatchSchema } from '@deckroam/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createEventQueue } from '../event-queue';

const createAnswer = (value) => ({ type: 'answer', itemIndex: 0, key: 'Goal', value });

let postBatch, onResult, queue;
const listBatches = () => postBatch.mock.calls.map(([batch]) => batch);
const listPostedValues = () => listBatches().map(({ events }) => events[0].value);

beforeEach(() => {
  vi.useFakeTimers();
  postBatch = vi.fn().mockResolvedValue(204);
  onResult = vi.fn();
  queue = createEventQueue({ postBatch, onResult });
});
afterEach(() => vi.useRealTimers());

test('splits many events into batches that the server accepts', async () => {
  const events = Array.from({ length: 205 }, (_, index) => createAnswer(String(index)));
  queue.add(events);
  await vi.runAllTimersAsync();
  expect(listBatches().flatMap((batch) => viewerEventBatchSchema.parse(batch).events)).toEqual(
    events,
  );
});

test('retries a failed batch under the same batchId', async () => {
  postBatch.mockRejectedValueOnce(new Error('offline')).mockResolvedValueOnce(429);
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
  postBatch.mockResolvedValueOnce(500);
  queue.add([createAnswer('old')]);
  queue.add([createAnswer('new')]);
  await vi.runAllTimersAsync();
  expect(listPostedValues()).toEqual(['old', 'old', 'new']);
});

test('does not retry a rejected batch', async () => {
  postBatch.mockResolvedValueOnce(400);
  queue.add([createAnswer('old')]);
  await vi.runAllTimersAsync();
  expect(onResult.mock.calls).toEqual([[[createAnswer('old')], 'rejected']]);
});

test('starts the waiting batches when the page closes', () => {
  queue.add([createAnswer('old')]);
  queue.add([createAnswer('new')]);
  queue.sendAllNow();
  expect(listPostedValues()).toEqual(['old', 'new']);
});
