import type { Session } from '@deckroam/domain';
import { useState } from 'react';

import { useOfflineReason } from '@/components/admin/use-offline-reason';
import { ActionSheet } from '@/components/ui/action-sheet';
import type { ModalProps } from '@/components/ui/modal-frame';

import { EraseMeetingDialog } from './erase-meeting-dialog';

export function MeetingMenu({ session, isVisible, onClose }: ModalProps & { session: Session }) {
  const offlineReason = useOfflineReason();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsyncedReason =
    session.syncState === 'local' ? 'Available once the meeting has synced.' : undefined;

  return (
    <>
      <ActionSheet
        label="Meeting options"
        isVisible={isVisible}
        onClose={onClose}
        actions={[
          {
            label: 'Erase client data',
            icon: 'user-x',
            isDestructive: true,
            disabledReason: unsyncedReason ?? offlineReason,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <EraseMeetingDialog
        meeting={session}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
