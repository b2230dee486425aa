import type { Team } from '@deckroam/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { listMembers, type Person, sortTeams } from '@/lib/admin/people';
import { formatPeopleCount } from '@/lib/format';

import { SearchableList } from '../searchable-list';

interface TeamListProps {
  teams: Team[];
  people: Person[];
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function TeamList({ teams, people, ...listProps }: TeamListProps) {
  return (
    <SearchableList
      {...listProps}
      items={sortTeams(teams)}
      searchPlaceholder="Search teams"
      renderRow={({ id, name }) => (
        <Row
          leading={<IconTile icon="users" />}
          title={name}
          subtitle={formatPeopleCount(listMembers(people, id).length)}
          hasChevron
          onPress={() => router.push(`/teams/${id}`)}
        />
      )}
      empty={
        <EmptyState
          icon="users"
          title="No teams yet"
          message="Create a team to assign content to a group of people, and give them a chat."
        />
      }
    />
  );
}
