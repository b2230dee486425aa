import { randomUUID } from 'node:crypto';

import { createRecordId } from '@deckroam/dev/seed/content';
import {
  DEFAULT_LINK_LIFETIME_DAYS,
  type EmailItem,
  type EmailSend,
  type LibraryDocument,
  type Presentation,
  QUEUED_EMAIL_STATE,
  type User,
} from '@deckroam/domain';
import type { ServerContext } from '@deckroam/functions/server-context';
import { getShareUrls } from '@deckroam/functions/share/share-links';
import { getCollection } from '@deckroam/functions/store/records';
import { devices, expect, type Page } from '@playwright/test';

/** The server counts nothing from headless Chromium's own user agent. */
export const CLIENT_USER_AGENT = devices['Pixel 7'].userAgent;

export const DESKTOP = { viewport: { width: 1440, height: 900 }, isMobile: false, hasTouch: false };

export function createEmailItem(
  record: Presentation | LibraryDocument,
  fields: Partial<EmailItem> = {},
): EmailItem {
  const isDocument = 'content' in record;
  return {
    kind: isDocument ? 'document' : 'presentation',
    id: record.id,
    version: isDocument ? 1 : record.version,
    title: record.title,
    values: {},
    skippedSlideIds: [],
    captures: [],
    ...fields,
  };
}

/** Queues an email as a phone does, and waits until the server has sent it. */
export async function shareItems(server: ServerContext, sender: User, items: EmailItem[]) {
  const send: EmailSend = {
    id: createRecordId(sender),
    orgId: sender.orgId,
    userId: sender.id,
    ownerId: sender.id,
    to: `client-${randomUUID()}@example.com`,
    toName: 'Demo Client',
    subject: 'Our meeting',
    body: 'Here are the slides.',
    itemIds: items.map(({ id }) => id),
    items,
    sessionId: null,
    trackingToken: randomUUID(),
    linkLifetimeDays: DEFAULT_LINK_LIFETIME_DAYS,
    notifiesOnView: false,
    createdAt: Date.now(),
    ...QUEUED_EMAIL_STATE,
  };
  const reference = getCollection(server.firestore, 'emailSends').doc(send.id);
  await reference.create(send);
  await expect
    .poll(async () => (await reference.get()).data())
    .toMatchObject({ sentAt: expect.any(Number) });
  return { send, reference, urls: getShareUrls(server, send) };
}

/** The cell of the slide on screen. */
export function getCurrentSlide(page: Page) {
  return page.locator('.cell:not([inert])');
}

export async function expectSlideImage(page: Page, title: string): Promise<void> {
  await expect(
    getCurrentSlide(page).getByRole('img', { name: title, exact: true }),
  ).toBeInViewport();
}
