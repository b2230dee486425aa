import { expect, type Page } from '@playwright/test';

import { getButton, openTab } from './app-driver';

interface EmailInput {
  /** Each of these keeps what the composer filled in when it is absent. */
  to?: string;
  subject?: string;
  message?: string;
  /** Presentations and documents to add, besides the one that opened the composer. */
  itemTitles?: string[];
}

export function getComposerField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function openSentEmails(page: Page): Promise<void> {
  await openTab(page, 'Messages');
  await page.getByRole('radio', { name: 'Sent emails' }).click();
}

/** Fills in the composer, which must be open. */
export async function fillEmail(page: Page, input: EmailInput): Promise<void> {
  if (input.to !== undefined) await getComposerField(page, 'To').fill(input.to);
  if (input.itemTitles) {
    await getButton(page, 'Add presentation or document').click();
    for (const name of input.itemTitles) {
      await page.getByRole('checkbox', { name, exact: true }).first().click();
    }
    await getButton(page, 'Done').click();
    await expect(getButton(page, 'Done')).toBeHidden();
  }
  if (input.subject !== undefined) await getComposerField(page, 'Subject').fill(input.subject);
  if (input.message !== undefined) await getComposerField(page, 'Message').fill(input.message);
}

/** Fills in the open composer, sends the email, and waits for the Sent list. */
export async function sendEmail(page: Page, input: EmailInput): Promise<void> {
  await fillEmail(page, input);
  await getButton(page, 'Send').click();
  await expect(page.getByRole('searchbox', { name: 'Search sent emails' })).toBeVisible();
}
