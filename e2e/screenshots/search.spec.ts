import { getButton, openTab, signIn } from '../support/app-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

test('search and downloads', async ({ page }) => {
  await signIn(page, 'rep2@example.com');
  await expect(page.getByText(/^(\d+) of \1 ready offline$/)).toBeVisible();
  await page.getByLabel('Search titles and slides').fill('battery');
  await expect(page.getByText(/^Found on/)).toBeVisible();
  await captureScreen(page, 'search-titles-and-slides');
  await page.getByLabel('Search titles and slides').fill('roof');
  await captureScreen(page, 'search-slides');
  await getButton(page, /^Slide \d+ of/)
    .first()
    .click();
  await captureScreen(page, 'slide-viewer');
  await getButton(page, 'Close').click();

  await openTab(page, 'Settings');
  await getButton(page, /^Downloads/).click();
  await getButton(page, 'Check and repair').click();
  await expect(page.getByText('Every file is complete.')).toBeVisible();
  await captureScreen(page, 'downloads');
  await getButton(page, /^Remove/)
    .first()
    .click();
  await captureScreen(page, 'downloads-remove');
});
