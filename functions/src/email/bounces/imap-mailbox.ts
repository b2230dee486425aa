import { logger } from 'firebase-functions';

import type { BounceMailbox, MailboxMessage } from './bounce-mailbox';

const TIMEOUT_MS = 30_000;

/** A notice has its report before any returned message. */
const MAXIMUM_SOURCE_BYTES = 256 * 1024;

/** Reads the inbox at `url`, such as `imaps://user:password@host:993`, and changes nothing in it. */
export function createImapMailbox(url: string): BounceMailbox {
  const { protocol, hostname, port, username, password } = new URL(url);
  return {
    async listMessages(cursor, limit) {
      // Imported on first use, so that the other functions start without it.
      const { ImapFlow } = await import('imapflow');
      const client = new ImapFlow({
        host: hostname,
        port: port ? Number(port) : undefined,
        secure: protocol === 'imaps:',
        auth: { user: decodeURIComponent(username), pass: decodeURIComponent(password) },
        connectionTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
        disableAutoIdle: true,
        logger: false,
      });
      // An error event without a listener would end the process.
      client.on('error', (error) => logger.warn('The IMAP connection failed', error));
      try {
        await client.connect();
        const mailbox = await client.mailboxOpen('INBOX', { readOnly: true });
        const uidValidity = String(mailbox.uidValidity);
        const lastUid = cursor?.uidValidity === uidValidity ? cursor.uid : 0;
        if (mailbox.exists === 0) return [];

        const matchingUids = await client.search({ uid: `${lastUid + 1}:*` }, { uid: true });
        if (!matchingUids) throw new Error(`UID SEARCH after uid ${lastUid} failed`);
        // The range `n:*` includes the newest message even when its uid is below n.
        const uids = matchingUids
          .filter((uid) => uid > lastUid)
          .sort((left, right) => left - right);

        const messages: MailboxMessage[] = [];
        for (const uid of uids.slice(0, limit)) {
          const query = { source: { maxLength: MAXIMUM_SOURCE_BYTES } };
          const message = await client.fetchOne(String(uid), query, { uid: true });
          // A message can be deleted between the search and the fetch.
          if (!message) continue;
          if (!message.source) throw new Error(`FETCH returned no source for uid ${uid}`);
          messages.push({ cursor: { uidValidity, uid }, source: message.source });
        }
        return messages;
      } finally {
        client.close();
      }
    },
  };
}
