import { router } from 'expo-router';
import { useState } from 'react';

import { useTransferActions } from '@/components/admin/transfer/use-transfer-actions';
import { createShareAction } from '@/components/chat/share-action';
import { useReplaceFile } from '@/components/replace/use-replace-file';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import type { ModalProps } from '@/components/ui/modal-frame';
import { useIsConnected, useUser, useWorkspace } from '@/hooks/use-workspace';
import type { DocumentSummary } from '@/lib/content/catalogue-records';

import { DeleteDocumentDialog } from './delete-document-dialog';
import { FolderSheet } from './folder-sheet';
import { RenameSheet } from './rename-sheet';

interface DocumentMenuProps extends ModalProps {
  document: DocumentSummary;
}

/** A manager's actions for a document, and the sheets that they open. */
export function DocumentMenu({ document, ...modalProps }: DocumentMenuProps) {
  const { documents } = useWorkspace();
  const isOwner = useUser().id === document.createdBy;
  const isConnected = useIsConnected();
  const [openModal, setOpenModal] = useState<'rename' | 'move' | 'delete' | null>(null);
  const replaceFile = useReplaceFile(document);
  const transferActions = useTransferActions('document', document.id);
  const closeModal = () => setOpenModal(null);
  const getOwnerReason = (verb: string) => (isOwner ? undefined : `Only its owner can ${verb} it.`);

  const actions: SheetAction[] = [
    {
      label: 'Rename',
      icon: 'edit-2',
      disabledReason: getOwnerReason('rename'),
      onPress: () => setOpenModal('rename'),
    },
    {
      label: 'Move to folder',
      icon: 'folder',
      disabledReason: getOwnerReason('move'),
      onPress: () => setOpenModal('move'),
    },
    {
      label: 'Replace file',
      icon: 'refresh-cw',
      disabledReason: getOwnerReason('replace'),
      onPress: replaceFile.run,
    },
    {
      label: 'Assign',
      icon: 'users',
      onPress: () => router.push(`/documents/${document.id}/assign`),
    },
    ...transferActions,
    createShareAction({ kind: 'document', id: document.id }),
    {
      label: 'Delete',
      icon: 'trash-2',
      isDestructive: true,
      disabledReason:
        getOwnerReason('delete') ??
        (isConnected ? undefined : 'You’re offline. Connect to delete it.'),
      onPress: () => setOpenModal('delete'),
    },
  ];

  return (
    <>
      <ActionSheet label="Document options" actions={actions} {...modalProps} />
      <RenameSheet document={document} isVisible={openModal === 'rename'} onClose={closeModal} />
      <FolderSheet
        title="Move to folder"
        confirmLabel="Move"
        folder={document.folder}
        onSave={(folder) => documents.edit(document, { folder })}
        isVisible={openModal === 'move'}
        onClose={closeModal}
      />
      <DeleteDocumentDialog
        document={document}
        isVisible={openModal === 'delete'}
        onClose={closeModal}
      />
    </>
  );
}
