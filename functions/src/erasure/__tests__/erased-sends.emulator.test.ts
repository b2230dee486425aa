import { DAY_MS } from '@deckroam/domain';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { createErasureScenario } from '../../../test-support/erasure-scenario';
import { requestAsBrowser } from '../../../test-support/share-scenario';
import { serveWebApp } from '../../../test-support/shares';
import { applyNotice } from '../../email/bounces/apply-notice';
import { deliverEmail } from '../../email/delivery/deliver-email';
import { MailError } from '../../email/mailer';
import { getShareUrls } from '../../share/share-links';
import { recordViewerEvents } from '../../share/tracking/record-viewer-events';
import { sendViewNotification } from '../../share/tracking/view-notification';

let scenario;
beforeEach(async () => {
  scenario = await createErasureScenario();
});

const deliverSend = () => scenario.deliverSend(scenario.createSendFields());

async function deliverLink() {
  onTestFinished((await serveWebApp(scenario)).close);
  return getShareUrls(scenario.context, await deliverSend());
}

function recordAnswer({ id }) {
  const events = [{ type: 'answer', itemIndex: 0, key: 'Budget', value: scenario.marker }];
  return recordViewerEvents(scenario.context, id, { batchId: 'batch', events });
}

test('the link stops working', async () => {
  const { viewer } = await deliverLink();

  await scenario.eraseAddress();

  const { status, text } = await requestAsBrowser(viewer);
  expect(status).toBe(410);
  expect(text).not.toContain(scenario.marker);
});

test('a viewer event that was in progress stores no answer', async () => {
  const send = await deliverSend();
  await scenario.eraseAddress();

  await recordAnswer(send);

  expect(await scenario.findCollectionsWith()).toEqual([]);
});

test('a pending view notification is not sent', async () => {
  const send = await deliverSend();
  await recordAnswer(send);
  await scenario.eraseAddress();

  await sendViewNotification(scenario.context, send.id);

  expect(scenario.mailer.sentEmails.map(({ to }) => to)).toEqual([scenario.address]);
});

test('a later bounce stores no diagnostic', async () => {
  const { id } = await deliverSend();
  await scenario.eraseAddress();
  const { deliveryId } = scenario.mailer.sentEmails[0];

  const diagnostic = `550 ${scenario.address}`;
  await applyNotice(scenario.context, { classification: 'bounced', deliveryId, diagnostic });

  expect(await scenario.getSend(id)).toMatchObject({ status: 'bounced', errorDetail: null });
});

test('a waiting retry sends nothing', async () => {
  const failure = new MailError('temporary', '451 Try later', new Error('451'));
  vi.spyOn(scenario.mailer, 'send').mockRejectedValueOnce(failure);
  const { id } = await deliverSend();
  await scenario.eraseAddress();
  scenario.clock.now += DAY_MS;

  await deliverEmail(scenario.context, id);

  expect(scenario.mailer.sentEmails).toEqual([]);
});

test('an earlier unsubscribe stays in force', async () => {
  const { unsubscribe } = await deliverLink();
  await requestAsBrowser(unsubscribe, { method: 'POST' });

  await scenario.eraseAddress();
  scenario.clock.now += 1;

  expect(await deliverSend()).toMatchObject({ errorCode: 'email-unsubscribed' });
});

test('the client can still unsubscribe', async () => {
  const { unsubscribe } = await deliverLink();
  await scenario.eraseAddress();
  scenario.clock.now += 1;

  await requestAsBrowser(unsubscribe, { method: 'POST' });

  expect(await deliverSend()).toMatchObject({ errorCode: 'email-unsubscribed' });
});
