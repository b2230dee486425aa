import { beforeEach, expect, test } from 'vitest';

import { createReadingTimer } from '../reading-timer';

let now, timer;

beforeEach(() => {
  now = 0;
  timer = createReadingTimer(() => now);
  timer.setSlide({ itemIndex: 0, slideId: 'a' });
});

function takeTotalMs(durationMs) {
  let totalMs = 0;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 10_000) {
    now += 10_000;
    for (const { ms } of timer.takeEvents()) totalMs += ms;
  }
  return totalMs;
}

test('counts only the time after the first interaction', () => {
  now += 5_000;
  timer.recordInteraction();
  expect(takeTotalMs(10_000)).toBe(10_000);
});

test('stops two minutes after the last interaction', () => {
  timer.recordInteraction();
  expect(takeTotalMs(600_000)).toBe(120_000);
});

test('counts nothing while the page is hidden', () => {
  timer.recordInteraction();
  timer.setVisible(false);
  expect(takeTotalMs(20_000)).toBe(0);
});

test('counts nothing while the device sleeps', () => {
  timer.recordInteraction();
  now += 3_600_000;
  expect(timer.takeEvents()).toEqual([]);
});

test('reports one total for each slide', () => {
  timer.recordInteraction();
  for (const slideId of ['b', 'a', 'b']) {
    now += 1_000;
    timer.setSlide({ itemIndex: 0, slideId });
  }
  expect(timer.takeEvents()).toMatchObject([
    { slideId: 'a', ms: 2_000 },
    { slideId: 'b', ms: 1_000 },
  ]);
});
