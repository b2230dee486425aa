import { type ReactNode, useState } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { filterPeople, type PeopleFilter, type Person } from '@/lib/admin/people';

import { SearchableList } from '../searchable-list';
import { PersonRow } from './person-row';

const FILTERS: { value: PeopleFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'active', label: 'Active' },
  { value: 'invited', label: 'Invited' },
  { value: 'deactivated', label: 'Deactivated' },
];

interface PeopleListProps {
  people: Person[];
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function PeopleList({ people, ...listProps }: PeopleListProps) {
  const [filter, setFilter] = useState<PeopleFilter>('all');
  return (
    <SearchableList
      {...listProps}
      items={filterPeople(people, filter)}
      searchPlaceholder="Search by name, role or team"
      filters={
        <ChipRow>
          {FILTERS.map(({ value, label }) => (
            <Chip
              key={value}
              label={value === 'all' ? label : `${label} ${filterPeople(people, value).length}`}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
      }
      renderRow={(person) => <PersonRow person={person} />}
      empty={
        filter === 'invited' ? (
          <EmptyState
            icon="mail"
            title="No open invitations"
            message="People you invite show here until they first sign in."
          />
        ) : (
          <EmptyState
            icon="user-check"
            title="Nobody is deactivated"
            message="When someone leaves, open their name and deactivate them."
          />
        )
      }
    />
  );
}
