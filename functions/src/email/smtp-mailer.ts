import { createTransport, type NodemailerError, type SendMailOptions } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';

import { type Email, MailError, type Mailer, type MailFailure } from './mailer';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 20_000;

interface SmtpOptions {
  /** A nodemailer connection URL, such as `smtps://user:password@host:465`. */
  url: string;
  from: string;
  /** Receives bounces and delivery notices, as `local+<deliveryId>@domain`. */
  bounceAddress?: string;
}

function createMessage(email: Email, { from, bounceAddress }: SmtpOptions): SendMailOptions {
  const { to, deliveryId, unsubscribeUrl } = email;
  const [sender] = parseAddresses(from, { flatten: true });
  if (!sender?.address) throw new Error(`from has no address: ${from}`);
  return {
    from: { name: email.senderName ?? sender.name, address: sender.address },
    to: { name: email.toName ?? '', address: to },
    replyTo: email.replyTo,
    subject: email.subject,
    text: email.text,
    html: email.html,
    attachments: email.inlineImages,
    messageId: deliveryId && sender.address.replace(/^.*@/, `${deliveryId}@`),
    ...(unsubscribeUrl && {
      list: { unsubscribe: unsubscribeUrl },
      headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    }),
    ...(deliveryId &&
      bounceAddress && {
        envelope: { from: bounceAddress.replace('@', `+${deliveryId}@`), to },
        dsn: { id: deliveryId, return: 'headers', notify: ['success', 'failure'], recipient: to },
      }),
  };
}

function classifyFailure(error: NodemailerError, isTransmitted: boolean): MailFailure {
  if (error.responseCode === undefined) return isTransmitted ? 'unknown' : 'temporary';
  if (!error.permanent) return 'temporary';
  return error.command === 'RCPT TO' ? 'bounced' : 'refused';
}

export function createSmtpMailer(options: SmtpOptions): Mailer {
  return {
    async send(email) {
      const transport = createTransport({
        url: options.url,
        dnsTimeout: CONNECTION_TIMEOUT_MS,
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        greetingTimeout: CONNECTION_TIMEOUT_MS,
        socketTimeout: SOCKET_TIMEOUT_MS,
      });
      // A connection error does not name its SMTP command. The stream is read only after DATA.
      let isTransmitted = false;
      transport.use('stream', (mail, done) => {
        mail.message.processFunc((stream) => stream.once('end', () => (isTransmitted = true)));
        done();
      });
      await transport.sendMail(createMessage(email, options)).catch((error: NodemailerError) => {
        throw new MailError(classifyFailure(error, isTransmitted), error.response ?? null, error);
      });
    },
  };
}
