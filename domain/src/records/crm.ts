import { z } from 'zod';

import { errorCodeSchema } from '../errors';
import { idSchema, timestampSchema } from '../fields';

/** A Salesforce Contact id, of 15 or 18 characters. */
export const crmContactIdSchema = z.string().regex(/^003[A-Za-z0-9]{12}([A-Za-z0-9]{3})?$/);

/** An unknown company is the empty string. */
export const crmContactSchema = z.object({
  id: crmContactIdSchema,
  name: z.string(),
  company: z.string(),
  email: z.string().nullable(),
});
export type CrmContact = z.infer<typeof crmContactSchema>;

/** Asks the server to log the Session of the same id, so a Session has at most one. */
export const crmLogRequestSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  userId: idSchema,
  /** The empty string once erased. */
  contactId: crmContactIdSchema.or(z.literal('')),
  contactName: z.string(),
  /** The IANA zone of the phone, which gives the Task its date. */
  timeZone: z.string(),
  createdAt: timestampSchema,

  // The phone creates these as `QUEUED_CRM_LOG_STATE`, and only the server changes them.
  status: z.enum(['queued', 'logged', 'failed']),
  /** Why the request is `failed`, or why a `queued` one awaits another attempt. */
  errorCode: errorCodeSchema.nullable().catch('internal'),
  /** Salesforce's own words, such as the message of a validation rule. */
  errorDetail: z.string().nullable(),
  taskId: z.string().nullable(),
  /** Set by the server when it has redacted the client's data. */
  erasedAt: timestampSchema.optional(),
});
export type CrmLogRequest = z.infer<typeof crmLogRequestSchema>;

export const QUEUED_CRM_LOG_STATE = {
  status: 'queued',
  errorCode: null,
  errorDetail: null,
  taskId: null,
} as const satisfies Partial<CrmLogRequest>;
