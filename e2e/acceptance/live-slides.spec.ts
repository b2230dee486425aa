import { listInboxMessages } from '@deckroam/dev/mail/inbox-client';

import { dragFinger, getButton, signIn } from '../support/app-driver';
import { sendEmail } from '../support/email-driver';
import { expect, test } from '../support/fixtures';
import { getSlidePage, waitForSlidePage } from '../support/html-slide-driver';
import { getLivePage, publishLiveSlides } from '../support/live-slide-driver';
import { ports } from '../support/ports';
import { CLIENT_USER_AGENT } from '../support/viewer-driver';

test('a follow-up link continues the meeting, and the client’s changed answers are stored', async ({
  page,
  browser,
  server,
  organisation,
}) => {
  const to = `client-${organisation.id}@example.com`.toLowerCase();
  await publishLiveSlides(server, organisation, [
    {
      kind: 'choice',
      prompt: 'What matters most?',
      answerName: 'Goal',
      options: ['Cost', 'Speed'],
    },
  ]);

  await test.step('the rep records two answers and sends a follow-up', async () => {
    await signIn(page, organisation.rep.email);
    await getButton(page, /^Savings review,.*Ready offline$/).click();
    await getButton(page, 'Personalise').click();
    await page.getByLabel('Company (required)').fill('Example Foods');
    await getButton(page, 'Save and present').click();
    await waitForSlidePage(page);
    await getSlidePage(page).getByRole('slider', { name: 'Budget' }).press('Home');
    await dragFinger(page, [0.8, 0.6, 0.4, 0.2], 300);
    await page.getByRole('radio', { name: 'Cost' }).click();
    await getButton(page, 'Done').click();
    await getButton(page, 'End').click();
    await getButton(page, 'Continue').click();
    await getButton(page, 'Save meeting').click();
    await getButton(page, 'Send follow-up').click();
    await sendEmail(page, { to });
    await expect.poll(() => listInboxMessages(ports.inbox, to)).toHaveLength(1);
  });

  const [message] = await listInboxMessages(ports.inbox, to);
  const clientPage = await browser.newPage({ userAgent: CLIENT_USER_AGENT });
  const budget = getLivePage(clientPage).getByRole('slider', { name: 'Budget' });

  await test.step('the client sees the calculator as it was left, and changes it', async () => {
    await clientPage.goto(message.text.match(/http\S+\/s\/\S+/)[0]);
    await expect(getLivePage(clientPage).getByText('Prepared for Example Foods')).toBeVisible();
    await expect(budget).toHaveValue('5000');
    await expect
      .poll(() => budget.evaluate(() => [...document.fonts].map(({ status }) => status)))
      .toContain('loaded');

    await budget.press('End');
  });

  await test.step('the client sees the question’s answer, and changes it', async () => {
    await getButton(clientPage, 'Next').click();
    await expect(clientPage.getByRole('radio', { name: 'Cost' })).toBeChecked();

    await clientPage.getByRole('radio', { name: 'Speed' }).click();
  });

  await expect
    .poll(async () => (await organisation.listRecords('emailActivities'))[0]?.answers)
    .toMatchObject([
      { key: 'budget', value: '100000' },
      { key: 'Goal', value: 'Speed' },
    ]);
  await clientPage.close();
});
