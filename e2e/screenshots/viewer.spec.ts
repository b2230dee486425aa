import { createRecordId, importFile, publishDeck } from '@deckroam/dev/seed/content';
import { BATTERY_STORAGE } from '@deckroam/dev/seed/decks/battery-storage';
import { COMMERCIAL_SOLAR } from '@deckroam/dev/seed/decks/commercial-solar';
import { getEmailPreviewUrl } from '@deckroam/functions/share/link-callables';
import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

import { getButton } from '../support/app-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, saveScreenshot, test as baseTest } from '../support/fixtures';
import {
  CLIENT_USER_AGENT,
  createEmailItem,
  DESKTOP,
  getCurrentSlide,
  shareItems,
} from '../support/viewer-driver';

async function createPortraitPdf(): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  for (const heading of ['Terms of supply', 'Warranty', 'Payment']) {
    const page = pdf.addPage();
    page.drawText(heading, { x: 60, y: 750, size: 28 });
    const text = 'The supplier designs, fits and monitors the system at the agreed price. ';
    page.drawText(text.repeat(40), { x: 60, y: 710, size: 11, lineHeight: 17, maxWidth: 475 });
  }
  return Buffer.from(await pdf.save());
}

const test = baseTest.extend<{ share: Awaited<ReturnType<typeof shareItems>> }>({
  async share({ server, organisation: { manager, rep, team, assignDocument } }, provide) {
    const deck = { ...COMMERCIAL_SOLAR, questions: BATTERY_STORAGE.questions };
    const presentation = await publishDeck(server, manager, { deck, teamIds: [team.id] });
    const document = await importFile(server, manager, {
      id: createRecordId(manager),
      title: 'Terms of supply, warranty and payment for commercial customers',
      folder: '',
      bytes: await createPortraitPdf(),
    });
    await assignDocument(document.id);
    const values = { company: 'Example Foods' };
    const items = [createEmailItem(presentation, { values }), createEmailItem(document)];
    await provide(await shareItems(server, rep, items));
  },
});
test.use({ userAgent: CLIENT_USER_AGENT });

async function captureViewer(page: Page, name: string): Promise<void> {
  await expect(getCurrentSlide(page).locator('.page:not(.is-loading)')).toBeVisible();
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await expect(page.locator('#thumbnails:not([hidden]) .placeholder')).toHaveCount(0);
  await captureScreen(page, `viewer-${name}`);
}

async function captureContent(page: Page, url: string, layout: string): Promise<void> {
  await page.goto(url);
  await captureViewer(page, layout);
  await getButton(page, /^Terms of supply/).click();
  await captureViewer(page, `${layout}-document`);
  await getButton(page, 'Zoom').click();
  await captureViewer(page, `${layout}-zoomed`);
  await page.goto(`${url}#11`);
  await page.getByRole('radio').first().check();
  await expect(page.getByRole('status')).toContainText('Answer shared');
  await captureScreen(page, `viewer-${layout}-question`);
}

test('the viewer on a phone', async ({ page, share }) => {
  await captureContent(page, share.urls.viewer, 'portrait');
  await page.setViewportSize({ width: 844, height: 390 });
  await page.goto(`${share.urls.viewer}#2`);
  await captureViewer(page, 'landscape');
  await getButton(page, 'Thumbnails').click();
  await captureViewer(page, 'landscape-thumbnails');
});

test('failures and notices', async ({ page, server, organisation, share }) => {
  const preview = await getEmailPreviewUrl(server, organisation.rep, { sendId: share.send.id });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(preview.url);
  await captureViewer(page, 'preview-small');

  await page.setViewportSize({ width: 390, height: 844 });
  await page.route(/(preview\.webp|events)$/, (route) => route.abort());
  await page.goto(share.urls.viewer);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'viewer-failed');
  await page.goto(`${share.urls.viewer}#11`);
  await page.getByRole('radio').first().check();
  await expect(page.getByRole('status')).toContainText('not sent yet');
  await captureScreen(page, 'viewer-answer-unsent');

  await page.goto(share.urls.unsubscribe);
  await captureScreen(page, 'viewer-unsubscribe');
  await share.reference.update({ linkRevokedAt: Date.now() });
  await page.goto(share.urls.viewer);
  await captureScreen(page, 'viewer-revoked');
  await page.goto(`${share.urls.viewer}0`);
  await captureScreen(page, 'viewer-unknown');
});

test.describe(() => {
  test.use({ ...DESKTOP, deviceScaleFactor: 1 });

  test('the viewer on a desktop', async ({ page, share, browser }) => {
    await captureContent(page, share.urls.viewer, 'desktop');
    await page.goto(`${share.urls.viewer}#3`);
    await getButton(page, 'Full screen').click();
    await captureViewer(page, 'full-screen');

    const pageWithoutScript = await browser.newPage({ javaScriptEnabled: false });
    await pageWithoutScript.goto(share.urls.viewer);
    await saveScreenshot(pageWithoutScript, 'custom/viewer-no-script');
    await pageWithoutScript.close();
  });
});
