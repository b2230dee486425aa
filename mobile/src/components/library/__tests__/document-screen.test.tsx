import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import {
  addDocument,
  addUser,
  createDraftContent,
  publishPresentation,
} from '../../../../test-support/builders';
import { FakeDevice } from '../../../../test-support/fake-device';
import { FakePdfView } from '../../../../test-support/fake-pdf-view';
import { FakeServer } from '../../../../test-support/fake-server';
import { pressButton, renderSignedIn } from '../../../../test-support/render-app';

let server, device, manager, document;

beforeEach(() => {
  server = new FakeServer();
  device = new FakeDevice(server);
  manager = addUser(server, { role: 'manager' });
  document = addDocument(server, manager, { title: 'Price list' });
});

async function openMenu(user = manager) {
  await renderSignedIn(device, user, `/documents/${document.id}`);
  await pressButton('More options');
}

function findPdfView() {
  return waitFor(() => screen.UNSAFE_getByType(FakePdfView));
}

function listStoredPdfs() {
  return [...device.files.keys()].filter((path) => path.endsWith('.pdf'));
}

test('gives another manager the reason for each action that is the owner’s', async () => {
  await openMenu(addUser(server, { role: 'manager' }));

  for (const verb of ['rename', 'move', 'delete']) {
    expect(await screen.findByText(`Only its owner can ${verb} it.`)).toBeOnTheScreen();
  }
  expect(screen.getByRole('button', { name: 'Assign' })).toBeEnabled();
});

test('shows a refused rename with Retry', async () => {
  device.faults.reject('backend.updateRecord', 'permission-denied');
  await openMenu();
  await pressButton('Rename');

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Prices');
  await pressButton('Save');

  expect(await screen.findByText(/^Your changes weren’t saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('names the presentations that use the document before deleting it', async () => {
  publishPresentation(server, manager, createDraftContent([document], { title: 'Spring pitch' }));
  await openMenu();

  await pressButton('Delete');

  expect(await screen.findByText(/Spring pitch\s+Published versions keep/)).toBeOnTheScreen();
});

describe('the reader', () => {
  const openReader = (pageIndex = 0) =>
    renderSignedIn(device, manager, `/documents/${document.id}/read?pageIndex=${pageIndex}`);

  test.each([
    [2, 2],
    [99, 0],
  ])('opens pageIndex %i at index %i', async (pageIndex, expectedIndex) => {
    await openReader(pageIndex);

    expect((await findPdfView()).props.initialPageIndex).toBe(expectedIndex);
  });

  test('shows a PowerPoint file as page images', async () => {
    const source = server.media.storeFile('slides', 'application/vnd.ms-powerpoint');
    const json = JSON.stringify({
      ...server.media.readManifest(document.content.manifest),
      source,
    });
    const manifest = server.media.storeFile(json, 'application/json');
    server.updateRecord('documents', document.id, { content: { ...document.content, manifest } });

    await openReader(1);

    expect(await screen.findByText('2 / 3')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(FakePdfView)).toBeNull();
  });

  test('deletes the file of a document that is not kept offline when it closes', async () => {
    await openReader();
    await findPdfView();
    expect(listStoredPdfs()).toHaveLength(1);

    await pressButton('Back');

    await waitFor(() => expect(listStoredPdfs()).toEqual([]));
  });

  test('retries a file that the store refused', async () => {
    await renderSignedIn(device, manager, `/documents/${document.id}`);
    await waitFor(() => expect(screen.getAllByLabelText(/^Page \d$/)).toHaveLength(3));
    const removeFault = device.faults.reject('files.download', 'media-refused');
    await pressButton('Read');
    await screen.findByText('The document can’t be opened');

    removeFault();
    await pressButton('Retry');

    expect(await findPdfView()).toBeTruthy();
  });

  test('opens no link of the app’s own scheme', async () => {
    await openReader();
    const view = await findPdfView();

    act(() => view.props.onLinkPress('deckroam://upload'));

    expect(device.openedUrls).toEqual([]);
  });
});
