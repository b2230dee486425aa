import type { Device } from '@deckroam/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryPlaceholder } from '@/components/admin/query-placeholder';
import { navigateBack } from '@/components/navigation/navigate-back';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionHeader } from '@/components/ui/section-header';
import { StackScreen } from '@/components/ui/stack-screen';
import { StatTiles } from '@/components/ui/stat-tiles';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDisplayName } from '@/hooks/use-directory';
import { useDevice } from '@/hooks/use-system-metrics';
import { formatFileSize, formatDayAndTime } from '@/lib/format';

import {
  describeDeviceStatus,
  describeFailure,
  describeModel,
  listRecentFailures,
} from './describe-device';
import { RefreshNotice } from './refresh-notice';

export function DeviceScreen() {
  const { query, device } = useDevice(useLocalSearchParams<{ id: string }>().id);
  if (device) {
    const notice = query.error && <RefreshNotice error={query.error} onRetry={query.refetch} />;
    return <DeviceDetails device={device} notice={notice} />;
  }
  return (
    <StackScreen title="Device" onBack={navigateBack}>
      <ScreenScrollView>
        {device === null ? (
          <EmptyState
            icon="smartphone"
            title="This device is no longer listed"
            message="A device is removed when its user is deactivated or deleted."
          />
        ) : (
          <QueryPlaceholder query={query} subject="this device" />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}

function DeviceDetails({ device, notice }: { device: Device; notice: ReactNode }) {
  const name = useDisplayName(device.userId);
  const time = useCurrentTime();
  const { lastSyncedAt, readyItemCount, assignedItemCount } = device;

  return (
    <StackScreen
      title={name ?? 'Device'}
      titleVariant="title"
      subtitle={describeModel(device)}
      trailing={<Badge {...describeDeviceStatus(device, time)} />}
      onBack={navigateBack}
    >
      <ScreenScrollView>
        {notice}
        <StatTiles
          stats={[
            { label: 'Ready offline', value: `${readyItemCount}/${assignedItemCount}` },
            { label: 'Pending', value: String(device.pendingItemCount) },
            { label: 'Failed', value: String(device.failedItemCount) },
          ]}
        />
        <SectionHeader title="Failures, last 7 days" />
        <FailureList device={device} time={time} />
        <SectionHeader title="Details" />
        <RowGroup>
          <Row
            title="Last sync"
            value={lastSyncedAt === null ? 'Never' : formatDayAndTime(lastSyncedAt, time)}
          />
          <Row title="Last report" value={formatDayAndTime(device.reportedAt, time)} />
          <Row title="Downloads" value={formatFileSize(device.usedBytes)} />
          <Row title="System" value={device.system || 'Unknown'} />
          <Row title="App version" value={device.appVersion || 'Unknown'} />
        </RowGroup>
      </ScreenScrollView>
    </StackScreen>
  );
}

function FailureList({ device, time }: { device: Device; time: number }) {
  const failures = listRecentFailures(device, time);
  return (
    <RowGroup>
      {failures.length === 0 && (
        <Row
          leading={<IconTile icon="check-circle" tone="success" />}
          title="No failures reported"
        />
      )}
      {failures.map((failure, index) => {
        const { icon, title, advice } = describeFailure(failure);
        const { occurrenceCount, lastOccurredAt } = failure;
        const repeats = occurrenceCount > 1 ? ` · ${occurrenceCount} times` : '';
        return (
          <Row
            key={index}
            leading={<IconTile icon={icon} tone="danger" />}
            title={title}
            subtitle={`${advice}\n${formatDayAndTime(lastOccurredAt, time)}${repeats}`}
          />
        );
      })}
    </RowGroup>
  );
}
