import { expect, test } from 'vitest';

import { getSwipeStep, dampenOverscroll } from '../swipe';

test.each([
  ['a long drag to the left', -0.4, 0, 1],
  ['a long drag to the right', 0.4, 0, -1],
  ['a short, fast flick', -0.05, -2, 1],
  ['a short, slow drag', -0.1, 0, 0],
  ['a drag that is flicked back', -0.3, 4, 0],
])('%s has the expected step', (_, translation, velocity, expectedStep) => {
  expect(getSwipeStep(translation, velocity)).toBe(expectedStep);
});

test('follows the finger between slides', () => {
  expect(dampenOverscroll(1.5, 3)).toBe(1.5);
});

test('slows a drag past the last slide', () => {
  expect(dampenOverscroll(4, 3)).toBe(3.25);
});
