import type { ErrorCode } from '@deckroam/domain';
import { useState } from 'react';

import { DocumentHeading } from '@/components/library/document-heading';
import { navigateBack } from '@/components/navigation/navigate-back';
import { useReplaceFile } from '@/components/replace/use-replace-file';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAction } from '@/hooks/use-action';
import { useSentFraction } from '@/hooks/use-library';
import { useIsConnected, useUser, useWorkspace } from '@/hooks/use-workspace';
import { formatFileSize } from '@/lib/format';
import type { LibraryItem, PendingState } from '@/lib/library/library-item';
import { showErrorToast } from '@/store/show-error-toast';

import { ConverterMessage } from './converter-message';
import { describeUpload } from './describe-upload';
import { UploadStatusPanel } from './upload-status-panel';
import { UploadSteps } from './upload-steps';

/** Failures that the same file is bound to repeat. */
const FILE_ERROR_CODES: ErrorCode[] = [
  'file-unsupported',
  'file-password-protected',
  'file-damaged',
  'file-too-many-pages',
  'file-missing',
  'file-index-missing',
  'file-zip-too-large',
  'file-zip-unsafe',
  'file-zip-names',
];

/** A document that is not ready: its progress or failure, and what its owner can do about it. */
export function UploadStatusScreen({ item, state }: { item: LibraryItem; state: PendingState }) {
  const { uploads } = useWorkspace();
  const isOwner = useUser().id === item.ownerId;
  const isConnected = useIsConnected();
  const sentFraction = useSentFraction(item.id);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isFailed = state.status === 'failed';
  const cancelLabel = isFailed ? 'Remove upload' : 'Cancel upload';

  const retry = useAction(() => uploads.retry(item.id).catch(showErrorToast));
  const replace = useReplaceFile(item);

  function cancelUpload() {
    setIsDialogVisible(false);
    navigateBack();
    uploads.cancel(item.id).catch(showErrorToast);
  }

  /** The action most likely to succeed comes first. */
  function listRecoveryActions(): ButtonProps[] {
    if (!isOwner || !isFailed) return [];
    const actions: ButtonProps[] = [
      { label: 'Retry', icon: 'refresh-cw', isLoading: retry.isPending, onPress: retry.run },
      {
        label: 'Choose another file',
        icon: 'file-plus',
        isLoading: replace.isPending,
        onPress: replace.run,
      },
    ];
    return FILE_ERROR_CODES.includes(state.errorCode) ? actions.reverse() : actions;
  }
  const [primaryAction, secondaryAction] = listRecoveryActions();

  return (
    <StackScreen onBack={navigateBack} primaryAction={primaryAction}>
      <ScreenScrollView>
        <UploadStatusPanel {...describeUpload(state, sentFraction)} />
        <DocumentHeading
          title={item.title}
          details={[item.fileName, formatFileSize(item.sizeBytes)]}
        />
        <UploadSteps state={state} />
        {isFailed && <ConverterMessage message={state.converterMessage} />}
        {state.status === 'converting' && !isConnected && (
          <Notice icon="wifi-off" message="You’re offline. Converting carries on without you." />
        )}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        {isOwner && (
          <Button variant="plain" label={cancelLabel} onPress={() => setIsDialogVisible(true)} />
        )}
        {!isOwner && isFailed && <Notice message="Only its owner can retry or remove this file." />}
      </ScreenScrollView>
      <Dialog
        isVisible={isDialogVisible}
        title={isFailed ? 'Remove this upload?' : 'Cancel this upload?'}
        message={`“${item.title}” will be removed from the library. Your original file isn’t affected.`}
        confirmLabel={cancelLabel}
        cancelLabel="Keep it"
        isDestructive
        onConfirm={cancelUpload}
        onClose={() => setIsDialogVisible(false)}
      />
    </StackScreen>
  );
}
