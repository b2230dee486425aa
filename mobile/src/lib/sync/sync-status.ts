import type { ErrorCode } from '@deckroam/domain';

import { isOutage } from '@/lib/backend/user-backend';

import type { QueueItem } from './queue-item';
import type { SyncActivity } from './sync-scheduler';

export interface SyncStatus {
  state: 'offline' | 'syncing' | 'failed' | 'pending' | 'synced';
  pendingCount: number;
  failedCount: number;
  /** Why the last pass failed, or null. */
  errorCode: ErrorCode | null;
}

export function getSyncStatus(
  isConnected: boolean,
  { isSyncing, errorCode }: SyncActivity,
  items: Pick<QueueItem, 'status'>[],
): SyncStatus {
  const failedCount = items.filter((item) => item.status === 'failed').length;
  const details = { pendingCount: items.length - failedCount, failedCount, errorCode };
  if (!isConnected) return { state: 'offline', ...details };
  if (isSyncing) return { state: 'syncing', ...details };
  if (isOutage(errorCode)) return { state: 'offline', ...details };
  if (errorCode !== null || failedCount > 0) return { state: 'failed', ...details };
  return { state: details.pendingCount > 0 ? 'pending' : 'synced', ...details };
}
