import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import express from 'express';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerEnvelope } from 'smtp-server';

import { startHttpServer } from '../http-server';
import { HOST } from '../ports';
import { startBounceMailboxServer } from './bounce-mailbox-server';
import type { InboxMessage } from './inbox-message';
import { renderInboxPage } from './inbox-page';
import { createNotice, getRefusal, isDeliverable } from './simulated-delivery';

const MAXIMUM_MESSAGE_COUNT = 500;

/** Replaces each `cid:` URL with a data URL, which a browser can show. */
function embedImages({ html, attachments }: Email): string | undefined {
  return html?.replace(/cid:([^"]+)/g, (url, cid) => {
    const image = attachments.find(({ contentId }) => contentId === `<${cid}>`);
    return image ? `data:${image.mimeType};base64,${image.content}` : url;
  });
}

async function parseMessage(source: Buffer, envelope: SMTPServerEnvelope): Promise<InboxMessage> {
  const email = await PostalMime.parse(source, { attachmentEncoding: 'base64' });
  return {
    id: randomUUID(),
    recipients: envelope.rcptTo.map(({ address }) => address.toLowerCase()).filter(isDeliverable),
    from: email.from?.address ?? '',
    subject: email.subject ?? '',
    text: email.text ?? '',
    html: embedImages(email) ?? null,
    receivedAt: Date.now(),
  };
}

function createInboxApp(messages: InboxMessage[]) {
  const app = express();
  app.get('/', (request, response) => {
    const selectedMessage = messages.find(({ id }) => id === request.query.message) ?? messages[0];
    response.send(renderInboxPage(messages, selectedMessage));
  });
  app.get('/newest-id', (_request, response) => {
    response.type('text').send(messages[0]?.id ?? '');
  });
  app.get('/messages', (request, response) => {
    const { to } = request.query;
    response.json(
      messages.filter(
        ({ recipients }) => typeof to !== 'string' || recipients.includes(to.toLowerCase()),
      ),
    );
  });
  return app;
}

/**
 * Starts an SMTP server that relays nothing, the inbox that shows its mail, newest first, and the
 * IMAP mailbox that receives its delivery status notifications.
 */
export async function startMailServer(ports: { smtp: number; inbox: number; imap: number }) {
  const messages: InboxMessage[] = [];
  const bounceMailbox = await startBounceMailboxServer(ports.imap);

  async function acceptMessage(source: Buffer, envelope: SMTPServerEnvelope): Promise<void> {
    const message = await parseMessage(source, envelope);
    if (message.recipients.length > 0) messages.unshift(message);
    messages.splice(MAXIMUM_MESSAGE_COUNT);

    const envelopeId = envelope.dsn?.envid;
    if (!envelopeId || !envelope.mailFrom) return;
    const returnPath = envelope.mailFrom.address;
    for (const { address: recipient } of envelope.rcptTo) {
      bounceMailbox.append(createNotice({ returnPath, recipient, envelopeId, source }));
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    hideDSN: false,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, callback) => callback(getRefusal(address)),
    onData(stream, session, callback) {
      buffer(stream)
        .then((source) => acceptMessage(source, session.envelope))
        .then(() => callback(), callback);
    },
  });
  // A client's dropped connection is emitted here, and would otherwise end the process.
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  const listener = smtpServer.listen(ports.smtp, HOST);
  await once(listener, 'listening');
  const inboxServer = await startHttpServer(createInboxApp(messages), ports.inbox);

  return {
    smtpPort: (listener.address() as AddressInfo).port,
    inboxPort: inboxServer.port,
    imapPort: bounceMailbox.port,
    async stop() {
      await new Promise<void>((resolve) => smtpServer.close(resolve));
      await inboxServer.stop();
      await bounceMailbox.stop();
    },
  };
}
