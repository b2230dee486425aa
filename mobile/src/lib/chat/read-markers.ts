import {
  type Conversation,
  countReceivedMessages,
  createReadMarkersQuery,
  getReadMarkerId,
  type ReadMarker,
} from '@deckroam/domain';

import { QueryWatcher } from '@/lib/backend/query-watcher';
import { StoredValue } from '@/lib/storage/stored-value';
import type { WriteQueue } from '@/lib/sync/write-queue';
import type { UserContext } from '@/lib/user-context';

/** A user has at most one marker for each colleague, team and group. */
const MAXIMUM_MARKER_COUNT = 10_000;

export interface ReadState {
  /** By conversation id: the highest count that this phone or the server has recorded. */
  readCounts: Record<string, number>;
  /** False until the first snapshot on this phone, before which no unread count is known. */
  isSynced: boolean;
}

const INITIAL_STATE: ReadState = { readCounts: {}, isSynced: false };

export function countUnreadMessages(
  conversation: Conversation,
  userId: string,
  { readCounts, isSynced }: ReadState,
): number {
  if (!isSynced) return 0;
  const readCount = readCounts[conversation.id] ?? 0;
  return Math.max(0, countReceivedMessages(conversation, userId) - readCount);
}

/** How far the user has read each conversation, on any of their phones. */
export class ReadMarkers {
  readonly state: StoredValue<ReadState>;
  readonly watcher: QueryWatcher<'readMarkers'>;

  constructor(
    private readonly context: UserContext,
    private readonly queue: WriteQueue,
  ) {
    const { services, profile, getPath } = context;
    this.state = new StoredValue(services.keyValueStore, getPath('chat/read'), INITIAL_STATE);
    this.watcher = new QueryWatcher(
      context,
      () => ({
        query: createReadMarkersQuery(profile.getState().user),
        limit: MAXIMUM_MARKER_COUNT,
      }),
      (markers) => this.applySnapshot(markers),
    );
  }

  /** Clears the unread count synchronously. */
  async markRead(conversation: Conversation): Promise<void> {
    const { id: userId, orgId } = this.context.profile.getState().user;
    const { id: conversationId } = conversation;
    const readCount = countReceivedMessages(conversation, userId);
    const state = this.state.get();
    if (readCount <= (state.readCounts[conversationId] ?? 0)) return;
    const id = getReadMarkerId(userId, conversationId);
    await Promise.all([
      this.queueMarker({ id, orgId, userId, conversationId, readCount }),
      this.state.set({
        ...state,
        readCounts: { ...state.readCounts, [conversationId]: readCount },
      }),
    ]);
  }

  clear(): Promise<void> {
    return this.state.set(INITIAL_STATE);
  }

  private queueMarker(record: ReadMarker): Promise<void> {
    return this.queue.add({
      id: record.id,
      title: 'Read marker',
      operation: { type: 'marker', record },
    });
  }

  private async applySnapshot(markers: ReadMarker[]): Promise<void> {
    const readCounts = { ...this.state.get().readCounts };
    const outdatedMarkers: ReadMarker[] = [];
    for (const marker of markers) {
      const readCount = Math.max(marker.readCount, readCounts[marker.conversationId] ?? 0);
      readCounts[marker.conversationId] = readCount;
      // The lower of two phones' simultaneous writes can arrive last.
      if (readCount > marker.readCount && !this.queue.items.get(marker.id)) {
        outdatedMarkers.push({ ...marker, readCount });
      }
    }
    await Promise.all([
      this.state.set({ readCounts, isSynced: true }),
      ...outdatedMarkers.map((marker) => this.queueMarker(marker)),
    ]);
  }
}
