import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { pressButton, renderApp, renderSignedIn } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';

jest.mock('@/components/settings/downloads-screen', () => ({
  DownloadsScreen() {
    throw new Error('injected render error in DownloadsScreen');
  },
}));

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

test('returns to Presentations from a screen that always throws', async () => {
  const { device, rep } = createRepScenario();
  await renderSignedIn(device, rep, '/settings');
  await pressButton(/^Downloads/);

  await pressButton('Retry');

  expect(await screen.findByText('No presentations assigned yet')).toBeOnTheScreen();
});

test('returns to Presentations when the launch link opens a screen that always throws', async () => {
  const { device, rep } = createRepScenario();
  await renderSignedIn(device, rep, '/downloads');

  await pressButton('Retry');

  expect(await screen.findByText('No presentations assigned yet')).toBeOnTheScreen();
});

test('resumes a meeting that a render error interrupted', async () => {
  const { device, rep, publishToRep } = createRepScenario();
  await renderSignedIn(device, rep, `/presentations/${publishToRep().id}`);
  await pressButton('Present');
  await screen.findByRole('slider', { name: 'Slides' });
  act(() => router.push('/downloads'));

  await pressButton('Retry');
  await pressButton('Resume');

  expect(await screen.findByRole('slider', { name: 'Slides' })).toBeOnTheScreen();
});

test('reads the stored account again after a storage error', async () => {
  const { device } = createRepScenario();
  device.faults.reject('keyValueStore.getItem account', 'internal', { count: 1 });
  renderApp(device.startProcess());

  await pressButton('Retry');

  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});
