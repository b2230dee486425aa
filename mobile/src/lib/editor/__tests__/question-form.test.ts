import { expect, test } from 'vitest';

import { createQuestionFormSchema, createQuestionFormValues } from '../question-form';

const names = { prompt: 'How much?', answerName: 'Spend' };

function parseForm(values, otherSlides = []) {
  const defaults = createQuestionFormValues(undefined, '.');
  return createQuestionFormSchema(otherSlides, '.').safeParse({ ...defaults, ...names, ...values });
}

test('reads one option from each line that is not blank', () => {
  expect(parseForm({ options: ' Yes \n\nNo\n' }).data).toEqual({
    ...names,
    kind: 'choice',
    options: ['Yes', 'No'],
  });
});

test('a number question is unchanged by opening and saving it', () => {
  const question = { ...names, kind: 'number', unit: '£', minimum: null, maximum: 5000.125 };

  expect(parseForm(createQuestionFormValues(question, '.')).data).toEqual(question);
});

test.each([
  ['options', { options: 'Yes' }],
  ['options', { options: 'Yes\nyes' }],
  ['minimum', { kind: 'number', minimum: 'ten' }],
  ['maximum', { kind: 'number', minimum: '10', maximum: '5' }],
])('reports an error at %s for %j', (field, values) => {
  expect(parseForm(values).error.issues).toMatchObject([{ path: [field] }]);
});

test('refuses the answer name of another question', () => {
  const otherSlides = [{ question: { ...names, kind: 'text' } }];

  expect(parseForm({ kind: 'rating' }, otherSlides).error.issues).toMatchObject([
    { path: ['answerName'] },
  ]);
});
