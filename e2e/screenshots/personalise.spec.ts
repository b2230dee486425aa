import { closeSummary, endPresenting, getButton } from '../support/app-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { openPersonalPresentation, pickContact } from '../support/personalise-driver';

test('personalise', async ({ page, organisation }) => {
  await openPersonalPresentation(page, organisation);
  await getButton(page, 'Present').click();
  await captureScreen(page, 'personalise-required');
  await pickContact(page, 'Deny access');
  await captureScreen(page, 'personalise-contacts-denied');
  await pickContact(page, 'Sample Client');
  await page.getByLabel('Roof area').fill('1,200 m²');
  await page.getByRole('heading', { name: 'Client', exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'personalise-filled');
  await page.getByRole('checkbox', { name: /^Show slide 2/ }).click();
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'personalise-slides');
  await getButton(page, 'Save for later').click();

  await getButton(page, 'Personalise').click();
  await getButton(page, /^Choose a client/).click();
  await captureScreen(page, 'personalise-clients');
  await getButton(page, 'Close').last().click();
  await page.getByLabel('Client name').fill('Sample Buyer');
  await getButton(page, 'Save for later').click();
  await captureScreen(page, 'personalise-prepared');
  await getButton(page, 'Delete Sample Buyer').click();
  await captureScreen(page, 'personalise-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Present').click();
  await captureScreen(page, 'personalise-confirm');
  await page
    .getByLabel('Who is this meeting with?')
    .getByRole('button', { name: /^Sample Client/ })
    .click();

  await expect(getButton(page, 'End')).toBeVisible();
  await endPresenting(page);
  await getButton(page, 'Save meeting').click();
  await captureScreen(page, 'personalise-summary');
  await closeSummary(page);
  await page.getByRole('radio', { name: 'Meetings' }).click();
  await page.getByLabel('Search by client').fill('foods');
  await captureScreen(page, 'meetings-search');
  await page.getByLabel('Search by client').fill('stores');
  await captureScreen(page, 'meetings-search-empty');
});
