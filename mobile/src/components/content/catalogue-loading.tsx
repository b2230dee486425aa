import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useWorkspace } from '@/hooks/use-workspace';

/** Stands in for a content list until the first sync: `skeleton`, or the reason that it failed. */
export function CatalogueLoading({ skeleton }: { skeleton: ReactNode }) {
  const workspace = useWorkspace();
  const { state, errorCode } = useSyncStatus();
  if (state === 'syncing' || errorCode === null) return skeleton;
  return (
    <ErrorState
      title="Your content hasn’t loaded yet"
      errorCode={errorCode}
      onRetry={() => workspace.refresh()}
    />
  );
}
