import { isSameDay } from 'date-fns/isSameDay';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { ChatMessage } from './outbox';

/** A longer interval between one sender's messages starts a new group. */
const GROUP_INTERVAL_MS = minutesToMilliseconds(5);

export interface ThreadRow {
  message: ChatMessage;
  startsDay: boolean;
  startsUnread: boolean;
  /** The row shows the sender and the time. */
  startsGroup: boolean;
  showsStatus: boolean;
  isLast: boolean;
}

/** `messages` are oldest first. Separators belong to a row, so each row's key is a message id. */
export function createThreadRows(
  messages: ChatMessage[],
  userId: string,
  firstUnreadId: string | null,
): ThreadRow[] {
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const next = messages[index + 1];
    const startsDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
    const startsUnread = message.id === firstUnreadId;
    const continuesSender =
      previous?.senderId === message.senderId &&
      message.sentAt - previous.sentAt <= GROUP_INTERVAL_MS;
    const showsStatusByStatus = {
      failed: true,
      queued: next?.status !== 'queued',
      sent: message.senderId === userId && !next,
    };
    return {
      message,
      startsDay,
      startsUnread,
      startsGroup: startsDay || startsUnread || !continuesSender,
      showsStatus: showsStatusByStatus[message.status],
      isLast: !next,
    };
  });
}
