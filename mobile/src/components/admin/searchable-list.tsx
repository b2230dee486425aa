import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { RowGroupItem } from '@/components/ui/row-group';
import { ScreenList } from '@/components/ui/screen-list';
import { SearchField } from '@/components/ui/search-field';
import { useAction } from '@/hooks/use-action';
import { searchAssignees } from '@/lib/assignment/assignees';

interface SearchableListProps<Item> {
  items: Item[];
  searchPlaceholder: string;
  renderRow: (item: Item) => ReactNode;
  /** Above the search field. */
  header?: ReactNode;
  /** Below the search field. */
  filters?: ReactNode;
  /** Shown while `items` is empty. */
  empty?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised group of rows that is searched on the phone. */
export function SearchableList<Item extends { id: string; searchText: string }>({
  items,
  searchPlaceholder,
  renderRow,
  header,
  filters,
  empty,
  onRefresh,
}: SearchableListProps<Item>) {
  const [query, setQuery] = useState('');
  const refresh = useAction(async () => onRefresh?.());
  const matches = searchAssignees(items, query);
  const noMatches = (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No matches"
      message={`Nothing here matches “${query.trim()}”. Check the spelling, or try fewer words.`}
    />
  );

  return (
    <ScreenList
      data={matches}
      keyExtractor={({ id }) => id}
      refreshing={refresh.isPending}
      onRefresh={onRefresh && refresh.run}
      header={
        <>
          {header}
          {(items.length > 0 || filters) && (
            <SearchField placeholder={searchPlaceholder} value={query} onChangeText={setQuery} />
          )}
          {filters}
        </>
      }
      empty={items.length > 0 ? noMatches : empty}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
          {renderRow(item)}
        </RowGroupItem>
      )}
    />
  );
}
