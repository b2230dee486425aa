import { z } from 'zod';

import { createTextSchema } from './fields';
import { LIMITS } from './limits';
import { questionSchema } from './questions';
import { textBoxSchema } from './text-boxes';

/** A name by which a slide's script can go to a slide. */
const keySchema = createTextSchema(LIMITS.slideKeyLength).min(1).optional();

/** Lets code read a field of the other kind of slide, as undefined. */
export const absentSchema = z.never().optional();

/** The fields that a page slide has both in a draft and in a manifest. */
export const pageSlideShape = {
  key: keySchema,
  /** One of the package's `scriptPaths`, run after the page's own scripts. */
  entryFile: z.string().min(1).optional(),
  textBoxes: z.array(textBoxSchema).max(LIMITS.textBoxCount).optional(),
  question: absentSchema,
};

/** The fields that a question slide has both in a draft and in a manifest. */
export const questionSlideShape = {
  key: keySchema,
  entryFile: absentSchema,
  textBoxes: absentSchema,
  question: questionSchema,
  documentId: absentSchema,
};
