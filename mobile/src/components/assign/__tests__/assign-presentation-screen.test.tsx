import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { addTeam, addUser } from '../../../../test-support/builders';
import { pressButton, renderSignedIn } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';

/** A presentation assigned to one rep, and a team "North" of one other rep. */
function createScenario() {
  const { server, manager, rep, device, publishToRep } = createRepScenario();
  const team = addTeam(server, 'North');
  addUser(server, { displayName: 'Demo Member', teamIds: [team.id] });
  const { id } = publishToRep();
  const openAssign = (user = manager) =>
    renderSignedIn(device, user, `/presentations/${id}/assign`);
  return { server, rep, device, team, id, openAssign };
}

async function checkNorthTeam() {
  fireEvent.press(await screen.findByRole('checkbox', { name: 'North, 1 person' }));
}

test('a manager who is not the owner saves an assignment and goes back', async () => {
  const { server, rep, team, id, openAssign } = createScenario();
  await openAssign(addUser(server, { role: 'manager' }));

  await checkNorthTeam();
  await pressButton('Save');

  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(server.getRecord('presentations', id)).toMatchObject({
    assignedTeamIds: [team.id],
    assignedUserIds: [rep.id],
  });
});

test('shows the members of a checked team as included', async () => {
  await createScenario().openAssign();

  await checkNorthTeam();

  expect(screen.getByRole('checkbox', { name: 'Demo Member, Included in North' })).toBeChecked();
  expect(screen.getByText('Reaches 2 people')).toBeOnTheScreen();
});

test('finds one of 5,000 people', async () => {
  const { server, openAssign } = createScenario();
  for (let index = 0; index < 5000; index += 1) addUser(server, { id: `rep-${index}` });
  await openAssign();

  const searchField = await screen.findByLabelText('Search teams and people');
  fireEvent.changeText(searchField, 'rep-4999@');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Demo User, rep-4999@example.com');
});

test('leaves unsaved changes only after confirmation', async () => {
  await createScenario().openAssign();
  await checkNorthTeam();

  await pressButton('Back');
  await pressButton('Leave');

  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('keeps the selection for Retry when saving fails', async () => {
  const { server, device, team, id, openAssign } = createScenario();
  await openAssign();
  device.faults.reject('backend.call assignPresentation', 'unavailable', { count: 1 });

  await checkNorthTeam();
  await pressButton('Save');
  await pressButton('Retry');

  await waitFor(() =>
    expect(server.getRecord('presentations', id)?.assignedTeamIds).toEqual([team.id]),
  );
});

test('offers Retry when the teams do not load', async () => {
  const { device, openAssign } = createScenario();
  const removeFault = device.faults.reject('backend.queryRecords teams', 'unavailable');
  await openAssign();
  await screen.findByText('Teams and people didn’t load');

  removeFault();
  await pressButton('Retry');

  expect(await screen.findByText('North')).toBeOnTheScreen();
});

test('disables Save offline', async () => {
  const { device, openAssign } = createScenario();
  await openAssign();
  await checkNorthTeam();

  await act(async () => device.setConnected(false));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('refuses a rep', async () => {
  const { rep, openAssign } = createScenario();

  await openAssign(rep);

  expect(await screen.findByText('Only managers can assign')).toBeOnTheScreen();
});
