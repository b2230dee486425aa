import { z } from 'zod';

import { errorCodeSchema } from '../errors';
import { countSchema, idSchema, timestampSchema } from '../fields';
import { LIMITS } from '../limits';
import { captureSchema } from './session';

export const emailStatusSchema = z.enum([
  'queued',
  'sent',
  'delivered',
  'opened',
  'bounced',
  'failed',
]);
export type EmailStatus = z.infer<typeof emailStatusSchema>;

/** A presentation or document in an email. For a document, the last three fields are empty. */
export const emailItemSchema = z.object({
  kind: z.enum(['presentation', 'document']),
  id: idSchema,
  /** A document has only its current content, so the server ignores this for one. */
  version: z.number().int().positive(),
  title: z.string(),
  /** By personal field key. */
  values: z.record(z.string(), z.string()),
  skippedSlideIds: z.array(idSchema),
  /** The client's answers in the meeting that this email follows up. */
  captures: z.array(captureSchema),
});
export type EmailItem = z.infer<typeof emailItemSchema>;

export const emailSendSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  /** The sender, whom reports credit. */
  userId: idSchema,
  /** Who sees and revokes the link, and gets its replies: the sender, until a transfer. */
  ownerId: idSchema,
  /** Trimmed and in lower case, as `emailSchema` returns it. */
  to: z.string(),
  /** The empty string when unknown. */
  toName: z.string(),
  subject: z.string(),
  body: z.string(),
  /** The ids of `items`, for queries. */
  itemIds: z.array(idSchema),
  items: z.array(emailItemSchema),
  /** The meeting that this email follows up. The send does not depend on that record. */
  sessionId: idSchema.nullable(),
  /** A random UUID. A link holds `id` too, so equal tokens of two sends cannot collide. */
  trackingToken: z.string(),
  linkLifetimeDays: z.number().int().positive().max(LIMITS.linkLifetimeDays),
  notifiesOnView: z.boolean(),
  /** By the phone's clock. */
  createdAt: timestampSchema,

  // The phone creates these as `QUEUED_EMAIL_STATE`, and only the server changes them.
  status: emailStatusSchema,
  /** Why the send is `failed` or `bounced`, or why a `queued` one awaits another attempt. */
  errorCode: errorCodeSchema.nullable().catch('internal'),
  /** The mail server's own words. */
  errorDetail: z.string().nullable(),
  /** When the mail server accepted the message or refused its recipient. Reports count by it. */
  sentAt: timestampSchema.nullable(),
  opens: countSchema,
  firstOpenedAt: timestampSchema.nullable(),
  linkExpiresAt: timestampSchema.nullable(),
  linkRevokedAt: timestampSchema.nullable(),
  /** Set by the server when it has redacted the client's data. */
  erasedAt: timestampSchema.optional(),
});
export type EmailSend = z.infer<typeof emailSendSchema>;

export const QUEUED_EMAIL_STATE = {
  status: 'queued',
  errorCode: null,
  errorDetail: null,
  sentAt: null,
  opens: 0,
  firstOpenedAt: null,
  linkExpiresAt: null,
  linkRevokedAt: null,
} as const satisfies Partial<EmailSend>;
