import { z } from 'zod';

import { countSchema, idSchema, timestampSchema } from '../fields';
import { captureSchema, slideViewSchema } from './session';

const itemIndexShape = { itemIndex: countSchema };

const activityEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['delivered', 'bounced', 'email-opened', 'link-opened', 'unsubscribed']),
    at: timestampSchema,
  }),
  captureSchema.extend({ type: z.literal('answer-changed'), ...itemIndexShape }),
]);
export type ActivityEvent = z.infer<typeof activityEventSchema>;

/**
 * What the client did with the EmailSend of the same id. Only the server writes it, and it exists
 * from the first delivery attempt. `itemIndex` indexes the send's `items`.
 */
export const emailActivitySchema = z.object({
  id: idSchema,
  orgId: idSchema,
  userId: idSchema,
  /** The slides and pages of all items, without the skipped ones. */
  slideCount: countSchema,
  /** The total reading time of each slide that was read. A document's page id is its `slideId`. */
  slideViews: z.array(slideViewSchema.extend(itemIndexShape)),
  /** The newest value of each answer that the client changed in the viewer. */
  answers: z.array(captureSchema.extend(itemIndexShape)),
  /** The newest `LIMITS.activityEventCount` events, oldest first. */
  events: z.array(activityEventSchema),
  /** Set by the server when it has redacted the client's data. */
  erasedAt: timestampSchema.optional(),
});
export type EmailActivity = z.infer<typeof emailActivitySchema>;
