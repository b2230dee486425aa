import { readFile } from 'node:fs/promises';

import { seedEmail } from '@deckroam/dev/seed/emails';
import { seedSession } from '@deckroam/dev/seed/sessions';
import type { Page } from '@playwright/test';

import {
  closeSummary,
  endPresenting,
  getButton,
  openTab,
  restartApp,
  setDeviceState,
  signIn,
  startPresenting,
} from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { createSampleDeck } from '../support/sample-deck';

const DECK_OPTIONS = { title: 'Solar pitch', pageCount: 2 };

async function exportCsv(page: Page, choice: RegExp): Promise<string> {
  await getButton(page, 'Export').click();
  const download = page.waitForEvent('download');
  await getButton(page, choice).click();
  const text = await readFile(await (await download).path(), 'utf8');
  await expect(page.getByRole('heading', { name: 'Export CSV' })).toBeHidden();
  return text;
}

test('meetings and emails reach the report, its exports and its offline copy', async ({
  page,
  browser,
  server,
  organisation,
}) => {
  const { manager, rep } = organisation;
  const presentation = await organisation.publishPresentation(DECK_OPTIONS);
  const source = { presentation, deck: createSampleDeck(DECK_OPTIONS) };
  await seedSession(
    server,
    { ...source, user: manager },
    { daysAgo: 2, startHour: 12, outcome: 'negative', notes: '', dwellSeconds: [30, 60] },
  );
  await seedEmail(
    server,
    { ...source, user: rep },
    { to: 'client@example.com', subject: '=1+1', status: 'opened', opens: 1, hoursAgo: 2 },
  );

  await test.step('a rep’s meeting is counted once it syncs, in their own figures only', async () => {
    const repPage = await browser.newPage();
    await signIn(repPage, rep.email);
    await openTab(repPage, 'Reports');
    await expect(repPage.getByText(/^Your figures/)).toBeVisible();
    await openTab(repPage, 'Presentations');
    await startPresenting(repPage, 'Solar pitch');
    await setDeviceState(repPage, { isAirplaneMode: true });
    await endPresenting(repPage);
    await repPage.getByRole('radio', { name: 'Positive' }).click();
    await repPage.getByRole('textbox', { name: /Notes/ }).fill('=Café "Été"\nSecond line');
    await getButton(repPage, 'Save meeting').click();
    await closeSummary(repPage);
    await restartApp(repPage, '/reports');
    await expect(repPage.getByText('1 meeting on this phone isn’t counted yet.')).toBeVisible();

    await setDeviceState(repPage, { isAirplaneMode: false });

    await expect(repPage.getByLabel(/^Meetings: 1,/)).toBeVisible({ timeout: 30_000 });
    await expect(repPage.getByLabel('Positive: 100%')).toBeVisible();
    await expect(getButton(repPage, /^(Rep|Team):/)).toHaveCount(0);
    await repPage.close();
  });

  await test.step('the manager sees both meetings and the opened email', async () => {
    await signIn(page, manager.email);
    await openTab(page, 'Reports');

    await expect(page.getByLabel(/^Meetings: 2,/)).toBeVisible();
    await expect(page.getByLabel('Positive: 50%')).toBeVisible();
    await expect(page.getByLabel('Open rate: 100%')).toBeVisible();
  });

  await test.step('the exports follow the filter, and keep text as text', async () => {
    await getButton(page, new RegExp(`^${rep.displayName}, 100% positive`)).click();
    await expect(page.getByLabel(/^Meetings: 1,/)).toBeVisible();

    const meetings = await exportCsv(page, /^Meetings and answers/);
    expect(meetings).toMatch(/^\ufeff"Started \(/);
    expect(meetings).toContain(`"'=Café ""Été""\nSecond line"\r\n`);
    expect(meetings).not.toContain('"negative"');
    expect(await exportCsv(page, /^Emails/)).toContain(`"'=1+1","Solar pitch","opened",1,`);
  });

  await test.step('offline after a restart, the report and its summary remain', async () => {
    await setDeviceState(page, { isAirplaneMode: true });
    await restartApp(page, '/reports');

    await expect(getButton(page, `Rep: ${rep.displayName}`)).toBeVisible();
    await expect(page.getByLabel(/^Meetings: 1,/)).toBeVisible();
    expect(await exportCsv(page, /^Summary/)).toContain('"This period",1,1,0,0,0,100,');
    await getButton(page, 'Export').click();
    await expect(page.getByText('Needs a connection')).toHaveCount(2);
  });
});
