import { act, screen } from 'expo-router/testing-library';

import { pressButton, renderApp, renderSignedIn } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';

afterEach(() => jest.restoreAllMocks());

test('keeps the slides on screen when a link arrives during a meeting', async () => {
  const addEventListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  const { device, rep, publishToRep } = createRepScenario();
  await renderSignedIn(device, rep, `/presentations/${publishToRep().id}`);
  await pressButton('Present');
  await screen.findByRole('slider', { name: 'Slides' });

  const [, handleLink] = addEventListener.mock.lastCall;
  await act(() => handleLink({ url: 'deckroam://settings' }));

  expect(screen).toHavePathname('/present');
});

test('shows sign-in when a link launches the app while signed out', async () => {
  const { device } = createRepScenario();

  renderApp(device.startProcess(), '/salesforce');

  expect(await screen.findByRole('button', { name: /email/i })).toBeOnTheScreen();
  expect(screen).toHavePathname('/sign-in');
});
