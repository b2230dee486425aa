import { appendMessage, getDirectConversationId } from '@deckroam/domain';

import { createScenario, runBackgroundWork } from '@/lib/__tests__/fixtures';
import type { Chat } from '@/lib/chat/chat';
import { listConversationRows } from '@/lib/chat/conversation-rows';
import { mergeMessages } from '@/lib/chat/thread-messages';

import { ensureConversation } from '../../../../test-support/fake-conversations';

export function sendText(chat: Chat, conversationId: string, text: string) {
  chat.drafts.update(conversationId, { text }).catch(() => {});
  return chat.sendMessage(conversationId);
}

export function listMessages(chat: Chat, conversationId: string) {
  const { history } = chat.threads.getThread(conversationId).store.getState();
  return mergeMessages(history, chat.outbox.listMessages(conversationId));
}

/** Returns `<text>: <status>` for each message of the thread. */
export function listStatuses(chat: Chat, conversationId: string) {
  return listMessages(chat, conversationId).map(({ text, status }) => `${text}: ${status}`);
}

export function listSequences(chat: Chat, conversationId: string) {
  return listMessages(chat, conversationId).map(({ sequence }) => sequence);
}

export function createRange(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Signs a rep in, who shares a group of `messageCount` unread messages with a manager. */
export async function signInToGroup(messageCount = 0) {
  const scenario = createScenario();
  const { server, rep, manager } = scenario;

  function addGroup(name: string) {
    const conversationId = `${manager.id}_${name}`;
    const memberIds = [rep.id];
    ensureConversation(server, manager, { kind: 'group', conversationId, title: name, memberIds });
    return conversationId;
  }

  const groupId = addGroup('group');

  /** Adds the manager's messages, and then counts them with one write. */
  function receiveMessages(count: number, conversationId = groupId) {
    let conversation = server.requireRecord('conversations', conversationId);
    for (const sequence of createRange(
      conversation.messageCount + 1,
      conversation.messageCount + count,
    )) {
      const message = server.setRecord('messages', {
        id: `${conversationId}-${sequence}`,
        orgId: manager.orgId,
        conversationId,
        senderId: manager.id,
        text: `Message ${sequence}`,
        attachmentIds: [],
        attachments: [],
        sentAt: Date.now(),
        sequence,
        state: 'sent',
      });
      conversation = appendMessage(conversation, message);
    }
    server.setRecord('conversations', conversation);
  }

  receiveMessages(messageCount);
  const app = await scenario.signIn();
  return {
    ...scenario,
    ...app,
    chat: app.workspace.chat,
    groupId,
    directId: getDirectConversationId(rep.id, manager.id),
    addGroup,
    receiveMessages,
    restartChat: async () => (await scenario.restart()).workspace.chat,
    listServerTexts: () => server.listRecords('messages').map(({ text }) => text),
    setGroupMembers: (memberIds: string[]) =>
      server.updateRecord('conversations', groupId, { memberIds }),
    listRows: (chat = app.workspace.chat) =>
      listConversationRows({
        userId: rep.id,
        list: chat.conversations.state.get(),
        readState: chat.markers.state.get(),
        outgoing: chat.outbox.store.getState(),
        drafts: chat.drafts.store.getState(),
      }),
    async setConnected(isConnected: boolean) {
      scenario.device.setConnected(isConnected);
      await runBackgroundWork();
    },
  };
}
