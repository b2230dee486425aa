import { z } from 'zod';

import { emailSchema, emptySchema, signInCodeSchema } from './fields';
import { organisationSchema, userSchema } from './records/organisation';

const credentialsSchema = z.object({
  customToken: z.string(),
  user: userSchema,
  organisation: organisationSchema,
});

export const authCallables = {
  /** Answers the same for a known and an unknown address. */
  requestSignInCode: { input: z.object({ email: emailSchema }), output: emptySchema },

  verifySignInCode: {
    input: z.object({ email: emailSchema, code: signInCodeSchema }),
    output: credentialsSchema,
  },

  /** Issues a token with the caller's current role. Accepts a token with a stale role. */
  exchangeToken: { input: emptySchema, output: credentialsSchema },
};
