import { expect, test } from 'vitest';

import { findPublishBlocker, getSlideProblem } from '../publish-checks';

const DOCUMENT = { id: 'document', content: { pageIds: ['a', 'b'] } };
const DOCUMENTS_BY_ID = new Map([[DOCUMENT.id, DOCUMENT]]);

function createSlide(pageId) {
  return { id: pageId, documentId: DOCUMENT.id, pageId, title: null, notes: null };
}

test.each([
  ['a', DOCUMENT, null],
  ['a', undefined, 'document-missing'],
  ['a', { content: null }, 'document-not-ready'],
  ['a', { ...DOCUMENT, status: 'uploading' }, 'document-not-ready'],
  ['a', { ...DOCUMENT, status: 'converting' }, 'document-not-ready'],
  ['a', { ...DOCUMENT, status: 'failed' }, null],
  ['x', DOCUMENT, 'page-missing'],
])('page %s of %j has the problem %s', (pageId, document, expected) => {
  expect(getSlideProblem(createSlide(pageId), document)).toBe(expected);
});

test.each([
  ['Offer', ['a', 'b'], undefined],
  [' ', ['a'], 'Enter a title.'],
  ['Offer', [], 'Add at least one slide.'],
  ['Offer', ['a', 'x'], 'Slide 2 isn’t available. Remove it to publish.'],
  ['Offer', ['x', 'a', 'y'], 'Remove 2 unavailable slides, starting at slide 1.'],
])('title %j with pages %j is blocked by: %s', (title, pageIds, expected) => {
  const content = {
    title,
    tags: [],
    personalFields: [],
    expiresAt: null,
    slides: pageIds.map(createSlide),
  };

  expect(findPublishBlocker(content, DOCUMENTS_BY_ID, 0)).toBe(expected);
});

const CONTENT = { title: 'Offer', tags: [], personalFields: [], slides: [createSlide('a')] };

test('a past expiry date blocks publishing', () => {
  expect(findPublishBlocker({ ...CONTENT, expiresAt: 1 }, DOCUMENTS_BY_ID, 2)).toMatch(
    /has passed/,
  );
});

test('a replacement in progress blocks publishing without asking to remove the slide', () => {
  const documentsById = new Map([[DOCUMENT.id, { ...DOCUMENT, status: 'converting' }]]);

  expect(findPublishBlocker({ ...CONTENT, expiresAt: null }, documentsById, 0)).toBe(
    'Slide 1’s file isn’t ready yet.',
  );
});
