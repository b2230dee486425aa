import { getErrorCode, getUserMessage } from '@deckroam/domain';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Notice } from '@/components/ui/notice';
import { RowGroupItem } from '@/components/ui/row-group';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { ScreenList } from '@/components/ui/screen-list';
import { SearchField } from '@/components/ui/search-field';
import { useAction } from '@/hooks/use-action';

interface PagingProps {
  query: UseInfiniteQueryResult;
  /** What the list holds, in lower case, such as "meetings". */
  pluralNoun: string;
}

interface PagedListProps<Item> extends PagingProps {
  items: Item[];
  search: { placeholder: string; hint: string; filter: (items: Item[], text: string) => Item[] };
  /** `items` is already filtered. `controls` go under the search field. */
  filter?: { isActive: boolean; controls: ReactNode; empty: ReactNode };
  renderRow: (item: Item) => ReactNode;
  header: ReactNode;
  /** Shown once the server has confirmed that there are no items. */
  empty: ReactNode;
}

/** The rows of a RecordList, with search over the loaded pages and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  items,
  search,
  filter,
  renderRow,
  header,
  empty,
  ...paging
}: PagedListProps<Item>) {
  const { query, pluralNoun } = paging;
  const refresh = useAction(() => query.refetch());
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const matches = search.filter(items, searchText);
  // A search or filter would otherwise read every page, because its short list is always at its end.
  const loadsOnScroll = !isSearching && !filter?.isActive && !query.isFetchNextPageError;

  function renderEmpty(): ReactNode {
    if (isSearching) {
      return (
        <EmptyState
          icon="search"
          tone="neutral"
          title={`No ${pluralNoun} found`}
          message={search.hint}
        />
      );
    }
    if (filter?.isActive) return filter.empty;
    if (query.data) return empty;
    if (!query.error) return <RowsSkeleton label={`Loading ${pluralNoun}`} />;
    return (
      <ErrorState
        title={`Your ${pluralNoun} haven’t loaded`}
        errorCode={getErrorCode(query.error)}
        onRetry={query.refetch}
      />
    );
  }

  return (
    <ScreenList
      data={matches}
      keyExtractor={(item) => item.id}
      header={
        <>
          {header}
          {(items.length > 0 || isSearching || filter?.isActive) && (
            <>
              <SearchField
                placeholder={search.placeholder}
                value={searchText}
                onChangeText={setSearchText}
              />
              {filter?.controls}
            </>
          )}
        </>
      }
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      onEndReached={() =>
        loadsOnScroll && query.hasNextPage && !query.isFetching && query.fetchNextPage()
      }
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
          {renderRow(item)}
        </RowGroupItem>
      )}
      footer={query.hasNextPage && !loadsOnScroll && <OlderItems {...paging} />}
      empty={renderEmpty()}
    />
  );
}

function OlderItems({ query, pluralNoun }: PagingProps) {
  return (
    <>
      {query.isFetchNextPageError ? (
        <Notice tone="warning" message={getUserMessage(getErrorCode(query.error))} />
      ) : (
        <Notice message={`Older ${pluralNoun} aren’t loaded, so they weren’t searched.`} />
      )}
      <Button
        variant="secondary"
        label={`Load older ${pluralNoun}`}
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </>
  );
}
