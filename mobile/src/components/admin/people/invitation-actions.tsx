import { INVITATION_RESEND_INTERVAL_MS } from '@deckroam/domain';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { ErrorNotice } from '@/components/ui/error-notice';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { useAction } from '@/hooks/use-action';
import { useAdministration } from '@/hooks/use-administration';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatAge } from '@/lib/format';
import { showToast } from '@/store/toast-store';

import { ActionDialog } from '../action-dialog';
import { ActionRow } from '../action-row';

interface InvitationActionsProps {
  userId: string;
  email: string;
  invitedAt: number;
}

export function InvitationActions({ userId, email, invitedAt }: InvitationActionsProps) {
  const administration = useAdministration();
  const currentTime = useCurrentTime();
  const [isConfirming, setIsConfirming] = useState(false);
  const isRecent = currentTime - invitedAt < INVITATION_RESEND_INTERVAL_MS;
  const resend = useAction(async () => {
    await administration.resendInvitation(userId);
    showToast({ message: 'Invitation sent again', tone: 'success' });
  });

  return (
    <>
      <SectionHeader title="Invitation" />
      <ErrorNotice errorCode={resend.errorCode} />
      <RowGroup>
        <ActionRow
          icon="send"
          title="Resend invitation"
          subtitle={resend.isPending ? 'Sending…' : `Sent ${formatAge(invitedAt, currentTime)}`}
          disabledReason={isRecent ? 'Sent just now. You can resend it in a minute.' : undefined}
          onPress={resend.run}
        />
        <ActionRow
          icon="x"
          title="Cancel invitation"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ActionDialog
        title="Cancel this invitation?"
        message={`${email} won’t be able to sign in. You can invite them again later.`}
        confirmLabel="Cancel invitation"
        cancelLabel="Keep it"
        isDestructive
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={async () => {
          await administration.cancelInvitation(userId);
          showToast({ message: 'Invitation cancelled' });
          navigateBack();
        }}
      />
    </>
  );
}
