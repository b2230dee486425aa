import type { StatusLabelProps } from '@/components/ui/status-label';
import { formatAge } from '@/lib/format';
import type { SyncStatus } from '@/lib/sync/sync-status';

export function describeSyncStatus({ state, pendingCount, failedCount }: SyncStatus) {
  const unsentCount = pendingCount + failedCount;
  const descriptions: Record<SyncStatus['state'], Required<StatusLabelProps>> = {
    synced: { label: 'Synced', tone: 'success', icon: 'check' },
    syncing: { label: 'Syncing', tone: 'accent', icon: 'refresh-cw' },
    pending: { label: `${pendingCount} pending`, tone: 'warning', icon: 'upload-cloud' },
    offline:
      unsentCount > 0
        ? { label: `Offline · ${unsentCount}`, tone: 'warning', icon: 'wifi-off' }
        : { label: 'Offline', tone: 'neutral', icon: 'wifi-off' },
    failed: {
      label: failedCount > 0 ? `${failedCount} failed` : 'Sync failed',
      tone: 'danger',
      icon: 'alert-circle',
    },
  };
  return descriptions[state];
}

export function describeLastSync(lastSyncedAt: number | null, currentTime: number): string {
  return lastSyncedAt === null
    ? 'Not synced yet'
    : `Last synced ${formatAge(lastSyncedAt, currentTime)}`;
}
