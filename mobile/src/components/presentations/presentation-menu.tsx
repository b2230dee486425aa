import { canManageContent, getUserMessage } from '@deckroam/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { useTransferActions } from '@/components/admin/transfer/use-transfer-actions';
import { createShareAction } from '@/components/chat/share-action';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { Dialog } from '@/components/ui/dialog';
import type { ModalProps } from '@/components/ui/modal-frame';
import { useAction } from '@/hooks/use-action';
import { useDownloadActivity, useInstalledVersion } from '@/hooks/use-download';
import { useIsConnected, useUser, useWorkspace } from '@/hooks/use-workspace';
import type { PresentationSummary } from '@/lib/content/catalogue-records';
import { getItemId } from '@/lib/content/content-item';
import { duplicatePresentation, setPresentationStatus } from '@/lib/editor/presentation-actions';
import { showErrorToast } from '@/store/show-error-toast';
import { showToast } from '@/store/toast-store';

function useDownloadAction(presentationId: string): SheetAction {
  const { downloads } = useWorkspace();
  const itemId = getItemId({ kind: 'presentation', id: presentationId });
  const installed = useInstalledVersion(itemId);
  const activity = useDownloadActivity(itemId);
  return (installed ?? activity)
    ? {
        label: 'Remove download',
        icon: 'trash-2',
        isDestructive: true,
        onPress: () => downloads.remove(itemId).catch(showErrorToast),
      }
    : {
        label: 'Download',
        icon: 'download',
        onPress: () => downloads.download(itemId).catch(showErrorToast),
      };
}

function useManagerActions(presentation: PresentationSummary): SheetAction[] {
  const workspace = useWorkspace();
  const user = useUser();
  if (!canManageContent(user)) return [];

  const path = `/presentations/${presentation.id}` as const;
  const openCopy = () =>
    duplicatePresentation(workspace, presentation)
      .then((draftId) => router.push(`/presentations/${draftId}/edit`))
      .catch(showErrorToast);
  const sharedActions: SheetAction[] = [
    { label: 'Assign', icon: 'users', onPress: () => router.push(`${path}/assign`) },
    { label: 'Version history', icon: 'clock', onPress: () => router.push(`${path}/versions`) },
  ];

  if (presentation.createdBy !== user.id) {
    return [{ label: 'Edit a copy', icon: 'copy', onPress: openCopy }, ...sharedActions];
  }
  return [
    { label: 'Edit', icon: 'edit-2', onPress: () => router.push(`${path}/edit`) },
    ...sharedActions,
    { label: 'Slide errors', icon: 'alert-triangle', onPress: () => router.push(`${path}/errors`) },
    { label: 'Duplicate', icon: 'copy', onPress: openCopy },
  ];
}

interface PresentationMenuProps extends ModalProps {
  presentation: PresentationSummary;
}

export function PresentationMenu({ presentation, ...modalProps }: PresentationMenuProps) {
  const workspace = useWorkspace();
  const user = useUser();
  const isConnected = useIsConnected();
  const { id, status, createdBy } = presentation;
  const managerActions = useManagerActions(presentation);
  const transferActions = useTransferActions('presentation', id);
  const downloadAction = useDownloadAction(id);
  const [isConfirmingArchive, setIsConfirmingArchive] = useState(false);

  const archive = useAction(async () => {
    await setPresentationStatus(workspace, { presentationId: id, status: 'archived' });
    setIsConfirmingArchive(false);
    showToast({ message: 'Moved to Archived' });
  });
  const archiveAction: SheetAction = {
    label: 'Archive',
    icon: 'archive',
    isDestructive: true,
    disabledReason: isConnected ? undefined : 'Connect to archive it.',
    onPress: () => setIsConfirmingArchive(true),
  };
  const canArchive = canManageContent(user) && createdBy === user.id && status !== 'archived';

  return (
    <>
      <ActionSheet
        label="Presentation options"
        actions={[
          ...managerActions,
          ...transferActions,
          {
            label: 'Rehearse',
            icon: 'repeat',
            onPress: () => router.push(`/presentations/${id}/slides`),
          },
          ...(status === 'published'
            ? [createShareAction({ kind: 'presentation', id }), downloadAction]
            : []),
          ...(canArchive ? [archiveAction] : []),
        ]}
        {...modalProps}
      />
      <Dialog
        title="Archive this presentation?"
        message={
          archive.errorCode
            ? `Not archived. ${getUserMessage(archive.errorCode)}`
            : 'It leaves everyone’s phone at their next sync. Its versions and meetings are kept, and you can unarchive it.'
        }
        confirmLabel={archive.errorCode ? 'Retry' : 'Archive'}
        isDestructive
        isLoading={archive.isPending}
        isVisible={isConfirmingArchive}
        onConfirm={archive.run}
        onClose={() => setIsConfirmingArchive(false)}
        onClosed={archive.clearError}
      />
    </>
  );
}
