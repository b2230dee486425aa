import { getUserMessage } from '@deckroam/domain';

import { Notice } from '@/components/ui/notice';
import { useQueueItem } from '@/hooks/use-queue-item';
import { useWorkspace } from '@/hooks/use-workspace';
import { showErrorToast } from '@/store/show-error-toast';

/** Shows a rename or move that the server has not confirmed. */
export function QueuedEditNotice({ documentId }: { documentId: string }) {
  const { queue } = useWorkspace();
  const edit = useQueueItem(documentId);
  if (!edit) return null;
  if (edit.status === 'pending') {
    return <Notice tone="warning" icon="clock" message="Your changes are waiting to sync." />;
  }
  return (
    <Notice
      tone="danger"
      message={`Your changes weren’t saved. ${getUserMessage(edit.errorCode ?? 'internal')}`}
      action={{ label: 'Retry', onPress: () => void queue.retry(edit.id).catch(showErrorToast) }}
    />
  );
}
