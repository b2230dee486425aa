import { getTaskMarker } from '@deckroam/functions/crm/logging/task-content';
import { expect, type Page } from '@playwright/test';

import { endPresenting, getButton, signIn } from './app-driver';
import { SALESFORCE_ORIGIN } from './salesforce-driver';
import type { TestOrganisation } from './test-organisation';

/** Signs the rep in, and opens Personalise for a downloaded presentation. */
export async function openPersonalise(page: Page, organisation: TestOrganisation): Promise<void> {
  await organisation.publishPresentation({ title: 'Solar pitch', pageCount: 3 });
  await signIn(page, organisation.rep.email);
  await getButton(page, /^Solar pitch,.*Ready offline$/).click();
  await getButton(page, 'Personalise').click();
}

export async function openContactSearch(page: Page): Promise<void> {
  await getButton(page, /^(Choose a|Change) client/).click();
  await getButton(page, /^Salesforce contacts/).click();
}

export async function searchContacts(page: Page, query: string): Promise<void> {
  await page.getByLabel('Name, company or email', { exact: true }).fill(query);
}

/** Goes from Personalise, through a meeting, to its summary. */
export async function recordMeeting(page: Page): Promise<void> {
  await getButton(page, 'Save and present').click();
  await expect(getButton(page, 'End')).toBeVisible();
  await endPresenting(page);
  await getButton(page, 'Save meeting').click();
  await expect(getButton(page, 'Send follow-up')).toBeVisible();
}

/** Lists the stand-in's Tasks for one Session. Every test organisation shares the stand-in. */
export async function listTasks(sessionId: string): Promise<Record<string, string>[]> {
  const response = await fetch(`${SALESFORCE_ORIGIN}/tasks`);
  const tasks = (await response.json()) as Record<string, string>[];
  return tasks.filter((task) => task.Subject?.endsWith(getTaskMarker(sessionId)));
}
