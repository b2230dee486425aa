import type { Session } from '@deckroam/domain';
import { useState } from 'react';

import { SyncSheet } from '@/components/sync/sync-sheet';
import { Badge } from '@/components/ui/badge';

import { SYNC_STATUS_LABELS, useSessionSyncStatus } from './use-session-sync-status';

export function SessionSyncBadge({ session }: { session: Session }) {
  const status = useSessionSyncStatus(session);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Badge
        {...SYNC_STATUS_LABELS[status]}
        onPress={status === 'failed' ? () => setIsSheetVisible(true) : undefined}
      />
      <SyncSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
