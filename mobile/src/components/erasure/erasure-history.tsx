import { type Erasure, getErrorCode, getUserMessage } from '@deckroam/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { SectionHeader } from '@/components/ui/section-header';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDisplayName } from '@/hooks/use-directory';
import { formatDayAndTime } from '@/lib/format';

import { describeCounts } from './describe-erasure';
import { isRunning } from './use-erasures';

export function ErasureNotice({ erasure }: { erasure: Erasure }) {
  if (isRunning(erasure)) {
    return (
      <Notice tone="warning" icon="clock" message="Erasing… It carries on if you leave the app." />
    );
  }
  const erased = describeCounts(erasure.counts) || 'no records so far';
  return <Notice tone="success" message={`Done. Erased ${erased}.`} />;
}

function ErasureRow({ erasure }: { erasure: Erasure }) {
  const time = formatDayAndTime(erasure.requestedAt, useCurrentTime());
  const requesterName = useDisplayName(erasure.requestedBy);
  const counts = describeCounts(erasure.counts);
  const status = isRunning(erasure)
    ? ({ icon: 'clock', tone: 'warning', title: `Erasing… ${counts}` } as const)
    : ({ icon: 'check', tone: 'success', title: counts || 'No records' } as const);
  return (
    <Row
      leading={<IconTile icon={status.icon} tone={status.tone} />}
      title={status.title}
      subtitle={[time, requesterName].filter(Boolean).join(' · ')}
    />
  );
}

export function ErasureHistory({ query }: { query: UseQueryResult<Erasure[]> }) {
  const { data: erasures, error } = query;
  if (erasures?.length === 0) return null;

  return (
    <>
      <SectionHeader title="Recent erasures" />
      {error && (
        <Notice
          tone="warning"
          message={getUserMessage(getErrorCode(error))}
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      )}
      {!erasures && !error && <RowsSkeleton label="Loading recent erasures" />}
      <RowGroup>
        {erasures?.map((erasure) => (
          <ErasureRow key={erasure.requestId} erasure={erasure} />
        ))}
      </RowGroup>
    </>
  );
}
