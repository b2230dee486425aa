import type { Session } from '@deckroam/domain';
import { useStore } from 'zustand';

import type { StatusLabelProps } from '@/components/ui/status-label';
import { useWorkspace } from '@/hooks/use-workspace';

export const SYNC_STATUS_LABELS = {
  local: { label: 'Saved on phone', tone: 'warning', icon: 'cloud-off' },
  failed: { label: 'Not synced', tone: 'danger', icon: 'alert-circle' },
  synced: { label: 'Synced', tone: 'success', icon: 'check' },
} satisfies Record<string, StatusLabelProps>;

export function useSessionSyncStatus(session: Session): keyof typeof SYNC_STATUS_LABELS {
  return useStore(useWorkspace().queue.items.store, (items) =>
    items.get(session.id)?.status === 'failed' ? 'failed' : session.syncState,
  );
}
