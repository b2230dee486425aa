import { DAY_MS, LIMITS, MAXIMUM_OFFLINE_MS } from '@deckroam/domain';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';

import { createDeliveryFixture } from '../../../../test-support/email-delivery';
import { createId } from '../../../../test-support/test-server';
import { loadManifest } from '../../../media/manifests';
import { getMediaKey } from '../../../media/media-files';
import { getShareLinks } from '../../../share/share-links';
import { getSuppressionReference } from '../../suppressions';
import { getQuotas } from '../delivery-records';

let fixture;
beforeEach(async () => {
  fixture = await createDeliveryFixture();
});

const deliverItem = (itemFields, fields) =>
  fixture.deliverSend({ items: [fixture.createItem(itemFields)], ...fields });

async function expectRejection(send, errorCode) {
  expect(send).toMatchObject({ status: 'failed', errorCode });
  expect(fixture.mailer.sentEmails).toEqual([]);
  expect((await getShareLinks(fixture.context.firestore).doc(send.id).get()).exists).toBe(false);
}

test.each([
  ['an invalid address', {}, { to: 'a@example.com, b@example.com' }],
  ['itemIds that differ from items', {}, { itemIds: ['other'] }],
  ['a malformed item', { values: 5 }, {}],
  ['a long personal value', { values: { key: 'x'.repeat(LIMITS.personalValueLength + 1) } }, {}],
])('rejects %s', async (_name, itemFields, fields) => {
  await expectRejection(await deliverItem(itemFields, fields), 'invalid-input');
});

test.each([
  ['is not assigned', { assignedUserIds: [] }],
  ['is archived', { status: 'archived' }],
  ['has expired', { expiresAt: 1 }],
  ['belongs to another organisation', { orgId: 'other' }],
])('rejects a presentation that %s', async (_name, fields) => {
  await fixture.updateRecord('presentations', fixture.presentation.id, fields);

  await expectRejection(await fixture.deliverSend(), 'email-item-unavailable');
});

test('rejects a document that is not assigned', async () => {
  const send = await deliverItem({ kind: 'document', id: fixture.document.id });

  await expectRejection(send, 'email-item-unavailable');
});

test('sends an assigned document', async () => {
  const { id } = fixture.document;
  await fixture.updateRecord('documents', id, { assignedUserIds: [fixture.rep.id] });

  await deliverItem({ kind: 'document', id });

  expect(fixture.mailer.sentEmails[0].text).toContain('Deck (Document · 2 pages)');
});

test('rejects a deactivated sender', async () => {
  await fixture.updateRecord('users', fixture.rep.id, { active: false });

  await expectRejection(await fixture.deliverSend(), 'account-deactivated');
});

test('rejects a suppressed address', async () => {
  const { context, rep } = fixture;
  await getSuppressionReference(context.firestore, rep.orgId, 'client@example.com').set({
    createdAt: 1,
  });

  await expectRejection(await fixture.deliverSend(), 'email-unsubscribed');
});

test('rejects a blank required field', async () => {
  await fixture.publishVersion({
    personalFields: [{ key: 'site', label: 'Site', required: true }],
  });

  const send = await deliverItem({ version: 2, values: { site: ' ' } });

  await expectRejection(send, 'email-field-missing');
});

test('rejects a presentation whose slides are all skipped', async () => {
  const send = await deliverItem({ skippedSlideIds: fixture.slides.map(({ id }) => id) });

  await expectRejection(send, 'invalid-input');
});

test('the cover is the first slide that is not skipped', async () => {
  const { context, rep, document, mediaStore, slides, mailer } = fixture;
  const { pages } = await loadManifest(context, rep.orgId, document.content.manifest);
  for (const [index, background] of ['black', 'white'].entries()) {
    const image = sharp({ create: { width: 16, height: 9, channels: 3, background } }).webp();
    mediaStore.objects.set(
      getMediaKey(rep.orgId, pages[index].image.sha256),
      await image.toBuffer(),
    );
  }

  await deliverItem({ skippedSlideIds: [slides[0].id] });

  const { channels } = await sharp(mailer.sentEmails[0].inlineImages[0].content).stats();
  expect(channels[0].min).toBeGreaterThan(250);
});

describe('an earlier version', () => {
  beforeEach(() => fixture.publishVersion({ title: 'Second' }));

  async function createSession(fields) {
    const session = {
      id: createId(fixture.rep),
      orgId: fixture.rep.orgId,
      userId: fixture.rep.id,
      presentationId: fixture.presentation.id,
      presentationVersion: 1,
      ...fields,
    };
    await fixture.context.firestore.collection('sessions').doc(session.id).set(session);
    return session.id;
  }

  test('is sent while the email can have waited offline', async () => {
    fixture.clock.now += MAXIMUM_OFFLINE_MS;

    await fixture.deliverSend();

    expect(fixture.mailer.sentEmails[0].text).toContain('Pitch');
  });

  test('is rejected after that', async () => {
    fixture.clock.now += MAXIMUM_OFFLINE_MS + 1;

    await expectRejection(await fixture.deliverSend(), 'email-item-unavailable');
  });

  test.each([
    ['showed it', {}, 'sent'],
    ['showed another version', { presentationVersion: 2 }, 'failed'],
    ['belongs to another user', { userId: 'other' }, 'failed'],
  ])('with a Session that %s', async (_name, fields, status) => {
    fixture.clock.now += MAXIMUM_OFFLINE_MS + 1;

    const send = await fixture.deliverSend({ sessionId: await createSession(fields) });

    expect(send.status).toBe(status);
  });
});

describe('the daily limit', () => {
  const setSendCount = (sendCount) =>
    getQuotas(fixture.context.firestore)
      .doc(fixture.rep.id)
      .set({ day: Math.floor(fixture.clock.now / DAY_MS), sendCount });

  test('is exact for concurrent sends', async () => {
    await setSendCount(LIMITS.emailsPerDay - 1);

    const sends = await Promise.all([fixture.deliverSend(), fixture.deliverSend()]);

    expect(sends.map(({ errorCode }) => errorCode).sort()).toEqual(['email-daily-limit', null]);
  });

  test('resets on the next UTC day', async () => {
    await setSendCount(LIMITS.emailsPerDay);
    fixture.clock.now += DAY_MS;

    expect(await fixture.deliverSend()).toMatchObject({ status: 'sent' });
  });
});
