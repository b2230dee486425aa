import { screen } from 'expo-router/testing-library';

import { addUser } from '../../../../test-support/builders';
import { pressButton, renderSignedIn } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';

function createScenario() {
  const scenario = createRepScenario();
  const { id } = scenario.publishToRep({ title: 'First' });
  scenario.publishToRep({ title: 'Second' }, id);
  const openHistory = (user = scenario.manager) =>
    renderSignedIn(scenario.device, user, `/presentations/${id}/versions`);
  return { ...scenario, id, openHistory };
}

test('Retry after a lost reply restores once', async () => {
  const { server, device, id, openHistory } = createScenario();
  await openHistory();
  device.faults.loseReply('backend.call restoreVersion', { count: 1 });

  await pressButton('Restore version 1');
  await pressButton('Restore now');
  await pressButton('Retry');

  expect(await screen.findByText('Version 3')).toBeOnTheScreen();
  expect(server.getRecord('presentations', id)).toMatchObject({ version: 3, title: 'First' });
});

test('a manager who is not the owner has no Restore', async () => {
  const { server, openHistory } = createScenario();
  await openHistory(addUser(server, { role: 'manager' }));

  await screen.findByText('Version 1');

  expect(screen.queryByText('Restore')).toBeNull();
});
