import { describe, expect, test } from 'vitest';

import {
  addTag,
  appendPages,
  createDraftSlides,
  isContentEmpty,
  insertSlide,
  removeSlide,
  setTitle,
  suggestTags,
} from '../draft-content';

const EMPTY_CONTENT = { title: '', tags: [], slides: [], personalFields: [], expiresAt: null };

function createSlide(id) {
  return { id, documentId: 'document', pageId: `page-${id}`, title: null, notes: null };
}

function createContent(...slideIds) {
  return { ...EMPTY_CONTENT, slides: slideIds.map(createSlide) };
}

function createPublishedSlide(fields, pageFields = {}) {
  const page = { id: 'page-a', title: 'Costs', notes: 'Pause here', ...pageFields };
  return { id: 'a', documentId: 'document', title: 'Costs', notes: 'Pause here', page, ...fields };
}

describe('createDraftSlides', () => {
  test('keeps the ids, and lets default titles and notes follow the page', () => {
    expect(createDraftSlides([createPublishedSlide({})])).toEqual([createSlide('a')]);
  });

  test('keeps a title and notes that differ from the page', () => {
    const fields = { title: 'Your costs', notes: '' };

    expect(createDraftSlides([createPublishedSlide(fields)])).toMatchObject([fields]);
  });

  test('drops a numbered default title, which a move would make wrong', () => {
    const slide = createPublishedSlide({ title: 'Slide 1' }, { title: '' });

    expect(createDraftSlides([slide])).toMatchObject([{ title: null }]);
  });
});

describe('slides', () => {
  test('a page added twice gets two slide ids', () => {
    const content = appendPages(createContent('a'), 'document', ['page-a'], () => 'b');

    expect(content.slides).toEqual([createSlide('a'), { ...createSlide('a'), id: 'b' }]);
  });

  test.each([
    ['c', 0, ['c', 'a', 'b']],
    ['a', 1, ['b', 'a', 'c']],
    ['a', 2, ['b', 'c', 'a']],
  ])('moves slide %s to index %i', (id, index, expectedIds) => {
    const content = insertSlide(createContent('a', 'b', 'c'), createSlide(id), index);

    expect(content).toEqual(createContent(...expectedIds));
  });

  test('restores a removed slide at its index', () => {
    const content = removeSlide(createContent('a', 'b', 'c'), 'b');

    expect(insertSlide(content, createSlide('b'), 1)).toEqual(createContent('a', 'b', 'c'));
  });
});

describe('title and tags', () => {
  test('replaces half of a surrogate pair in the title', () => {
    expect(setTitle(EMPTY_CONTENT, 'Sun \uD83C').title).toBe('Sun \uFFFD');
  });

  test('ignores a tag that differs only by case and accents', () => {
    expect(addTag({ ...EMPTY_CONTENT, tags: ['Café'] }, 'cafe').tags).toEqual(['Café']);
  });

  test('suggests each matching tag that is not present, once', () => {
    const usedTags = ['Solar', 'Sales', 'Solar', 'Retail', 'Storage'];

    expect(suggestTags(usedTags, ['storage'], 's')).toEqual(['Sales', 'Solar']);
  });
});

test.each([
  [{ title: '  ' }, true],
  [{ title: 'Offer' }, false],
  [{ tags: ['Solar'] }, false],
  [createContent('a'), false],
])('isContentEmpty of %j is %s', (fields, expected) => {
  expect(isContentEmpty({ ...EMPTY_CONTENT, ...fields })).toBe(expected);
});
