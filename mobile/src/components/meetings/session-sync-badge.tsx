import type { Session } from '@deckroam/domain';
import { useState } from 'react';
import { useStore } from 'zustand';

import { SyncSheet } from '@/components/sync/sync-sheet';
import { Badge } from '@/components/ui/badge';
import { useWorkspace } from '@/hooks/use-workspace';

export function SessionSyncBadge({ session }: { session: Session }) {
  const { queue } = useWorkspace();
  const hasFailed = useStore(
    queue.items.store,
    (items) => items.get(session.id)?.status === 'failed',
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      {hasFailed ? (
        <Badge
          label="Not synced"
          tone="danger"
          icon="alert-circle"
          onPress={() => setIsSheetVisible(true)}
        />
      ) : session.syncState === 'local' ? (
        <Badge label="Saved on phone" tone="warning" icon="cloud-off" />
      ) : (
        <Badge label="Synced" tone="success" icon="check" />
      )}
      <SyncSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
