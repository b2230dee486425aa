import { expect, test } from 'vitest';

import { createTitleSearch } from '../title-search';

const CAFE = { title: 'Café équipement', tags: ['retail'] };
const PRICING = { title: 'Pricing (2027)', tags: [] };
const search = createTitleSearch([CAFE, PRICING], ['title', 'tags']);

test.each([
  ['matches all for a blank query', '  ', [CAFE, PRICING]],
  ['ignores case and accents', 'CAFE', [CAFE]],
  ['tolerates a typing error', 'pricng', [PRICING]],
  ['accepts words in any order', '2027 pricing', [PRICING]],
  ['searches every key', 'retail', [CAFE]],
  ['treats punctuation as text', '(2027', [PRICING]],
  ['matches nothing for unrelated text', 'warehouse', []],
])('%s', (_description, query, expected) => {
  expect(search(query)).toEqual(expected);
});
