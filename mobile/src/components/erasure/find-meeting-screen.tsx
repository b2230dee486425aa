import { isErased, type ListedMeeting, MEETING_PAGE_SIZE } from '@deckroam/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useOfflineReason } from '@/components/admin/use-offline-reason';
import { PagedList } from '@/components/content/paged-list';
import { navigateBack } from '@/components/navigation/navigate-back';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { StackScreen } from '@/components/ui/stack-screen';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDisplayName } from '@/hooks/use-directory';
import { useWorkspace } from '@/hooks/use-workspace';
import { MEETINGS_QUERY_KEY } from '@/lib/erasure/cache-eraser';
import { formatDayAndTime } from '@/lib/format';
import { searchByClient } from '@/lib/personalisation/clients';

import { formatMeetingClient } from './describe-erasure';
import { EraseMeetingDialog } from './erase-meeting-dialog';
import { type MeetingFilter, MeetingFilters } from './meeting-filters';

function useOrganisationMeetings(filter: MeetingFilter) {
  const { backend } = useWorkspace().context;
  return useInfiniteQuery({
    queryKey: [...MEETINGS_QUERY_KEY, filter],
    queryFn: async ({ pageParam }) =>
      (await backend.call('listMeetings', { ...filter, after: pageParam })).meetings,
    initialPageParam: null as ListedMeeting | null,
    getNextPageParam: (page) => page[MEETING_PAGE_SIZE - 1],
    staleTime: 0,
    gcTime: 0,
  });
}

function MeetingMatchRow({ meeting, onPress }: { meeting: ListedMeeting; onPress?: () => void }) {
  const repName = useDisplayName(meeting.userId);
  const startedAt = formatDayAndTime(meeting.startedAt, useCurrentTime());
  const repAndTime = [repName, startedAt].filter(Boolean).join(' · ');
  const subtitle = `${meeting.presentationTitle}\n${repAndTime}`;
  const title = formatMeetingClient(meeting) || 'Unnamed client';

  if (isErased(meeting)) {
    const leading = <IconTile icon="user-x" tone="neutral" />;
    return <Row leading={leading} title={title} titleColor="textMuted" subtitle={subtitle} />;
  }
  const leading = <IconTile icon="calendar" />;
  return <Row leading={leading} title={title} subtitle={subtitle} hasChevron onPress={onPress} />;
}

export function FindMeetingScreen() {
  const [filter, setFilter] = useState<MeetingFilter>({ userId: null, latestStartedAt: null });
  const query = useOrganisationMeetings(filter);
  const offlineReason = useOfflineReason();
  const [chosenMeeting, setChosenMeeting] = useState<ListedMeeting | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function chooseMeeting(meeting: ListedMeeting) {
    setChosenMeeting(meeting);
    setIsConfirming(true);
  }

  return (
    <>
      <StackScreen
        title="Erase a meeting"
        subtitle="Choose one to erase its client data"
        onBack={navigateBack}
      >
        <PagedList
          items={query.data?.pages.flat() ?? []}
          query={query}
          pluralNoun="meetings"
          search={{
            placeholder: 'Search by client',
            hint: 'Try the client’s name or company, or choose a rep and a date.',
            filter: searchByClient,
          }}
          header={
            <>
              {offlineReason && query.data && <Notice icon="wifi-off" message={offlineReason} />}
              <MeetingFilters filter={filter} onChange={setFilter} />
            </>
          }
          renderRow={(meeting) => (
            <MeetingMatchRow
              meeting={meeting}
              onPress={offlineReason ? undefined : () => chooseMeeting(meeting)}
            />
          )}
          empty={
            <EmptyState
              icon="calendar"
              title="No meetings"
              message="Try another rep or date. A meeting appears here once its rep’s phone has synced."
            />
          }
        />
      </StackScreen>
      {chosenMeeting && (
        <EraseMeetingDialog
          meeting={chosenMeeting}
          isVisible={isConfirming}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
