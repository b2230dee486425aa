import { DAY_MS } from '@deckroam/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createDeliveryFixture } from '../../../../test-support/email-delivery';
import { getShareLinks } from '../../../share/share-links';
import { MailError } from '../../mailer';
import { ATTEMPT_LEASE_MS } from '../begin-attempt';
import { deliverEmail } from '../deliver-email';
import { getDeliveries, getQuotas } from '../delivery-records';
import { RETRY_DELAYS_MS } from '../record-outcome';
import { sweepEmailDeliveries } from '../sweep-email-deliveries';

let fixture;
let sendMail;
beforeEach(async () => {
  fixture = await createDeliveryFixture();
  sendMail = vi.spyOn(fixture.mailer, 'send');
});

// A sweep covers every organisation, so it would retry an earlier test's send.
afterEach(() => {
  const { firestore } = fixture.context;
  return firestore.recursiveDelete(getDeliveries(firestore));
});

const createFailure = (failure, response = null) => new MailError(failure, response, new Error());

function sweepAfter(delayMs) {
  fixture.clock.now += delayMs;
  return sweepEmailDeliveries(fixture.context);
}

async function deliverWithTemporaryFailure() {
  sendMail.mockRejectedValueOnce(createFailure('temporary', '451 Busy'));
  return fixture.deliverSend();
}

test('an accepted email is sent', async () => {
  const { now } = fixture.clock;

  expect(await fixture.deliverSend()).toMatchObject({
    status: 'sent',
    sentAt: now,
    linkExpiresAt: now + 90 * DAY_MS,
  });
});

test('the link exists before SMTP starts, with the title that the server holds', async () => {
  const sendId = await fixture.queueSend();
  let link;
  sendMail.mockImplementationOnce(async () => {
    link = (await getShareLinks(fixture.context.firestore).doc(sendId).get()).data();
  });

  await deliverEmail(fixture.context, sendId);

  expect(link.items).toEqual([{ title: 'Pitch', manifest: fixture.presentation.manifest }]);
});

test('the activity counts only the slides that are not skipped', async () => {
  const items = [fixture.createItem({ skippedSlideIds: [fixture.slides[1].id] })];

  const { id } = await fixture.deliverSend({ items });

  expect(await fixture.getRecord('emailActivities', id)).toMatchObject({ slideCount: 1 });
});

test('concurrent and repeated triggers send one email', async () => {
  const sendId = await fixture.queueSend();
  const runTrigger = () => deliverEmail(fixture.context, sendId);

  await Promise.all([runTrigger(), runTrigger()]);
  await runTrigger();

  expect(sendMail).toHaveBeenCalledOnce();
});

test('an open before the SMTP reply is not undone', async () => {
  const sendId = await fixture.queueSend();
  sendMail.mockImplementationOnce(() =>
    fixture.updateRecord('emailSends', sendId, { status: 'opened' }),
  );

  await deliverEmail(fixture.context, sendId);

  expect(await fixture.getSend(sendId)).toMatchObject({
    status: 'opened',
    sentAt: fixture.clock.now,
  });
});

test.each([
  ['bounced', 'bounced', 'email-bounced'],
  ['refused', 'failed', 'email-refused'],
  ['unknown', 'failed', 'email-outcome-unknown'],
])('a %s failure ends as %s with %s', async (failure, status, errorCode) => {
  sendMail.mockRejectedValueOnce(createFailure(failure));

  const { id } = await fixture.deliverSend();
  await sweepAfter(DAY_MS);

  expect(await fixture.getSend(id)).toMatchObject({ status, errorCode });
  expect(sendMail).toHaveBeenCalledOnce();
});

test('a refused recipient sets sentAt, so that reports count the bounce', async () => {
  sendMail.mockRejectedValueOnce(createFailure('bounced'));

  expect(await fixture.deliverSend()).toMatchObject({ sentAt: fixture.clock.now });
});

test('errorDetail is the truncated reply', async () => {
  sendMail.mockRejectedValueOnce(createFailure('refused', 'x'.repeat(5_000)));

  expect(await fixture.deliverSend()).toMatchObject({ errorDetail: 'x'.repeat(300) });
});

