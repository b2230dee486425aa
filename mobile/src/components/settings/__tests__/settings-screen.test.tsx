import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { LOCK_TIMEOUT_MS } from '@/lib/account/lock-timeout';

import { addUser } from '../../../../test-support/builders';
import { FakeDevice } from '../../../../test-support/fake-device';
import { FakeServer } from '../../../../test-support/fake-server';
import { pressButton, renderApp, renderSignedIn } from '../../../../test-support/render-app';

async function openScreen(url, role = 'rep') {
  const server = new FakeServer();
  const device = new FakeDevice(server);
  const user = addUser(server, { role });
  const { unmount } = await renderSignedIn(device, user, url);
  return { server, device, user, unmount };
}

async function typeName() {
  const app = await openScreen('/account');
  await pressButton(/^Name,/);
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'New Name');
  return app;
}

async function returnAfterLockTimeout(device) {
  device.isUnlockAccepted = false;
  await act(async () => device.setForeground(false));
  device.clockOffsetMs += LOCK_TIMEOUT_MS;
  await act(async () => device.setForeground(true));
}

test('saves a new name', async () => {
  const { server, user } = await typeName();

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Name, New Name' })).toBeOnTheScreen();
  expect(server.getRecord('users', user.id).displayName).toBe('New Name');
});

test('hides an open sheet behind the lock, and keeps its text', async () => {
  const { device } = await typeName();

  await returnAfterLockTimeout(device);
  expect(screen.queryByLabelText('Full name')).toBeNull();
  device.isUnlockAccepted = true;
  fireEvent.press(screen.getAllByRole('button', { name: 'Unlock' })[0]);

  expect(await screen.findByDisplayValue('New Name')).toBeOnTheScreen();
});

test('does not prompt again when the prompt makes the app inactive', async () => {
  const { device } = await typeName();
  device.unlockPromptCount = 0;
  await returnAfterLockTimeout(device);

  await act(async () => device.activity.setState({ isActive: false }));
  await act(async () => device.activity.setState({ isActive: true }));

  expect(device.unlockPromptCount).toBe(1);
});

test('hides the content while the app is inactive', async () => {
  const { device } = await openScreen('/account');
  await screen.findByText('Organisation');

  await act(async () => device.activity.setState({ isActive: false }));

  expect(screen.queryByText('Organisation')).toBeNull();
});

test('applies the stored appearance at the next launch', async () => {
  const { device, unmount } = await openScreen('/settings');
  await pressButton('Appearance, System');
  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
  await waitFor(() => expect(device.keyValueEntries.get('appearance')).toContain('dark'));
  unmount();
  device.appearance = 'system';

  renderApp(device.startProcess(), '/settings');

  await screen.findByRole('button', { name: 'Appearance, Dark' });
  expect(device.appearance).toBe('dark');
});

test('tells the last administrator why the account cannot be deleted', async () => {
  await openScreen('/delete-account', 'admin');
  await pressButton('Delete my account');

  await pressButton('Delete for good');

  expect(await screen.findByText(/needs an active administrator/)).toBeOnTheScreen();
});
