import { z } from 'zod';

import { crmAppSettingsSchema, crmConnectionSchema } from './crm-connection';
import { createTextSchema, emailSchema, emptySchema, idSchema } from './fields';
import { crmContactIdSchema, crmContactSchema, crmLogRequestSchema } from './records/crm';

const crmContactsSchema = z.object({ contacts: z.array(crmContactSchema) });

export const crmCallables = {
  /** Returns the Salesforce page that asks for consent, and voids any earlier one. For administrators. */
  beginCrmConnection: {
    input: crmAppSettingsSchema,
    output: z.object({ authorisationUrl: z.string() }),
  },

  /** For administrators. */
  getCrmConnection: { input: emptySchema, output: crmConnectionSchema },

  /** Deletes the credentials and revokes the grant. For administrators. */
  disconnectCrm: { input: emptySchema, output: crmConnectionSchema },

  /** Matches a name, an email address or a company. Fewer than two characters match nothing. */
  searchCrmContacts: {
    input: z.object({ query: createTextSchema(254) }),
    output: crmContactsSchema,
  },

  findCrmContactsByEmail: { input: z.object({ email: emailSchema }), output: crmContactsSchema },

  /**
   * Attempts the caller's failed or waiting request now, and returns it with the result. Refuses
   * another `contact` with `crm-outcome-unknown` while a Task may exist on the first.
   */
  retryCrmLog: {
    input: z.object({
      sessionId: idSchema,
      contact: z.object({ id: crmContactIdSchema, name: createTextSchema(300) }).optional(),
    }),
    output: z.object({ request: crmLogRequestSchema }),
  },
};
