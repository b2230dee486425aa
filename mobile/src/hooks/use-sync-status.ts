import { useStore } from 'zustand';

import { getSyncStatus, type SyncStatus } from '@/lib/sync/sync-status';

import { useIsConnected, useWorkspace } from './use-workspace';

export function useSyncStatus(): SyncStatus & { lastSyncedAt: number | null } {
  const { scheduler, queue, lastSyncedAt } = useWorkspace();
  const items = [...useStore(queue.items.store).values()];
  const status = getSyncStatus(useIsConnected(), useStore(scheduler.store), items);
  return { ...status, lastSyncedAt: useStore(lastSyncedAt.store) };
}
