import { getAnswerKey } from './answers';
import { LIMITS } from './limits';
import type { Question } from './questions';
import type { DraftSlide, PersonalField } from './records/presentation';
import { foldText } from './text';
import { listPlaceholders, replacePlaceholders } from './text-boxes';

/** Returns the user's text for why a client would see part of a placeholder in `template`. */
export function findTemplateProblem(template: string, fields: PersonalField[]): string | undefined {
  const unknownName = listPlaceholders(template).find(
    (name) => !fields.some(({ key }) => key === name),
  );
  if (unknownName !== undefined) return `{${unknownName}} isn’t a field. Add it, or remove it.`;
  const hasStrayBrace = /[{}]/.test(replacePlaceholders(template, () => ''));
  return hasStrayBrace ? 'Use { and } only around the name of a field.' : undefined;
}

export function isAnswerNameUsed(question: Question, otherSlides: DraftSlide[]): boolean {
  return otherSlides.some(
    ({ question: other }) =>
      other &&
      (foldText(other.answerName) === foldText(question.answerName) ||
        getAnswerKey(other) === getAnswerKey(question)),
  );
}

/** `goto` takes a slide's id or key, so a key must differ from both. */
export function isSlideKeyUsed({ id, key }: DraftSlide, slides: DraftSlide[]): boolean {
  if (key === undefined) return false;
  return slides.some((other) => other.id !== id && (other.key === key || other.id === key));
}

function findSlideProblem(slide: DraftSlide, slides: DraftSlide[], fields: PersonalField[]) {
  if (isSlideKeyUsed(slide, slides)) return `Another slide has the key “${slide.key}”.`;
  const otherSlides = slides.filter((other) => other !== slide);
  if (slide.question && isAnswerNameUsed(slide.question, otherSlides)) {
    return `Another answer is named “${slide.question.answerName}”.`;
  }
  return slide.textBoxes?.map((box) => findTemplateProblem(box.template, fields)).find(Boolean);
}

/** Returns the user's text for the first key, question or text box that blocks publication. */
export function findSlidesProblem(
  slides: DraftSlide[],
  fields: PersonalField[],
): string | undefined {
  if (slides.filter(({ question }) => question).length > LIMITS.captureCount) {
    return `A presentation can have up to ${LIMITS.captureCount} questions.`;
  }
  for (const [index, slide] of slides.entries()) {
    const problem = findSlideProblem(slide, slides, fields);
    if (problem) return `Slide ${index + 1}: ${problem}`;
  }
  return undefined;
}
