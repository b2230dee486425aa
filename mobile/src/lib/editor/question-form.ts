import {
  type DecimalSeparator,
  type DraftSlide,
  formatNumber,
  isAnswerNameUsed,
  normaliseNumber,
  NUMBER_FORMAT_MESSAGE,
  type Question,
  questionSchema,
  truncateText,
} from '@deckroam/domain';
import { z } from 'zod';

/** It has the fields of every kind, so changing the kind loses nothing. */
export interface QuestionFormValues {
  kind: Question['kind'];
  prompt: string;
  answerName: string;
  /** One option a line. */
  options: string;
  unit: string;
  minimum: string;
  maximum: string;
}

const NEW_QUESTION_VALUES: QuestionFormValues = {
  kind: 'choice',
  prompt: '',
  answerName: '',
  options: '',
  unit: '',
  minimum: '0',
  maximum: '',
};

export function createQuestionFormValues(
  question: Question | undefined,
  separator: DecimalSeparator,
): QuestionFormValues {
  if (question?.kind === 'choice') {
    return { ...NEW_QUESTION_VALUES, ...question, options: question.options.join('\n') };
  }
  if (question?.kind === 'number') {
    const formatBound = (bound: number | null) =>
      bound === null ? '' : formatNumber(bound, separator);
    const bounds = {
      minimum: formatBound(question.minimum),
      maximum: formatBound(question.maximum),
    };
    return { ...NEW_QUESTION_VALUES, ...question, ...bounds };
  }
  return { ...NEW_QUESTION_VALUES, ...question };
}

/** Turns the form's values into a question whose answer name none of `otherSlides` has. */
export function createQuestionFormSchema(otherSlides: DraftSlide[], separator: DecimalSeparator) {
  return z.custom<QuestionFormValues>().transform((values, context): Question => {
    const addError = (field: PropertyKey, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const cleanText = (text: string) => truncateText(text, text.length).trim();

    function parseBound(field: 'minimum' | 'maximum'): number | null {
      if (values.kind !== 'number' || values[field].trim() === '') return null;
      const bound = normaliseNumber(values[field], separator);
      if (bound === null) addError(field, NUMBER_FORMAT_MESSAGE);
      return bound === null ? null : Number(bound);
    }

    const { data: question, error } = questionSchema.safeParse({
      kind: values.kind,
      prompt: cleanText(values.prompt),
      answerName: cleanText(values.answerName),
      options: values.options.split('\n').map(cleanText).filter(Boolean),
      unit: cleanText(values.unit),
      minimum: parseBound('minimum'),
      maximum: parseBound('maximum'),
    });
    for (const { path, message } of error?.issues ?? []) addError(path[0] ?? 'prompt', message);
    if (question && isAnswerNameUsed(question, otherSlides)) {
      addError('answerName', 'Another answer has this name.');
    }
    return question ?? z.NEVER;
  });
}
