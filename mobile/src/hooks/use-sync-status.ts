import { useStore } from 'zustand';

import { getSyncStatus, type SyncStatus } from '@/lib/sync/sync-status';

import { useUnsentItems } from './use-unsent-items';
import { useIsConnected, useWorkspace } from './use-workspace';

export function useSyncStatus(): SyncStatus & { lastSyncedAt: number | null } {
  const { scheduler, lastSyncedAt } = useWorkspace();
  const items = useUnsentItems();
  const status = getSyncStatus(useIsConnected(), useStore(scheduler.store), items);
  return { ...status, lastSyncedAt: useStore(lastSyncedAt.store) };
}
