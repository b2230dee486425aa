import {
  type MessageSeed,
  seedConversation,
  seedTeamConversation,
} from '@deckroam/dev/seed/conversations';
import { LIMITS } from '@deckroam/domain';
import { getCollection } from '@deckroam/functions/store/records';

import { getButton, openTab, setDeviceState, signIn } from '../support/app-driver';
import { captureAfterText, captureScreen } from '../support/capture-screen';
import {
  getMessageField,
  getVisibleText,
  openChat,
  selectPerson,
  sendMessage,
} from '../support/chat-driver';
import { expect, test } from '../support/fixtures';
import { refuseListeners, suspendQueries } from '../support/request-routes';

const GROUP_TITLE = 'Warehouse roof tender for the northern distribution centres';
const LONG_TEXT =
  'The survey is back. The east roof takes 420 panels, but the west one needs new purlins first, so quote them as two phases. Details: https://example.com/surveys/northern-distribution-centre?phase=2.';

test('chats, threads and groups', async ({ page, server, organisation }) => {
  test.slow();
  const { admin, manager, rep, team } = organisation;
  const capture = (name: string) => captureScreen(page, `chat-${name}`);
  const goBack = () => getButton(page, 'Back').click();
  const { id } = await organisation.publishPresentation({ title: 'Price guide', pageCount: 3 });
  const groupId = `${manager.id}_tender`;

  await seedTeamConversation(server, team.id, [
    { sender: rep, daysAgo: 1, minutesAgo: 0, text: 'Are the new prices ready?' },
    {
      sender: manager,
      minutesAgo: 9,
      text: 'The new price guide is live. Slide 2 changed.',
      attachments: [{ kind: 'presentation', id, title: 'Price guide' }],
      isUnread: true,
    },
  ]);
  await seedConversation(
    server,
    manager,
    { kind: 'group', conversationId: groupId, title: GROUP_TITLE, memberIds: [rep.id, admin.id] },
    [
      { sender: admin, minutesAgo: 50, text: LONG_TEXT },
      { sender: rep, minutesAgo: 45, text: 'Thanks. Is this the brief? https://example.com/brief' },
      {
        sender: manager,
        minutesAgo: 40,
        text: '',
        attachments: [{ kind: 'document', id: 'unassigned', title: 'Margins for the board' }],
      },
    ],
  );
  const history: MessageSeed[] = Array.from({ length: 120 }, (_, index) => ({
    sender: index % 3 === 0 ? rep : admin,
    daysAgo: 2,
    minutesAgo: 120 - index,
    text: `Site visit ${index + 1}`,
    isUnread: index >= 90,
  }));
  await seedConversation(server, admin, { kind: 'direct', userId: rep.id }, history);
  await getCollection(server.firestore, 'users').doc(admin.id).update({ active: false });

  await signIn(page, rep.email);
  await getButton(page, /^Price guide,.*Ready offline$/).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Share in chat').click();
  await expect(getButton(page, /^Demo Admin,/)).toBeVisible();
  await capture('share');
  await openChat(page, GROUP_TITLE);
  await expect(getButton(page, 'Remove Price guide')).toBeVisible();
  await getMessageField(page).fill('Here are the prices that I’ll take to the tender meeting.');
  await capture('group-draft');
  await getButton(page, /^Details of/).click();
  await capture('group-details');
  await getButton(page, 'Rename group').click();
  await capture('rename');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
  await getButton(page, 'Leave group').click();
  await capture('leave');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Add people').click();
  await capture('add-people');
  for (let screenCount = 0; screenCount < 4; screenCount += 1) await goBack();

  await openTab(page, 'Messages');
  await capture('list');
  await openChat(page, admin.displayName);
  await capture('deactivated');
  await expect(getVisibleText(page, 'New messages')).toBeInViewport();
  await expect(getButton(page, 'Jump to the newest message')).toBeVisible();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -900);
    await expect(getVisibleText(page, 'Site visit 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await capture('history');
  await getButton(page, 'Jump to the newest message').click();
  await expect(getVisibleText(page, 'Site visit 120').last()).toBeInViewport();
  await goBack();

  await openChat(page, team.name);
  await sendMessage(page, 'Thanks, showing it at 2.');
  await expect(getVisibleText(page, 'Sent')).toBeVisible();
  await capture('sent');
  await setDeviceState(page, { isAirplaneMode: true });
  await sendMessage(page, 'They asked about batteries too.');
  await capture('queued');
  await getMessageField(page).fill('Long text. '.repeat(LIMITS.textLength / 10));
  await capture('too-long');
  await getMessageField(page).fill('');
  await getButton(page, /^Details of/).click();
  await capture('team-details');
  await goBack();
  await goBack();

  await getButton(page, 'New chat').click();
  await selectPerson(page, manager.displayName);
  await capture('new');
  await getButton(page, 'Start chat').click();
  await capture('empty-thread');
  await sendMessage(page, 'Can you join the call?');
  await getCollection(server.firestore, 'users').doc(manager.id).update({ active: false });
  await setDeviceState(page, { isAirplaneMode: false });
  await expect(getButton(page, 'Retry message')).toBeVisible();
  await capture('refused');
  await goBack();
  await capture('list-refused');
  await openChat(page, manager.displayName);
  await getButton(page, 'Delete message').click();
  await capture('delete-refused');
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'Can you join the call?')).toBeHidden();
  await capture('deleted');
  await goBack();
  await page.getByRole('searchbox', { name: 'Search chats' }).fill('zebra');
  await capture('no-results');
});

