import { resolvePageSlide, resolveQuestionSlide } from '@deckroam/domain';
import { expect, test } from 'vitest';

import { createDraftSlides, setEntryFile, setSlideKey } from '../draft-content';
import { createTextBox } from '../text-boxes';

const slide = { id: 'a', documentId: 'document', pageId: '1-0', title: null, notes: null };

test('reopening a published version restores its keys, entry files, text and questions', () => {
  const pageSlide = {
    ...slide,
    key: 'cover',
    entryFile: 'app.js',
    textBoxes: [createTextBox([], [])],
  };
  const question = { kind: 'text', prompt: 'Why?', answerName: 'Reason' };
  const questionSlide = { id: 'b', title: null, notes: null, key: 'why', question };
  const page = { id: '1-0', title: 'Cover', notes: '' };

  const draftSlides = createDraftSlides([
    resolvePageSlide(pageSlide, 0, page, 0),
    resolveQuestionSlide(questionSlide),
  ]);

  expect(draftSlides).toStrictEqual([pageSlide, questionSlide]);
});

test('a blank key leaves no undefined field, which Firestore would refuse', () => {
  expect(setSlideKey({ ...slide, key: 'cover' }, ' ')).toStrictEqual(slide);
});

test('a removed entry file leaves no undefined field', () => {
  expect(setEntryFile({ ...slide, entryFile: 'app.js' }, null)).toStrictEqual(slide);
});
