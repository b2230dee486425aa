import { router } from 'expo-router';

import type { ButtonProps } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import { useIsConnected, useUser, useWorkspace } from '@/hooks/use-workspace';
import type { PresentationSummary } from '@/lib/content/catalogue-records';
import { setPresentationStatus } from '@/lib/editor/presentation-actions';
import { showErrorToast } from '@/store/show-error-toast';
import { showToast } from '@/store/toast-store';

/** Returns the action that makes an archived or expired presentation available again. */
export function useReactivateAction(presentation: PresentationSummary): ButtonProps | undefined {
  const { id, status, createdBy } = presentation;
  const workspace = useWorkspace();
  const isOwner = useUser().id === createdBy;
  const isConnected = useIsConnected();
  const unarchive = useAction(() =>
    setPresentationStatus(workspace, { presentationId: id, status: 'published' })
      .then(() => showToast({ message: 'Unarchived' }))
      .catch(showErrorToast),
  );

  if (status === 'published') return undefined;
  if (status === 'expired') {
    return {
      label: 'Change expiry date',
      icon: 'calendar',
      disabledReason: isOwner ? undefined : 'Only its owner can change the date.',
      onPress: () => router.push(`/presentations/${id}/edit`),
    };
  }
  const offlineReason = isConnected ? undefined : 'Connect to unarchive it.';
  return {
    label: 'Unarchive',
    icon: 'archive',
    isLoading: unarchive.isPending,
    disabledReason: isOwner ? offlineReason : 'Only its owner can unarchive it.',
    onPress: unarchive.run,
  };
}
