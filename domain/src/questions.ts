import { z } from 'zod';

import { createTextSchema } from './fields';
import { LIMITS } from './limits';
import { foldText } from './text';

const questionBaseSchema = z.object({
  prompt: createTextSchema(LIMITS.titleLength).min(1, 'Enter a question.'),
  /** Unique in the presentation. */
  answerName: createTextSchema(LIMITS.answerNameLength).min(1, 'Enter a name for the answer.'),
});

const choiceQuestionSchema = questionBaseSchema.extend({
  kind: z.literal('choice'),
  options: z
    .array(createTextSchema(LIMITS.optionLength).min(1))
    .min(2, 'Enter at least two options.')
    .max(LIMITS.optionCount, `Use ${LIMITS.optionCount} options or fewer.`)
    .refine(
      (options) => new Set(options.map(foldText)).size === options.length,
      'Two options are the same.',
    ),
});

const numberQuestionSchema = questionBaseSchema
  .extend({
    kind: z.literal('number'),
    /** The empty string means no unit. */
    unit: createTextSchema(LIMITS.unitLength),
    minimum: z.number().nullable(),
    maximum: z.number().nullable(),
  })
  .refine(({ minimum, maximum }) => (minimum ?? -Infinity) < (maximum ?? Infinity), {
    path: ['maximum'],
    error: 'Enter more than the lowest.',
  });
export type NumberQuestion = z.infer<typeof numberQuestionSchema>;

export const questionSchema = z.discriminatedUnion('kind', [
  choiceQuestionSchema,
  questionBaseSchema.extend({ kind: z.literal('rating') }),
  numberQuestionSchema,
  questionBaseSchema.extend({ kind: z.literal('text') }),
]);
export type Question = z.infer<typeof questionSchema>;
