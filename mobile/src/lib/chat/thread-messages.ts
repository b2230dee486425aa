import { type ChatMessage, toSentMessage } from './outbox';
import type { NumberedMessage } from './thread';

/** A conversation's counts at the moment that its thread opened. */
export interface UnreadRange {
  unreadCount: number;
  messageCount: number;
}

/** Lists the history, then the user's messages that it lacks. */
export function mergeMessages(history: NumberedMessage[], outgoing: ChatMessage[]): ChatMessage[] {
  const numberedIds = new Set(history.map(({ id }) => id));
  return [...history.map(toSentMessage), ...outgoing.filter(({ id }) => !numberedIds.has(id))];
}

/** Returns null when nothing was unread, or while `history` lacks part of the range. */
export function findFirstUnreadId(
  history: NumberedMessage[],
  userId: string,
  { unreadCount, messageCount }: UnreadRange,
): string | null {
  if (unreadCount === 0 || (history.at(-1)?.sequence ?? 0) < messageCount) return null;
  const received = history.filter(
    ({ senderId, sequence }) => senderId !== userId && sequence <= messageCount,
  );
  return received.at(-unreadCount)?.id ?? null;
}
