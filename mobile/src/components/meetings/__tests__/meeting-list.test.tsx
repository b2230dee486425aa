import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, renderSignedIn } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';
import { createSession } from '../../../../test-support/report-builders';
import { killApp } from '../../../../test-support/test-app';

/** One more than a page. */
const SESSION_COUNT = 51;

let device;
afterEach(() => killApp(device));

/** Only the oldest meeting, which is not on the first page, is with "Café Example". */
async function searchForOldestMeeting() {
  const { server, rep, ...scenario } = createRepScenario();
  device = scenario.device;
  for (let index = 0; index < SESSION_COUNT; index++) {
    const session = createSession(rep, {
      clientCompany: index === 0 ? 'Café Example' : 'Example Foods',
      startedAt: index,
      endedAt: index,
    });
    server.setRecord('sessions', session);
  }
  await renderSignedIn(device, rep, '/?segment=meetings');
  fireEvent.changeText(await screen.findByLabelText('Search by client'), 'CAFE');
}

test('a search says that older meetings are not loaded, and loads them on request', async () => {
  await searchForOldestMeeting();
  await screen.findByText('Older meetings aren’t loaded, so they weren’t searched.');

  await pressButton('Load older meetings');

  expect(await screen.findByRole('button', { name: /^Café Example.*Synced$/ })).toBeOnTheScreen();
});

test('explains why older meetings cannot be loaded offline', async () => {
  await searchForOldestMeeting();
  device.setConnected(false);

  await pressButton('Load older meetings');

  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
});
