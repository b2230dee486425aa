import { Dialog } from '@/components/ui/dialog';
import type { ModalProps } from '@/components/ui/modal-frame';
import { useWorkspace } from '@/hooks/use-workspace';
import type { ContentVersion } from '@/lib/content/content-item';
import { showErrorToast } from '@/store/show-error-toast';

/** Confirms, because with no signal a removed download cannot be brought back. */
export function RemoveDownloadDialog({
  content,
  ...modalProps
}: ModalProps & { content: ContentVersion }) {
  const { downloads } = useWorkspace();
  return (
    <Dialog
      title="Remove this download?"
      message={`You’ll need a connection to open “${content.title}” again.`}
      confirmLabel="Remove"
      isDestructive
      onConfirm={() => {
        modalProps.onClose();
        downloads.remove(content.itemId).catch(showErrorToast);
      }}
      {...modalProps}
    />
  );
}
