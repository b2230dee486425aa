import { LIMITS } from '@deckroam/domain';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { deliverMessage, ensureConversation } from '../../../../test-support/fake-conversations';
import { pressButton, renderSignedIn } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';
import { killApp } from '../../../../test-support/test-app';

let device;
afterEach(() => killApp(device));

function createGroupScenario() {
  const scenario = createRepScenario();
  const { server, manager, rep } = scenario;
  device = scenario.device;
  const { id } = ensureConversation(server, manager, {
    kind: 'group',
    conversationId: `${manager.id}_group`,
    title: 'Tender',
    memberIds: [rep.id],
  });
  const receiveMessage = (fields) =>
    deliverMessage(server, {
      id: `${manager.id}_message`,
      orgId: manager.orgId,
      conversationId: id,
      senderId: manager.id,
      text: '',
      attachmentIds: [],
      attachments: [],
      sentAt: Date.now(),
      sequence: null,
      state: 'sent',
      ...fields,
    });
  const openThread = () => renderSignedIn(device, rep, `/chats/${id}`);
  return { ...scenario, id, receiveMessage, openThread };
}

test('a refused message shows its reason, and Retry sends it', async () => {
  const { server, openThread } = createGroupScenario();
  await openThread();
  device.faults.reject('backend.setRecord messages', 'conversation-not-member', { count: 1 });
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Hello');
  await pressButton('Send');
  await screen.findByText('Not sent. You’re no longer in this conversation.');

  await pressButton('Retry message');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(server.listRecords('messages')).toMatchObject([{ text: 'Hello' }]);
});

test('text over the limit names the limit and cannot be sent', async () => {
  await createGroupScenario().openThread();

  fireEvent.changeText(await screen.findByLabelText('Message'), 'a'.repeat(LIMITS.textLength + 1));

  expect(screen.getByText(/^1 character too long. The limit is/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('an unassigned attachment shows its title and cannot be opened', async () => {
  const { receiveMessage, openThread } = createGroupScenario();
  receiveMessage({
    attachmentIds: ['margins'],
    attachments: [{ kind: 'document', id: 'margins', title: 'Margins' }],
  });

  await openThread();

  expect(await screen.findByLabelText(/^Margins. This document isn’t assigned/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Margins/ })).toBeNull();
});

test('confirming Leave removes the user from the group', async () => {
  const { server, manager, id, openThread } = createGroupScenario();
  await openThread();
  await pressButton(/^Details of Tender/);
  await pressButton('Leave group');

  await pressButton('Leave');

  await waitFor(() =>
    expect(server.getRecord('conversations', id).memberIds).toEqual([manager.id]),
  );
  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test('a message is marked read only once it has loaded', async () => {
  const { server, receiveMessage, openThread } = createGroupScenario();
  receiveMessage({ text: 'Hello' });
  const removeFaults = [
    device.faults.reject('backend.queryRecords messages', 'internal'),
    device.faults.reject('backend.watch messages', 'internal'),
  ];
  await openThread();
  await screen.findByText('The messages haven’t loaded');
  expect(server.listRecords('readMarkers')).toEqual([]);

  await act(async () => removeFaults.forEach((removeFault) => removeFault()));
  await pressButton('Retry');

  await waitFor(() => expect(server.listRecords('readMarkers')).toMatchObject([{ readCount: 1 }]));
});
