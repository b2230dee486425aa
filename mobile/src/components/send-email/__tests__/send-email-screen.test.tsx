import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { pressButton, renderSignedIn } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';
import { killApp } from '../../../../test-support/test-app';

let device;
afterEach(() => killApp(device));

async function openComposer(personalFields = []) {
  const scenario = createRepScenario();
  device = scenario.device;
  const { id } = scenario.publishToRep({ personalFields });
  await renderSignedIn(device, scenario.rep, `/presentations/${id}`);
  await pressButton('Send by email');
  fireEvent.changeText(await screen.findByLabelText('To'), 'Sample Client <Client@example.com>, ');
  return scenario;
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
  device.pickedContact = { id: '1', name: 'Sample Buyer', company: '', email: 'Buyer@Example.com' };
  await pressButton(/^Choose a client/);
  await pressButton(/^Phone contacts/);
  await screen.findByDisplayValue(/^Hello Sample Buyer,/);

  fireEvent.changeText(screen.getByLabelText('To'), 'other@example.com');

  expect(await screen.findByDisplayValue(/^Hello,/)).toBeOnTheScreen();
});
