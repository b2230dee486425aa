import type { Session } from '@deckroam/domain';

import type { QueueItem } from '@/lib/sync/queue-item';

/** Lists synced and queued Sessions once each, newest first. */
export function mergeSessions(synced: Session[], queueItems: Iterable<QueueItem>): Session[] {
  const queued = [...queueItems].flatMap(({ operation }) =>
    operation.type === 'create' && operation.collection === 'sessions' ? [operation.record] : [],
  );
  const sessions = new Map([...queued, ...synced].map((session) => [session.id, session]));
  return [...sessions.values()].sort((first, second) => second.startedAt - first.startedAt);
}
