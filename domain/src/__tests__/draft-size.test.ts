import { expect, test } from 'vitest';

import { LIMITS } from '../limits';
import { draftContentSchema } from '../records/presentation';

const EMOJI = '😀';
const EMOJI_BYTES = 4;
const createLongId = (index) => String(index).padStart(128, 'a');
const createList = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));

/** Every field is at its limit, and `noteCount` slides have notes of 10,000 bytes. */
function createLargestDraft(noteCount) {
  return {
    title: EMOJI.repeat(LIMITS.titleLength),
    tags: createList(LIMITS.tagCount, () => EMOJI.repeat(LIMITS.tagLength)),
    expiresAt: null,
    personalFields: createList(LIMITS.personalFieldCount, (index) => ({
      key: createLongId(index),
      label: EMOJI.repeat(LIMITS.fieldLabelLength),
      required: false,
    })),
    slides: createList(LIMITS.slideCount, (index) => ({
      id: createLongId(index),
      documentId: createLongId(index),
      pageId: createLongId(index),
      title: EMOJI.repeat(LIMITS.titleLength),
      notes: index < noteCount ? EMOJI.repeat(10_000 / EMOJI_BYTES) : null,
    })),
  };
}

const MAX_NOTE_COUNT = LIMITS.notesSizeBytes / 10_000;

test('the largest valid draft is under 1 MiB', () => {
  const draft = draftContentSchema.parse(createLargestDraft(MAX_NOTE_COUNT));

  expect(Buffer.byteLength(JSON.stringify(draft))).toBeLessThan(2 ** 20);
});

test('notes beyond the total limit are refused', () => {
  const { error } = draftContentSchema.safeParse(createLargestDraft(MAX_NOTE_COUNT + 1));

  expect(error.issues[0].message).toMatch(/no room for more notes/);
});
