import { useStore } from 'zustand';

import type { QueueItem } from '@/lib/sync/queue-item';

import { useWorkspace } from './use-workspace';

/** Returns the write queue's item for a record, while it is pending or failed. */
export function useQueueItem(recordId: string): QueueItem | undefined {
  return useStore(useWorkspace().queue.items.store, (items) => items.get(recordId));
}
