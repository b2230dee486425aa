import { expect, test, vi } from 'vitest';

import { PageIndex, searchPages } from '../page-index';
import { createSnippet, parseQuery } from '../search-text';

const CONTENT = { itemId: 'document_1', manifest: { sha256: 'first' } };

function createManifest(pages) {
  return {
    kind: 'document',
    pages: pages.map((page, index) => ({ id: `${index}`, title: '', text: '', ...page })),
  };
}

async function findPageIndexes(pages, query) {
  const items = await new PageIndex(async () => createManifest(pages)).loadItems([CONTENT]);
  return searchPages(items, query).map(({ page }) => page.index);
}

test.each([
  ['case and accents', 'Le CAFÉ ouvre', 'cafe'],
  ['an accent in the query', 'The cafe opens', 'café'],
  ['the start of a word', 'Battery storage', 'batt'],
  ['words in another order', 'Battery storage', 'storage battery'],
  ['punctuation before a word', 'Ten-year (warranty)', 'year warranty'],
  ['a curly apostrophe', 'O’Brien', "o'brien"],
  ['letters with a stroke', 'Łódź and Ørsted', 'lodz orsted'],
  ['a ligature', 'Eﬃcient panels', 'efficient'],
  ['text without spaces', '太陽光発電の導入', '発電'],
  ['regular expression syntax', 'Save 20% (net)', '(net'],
])('matches %s', async (_, text, query) => {
  expect(await findPageIndexes([{ text: 'Other' }, { text }], query)).toEqual([1]);
});

test('does not match the middle of a word', async () => {
  expect(await findPageIndexes([{ text: 'start' }], 'art')).toEqual([]);
});

test('requires every word', async () => {
  expect(await findPageIndexes([{ text: 'solar' }, { text: 'solar roof' }], 'solar roof')).toEqual([
    1,
  ]);
});

test('finds nothing for a query of punctuation', async () => {
  expect(await findPageIndexes([{ text: 'Why?!' }], '?!')).toEqual([]);
});

test('ranks a match in the title first', async () => {
  expect(await findPageIndexes([{ text: 'prices' }, { title: 'Prices' }], 'prices')).toEqual([
    1, 0,
  ]);
});

test('reads a manifest again only when it changes', async () => {
  const loadManifest = vi.fn(async () => createManifest([{}]));
  const index = new PageIndex(loadManifest);

  await index.loadItems([CONTENT]);
  await index.loadItems([CONTENT]);
  await index.loadItems([{ ...CONTENT, manifest: { sha256: 'second' } }]);

  expect(loadManifest).toHaveBeenCalledTimes(2);
});

test('leaves out an item whose manifest cannot be read', async () => {
  const index = new PageIndex(() => Promise.reject(new Error('offline')));

  expect(await index.loadItems([CONTENT])).toEqual([]);
});

test('starts a snippet shortly before the match, in the original spelling', () => {
  const text = 'one two three four five\nCafé seven';

  expect(createSnippet({ title: 'one', text }, parseQuery('cafe'))).toBe(
    '…three four five Café seven',
  );
});

test('reads no manifest once the search is aborted', async () => {
  const loadManifest = vi.fn(async () => createManifest([{}]));

  await new PageIndex(loadManifest).loadItems([CONTENT], AbortSignal.abort());

  expect(loadManifest).not.toHaveBeenCalled();
});
