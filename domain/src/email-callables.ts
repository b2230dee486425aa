import { z } from 'zod';

import { idSchema } from './fields';
import { emailSendSchema } from './records/email-send';

export const emailCallables = {
  /** Stops serving the link for good. For its owner or an administrator. */
  revokeEmailLink: {
    input: z.object({ sendId: idSchema }),
    output: z.object({ emailSend: emailSendSchema }),
  },

  /** Returns the link's owner a short-lived URL of the client's page that counts and stores nothing. */
  getEmailPreviewUrl: {
    input: z.object({ sendId: idSchema }),
    output: z.object({ url: z.string() }),
  },
};
