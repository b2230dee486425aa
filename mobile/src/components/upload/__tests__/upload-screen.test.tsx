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
  await pressButton('Choose a PDF');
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

test('keeps an edited title when the file changes', async () => {
  await openFormWithFile();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Prices for 2027');

  device.addPickedFile('Other.pdf', 1024);
  await pressButton('Change file');

  await screen.findByText('Other.pdf');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Prices for 2027');
});

test.each([
  [0, 'This file is empty.'],
  [LIMITS.fileSizeBytes + 1, 'This file is larger than the 200 MB limit.'],
])('refuses a file of %i bytes as soon as it is chosen', async (sizeBytes, expectedMessage) => {
  await openFormWithFile('Deck.pdf', sizeBytes);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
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
