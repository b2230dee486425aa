import {
  captureScreen,
  endPresenting,
  getButton,
  openTab,
  restartApp,
  signIn,
} from '../support/app-driver';
import { fillEmail, getComposerField, sendEmail } from '../support/email-driver';
import { expect, test } from '../support/fixtures';
import { openPersonalPresentation, pickContact } from '../support/personalise-driver';

test('send by email', async ({ page, organisation }) => {
  const title = 'Price guide for commercial roofs, car parks and battery storage';
  await organisation.publishPresentation({ title, pageCount: 1 });
  await openPersonalPresentation(page, organisation);
  await captureScreen(page, 'send-email-entry');
  await getButton(page, 'Send by email').click();
  await fillEmail(page, { to: 'a@example.com, b@example.com' });
  await getButton(page, 'Send').click();
  await expect(page.getByText('Enter the company to send this.')).toBeVisible();
  await captureScreen(page, 'send-email-errors');

  await pickContact(page, 'Sample Client');
  await expect(page.getByText('Enter the company to send this.')).toBeHidden();
  await page.getByLabel('Roof area').fill('1,200 m²');
  await getButton(page, 'Add presentation or document').click();
  await page.getByRole('checkbox', { name: title }).click();
  await captureScreen(page, 'send-email-picker');
  await page.getByLabel('Search by title').fill('wind');
  await captureScreen(page, 'send-email-picker-empty');
  await getButton(page, 'Done').click();
  await expect(page.getByLabel('Roof area')).toHaveValue('1,200 m²');
  await expect(getComposerField(page, 'Subject')).toHaveValue('Solar pitch and 1 more');
  await page.getByRole('radio', { name: '30 days' }).click();
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'send-email-options');
  await sendEmail(page, {});
  await captureScreen(page, 'send-email-queued');

  await restartApp(page, '/send-email');
  await getButton(page, 'Send').click();
  await expect(page.getByText('Add a presentation or document.')).toBeVisible();
  await captureScreen(page, 'send-email-blank');
  await fillEmail(page, { itemTitles: ['Solar pitch'] });
  await expect(page.getByRole('alert').filter({ hasText: /subject|document/ })).toHaveCount(0);
});

test('send follow-up', async ({ page, organisation }) => {
  await openPersonalPresentation(page, organisation);
  await getButton(page, 'Personalise').click();
  await pickContact(page, 'Sample Client');
  await page.getByLabel('Roof area').fill('1,200 m²');
  await page.getByRole('checkbox', { name: /^Show slide 2/ }).click();
  await getButton(page, 'Save for later').click();
  await getButton(page, 'Send by email').click();
  await captureScreen(page, 'send-email-prepared');
  const clientButton = getButton(page, /^Sample Client/);
  await page.getByLabel('Who is this email for?').locator(clientButton).click();
  await expect(page.getByLabel('Roof area')).toHaveValue('1,200 m²');
  await getButton(page, 'Back').click();

  await getButton(page, 'Present').click();
  await page.getByLabel('Who is this meeting with?').locator(clientButton).click();
  await expect(getButton(page, 'End')).toBeVisible();
  await endPresenting(page);
  await getButton(page, 'Save meeting').click();
  await captureScreen(page, 'send-follow-up-entry');
  await getButton(page, 'Send follow-up').click();
  await expect(page.getByLabel('Roof area')).toHaveValue('1,200 m²');
  await captureScreen(page, 'send-follow-up');
});

test('send an HTML5 package', async ({ page }) => {
  await signIn(page, 'rep@example.com');
  await openTab(page, 'Settings');
  await captureScreen(page, 'send-email-settings');
  await openTab(page, 'Presentations');
  await getButton(page, /^Savings review,/).click();
  await getButton(page, 'Send by email').click();
  await expect(page.getByText(/^This holds an HTML5 package/)).toBeVisible();
  await captureScreen(page, 'send-email-package');
});
