import { LIMITS } from '@deckroam/domain';
import { expect, test } from 'vitest';

import { createCopyContent } from '../draft-content';

const ORIGINAL = { title: 'Offer', tags: [], personalFields: [], expiresAt: 10 };

test('the title of a copy fits the limit with its suffix', () => {
  const { title } = createCopyContent(
    { ...ORIGINAL, title: 'a'.repeat(LIMITS.titleLength) },
    [],
    0,
  );

  expect(title).toBe(`${'a'.repeat(LIMITS.titleLength - 7)} (copy)`);
});

test.each([
  [9, 10],
  [10, null],
])('a copy made at time %i has expiresAt %s', (time, expected) => {
  expect(createCopyContent(ORIGINAL, [], time).expiresAt).toBe(expected);
});
