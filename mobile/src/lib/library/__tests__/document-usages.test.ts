import { expect, test } from 'vitest';

import { listDocumentUsages } from '../document-usages';

const presentation = {
  id: 'a',
  title: 'Pitch',
  status: 'published',
  documentVersions: { deck: 1 },
};
const draft = { id: 'a', title: 'Pitch', slides: [{ documentId: 'deck' }] };

test('lists a presentation once when its draft also uses the document', () => {
  expect(listDocumentUsages('deck', { presentations: [presentation], drafts: [draft] })).toEqual([
    { presentationId: 'a', title: 'Pitch', status: 'published' },
  ]);
});

test('lists a draft that adds the document', () => {
  const presentations = [{ ...presentation, documentVersions: { other: 1 } }];

  expect(listDocumentUsages('deck', { presentations, drafts: [draft] })).toMatchObject([
    { status: 'draft' },
  ]);
});

test('omits what does not use the document', () => {
  expect(listDocumentUsages('other', { presentations: [presentation], drafts: [draft] })).toEqual(
    [],
  );
});
