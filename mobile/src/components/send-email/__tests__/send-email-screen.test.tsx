import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { Workspace } from '@/lib/workspace';

import { addDocument } from '../../../../test-support/builders';
import { createEmailSend } from '../../../../test-support/email-builders';
import { pressButton, renderSignedIn } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';
import { killApp } from '../../../../test-support/test-app';

let device;
afterEach(() => {
  killApp(device);
  jest.restoreAllMocks();
});

async function openComposer(personalFields = []) {
  const scenario = createRepScenario();
  device = scenario.device;
  const { id } = scenario.publishToRep({ personalFields });
  await renderSignedIn(device, scenario.rep, `/presentations/${id}`);
  await pressButton('Send by email');
  fireEvent.changeText(await screen.findByLabelText('To'), 'Sample Client <Client@example.com>, ');
  return scenario;
}

/** Opens "Email again" for a send to client@example.com with one answer and a company. */
async function openResend() {
  const { server, rep, publishToRep, ...scenario } = createRepScenario();
  device = scenario.device;
  const { id } = publishToRep({
    personalFields: [{ key: 'company', label: 'Company', required: false }],
  });
  const send = createEmailSend(rep, { status: 'sent', itemIds: [id] });
  const items = [{ ...send.items[0], id, values: { company: 'Example Foods' } }];
  server.setRecord('emailSends', { ...send, items });
  await renderSignedIn(device, rep, `/emails/${send.id}`);
  await pressButton('Email again');
  await screen.findByRole('switch', { name: /^Include 1 answer/, checked: true });
}

async function pickContact(buttonName, email) {
  device.pickedContact = { id: '1', name: 'Sample Buyer', company: '', email };
  await pressButton(buttonName);
  await pressButton(/^Phone contacts/);
}

test('a double tap sends one email, and opens the Sent list', async () => {
  const { server } = await openComposer();
  const sendButton = screen.getByRole('button', { name: 'Send' });

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);

  await screen.findByLabelText('Search sent emails');
  await waitFor(() =>
    expect(server.listRecords('emailSends')).toMatchObject([
      { to: 'client@example.com', toName: 'Sample Client', subject: 'Demo Presentation' },
    ]),
  );
});

test('a blank required field blocks sending', async () => {
  const { server } = await openComposer([{ key: 'company', label: 'Company', required: true }]);

  await pressButton('Send');

  expect(await screen.findByText('Enter the company to send this.')).toBeOnTheScreen();
  expect(server.listRecords('emailSends')).toEqual([]);
});

test('asks before losing typed text', async () => {
  await openComposer();

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('the greeting names a chosen contact only while the address is theirs', async () => {
  await openComposer();
  await pickContact(/^Choose a client/, 'Buyer@Example.com');
  await screen.findByDisplayValue(/^Hello Sample Buyer,/);

  fireEvent.changeText(screen.getByLabelText('To'), 'other@example.com');

  expect(await screen.findByDisplayValue(/^Hello,/)).toBeOnTheScreen();
});

test('a contact without an address keeps the typed one', async () => {
  await openComposer();

  await pickContact(/^Choose a client/, '');

  await screen.findByDisplayValue(/^Hello Sample Buyer,/);
  expect(screen.getByLabelText('To')).toHaveDisplayValue(/Client@example.com/);
});

test('typing another address leaves the answers out', async () => {
  await openResend();

  fireEvent.changeText(screen.getByLabelText('To'), 'other@example.com');

  expect(await screen.findByRole('switch', { name: /^Include 1 answer/ })).not.toBeChecked();
});

test('another contact gets nothing of the previous client', async () => {
  await openResend();

  await pickContact('Change client', '');

  await screen.findByText('From your contacts');
  expect(screen.getByRole('switch', { name: /^Include 1 answer/ })).not.toBeChecked();
  expect(screen.queryByDisplayValue(/Example Foods|client@example.com/)).toBeNull();
});

test('warns of HTML5 packages while a manifest downloads', async () => {
  const { server, manager, ...scenario } = createRepScenario();
  device = scenario.device;
  const { id } = addDocument(server, manager);
  jest.spyOn(Workspace.prototype, 'loadManifest').mockReturnValue(new Promise(() => {}));

  await renderSignedIn(device, manager, `/send-email?documentId=${id}`);

  expect(await screen.findByText(/^Any HTML5 package in this/)).toBeOnTheScreen();
});
