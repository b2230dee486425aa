import { once } from 'node:events';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createSignInEmail } from '../sign-in-email';
import { createSmtpMailer } from '../smtp-mailer';

const EMAIL = createSignInEmail('rep@example.com', '012345');

async function startMailer(handlers) {
  const smtpServer = new SMTPServer({ disabledCommands: ['AUTH', 'STARTTLS'], ...handlers });
  const listener = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => smtpServer.close());
  await once(listener, 'listening');
  const url = `smtp://127.0.0.1:${listener.address().port}`;
  return createSmtpMailer({ url, from: 'Deckroam <no-reply@example.com>' });
}

test('delivers the sign-in code in the subject, text and HTML', async () => {
  let received;
  const mailer = await startMailer({
    async onData(stream, _session, done) {
      received = await PostalMime.parse(Buffer.concat(await stream.toArray()));
      done();
    },
  });

  await mailer.send(EMAIL);

  expect(received).toMatchObject({
    from: { address: 'no-reply@example.com' },
    to: [{ address: 'rep@example.com' }],
    subject: '012345 is your Deckroam sign-in code',
    text: expect.stringContaining('012345'),
    html: expect.stringContaining('012345'),
  });
});

test('rejects when the server refuses the recipient', async () => {
  const mailer = await startMailer({
    onRcptTo: (_address, _session, done) => done(new Error('No such mailbox')),
  });

  await expect(mailer.send(EMAIL)).rejects.toThrow('No such mailbox');
});
