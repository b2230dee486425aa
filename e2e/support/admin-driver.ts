import type { Page } from '@playwright/test';

import { getButton, openTab } from './app-driver';

export async function openAdminScreen(page: Page, title: string): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, title).click();
}

export async function openPerson(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: `${name},` }).click();
}

export function getDialogButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}
