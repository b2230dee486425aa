import { createTransport } from 'nodemailer';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { getOrigin } from '../../http-server';
import { HOST } from '../../ports';
import { listInboxMessages } from '../inbox-client';
import { startMailServer } from '../mail-server';

let server;

beforeEach(async () => {
  server = await startMailServer({ smtp: 0, inbox: 0, imap: 0 });
});

afterEach(() => server.stop());

function sendMail(message) {
  const transport = createTransport({ host: HOST, port: server.smtpPort });
  return transport.sendMail({ from: 'sender@example.com', to: 'rep@example.com', ...message });
}

async function fetchInboxPage() {
  return (await fetch(getOrigin(server.inboxPort))).text();
}

test('lists mail newest first', async () => {
  await sendMail({ subject: 'First' });
  await sendMail({ subject: 'Second' });

  const messages = await listInboxMessages(server.inboxPort, 'rep@example.com');

  expect(messages.map(({ subject }) => subject)).toEqual(['Second', 'First']);
});

test('omits mail for other recipients', async () => {
  await sendMail({ to: 'manager@example.com' });

  expect(await listInboxMessages(server.inboxPort, 'rep@example.com')).toEqual([]);
});

test('escapes markup in the subject and the text', async () => {
  await sendMail({ subject: '<b>Subject</b>', text: '<b>Text</b>' });

  const page = await fetchInboxPage();

  expect(page).toContain('&lt;b&gt;Text');
  expect(page).not.toContain('<b>');
});

test('confines HTML mail to a sandboxed frame', async () => {
  await sendMail({ html: '"><b>Body</b>' });

  expect(await fetchInboxPage()).toMatch(
    /sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="[^"]*&quot;&gt;&lt;b&gt;Body&lt;\/b&gt;/,
  );
});

test('opens the links of HTML mail in a new tab', async () => {
  await sendMail({ html: '<a href="/viewer">View</a>' });

  expect(await fetchInboxPage()).toContain('srcdoc="&lt;base target=&quot;_blank&quot;&gt;');
});
