import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { addUser } from '../../../../test-support/builders';
import { AUTHORISATION_URL } from '../../../../test-support/fake-crm-connection';
import { FakeDevice } from '../../../../test-support/fake-device';
import { FakeServer } from '../../../../test-support/fake-server';
import { pressButton, renderSignedIn } from '../../../../test-support/render-app';

let server, device, admin;

beforeEach(() => {
  server = new FakeServer();
  device = new FakeDevice(server);
  admin = addUser(server, { role: 'admin' });
});

test('hides the Salesforce row from a manager', async () => {
  await renderSignedIn(device, addUser(server, { role: 'manager' }), '/settings');

  await screen.findByText('Sign out');

  expect(screen.queryByText('Salesforce')).toBeNull();
});

test('opens no browser while a field is invalid', async () => {
  await renderSignedIn(device, admin, '/salesforce');

  await pressButton('Connect');

  expect(await screen.findByText('Enter the consumer key.')).toBeOnTheScreen();
  expect(device.openedUrls).toEqual([]);
});

test('shows the connection on return from the browser', async () => {
  await renderSignedIn(device, admin, '/salesforce');
  fireEvent.changeText(await screen.findByLabelText('Consumer key'), 'key');
  fireEvent.changeText(screen.getByLabelText('Consumer secret'), 'secret');
  await pressButton('Connect');
  await waitFor(() => expect(device.openedUrls).toEqual([AUTHORISATION_URL]));

  act(() => device.setForeground(false));
  server.updateRecord('organisations', admin.orgId, { crmConnected: true });
  act(() => device.setForeground(true));

  expect(await screen.findByText('integration@example.com')).toBeOnTheScreen();
});
