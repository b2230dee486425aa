import { once } from 'node:events';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createShareEmail } from '../delivery/share-email';
import { createSignInEmail } from '../sign-in-email';
import { createSmtpMailer } from '../smtp-mailer';

const EMAIL = createSignInEmail('rep@example.com', '012345');
const URLS = {
  viewer: 'https://share.example.com/view',
  pixel: 'https://share.example.com/pixel.gif',
  unsubscribe: 'https://share.example.com/unsubscribe',
};
const INJECTION_TEXT = '"><script>x</script>\r\nBcc: other@example.com\r\n\r\n.\r\nEnd';

async function startMailer(handlers, options = {}) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    hideDSN: false,
    ...handlers,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  const sockets = [];
  listener.on('connection', (socket) => sockets.push(socket));
  onTestFinished(() => smtpServer.close());
  await once(listener, 'listening');
  const url = `smtp://127.0.0.1:${listener.address().port}`;
  return {
    ...createSmtpMailer({ url, from: 'Deckroam <no-reply@example.com>', ...options }),
    dropConnections: () => sockets.forEach((socket) => socket.destroy()),
  };
}

async function receiveEmail(email, options) {
  let received;
  const handlers = {
    async onData(stream, { envelope }, done) {
      received = { ...(await PostalMime.parse(Buffer.concat(await stream.toArray()))), envelope };
      done();
    },
  };
  await (await startMailer(handlers, options)).send(email);
  return received;
}

function createTrackedEmail(text = 'Demo Rep') {
  const email = createShareEmail({
    send: { to: 'client@example.com', toName: text, subject: text, body: text },
    sender: { displayName: text, email: 'rep@example.com' },
    organisationName: text,
    cards: [{ kind: 'presentation', title: text, slideCount: 3, cover: Buffer.from('cover') }],
    urls: URLS,
  });
  return { ...email, deliveryId: 'id-1' };
}

const createReply = (responseCode) => Object.assign(new Error('Reply text'), { responseCode });
const listHeaderNames = ({ headers }) => headers.map(({ key }) => key);

test('delivers the sign-in code in the subject, text and HTML', async () => {
  expect(await receiveEmail(EMAIL)).toMatchObject({
    from: { name: 'Deckroam', address: 'no-reply@example.com' },
    to: [{ address: 'rep@example.com' }],
    subject: '012345 is your Deckroam sign-in code',
    text: expect.stringContaining('012345'),
    html: expect.stringContaining('012345'),
  });
});

test('a tracked email has the configured address, with the name and Reply-To of the rep', async () => {
  expect(await receiveEmail(createTrackedEmail())).toMatchObject({
    from: { name: 'Demo Rep', address: 'no-reply@example.com' },
    replyTo: [{ name: 'Demo Rep', address: 'rep@example.com' }],
  });
});

test('deliveryId sets the Message-ID, the VERP address and the envelope id', async () => {
  const options = { bounceAddress: 'bounces@example.com' };

  expect(await receiveEmail(createTrackedEmail(), options)).toMatchObject({
    messageId: '<id-1@example.com>',
    envelope: { mailFrom: { address: 'bounces+id-1@example.com' }, dsn: { envid: 'id-1' } },
  });
});

test('no notice is requested without bounceAddress', async () => {
  const { envelope } = await receiveEmail(createTrackedEmail());

  expect(envelope.mailFrom).toEqual({ address: 'no-reply@example.com', args: false });
});

test('a tracked email has the one-click unsubscribe headers', async () => {
  const { headers } = await receiveEmail(createTrackedEmail());

  expect(Object.fromEntries(headers.map(({ key, value }) => [key, value]))).toMatchObject({
    'list-unsubscribe': `<${URLS.unsubscribe}>`,
    'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
  });
});

test('the cover is an inline attachment that the HTML refers to', async () => {
  const { html, attachments } = await receiveEmail(createTrackedEmail());

  expect(attachments).toMatchObject([{ mimeType: 'image/jpeg', related: true }]);
  expect(html).toContain(`src="cid:${attachments[0].contentId.slice(1, -1)}"`);
});

test('line breaks in names and the subject add no header or recipient', async () => {
  const received = await receiveEmail(createTrackedEmail(INJECTION_TEXT));

  expect(listHeaderNames(received)).toEqual(
    listHeaderNames(await receiveEmail(createTrackedEmail())),
  );
  expect(received.envelope.rcptTo).toMatchObject([{ address: 'client@example.com' }]);
});

test('markup in names, titles and the message stays text', async () => {
  const { html } = await receiveEmail(createTrackedEmail(INJECTION_TEXT));

  expect(html).not.toContain('<script');
  expect(html).toContain('&lt;/script&gt;<br>Bcc: other@example.com<br><br>.<br>End');
});

test.each([
  [550, 'onRcptTo', 'bounced'],
  [451, 'onRcptTo', 'temporary'],
  [550, 'onMailFrom', 'refused'],
  [554, 'onData', 'refused'],
  [451, 'onData', 'temporary'],
])('reply %i from %s is classified as %s', async (responseCode, handlerName, failure) => {
  const mailer = await startMailer({
    async [handlerName](input, _session, done) {
      if (handlerName === 'onData') await input.toArray();
      done(createReply(responseCode));
    },
  });

  await expect(mailer.send(EMAIL)).rejects.toMatchObject({
    failure,
    response: `${responseCode} Reply text`,
  });
});

test('a connection lost before DATA is temporary', async () => {
  const mailer = await startMailer({ onRcptTo: () => mailer.dropConnections() });

  await expect(mailer.send(EMAIL)).rejects.toMatchObject({ failure: 'temporary' });
});

test('a connection lost after DATA has an unknown outcome', async () => {
  const mailer = await startMailer({
    onData: (stream) => stream.toArray().then(() => mailer.dropConnections()),
  });

  await expect(mailer.send(EMAIL)).rejects.toMatchObject({ failure: 'unknown' });
});
