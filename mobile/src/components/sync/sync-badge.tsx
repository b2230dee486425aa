import { useState } from 'react';

import { Badge } from '@/components/ui/badge';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { formatAge } from '@/lib/format';

import { describeLastSync, describeSyncStatus } from './describe-sync-status';
import { SyncSheet } from './sync-sheet';

/** `isCompact` leaves out the last sync time, for a screen that shows it elsewhere. */
export function SyncBadge({ isCompact = false }: { isCompact?: boolean }) {
  const status = useSyncStatus();
  const currentTime = useCurrentTime();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { label, tone, icon } = describeSyncStatus(status);
  const { lastSyncedAt } = status;
  const showsAge = !isCompact && status.state === 'synced' && lastSyncedAt !== null;

  return (
    <>
      <Badge
        label={showsAge ? `${label} ${formatAge(lastSyncedAt, currentTime)}` : label}
        tone={tone}
        icon={icon}
        accessibilityLabel={`Sync status: ${label}. ${describeLastSync(lastSyncedAt, currentTime)}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <SyncSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
