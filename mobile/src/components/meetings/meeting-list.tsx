import { calculateDurationMs, getErrorCode, type Session } from '@deckroam/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroupItem } from '@/components/ui/row-group';
import { ScreenList } from '@/components/ui/screen-list';
import { Skeleton } from '@/components/ui/skeleton';
import { sizes } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSessions } from '@/hooks/use-sessions';
import { formatDayAndTime, formatDuration } from '@/lib/format';

import { OUTCOMES } from './outcomes';

export function MeetingList({ header }: { header: ReactNode }) {
  const { sessions, query } = useSessions();
  const currentTime = useCurrentTime();
  const refresh = useAction(() => query.refetch());

  return (
    <ScreenList
      data={sessions}
      keyExtractor={(session) => session.id}
      header={header}
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === sessions.length - 1}>
          <MeetingRow session={item} currentTime={currentTime} />
        </RowGroupItem>
      )}
      empty={
        query.data ? (
          <EmptyState
            icon="calendar"
            title="No meetings yet"
            message="Each time you present, the meeting is saved here, with or without a signal."
          />
        ) : query.error ? (
          <ErrorState
            title="Your meetings haven’t loaded"
            errorCode={getErrorCode(query.error)}
            onRetry={query.refetch}
          />
        ) : (
          [0, 1, 2].map((key) => <Skeleton key={key} height={sizes.tabBar} radius="card" />)
        )
      }
    />
  );
}

function MeetingRow({ session, currentTime }: { session: Session; currentTime: number }) {
  const { label, icon, tone } = OUTCOMES[session.outcome];
  const isLocal = session.syncState === 'local';
  const details = [
    formatDayAndTime(session.startedAt, currentTime),
    formatDuration(calculateDurationMs(session)),
    isLocal ? 'Saved on phone' : session.outcome !== 'none' && label,
  ];
  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      title={session.presentationTitle}
      subtitle={details.filter(Boolean).join(' · ')}
      subtitleTone={isLocal ? 'warning' : 'neutral'}
      hasChevron
      onPress={() => router.push(`/meetings/${session.id}`)}
    />
  );
}
