import fc from 'fast-check';
import { expect, test } from 'vitest';

import { assignPageIds } from '../match-pages';

const FOOTER = 'Example Ltd commercial in confidence all rights reserved';

/** A page is written `image` or `image:text`. */
function createPages(descriptions) {
  return descriptions.map((description) => {
    const [sha256, text = ''] = description.split(':');
    return { image: { sha256 }, text };
  });
}

function matchIds(previous, next) {
  const previousPages = assignPageIds([], createPages(previous), 1);
  return assignPageIds(previousPages, createPages(next), 2).map(({ id }) => id);
}

test('follows reordered images', () => {
  expect(matchIds(['a', 'b', 'c'], ['c', 'a', 'b'])).toEqual(['1-2', '1-0', '1-1']);
});

test('matches HTML pages by path, not by the cover that they share', () => {
  const createHtmlPages = (paths) =>
    paths.map((path) => ({ image: { sha256: 'cover' }, text: path, html: { path } }));
  const previousPages = assignPageIds([], createHtmlPages(['index.html', 'Prices.html']), 1);

  const pages = assignPageIds(
    previousPages,
    createHtmlPages(['index.html', 'about.html', 'prices.html']),
    2,
  );

  expect(pages.map(({ id }) => id)).toEqual(['1-0', '2-1', '1-1']);
});

test('gives an inserted page a new id', () => {
  expect(matchIds(['a', 'b'], ['a', 'x', 'b'])).toEqual(['1-0', '2-1', '1-1']);
});

test('prefers the image to the text', () => {
  expect(matchIds(['a:Prices'], ['x:Prices', 'a:Prices'])).toEqual(['2-0', '1-0']);
});

test('follows identical text when every image changes', () => {
  expect(matchIds(['a:Prices', 'b:Team'], ['x:TEAM', 'y:Prices'])).toEqual(['1-1', '1-0']);
});

test('ignores page numbers that an insertion shifts', () => {
  expect(matchIds(['a:Prices 1', 'b:Team 2'], ['x:Agenda 1', 'y:Prices 2', 'z:Team 3'])).toEqual([
    '2-0',
    '1-0',
    '1-1',
  ]);
});

test.each([
  ['Panels cost 400 each with free fitting', 'Panels cost 450 each with free fitting'],
  ['太陽光パネルの価格は四百円です', '太陽光パネルの価格は五百円です'],
])('follows the edited and moved text %s', (before, after) => {
  expect(matchIds([`a:${before}`, 'b', 'c'], ['b', 'c', `x:${after}`])[2]).toBe('1-0');
});

test('gives the id to the more similar of two pages', () => {
  const next = ['x:solar panels on every roof', 'y:solar panels on every flat roof today'];

  expect(matchIds(['a:solar panels on every flat roof'], next)).toEqual(['2-0', '1-0']);
});

test('pairs duplicates in order', () => {
  expect(matchIds(['blank', 'blank'], ['blank', 'blank', 'blank'])).toEqual(['1-0', '1-1', '2-2']);
});

test('tells which of two blank pages was removed', () => {
  expect(matchIds(['a', 'blank', 'b', 'blank'], ['a', 'b', 'blank'])[2]).toBe('1-3');
});

test('pairs an edited image-only page between matched neighbours', () => {
  expect(matchIds(['a', 'b', 'c'], ['a', 'x', 'c'])[1]).toBe('1-1');
});

test('does not guess between two image-only pages in one page’s position', () => {
  expect(matchIds(['a', 'b', 'c'], ['a', 'x', 'y', 'c'])).toEqual(['1-0', '2-1', '2-2', '1-2']);
});

test('does not pair the pages of unrelated image-only files', () => {
  expect(matchIds(['a', 'b'], ['x', 'y'])).toEqual(['2-0', '2-1']);
});

test('does not pair pages that share only a position and a footer', () => {
  const others = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'].map((name) => `${name}:${FOOTER}`);
  const previous = [...others, `p:Meet our installation team ${FOOTER}`];

  expect(matchIds(previous, [...others, `x:Battery warranty terms ${FOOTER}`])[8]).toBe('2-8');
});

test('keeps every id of 500 pages whose images and text all change', () => {
  const createDeck = (edition) =>
    Array.from(
      { length: 500 },
      (_, index) => `${edition}${index}:model${index} range${index} ${edition} ${FOOTER}`,
    );

  expect(matchIds(createDeck('old'), createDeck('new').reverse())).toEqual(
    Array.from({ length: 500 }, (_, index) => `1-${499 - index}`),
  );
});

test('never gives two pages one id', () => {
  const pages = fc.array(fc.constantFrom('a', 'b', 'c:one', 'd:one', 'e:one two', 'f:two three'));
  fc.assert(
    fc.property(pages, pages, (previous, next) => {
      expect(new Set(matchIds(previous, next)).size).toBe(next.length);
    }),
  );
});
