import { getOrigin } from '../http-server';
import type { InboxMessage } from './inbox-message';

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
