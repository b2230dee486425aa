import { expect, type Page } from '@playwright/test';

import { getButton } from './app-driver';

export function getMessageField(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

/** Ignores the screens beneath the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openChat(page: Page, title: string): Promise<void> {
  await getButton(page, new RegExp(`^${title},`)).click();
}

export async function selectPerson(page: Page, name: string): Promise<void> {
  await page.getByRole('checkbox', { name: new RegExp(`^${name},`) }).click();
}

/** Sends `text` in the open thread. */
export async function sendMessage(page: Page, text: string): Promise<void> {
  await getMessageField(page).fill(text);
  await getButton(page, 'Send').click();
  await expect(getVisibleText(page, text)).toBeInViewport();
}
