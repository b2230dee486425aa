import { expect, test } from 'vitest';

import { planUpdate } from '../presentation-updates';
import { createSlideRecord } from '../slide-resolution';

const createPage = (fields) => ({
  id: '1-0',
  title: '',
  notes: '',
  links: [],
  image: { sha256: 'a' },
  ...fields,
});
const pageSlide = {
  id: 'a',
  documentId: 'document',
  pageIndex: 0,
  title: 'Cover',
  notes: '',
  key: 'cover',
  entryFile: 'app.js',
  textBoxes: [{ template: '{company}' }],
  page: createPage({}),
};
const questionSlide = { id: 'b', title: 'Why?', notes: '', question: { kind: 'text' } };

function planReplacement(page) {
  const published = { slides: [pageSlide, questionSlide], documentVersions: { document: 1 } };
  return planUpdate(published, new Map([['document', { version: 2, pages: [page] }]]));
}

test('the Slide record has the entry file', () => {
  expect(createSlideRecord(pageSlide, 0)).toStrictEqual({
    id: 'a',
    order: 0,
    documentId: 'document',
    pageIndex: 0,
    entryFile: 'app.js',
  });
});

test('the Slide record of a question has no document', () => {
  expect(createSlideRecord(questionSlide, 1)).toStrictEqual({ id: 'b', order: 1 });
});

test('an update keeps keys, entry files, text boxes and questions', () => {
  const page = createPage({ image: { sha256: 'b' } });

  expect(planReplacement(page).slides).toEqual([{ ...pageSlide, page }, questionSlide]);
});

test('a different package changes a slide whose cover is the same', () => {
  const page = createPage({ html: { packageId: 'b', path: 'index.html' } });

  expect(planReplacement(page).changedSlides).toHaveLength(1);
});
