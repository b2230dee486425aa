import { type DeviceFilter, getErrorCode, type SystemMetrics } from '@deckroam/domain';
import { type ReactNode, useState } from 'react';

import { QueryPlaceholder } from '@/components/admin/query-placeholder';
import { navigateBack } from '@/components/navigation/navigate-back';
import { Chip, ChipRow } from '@/components/ui/chip';
import { ErrorState } from '@/components/ui/error-state';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup, RowGroupItem } from '@/components/ui/row-group';
import { ScreenList } from '@/components/ui/screen-list';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionHeader } from '@/components/ui/section-header';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAction } from '@/hooks/use-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDevices, useSystemMetrics } from '@/hooks/use-system-metrics';
import { formatAge } from '@/lib/format';

import { DeviceRow } from './device-row';
import { MetricsSkeleton } from './metrics-skeleton';
import { MetricsSummary } from './metrics-summary';
import { RefreshNotice } from './refresh-notice';

const FILTERS: Record<DeviceFilter, { label: string; emptyTitle: string; emptyMessage: string }> = {
  all: {
    label: 'All',
    emptyTitle: 'No devices yet',
    emptyMessage: 'A phone shows here after its first sync.',
  },
  'not-ready': {
    label: 'Not ready',
    emptyTitle: 'Every device is ready',
    emptyMessage: 'No phone in use is missing assigned content.',
  },
  failed: {
    label: 'With failures',
    emptyTitle: 'No failures',
    emptyMessage: 'No phone reported one in the last 7 days.',
  },
};

export function MetricsScreen() {
  const { data: metrics, dataUpdatedAt, error, refetch } = useSystemMetrics();
  const time = useCurrentTime();

  function renderContent(): ReactNode {
    if (metrics) return <MetricsList metrics={metrics} error={error} refetch={refetch} />;
    return (
      <ScreenScrollView>
        {error ? (
          <ErrorState
            title="The metrics didn’t load"
            errorCode={getErrorCode(error)}
            onRetry={refetch}
          />
        ) : (
          <MetricsSkeleton />
        )}
      </ScreenScrollView>
    );
  }

  return (
    <StackScreen
      title="System metrics"
      subtitle={metrics && `Updated ${formatAge(dataUpdatedAt, time)}`}
      onBack={navigateBack}
    >
      {renderContent()}
    </StackScreen>
  );
}

interface MetricsListProps {
  metrics: SystemMetrics;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

function MetricsList({ metrics, error, refetch }: MetricsListProps) {
  const [filter, setFilter] = useState<DeviceFilter>('all');
  const time = useCurrentTime();
  const query = useDevices(filter);
  const refresh = useAction(() => Promise.all([refetch(), query.refetch()]));
  const devices = query.data?.pages.flat() ?? [];
  const { emptyTitle, emptyMessage } = FILTERS[filter];
  const refreshError = error ?? (query.isRefetchError ? query.error : null);

  return (
    <ScreenList
      data={devices}
      extraData={time}
      keyExtractor={({ id }) => id}
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage()
      }
      header={
        <>
          {refreshError && <RefreshNotice error={refreshError} onRetry={refresh.run} />}
          <MetricsSummary metrics={metrics} />
          <SectionHeader title="Devices" />
          <ChipRow>
            {(Object.keys(FILTERS) as DeviceFilter[]).map((name) => (
              <Chip
                key={name}
                label={FILTERS[name].label}
                isSelected={name === filter}
                onPress={() => setFilter(name)}
              />
            ))}
          </ChipRow>
        </>
      }
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === devices.length - 1}>
          <DeviceRow device={item} time={time} />
        </RowGroupItem>
      )}
      empty={
        query.data ? (
          <RowGroup>
            <Row
              leading={<IconTile icon="smartphone" tone="neutral" />}
              title={emptyTitle}
              subtitle={emptyMessage}
            />
          </RowGroup>
        ) : (
          <QueryPlaceholder query={query} subject="devices" />
        )
      }
      footer={
        query.isFetchNextPageError && (
          <RefreshNotice error={query.error} onRetry={query.fetchNextPage} />
        )
      }
    />
  );
}
