import { DAY_MS, LATE_UPLOAD_PERIOD_MS } from '@deckroam/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { useAdministration, useContentDescription } from '@/hooks/use-administration';
import { useUser } from '@/hooks/use-workspace';
import type { Person } from '@/lib/admin/people';
import { showToast } from '@/store/toast-store';

import { ActionDialog } from '../action-dialog';
import { ActionRow } from '../action-row';

const DEACTIVATION_EFFECTS = `They’re signed out at once, and their phone clears its downloads when it next connects. Meetings waiting on it can still upload for ${LATE_UPLOAD_PERIOD_MS / DAY_MS} days.\n\nTheir reports are kept, and you can transfer their content and links next.`;
const OWN_DEACTIVATION_EFFECTS =
  'You’re signed out at once, and this phone clears its downloads. Only another administrator can reactivate you.';

interface AccountActionsProps {
  person: Person;
  /** Why the person cannot be deactivated. */
  lockReason?: string;
}

export function AccountActions({ person, lockReason }: AccountActionsProps) {
  const administration = useAdministration();
  const isSelf = useUser().id === person.id;
  const content = useContentDescription(({ createdBy }) => createdBy === person.id);
  const [openDialog, setOpenDialog] = useState<'deactivate' | 'reactivate' | null>(null);
  const [offersTransfer, setOffersTransfer] = useState(false);
  const openTransfer = () => router.push(`/people/${person.id}/transfer`);

  return (
    <>
      <SectionHeader title="Account" />
      {offersTransfer && !person.active && (
        <Notice
          tone="accent"
          message={`Deactivated. Hand their ${content ? 'content and ' : ''}links to a colleague, so that someone looks after them.`}
          action={{ label: 'Transfer', onPress: openTransfer }}
        />
      )}
      <RowGroup>
        <ActionRow
          icon="repeat"
          title="Transfer content and links"
          subtitle={content ? `Owns ${content}` : 'Owns no presentations or documents'}
          hasChevron
          onPress={openTransfer}
        />
        {person.active && (
          <ActionRow
            icon="user-x"
            title="Deactivate"
            isDestructive
            disabledReason={lockReason}
            onPress={() => setOpenDialog('deactivate')}
          />
        )}
        {person.status === 'deactivated' && (
          <ActionRow
            icon="user-check"
            title="Reactivate"
            onPress={() => setOpenDialog('reactivate')}
          />
        )}
      </RowGroup>
      <ActionDialog
        title={isSelf ? 'Deactivate yourself?' : `Deactivate ${person.displayName}?`}
        message={isSelf ? OWN_DEACTIVATION_EFFECTS : DEACTIVATION_EFFECTS}
        confirmLabel="Deactivate"
        isDestructive
        isVisible={openDialog === 'deactivate'}
        onClose={() => setOpenDialog(null)}
        onConfirm={async () => {
          await administration.setUserActive(person.id, false);
          setOffersTransfer(true);
        }}
      />
      <ActionDialog
        title={`Reactivate ${person.displayName}?`}
        message="They can sign in again with the same role and teams. Anything you transferred stays with its new owner."
        confirmLabel="Reactivate"
        isVisible={openDialog === 'reactivate'}
        onClose={() => setOpenDialog(null)}
        onConfirm={async () => {
          await administration.setUserActive(person.id, true);
          showToast({ message: `${person.displayName} can sign in again`, tone: 'success' });
        }}
      />
    </>
  );
}