test('a new group', async ({ page, organisation }) => {
  const { admin, manager, rep } = organisation;
  await signIn(page, admin.email);
  await openTab(page, 'Messages');
  await expect(getVisibleText(page, 'No chats yet')).toBeVisible();
  await captureScreen(page, 'chat-list-empty');
  await getButton(page, 'Start a chat').click();
  await selectPerson(page, manager.displayName);
  await selectPerson(page, rep.displayName);
  await captureScreen(page, 'chat-new-group');
  await getButton(page, 'Create group').click();
  await sendMessage(page, 'Welcome, both.');
  await expect(getVisibleText(page, 'Sent')).toBeVisible();
  await captureScreen(page, 'chat-unnamed-group');
});

test('attaching content and adding people', async ({ page, server, organisation }) => {
  const { admin, manager, rep } = organisation;
  await organisation.publishPresentation({ title: 'Price guide', pageCount: 1 });
  const group = { conversationId: `${manager.id}_bid`, title: 'Bid', memberIds: [rep.id] };
  await seedConversation(server, manager, { kind: 'group', ...group }, []);
  await signIn(page, rep.email);
  await openTab(page, 'Messages');
  await openChat(page, group.title);

  await getButton(page, 'Attach a presentation or document').click();
  await page.getByRole('checkbox', { name: /^Price guide/ }).click();
  await captureScreen(page, 'chat-attach');
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Remove Price guide')).toBeVisible();

  await getButton(page, /^Details of/).click();
  await getButton(page, 'Add people').click();
  await selectPerson(page, admin.displayName);
  await captureScreen(page, 'chat-add-people-selected');
  await getButton(page, 'Add 1 person').click();
  await expect(getButton(page, 'Leave group')).toBeVisible();
  await expect(getVisibleText(page, admin.displayName)).toBeVisible();
  await captureScreen(page, 'chat-people-added');
});

test('a thread that never loaded', async ({ page, server, organisation }) => {
  const { manager, rep } = organisation;
  await seedConversation(server, manager, { kind: 'direct', userId: rep.id }, [
    { sender: manager, minutesAgo: 5, text: 'Call me after the meeting.', isUnread: true },
  ]);
  // The conversation still counts the message, which the phone therefore never caches.
  const messages = getCollection(server.firestore, 'messages').where('senderId', '==', manager.id);
  for (const { ref } of (await messages.get()).docs) await ref.delete();
  await refuseListeners(page, 'messages');
  await signIn(page, rep.email);
  await openTab(page, 'Messages');
  const unreadRow = getButton(page, new RegExp(`^${manager.displayName},.*1 unread`));
  await expect(unreadRow).toBeVisible();
  await setDeviceState(page, { isAirplaneMode: true });

  await unreadRow.click();
  await expect(getVisibleText(page, /^The earlier messages appear/)).toBeVisible();
  await captureScreen(page, 'chat-offline-unloaded');
  await setDeviceState(page, { isAirplaneMode: false });
  await captureAfterText(page, 'The messages haven’t loaded', 'chat-thread-error');
  await getButton(page, 'Back').click();
  await expect(unreadRow).toBeVisible();
});

test('chats that have not loaded', async ({ page, organisation }) => {
  await suspendQueries(page, 'conversations');
  await signIn(page, organisation.rep.email);
  await openTab(page, 'Messages');
  await expect(page.getByLabel('Loading chats')).toBeVisible();
  await captureScreen(page, 'chat-list-loading');
  await setDeviceState(page, { isAirplaneMode: true });
  await expect(getVisibleText(page, 'Your chats appear when you reconnect.')).toBeVisible();
  await captureScreen(page, 'chat-list-offline');
});

test('chats that the server refuses', async ({ page, organisation }) => {
  await refuseListeners(page, 'conversations');
  await signIn(page, organisation.rep.email);
  await openTab(page, 'Messages');
  await captureAfterText(page, 'Your chats haven’t loaded', 'chat-list-error');
});

test('colleagues who have not loaded', async ({ page, organisation }) => {
  const failQueries = await suspendQueries(page, 'users');
  await signIn(page, organisation.rep.email);
  await openTab(page, 'Messages');
  await getButton(page, 'New chat').click();
  await expect(page.getByLabel('Loading people')).toBeVisible();
  await captureScreen(page, 'chat-people-loading');
  failQueries();
  await captureAfterText(page, 'Your colleagues haven’t loaded', 'chat-people-error');
});
