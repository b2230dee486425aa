import type { LibraryDocument } from '@deckroam/domain';
import type { ServerContext } from '@deckroam/functions/server-context';
import { getCollection } from '@deckroam/functions/store/records';
import type { Page, Route } from '@playwright/test';

import { getButton, openTab, setDeviceState, signIn } from '../support/app-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { ports } from '../support/ports';
import { createPdfFile } from '../support/sample-deck';
import type { TestOrganisation } from '../support/test-organisation';
import { chooseFile, DAMAGED_FILE, EMPTY_FILE, isMediaStoreUrl } from '../support/upload-driver';

/** The converting record has no job, so it stays on the same page. */
const DOCUMENTS: (Partial<LibraryDocument> & { title: string })[] = [
  { title: 'Retail case study', folder: 'Brochures' },
  {
    title: 'Battery range',
    folder: 'Brochures',
    status: 'converting',
    content: null,
    upload: {
      id: 'upload',
      fileName: 'Battery range.pdf',
      sizeBytes: 1,
      pageCount: 18,
      convertedPageCount: 11,
    },
  },
  { title: 'Installation, maintenance and warranty terms for commercial sites', folder: 'Pricing' },
  { title: 'Price list', folder: 'Pricing' },
];

async function fillLibrary(server: ServerContext, organisation: TestOrganisation): Promise<void> {
  for (const fields of DOCUMENTS) {
    const { id } = await organisation.importDocument({ title: fields.title, pageCount: 6 });
    await getCollection(server.firestore, 'documents').doc(id).update(fields);
  }
}

async function captureWithText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('library before the first sync', async ({ page, organisation }) => {
  await page.route(
    (url) => url.port === String(ports.firestore),
    () => {},
  );
  await signIn(page, organisation.manager.email);
  await openTab(page, 'Library');
  await expect(page.getByLabel('Loading documents')).toBeVisible();
  await captureScreen(page, 'library-loading');

  await setDeviceState(page, { isAirplaneMode: true });
  await captureWithText(page, 'hasn’t loaded yet', 'library-not-loaded');
});

test('empty library of a rep', async ({ page, organisation }) => {
  await signIn(page, organisation.rep.email);
  await openTab(page, 'Library');
  await captureWithText(page, 'No documents assigned yet', 'library-empty-rep');
});

test('empty library of a manager', async ({ page, organisation }) => {
  await signIn(page, organisation.manager.email);
  await openTab(page, 'Library');
  await captureWithText(page, 'No documents yet', 'library-empty-manager');
});

test('library, folder and documents', async ({ page, server, organisation }) => {
  await fillLibrary(server, organisation);
  await signIn(page, organisation.manager.email);
  await openTab(page, 'Library');

  await getButton(page, /^Battery range/).click();
  await captureWithText(page, 'Convert its pages', 'document-converting');
  await getButton(page, 'Back').click();

  await getButton(page, /^Price list/).click();
  await expect(page.getByAltText('Page 4')).toBeAttached();
  await captureScreen(page, 'document-ready');
  await getButton(page, 'Back').click();

  await getButton(page, 'Upload a file').click();
  await chooseFile(page, DAMAGED_FILE);
  await captureWithText(page, 'New folder', 'upload-details');
  await getButton(page, 'Upload').click();
  await captureWithText(page, 'Conversion failed', 'document-failed');
  await getButton(page, 'Remove upload').click();
  await captureWithText(page, 'Remove this upload?', 'document-remove');
  await getButton(page, 'Keep it').click();
  await getButton(page, 'Back').click();
  await captureWithText(page, 'Recent', 'library');

  await getButton(page, /^Pricing/).click();
  await captureWithText(page, 'Upload to this folder', 'library-folder');
  await getButton(page, 'Back').click();

  await setDeviceState(page, { isAirplaneMode: true });
  await captureWithText(page, 'as it last synced', 'library-offline');
  await getButton(page, /^Retail case study/).click();
  await captureWithText(page, 'pages appear when you reconnect', 'document-offline');
  await getButton(page, 'Read').click();
  await captureWithText(page, 'isn’t on your phone', 'reader-offline');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  // A search made online would have fetched the manifests that the steps above lack.
  await page.getByLabel('Search documents').fill('turbines');
  await captureWithText(page, 'No documents found', 'library-no-results');
});

