import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, renderSignedIn } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';
import { killApp } from '../../../../test-support/test-app';

const COMPANY = { key: 'company', label: 'Company', required: true };
const REQUIRED_MESSAGE = 'Enter the company to start presenting.';

let device;
afterEach(() => killApp(device));

async function openPresentation(personalFields) {
  const scenario = createRepScenario();
  device = scenario.device;
  const { id } = scenario.publishToRep({ personalFields });
  await renderSignedIn(device, scenario.rep, `/presentations/${id}`);
}

async function pickContact(contact) {
  device.pickedContact = contact;
  await pressButton('Personalise');
  await pressButton(/^Choose a client/);
  await pressButton(/^Phone contacts/);
}

test('a blank required field blocks starting from a slide', async () => {
  await openPresentation([COMPANY]);

  await pressButton(/^Start at slide 2/);

  expect(await screen.findByText(REQUIRED_MESSAGE)).toBeOnTheScreen();
  expect(device.isInPresentMode).toBe(false);
});

test('a prepared meeting that lacks a required field reopens with it highlighted', async () => {
  await openPresentation([COMPANY]);
  await pressButton('Personalise');
  fireEvent.changeText(await screen.findByLabelText('Client name'), 'Sample Client');
  await pressButton('Save for later');

  await pressButton('Present');
  await screen.findByText('Who is this meeting with?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sample Client, Needs Company' }).at(-1));

  expect(await screen.findByText(REQUIRED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Client name')).toHaveDisplayValue('Sample Client');
});

test('a phone contact fills in the required company', async () => {
  await openPresentation([COMPANY]);

  await pickContact({ id: '1', name: 'Sample Client', company: 'Example Foods', email: '' });

  await screen.findByText('From your contacts');
  expect(screen.getByLabelText('Company (required)')).toHaveDisplayValue('Example Foods');
});

test('explains a denied contacts permission', async () => {
  await openPresentation([]);

  await pickContact('denied');

  expect(await screen.findByText(/Allow it in Settings, or type the details/)).toBeOnTheScreen();
});

test('asks before losing typed text', async () => {
  await openPresentation([]);
  await pressButton('Personalise');
  fireEvent.changeText(await screen.findByLabelText('Client name'), 'Sample Client');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
