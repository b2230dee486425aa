import { DAY_MS } from '@deckroam/domain';
import { act, screen } from 'expo-router/testing-library';

import { createEmailActivity, createEmailSend } from '../../../../test-support/email-builders';
import { pressButton, renderSignedIn } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';
import { killApp } from '../../../../test-support/test-app';

let device;
afterEach(() => killApp(device));

async function openSentList() {
  const { server, rep, ...scenario } = createRepScenario();
  device = scenario.device;
  const fields = { status: 'sent', sentAt: Date.now(), linkExpiresAt: Date.now() + DAY_MS };
  const send = server.setRecord('emailSends', createEmailSend(rep, fields));
  await renderSignedIn(device, rep, '/messages?segment=emails');
  await screen.findByRole('button', { name: /Your proposal, .*, Sent$/ });
  return { server, send };
}

test('shows a changed answer as it arrives, with markup as text', async () => {
  const { server, send } = await openSentList();
  await pressButton(/Your proposal/);
  const answers = [{ itemIndex: 0, key: 'budget', value: '<b>7500</b>', at: Date.now() }];

  await act(async () =>
    server.setRecord('emailActivities', createEmailActivity(send, { answers })),
  );

  expect(await screen.findByLabelText('budget: from 5000 to <b>7500</b>')).toBeOnTheScreen();
});

test('a bounce marks the tab and leads to the mail server’s reason', async () => {
  const { server, send } = await openSentList();
  const bounce = { status: 'bounced', errorCode: 'email-bounced', errorDetail: '550 No such user' };

  await act(async () => server.updateRecord('emailSends', send.id, bounce));
  await screen.findByRole('tab', { name: 'Messages, 1 new' });
  await pressButton(/Your proposal, .*, Bounced/);

  expect(await screen.findByText('550 No such user')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit and resend' })).toBeOnTheScreen();
});

test('a failure shows a toast on another tab', async () => {
  const { server, rep, ...scenario } = createRepScenario();
  device = scenario.device;
  const send = server.setRecord('emailSends', createEmailSend(rep));
  await renderSignedIn(device, rep, '/settings');
  await screen.findByRole('tab', { name: 'Messages' });

  await act(async () => server.updateRecord('emailSends', send.id, { status: 'failed' }));

  expect(await screen.findByText(/client@example.com needs attention/)).toBeOnTheScreen();
});

test('blocks revocation offline, with the reason', async () => {
  await openSentList();
  await pressButton(/Your proposal/);
  await act(async () => device.setConnected(false));

  await pressButton('More options');

  const action = await screen.findByRole('button', { name: 'Revoke link', disabled: true });
  expect(action).toHaveTextContent(/Needs a connection/);
});
