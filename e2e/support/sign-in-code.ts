import { waitForSignInCode } from '@deckroam/dev/mail/inbox-client';

import { ports } from './ports';

export function readSignInCode(email: string, since?: number): Promise<string> {
  return waitForSignInCode(ports.inbox, email, since);
}
