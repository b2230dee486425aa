import { LIMITS } from '@deckroam/domain';
import { expect, test } from 'vitest';

import { addSlideView, ANSWER_COLLAPSE_WINDOW_MS, changeAnswer } from '../activity-changes';

const EMPTY_ACTIVITY = { slideViews: [], answers: [], events: [] };
const MEETING_CAPTURES = [{ key: 'budget', value: '5', at: 0 }];
const LATER = ANSWER_COLLAPSE_WINDOW_MS + 1;

function applyAnswers(answers, activity = EMPTY_ACTIVITY) {
  return answers.reduce(
    (result, fields) =>
      changeAnswer(result, { itemIndex: 0, key: 'budget', at: 0, ...fields }, MEETING_CAPTURES),
    activity,
  );
}

/** Follows https://firebase.google.com/docs/firestore/storage-size. */
function measureStoredBytes(value) {
  if (typeof value === 'number') return 8;
  if (typeof value === 'string') return Buffer.byteLength(value) + 1;
  const parts = Array.isArray(value) ? value : Object.entries(value).flat();
  const overheadBytes = Array.isArray(value) ? 0 : 32;
  return parts.reduce((total, part) => total + measureStoredBytes(part), overheadBytes);
}

test('collapses successive changes of one answer', () => {
  const { events } = applyAnswers([{ value: '6' }, { value: '7', at: 500 }]);

  expect(events).toMatchObject([{ value: '7', at: 500 }]);
});

test('keeps changes that are far apart', () => {
  const { events, answers } = applyAnswers([{ value: '6' }, { value: '7', at: LATER }]);

  expect(events).toMatchObject([{ value: '6' }, { value: '7' }]);
  expect(answers).toMatchObject([{ value: '7' }]);
});

test('repeating the last change is no change', () => {
  const { events } = applyAnswers([{ value: '6' }, { value: '6', at: LATER }]);

  expect(events).toMatchObject([{ at: 0 }]);
});

test('a change that is undone at once leaves nothing', () => {
  expect(applyAnswers([{ value: '6' }, { value: '5', at: 500 }])).toEqual(EMPTY_ACTIVITY);
});

test('keeps the same key of two items apart', () => {
  const { events } = applyAnswers([{ value: '6' }, { value: '7', itemIndex: 1 }]);

  expect(events).toHaveLength(2);
});

test('the meeting’s answers count towards the capture limit', () => {
  const { answers } = applyAnswers(
    Array.from({ length: LIMITS.captureCount }, (_, index) => ({ key: `${index}`, value: 'a' })),
  );

  expect(answers).toHaveLength(LIMITS.captureCount - 1);
});

test('stays under 1 MiB at every limit', () => {
  const createText = (prefix, length) => prefix + '😀'.repeat(length - prefix.length);
  let activity = EMPTY_ACTIVITY;
  for (let index = 0; index < 1000; index++) {
    const slideId = String(index).padStart(128, '0');
    const title = createText('', LIMITS.titleLength);
    activity = addSlideView(activity, { itemIndex: 0, slideId, title, ms: 1 });
  }
  const answers = Array.from({ length: 400 }, (_, index) => ({
    key: createText(`${index % LIMITS.captureCount}`, LIMITS.captureKeyLength),
    value: createText(`${index}`, LIMITS.captureValueLength),
    at: index * LATER,
  }));

  activity = applyAnswers(answers, activity);

  expect(activity.events).toHaveLength(LIMITS.activityEventCount);
  expect(measureStoredBytes(activity)).toBeLessThan(2 ** 20 - 2000);
});
