import { getUserMessage } from '@deckroam/domain';
import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { useAction } from '@/hooks/use-action';
import { useDrafts } from '@/hooks/use-catalogue';
import { useServices } from '@/hooks/use-services';
import { useWorkspace } from '@/hooks/use-workspace';
import type { PresentationSummary } from '@/lib/content/catalogue-records';
import { restoreVersion } from '@/lib/editor/presentation-actions';
import { showToast } from '@/store/toast-store';

interface RestoreDialogProps {
  presentation: PresentationSummary;
  version: number;
  onRestored: () => void;
  onClosed: () => void;
}

/** Opens when mounted. Retry reuses the request id, so a lost reply makes no second version. */
export function RestoreDialog({ presentation, version, onRestored, onClosed }: RestoreDialogProps) {
  const workspace = useWorkspace();
  const { ids, haptics } = useServices();
  const [requestId] = useState(() => ids.createId());
  const [isVisible, setIsVisible] = useState(true);
  const hasDraft = useDrafts().some(({ id }) => id === presentation.id);

  const restore = useAction(async () => {
    await restoreVersion(workspace, { presentationId: presentation.id, requestId, version });
    haptics.play('success');
    showToast({ message: `Version ${version} restored` });
    setIsVisible(false);
    onRestored();
  });

  const consequences = [
    'It’s published again as a new version, and the history is kept.',
    presentation.status !== 'published' && `The presentation stays ${presentation.status}.`,
    hasDraft && 'Your unpublished changes stay in Drafts.',
  ];

  return (
    <Dialog
      title={`Restore version ${version}?`}
      message={
        restore.errorCode
          ? `Not restored. ${getUserMessage(restore.errorCode)}`
          : consequences.filter(Boolean).join(' ')
      }
      confirmLabel={restore.errorCode ? 'Retry' : 'Restore now'}
      isLoading={restore.isPending}
      isVisible={isVisible}
      onConfirm={restore.run}
      onClose={() => setIsVisible(false)}
      onClosed={onClosed}
    />
  );
}
