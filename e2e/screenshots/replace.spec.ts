import { importFile } from '@deckroam/dev/seed/content';
import type { Route } from '@playwright/test';

import { getButton, openTab, restartApp, setDeviceState, signIn } from '../support/app-driver';
import { failNextCall } from '../support/callable-routes';
import { captureAfterText, captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import {
  createRevisedFile,
  importPriceGuide,
  publishPages,
  replaceFile,
} from '../support/replace-driver';
import { holdRequests } from '../support/request-routes';
import { DAMAGED_FILE, isMediaStoreUrl } from '../support/upload-driver';

test('replacing a file and updating presentations', async ({ page, server, organisation }) => {
  test.slow();
  const { manager, admin } = organisation;
  const document = await importPriceGuide(server, manager);
  for (const [owner, title, pageIndexes] of [
    [manager, 'Autumn campaign', [0, 1, 2, 3]],
    [manager, 'Short pitch', [0, 4]],
    [manager, 'Tariff handout', [1]],
    [admin, 'Board briefing', [0, 3]],
  ] as const) {
    await publishPages(server, owner, { title, document, pageIndexes: [...pageIndexes] });
  }
  await signIn(page, manager.email);
  await openTab(page, 'Library');
  await getButton(page, /^Price guide, PDF/).click();

  await replaceFile(page, DAMAGED_FILE);
  await captureAfterText(page, 'The file wasn’t replaced', 'replace-failed');

  const uploadRoute = new Promise<Route>((resolve) => {
    void page.route(isMediaStoreUrl, (route) =>
      route.request().method() === 'PUT' ? resolve(route) : route.continue(),
    );
  });
  await replaceFile(page, await createRevisedFile());
  await captureAfterText(page, 'Replacing the file', 'replace-uploading');
  await (await uploadRoute).continue();
  await captureAfterText(page, 'Update 3 presentations', 'replace-offer');

  await getButton(page, 'Back').click();
  await openTab(page, 'Presentations');
  await captureAfterText(page, 'File changed', 'replace-cards');
  await getButton(page, /^Short pitch.*File changed/).click();
  await captureAfterText(page, 'which affects 1 slide', 'replace-presentation');
  await getButton(page, 'Back').click();

  await openTab(page, 'Library');
  await getButton(page, /^Price guide, PDF/).click();
  await getButton(page, 'Update 3 presentations').click();
  await expect(page.getByLabel('Price guide, Changed').first().locator('img')).toHaveCount(2);
  await captureAfterText(page, 'Will be removed', 'replace-review');

  await setDeviceState(page, { isAirplaneMode: true });
  await page.getByText('Owned by others').hover();
  await page.mouse.wheel(0, 2000);
  await captureAfterText(page, 'Connect to update', 'replace-review-offline');
  await setDeviceState(page, { isAirplaneMode: false });

  await getButton(page, 'Update 2 presentations').click();
  await captureAfterText(page, 'Remove 1 slide?', 'replace-confirm');
  await failNextCall(page, 'updatePresentation');
  await getButton(page, 'Remove and update').click();
  await page.getByText('wasn’t updated').scrollIntoViewIfNeeded();
  await captureAfterText(page, 'wasn’t updated', 'replace-update-failed');

  await getButton(page, 'Update 2 presentations').click();
  await getButton(page, 'Remove and update').click();
  await captureAfterText(page, '2 presentations updated', 'replace-updated');
});

test('an update review with no changes', async ({ page, organisation }) => {
  const { id } = await organisation.publishPresentation({ title: 'Short pitch', pageCount: 1 });
  await signIn(page, organisation.manager.email);
  await expect(getButton(page, /^Short pitch/)).toBeVisible();
  await restartApp(page, `/update-presentations?presentationId=${id}`);
  await captureAfterText(page, 'Everything is up to date', 'replace-up-to-date');
});

test('an update review that does not load', async ({ page, server, organisation }) => {
  const { manager } = organisation;
  const document = await importPriceGuide(server, manager);
  await publishPages(server, manager, { title: 'Short pitch', document, pageIndexes: [0, 4] });
  const { buffer: bytes } = await createRevisedFile();
  await importFile(server, manager, { ...document, bytes });
  await holdRequests(page, isMediaStoreUrl);
  await signIn(page, manager.email);
  await expect(getButton(page, /^Short pitch/)).toBeVisible();

  await restartApp(page, `/update-presentations?documentId=${document.id}`);
  await expect(page.getByLabel('Comparing slides')).toBeVisible();
  await captureScreen(page, 'replace-review-loading');

  await setDeviceState(page, { isAirplaneMode: true });
  await restartApp(page, `/update-presentations?documentId=${document.id}`);
  await captureAfterText(page, 'The changes didn’t load', 'replace-review-not-loaded');
});
