import type { ReactNode } from 'react';

import { PagedList } from '@/components/content/paged-list';
import { EmptyState } from '@/components/ui/empty-state';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSessions } from '@/hooks/use-sessions';
import { searchByClient } from '@/lib/personalisation/clients';

import { MeetingRow } from './meeting-row';

export function MeetingList({ header }: { header: ReactNode }) {
  const { sessions, query } = useSessions();
  const currentTime = useCurrentTime();

  return (
    <PagedList
      items={sessions}
      query={query}
      pluralNoun="meetings"
      search={{
        placeholder: 'Search by client',
        hint: 'Try the client’s name, company or email.',
        filter: searchByClient,
      }}
      header={header}
      renderRow={(session) => <MeetingRow session={session} currentTime={currentTime} />}
      empty={
        <EmptyState
          icon="calendar"
          title="No meetings yet"
          message="Each time you present, the meeting is saved here, with or without a signal."
        />
      }
    />
  );
}
