import { seedEmail } from '@deckroam/dev/seed/emails';
import { assignPresentation } from '@deckroam/functions/presentations/assign-presentation';

import { endPresenting, getButton, openTab, restartApp, signIn } from '../support/app-driver';
import { captureScreen } from '../support/capture-screen';
import { fillEmail, getComposerField, openSentEmails, sendEmail } from '../support/email-driver';
import { expect, test } from '../support/fixtures';
import { openPersonalPresentation, pickContact } from '../support/personalise-driver';
import { createSampleDeck } from '../support/sample-deck';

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
  await page.mouse.wheel(0, 2000);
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
  await getButton(page, /^Savings review,/).click();
  await getButton(page, 'Send by email').click();
  await expect(page.getByText(/^This holds an HTML5 package/)).toBeVisible();
  await captureScreen(page, 'send-email-package');
});

test('send a document', async ({ page, organisation }) => {
  const { id } = await organisation.importDocument({ title: 'Price list', pageCount: 2 });
  await organisation.assignDocument(id);
  await signIn(page, organisation.rep.email);
  await openTab(page, 'Library');
  await getButton(page, /^Price list, PDF/).click();
  await getButton(page, 'Send by email').scrollIntoViewIfNeeded();
  await captureScreen(page, 'send-document-entry');
  await getButton(page, 'Send by email').click();
  await fillEmail(page, { to: 'client@example.com' });
  await captureScreen(page, 'send-document');
  await sendEmail(page, {});
  await expect
    .poll(() => organisation.listRecords('emailSends'))
    .toMatchObject([{ items: [{ kind: 'document', id }] }]);
});

test('the answers switch and an unavailable item', async ({ page, server, organisation }) => {
  const options = { title: 'Solar pitch', pageCount: 2 };
  const presentation = await organisation.publishPresentation(options);
  await seedEmail(
    server,
    { user: organisation.rep, presentation, deck: createSampleDeck(options) },
    {
      to: 'client@example.com',
      toName: 'Sample Client',
      subject: 'Your proposal',
      status: 'opened',
      hoursAgo: 2,
      opens: 1,
      dwellSeconds: [10],
      changedAnswers: [{ key: 'Budget', oldValue: '5000', newValue: '8000' }],
    },
  );
  await signIn(page, organisation.rep.email);
  await expect(getButton(page, /^Solar pitch,.*Ready offline$/)).toBeVisible();
  await openSentEmails(page);
  await getButton(page, /, Your proposal,/).click();
  await getButton(page, 'Email again').click();
  const answersSwitch = page.getByRole('switch', { name: /^Include 1 answer/ });
  await expect(answersSwitch).toBeChecked();
  await captureScreen(page, 'send-email-answers');

  await fillEmail(page, { to: 'other@example.com' });
  await expect(answersSwitch).not.toBeChecked();
  await captureScreen(page, 'send-email-answers-off');

  await assignPresentation(server, organisation.manager, {
    presentationId: presentation.id,
    assignedTeamIds: [],
    assignedUserIds: [],
  });
  const { pathname, search } = new URL(page.url());
  await restartApp(page, pathname + search);
  await expect(page.getByText('Archived, or no longer assigned to you.')).toBeVisible();
  await captureScreen(page, 'send-email-unavailable');
});
