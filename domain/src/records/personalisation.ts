import { z } from 'zod';

import { idSchema, timestampSchema } from '../fields';

/** Who a meeting is with. An unknown name or company is the empty string. */
export const clientSchema = z.object({
  clientName: z.string(),
  clientCompany: z.string(),
  /** Trimmed and in lower case, as `emailSchema` returns it. */
  clientEmail: z.string().nullable(),
});
export type Client = z.infer<typeof clientSchema>;

export const UNKNOWN_CLIENT: Client = { clientName: '', clientCompany: '', clientEmail: null };

/** What a rep prepares for one meeting. */
export const personalisationSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  userId: idSchema,
  presentationId: idSchema,
  /** `phone:<id>` for one of the phone's contacts, or `crm:<id>` for a Salesforce contact. */
  contactRef: z.string().nullable(),
  ...clientSchema.shape,
  /** By personal field key. */
  values: z.record(z.string(), z.string()),
  skippedSlideIds: z.array(idSchema),
  createdAt: timestampSchema,
  /** Set by the server when it has redacted the client's data. */
  erasedAt: timestampSchema.optional(),
});
export type Personalisation = z.infer<typeof personalisationSchema>;
