import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addUser } from '../../../../test-support/builders';
import { FakeDevice } from '../../../../test-support/fake-device';
import { FakeServer } from '../../../../test-support/fake-server';
import { pressButton, renderSignedIn } from '../../../../test-support/render-app';

let server, device, admin;

beforeEach(() => {
  server = new FakeServer();
  device = new FakeDevice(server);
  admin = addUser(server, { role: 'admin' });
});

test('refuses a manager who opens a link', async () => {
  await renderSignedIn(device, addUser(server, { role: 'manager' }), '/audit-log');

  expect(await screen.findByText('For administrators only')).toBeOnTheScreen();
});

test('closes the screen when the administrator is demoted', async () => {
  await renderSignedIn(device, admin, '/people');
  await screen.findByText('Invite people');

  act(() => void server.updateRecord('users', admin.id, { role: 'rep' }));

  expect(await screen.findByText('For administrators only')).toBeOnTheScreen();
});

test('keeps an invalid entry editable after inviting the others', async () => {
  await renderSignedIn(device, admin, '/people/invite');
  fireEvent.changeText(await screen.findByLabelText('Email addresses'), 'a@example.com; b.example');

  await pressButton('Invite 1 person');
  await pressButton('Edit the 1 not invited');

  expect(await screen.findByLabelText('Email addresses')).toHaveDisplayValue('b.example');
});

test('explains why the only administrator cannot be deactivated', async () => {
  await renderSignedIn(device, admin, `/people/${admin.id}`);

  await screen.findAllByText(/^The only administrator/);

  expect(screen.queryByRole('button', { name: /^Deactivate/ })).toBeNull();
});
