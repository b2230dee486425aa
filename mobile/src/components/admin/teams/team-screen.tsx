import type { Team } from '@deckroam/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { ActionSheet } from '@/components/ui/action-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAdministration, useContentDescription } from '@/hooks/use-administration';
import { listMembers, type Person } from '@/lib/admin/people';
import { formatPeopleCount } from '@/lib/format';
import { showToast } from '@/store/toast-store';

import { ActionDialog } from '../action-dialog';
import { DirectoryLoader } from '../directory-loader';
import { NameSheet } from '../name-sheet';
import { PersonRow } from '../people/person-row';
import { SearchableList } from '../searchable-list';
import { useOfflineReason } from '../use-offline-reason';

export function TeamScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DirectoryLoader>
      {({ people, teams }) => {
        const team = teams.find((candidate) => candidate.id === id);
        return team && <TeamDetails team={team} members={listMembers(people, id)} />;
      }}
    </DirectoryLoader>
  );
}

function TeamDetails({ team, members }: { team: Team; members: Person[] }) {
  const administration = useAdministration();
  const disabledReason = useOfflineReason();
  const content = useContentDescription(({ assignedTeamIds }) => assignedTeamIds.includes(team.id));
  const [openModal, setOpenModal] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeModal = () => setOpenModal(null);
  const contentEffect = content
    ? `It has ${content} assigned. Its members lose whatever they don’t get another way.`
    : 'Nothing is assigned to it.';

  return (
    <StackScreen
      title={team.name}
      subtitle={`${formatPeopleCount(members.length)} · ${content ?? 'Nothing assigned'}`}
      onBack={navigateBack}
      onMore={() => setOpenModal('menu')}
      primaryAction={{
        label: members.length > 0 ? 'Edit members' : 'Add members',
        icon: 'user-plus',
        disabledReason,
        onPress: () => router.push(`/teams/${team.id}/members`),
      }}
    >
      <SearchableList
        items={members}
        searchPlaceholder="Search members"
        renderRow={(person) => <PersonRow person={person} />}
        empty={
          <EmptyState
            icon="users"
            title="No members yet"
            message="Add people, and they get everything that is assigned to this team."
          />
        }
      />
      <ActionSheet
        label="Team options"
        actions={[
          {
            label: 'Rename',
            icon: 'edit-2',
            disabledReason,
            onPress: () => setOpenModal('rename'),
          },
          {
            label: 'Delete team',
            icon: 'trash-2',
            isDestructive: true,
            disabledReason,
            onPress: () => setOpenModal('delete'),
          },
        ]}
        isVisible={openModal === 'menu'}
        onClose={closeModal}
      />
      <NameSheet
        title="Rename team"
        label="Team name"
        name={team.name}
        onSave={(name) => administration.saveTeam(team.id, name)}
        isVisible={openModal === 'rename'}
        onClose={closeModal}
      />
      <ActionDialog
        title={`Delete ${team.name}?`}
        message={`${contentEffect} The team’s chat closes, and everyone keeps their account. This can’t be undone.`}
        confirmLabel="Delete team"
        isDestructive
        isVisible={openModal === 'delete'}
        onClose={closeModal}
        onConfirm={async () => {
          await administration.deleteTeam(team.id);
          showToast({ message: 'Team deleted' });
          navigateBack();
        }}
      />
    </StackScreen>
  );
}
