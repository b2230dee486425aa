import { type Conversation, getUserMessage } from '@deckroam/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useAction } from '@/hooks/use-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { showToast } from '@/store/toast-store';

import { RenameGroupSheet } from './rename-group-sheet';

export function GroupActions({ group }: { group: Conversation }) {
  const { backend } = useWorkspace().context;
  const [openModal, setOpenModal] = useState<'rename' | 'leave' | null>(null);
  const closeModal = () => setOpenModal(null);
  const leave = useAction(async () => {
    await backend.call('leaveGroup', { conversationId: group.id });
    closeModal();
    router.dismissTo('/messages');
    showToast({ message: 'You left the group' });
  });

  return (
    <>
      <RowGroup>
        <Row
          leading={<IconTile icon="user-plus" />}
          title="Add people"
          hasChevron
          onPress={() => router.push(`/chats/${group.id}/add-people`)}
        />
        <Row
          leading={<IconTile icon="edit-2" />}
          title="Rename group"
          onPress={() => setOpenModal('rename')}
        />
        <Row
          leading={<IconTile icon="log-out" tone="danger" />}
          title="Leave group"
          titleColor="danger"
          onPress={() => setOpenModal('leave')}
        />
      </RowGroup>
      <RenameGroupSheet group={group} isVisible={openModal === 'rename'} onClose={closeModal} />
      <Dialog
        title="Leave this group?"
        message={
          leave.errorCode
            ? `You’re still in the group. ${getUserMessage(leave.errorCode)}`
            : 'Its messages leave your phone. Another member can add you again.'
        }
        confirmLabel={leave.errorCode ? 'Retry' : 'Leave'}
        isDestructive
        isLoading={leave.isPending}
        isVisible={openModal === 'leave'}
        onConfirm={leave.run}
        onClose={closeModal}
        onClosed={leave.clearError}
      />
    </>
  );
}
