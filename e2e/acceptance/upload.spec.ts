import { createEncryptedPdf } from '@deckroam/functions/conversion/converter/test-support/pdf-fixtures';
import type { Page } from '@playwright/test';

import { getButton, setDeviceState, signIn } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { createPdfFile } from '../support/sample-deck';
import {
  chooseFile,
  createZipFile,
  DAMAGED_FILE,
  isMediaStoreUrl,
  uploadFile,
} from '../support/upload-driver';

/** Returns a list that gains each upload status as it appears on the screen, however briefly. */
async function recordStatuses(page: Page): Promise<string[]> {
  const statuses: string[] = [];
  await page.exposeFunction('reportStatus', (status: string) => {
    if (statuses.at(-1) !== status) statuses.push(status);
  });
  await page.evaluate(() => {
    const { reportStatus } = window as unknown as { reportStatus: (status: string) => void };
    new MutationObserver(() => {
      const status = /^(Uploading|Converting|Ready)$/m.exec(document.body.innerText)?.[0];
      if (status) reportStatus(status);
    }).observe(document.body, { childList: true, characterData: true, subtree: true });
  });
  return statuses;
}

async function expectReady(page: Page): Promise<void> {
  await expect(page.getByText('Ready', { exact: true })).toBeVisible({ timeout: 90_000 });
}

test.beforeEach(({ page, organisation }) => signIn(page, organisation.manager.email));

test('acceptance 1: a manager of a new organisation sees the empty state and Upload prompt', async ({
  page,
}) => {
  await expect(page.getByRole('heading', { name: 'No presentations yet' })).toBeVisible();

  await getButton(page, 'Upload a file').click();

  await expect(getButton(page, 'Choose files')).toBeVisible();
});

test('acceptance 2: a 10-page PDF goes uploading, converting, ready, with 10 page images', async ({
  page,
  organisation,
}) => {
  const statuses = await recordStatuses(page);

  await uploadFile(page, await createPdfFile({ title: 'Price list', pageCount: 10 }));

  await expectReady(page);
  await expect.poll(() => statuses).toEqual(['Uploading', 'Converting', 'Ready']);
  for (let pageNumber = 1; pageNumber <= 10; pageNumber++) {
    const image = page.getByAltText(`Page ${pageNumber}`, { exact: true });
    await image.scrollIntoViewIfNeeded();
    await expect
      .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
      .toBeGreaterThan(0);
  }
  const [document] = await organisation.listRecords('documents');
  expect(new Set(document?.pageImageUrls).size).toBe(10);
});

test('acceptance 3: a ZIP without index.html is rejected with a message that names the file', async ({
  page,
  organisation,
}) => {
  await getButton(page, 'Upload a file').click();

  await chooseFile(
    page,
    await createZipFile('Calculator.zip', { 'main.html': '<h1>Savings</h1>' }),
  );

  await expect(page.getByRole('alert')).toContainText(/Calculator\.zip.*has no index\.html/);
  expect(await organisation.listRecords('documents')).toEqual([]);
});

test('an HTML5 package is ready with a report of its remote URLs and missing files', async ({
  page,
}) => {
  const html = '<script src="https://cdn.example.com/chart.js"></script><img src="logo.png">';

  await uploadFile(page, await createZipFile('Calculator.zip', { 'site/Index.HTML': html }));

  await expectReady(page);
  await expect(page.getByText('https://cdn.example.com/chart.js')).toBeVisible();
  await expect(page.getByText('logo.png')).toBeVisible();
});

test('a password-protected file fails with its cause, the converter’s message and Retry', async ({
  page,
}) => {
  const buffer = await createEncryptedPdf('secret');

  await uploadFile(page, { name: 'Board deck.pdf', mimeType: 'application/pdf', buffer });

  await expect(page.getByText('This file needs a password')).toBeVisible();
  await expect(page.getByText(/^Converter’s message: \S/)).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeEnabled();
});

test('another file replaces a damaged one in the same document', async ({ page, organisation }) => {
  await uploadFile(page, DAMAGED_FILE);
  await expect(page.getByText('This file is damaged')).toBeVisible();

  const file = await createPdfFile({ title: 'Repaired', pageCount: 2 });
  await chooseFile(page, file, 'Choose another file');

  await expectReady(page);
  expect(await organisation.listRecords('documents')).toMatchObject([
    { title: 'Board deck', status: 'ready' },
  ]);
});

test('removing a failed upload deletes its document', async ({ page, organisation }) => {
  await uploadFile(page, DAMAGED_FILE);

  await getButton(page, 'Remove upload').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove upload' }).click();

  await expect.poll(() => organisation.listRecords('documents')).toEqual([]);
});

test('an unreachable store fails the upload, and Retry completes it', async ({ page }) => {
  await page.route(isMediaStoreUrl, (route) => route.abort('connectionrefused'));
  await uploadFile(page, await createPdfFile({ title: 'Price list', pageCount: 2 }));
  await expect(page.getByRole('heading', { name: 'Upload failed' })).toBeVisible();

  await page.unroute(isMediaStoreUrl);
  await getButton(page, 'Retry').click();

  await expectReady(page);
});

test('a file that is added offline uploads on reconnecting', async ({ page }) => {
  await expect(getButton(page, 'Upload a file')).toBeVisible();
  await setDeviceState(page, { isAirplaneMode: true });
  await uploadFile(page, await createPdfFile({ title: 'Price list', pageCount: 2 }));
  await expect(page.getByText('Uploads when you reconnect')).toBeVisible();

  await setDeviceState(page, { isAirplaneMode: false });

  await expectReady(page);
});

test('several files upload into a new folder whose name has URL syntax', async ({ page }) => {
  const folder = 'R&D / 50%25 #1?';
  await getButton(page, 'Upload a file').click();
  await chooseFile(page, [
    await createPdfFile({ title: 'Price list', pageCount: 1 }),
    await createPdfFile({ title: 'Warranty', pageCount: 1 }),
  ]);
  await getButton(page, 'New folder').click();
  await page.getByLabel('Folder name').fill(folder);

  await getButton(page, 'Upload 2 files').click();

  await expect(getButton(page, /^Warranty, PDF/)).toBeVisible({ timeout: 90_000 });
  await getButton(page, `${folder}, 2 documents`).click();
  await expect(page.getByRole('heading', { name: folder })).toBeVisible();
  await expect(getButton(page, /^Price list, PDF/)).toBeVisible();
});
