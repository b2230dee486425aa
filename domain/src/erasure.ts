import { z } from 'zod';

import { countSchema, idSchema, timestampSchema } from './fields';
import { recipientSchema } from './recipient';
import { sessionSchema } from './records/session';

export const ERASURE_LIST_LENGTH = 20;
export const MEETING_PAGE_SIZE = 50;

/** A number of records, by collection. */
const erasureCountsSchema = z.object({
  sessions: countSchema,
  emailSends: countSchema,
  personalisations: countSchema,
  crmLogRequests: countSchema,
});
export type ErasureCounts = z.infer<typeof erasureCountsSchema>;

/** The newest request to erase one address. It does not name the address. */
export const erasureSchema = z.object({
  requestId: idSchema,
  requestedBy: idSchema,
  /** Records from before this time are redacted, whenever they arrive. */
  requestedAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
  /** The records that the job has redacted so far. */
  counts: erasureCountsSchema,
});
export type Erasure = z.infer<typeof erasureSchema>;

export const listedMeetingSchema = sessionSchema.pick({
  id: true,
  userId: true,
  presentationTitle: true,
  startedAt: true,
  clientName: true,
  clientCompany: true,
  clientEmail: true,
  erasedAt: true,
});
export type ListedMeeting = z.infer<typeof listedMeetingSchema>;

export const erasureAddressSchema = z.object({
  address: recipientSchema.transform(({ address }) => address),
});

export const erasureCallables = {
  /** Counts the records that `eraseClient` would redact. For administrators. */
  previewErasure: {
    input: erasureAddressSchema,
    output: z.object({ counts: erasureCountsSchema, isLowerBound: z.boolean() }),
  },

  /** Starts the job that redacts the address's records. For administrators. */
  eraseClient: {
    input: erasureAddressSchema.extend({ requestId: idSchema }),
    output: z.object({ erasure: erasureSchema }),
  },

  /** Returns the newest `ERASURE_LIST_LENGTH`. For administrators. */
  listErasures: { input: z.object({}), output: z.object({ erasures: z.array(erasureSchema) }) },

  /** Redacts one Session and its linked records. For its user or an administrator. */
  eraseMeeting: {
    input: z.object({ sessionId: idSchema }),
    output: z.object({}),
  },

  /** Returns `MEETING_PAGE_SIZE` of the organisation's Sessions, newest first. For administrators. */
  listMeetings: {
    input: z.object({
      userId: idSchema.nullable(),
      latestStartedAt: timestampSchema.nullable(),
      /** The last meeting of the previous page. */
      after: listedMeetingSchema.pick({ id: true, startedAt: true }).nullable(),
    }),
    output: z.object({ meetings: z.array(listedMeetingSchema) }),
  },
};

export function isErased({ erasedAt }: { erasedAt?: number }): boolean {
  return erasedAt !== undefined;
}
