import { ROLE_NAMES } from '@deckroam/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/row-group';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionHeader } from '@/components/ui/section-header';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAdministration } from '@/hooks/use-administration';
import { isLastAdministrator, type Person } from '@/lib/admin/people';
import { logFailure } from '@/lib/async/log-failure';

import { ActionRow } from '../action-row';
import { DirectoryLoader } from '../directory-loader';
import { OfflineNotice } from '../offline-notice';
import { RoleSheet, TeamsSheet } from './access-sheets';
import { AccountActions } from './account-actions';
import { InvitationActions } from './invitation-actions';
import { STATUS_BADGES } from './person-row';

const LAST_ADMINISTRATOR_REASON = 'The only administrator. Make someone else one first.';

export function PersonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const administration = useAdministration();
  useEffect(() => void administration.refreshUser(id).catch(logFailure), [administration, id]);

  return (
    <DirectoryLoader>
      {({ people }) => {
        const person = people.find((candidate) => candidate.id === id);
        return person && <PersonDetails person={person} people={people} />;
      }}
    </DirectoryLoader>
  );
}

function PersonDetails({ person, people }: { person: Person; people: Person[] }) {
  const [openSheet, setOpenSheet] = useState<'role' | 'teams' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const lockReason = isLastAdministrator(person, people) ? LAST_ADMINISTRATOR_REASON : undefined;

  return (
    <StackScreen
      title={person.displayName}
      subtitle={person.email}
      trailing={<Badge {...STATUS_BADGES[person.status]} />}
      onBack={navigateBack}
    >
      <ScreenScrollView>
        <OfflineNotice />
        {person.status !== 'deleted' && (
          <>
            <SectionHeader title="Access" />
            <RowGroup>
              <ActionRow
                icon="shield"
                title="Role"
                value={ROLE_NAMES[person.role]}
                hasChevron
                disabledReason={lockReason}
                onPress={() => setOpenSheet('role')}
              />
              <ActionRow
                icon="users"
                title="Teams"
                value={person.teamNames.join(', ') || 'None'}
                hasChevron
                onPress={() => setOpenSheet('teams')}
              />
            </RowGroup>
          </>
        )}
        {person.active && person.invitedAt !== null ? (
          <InvitationActions userId={person.id} email={person.email} invitedAt={person.invitedAt} />
        ) : (
          <AccountActions person={person} lockReason={lockReason} />
        )}
      </ScreenScrollView>
      <RoleSheet person={person} isVisible={openSheet === 'role'} onClose={closeSheet} />
      <TeamsSheet person={person} isVisible={openSheet === 'teams'} onClose={closeSheet} />
    </StackScreen>
  );
}
