import { getUserMessage } from '@deckroam/domain';
import { useStore } from 'zustand';

import { Badge } from '@/components/ui/badge';
import { PinnedNotice } from '@/components/ui/pinned-notice';
import { useDraftEditor, useDraftEditorState } from '@/hooks/use-draft-editor';
import { useIsConnected, useWorkspace } from '@/hooks/use-workspace';
import type { QueueItem } from '@/lib/sync/queue-item';
import { showErrorToast } from '@/store/show-error-toast';

/** Returns the draft's write while the server has not confirmed it. */
function useQueuedWrite(): QueueItem | undefined {
  const { presentationId } = useDraftEditor();
  return useStore(useWorkspace().queue.items.store, (items) => items.get(presentationId));
}

export function SaveBadge() {
  const saveStatus = useDraftEditorState((state) => state.saveStatus);
  const queuedWrite = useQueuedWrite();
  const isConnected = useIsConnected();

  if (saveStatus === 'unchanged') return <Badge label="No changes" />;
  if (saveStatus === 'saving') return <Badge icon="edit-3" label="Saving…" />;
  if (saveStatus === 'failed') return <Badge icon="alert-circle" tone="danger" label="Not saved" />;
  if (queuedWrite && (queuedWrite.errorCode || !isConnected)) {
    return <Badge icon="smartphone" tone="warning" label="Saved on phone" />;
  }
  return <Badge icon="check" tone="success" label="Saved" />;
}

export function SaveFailureNotice() {
  const { queue } = useWorkspace();
  const editor = useDraftEditor();
  const saveErrorCode = useDraftEditorState((state) => state.saveErrorCode);
  const queuedWrite = useQueuedWrite();

  if (saveErrorCode) {
    return (
      <PinnedNotice
        tone="danger"
        message={getUserMessage(saveErrorCode)}
        action={{ label: 'Retry', onPress: () => void editor.flush() }}
      />
    );
  }
  if (queuedWrite?.status !== 'failed' || !queuedWrite.errorCode) return null;
  return (
    <PinnedNotice
      tone="warning"
      message={`This draft is only on this phone. ${getUserMessage(queuedWrite.errorCode)}`}
      action={{ label: 'Retry', onPress: () => queue.retry(queuedWrite.id).catch(showErrorToast) }}
    />
  );
}
