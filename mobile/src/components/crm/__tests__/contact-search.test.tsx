import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { connectCrm } from '../../../../test-support/crm-builders';
import { pressButton, renderSignedIn } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';
import { killApp } from '../../../../test-support/test-app';

const SEARCH_OPERATION = 'backend.call searchCrmContacts';

let device;
afterEach(() => killApp(device));

async function openPersonalise() {
  const { server, rep, publishToRep, ...scenario } = createRepScenario();
  device = scenario.device;
  connectCrm(server);
  await renderSignedIn(device, rep, `/presentations/${publishToRep().id}/personalise`);
}

async function openSearch() {
  await openPersonalise();
  await pressButton(/^Choose a client/);
  await pressButton(/^Salesforce contacts/);
  await screen.findByLabelText('Name, company or email');
}

function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText('Name, company or email'), text);
}

test('a late response to an earlier search does not replace the newer one', async () => {
  await openSearch();
  const releaseReply = device.faults.delayReply(SEARCH_OPERATION, { count: 1 });
  typeQuery('Buyer');
  await waitFor(() => expect(device.faults.countOperations(SEARCH_OPERATION)).toBe(1));
  typeQuery("O'Brien");
  await screen.findByText("Demo O'Brien");

  await act(async () => releaseReply());

  expect(screen.getByText("Demo O'Brien")).toBeOnTheScreen();
  expect(screen.queryByText('Sample Buyer')).toBeNull();
});

test('a failed search gives the reason, and Retry', async () => {
  await openSearch();
  device.faults.reject(SEARCH_OPERATION, 'crm-limit-reached', { count: 1 });
  typeQuery('Buyer');
  await screen.findByText(/reached its Salesforce limit/);

  await pressButton('Retry');

  expect(await screen.findByText('Sample Buyer')).toBeOnTheScreen();
});

test.each([
  ['Client name', 'Someone Else'],
  ['Email', 'other@example.com'],
])('changing the field %s drops the chosen contact', async (label, text) => {
  await openSearch();
  typeQuery('Buyer');
  await pressButton(/^Sample Buyer/);
  await screen.findByText('From Salesforce');

  fireEvent.changeText(screen.getByLabelText(label), text);

  await waitFor(() => expect(screen.queryByText('From Salesforce')).toBeNull());
});

test('a failed email match gives the reason, and Retry', async () => {
  await openPersonalise();
  device.faults.reject('backend.call findCrmContactsByEmail', 'crm-limit-reached', { count: 1 });
  fireEvent.changeText(await screen.findByLabelText('Email'), 'buyer@example.com');
  await screen.findByText(/reached its Salesforce limit/);

  await pressButton('Retry');

  expect(await screen.findByText('This email matches a Salesforce contact')).toBeOnTheScreen();
});
