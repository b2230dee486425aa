import { expect, test } from 'vitest';

import { LIMITS } from '../limits';
import { draftContentSchema, publishableContentSchema } from '../records/presentation';

const page = { id: 'page', documentId: 'document', pageId: '1-0', title: null, notes: null };
const box = {
  x: 0,
  y: 0,
  width: 1,
  height: 1,
  fontSize: 0.04,
  color: '#FFFFFF',
  alignment: 'left',
  isBold: true,
};
const createTextSlide = (template) => ({ ...page, textBoxes: [{ ...box, template }] });
const createQuestionSlide = (id, fields = {}) => ({
  id,
  title: null,
  notes: null,
  question: { kind: 'text', prompt: 'Why?', answerName: id, ...fields },
});

function findMessage(slides, schema = publishableContentSchema) {
  const personalFields = [{ key: 'company', label: 'Company', required: false }];
  const content = { title: 'Pitch', tags: [], expiresAt: null, personalFields, slides };
  return schema.safeParse(content).error?.issues[0].message;
}

test('accepts placed text and a question', () => {
  expect(
    findMessage([createTextSlide('For {company}'), createQuestionSlide('goal')]),
  ).toBeUndefined();
});

test('names an unknown field and its slide', () => {
  expect(findMessage([createTextSlide('For {site}')])).toMatch(/^Slide 1: \{site\} isn’t a field/);
});

test('refuses an unclosed placeholder', () => {
  expect(findMessage([createTextSlide('For {company')])).toMatch(/only around the name of a field/);
});

test('a draft can hold an unknown field', () => {
  expect(findMessage([createTextSlide('For {site}')], draftContentSchema)).toBeUndefined();
});

test('refuses questions with no page slide', () => {
  expect(findMessage([createQuestionSlide('goal')])).toMatch(/for the cover/);
});

test('refuses answer names that differ only by case', () => {
  const slides = [page, createQuestionSlide('goal'), createQuestionSlide('GOAL')];

  expect(findMessage(slides)).toBe('Slide 2: Another answer is named “goal”.');
});

test('refuses a repeated key', () => {
  const slides = [
    { ...page, key: 'prices' },
    { ...createQuestionSlide('goal'), key: 'prices' },
  ];

  expect(findMessage(slides)).toBe('Slide 1: Another slide has the key “prices”.');
});

test('refuses more questions than a meeting has captures', () => {
  const questions = Array.from({ length: LIMITS.captureCount + 1 }, (_, index) =>
    createQuestionSlide(`q${index}`),
  );

  expect(findMessage([page, ...questions])).toMatch(/up to 200 questions/);
});

test('text boxes count towards the size limit of a draft', () => {
  const textBoxes = Array(LIMITS.textBoxCount).fill({
    ...box,
    template: '€'.repeat(LIMITS.textBoxLength),
  });
  const slides = Array(LIMITS.slideCount).fill({ ...page, textBoxes });

  expect(findMessage(slides, draftContentSchema)).toMatch(/no room for more/);
});
