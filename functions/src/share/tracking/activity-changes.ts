import {
  type ActivityEvent,
  type Capture,
  type EmailActivity,
  LIMITS,
  truncateText,
} from '@deckroam/domain';

import { appendEvents } from '../share-links';

/** Changes of one answer that are at most this far apart become one event. */
export const ANSWER_COLLAPSE_WINDOW_MS = 30_000;

// These three limits and `LIMITS.activityEventCount` keep an activity under Firestore's 1 MiB.
const SLIDE_VIEWS_SIZE_BYTES = 550_000;
const ANSWERS_SIZE_BYTES = 300_000;
const EVENT_VALUE_LENGTH = 200;

/** What Firestore stores for a map beyond the size of its JSON, at most. */
const ENTRY_OVERHEAD_BYTES = 40;

type ItemSlideView = EmailActivity['slideViews'][number];
type ItemAnswer = EmailActivity['answers'][number];

function measureSizeBytes(entries: object[]): number {
  return Buffer.byteLength(JSON.stringify(entries)) + entries.length * ENTRY_OVERHEAD_BYTES;
}

/** Adds the time of `view` to its slide. A new slide is dropped when the list is full. */
export function addSlideView(activity: EmailActivity, view: ItemSlideView): EmailActivity {
  const index = activity.slideViews.findIndex(
    ({ itemIndex, slideId }) => itemIndex === view.itemIndex && slideId === view.slideId,
  );
  if (index >= 0) {
    const slideViews = activity.slideViews.map((entry, entryIndex) =>
      entryIndex === index ? { ...entry, ms: entry.ms + view.ms } : entry,
    );
    return { ...activity, slideViews };
  }
  const slideViews = [...activity.slideViews, view];
  return measureSizeBytes(slideViews) > SLIDE_VIEWS_SIZE_BYTES
    ? activity
    : { ...activity, slideViews };
}

function abbreviateValue(value: string): string {
  const prefix = truncateText(value, EVENT_VALUE_LENGTH);
  return prefix === value ? value : `${prefix}…`;
}

function isSameKey(first: ItemAnswer, second: ItemAnswer): boolean {
  return first.itemIndex === second.itemIndex && first.key === second.key;
}

/** Replaces a recent event of the same answer, and adds none if the two cancel each other. */
function appendAnswerEvent(
  activity: EmailActivity,
  answer: ItemAnswer,
  meetingValue: string,
): ActivityEvent[] {
  const event = {
    ...answer,
    type: 'answer-changed',
    value: abbreviateValue(answer.value),
  } as const;
  const [lastChange, earlierChange] = activity.events
    .filter((entry) => entry.type === 'answer-changed')
    .filter((entry) => isSameKey(entry, answer))
    .reverse();
  if (!lastChange || answer.at - lastChange.at > ANSWER_COLLAPSE_WINDOW_MS) {
    return appendEvents(activity, [event]);
  }
  const events = activity.events.filter((entry) => entry !== lastChange);
  return answer.value === (earlierChange?.value ?? meetingValue) ? events : [...events, event];
}

/** Records `answer` if it differs from the current one, and is within the limits. */
export function changeAnswer(
  activity: EmailActivity,
  answer: ItemAnswer,
  meetingCaptures: Capture[],
): EmailActivity {
  const meetingValue = meetingCaptures.findLast(({ key }) => key === answer.key)?.value ?? '';
  const previousAnswer = activity.answers.find((entry) => isSameKey(entry, answer));
  if (answer.value === (previousAnswer?.value ?? meetingValue)) return activity;

  const answers = activity.answers.filter((entry) => entry !== previousAnswer);
  if (answer.value !== meetingValue) answers.push(answer);

  const itemAnswers = answers.filter(({ itemIndex }) => itemIndex === answer.itemIndex);
  const keyCount = new Set([...meetingCaptures, ...itemAnswers].map(({ key }) => key)).size;
  if (keyCount > LIMITS.captureCount || measureSizeBytes(answers) > ANSWERS_SIZE_BYTES) {
    return activity;
  }
  return { ...activity, answers, events: appendAnswerEvent(activity, answer, meetingValue) };
}
