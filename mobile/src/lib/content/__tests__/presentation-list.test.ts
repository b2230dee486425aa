import { expect, test } from 'vitest';

import { listPresentations } from '../presentation-list';

const PRESENTATIONS = ['published', 'archived', 'expired'].map((status, index) => ({
  id: status,
  status,
  publishedAt: index,
}));
const DRAFTS = [
  { id: 'published', updatedAt: 1 },
  { id: 'new', updatedAt: 2 },
];

test.each([
  ['published', ['published']],
  ['drafts', ['new', 'published']],
  ['archived', ['expired', 'archived']],
])('the %s filter lists %j', (filter, expected) => {
  expect(listPresentations(PRESENTATIONS, DRAFTS, filter).map(({ id }) => id)).toEqual(expected);
});
