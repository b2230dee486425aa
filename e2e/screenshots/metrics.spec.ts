import { seedDevices } from '@deckroam/dev/seed/devices';
import type { Page } from '@playwright/test';

import { getButton, openTab, restartApp, setDeviceState, signIn } from '../support/app-driver';
import { failNextCall } from '../support/callable-routes';
import { captureAfterText, captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { holdRequests, isFirestoreUrl } from '../support/request-routes';

async function openMetrics(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, 'System metrics').click();
}

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, distance);
}

test('a rep’s phone syncs and appears', async ({ page, browser, server, organisation }) => {
  await organisation.publishPresentation({ title: 'Solar proposal', pageCount: 2 });
  await seedDevices(server, [organisation.manager, organisation.rep]);
  const repContext = await browser.newContext();
  await signIn(await repContext.newPage(), organisation.rep.email);
  await expect
    .poll(() => organisation.listRecords('devices'), { timeout: 30_000 })
    .toContainEqual(
      expect.objectContaining({ model: 'Browser preview', status: 'ready', readyItemCount: 1 }),
    );
  await repContext.close();

  await signIn(page, organisation.admin.email);
  await expect.poll(() => organisation.listRecords('userActivities')).toHaveLength(3);
  await openMetrics(page);
  await expect(page.getByLabel('Active, 7 days: 3')).toBeVisible();
  await expect(page.getByText('Phone out of space')).toBeVisible();
  await captureScreen(page, 'metrics');

  await scrollDown(page, 800);
  await expect(getButton(page, /^Demo Rep, Browser preview, Synced .*, Ready$/)).toBeVisible();
  await captureScreen(page, 'metrics-devices');

  await getButton(page, 'Not ready').click();
  await expect(getButton(page, /Pixel 9/)).toBeVisible();
  await expect(getButton(page, /iPhone/)).toHaveCount(0);
  await captureScreen(page, 'metrics-not-ready');

  await getButton(page, /Pixel 9/).click();
  await expect(page.getByText('A download failed')).toBeVisible();
  await captureScreen(page, 'metrics-device');

  await getButton(page, 'Back').click();
  await expect(page.getByText('A download failed')).toBeHidden();
  await getButton(page, 'Back').click();
  await setDeviceState(page, { isAirplaneMode: true });
  await getButton(page, 'System metrics').click();
  await expect(page.getByText('This may be out of date')).toBeVisible();
  await captureScreen(page, 'metrics-offline');
});

test('an empty organisation', async ({ page, organisation }) => {
  await signIn(page, organisation.admin.email);
  await failNextCall(page, 'getSystemMetrics');
  await openMetrics(page);
  await expect(page.getByText('The metrics didn’t load')).toBeVisible();
  await captureScreen(page, 'metrics-error');

  let resumeCalls = () => {};
  const release = new Promise<void>((resolve) => (resumeCalls = resolve));
  await page.route('**/deckroam-call', (route) => release.then(() => route.fallback()));
  await getButton(page, 'Retry').click();
  await expect(page.getByLabel('Loading system metrics')).toBeVisible();
  await captureScreen(page, 'metrics-loading');

  resumeCalls();
  await expect(page.getByText('No failed syncs')).toBeVisible();
  await captureScreen(page, 'metrics-empty');
});

test('a device that has not loaded', async ({ page, organisation }) => {
  await signIn(page, organisation.admin.email);
  await holdRequests(page, isFirestoreUrl);
  await restartApp(page, '/metrics/uncached');
  await expect(page.getByLabel('Loading this device')).toBeVisible();
  await captureScreen(page, 'metrics-device-loading');

  await setDeviceState(page, { isAirplaneMode: true });
  await restartApp(page, '/metrics/uncached');
  await captureAfterText(page, 'Can’t load this device', 'metrics-device-error');
});
