import { expect, test } from 'vitest';

import { formatHash, parseHash } from '../position';

const ITEMS = [
  { itemIndex: 0, slideCount: 60 },
  { itemIndex: 2, slideCount: 5 },
];

test.each([
  ['#30', 0, 29],
  ['#3.4', 1, 3],
  ['#999', 0, 59],
  ['#0', 0, 0],
  ['#2.4', 0, 0],
  ['#intro', 0, 0],
  ['', 0, 0],
])('the hash "%s" selects item %i, slide %i', (hash, index, slideIndex) => {
  expect(parseHash(hash, ITEMS)).toEqual({ item: ITEMS[index], slideIndex });
});

test.each(ITEMS)('a formatted hash of item $itemIndex parses to the same position', (item) => {
  expect(parseHash(formatHash(item, 3), ITEMS)).toEqual({ item, slideIndex: 3 });
});
