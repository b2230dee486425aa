import { LIMITS } from '@deckroam/domain';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { addDocument, addUser } from '../../../../test-support/builders';
import { completeConversion } from '../../../../test-support/fake-content';
import { FakeDevice } from '../../../../test-support/fake-device';
import { FakeServer } from '../../../../test-support/fake-server';
import { pressButton, renderSignedIn } from '../../../../test-support/render-app';

let server, device, manager;

beforeEach(() => {
  server = new FakeServer();
  device = new FakeDevice(server);
  manager = addUser(server, { role: 'manager' });
});

async function openFormWithFile(fileName = 'Price_list.pdf', sizeBytes = 1024) {
  await renderSignedIn(device, manager, '/upload');
  device.addPickedFile(fileName, sizeBytes);
  await pressButton('Choose files');
  await screen.findByText(fileName, { exact: false });
}

async function uploadFile() {
  await pressButton('Upload');
  await screen.findByRole('heading', { name: 'Converting' });
}

test('refuses a rep', async () => {
  await renderSignedIn(device, addUser(server), '/upload');

  expect(await screen.findByText('Only managers can upload')).toBeOnTheScreen();
});

test('prefills the title from the file name', async () => {
  await openFormWithFile();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Price list');
});

async function addFile(fileName) {
  const file = device.addPickedFile(fileName, 1024);
  await pressButton('Add more files');
  await screen.findByText(fileName);
  return file;
}

test('uploads each file into the shared folder unless it has its own', async () => {
  addDocument(server, manager, { folder: 'Pricing' });
  await openFormWithFile();
  await addFile('Pitch.pptx');
  await pressButton('Pricing');
  await pressButton('Folder for Pitch.pptx: Pricing');
  fireEvent.press((await screen.findAllByRole('button', { name: 'No folder' })).at(-1));
  await pressButton('Done');
  await screen.findByRole('button', { name: 'Folder for Pitch.pptx: No folder' });

  await pressButton('Upload 2 files');

  await waitFor(() =>
    expect(server.listRecords('documents').slice(1)).toMatchObject([
      { title: 'Price list', folder: 'Pricing' },
      { title: 'Pitch', folder: '' },
    ]),
  );
});

test('keeps only the files that did not start when the disk is full', async () => {
  device.faults.reject('files.importFile', 'storage-full', { skipCount: 1 });
  await openFormWithFile();
  await addFile('Pitch.pptx');

  await pressButton('Upload 2 files');

  await screen.findByText(/isn’t enough space/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pitch');
});

test('deletes the copy of a removed file', async () => {
  await openFormWithFile();
  const { uri } = await addFile('Pitch.pptx');

  await pressButton('Remove Pitch.pptx');

  expect(device.files.has(uri)).toBe(false);
});

test('deletes the copies of the chosen files on leaving', async () => {
  await openFormWithFile();
  const { uri } = await addFile('Pitch.pptx');

  await pressButton('Back');
  await pressButton('Leave');

  await waitFor(() => expect(device.files.has(uri)).toBe(false));
});

test.each([
  [0, 'This file is empty.'],
  [LIMITS.fileSizeBytes + 1, 'This file is larger than the 200 MB limit.'],
])('refuses a file of %i bytes as soon as it is chosen', async (sizeBytes, expectedMessage) => {
  await openFormWithFile('Deck.pdf', sizeBytes);

  expect(screen.getByText(expectedMessage, { exact: false })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upload' })).toBeNull();
});

test('requires a title', async () => {
  await openFormWithFile();
  fireEvent.changeText(screen.getByLabelText('Title'), '  ');

  await pressButton('Upload');

  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
});

test('uploads into the chosen folder', async () => {
  addDocument(server, manager, { folder: 'Pricing' });
  await openFormWithFile();

  await pressButton('Pricing');
  await uploadFile();

  expect(server.listRecords('documents').at(-1)).toMatchObject({
    title: 'Price list',
    folder: 'Pricing',
  });
});

test('asks before leaving with a chosen file', async () => {
  await openFormWithFile();

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('shows the document once it is converted', async () => {
  await openFormWithFile();
  await uploadFile();

  await act(async () => completeConversion(server, server.listRecords('documents')[0].id, 10));

  expect(await screen.findByText('PDF · 10 pages · 1 KB')).toBeOnTheScreen();
});

test('retries an upload that the store refused', async () => {
  device.faults.reject('files.upload', 'media-refused', { count: 1 });
  await openFormWithFile();
  await pressButton('Upload');
  await screen.findByText(/The file store refused/);

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Converting' })).toBeOnTheScreen();
});

test('deletes the document when its upload is cancelled', async () => {
  await openFormWithFile();
  await uploadFile();

  await pressButton('Cancel upload');
  await screen.findByText('Cancel this upload?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel upload' }).at(-1));

  await waitFor(() => expect(server.listRecords('documents')).toEqual([]));
});
