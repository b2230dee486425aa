import { listInboxMessages } from '@deckroam/dev/mail/inbox-client';
import { waitUntil } from '@deckroam/dev/wait-until';
import { SIGN_IN_CODE_LENGTH } from '@deckroam/domain';

import { ports } from './ports';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Waits for the newest code that `email` received at or after the time `since`. */
export function readSignInCode(email: string, since = 0): Promise<string> {
  return waitUntil(`${email} receives a sign-in code`, async () => {
    const [message] = await listInboxMessages(ports.inbox, email);
    return message && message.receivedAt >= since && CODE_PATTERN.exec(message.subject)?.[0];
  });
}
