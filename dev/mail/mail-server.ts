import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import express from 'express';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerEnvelope } from 'smtp-server';

import { startHttpServer } from '../http-server';
import { HOST } from '../ports';
import type { InboxMessage } from './inbox-message';
import { renderInboxPage } from './inbox-page';

const MAXIMUM_MESSAGE_COUNT = 500;

async function parseMessage(source: Buffer, envelope: SMTPServerEnvelope): Promise<InboxMessage> {
  const email = await PostalMime.parse(source);
  return {
    id: randomUUID(),
    recipients: envelope.rcptTo.map(({ address }) => address.toLowerCase()),
    from: email.from?.address ?? '',
    subject: email.subject ?? '',
    text: email.text ?? '',
    html: email.html ?? null,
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

/** Starts an SMTP server that relays nothing, and the inbox that shows its mail, newest first. */
export async function startMailServer(ports: { smtp: number; inbox: number }) {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      buffer(stream)
        .then((source) => parseMessage(source, session.envelope))
        .then((message) => {
          messages.unshift(message);
          messages.splice(MAXIMUM_MESSAGE_COUNT);
          callback();
        }, callback);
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
    async stop() {
      await new Promise<void>((resolve) => smtpServer.close(resolve));
      await inboxServer.stop();
    },
  };
}
