import { createRecordId, importFile, publishContent } from '@deckroam/dev/seed/content';
import type { ServerContext } from '@deckroam/functions/server-context';
import { expect, type Page } from '@playwright/test';
import JSZip from 'jszip';

import { getButton } from './app-driver';
import type { TestOrganisation } from './test-organisation';

/** The page of the first HTML5 slide that has a web view. */
export function getSlidePage(page: Page) {
  return page.frameLocator('iframe[title="Web view"]').frameLocator('iframe');
}

export async function waitForSlidePage(page: Page): Promise<void> {
  await expect(page.getByTestId('html-page')).toBeInViewport({ ratio: 0.99 });
}

/** Publishes a package of `files` as a one-slide presentation of the team's. */
export async function publishPackage(
  server: ServerContext,
  { manager, team }: TestOrganisation,
  title: string,
  files: Record<string, string>,
) {
  const archive = new JSZip();
  for (const [path, text] of Object.entries(files)) archive.file(path, text);
  const bytes = await archive.generateAsync({ type: 'nodebuffer' });
  const id = createRecordId(manager);
  const { content } = await importFile(server, manager, { id, title, folder: '', bytes });
  const slides = (content?.pageIds ?? []).map((pageId) => ({
    id: pageId,
    documentId: id,
    pageId,
    title,
    notes: null,
  }));
  return publishContent(server, manager, {
    presentationId: createRecordId(manager),
    content: { title, tags: [], slides, personalFields: [], expiresAt: null },
    teamIds: [team.id],
  });
}

/** Personalises the seed's "Savings review" for Example Foods, and goes to its calculator. */
export async function presentCalculator(page: Page): Promise<void> {
  await getButton(page, /^Savings review,.*Ready offline$/).click();
  await getButton(page, 'Personalise').click();
  await page.getByLabel('Company (required)').fill('Example Foods');
  await getButton(page, 'Save and present').click();
  await getButton(page, 'Go to slide 2: Your savings').click();
  await waitForSlidePage(page);
}
