import {
  closeSummary,
  endPresenting,
  getButton,
  restartApp,
  setDeviceState,
  signIn,
  startPresenting,
} from '../support/app-driver';
import { captureAfterText, captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { holdRequests, isFirestoreUrl, refuseWrites } from '../support/request-routes';
import { isMediaStoreUrl } from '../support/upload-driver';

test('presentations and meetings before the first sync', async ({ page, organisation }) => {
  await holdRequests(page, isFirestoreUrl);
  await signIn(page, organisation.rep.email);
  await captureScreen(page, 'presentations-loading');
  await page.getByRole('radio', { name: 'Meetings' }).click();
  await expect(page.getByLabel('Loading meetings')).toBeVisible();
  await captureScreen(page, 'meetings-loading');
  await restartApp(page, '/meetings/uncached');
  await expect(page.getByLabel('Loading the meeting')).toBeVisible();
  await captureScreen(page, 'meeting-summary-loading');

  await setDeviceState(page, { isAirplaneMode: true });
  await restartApp(page);
  await captureAfterText(page, 'hasn’t loaded yet', 'presentations-not-loaded');
  await page.getByRole('radio', { name: 'Meetings' }).click();
  await captureAfterText(page, 'haven’t loaded', 'meetings-not-loaded');
});

test('a meeting that the server refuses', async ({ page, organisation }) => {
  const title = 'Commercial solar and battery storage for multi-site food manufacturers';
  await organisation.publishPresentation({ title, pageCount: 2 });
  await refuseWrites(page, 'sessions');
  await signIn(page, organisation.rep.email);
  await startPresenting(page, title);
  await endPresenting(page);
  await getButton(page, 'Discard this meeting').click();
  await captureAfterText(page, 'Discard this meeting?', 'end-meeting-discard');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Save meeting').click();
  await captureAfterText(page, 'Not synced', 'meeting-summary-not-synced');

  await closeSummary(page);
  await page.getByRole('radio', { name: 'Meetings' }).click();
  await captureAfterText(page, 'Not synced', 'meetings-not-synced');
  await getButton(page, /^Sync status/).click();
  await captureScreen(page, 'sync-sheet-failed');
});

test('a presentation that does not load', async ({ page, organisation }) => {
  const { id } = await organisation.publishPresentation({ title: 'Spring offer', pageCount: 3 });
  await holdRequests(page, isMediaStoreUrl);
  await signIn(page, organisation.manager.email);
  await getButton(page, /^Spring offer,/).click();
  await captureScreen(page, 'presentation-loading');

  await holdRequests(page, isFirestoreUrl);
  await getButton(page, 'More options').click();
  await getButton(page, 'Version history').click();
  await expect(page.getByLabel('Loading versions')).toBeVisible();
  await captureScreen(page, 'versions-loading');

  await setDeviceState(page, { isAirplaneMode: true });
  for (const [path, text, name] of [
    ['', 'The slides appear when you reconnect', 'presentation-not-loaded'],
    ['/slides', 'The slides can’t be opened', 'slide-viewer-not-loaded'],
    ['/edit', 'The slides didn’t load', 'editor-not-loaded'],
    ['/versions', 'The versions didn’t load', 'versions-not-loaded'],
    ['/errors', 'The errors didn’t load', 'slide-errors-not-loaded'],
  ] as const) {
    await restartApp(page, `/presentations/${id}${path}`);
    await captureAfterText(page, text, name);
  }
});

test('links to content that is not available', async ({ page, organisation }) => {
  await signIn(page, organisation.rep.email);
  await expect(page.getByText('No presentations assigned yet')).toBeVisible();
  for (const [path, text, name] of [
    ['/presentations/missing', 'This presentation isn’t available', 'presentation-unavailable'],
    ['/documents/missing', 'This document isn’t available', 'document-unavailable'],
    ['/meetings/missing', 'This meeting isn’t available', 'meeting-unavailable'],
    ['/folder?folder=Pricing', 'This folder is empty', 'library-folder-empty'],
    ['/upload', 'Only managers can upload', 'upload-not-allowed'],
  ] as const) {
    await restartApp(page, path);
    await captureAfterText(page, text, name);
  }
});
