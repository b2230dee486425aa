import { getDialogButton } from '../support/admin-driver';
import { getButton, openTab, requestCode, setDeviceState, signIn } from '../support/app-driver';
import { captureAfterText, captureScreen } from '../support/capture-screen';
import {
  deactivateUser,
  exceedLockTimeout,
  queueMeeting,
  setForeground,
} from '../support/device-driver';
import { expect, saveScreenshot, test } from '../support/fixtures';

test('an administrator’s settings', async ({ page, organisation }) => {
  await signIn(page, organisation.admin.email);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-admin');
  await getButton(page, /Administrator$/).click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await captureScreen(page, 'settings-delete-confirm');
  await getButton(page, 'Delete for good').click();
  await expect(page.getByText(/needs an active administrator/)).toBeVisible();
  await captureScreen(page, 'settings-delete-refused');
});

test('a manager’s settings', async ({ page, organisation }) => {
  await signIn(page, organisation.manager.email);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-manager');
  await getButton(page, /^Appearance/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await captureScreen(page, 'settings-appearance');
  await page.getByRole('radio', { name: 'System' }).click();
  await getButton(page, 'Close').click();

  await getButton(page, /manager$/).click();
  await captureScreen(page, 'settings-account');
  await getButton(page, /^Name,/).click();
  await page.getByLabel('Full name').fill('Demo Content Manager');
  await captureScreen(page, 'settings-name');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Name, Demo Content Manager')).toBeVisible();

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await expect(page.getByText(/Your account has been deleted/)).toBeVisible();
  await captureScreen(page, 'settings-deleted');
});

test('a rep’s settings, with a queued meeting', async ({ page, server, organisation }) => {
  await organisation.publishPresentation({ title: 'Commercial solar', pageCount: 3 });
  await signIn(page, organisation.rep.email);
  await queueMeeting(page, 'Commercial solar');
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-rep');
  await getButton(page, /^Downloads/).click();
  await captureScreen(page, 'settings-downloads');
  await getButton(page, 'Remove all').click();
  await captureScreen(page, 'settings-remove-all');
  await getButton(page, 'Remove downloads').click();
  await expect(page.getByText('Nothing downloaded')).toBeVisible();
  await captureScreen(page, 'settings-downloads-empty');
  await getButton(page, 'Back').click();

  await getButton(page, /Sales rep$/).click();
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'settings-delete-offline');

  await deactivateUser(server, organisation.rep.id);
  await setDeviceState(page, { isAirplaneMode: false });
  await expect(page.getByText(/reached your organisation/)).toBeVisible();
  await captureScreen(page, 'settings-deactivated');
});

test('the lock over an open sheet', async ({ page, organisation }) => {
  await signIn(page, organisation.rep.email);
  await openTab(page, 'Settings');
  await getButton(page, /^Appearance/).click();
  await setForeground(page, false);
  await saveScreenshot(page, 'phone/lock-app-switcher-light');

  await exceedLockTimeout(page);
  await getButton(page, 'Cancel').click();
  await captureScreen(page, 'lock-over-sheet');

  await setDeviceState(page, { hasPasscode: false });
  await getButton(page, 'Unlock').last().click();
  await expect(getButton(page, 'Email me a code').last()).toBeVisible();
  await captureScreen(page, 'lock-no-passcode');
});

test('a refused sign-out', async ({ page, organisation }) => {
  await signIn(page, organisation.rep.email);
  await openTab(page, 'Settings');
  await page.evaluate(() => {
    Storage.prototype.setItem = Storage.prototype.removeItem = () => {
      throw new Error('database or disk is full');
    };
  });
  await getButton(page, 'Sign out').click();
  await getDialogButton(page, 'Sign out').click();
  await captureAfterText(page, /enough space/, 'settings-sign-out-refused');
});

test('a wrong sign-in code', async ({ page, organisation }) => {
  await page.goto('/');
  const code = await requestCode(page, organisation.rep.email);
  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('code');
  await captureScreen(page, 'sign-in-wrong-code');
});

test('the sync sheet with nothing to send', async ({ page, organisation }) => {
  await signIn(page, organisation.rep.email);
  await getButton(page, /^Sync status/).click();
  await expect(page.getByText('All your work is synced')).toBeVisible();
  await captureScreen(page, 'sync-sheet-synced');
});
