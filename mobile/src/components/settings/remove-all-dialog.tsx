import { Dialog } from '@/components/ui/dialog';
import type { ModalProps } from '@/components/ui/modal-frame';
import { useInstalledVersions } from '@/hooks/use-download';
import { useRunningSession } from '@/hooks/use-sessions';
import { useWorkspace } from '@/hooks/use-workspace';
import { showErrorToast } from '@/store/show-error-toast';

export function RemoveAllDialog(modalProps: ModalProps) {
  const { downloads } = useWorkspace();
  const itemIds = useInstalledVersions().map(({ itemId }) => itemId);
  const meetingNote = useRunningSession() ? ' Your unfinished meeting keeps its slides.' : '';
  return (
    <Dialog
      title="Remove all downloads?"
      message={`They won’t open offline until you download each one again. Your meetings and answers stay.${meetingNote}`}
      confirmLabel="Remove downloads"
      isDestructive
      onConfirm={() => {
        modalProps.onClose();
        downloads.remove(...itemIds).catch(showErrorToast);
      }}
      {...modalProps}
    />
  );
}
