import { screen, waitFor } from 'expo-router/testing-library';

import { pressButton, renderSignedIn } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';

async function openSheetWithRefusedMeeting() {
  const { server, device, rep, publishToRep } = createRepScenario();
  await renderSignedIn(device, rep, `/presentations/${publishToRep().id}`);
  const removeFault = device.faults.reject('backend.setRecord sessions', 'permission-denied');
  for (const label of ['Present', 'End', 'Continue', 'Save meeting']) await pressButton(label);
  await screen.findByText('Meeting summary');
  await pressButton('Back');
  await pressButton(/^Sync status: 1 failed/);
  return { server, removeFault };
}

test('shows why an item was refused', async () => {
  await openSheetWithRefusedMeeting();

  expect(await screen.findByText(/You don’t have permission/)).toBeOnTheScreen();
});

test('sends a refused item after Retry', async () => {
  const { server, removeFault } = await openSheetWithRefusedMeeting();
  removeFault();

  await pressButton(/^Retry Meeting/);

  await waitFor(() => expect(server.listRecords('sessions')).toHaveLength(1));
});

test('discards an item only after confirmation', async () => {
  await openSheetWithRefusedMeeting();

  await pressButton(/^Discard Meeting/);
  expect(screen.getByText('Meeting: Demo Presentation')).toBeOnTheScreen();
  await pressButton('Discard for good');

  expect(await screen.findByText('All your work is synced')).toBeOnTheScreen();
});