test('a crash during SMTP becomes an unknown outcome, and is not retried', async () => {
  const sendId = await fixture.queueSend();
  sendMail.mockRejectedValueOnce(new Error('crash'));
  await expect(deliverEmail(fixture.context, sendId)).rejects.toThrow('crash');

  await deliverEmail(fixture.context, sendId);
  await sweepAfter(ATTEMPT_LEASE_MS);

  expect(await fixture.getSend(sendId)).toMatchObject({ errorCode: 'email-outcome-unknown' });
  expect(sendMail).toHaveBeenCalledOnce();
});

test('an acceptance after the lease expired still becomes sent', async () => {
  sendMail.mockImplementationOnce(() => sweepAfter(ATTEMPT_LEASE_MS));

  expect(await fixture.deliverSend()).toMatchObject({ status: 'sent', errorCode: null });
});

test('a temporary failure stays queued until its retry is due', async () => {
  const { id } = await deliverWithTemporaryFailure();

  await sweepAfter(RETRY_DELAYS_MS[0] - 1);
  await deliverEmail(fixture.context, id);

  expect(await fixture.getSend(id)).toMatchObject({ status: 'queued', errorCode: 'email-delayed' });
});

test('a retry sends with the same deliveryId', async () => {
  const { id } = await deliverWithTemporaryFailure();

  await sweepAfter(RETRY_DELAYS_MS[0]);

  const [[first], [second]] = sendMail.mock.calls;
  expect(second.deliveryId).toBe(first.deliveryId);
  expect(await fixture.getSend(id)).toMatchObject({ status: 'sent', errorCode: null });
});

test('a retry does not count against the daily limit', async () => {
  await deliverWithTemporaryFailure();

  await sweepAfter(RETRY_DELAYS_MS[0]);

  const quota = await getQuotas(fixture.context.firestore).doc(fixture.rep.id).get();
  expect(quota.data().sendCount).toBe(1);
});

test('a retry repeats the checks', async () => {
  const { id } = await deliverWithTemporaryFailure();
  await fixture.updateRecord('presentations', fixture.presentation.id, { status: 'archived' });

  await sweepAfter(RETRY_DELAYS_MS[0]);

  expect(await fixture.getSend(id)).toMatchObject({ errorCode: 'email-item-unavailable' });
});

test('the send fails after the last retry', async () => {
  sendMail.mockRejectedValue(createFailure('temporary', '451 Busy'));
  const { id } = await fixture.deliverSend();

  for (const delayMs of RETRY_DELAYS_MS) await sweepAfter(delayMs);

  expect(await fixture.getSend(id)).toMatchObject({
    status: 'failed',
    errorCode: 'email-retries-exhausted',
    errorDetail: '451 Busy',
  });
  expect(sendMail).toHaveBeenCalledTimes(RETRY_DELAYS_MS.length + 1);
});

function failManifestReads() {
  fixture.context.manifestCache.clear();
  return vi.spyOn(fixture.context.mediaStore, 'read').mockRejectedValue(new Error('AccessDenied'));
}

test('an error before SMTP is not repeated until its retry is due', async () => {
  const readMedia = failManifestReads();
  await fixture.deliverSend();

  await sweepAfter(RETRY_DELAYS_MS[0]);
  await sweepAfter(RETRY_DELAYS_MS[1] - 1);

  expect(readMedia).toHaveBeenCalledTimes(2);
});

test('a persistent error before SMTP fails the send after the last retry', async () => {
  failManifestReads();
  const { id } = await fixture.deliverSend();

  for (const delayMs of RETRY_DELAYS_MS) await sweepAfter(delayMs);

  expect(await fixture.getSend(id)).toMatchObject({
    status: 'failed',
    errorCode: 'email-retries-exhausted',
  });
});

test('a send that recovers from an error before SMTP counts against the daily limit', async () => {
  const readMedia = failManifestReads();
  const { id } = await fixture.deliverSend();
  readMedia.mockRestore();

  await sweepAfter(RETRY_DELAYS_MS[0]);

  const quota = await getQuotas(fixture.context.firestore).doc(fixture.rep.id).get();
  expect((await fixture.getSend(id)).status).toBe('sent');
  expect(quota.data().sendCount).toBe(1);
});
