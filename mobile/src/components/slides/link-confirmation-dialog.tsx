import { Dialog } from '@/components/ui/dialog';
import type { ModalProps } from '@/components/ui/modal-frame';
import { useServices } from '@/hooks/use-services';
import { logFailure } from '@/lib/async/log-failure';

/** Confirms, so that a stray tap in front of a client never leaves the presentation. */
export function LinkConfirmationDialog({ url, ...modalProps }: ModalProps & { url: string }) {
  const { urlOpener } = useServices();
  return (
    <Dialog
      title="Open this link?"
      message={url}
      confirmLabel="Open"
      onConfirm={() => {
        modalProps.onClose();
        urlOpener.openUrl(url).catch(logFailure);
      }}
      {...modalProps}
    />
  );
}
