import { act, fireEvent, screen } from 'expo-router/testing-library';

import { REQUEST_TIMEOUT_MS } from '@/lib/async/with-timeout';

import { addUser } from '../../../../test-support/builders';
import { FakeDevice } from '../../../../test-support/fake-device';
import { FakeServer, SIGN_IN_CODE } from '../../../../test-support/fake-server';
import { pressButton, renderApp, renderSignedIn } from '../../../../test-support/render-app';

function createPhone() {
  const server = new FakeServer();
  return { device: new FakeDevice(server), rep: addUser(server, { email: 'rep@example.com' }) };
}

async function submitEmail(email) {
  fireEvent.changeText(await screen.findByLabelText('Work email'), email);
  await pressButton('Email me a code');
}

test('signs in once the last digit is entered', async () => {
  renderApp(createPhone().device.startProcess());
  await submitEmail('Rep@Example.com ');

  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), SIGN_IN_CODE);

  expect(await screen.findByText('No presentations assigned yet')).toBeOnTheScreen();
});

test('tells a deactivated user why they cannot continue after entering their code', async () => {
  const { device, rep } = createPhone();
  device.server.updateRecord('users', rep.id, { active: false, deactivatedAt: Date.now() });
  renderApp(device.startProcess());
  await submitEmail(rep.email);

  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), SIGN_IN_CODE);

  expect(await screen.findByText(/Your account has been deactivated/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('shows an invalid address beside the field', async () => {
  renderApp(createPhone().device.startProcess());

  await submitEmail('rep');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

test('offers Retry when the backend does not answer in time', async () => {
  const services = createPhone().device.startProcess();
  services.backend.call = () => new Promise(() => {});
  renderApp(services);
  await screen.findByLabelText('Work email');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await submitEmail('rep@example.com');

  await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));
  jest.useRealTimers();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('shows no content until the device lock is passed', async () => {
  const { device, rep } = createPhone();
  device.isUnlockAccepted = false;

  await renderSignedIn(device, rep);

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('explains why a phone with no passcode must sign in again', async () => {
  const { device, rep } = createPhone();
  device.isLockEnrolled = false;

  await renderSignedIn(device, rep);

  expect(await screen.findByText(/This phone has no passcode/)).toBeOnTheScreen();
});

test('returns to sign-in after signing out', async () => {
  const { device, rep } = createPhone();
  await renderSignedIn(device, rep, '/settings');
  await pressButton('Sign out');

  fireEvent.press((await screen.findAllByRole('button', { name: 'Sign out' })).at(-1));

  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});
