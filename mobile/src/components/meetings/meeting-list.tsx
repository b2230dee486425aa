import { getErrorCode, getUserMessage } from '@deckroam/domain';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Notice } from '@/components/ui/notice';
import { RowGroupItem } from '@/components/ui/row-group';
import { ScreenList } from '@/components/ui/screen-list';
import { SearchField } from '@/components/ui/search-field';
import { Skeleton } from '@/components/ui/skeleton';
import { sizes } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSessions } from '@/hooks/use-sessions';
import { searchByClient } from '@/lib/personalisation/clients';

import { MeetingRow } from './meeting-row';

type SessionsQuery = ReturnType<typeof useSessions>['query'];

export function MeetingList({ header }: { header: ReactNode }) {
  const { sessions, query } = useSessions();
  const currentTime = useCurrentTime();
  const refresh = useAction(() => query.refetch());
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const matches = searchByClient(sessions, searchText);
  // A search would otherwise read every page, because its short list is always at its end.
  const loadsOnScroll = !isSearching && !query.isFetchNextPageError;
  const olderMeetings = query.hasNextPage && !loadsOnScroll && <OlderMeetings query={query} />;

  return (
    <ScreenList
      data={matches}
      keyExtractor={(session) => session.id}
      header={
        <>
          {header}
          {(sessions.length > 0 || isSearching) && (
            <SearchField
              placeholder="Search by client"
              value={searchText}
              onChangeText={setSearchText}
            />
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
          <MeetingRow session={item} currentTime={currentTime} />
        </RowGroupItem>
      )}
      footer={olderMeetings}
      empty={
        isSearching ? (
          <EmptyState
            icon="search"
            title="No meetings found"
            message="Try the client’s name, company or email."
          />
        ) : (
          <NoMeetings query={query} />
        )
      }
    />
  );
}

function OlderMeetings({ query }: { query: SessionsQuery }) {
  return (
    <>
      {query.isFetchNextPageError ? (
        <Notice tone="warning" message={getUserMessage(getErrorCode(query.error))} />
      ) : (
        <Notice message="Older meetings aren’t loaded, so they weren’t searched." />
      )}
      <Button
        variant="secondary"
        label="Load older meetings"
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </>
  );
}

function NoMeetings({ query }: { query: SessionsQuery }) {
  if (query.data) {
    return (
      <EmptyState
        icon="calendar"
        title="No meetings yet"
        message="Each time you present, the meeting is saved here, with or without a signal."
      />
    );
  }
  if (query.error) {
    return (
      <ErrorState
        title="Your meetings haven’t loaded"
        errorCode={getErrorCode(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  return [0, 1, 2].map((key) => <Skeleton key={key} height={sizes.tabBar} radius="card" />);
}
