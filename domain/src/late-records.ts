import { z } from 'zod';

import { idSchema } from './fields';
import { LIMITS } from './limits';
import { personalisationSchema } from './records/personalisation';
import { captureSchema, sessionSchema, slideViewSchema } from './records/session';

// These schemas repeat `isValidSession` and `isValidPersonalisation` of firestore.rules.

/** As `isText` in the rules: two UTF-16 code units for each code point. */
function createStoredTextSchema(maximumLength: number) {
  return z.string().refine((text) => text.length <= 2 * maximumLength);
}

const clientTextSchema = createStoredTextSchema(LIMITS.personalValueLength);

const personalValuesSchema = z
  .record(z.string(), z.string())
  .refine((values) => Object.keys(values).length <= LIMITS.personalFieldCount);

const sharedShape = {
  contactRef: clientTextSchema.nullable(),
  clientName: clientTextSchema,
  clientCompany: clientTextSchema,
  clientEmail: createStoredTextSchema(254)
    .refine((email) => email === email.trim().toLowerCase())
    .nullable(),
  skippedSlideIds: z.array(idSchema).max(LIMITS.slideCount),
};

export const latePersonalisationSchema = z.strictObject({
  ...personalisationSchema.omit({ erasedAt: true }).shape,
  ...sharedShape,
  values: personalValuesSchema,
});

export const lateSessionSchema = z.strictObject({
  ...sessionSchema.omit({ erasedAt: true }).shape,
  ...sharedShape,
  presentationTitle: createStoredTextSchema(LIMITS.titleLength),
  personalValues: personalValuesSchema,
  notes: createStoredTextSchema(LIMITS.textLength),
  slideViews: z.array(slideViewSchema).max(LIMITS.slideCount),
  captures: z.array(captureSchema).max(LIMITS.captureCount),
  crmLogged: z.boolean().refine((isLogged) => !isLogged),
  /** Accepts the write queue's `local`. */
  syncState: sessionSchema.shape.syncState.transform(() => 'synced' as const),
});
