import { z } from 'zod';

import { createTextSchema, idSchema } from './fields';
import { LIMITS } from './limits';
import { assignmentSchema } from './records/assignment';
import { presentationSchema, publishableContentSchema } from './records/presentation';

export const presentationCallables = {
  /** Publishes `content` as the next version, and deletes the draft. */
  publishPresentation: {
    input: z.object({
      presentationId: idSchema,
      requestId: idSchema,
      content: publishableContentSchema,
      changeNote: createTextSchema(LIMITS.changeNoteLength).optional(),
    }),
    output: z.object({ presentation: presentationSchema }),
  },

  /**
   * Publishes the current version again with the current pages of `documentIds`, unless no slide
   * would change. `removedSlideIds` must list every slide whose page is gone. Keeps the draft.
   */
  updatePresentation: {
    input: z.object({
      presentationId: idSchema,
      requestId: idSchema,
      documentIds: z.array(idSchema).min(1).max(LIMITS.slideCount),
      removedSlideIds: z.array(idSchema).max(LIMITS.slideCount),
    }),
    output: z.object({ presentation: presentationSchema }),
  },

  /** Publishes the content of `version` as the next version. Keeps the draft and the expiry. */
  restoreVersion: {
    input: z.object({
      presentationId: idSchema,
      requestId: idSchema,
      version: presentationSchema.shape.version,
    }),
    output: z.object({ presentation: presentationSchema }),
  },

  /** Archives or unarchives. */
  setPresentationStatus: {
    input: z.object({ presentationId: idSchema, status: presentationSchema.shape.status }),
    output: z.object({ presentation: presentationSchema }),
  },

  assignPresentation: {
    input: assignmentSchema.extend({ presentationId: idSchema }),
    output: z.object({ presentation: presentationSchema }),
  },
};
