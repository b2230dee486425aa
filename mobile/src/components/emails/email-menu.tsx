import type { EmailSend } from '@deckroam/domain';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { Dialog } from '@/components/ui/dialog';
import { useAction } from '@/hooks/use-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useQueueItem } from '@/hooks/use-queue-item';
import { useIsConnected, useWorkspace } from '@/hooks/use-workspace';
import { canCancelEmail } from '@/lib/sync/write-queue';
import { showErrorToast } from '@/store/show-error-toast';
import { showToast } from '@/store/toast-store';

const TOO_LATE_TO_CANCEL = 'It may already have left your phone.';

interface EmailMenuProps {
  send: EmailSend;
  isVisible: boolean;
  onClose: () => void;
}

/** Returns why the link can be neither previewed nor revoked, or undefined. */
function useLinkDisabledReason({ linkRevokedAt, linkExpiresAt, status }: EmailSend) {
  const isConnected = useIsConnected();
  const currentTime = useCurrentTime();
  if (linkRevokedAt !== null) return 'The link has been revoked.';
  if (linkExpiresAt === null) {
    return status === 'queued' ? 'Available once it has been sent.' : 'This email has no link.';
  }
  if (linkExpiresAt <= currentTime) return 'The link has expired.';
  return isConnected ? undefined : 'Needs a connection.';
}

export function EmailMenu({ send, isVisible, onClose }: EmailMenuProps) {
  const { context, queue } = useWorkspace();
  const queueItem = useQueueItem(send.id);
  const disabledReason = useLinkDisabledReason(send);
  const [dialog, setDialog] = useState<'revoke' | 'cancel' | null>(null);
  const closeDialog = () => setDialog(null);

  async function openPreview() {
    showToast({ message: 'Opening the preview…' });
    const { url } = await context.backend.call('getEmailPreviewUrl', { sendId: send.id });
    await context.services.urlOpener.openUrl(url);
  }

  async function revokeLink() {
    await context.backend.call('revokeEmailLink', { sendId: send.id });
    showToast({ message: 'Link revoked', tone: 'success' });
  }

  async function cancelEmail() {
    if (!(await queue.cancelEmail(send.id))) {
      return showToast({ message: TOO_LATE_TO_CANCEL, tone: 'danger' });
    }
    showToast({ message: 'Email cancelled' });
    navigateBack();
  }

  const preview = useAction(() => openPreview().catch(showErrorToast));
  const revoke = useAction(() => revokeLink().catch(showErrorToast).finally(closeDialog));
  const cancel = useAction(() => cancelEmail().catch(showErrorToast).finally(closeDialog));

  const lastAction: SheetAction = queueItem
    ? {
        label: 'Cancel email',
        icon: 'trash-2',
        disabledReason: canCancelEmail(queueItem) ? undefined : TOO_LATE_TO_CANCEL,
        onPress: () => setDialog('cancel'),
      }
    : { label: 'Revoke link', icon: 'slash', disabledReason, onPress: () => setDialog('revoke') };

  return (
    <>
      <ActionSheet
        label="Email options"
        isVisible={isVisible}
        onClose={onClose}
        actions={[
          { label: 'Preview as the client', icon: 'eye', disabledReason, onPress: preview.run },
          { ...lastAction, isDestructive: true },
        ]}
      />
      <Dialog
        title="Revoke this link?"
        message={`${send.to}, and anyone they forwarded it to, won’t be able to open it again. This can’t be undone.`}
        confirmLabel="Revoke"
        isDestructive
        isLoading={revoke.isPending}
        isVisible={dialog === 'revoke'}
        onConfirm={revoke.run}
        onClose={closeDialog}
      />
      <Dialog
        title="Cancel this email?"
        message="It won’t be sent, and what you wrote will be deleted."
        confirmLabel="Delete email"
        cancelLabel="Keep"
        isDestructive
        isVisible={dialog === 'cancel'}
        onConfirm={cancel.run}
        onClose={closeDialog}
      />
    </>
  );
}
