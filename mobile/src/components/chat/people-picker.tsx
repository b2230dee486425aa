import { getErrorCode, LIMITS } from '@deckroam/domain';
import { type ReactNode, useState } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Notice } from '@/components/ui/notice';
import { RowGroupItem } from '@/components/ui/row-group';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { ScreenList } from '@/components/ui/screen-list';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { useAction } from '@/hooks/use-action';
import { useActiveUsers } from '@/hooks/use-directory';
import { type Assignee, listAssignees, searchAssignees } from '@/lib/assignment/assignees';

const EMPTY_ASSIGNMENT = { assignedTeamIds: [], assignedUserIds: [] };

interface PeoplePickerProps {
  /** Already in the conversation: they are not listed, and count towards the member limit. */
  memberIds: string[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** Shown between the selected people and the list. */
  children?: ReactNode;
}

export function PeoplePicker({ memberIds, selectedIds, onChange, children }: PeoplePickerProps) {
  const users = useActiveUsers();
  const refresh = useAction(() => users.refetch());
  const [query, setQuery] = useState('');
  const candidates = users.data?.filter(({ id }) => !memberIds.includes(id)) ?? [];
  const people = listAssignees([], candidates, EMPTY_ASSIGNMENT);
  const matches = searchAssignees(people, query);
  const selectedPeople = selectedIds.flatMap((id) => people.find((item) => item.id === id) ?? []);
  const isFull = memberIds.length + selectedIds.length >= LIMITS.groupMemberCount;

  function togglePerson({ id }: Assignee): void {
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
    onChange(selectedIds.includes(id) ? otherIds : [...selectedIds, id]);
    setQuery('');
  }

  function renderEmpty(): ReactNode {
    if (people.length > 0) {
      return (
        <EmptyState icon="search" title="No matches" message="Try a name or an email address." />
      );
    }
    if (users.data) {
      return (
        <EmptyState
          icon="users"
          title="Nobody else to add"
          message="An administrator can invite more colleagues."
        />
      );
    }
    if (!users.error) return <RowsSkeleton label="Loading people" />;
    return (
      <ErrorState
        title="Your colleagues haven’t loaded"
        errorCode={getErrorCode(users.error)}
        onRetry={users.refetch}
      />
    );
  }

  const header = people.length > 0 && (
    <>
      <SearchField placeholder="Search people" value={query} onChangeText={setQuery} />
      {selectedPeople.length > 0 && (
        <ChipRow>
          {selectedPeople.map((person) => (
            <Chip
              key={person.id}
              label={person.name}
              accessibilityLabel={`Remove ${person.name}`}
              icon="x"
              isSelected
              onPress={() => togglePerson(person)}
            />
          ))}
        </ChipRow>
      )}
      {children}
      {isFull && <Notice message={`A group can have up to ${LIMITS.groupMemberCount} people.`} />}
      {matches.length > 0 && <SectionHeader title="People" />}
    </>
  );

  return (
    <ScreenList
      data={matches}
      keyExtractor={({ id }) => id}
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      header={header}
      empty={renderEmpty()}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
          <CheckboxRow
            leading={<Avatar name={item.name} />}
            title={item.name}
            subtitle={item.kind === 'user' ? item.email : undefined}
            isChecked={selectedIds.includes(item.id)}
            isDisabled={isFull && !selectedIds.includes(item.id)}
            onChange={() => togglePerson(item)}
          />
        </RowGroupItem>
      )}
    />
  );
}
