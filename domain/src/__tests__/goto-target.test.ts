import { expect, test } from 'vitest';

import { findGotoTarget } from '../goto-target';

const SLIDES = [
  { id: 'first', key: 'second' },
  { id: 'second', key: 'pricing' },
];

test.each([
  ['prefers an id to an earlier slide’s key', 'second', SLIDES[1]],
  ['finds a key', 'pricing', SLIDES[1]],
  ['finds nothing for an unknown target', 'other', undefined],
])('%s', (_name, target, expectedSlide) => {
  expect(findGotoTarget(SLIDES, target)).toBe(expectedSlide);
});
