import { expect, test } from 'vitest';

import { isUpdateNeeded, planUpdate } from '../presentation-updates';

function createPage(id, fields = {}) {
  return { id, image: { sha256: id }, title: '', notes: '', links: [], ...fields };
}

function createSlide(page, pageIndex, fields = {}) {
  const title = page.title || `Slide ${pageIndex + 1}`;
  const { id, notes } = page;
  return { id: `slide-${id}`, documentId: 'deck', pageIndex, title, notes, page, ...fields };
}

function planWithPages(slides, pages) {
  const documentVersions = Object.fromEntries(slides.map(({ documentId }) => [documentId, 1]));
  return planUpdate({ slides, documentVersions }, new Map([['deck', { version: 2, pages }]]));
}

const FIRST = createPage('1-0', { title: 'Prices', notes: 'Old notes' });
const SECOND = createPage('1-1');
const EDITED = { ...FIRST, image: { sha256: 'edited' }, title: 'New prices', notes: 'New notes' };
const SLIDES = [createSlide(FIRST, 0), createSlide(SECOND, 1)];

test('keeps the slide ids and order when pages move', () => {
  const { slides } = planWithPages(SLIDES, [SECOND, EDITED]);

  expect(slides).toMatchObject([
    { id: 'slide-1-0', pageIndex: 1, page: EDITED },
    { id: 'slide-1-1', pageIndex: 0 },
  ]);
});

test('takes the new page’s title and notes', () => {
  const { slides } = planWithPages(SLIDES, [EDITED, SECOND]);

  expect(slides[0]).toMatchObject({ title: 'New prices', notes: 'New notes' });
});

test('keeps a custom title and notes', () => {
  const custom = { title: 'Your quote', notes: 'Pause here' };

  expect(planWithPages([createSlide(FIRST, 0, custom)], [EDITED]).slides[0]).toMatchObject(custom);
});

test('leaves the slides and version of another document', () => {
  const other = createSlide(SECOND, 1, { documentId: 'other' });

  const plan = planWithPages([SLIDES[0], other], [EDITED]);

  expect(plan.slides[1]).toEqual(other);
  expect(plan.documentVersions).toEqual({ deck: 2, other: 1 });
});

test('reports a slide whose page is gone, and renumbers default titles', () => {
  const plan = planWithPages(SLIDES, [SECOND]);

  expect(plan.removedSlides).toEqual([SLIDES[0]]);
  expect(plan.slides).toMatchObject([{ id: 'slide-1-1', title: 'Slide 1' }]);
});

test('counts only added pages as new', () => {
  expect(planWithPages([SLIDES[0]], [FIRST, SECOND, createPage('2-2')]).newPageCount).toBe(1);
});

test.each([
  ['an inserted page', [createPage('2-0'), FIRST, SECOND], false],
  ['new notes', [{ ...FIRST, notes: 'New notes' }, SECOND], true],
  ['a new link', [{ ...FIRST, links: [{ target: { url: 'https://example.com' } }] }, SECOND], true],
])('decides whether %s needs an update', (_, pages, expected) => {
  expect(isUpdateNeeded(planWithPages(SLIDES, pages))).toBe(expected);
});
