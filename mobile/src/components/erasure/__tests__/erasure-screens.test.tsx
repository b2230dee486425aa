import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createSession } from '../../../../../functions/test-support/session-builder';
import { addUser } from '../../../../test-support/builders';
import { FakeDevice } from '../../../../test-support/fake-device';
import { FakeServer } from '../../../../test-support/fake-server';
import { pressButton, renderSignedIn } from '../../../../test-support/render-app';

let server, device, rep, session;

beforeEach(() => {
  server = new FakeServer();
  device = new FakeDevice(server);
  rep = addUser(server);
  session = server.setRecord('sessions', createSession(rep, { clientEmail: 'client@example.com' }));
});

async function findRecords(text) {
  await renderSignedIn(device, addUser(server, { role: 'admin' }), '/erasure');
  fireEvent.changeText(await screen.findByLabelText('Client’s email address'), text);
  await pressButton('Find records');
  await screen.findByText('Meetings');
}

test('erases a pasted address after confirmation', async () => {
  await findRecords('Sample Client <Client@Example.com>');

  await pressButton('Erase…');
  await pressButton('Erase for good');

  expect(await screen.findByText('Done. Erased 1 meeting.')).toBeOnTheScreen();
});

test('withdraws the erase action when the address changes', async () => {
  await findRecords('client@example.com');

  fireEvent.changeText(screen.getByLabelText('Client’s email address'), 'other@example.com');

  expect(await screen.findByRole('button', { name: 'Find records' })).toBeOnTheScreen();
});

test('disables the erase action offline', async () => {
  await findRecords('client@example.com');

  act(() => device.setConnected(false));

  expect(await screen.findByRole('button', { name: 'Erase…', disabled: true })).toBeOnTheScreen();
});

test('offers no follow-up once a rep has erased their meeting', async () => {
  await renderSignedIn(device, rep, `/meetings/${session.id}`);

  await pressButton('More options');
  await pressButton('Erase client data');
  await pressButton('Erase for good');

  await screen.findByText(/^The client’s details, answers and notes were erased/);
  expect(screen.queryByRole('button', { name: 'Send follow-up' })).toBeNull();
});
