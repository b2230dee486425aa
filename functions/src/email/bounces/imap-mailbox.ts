import { logger } from 'firebase-functions';

import type { BounceMailbox } from './bounce-mailbox';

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
        const uids = matchingUids.filter((uid) => uid > lastUid).slice(0, limit);
        if (uids.length === 0) return [];

        const query = { source: { maxLength: MAXIMUM_SOURCE_BYTES } };
        const messages = await client.fetchAll(uids, query, { uid: true });
        return messages
          .sort((first, second) => first.uid - second.uid)
          .map(({ uid, source = Buffer.alloc(0) }) => ({ cursor: { uidValidity, uid }, source }));
      } finally {
        client.close();
      }
    },
  };
}
