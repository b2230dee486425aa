import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, renderSignedIn } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';
import { createSession } from '../../../../test-support/report-builders';
import { killApp } from '../../../../test-support/test-app';

let server, manager, rep, device;

beforeEach(() => {
  ({ server, manager, rep, device } = createRepScenario());
  const captures = [{ key: 'Budget', value: '7500', at: Date.now() }];
  server.setRecord('sessions', createSession(rep, { captures }));
  server.setRecord('sessions', createSession(manager, { outcome: 'negative' }));
});

afterEach(() => killApp(device));

// BarChart's 500 ms label animation outlives the chart, and throws after the environment's teardown.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 1_000)));

test('hides the previous figures while those of a new filter load', async () => {
  await renderSignedIn(device, manager, '/reports');
  await screen.findByLabelText(/^Meetings: 2,/);
  device.faults.hang('backend.call getReport');

  await pressButton('Rep: All reps');
  fireEvent.press((await screen.findAllByRole('radio', { checked: false }))[0]);

  expect(await screen.findByLabelText('Loading the report')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Meetings: 2,/)).toBeNull();
});

test('shows no open rate when nothing was sent', async () => {
  await renderSignedIn(device, rep, '/reports');

  expect(await screen.findByLabelText('Open rate: No emails yet')).toBeOnTheScreen();
});

test('opens the values of an answer', async () => {
  await renderSignedIn(device, rep, '/reports');

  await pressButton('Budget, 1');

  expect(await screen.findByLabelText('7500: 1 meeting')).toBeOnTheScreen();
});
