import { isErased } from '@deckroam/domain';
import { type ReactNode, useState } from 'react';

import { PagedList } from '@/components/content/paged-list';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { useIsCrmConnected } from '@/hooks/use-crm';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSessions } from '@/hooks/use-sessions';
import { searchByClient } from '@/lib/personalisation/clients';

import { MeetingRow } from './meeting-row';

export function MeetingList({ header }: { header: ReactNode }) {
  const { sessions, query } = useSessions();
  const currentTime = useCurrentTime();
  const isCrmConnected = useIsCrmConnected();
  const [isFiltered, setIsFiltered] = useState(false);
  const unlogged = sessions.filter((session) => !session.crmLogged && !isErased(session));
  const filter = {
    isActive: isFiltered,
    controls: (
      <ChipRow>
        <Chip label="All" isSelected={!isFiltered} onPress={() => setIsFiltered(false)} />
        <Chip
          label="Not logged to CRM"
          icon="flag"
          isSelected={isFiltered}
          onPress={() => setIsFiltered(true)}
        />
      </ChipRow>
    ),
    empty: (
      <EmptyState
        icon="check-circle"
        tone="success"
        title="Nothing left to log"
        message={`Your ${query.hasNextPage ? 'recent ' : ''}meetings are all in Salesforce.`}
      />
    ),
  };

  return (
    <PagedList
      items={isCrmConnected && isFiltered ? unlogged : sessions}
      filter={isCrmConnected ? filter : undefined}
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
