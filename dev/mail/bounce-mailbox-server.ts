import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import createServer from 'hoodiecrow-imap';

import { HOST } from '../ports';
import { BOUNCE_ACCOUNT } from './bounce-account';

/** Starts an IMAP server with one inbox, held in memory. */
export async function startBounceMailboxServer(port: number) {
  const imapServer = createServer({
    users: { [BOUNCE_ACCOUNT.user]: { password: BOUNCE_ACCOUNT.password } },
    // The uids restart at 1 with the server, so each start needs a new UIDVALIDITY.
    storage: { INBOX: { uidvalidity: Date.now() % 2 ** 32 }, '': {} },
  });
  const listener = imapServer.server.listen(port, HOST);
  await once(listener, 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    append(source: string): void {
      imapServer.appendMessage('INBOX', [], new Date(), Buffer.from(source).toString('latin1'));
    },
    stop: () => new Promise((resolve) => listener.close(resolve)),
  };
}
