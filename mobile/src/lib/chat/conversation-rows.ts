import { type Conversation, getMessagePreview } from '@deckroam/domain';

import type { ConversationListState } from './conversation-list';
import { isSendable, type MessageDraft } from './message-drafts';
import type { ChatMessage } from './outbox';
import { countUnreadMessages, type ReadState } from './read-markers';

export interface MessagePreview extends Pick<
  ChatMessage,
  'id' | 'senderId' | 'sentAt' | 'status' | 'errorCode'
> {
  preview: string;
}

export interface ConversationRow {
  conversation: Conversation;
  unreadCount: number;
  /** The last message of the thread, which can be queued or failed. */
  newestMessage: MessagePreview | null;
  draft: MessageDraft | null;
}

interface RowSources {
  userId: string;
  list: ConversationListState;
  readState: ReadState;
  outgoing: ChatMessage[];
  drafts: ReadonlyMap<string, MessageDraft>;
}

function getNewestMessage(
  { id, lastMessage, lastMessageAt }: Conversation,
  outgoing: ChatMessage[],
): MessagePreview | null {
  const message = outgoing.filter(({ conversationId }) => conversationId === id).at(-1);
  if (message && message.id !== lastMessage?.id) {
    return { ...message, preview: getMessagePreview(message) };
  }
  return lastMessage && { ...lastMessage, sentAt: lastMessageAt, status: 'sent', errorCode: null };
}

function getActivityTime({ conversation, newestMessage }: ConversationRow): number {
  return Math.max(conversation.lastMessageAt, newestMessage?.sentAt ?? 0);
}

/** Most recently active first. An empty local conversation is listed only if it is a new group. */
export function listConversationRows(sources: RowSources): ConversationRow[] {
  const { userId, list, readState, outgoing, drafts } = sources;
  const createRow = (conversation: Conversation): ConversationRow => {
    const draft = drafts.get(conversation.id);
    return {
      conversation,
      unreadCount: countUnreadMessages(conversation, userId, readState),
      newestMessage: getNewestMessage(conversation, outgoing),
      draft: draft && isSendable(draft) ? draft : null,
    };
  };
  const localRows = list.local.flatMap(({ conversation, ensureInput }) => {
    const row = createRow(conversation);
    return row.newestMessage || row.draft || ensureInput?.kind === 'group' ? row : [];
  });
  return [...localRows, ...(list.synced ?? []).map(createRow)].sort(
    (first, second) => getActivityTime(second) - getActivityTime(first),
  );
}
