import { z } from 'zod';

import { countSchema, idSchema, timestampSchema } from '../fields';
import { clientSchema } from './personalisation';

export const outcomeSchema = z.enum(['positive', 'neutral', 'negative', 'none']);
export type Outcome = z.infer<typeof outcomeSchema>;

/** The total time on one slide. `title` keeps a summary readable after the slide is removed. */
export const slideViewSchema = z.object({ slideId: idSchema, title: z.string(), ms: countSchema });
export type SlideView = z.infer<typeof slideViewSchema>;

export const captureSchema = z.object({ key: z.string(), value: z.string(), at: timestampSchema });
export type Capture = z.infer<typeof captureSchema>;

export const sessionSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  userId: idSchema,
  presentationId: idSchema,
  presentationVersion: z.number().int().positive(),
  presentationTitle: z.string(),
  /** Excludes the skipped slides. */
  slideCount: countSchema,
  skippedSlideIds: z.array(idSchema),
  personalisationId: idSchema.nullable(),
  /** By personal field key, as the slides showed them. */
  personalValues: z.record(z.string(), z.string()),
  /** The Personalisation's `contactRef`. */
  contactRef: z.string().nullable(),
  ...clientSchema.shape,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  outcome: outcomeSchema,
  notes: z.string(),
  /** One entry for each slide shown, in order of first view. */
  slideViews: z.array(slideViewSchema),
  /** The slide that was showing when the Session ended. */
  lastSlideId: idSchema,
  captures: z.array(captureSchema),
  crmLogged: z.boolean(),
  /** `local` in the write queue; always `synced` in Firestore. */
  syncState: z.enum(['local', 'synced']),
  /** Set by the server when it has redacted the client's data. */
  erasedAt: timestampSchema.optional(),
});
export type Session = z.infer<typeof sessionSchema>;

/** Foreground time only, so it can be less than `endedAt - startedAt`. */
export function calculateDurationMs(session: Pick<Session, 'slideViews'>): number {
  return session.slideViews.reduce((total, view) => total + view.ms, 0);
}
