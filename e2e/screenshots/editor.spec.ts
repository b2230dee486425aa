import { importDeck, publishDeck } from '@deckroam/dev/seed/content';
import { COMMERCIAL_SOLAR } from '@deckroam/dev/seed/decks/commercial-solar';
import { PRICE_GUIDE } from '@deckroam/dev/seed/decks/price-guide';
import { getCollection, incrementContentRevision } from '@deckroam/functions/store/records';
import type { Page } from '@playwright/test';

import { getButton, restartApp, setDeviceState, signIn } from '../support/app-driver';
import { failNextCall } from '../support/callable-routes';
import { captureScreen, keepToastsVisible } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

/** Waits for the first thumbnails, and allows time for the rest. */
async function waitForThumbnails(page: Page) {
  await expect(page.locator('img:visible').nth(1)).toBeVisible();
  await page.waitForTimeout(1500);
}

test('making and assigning a presentation', async ({ page, server, organisation }) => {
  await importDeck(server, organisation.manager, COMMERCIAL_SOLAR);
  await publishDeck(server, organisation.manager, { deck: PRICE_GUIDE, teamIds: [] });
  await signIn(page, organisation.manager.email);
  await getButton(page, 'New presentation').click();
  await expect(page.getByText('No slides yet')).toBeVisible();
  await captureScreen(page, 'editor-empty');

  await page.getByLabel('Title', { exact: true }).fill('Rooftop solar for retailers');
  await getButton(page, 'Add tag').click();
  await captureScreen(page, 'editor-tag');
  await page.getByRole('textbox', { name: 'Tag', exact: true }).fill('Retail');
  await getButton(page, 'Add').click();
  await getButton(page, 'Add slides').click();
  await waitForThumbnails(page);
  await captureScreen(page, 'editor-documents');
  await page.getByLabel('Search documents').fill('turbines');
  await captureScreen(page, 'editor-documents-no-matches');
  await page.getByLabel('Search documents').clear();
  await getButton(page, new RegExp(`^${COMMERCIAL_SOLAR.title}`)).click();
  await page.getByRole('checkbox', { name: 'Page 1,' }).click();
  await page.getByRole('checkbox', { name: 'Page 4,' }).click();
  await waitForThumbnails(page);
  await captureScreen(page, 'editor-pages');
  await getButton(page, 'Select all').click();
  await getButton(page, /^Add \d+ slides$/).click();
  await expect(page.getByText(/slides added$/)).toBeHidden();
  await captureScreen(page, 'editor');

  await getButton(page, /^2\. /).click();
  await captureScreen(page, 'editor-slide-tools');
  await getButton(page, 'More options').click();
  await getButton(page, 'Discard draft').click();
  await expect(getButton(page, 'Keep editing')).toBeVisible();
  await captureScreen(page, 'editor-discard');
  await getButton(page, 'Keep editing').click();

  await failNextCall(page, 'publishPresentation');
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'editor-publish');
  await getButton(page, 'Publish now').click();
  await expect(page.getByText(/^Not published/)).toBeVisible();
  await captureScreen(page, 'editor-publish-failed');
  await getButton(page, 'Retry').click();

  await expect(page.getByText('Reaches nobody')).toBeVisible();
  await captureScreen(page, 'assign-nobody');
  await page.getByRole('checkbox', { name: 'Sales, 2 people' }).click();
  await expect(page.getByText(/^Published “/)).toBeHidden();
  await captureScreen(page, 'assign');
  await failNextCall(page, 'assignPresentation');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'assign-failed');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'assign-unsaved');
});

test('editing and assigning offline', async ({ page, server, organisation }) => {
  const { id } = await publishDeck(server, organisation.manager, {
    deck: PRICE_GUIDE,
    teamIds: [organisation.team.id],
  });
  await signIn(page, organisation.manager.email);
  await expect(getButton(page, /Ready offline$/)).toBeVisible();
  await setDeviceState(page, { isAirplaneMode: true });

  await restartApp(page, `/presentations/${id}/edit`);
  await waitForThumbnails(page);
  await captureScreen(page, 'editor-unchanged');
  await page.getByLabel('Title', { exact: true }).fill('Price guide, spring edition');
  await expect(page.getByText('Saved on phone')).toBeVisible();
  await captureScreen(page, 'editor-offline');
  await getButton(page, 'Add slides').click();
  await getButton(page, new RegExp(`^${PRICE_GUIDE.title}`)).click();
  await expect(page.getByText('The pages didn’t load')).toBeVisible();
  await captureScreen(page, 'editor-pages-offline');

  await restartApp(page, `/presentations/${id}/assign`);
  await expect(page.getByText('Teams and people didn’t load')).toBeVisible();
  await captureScreen(page, 'assign-not-loaded');
  await setDeviceState(page, { isAirplaneMode: false });
  await expect(page.getByText('Reaches 2 people')).toBeVisible();
  await setDeviceState(page, { isAirplaneMode: true });
  await captureScreen(page, 'assign-offline');
  await page.getByLabel('Search teams and people').fill('West');
  await captureScreen(page, 'assign-no-matches');
});

test('slides whose document was deleted', async ({ page, server, organisation }) => {
  const { id } = await organisation.publishPresentation({ title: 'Spring offer', pageCount: 2 });
  const documents = await organisation.listRecords('documents');
  await server.firestore.runTransaction(async (transaction) => {
    for (const document of documents) {
      transaction.delete(getCollection(server.firestore, 'documents').doc(document.id));
    }
    incrementContentRevision(server.firestore, transaction, organisation.id);
  });
  await signIn(page, organisation.manager.email);

  await restartApp(page, `/presentations/${id}/edit`);
  await waitForThumbnails(page);
  await captureScreen(page, 'editor-missing-slides');
  await keepToastsVisible(page);
  await getButton(page, /^2\. /).click();
  await getButton(page, 'Remove slide').click();
  await captureScreen(page, 'editor-undo');
  await getButton(page, 'Add slides').click();
  await captureScreen(page, 'editor-no-documents');
});
