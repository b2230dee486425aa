import AxeBuilder from '@axe-core/playwright';
import { PREPARED_FOR_BOX, COMPANY_FIELD } from '@deckroam/dev/seed/decks/personal-text';

import { getButton } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import {
  CLIENT_USER_AGENT,
  createEmailItem,
  expectSlideImage,
  getCurrentSlide,
  shareItems,
} from '../support/viewer-driver';

const MARKUP = '</script><img src=x onerror=alert(1)>';

test.use({ userAgent: CLIENT_USER_AGENT });

test('a client reads a personalised presentation', async ({ page, server, organisation }) => {
  const presentation = await organisation.publishPresentation({
    title: `Pitch ${MARKUP}`,
    pageCount: 8,
    personalFields: [COMPANY_FIELD],
    coverTextBoxes: [PREPARED_FOR_BOX],
  });
  const { urls, reference } = await shareItems(server, organisation.rep, [
    createEmailItem(presentation, { values: { company: MARKUP }, skippedSlideIds: ['slide-2'] }),
  ]);
  const requestUrls: string[] = [];
  const errors: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  page.on('pageerror', ({ message }) => errors.push(message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  const listViewedSlideIds = async () => {
    const [activity] = await organisation.listRecords('emailActivities');
    return activity?.slideViews.map(({ slideId }) => slideId);
  };

  await test.step('markup in a title or a value stays text', async () => {
    await page.clock.install();
    await page.goto(urls.viewer);
    await expectSlideImage(page, 'Slide 1');
    await expect(page.getByRole('heading')).toHaveText(`Pitch ${MARKUP}`);
    await expect(getCurrentSlide(page)).toContainText(`Prepared for ${MARKUP}`);
  });

  await test.step('reading time counts only after real interaction', async () => {
    await page.evaluate(() => document.body.click());
    await page.clock.runFor(25_000);
    await page.keyboard.press('ArrowRight');
    await expectSlideImage(page, 'Slide 3');
    await page.clock.runFor(10_000);
    await expect.poll(listViewedSlideIds).toContain('slide-3');
    const [activity] = await organisation.listRecords('emailActivities');
    const coverView = activity.slideViews.find(({ slideId }) => slideId === 'slide-1');
    expect(coverView?.ms ?? 0).toBeLessThan(1_000);
  });

  await test.step('buttons, swipes, thumbnails, the counter and the hash navigate', async () => {
    await getButton(page, 'Next').click();
    await expectSlideImage(page, 'Slide 4');
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: 350, y: 350 }],
    });
    for (const x of [300, 220, 140, 60]) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x, y: 350 }],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expectSlideImage(page, 'Slide 5');
    await getButton(page, '2. Slide 3').click();
    await expectSlideImage(page, 'Slide 3');
    await page.getByLabel('Slide number').fill('99');
    await page.keyboard.press('Enter');
    await expectSlideImage(page, 'Slide 8');
    await expect(page).toHaveURL(/#7$/);
    await page.reload();
    await expectSlideImage(page, 'Slide 8');
  });

  await test.step('axe finds no violation, in light and dark', async () => {
    await expect(getButton(page, '7. Slide 8')).toBeVisible();
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    }
  });

  await test.step('no third-party request, cookie or error occurs', async () => {
    expect(requestUrls.filter((url) => !url.startsWith(urls.viewer))).toEqual([]);
    expect(await page.context().cookies()).toEqual([]);
    expect(errors).toEqual([]);
  });

  await test.step('a failed image can be retried', async () => {
    await page.route('**/preview.webp', (route) => route.abort(), { times: 1 });
    await page.keyboard.press('Home');
    await getButton(page, 'Retry').click();
    await expectSlideImage(page, 'Slide 1');
  });

  await test.step('revoking the link replaces the open viewer', async () => {
    await reference.update({ linkRevokedAt: Date.now() });
    await page.clock.fastForward(10_000);
    await expect(page.getByRole('heading')).toHaveText('This link has been turned off');
  });
});
