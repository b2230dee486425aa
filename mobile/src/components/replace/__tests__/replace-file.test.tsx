import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import {
  addDocument,
  addUser,
  createDraftContent,
  publishPresentation,
} from '../../../../test-support/builders';
import { FakeDevice } from '../../../../test-support/fake-device';
import { readDocumentPages, replacePages } from '../../../../test-support/fake-replacement';
import { FakeServer } from '../../../../test-support/fake-server';
import { pressButton, renderSignedIn } from '../../../../test-support/render-app';

let server, device, manager, document, pages;

beforeEach(() => {
  server = new FakeServer();
  device = new FakeDevice(server);
  manager = addUser(server, { role: 'manager' });
  document = addDocument(server, manager);
  ({ pages } = readDocumentPages(server, document.id));
});

function publishDocument(title, owner = manager) {
  return publishPresentation(server, owner, createDraftContent([document], { title }));
}

function editFirstPage() {
  const image = server.media.storeFile('edited', 'image/webp');
  replacePages(server, document.id, [{ ...pages[0], image }, ...pages.slice(1)]);
}

function failReplacement(fields = {}) {
  server.updateRecord('documents', document.id, {
    status: 'failed',
    errorCode: 'file-damaged',
    upload: { id: 'upload', fileName: 'a.pdf', sizeBytes: 1, pageCount: 0, convertedPageCount: 0 },
    ...fields,
  });
}

function getVersion({ id }) {
  return server.getRecord('presentations', id).version;
}

const openDocument = (user = manager) => renderSignedIn(device, user, `/documents/${document.id}`);
const openUpdates = () =>
  renderSignedIn(device, manager, `/update-presentations?documentId=${document.id}`);

test('the owner dismisses a failed replacement offline', async () => {
  failReplacement();
  await openDocument();
  await screen.findByText(/This file is damaged/);
  await act(async () => device.setConnected(false));

  await pressButton('Dismiss');

  await waitFor(() => expect(screen.queryByText(/This file is damaged/)).toBeNull());
  expect(screen.getByRole('button', { name: 'Make a presentation' })).toBeOnTheScreen();
});

test('a rep sees no failed replacement', async () => {
  const rep = addUser(server);
  failReplacement({ assignedUserIds: [rep.id] });

  await openDocument(rep);

  expect(await screen.findByRole('button', { name: 'Read' })).toBeOnTheScreen();
  expect(screen.queryByText(/This file is damaged/)).toBeNull();
});

test('only the chosen presentations are updated', async () => {
  const presentations = [publishDocument('Chosen'), publishDocument('Skipped')];
  editFirstPage();
  await openUpdates();

  fireEvent.press(await screen.findByRole('checkbox', { name: /^Skipped/ }));
  await pressButton('Update 1 presentation');

  await screen.findByText('1 presentation updated');
  expect(presentations.map(getVersion)).toEqual([2, 1]);
});

test('removing a slide needs confirmation', async () => {
  const presentation = publishDocument('Pitch');
  replacePages(server, document.id, pages.slice(1));
  await openUpdates();

  await pressButton('Update 1 presentation');
  await screen.findByText('Remove 1 slide?');
  expect(getVersion(presentation)).toBe(1);
  await pressButton('Remove and update');

  await waitFor(() => expect(getVersion(presentation)).toBe(2));
});

test('a presentation whose slides are unchanged needs no update', async () => {
  publishDocument('Pitch');
  replacePages(server, document.id, [...pages].reverse());

  await openUpdates();

  expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
});

test('another owner’s presentation is flagged to them', async () => {
  const colleague = addUser(server, { role: 'manager' });
  publishDocument('Pitch', colleague);
  editFirstPage();

  await renderSignedIn(device, colleague);

  expect(await screen.findByRole('button', { name: /^Pitch.*File changed/ })).toBeOnTheScreen();
});
