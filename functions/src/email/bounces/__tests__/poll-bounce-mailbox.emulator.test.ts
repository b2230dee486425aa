import { beforeEach, expect, test, vi } from 'vitest';

import { createDeliveryFixture } from '../../../../test-support/email-delivery';
import { createDeliveryId } from '../../delivery/delivery-records';
import { pollBounceMailbox } from '../poll-bounce-mailbox';

let fixture;
let sendId;
let listMessages;
beforeEach(async () => {
  fixture = await createDeliveryFixture();
  sendId = (await fixture.deliverSend()).id;
  listMessages = vi.fn(async () => []);
  fixture.context.bounceMailbox = { listMessages };
});

function pollNotices(actions, deliveryId = fixture.mailer.sentEmails[0].deliveryId) {
  const messages = actions.map((action, index) => ({
    cursor: { uidValidity: '7', uid: index + 1 },
    source: Buffer.from(`To: bounces+${deliveryId}@example.com
Content-Type: message/delivery-status

Action: ${action}
Diagnostic-Code: smtp; Reply text`),
  }));
  listMessages.mockResolvedValueOnce(messages);
  return pollBounceMailbox(fixture.context);
}

test.each([
  [['delivered'], 'delivered'],
  [['failed'], 'bounced'],
  [['delayed'], 'sent'],
  [['relayed', 'failed'], 'bounced'],
  [['failed', 'relayed'], 'bounced'],
])('the notices %j give the status %s', async (actions, status) => {
  await pollNotices(actions);

  expect(await fixture.getSend(sendId)).toMatchObject({ status });
});

test('a bounce records its reason', async () => {
  await pollNotices(['failed']);

  expect(await fixture.getSend(sendId)).toMatchObject({
    errorCode: 'email-bounced',
    errorDetail: 'Reply text',
  });
});

test('late notices do not undo opened', async () => {
  await fixture.updateRecord('emailSends', sendId, { status: 'opened' });

  await pollNotices(['delivered', 'failed']);

  expect(await fixture.getSend(sendId)).toMatchObject({ status: 'opened', errorCode: null });
});

test('a delivery notice resolves an unknown outcome', async () => {
  const fields = { status: 'failed', errorCode: 'email-outcome-unknown' };
  await fixture.updateRecord('emailSends', sendId, fields);

  await pollNotices(['delivered']);

  expect(await fixture.getSend(sendId)).toMatchObject({ status: 'delivered', errorCode: null });
});

test.each(['delivered', 'failed'])('a %s notice sets a missing sentAt', async (action) => {
  await fixture.updateRecord('emailSends', sendId, { status: 'failed', sentAt: null });

  await pollNotices([action]);

  expect(await fixture.getSend(sendId)).toMatchObject({ sentAt: fixture.clock.now });
});

test('a notice keeps an existing sentAt', async () => {
  await fixture.updateRecord('emailSends', sendId, { sentAt: 1 });

  await pollNotices(['delivered']);

  expect(await fixture.getSend(sendId)).toMatchObject({ sentAt: 1 });
});

test('a repeated notice adds one event', async () => {
  await pollNotices(['delivered', 'delivered']);

  const { events } = await fixture.getRecord('emailActivities', sendId);
  expect(events).toEqual([{ type: 'delivered', at: fixture.clock.now }]);
});

test('a notice with another deliveryId changes nothing', async () => {
  await pollNotices(['failed'], createDeliveryId());

  expect(await fixture.getSend(sendId)).toMatchObject({ status: 'sent' });
});

test('the next poll starts after the last message', async () => {
  await pollNotices(['delayed', 'delayed']);

  await pollBounceMailbox(fixture.context);

  expect(listMessages.mock.lastCall[0]).toEqual({ uidValidity: '7', uid: 2 });
});
