import { canManageContent } from '@deckroam/domain';
import { router } from 'expo-router';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import type { ModalProps } from '@/components/ui/modal-frame';
import { useDownloadActivity, useInstalledVersion } from '@/hooks/use-download';
import { useUser, useWorkspace } from '@/hooks/use-workspace';
import type { PresentationSummary } from '@/lib/content/catalogue-records';
import { getItemId } from '@/lib/content/content-item';
import { showErrorToast } from '@/store/show-error-toast';

interface PresentationMenuProps extends ModalProps {
  presentation: PresentationSummary;
}

export function PresentationMenu({ presentation, ...modalProps }: PresentationMenuProps) {
  const { downloads } = useWorkspace();
  const user = useUser();
  const { id } = presentation;
  const itemId = getItemId({ kind: 'presentation', id });
  const installed = useInstalledVersion(itemId);
  const activity = useDownloadActivity(itemId);

  const managerActions: SheetAction[] = [
    {
      label: 'Edit',
      icon: 'edit-2',
      disabledReason:
        presentation.createdBy === user.id ? undefined : 'Only its owner can edit it.',
      onPress: () => router.push(`/presentations/${id}/edit`),
    },
    { label: 'Assign', icon: 'users', onPress: () => router.push(`/presentations/${id}/assign`) },
  ];
  const downloadAction: SheetAction =
    (installed ?? activity)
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

  return (
    <ActionSheet
      label="Presentation options"
      actions={[...(canManageContent(user) ? managerActions : []), downloadAction]}
      {...modalProps}
    />
  );
}
