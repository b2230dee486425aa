import { DAY_MS } from '@deckroam/domain';
import type { Page } from '@playwright/test';

import { getDialogButton, openAdminScreen } from '../support/admin-driver';
import { getButton, openTab, setDeviceState, signIn } from '../support/app-driver';
import { failNextCall } from '../support/callable-routes';
import { captureAfterText, captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

const CHART_LABEL = /^Meetings per (day|week)\./;

function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function captureSection(page: Page, title: string, name: string): Promise<void> {
  await getText(page, title).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, `reports-${name}`);
}

async function openReports(page: Page, email: string): Promise<void> {
  await signIn(page, email);
  await openTab(page, 'Reports');
}

async function choosePreset(page: Page, preset: string): Promise<void> {
  await getButton(page, /^Dates:/).click();
  await getButton(page, preset).click();
  await expect(getButton(page, 'Show these dates')).toBeHidden();
}

test('a manager’s report and its lists', async ({ page }) => {
  await openReports(page, 'manager@example.com');
  await getButton(page, 'See each day').click();
  await captureScreen(page, 'reports-all-days');
  await getButton(page, 'Back').click();
  await captureAfterText(page, /^Peak/, 'reports-manager');
  await captureSection(page, 'Average time per slide', 'slides');
  await captureSection(page, 'Outcomes by presentation', 'outcomes');
  await getButton(page, /^See all \d+: Average time per slide/).click();
  await captureScreen(page, 'reports-all-slides');
  await getButton(page, 'Back').click();
  await failNextCall(page, 'listAnswerValues');
  await getButton(page, /^[^,]+, [\d,]+$/)
    .first()
    .click();
  await captureAfterText(page, 'These answers haven’t loaded', 'reports-answer-error');
  await getButton(page, 'Retry').click();
  await captureAfterText(page, 'Different answers', 'reports-answer');
  await getButton(page, 'Back').click();
  await getButton(page, 'Export').click();
  await captureAfterText(page, 'Export CSV', 'reports-export');
  await page.route(/deckroam-call$/, () => {});
  await getButton(page, /^Meetings and answers/).click();
  await captureAfterText(page, /^Preparing/, 'reports-exporting');
  await getButton(page, 'Close').click();
  await choosePreset(page, 'Today');
  await captureScreen(page, 'reports-loading');
});

test('an administrator’s filters and ranges', async ({ page }) => {
  await openReports(page, 'admin@example.com');
  await getButton(page, /^Dates:/).click();
  await getButton(page, /^From,/).click();
  await captureAfterText(page, 'Or choose dates', 'reports-dates');
  await getButton(page, 'Close').click();
  for (const dayCount of [7, 90, 365]) {
    await choosePreset(page, `Last ${dayCount} days`);
    await captureAfterText(page, /^Peak/, `reports-${dayCount}-days`);
  }
  await getButton(page, /^Presentation:/).click();
  await captureAfterText(page, 'All presentations', 'reports-filter');
  await page.getByRole('radio').nth(1).click();
  await captureAfterText(page, /^Updated/, 'reports-filtered');
});

test('a custom range', async ({ page }) => {
  await openReports(page, 'manager@example.com');
  await getButton(page, /^Dates:/).click();
  await getButton(page, /^From,/).click();
  const fromDay = new Date(Date.now() - 17 * DAY_MS).toISOString().slice(0, 10);
  await page.getByLabel('Date', { exact: true }).fill(fromDay);
  await getButton(page, 'Show these dates').click();
  await expect(getButton(page, /^Dates: \d/)).toBeVisible();
  await captureAfterText(page, /^Peak/, 'reports-custom-range');
});

test('rebuilding the reports', async ({ page, organisation }) => {
  await signIn(page, organisation.admin.email);
  await openAdminScreen(page, 'Name and time zone');
  await getButton(page, /^Rebuild reports/).click();
  await captureAfterText(page, 'Rebuild reports?', 'reports-rebuild');
  await getDialogButton(page, 'Rebuild').click();
  await captureAfterText(page, 'Rebuilding reports', 'reports-rebuilding');
});

test('a rep’s report, online and offline', async ({ page }) => {
  await openReports(page, 'rep@example.com');
  await expect(page.getByLabel(CHART_LABEL)).toBeVisible();
  await captureScreen(page, 'reports-rep');
  await setDeviceState(page, { isAirplaneMode: true });
  await captureAfterText(page, 'This is a saved report', 'reports-offline');
  await getButton(page, 'Export').click();
  await captureAfterText(page, 'Needs a connection', 'reports-export-offline');
  await getButton(page, 'Close').click();
  await choosePreset(page, 'Last 7 days');
  await captureAfterText(page, 'Your last report is saved', 'reports-offline-filter');
});

for (const role of ['admin', 'manager', 'rep']) {
  test(`the empty organisation’s ${role}`, async ({ page }) => {
    await openReports(page, `empty-${role}@example.com`);
    await captureAfterText(page, 'Nothing to report yet', `reports-empty-${role}`);
  });
}

test('an error, and a filter with no results', async ({ page, organisation }) => {
  await failNextCall(page, 'getReport');
  await signIn(page, organisation.manager.email);
  await expect(getText(page, /^Synced/)).toBeVisible();
  await openTab(page, 'Reports');
  await captureAfterText(page, 'This report hasn’t loaded', 'reports-error');
  await getButton(page, 'Retry').click();
  await choosePreset(page, 'Last month');
  await captureAfterText(page, 'Nothing matches', 'reports-no-results');
});
