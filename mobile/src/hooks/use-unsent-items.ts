import { useStore } from 'zustand';

import { isOutage } from '@/lib/backend/user-backend';
import { isVisibleToUser, type QueueItem } from '@/lib/sync/queue-item';
import { sortQueueItems } from '@/lib/sync/write-queue';

import { useStoreWhileFocused } from './use-store-while-focused';
import { useWorkspace } from './use-workspace';

/** A queued write or an unfinished upload. */
export interface UnsentItem extends Pick<
  QueueItem,
  'id' | 'title' | 'queuedAt' | 'status' | 'errorCode'
> {
  retry(): Promise<void>;
  discard(): Promise<void>;
}

export function useUnsentItems(): UnsentItem[] {
  const { queue, uploads } = useWorkspace();
  const writes = sortQueueItems(useStoreWhileFocused(queue.items.store).values())
    .filter(({ operation }) => isVisibleToUser(operation))
    .map((item) => ({
      ...item,
      retry: () => queue.retry(item.id),
      discard: () => queue.discard(item.id),
    }));
  const jobs = [...useStore(uploads.jobs.store).values()].map(
    ({ documentId, title, createdAt, errorCode }): UnsentItem => ({
      id: documentId,
      title: `Upload: ${title}`,
      queuedAt: createdAt,
      status: errorCode === null || isOutage(errorCode) ? 'pending' : 'failed',
      errorCode,
      retry: () => uploads.retry(documentId),
      discard: () => uploads.cancel(documentId),
    }),
  );
  return [...writes, ...jobs];
}
