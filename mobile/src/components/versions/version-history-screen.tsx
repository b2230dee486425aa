import { canManageContent, getErrorCode, getUserMessage } from '@deckroam/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { PresentationUnavailable } from '@/components/presentations/presentation-unavailable';
import { ErrorState } from '@/components/ui/error-state';
import { PinnedNotice } from '@/components/ui/pinned-notice';
import { RowGroupItem } from '@/components/ui/row-group';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { ScreenList } from '@/components/ui/screen-list';
import { StackScreen } from '@/components/ui/stack-screen';
import { usePresentation } from '@/hooks/use-catalogue';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useVersions } from '@/hooks/use-versions';
import { useUser } from '@/hooks/use-workspace';
import type { PresentationSummary } from '@/lib/content/catalogue-records';

import { RestoreDialog } from './restore-dialog';
import { THUMBNAIL_WIDTH, VersionRow } from './version-row';

export function VersionHistoryScreen() {
  const presentation = usePresentation(useLocalSearchParams<{ id: string }>().id);
  const isManager = canManageContent(useUser());
  if (!presentation || !isManager) return <PresentationUnavailable />;
  return <VersionHistory presentation={presentation} />;
}

function VersionHistory({ presentation }: { presentation: PresentationSummary }) {
  const isOwner = useUser().id === presentation.createdBy;
  const currentTime = useCurrentTime();
  const query = useVersions(presentation.id);
  const records = query.data?.pages.flat() ?? [];
  const [versionToRestore, setVersionToRestore] = useState<number | null>(null);
  const retryQuery = () =>
    void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  const skeleton = <RowsSkeleton label="Loading versions" leadingWidth={THUMBNAIL_WIDTH} />;

  return (
    <StackScreen title="Version history" subtitle={presentation.title} onBack={navigateBack}>
      {query.error && records.length > 0 && (
        <PinnedNotice
          tone="warning"
          message={`Some versions may be missing. ${getUserMessage(getErrorCode(query.error))}`}
          action={{ label: 'Retry', onPress: retryQuery }}
        />
      )}
      <ScreenList
        data={records}
        keyExtractor={(record) => record.id}
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === records.length - 1}>
            <VersionRow
              record={item}
              isCurrent={item.version === presentation.version}
              currentTime={currentTime}
              onRestore={isOwner ? () => setVersionToRestore(item.version) : undefined}
            />
          </RowGroupItem>
        )}
        footer={query.isFetchingNextPage && skeleton}
        empty={
          query.error ? (
            <ErrorState
              title="The versions didn’t load"
              errorCode={getErrorCode(query.error)}
              onRetry={query.refetch}
            />
          ) : (
            skeleton
          )
        }
      />
      {versionToRestore !== null && (
        <RestoreDialog
          presentation={presentation}
          version={versionToRestore}
          onRestored={() => void query.refetch()}
          onClosed={() => setVersionToRestore(null)}
        />
      )}
    </StackScreen>
  );
}
