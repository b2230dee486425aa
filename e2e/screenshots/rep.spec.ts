import {
  closeSummary,
  endPresenting,
  getButton,
  openTab,
  requestCode,
  restartApp,
  setDeviceState,
  signIn,
  startPresenting,
  swipeSlide,
} from '../support/app-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

test('sign-in and an empty organisation', async ({ page, organisation }) => {
  await page.goto('/');
  await page.getByLabel('Work email').fill('rep');
  await getButton(page, 'Email me a code').click();
  await captureScreen(page, 'sign-in-invalid');
  const code = await requestCode(page, organisation.rep.email);
  await page.getByLabel('Sign-in code').fill(code.slice(0, 4));
  await captureScreen(page, 'sign-in-code');
  await page.getByLabel('Sign-in code').fill(code);
  await expect(page.getByText('No presentations assigned yet')).toBeVisible();
  await captureScreen(page, 'presentations-empty-rep');
  await page.getByRole('radio', { name: 'Meetings' }).click();
  await captureScreen(page, 'meetings-empty');
  for (const name of ['Messages', 'Reports', 'Settings']) {
    await openTab(page, name);
    await captureScreen(page, name.toLowerCase());
  }
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out');
  await page.goto('/');
  await getButton(page, 'Cancel').click();
  await captureScreen(page, 'lock');
});

test('a meeting with no signal', async ({ page }) => {
  await signIn(page, 'rep@example.com');
  await expect(page.getByText(/^(\d+) of \1 ready offline$/)).toBeVisible();
  await captureScreen(page, 'presentations');
  await page.getByLabel('Search titles and slides').fill('zzz');
  await captureScreen(page, 'presentations-no-matches');
  await getButton(page, 'Show all').click();

  await setDeviceState(page, { isAirplaneMode: true });
  await startPresenting(page, 'Commercial solar');
  await captureScreen(page, 'present-portrait');
  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreen(page, 'present-tools');
  await swipeSlide(page);
  await captureScreen(page, 'present');
  await swipeSlide(page);
  await page.setViewportSize({ width: 390, height: 844 });
  await restartApp(page);
  await captureScreen(page, 'presentations-unfinished-meeting');
  await getButton(page, 'Resume').click();
  await expect(getButton(page, 'End')).toBeVisible();
  await endPresenting(page);
  await page.getByRole('radio', { name: 'Positive' }).click();
  await page
    .getByLabel('Notes', { exact: true })
    .fill('Keen on the ten-year plan. Send a quote for both roofs.');
  await captureScreen(page, 'end-meeting');
  await getButton(page, 'Save meeting').click();
  await captureScreen(page, 'meeting-summary');
  await closeSummary(page);
  await getButton(page, /^Commercial solar,/).click();
  await captureScreen(page, 'presentation');
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Meetings' }).click();
  await captureScreen(page, 'meetings');
  await getButton(page, /^Sync status/).click();
  await captureScreen(page, 'sync-sheet');
  await getButton(page, /^Discard/).click();
  await captureScreen(page, 'sync-sheet-discard');
});

test('downloads that cannot finish', async ({ page, organisation }) => {
  const title = 'Commercial solar and battery storage for multi-site food manufacturers';
  await organisation.publishPresentation({ title, pageCount: 4, tags: ['Solar'] });
  await organisation.publishPresentation({ title: 'Price guide', pageCount: 3 });
  await signIn(page, organisation.rep.email, { isMetered: true });
  await getButton(page, /^Commercial solar.*Waiting for Wi-Fi$/).click();
  await expect(getButton(page, /^Start at slide 1/)).toBeVisible();
  await captureScreen(page, 'presentation-waiting-for-wifi');
  await setDeviceState(page, { isStorageFull: true });
  await getButton(page, 'Download now').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'presentation-storage-full');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'presentations-storage-full');
});

test('a manager’s presentations', async ({ page }) => {
  await signIn(page, 'manager@example.com');
  await expect(getButton(page, /^Commercial solar,/)).toBeVisible();
  await captureScreen(page, 'presentations-manager');
  await getButton(page, /^Commercial solar,/).click();
  await getButton(page, 'More options').click();
  await captureScreen(page, 'presentation-menu');
});
