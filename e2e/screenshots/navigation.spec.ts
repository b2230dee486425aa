import { getButton, openTab, restartApp, signIn } from '../support/app-driver';
import { captureAfterText } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

test('links that lead nowhere', async ({ page, organisation }) => {
  await signIn(page, organisation.rep.email);
  await restartApp(page, '/emails/unknown');
  await captureAfterText(page, 'This email isn’t available', 'emails-unavailable');
  await restartApp(page, '/chats/unknown');
  await captureAfterText(page, 'Only its members can open it.', 'chat-unavailable');

  await page.goto('/unknown');
  await captureAfterText(page, 'There’s nothing here', 'not-found');
  await getButton(page, 'Open Deckroam').click();
  await getButton(page, 'Approve').click();
  await expect(page.getByText('No presentations assigned yet')).toBeVisible();
});

test('the error boundary', async ({ page }) => {
  await signIn(page, 'manager@example.com');
  // Reports formats its figures with this method, so that screen throws in every render.
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- The app has no switch that causes an error.
    Number.prototype.toLocaleString = () => {
      throw new Error('injected error in Number.prototype.toLocaleString');
    };
  });
  await openTab(page, 'Reports');
  await captureAfterText(page, 'Deckroam hit a problem', 'error-boundary');

  await getButton(page, 'Retry').click();
  await expect(getButton(page, /^Commercial solar,/)).toBeVisible();
});
