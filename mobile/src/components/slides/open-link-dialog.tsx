import { openURL } from 'expo-linking';

import { Dialog } from '@/components/ui/dialog';
import type { ModalProps } from '@/components/ui/modal-frame';
import { logFailure } from '@/lib/async/log-failure';

/** Confirms, so that a stray tap in front of a client never leaves the presentation. */
export function OpenLinkDialog({ url, ...modalProps }: ModalProps & { url: string }) {
  return (
    <Dialog
      title="Open this link?"
      message={url}
      confirmLabel="Open"
      onConfirm={() => {
        modalProps.onClose();
        openURL(url).catch(logFailure);
      }}
      {...modalProps}
    />
  );
}
