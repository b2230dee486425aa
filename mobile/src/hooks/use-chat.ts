import type { Attachment, Conversation } from '@deckroam/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { logFailure } from '@/lib/async/log-failure';
import { listConversationRows } from '@/lib/chat/conversation-rows';
import { EMPTY_DRAFT, isSendable } from '@/lib/chat/message-drafts';
import { countUnreadMessages } from '@/lib/chat/read-markers';
import { findFirstUnreadId, mergeMessages, type UnreadRange } from '@/lib/chat/thread-messages';
import { isAppVisible } from '@/lib/user-context';

import { useStoreWhileFocused } from './use-store-while-focused';
import { useIsConnected, useUser, useWorkspace } from './use-workspace';

export function useConversations() {
  const { conversations, markers, outbox, drafts } = useWorkspace().chat;
  const list = useStore(conversations.state.store);
  const { errorCode } = useStore(conversations.watcher.store);
  const { isLoadingMore } = useStore(conversations.paging);
  const isConnected = useIsConnected();
  const rows = listConversationRows({
    userId: useUser().id,
    list,
    readState: useStore(markers.state.store),
    outgoing: useStoreWhileFocused(outbox.store),
    drafts: useStoreWhileFocused(drafts.store),
  });
  return {
    rows,
    /** True until this phone has read the list once. */
    isPending: list.synced === null,
    /** Why the listener was refused, or null. Being offline is not an error. */
    errorCode,
    retry: () => conversations.watcher.restart(),
    hasMore: list.hasMore,
    isLoadingMore: isLoadingMore && isConnected && errorCode === null,
    loadMore: () => conversations.loadMore(),
  };
}

export function useUnreadMessageCount(): number {
  const { conversations, markers } = useWorkspace().chat;
  const userId = useUser().id;
  const readState = useStore(markers.state.store);
  return useStore(conversations.state.store, ({ synced }) =>
    (synced ?? []).reduce((sum, item) => sum + countUnreadMessages(item, userId, readState), 0),
  );
}

function useSyncedConversation(conversationId: string): Conversation | undefined {
  return useStore(useWorkspace().chat.conversations.state.store, ({ synced }) =>
    synced?.find(({ id }) => id === conversationId),
  );
}

/**
 * `local` exists only on this phone so far. `removed` means that the user is not a member, and has
 * a conversation only while it holds unsent messages. `pending` waits for the server's list.
 */
export type ConversationStatus = 'synced' | 'local' | 'removed' | 'pending';

export function useConversation(conversationId: string): {
  conversation: Conversation | undefined;
  status: ConversationStatus;
} {
  const { conversations } = useWorkspace().chat;
  const list = useStore(conversations.state.store);
  const synced = useSyncedConversation(conversationId);
  useEffect(
    () => conversations.loadMoreToFind(conversationId),
    [conversations, conversationId, list],
  );

  if (synced) return { conversation: synced, status: 'synced' };
  const local = list.local.find(({ conversation }) => conversation.id === conversationId);
  if (local?.ensureInput) return { conversation: local.conversation, status: 'local' };
  const isListComplete = list.synced !== null && !list.hasMore;
  return { conversation: local?.conversation, status: isListComplete ? 'removed' : 'pending' };
}

/**
 * Marks the conversation read while the screen is focused and `lastSequence`, the last loaded
 * message, is its newest. Returns what was unread at first.
 */
function useReadMarker(
  conversation: Conversation | undefined,
  lastSequence: number,
): UnreadRange | null {
  const { chat, context } = useWorkspace();
  const userId = useUser().id;
  const isVisible = useStore(context.lifecycle, isAppVisible);
  const [unreadRange, setUnreadRange] = useState<UnreadRange | null>(null);
  if (conversation && !unreadRange) {
    const unreadCount = countUnreadMessages(conversation, userId, chat.markers.state.get());
    setUnreadRange({ unreadCount, messageCount: conversation.messageCount });
  }
  useFocusEffect(
    useCallback(() => {
      if (!conversation || !isVisible || lastSequence < conversation.messageCount) return;
      chat.markers.markRead(conversation).catch(logFailure);
    }, [chat, conversation, isVisible, lastSequence]),
  );
  return unreadRange;
}

/** Keeps the thread live, and marks it read, while the screen is focused. */
export function useThread(conversationId: string) {
  const { threads, outbox } = useWorkspace().chat;
  const userId = useUser().id;
  const conversation = useSyncedConversation(conversationId);
  const isSynced = conversation !== undefined;
  const thread = threads.getThread(conversationId);
  const state = useStore(thread.store);
  const { errorCode } = useStore(thread.watcher.store);
  const outgoing = useStore(outbox.store);
  const unreadRange = useReadMarker(conversation, state.history.at(-1)?.sequence ?? 0);

  useFocusEffect(
    useCallback(() => (isSynced ? thread.watcher.watch() : undefined), [thread, isSynced]),
  );
  useEffect(() => () => thread.releaseOlderPages(), [thread]);

  const history = useMemo(() => (isSynced ? state.history : []), [isSynced, state.history]);
  const messages = useMemo(
    () =>
      mergeMessages(
        history,
        outgoing.filter((message) => message.conversationId === conversationId),
      ),
    [history, outgoing, conversationId],
  );
  return {
    /** Oldest first. */
    messages,
    /** The first message that was unread when the screen opened, once it is loaded. */
    firstUnreadId: unreadRange && findFirstUnreadId(history, userId, unreadRange),
    /** True while the conversation has messages and none is loaded. */
    isPending: messages.length === 0 && (conversation?.messageCount ?? 0) > 0,
    /** False for the moment that it takes to read the stored history. */
    isRestored: state.isRestored,
    /** Why the listener was refused, or null. Being offline is not an error. */
    errorCode,
    retry: () => thread.watcher.restart(),
    hasOlder: (history[0]?.sequence ?? 1) > 1,
    isLoadingOlder: state.isLoadingOlder,
    olderErrorCode: state.olderErrorCode,
    loadOlder: () => void thread.loadOlderPage(),
  };
}

/** The composer's content, which `chat.sendMessage(conversationId)` sends and clears. */
export function useMessageDraft(conversationId: string) {
  const { drafts } = useWorkspace().chat;
  const draft = useStore(drafts.store, (state) => state.get(conversationId) ?? EMPTY_DRAFT);
  return {
    text: draft.text,
    attachments: draft.attachments,
    canSend: isSendable(draft),
    setText: (text: string) => void drafts.update(conversationId, { text }).catch(logFailure),
    setAttachments: (attachments: Attachment[]) =>
      void drafts.update(conversationId, { attachments }).catch(logFailure),
  };
}
