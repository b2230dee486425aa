import { createRecordId, importFile } from '@deckroam/dev/seed/content';
import { type LibraryDocument, LIMITS } from '@deckroam/domain';
import { createPptx } from '@deckroam/functions/conversion/converter/test-support/powerpoint-fixtures';
import type { ServerContext } from '@deckroam/functions/server-context';
import { getCollection } from '@deckroam/functions/store/records';
import type { Route } from '@playwright/test';

import { getButton, openTab, setDeviceState, showTools, signIn } from '../support/app-driver';
import { captureAfterText, captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { holdRequests, isFirestoreUrl, refuseWrites } from '../support/request-routes';
import { createPdfFile } from '../support/sample-deck';
import type { TestOrganisation } from '../support/test-organisation';
import { chooseFile, DAMAGED_FILE, EMPTY_FILE, isMediaStoreUrl } from '../support/upload-driver';

type DrawSlide = Parameters<typeof createPptx>[number];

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

test('library before the first sync', async ({ page, organisation }) => {
  await holdRequests(page, isFirestoreUrl);
  await signIn(page, organisation.manager.email);
  await openTab(page, 'Library');
  await expect(page.getByLabel('Loading documents')).toBeVisible();
  await captureScreen(page, 'library-loading');

  await setDeviceState(page, { isAirplaneMode: true });
  await captureAfterText(page, 'hasn’t loaded yet', 'library-not-loaded');
});

test('empty library of a rep', async ({ page, organisation }) => {
  await signIn(page, organisation.rep.email);
  await openTab(page, 'Library');
  await captureAfterText(page, 'No documents assigned yet', 'library-empty-rep');
});

test('empty library of a manager', async ({ page, organisation }) => {
  await signIn(page, organisation.manager.email);
  await openTab(page, 'Library');
  await captureAfterText(page, 'No documents yet', 'library-empty-manager');
});

test('library, folder and documents', async ({ page, server, organisation }) => {
  await fillLibrary(server, organisation);
  await signIn(page, organisation.manager.email);
  await openTab(page, 'Library');

  await getButton(page, /^Battery range/).click();
  await captureAfterText(page, 'Convert its pages', 'document-converting');
  await getButton(page, 'Back').click();

  await getButton(page, /^Price list/).click();
  await expect(page.getByAltText('Page 4')).toBeAttached();
  await captureScreen(page, 'document-ready');
  await getButton(page, 'Back').click();

  await getButton(page, 'Upload a file').click();
  await chooseFile(page, DAMAGED_FILE);
  await captureAfterText(page, 'New folder', 'upload-details');
  await getButton(page, 'Upload').click();
  await captureAfterText(page, 'Conversion failed', 'document-failed');
  await getButton(page, 'Remove upload').click();
  await captureAfterText(page, 'Remove this upload?', 'document-remove');
  await getButton(page, 'Keep it').click();
  await getButton(page, 'Back').click();
  await captureAfterText(page, 'Recent', 'library');

  await getButton(page, /^Pricing/).click();
  await captureAfterText(page, 'Upload to this folder', 'library-folder');
  await getButton(page, 'Back').click();

  await setDeviceState(page, { isAirplaneMode: true });
  await captureAfterText(page, 'as it last synced', 'library-offline');
  await getButton(page, /^Retail case study/).click();
  await captureAfterText(page, 'pages appear when you reconnect', 'document-offline');
  await getButton(page, 'Read').click();
  await captureAfterText(page, 'isn’t on your phone', 'reader-offline');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  // A search made online would have fetched the manifests that the steps above lack.
  await page.getByLabel('Search documents').fill('turbines');
  await captureAfterText(page, 'No documents found', 'library-no-results');
});

test('upload form and transfer', async ({ page, organisation }) => {
  await signIn(page, organisation.manager.email);
  await getButton(page, 'Upload a file').click();
  await captureAfterText(page, 'Choose files', 'upload');

  await chooseFile(page, EMPTY_FILE);
  await captureAfterText(page, 'This file is empty', 'upload-refused');

  const file = await createPdfFile({ title: 'Price list', pageCount: 3 });
  await chooseFile(page, file);
  await page.getByLabel('Title', { exact: true }).fill('');
  await getButton(page, 'New folder').click();
  await page.getByLabel('Folder name').fill('Pricing');
  await getButton(page, 'Upload').click();
  await captureAfterText(page, 'Enter a title.', 'upload-invalid');

  await page.getByLabel('Title', { exact: true }).fill('Price list');
  await getButton(page, 'Back').click();
  await captureAfterText(page, 'Leave without saving?', 'upload-discard');
  await getButton(page, 'Keep editing').click();

  await setDeviceState(page, { isAirplaneMode: true });
  await captureAfterText(page, 'Add your files now', 'upload-offline');
  await getButton(page, 'Upload').click();
  await captureAfterText(page, 'Uploads when you reconnect', 'document-paused');
  await getButton(page, 'Cancel upload').click();
  await captureAfterText(page, 'Cancel this upload?', 'document-cancel');
  await getButton(page, 'Keep it').click();

  const storeRoute = new Promise<Route>((resolve) => void page.route(isMediaStoreUrl, resolve));
  await setDeviceState(page, { isAirplaneMode: false });
  await captureAfterText(page, /^Uploading$/, 'document-uploading');
  await (await storeRoute).abort('connectionrefused');
  await captureAfterText(page, 'Upload failed', 'document-upload-failed');
});

test('several files', async ({ page, organisation }) => {
  await signIn(page, organisation.manager.email);
  await getButton(page, 'Upload a file').click();
  const file = await createPdfFile({ title: 'Price list', pageCount: 3 });
  await chooseFile(page, [file, EMPTY_FILE, DAMAGED_FILE]);
  await captureAfterText(page, 'Folder for all files', 'upload-several');

  await getButton(page, /^Folder for Price list/).click();
  await captureAfterText(page, 'Folder for this file', 'upload-folder');
});

test('document actions and the reader', async ({ page, organisation }) => {
  await organisation.publishPresentation({ title: 'Price list', pageCount: 6 });
  await signIn(page, organisation.manager.email);
  await openTab(page, 'Library');
  await getButton(page, /^Price list, PDF/).click();
  await expect(page.getByAltText('Page 1')).toBeAttached();
  await captureAfterText(page, 'Used in', 'document-used-in');

  const releaseRequests = await holdRequests(page, isMediaStoreUrl);
  await getButton(page, 'Read').click();
  await captureAfterText(page, 'Opening Price list', 'reader-loading');
  await releaseRequests();
  await expect(page.getByRole('img', { name: 'PDF page 1' })).toBeVisible({ timeout: 90_000 });
  await captureScreen(page, 'reader');
  await getButton(page, 'Back').click();

  await page.getByRole('switch', { name: /^Keep offline/ }).click();
  await getButton(page, 'More options').click();
  await captureAfterText(page, 'Move to folder', 'document-menu');
  await getButton(page, 'Delete').click();
  await captureAfterText(page, 'keep working', 'document-delete');
  await getButton(page, 'Keep it').click();

  await setDeviceState(page, { isAirplaneMode: true });
  await getButton(page, 'More options').click();
  await getButton(page, 'Rename').click();
  await page.getByLabel('Title', { exact: true }).fill('Price list for 2027');
  await captureScreen(page, 'document-rename');
  await getButton(page, 'Save').click();
  await captureAfterText(page, 'waiting to sync', 'document-edit-pending');
  await refuseWrites(page, 'documents');
  await setDeviceState(page, { isAirplaneMode: false });
  await captureAfterText(page, 'Your changes weren’t saved', 'document-edit-failed');

  await getButton(page, 'More options').click();
  await getButton(page, 'Move to folder').click();
  await captureAfterText(page, 'New folder', 'document-move');
});

test('a document that the reader cannot fetch', async ({ page, organisation }) => {
  await organisation.importDocument({ title: 'Price list', pageCount: 2 });
  await page.route(isMediaStoreUrl, (route) => route.abort('connectionrefused'));
  await signIn(page, organisation.manager.email);
  await openTab(page, 'Library');
  await getButton(page, /^Price list, PDF/).click();
  await getButton(page, 'Read').click();
  await captureAfterText(page, 'The document can’t be opened', 'reader-error');
});

test('a document with more pages than the slide limit', async ({ page, server, organisation }) => {
  const { id } = await organisation.importDocument({ title: 'Catalogue', pageCount: 4 });
  const pageIds = Array.from({ length: LIMITS.slideCount + 20 }, (_, index) => `1-${index}`);
  await server.firestore.collection('documents').doc(id).update({ 'content.pageIds': pageIds });
  await signIn(page, organisation.manager.email);
  await openTab(page, 'Library');
  await getButton(page, /^Catalogue, PDF/).click();
  await getButton(page, 'Make a presentation').click();
  await captureAfterText(page, 'Too many pages', 'document-too-many-pages');
});

test('a PowerPoint document', async ({ page, server, organisation }) => {
  const { manager } = organisation;
  const bytes = await createPptx(
    ...['Quarterly review', 'Savings so far', 'Next steps'].map((title): DrawSlide => (slide) => {
      slide.background = { color: '12324F' };
      slide.addText(title, { x: 0.8, y: 2.2, w: 8, h: 1, fontSize: 44, color: 'FFFFFF' });
      slide.addShape('rect', {
        x: 0,
        y: 3.6,
        w: '100%',
        h: 2,
        fill: { color: 'FFC857' },
        hyperlink: { url: 'https://example.com/solar/quarterly-review?region=north' },
      });
    }),
  );
  const id = createRecordId(manager);
  await importFile(server, manager, { id, title: 'Quarterly review', folder: '', bytes });
  await signIn(page, manager.email);
  await openTab(page, 'Library');
  await getButton(page, /^Quarterly review, PowerPoint/).click();
  await expect(page.getByAltText('Page 3')).toBeAttached();
  await captureScreen(page, 'document-powerpoint');

  await getButton(page, 'Read').click();
  await expect(page.getByRole('slider', { name: 'Slides' }).locator('img').first()).toBeVisible();
  await captureScreen(page, 'reader-powerpoint');
  // A click, because Chromium follows a tap with a click, which would land on the dialog.
  await page.mouse.click(195, 490);
  await captureAfterText(page, 'Open this link?', 'reader-link');
  await getButton(page, 'Cancel').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await showTools(page);
  await getButton(page, 'Close').click();

  await getButton(page, 'More options').click();
  await getButton(page, 'Assign').click();
  await captureAfterText(page, /^Reaches/, 'document-assign');
});

test('a rep’s library and document', async ({ page, organisation }) => {
  for (const title of ['Price list', 'Warranty']) {
    const { id } = await organisation.importDocument({ title, pageCount: 4 });
    await organisation.assignDocument(id);
  }
  await signIn(page, organisation.rep.email, { isMetered: true });
  await openTab(page, 'Library');
  await getButton(page, /^Price list, PDF/).click();
  await captureAfterText(page, 'Download now', 'document-rep');
  await getButton(page, 'Download now').click();
  await expect(page.getByRole('switch', { name: 'Keep offline, Ready offline' })).toBeVisible();
  await page.getByRole('switch', { name: 'Keep offline, Ready offline' }).click();
  await captureAfterText(page, 'Remove this download?', 'document-remove-download');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await captureAfterText(page, 'Waiting for Wi-Fi', 'library-rep');
});
