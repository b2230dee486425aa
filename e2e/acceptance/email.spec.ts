import { listInboxMessages } from '@deckroam/dev/mail/inbox-client';
import { devices, type Page } from '@playwright/test';

import { getButton, restartApp, setDeviceState, signIn } from '../support/app-driver';
import { openSentEmails, sendEmail } from '../support/email-driver';
import { expect, test } from '../support/fixtures';
import { ports } from '../support/ports';

/** Chromium's own user agent says "HeadlessChrome", which counts as a scanner. */
const { userAgent } = devices['Desktop Chrome'];

test.use({ userAgent });

function getEmailRow(page: Page, status: string) {
  return getButton(page, new RegExp(`, Your proposal, .*, ${status}$`));
}

async function chooseOption(page: Page, name: string): Promise<void> {
  await getButton(page, 'More options').click();
  await getButton(page, name).click();
}

test('an email is queued offline, sent on reconnecting, opened and revoked', async ({
  page,
  browser,
  organisation,
}) => {
  const to = `client-${organisation.id}@example.com`.toLowerCase();
  const listOpenCounts = async () =>
    (await organisation.listRecords('emailSends')).map(({ opens }) => opens);
  await organisation.publishPresentation({ title: 'Solar pitch', pageCount: 3 });
  await signIn(page, organisation.rep.email);
  await expect(getButton(page, /^Solar pitch,.*Ready offline$/)).toBeVisible();
  const clientContext = await browser.newContext({ userAgent });
  const clientPage = await clientContext.newPage();

  await test.step('check 7: queued offline, and sent within one sync', async () => {
    await setDeviceState(page, { isAirplaneMode: true });
    await openSentEmails(page);
    await getButton(page, 'New email').click();
    await sendEmail(page, { to, subject: 'Your proposal', itemTitles: ['Solar pitch'] });
    await expect(getEmailRow(page, 'Queued')).toBeVisible();
    await restartApp(page, '/messages?segment=emails');
    await expect(getEmailRow(page, 'Queued')).toBeVisible();
    expect(await listInboxMessages(ports.inbox, to)).toEqual([]);

    await setDeviceState(page, { isAirplaneMode: false });

    await expect(getEmailRow(page, 'Sent')).toBeVisible();
    expect(await listInboxMessages(ports.inbox, to)).toMatchObject([{ subject: 'Your proposal' }]);
  });

  await test.step('check 8: opening the link on another device counts one open', async () => {
    const [message] = await listInboxMessages(ports.inbox, to);
    const link = message?.text.match(/http\S+\/s\/\S+/)?.[0] ?? '';

    await clientPage.goto(link);

    await expect(clientPage).toHaveTitle(/Solar pitch/);
    await getEmailRow(page, 'Opened, 1 open').click();
    await expect(page.getByLabel('Opens: 1')).toBeVisible();
    await expect(page.getByText('Opened the link')).toBeVisible();
  });

  await test.step('the sender’s preview counts nothing', async () => {
    const newTab = page.context().waitForEvent('page');

    await chooseOption(page, 'Preview as the client');

    const previewTab = await newTab;
    await expect(previewTab).toHaveURL(/\/s\//);
    await expect(previewTab).toHaveTitle(/Solar pitch/);
    expect(await listOpenCounts()).toEqual([1]);
    await previewTab.close();
  });

  await test.step('a revoked link no longer opens', async () => {
    await chooseOption(page, 'Revoke link');
    await getButton(page, 'Revoke').click();
    await expect(page.getByText('You revoked the link, so it no longer opens.')).toBeVisible();

    const response = await clientPage.reload();

    expect(response?.status()).toBe(410);
    expect(await listOpenCounts()).toEqual([1]);
  });

  expect(await listInboxMessages(ports.inbox, to)).toHaveLength(1);
  await clientContext.close();
});
