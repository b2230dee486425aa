import { LIMITS } from '@deckroam/domain';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { addDocument, addUser } from '../../../../test-support/builders';
import { FakeDevice } from '../../../../test-support/fake-device';
import { FakeServer } from '../../../../test-support/fake-server';
import { pressButton, renderSignedIn } from '../../../../test-support/render-app';

const UPLOAD = {
  id: 'upload',
  fileName: 'a.pdf',
  sizeBytes: 1,
  pageCount: 18,
  convertedPageCount: 11,
};

let server, device, manager;

beforeEach(() => {
  server = new FakeServer();
  device = new FakeDevice(server);
  manager = addUser(server, { role: 'manager', displayName: 'Demo Manager' });
});

function addUnfinishedDocument(owner, fields) {
  const { id } = addDocument(server, owner, { title: 'Board deck' });
  return server.updateRecord('documents', id, { content: null, upload: UPLOAD, ...fields });
}

describe('the Library tab', () => {
  test('prompts a manager to upload when it is empty', async () => {
    await renderSignedIn(device, manager, '/library');

    await pressButton('Upload a file');

    expect(await screen.findByText('Add PDF, PowerPoint or HTML5 files')).toBeOnTheScreen();
  });

  test('offers a rep no upload', async () => {
    await renderSignedIn(device, addUser(server), '/library');

    expect(await screen.findByText('No documents assigned yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upload a file' })).toBeNull();
  });

  test('shows the type and size of a document', async () => {
    addDocument(server, manager, { sizeBytes: 2048 });

    await renderSignedIn(device, manager, '/library');

    expect(await screen.findByText('PDF · 2 KB')).toBeOnTheScreen();
  });

  test('follows the progress of a conversion', async () => {
    const { id } = addUnfinishedDocument(manager, { status: 'converting' });
    await renderSignedIn(device, manager, '/library');
    await screen.findByText('Converting page 12 of 18');

    const upload = { ...UPLOAD, convertedPageCount: 16 };
    await act(async () => server.updateRecord('documents', id, { upload }));

    expect(await screen.findByText('Converting page 17 of 18')).toBeOnTheScreen();
  });

  test('offers no Retry for another manager’s failed document', async () => {
    const owner = addUser(server, { role: 'manager' });
    addUnfinishedDocument(owner, { status: 'failed', errorCode: 'file-damaged' });

    await renderSignedIn(device, manager, '/library');

    expect(await screen.findByText(/This file is damaged/)).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('filters the documents by the search query', async () => {
    addDocument(server, manager, { title: 'Price list' });
    addDocument(server, manager, { title: 'Warranty' });
    await renderSignedIn(device, manager, '/library');

    fireEvent.changeText(await screen.findByLabelText('Search documents'), 'price');

    expect(await screen.findByText('Price list')).toBeOnTheScreen();
    expect(screen.queryByText('Warranty')).toBeNull();
  });

  test('opens a folder with only its documents', async () => {
    addDocument(server, manager, { title: 'Price list', folder: 'Pricing' });
    addDocument(server, manager, { title: 'Warranty', folder: 'Legal' });
    await renderSignedIn(device, manager, '/library');

    await pressButton('Pricing, 1 document');

    await screen.findByText('Upload to this folder');
    expect(screen.getByText('Price list')).toBeOnTheScreen();
    expect(screen.queryByText('Warranty')).toBeNull();
  });
});

describe('a document', () => {
  async function getSavedDraft() {
    await waitFor(() => expect(server.listRecords('presentationDrafts')).toHaveLength(1));
    return server.listRecords('presentationDrafts')[0];
  }

  test('shows a labelled image of each page', async () => {
    const { id } = addDocument(server, manager, { pageCount: 3 });

    await renderSignedIn(device, manager, `/documents/${id}`);

    await waitFor(() => expect(screen.getAllByLabelText(/^Page \d$/)).toHaveLength(3));
  });

  test('becomes a draft with a slide for each page', async () => {
    const { id, content } = addDocument(server, manager, { pageCount: 3 });
    await renderSignedIn(device, manager, `/documents/${id}`);

    await pressButton('Make a presentation');

    const draft = await getSavedDraft();
    expect(draft.slides.map(({ pageId }) => pageId)).toEqual(content.pageIds);
    expect(screen).toHavePathname(`/presentations/${draft.id}/edit`);
  });

  test('past the slide limit becomes a draft of its first pages, once confirmed', async () => {
    const { id } = addDocument(server, manager, { pageCount: LIMITS.slideCount + 1 });
    await renderSignedIn(device, manager, `/documents/${id}`);

    await pressButton('Make a presentation');
    await pressButton(`Use the first ${LIMITS.slideCount} pages`);

    expect((await getSavedDraft()).slides).toHaveLength(LIMITS.slideCount);
  });

  test('that needs a password shows the cause and the converter’s message', async () => {
    const failure = { status: 'failed', errorCode: 'file-password-protected', error: 'error 4' };
    const { id } = addUnfinishedDocument(manager, failure);

    await renderSignedIn(device, manager, `/documents/${id}`);

    expect(await screen.findByText(/This file needs a password/)).toBeOnTheScreen();
    expect(screen.getByText('Converter’s message: error 4')).toBeOnTheScreen();
  });
});
