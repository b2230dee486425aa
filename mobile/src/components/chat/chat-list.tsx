import { getUserMessage } from '@deckroam/domain';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Notice } from '@/components/ui/notice';
import { RowGroupItem } from '@/components/ui/row-group';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { ScreenList } from '@/components/ui/screen-list';
import { SearchField } from '@/components/ui/search-field';
import { useConversations } from '@/hooks/use-chat';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useIsConnected, useUser } from '@/hooks/use-workspace';
import { createTitleSearch } from '@/lib/search/title-search';

import { ChatRow } from './chat-row';
import { getConversationTitle, listTitleUserIds } from './describe-conversation';
import { describePreview } from './describe-preview';
import { useUsersById } from './use-users-by-id';

interface ChatListProps {
  header?: ReactNode;
  onSelect: (conversationId: string) => void;
  onCreate: () => void;
}

export function ChatList({ header, onSelect, onCreate }: ChatListProps) {
  const { rows, isPending, errorCode, retry, hasMore, isLoadingMore, loadMore } =
    useConversations();
  const userId = useUser().id;
  const isConnected = useIsConnected();
  const currentTime = useCurrentTime();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const usersById = useUsersById(
    rows.flatMap(({ conversation, newestMessage }) =>
      listTitleUserIds(conversation, userId).concat(newestMessage?.senderId ?? []),
    ),
  );
  const items = rows.map((row) => ({
    row,
    title: getConversationTitle(row.conversation, userId, usersById),
    newestText: row.newestMessage?.preview ?? '',
  }));
  const matches = createTitleSearch(items, ['title', 'newestText'])(query);

  function renderEmpty(): ReactNode {
    if (isSearching) {
      return (
        <EmptyState
          icon="search"
          title="No chats found"
          message="Try a person’s, team’s or group’s name."
        />
      );
    }
    if (errorCode) {
      return <ErrorState title="Your chats haven’t loaded" errorCode={errorCode} onRetry={retry} />;
    }
    if (isPending && isConnected) return <RowsSkeleton label="Loading chats" />;
    if (isPending) {
      return (
        <EmptyState
          icon="wifi-off"
          tone="neutral"
          title="You’re offline"
          message="Your chats appear when you reconnect."
        />
      );
    }
    return (
      <EmptyState
        icon="message-square"
        title="No chats yet"
        message="Message a colleague or start a group, and share presentations and documents."
        action={{ label: 'Start a chat', icon: 'edit', onPress: onCreate }}
      />
    );
  }

  return (
    <ScreenList
      data={matches}
      keyExtractor={({ row }) => row.conversation.id}
      header={
        <>
          {header}
          {errorCode && rows.length > 0 && (
            <Notice
              tone="warning"
              message={`Your chats may be out of date. ${getUserMessage(errorCode)}`}
              action={{ label: 'Retry', onPress: retry }}
            />
          )}
          {(rows.length > 0 || isSearching) && (
            <SearchField placeholder="Search chats" value={query} onChangeText={setQuery} />
          )}
        </>
      }
      // A search would otherwise read every page, because its short list is always at its end.
      onEndReached={() => !isSearching && loadMore()}
      renderItem={({ item: { row, title }, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
          <ChatRow
            row={row}
            title={title}
            preview={describePreview(row, userId, usersById)}
            currentTime={currentTime}
            onPress={() => onSelect(row.conversation.id)}
          />
        </RowGroupItem>
      )}
      footer={
        hasMore && (
          <Button
            variant="secondary"
            label="Load older chats"
            isLoading={isLoadingMore}
            disabledReason={isConnected ? undefined : 'Connect to load older chats.'}
            onPress={loadMore}
          />
        )
      }
      empty={renderEmpty()}
    />
  );
}
