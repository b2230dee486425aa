import type { Team } from '@deckroam/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { UnsavedChangesGuard } from '@/components/navigation/unsaved-changes-guard';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { ErrorNotice } from '@/components/ui/error-notice';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAction } from '@/hooks/use-action';
import { useAdministration } from '@/hooks/use-administration';
import { listMembers, type Person } from '@/lib/admin/people';
import { formatPeopleCount } from '@/lib/format';
import { showToast } from '@/store/toast-store';

import { DirectoryLoader } from '../directory-loader';
import { SearchableList } from '../searchable-list';
import { useOfflineReason } from '../use-offline-reason';

export function TeamMembersScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DirectoryLoader>
      {({ people, teams }) => {
        const team = teams.find((candidate) => candidate.id === id);
        return team && <MemberPicker team={team} people={people.filter(({ active }) => active)} />;
      }}
    </DirectoryLoader>
  );
}

function MemberPicker({ team, people }: { team: Team; people: Person[] }) {
  const navigation = useNavigation();
  const administration = useAdministration();
  const offlineReason = useOfflineReason();
  // Fixes the order of the rows while the screen is open.
  const [initialIds] = useState(() => new Set(listMembers(people, team.id).map(({ id }) => id)));
  // Holds only this screen's choices, so that a save keeps another administrator's changes.
  const [choices, setChoices] = useState<Record<string, boolean>>({});

  const isMember = (person: Person) => person.teamIds.includes(team.id);
  const isSelected = (person: Person) => choices[person.id] ?? isMember(person);
  const changedPeople = people.filter((person) => isSelected(person) !== isMember(person));

  const save = useAction(async () => {
    await administration.setTeamMembers({
      teamId: team.id,
      addedUserIds: changedPeople.filter(isSelected).map(({ id }) => id),
      removedUserIds: changedPeople.filter(isMember).map(({ id }) => id),
    });
    showToast({ message: 'Members saved' });
    if (navigation.isFocused()) navigateBack();
  });

  return (
    <StackScreen
      title="Members"
      subtitle={team.name}
      trailing={
        <Badge
          icon="users"
          tone="accent"
          label={formatPeopleCount(people.filter(isSelected).length)}
        />
      }
      onBack={navigateBack}
      primaryAction={{
        label: save.errorCode ? 'Retry' : 'Save',
        isLoading: save.isPending,
        isDisabled: changedPeople.length === 0 && !save.isPending,
        disabledReason: offlineReason,
        onPress: save.run,
      }}
    >
      <ErrorNotice errorCode={save.errorCode} isPinned />
      <SearchableList
        items={[
          ...people.filter(({ id }) => initialIds.has(id)),
          ...people.filter(({ id }) => !initialIds.has(id)),
        ]}
        searchPlaceholder="Search people"
        renderRow={(person) => (
          <CheckboxRow
            leading={<Avatar name={person.displayName} />}
            title={person.displayName}
            subtitle={person.email}
            isChecked={isSelected(person)}
            isDisabled={save.isPending}
            onChange={(isChecked) => setChoices({ ...choices, [person.id]: isChecked })}
          />
        )}
      />
      <UnsavedChangesGuard
        hasUnsavedChanges={changedPeople.length > 0 && !save.isPending}
        message="Your changes to this team haven’t been saved."
      />
    </StackScreen>
  );
}