test('upload form and transfer', async ({ page, organisation }) => {
  await signIn(page, organisation.manager.email);
  await getButton(page, 'Upload a file').click();
  await captureWithText(page, 'Choose files', 'upload');

  await chooseFile(page, EMPTY_FILE);
  await captureWithText(page, 'This file is empty', 'upload-refused');

  const file = await createPdfFile({ title: 'Price list', pageCount: 3 });
  await chooseFile(page, file);
  await page.getByLabel('Title', { exact: true }).fill('');
  await getButton(page, 'New folder').click();
  await page.getByLabel('Folder name').fill('Pricing');
  await getButton(page, 'Upload').click();
  await captureWithText(page, 'Enter a title.', 'upload-invalid');

  await page.getByLabel('Title', { exact: true }).fill('Price list');
  await getButton(page, 'Back').click();
  await captureWithText(page, 'Leave without saving?', 'upload-discard');
  await getButton(page, 'Keep editing').click();

  await setDeviceState(page, { isAirplaneMode: true });
  await captureWithText(page, 'Add your files now', 'upload-offline');
  await getButton(page, 'Upload').click();
  await captureWithText(page, 'Uploads when you reconnect', 'document-paused');

  const storeRoute = new Promise<Route>((resolve) => void page.route(isMediaStoreUrl, resolve));
  await setDeviceState(page, { isAirplaneMode: false });
  await captureWithText(page, /^Uploading$/, 'document-uploading');
  await (await storeRoute).abort('connectionrefused');
  await captureWithText(page, 'Upload failed', 'document-upload-failed');
});

test('several files', async ({ page, organisation }) => {
  await signIn(page, organisation.manager.email);
  await getButton(page, 'Upload a file').click();
  const file = await createPdfFile({ title: 'Price list', pageCount: 3 });
  await chooseFile(page, [file, EMPTY_FILE, DAMAGED_FILE]);
  await captureWithText(page, 'Folder for all files', 'upload-several');

  await getButton(page, /^Folder for Price list/).click();
  await captureWithText(page, 'Folder for this file', 'upload-folder');
});

test('document actions and the reader', async ({ page, organisation }) => {
  await organisation.publishPresentation({ title: 'Price list', pageCount: 6 });
  await signIn(page, organisation.manager.email);
  await openTab(page, 'Library');
  await getButton(page, /^Price list, PDF/).click();
  await expect(page.getByAltText('Page 1')).toBeAttached();
  await captureWithText(page, 'Used in', 'document-used-in');

  const heldRoutes: Route[] = [];
  await page.route(isMediaStoreUrl, (route) => void heldRoutes.push(route));
  await getButton(page, 'Read').click();
  await captureWithText(page, 'Opening Price list', 'reader-loading');
  await page.route(isMediaStoreUrl, (route) => route.continue());
  await Promise.all(heldRoutes.map((route) => route.continue()));
  await expect(page.getByRole('img', { name: 'PDF page 1' })).toBeVisible({ timeout: 90_000 });
  await captureScreen(page, 'reader');
  await getButton(page, 'Back').click();

  await page.getByRole('switch', { name: /^Keep offline/ }).click();
  await getButton(page, 'More options').click();
  await captureWithText(page, 'Move to folder', 'document-menu');
  await getButton(page, 'Delete').click();
  await captureWithText(page, 'keep working', 'document-delete');
  await getButton(page, 'Keep it').click();

  await setDeviceState(page, { isAirplaneMode: true });
  await getButton(page, 'More options').click();
  await getButton(page, 'Rename').click();
  await page.getByLabel('Title', { exact: true }).fill('Price list for 2027');
  await captureScreen(page, 'document-rename');
  await getButton(page, 'Save').click();
  await captureWithText(page, 'waiting to sync', 'document-edit-pending');
});

test('a rep’s library and document', async ({ page, organisation }) => {
  for (const title of ['Price list', 'Warranty']) {
    const { id } = await organisation.importDocument({ title, pageCount: 4 });
    await organisation.assignDocument(id);
  }
  await signIn(page, organisation.rep.email, { isMetered: true });
  await openTab(page, 'Library');
  await getButton(page, /^Price list, PDF/).click();
  await captureWithText(page, 'Download now', 'document-rep');
  await getButton(page, 'Download now').click();
  await expect(page.getByRole('switch', { name: 'Keep offline, Ready offline' })).toBeVisible();
  await getButton(page, 'Back').click();
  await captureWithText(page, 'Waiting for Wi-Fi', 'library-rep');
});
