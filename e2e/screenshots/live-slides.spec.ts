import AxeBuilder from '@axe-core/playwright';
import { BATTERY_STORAGE } from '@deckroam/dev/seed/decks/battery-storage';

import { getButton } from '../support/app-driver';
import { expect, saveScreenshot, test } from '../support/fixtures';
import { getLivePage, LONG_QUESTION, publishLiveSlides } from '../support/live-slide-driver';
import { createEmailItem, DESKTOP, getCurrentSlide, shareItems } from '../support/viewer-driver';

const QUESTIONS = [...BATTERY_STORAGE.questions, LONG_QUESTION];

const CAPTURES = Object.entries({
  budget: '60000',
  'Main goal': 'Backup in a power cut',
  'Annual usage (kWh)': '240000',
  'Fit (out of 5)': '4',
  Proposal: 'Both warehouses, and a price with and without the battery.',
}).map(([key, value]) => ({ key, value, at: 1 }));

const SCREENS = {
  phone: {},
  landscape: { viewport: { width: 844, height: 390 } },
  desktop: { ...DESKTOP, colorScheme: 'dark' },
};

test('live slides in the client’s viewer', async ({ browser, server, organisation }) => {
  const presentation = await publishLiveSlides(server, organisation, QUESTIONS);
  const { urls } = await shareItems(server, organisation.rep, [
    createEmailItem(presentation, { values: { company: 'Example Foods' }, captures: CAPTURES }),
  ]);

  for (const [screenName, options] of Object.entries(SCREENS)) {
    const context = await browser.newContext(options);
    const page = await context.newPage();
    await page.goto(urls.viewer);
    await expect(getLivePage(page).getByText('Prepared for Example Foods')).toBeVisible();
    await expect(page.locator('[aria-busy]')).toBeHidden();
    await saveScreenshot(page, `live-${screenName}-0-calculator`);

    for (const [index, { kind, prompt }] of QUESTIONS.entries()) {
      await getButton(page.getByRole('navigation', { name: 'Controls' }), 'Next').click();
      await expect(page.getByRole('heading', { name: prompt })).toBeInViewport();
      await saveScreenshot(page, `live-${screenName}-${index + 1}-${kind}`);
      const { violations } = await new AxeBuilder({ page }).include('.live-question').analyze();
      expect(violations).toEqual([]);
      if (kind !== 'number') continue;
      await getCurrentSlide(page).getByRole('textbox').fill('About half');
      await expect(page.getByText(/^Enter a number, like/)).toBeVisible();
      await saveScreenshot(page, `live-${screenName}-${index + 1}-number-error`);
    }
    await context.close();
  }
});
