import { SIGN_IN_CODE_LENGTH } from '@deckroam/domain';

import { getOrigin } from '../http-server';
import { waitUntil } from '../wait-until';
import type { InboxMessage } from './inbox-message';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Returns the mail that `address` has received, newest first. */
export async function listInboxMessages(
  inboxPort: number,
  address: string,
): Promise<InboxMessage[]> {
  const response = await fetch(
    `${getOrigin(inboxPort)}/messages?to=${encodeURIComponent(address)}`,
  );
  return (await response.json()) as InboxMessage[];
}

/** Waits for the newest code that `email` received at or after the time `since`. */
export function waitForSignInCode(inboxPort: number, email: string, since = 0): Promise<string> {
  return waitUntil(`${email} receives a sign-in code`, async () => {
    const [message] = await listInboxMessages(inboxPort, email);
    return message && message.receivedAt >= since && CODE_PATTERN.exec(message.subject)?.[0];
  });
}
