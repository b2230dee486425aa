import type { EmailSend } from '@deckroam/domain';

import type { ServerContext } from '../../server-context';
import { appendEvents } from '../share-links';
import { updateTrackingRecords } from './tracking-records';

/** The first link visit this soon after a pixel load belongs to the same open. */
export const SAME_OPEN_WINDOW_MS = 30 * 60_000;

export type OpenType = 'email-opened' | 'link-opened';

/** An open proves delivery, whatever the mail server reported. */
export function createOpenedFields(send: EmailSend, time: number): Partial<EmailSend> {
  return {
    status: 'opened',
    opens: send.opens + 1,
    firstOpenedAt: send.firstOpenedAt ?? time,
    sentAt: send.sentAt ?? time,
    errorCode: null,
    errorDetail: null,
  };
}

export function countOpen(context: ServerContext, sendId: string, type: OpenType): Promise<void> {
  return updateTrackingRecords(context, sendId, ({ send, activity, state }) => {
    const at = context.getTime();
    const isSameOpen =
      type === 'link-opened' &&
      state.pixelOpenedAt !== null &&
      at - state.pixelOpenedAt <= SAME_OPEN_WINDOW_MS;
    return {
      send: isSameOpen ? undefined : createOpenedFields(send, at),
      activity: { events: appendEvents(activity, [{ type, at }]) },
      state: { pixelOpenedAt: type === 'email-opened' ? at : null },
    };
  });
}
