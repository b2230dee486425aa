import { z } from 'zod';

import { idSchema, timestampSchema } from '../fields';

/** An error that an HTML5 slide raised in one Session. It holds no personal value or answer. */
export const scriptErrorSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  userId: idSchema,
  sessionId: idSchema,
  presentationId: idSchema,
  presentationVersion: z.number().int().positive(),
  slideId: idSchema,
  slideTitle: z.string(),
  message: z.string(),
  occurredAt: timestampSchema,
});
export type ScriptError = z.infer<typeof scriptErrorSchema>;
