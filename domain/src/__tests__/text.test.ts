import { expect, test } from 'vitest';

import { foldText, getInitials, truncateText } from '../text';

test('truncates by code point', () => {
  expect(truncateText('a😀😀', 2)).toBe('a😀');
});

test('replaces lone surrogates', () => {
  expect(truncateText('\uD83Da\uDE00', 10)).toBe('\uFFFDa\uFFFD');
});

test('folds case and accents', () => {
  expect(foldText('CAFÉ Zürich')).toBe('cafe zurich');
});

test.each([
  ['Demo Sales Rep', 'DR'],
  ['Demo', 'D'],
  ['demo (rep)', 'DR'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(getInitials(name)).toBe(initials);
});
