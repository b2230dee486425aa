import type { Assignment } from '@deckroam/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { RowGroupItem } from '@/components/ui/row-group';
import { ScreenList } from '@/components/ui/screen-list';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { type Assignee, searchAssignees } from '@/lib/assignment/assignees';

import { AssigneeRow } from './assignee-row';

const SECTION_TITLES = { team: 'Teams', user: 'People' };

interface AssigneeListProps {
  assignees: Assignee[];
  assignment: Assignment;
  onToggle: (assignee: Assignee) => void;
  onRefresh: () => Promise<unknown>;
}

export function AssigneeList({ assignees, assignment, onToggle, onRefresh }: AssigneeListProps) {
  const [query, setQuery] = useState('');
  const refresh = useAction(onRefresh);
  const matches = searchAssignees(assignees, query);

  return (
    <ScreenList
      data={matches}
      keyExtractor={({ kind, id }) => `${kind}_${id}`}
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      header={
        <SearchField placeholder="Search teams and people" value={query} onChangeText={setQuery} />
      }
      empty={
        <EmptyState
          icon="search"
          tone="neutral"
          title="No matches"
          message={`No team or person matches “${query.trim()}”. Try a name or an email address.`}
        />
      }
      renderItem={({ item, index }) => {
        const isFirst = matches[index - 1]?.kind !== item.kind;
        return (
          <>
            {isFirst && (
              <View style={[styles.header, index > 0 && styles.laterHeader]}>
                <SectionHeader title={SECTION_TITLES[item.kind]} />
              </View>
            )}
            <RowGroupItem isFirst={isFirst} isLast={matches[index + 1]?.kind !== item.kind}>
              <AssigneeRow
                assignee={item}
                assignment={assignment}
                onToggle={() => onToggle(item)}
              />
            </RowGroupItem>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  laterHeader: { paddingTop: spacing.md },
});
