import {
  captureScreen,
  getButton,
  showTools,
  signIn,
  startPresenting,
} from '../support/app-driver';
import { test } from '../support/fixtures';

test('presenter tools', async ({ page }) => {
  await signIn(page, 'rep2@example.com');
  await startPresenting(page, 'Commercial solar');
  await captureScreen(page, 'tools-portrait');
  await getButton(page, 'All slides').click();
  await captureScreen(page, 'tools-grid-portrait');
  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreen(page, 'tools-grid');
  await getButton(page, /^Go to slide 2/).click();
  await showTools(page);
  await captureScreen(page, 'tools');
  await getButton(page, 'Speaker notes').click();
  await captureScreen(page, 'tools-notes');
  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await showTools(page);
  await getButton(page, 'Pointer').click();
  await page.mouse.move(520, 220);
  await page.mouse.down();
  await captureScreen(page, 'tools-pointer');
  await page.mouse.up();
  await getButton(page, 'Stop pointing').click();
  await showTools(page);
  await getButton(page, 'End').click();
  await captureScreen(page, 'closing');
});
