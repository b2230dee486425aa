import { classifyNotice } from '@deckroam/functions/email/bounces/classify-notice';
import { createImapMailbox } from '@deckroam/functions/email/bounces/imap-mailbox';
import { createDeliveryId } from '@deckroam/functions/email/delivery/delivery-records';
import { createSmtpMailer } from '@deckroam/functions/email/smtp-mailer';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { HOST } from '../../ports';
import { BOUNCE_ACCOUNT, getBounceMailboxUrl } from '../bounce-account';
import { listInboxMessages } from '../inbox-client';
import { startMailServer } from '../mail-server';

let server;
let mailbox;

beforeEach(async () => {
  server = await startMailServer({ smtp: 0, inbox: 0, imap: 0 });
  mailbox = createImapMailbox(getBounceMailboxUrl(server.imapPort));
});

afterEach(() => server.stop());

async function sendEmail(to = 'client@example.com') {
  const deliveryId = createDeliveryId();
  const mailer = createSmtpMailer({
    url: `smtp://${HOST}:${server.smtpPort}`,
    from: 'no-reply@example.com',
    bounceAddress: BOUNCE_ACCOUNT.address,
  });
  await mailer.send({ to, subject: 'Subject', text: 'Text', html: 'Text', deliveryId });
  return deliveryId;
}

const listUids = async (cursor, limit = 10) =>
  (await mailbox.listMessages(cursor, limit)).map((message) => message.cursor.uid);

test.each([
  ['client@example.com', 'delivered'],
  ['bounce@example.com', 'bounced'],
  ['delayed+tag@example.com', 'delayed'],
])('mail to %s gives a notice classified as %s', async (to, classification) => {
  const deliveryId = await sendEmail(to);

  const [{ source }] = await mailbox.listMessages(undefined, 10);

  expect(await classifyNotice(source)).toMatchObject({ classification, deliveryId });
});

test.each([
  ['unknown@example.com', 'bounced'],
  ['busy@example.com', 'temporary'],
])('mail to %s fails as %s', async (to, failure) => {
  await expect(sendEmail(to)).rejects.toMatchObject({ failure });
});

test('bounced mail does not reach the inbox', async () => {
  await sendEmail('bounce@example.com');

  expect(await listInboxMessages(server.inboxPort, 'bounce@example.com')).toEqual([]);
});

test('every message of a listing has its own source', async () => {
  const deliveryIds = [await sendEmail(), await sendEmail()];

  const messages = await mailbox.listMessages(undefined, 10);

  const notices = await Promise.all(messages.map(({ source }) => classifyNotice(source)));
  expect(notices.map(({ deliveryId }) => deliveryId)).toEqual(deliveryIds);
});

test('an empty mailbox lists nothing', async () => {
  expect(await listUids(undefined)).toEqual([]);
});

test('a cursor continues where a limited listing ended', async () => {
  await Promise.all([sendEmail(), sendEmail(), sendEmail()]);

  const messages = await mailbox.listMessages(undefined, 2);

  expect(await listUids(messages.at(-1).cursor)).toEqual([3]);
});

test('the newest message is not listed again', async () => {
  await sendEmail();

  const [{ cursor }] = await mailbox.listMessages(undefined, 10);

  expect(await listUids(cursor)).toEqual([]);
});

test('a cursor with another UIDVALIDITY starts from the first message', async () => {
  await sendEmail();

  expect(await listUids({ uidValidity: '1', uid: 50 })).toEqual([1]);
});

test('a wrong password rejects', async () => {
  const url = getBounceMailboxUrl(server.imapPort).replace(BOUNCE_ACCOUNT.password, 'wrong');

  await expect(createImapMailbox(url).listMessages(undefined, 10)).rejects.toMatchObject({
    authenticationFailed: true,
  });
});
