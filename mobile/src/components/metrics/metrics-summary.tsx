import type { SystemMetrics } from '@deckroam/domain';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { MeterRow } from '@/components/ui/meter-row';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { StatTiles } from '@/components/ui/stat-tiles';
import { formatFileSize, formatCount } from '@/lib/format';

import { FAILURE_REASONS } from './describe-device';
import { ReadinessCard } from './readiness-card';

export function MetricsSummary({ metrics }: { metrics: SystemMetrics }) {
  const { users, devices, storage, failures } = metrics;
  const deviceCount = devices.readyCount + devices.notReadyCount;
  // Rounded down, so that 100% means every device.
  const readyPercent = Math.floor((100 * devices.readyCount) / deviceCount);

  return (
    <>
      <StatTiles
        stats={[
          { label: 'Active, 7 days', value: String(users.weekActiveCount) },
          { label: 'Ready offline', value: deviceCount > 0 ? `${readyPercent}%` : '–' },
          { label: 'Storage used', value: formatFileSize(storage.sizeBytes) },
        ]}
      />
      <ReadinessCard {...devices} />
      <FailedSyncs {...failures} />
      <ActiveUsers {...users} />
      <SectionHeader title="Storage used" />
      <RowGroup>
        <Row
          leading={<IconTile icon="database" />}
          title="Your content"
          subtitle={`${formatCount(storage.fileCount, 'file')}, including old versions`}
          value={formatFileSize(storage.sizeBytes)}
          isValueStrong
        />
        <Row
          leading={<IconTile icon="smartphone" />}
          title="Downloads"
          subtitle={`On ${formatCount(deviceCount, 'device')}`}
          value={formatFileSize(devices.usedBytes)}
          isValueStrong
        />
      </RowGroup>
    </>
  );
}

function SectionNote({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textMuted" isTabular>
      {text}
    </AppText>
  );
}

function FailedSyncs({ deviceCount, reasons }: SystemMetrics['failures']) {
  return (
    <>
      <SectionHeader
        title="Failed syncs, last 7 days"
        trailing={deviceCount > 0 && <SectionNote text={formatCount(deviceCount, 'device')} />}
      />
      <RowGroup>
        {deviceCount === 0 && (
          <Row
            leading={<IconTile icon="check-circle" tone="success" />}
            title="No failed syncs"
            subtitle="Being offline doesn’t count as a failure."
          />
        )}
        {reasons.map((entry) => (
          <Row
            key={entry.reason}
            leading={<IconTile icon={FAILURE_REASONS[entry.reason].icon} tone="danger" />}
            title={FAILURE_REASONS[entry.reason].title}
            value={formatCount(entry.deviceCount, 'device')}
          />
        ))}
      </RowGroup>
    </>
  );
}

function ActiveUsers({ accountCount, invitedCount, ...counts }: SystemMetrics['users']) {
  const periods = [
    { title: 'Last 24 hours', count: counts.dayActiveCount },
    { title: 'Last 7 days', count: counts.weekActiveCount },
    { title: 'Last 30 days', count: counts.monthActiveCount },
  ];
  return (
    <>
      <SectionHeader
        title="Active users"
        trailing={invitedCount > 0 && <SectionNote text={`${invitedCount} more invited`} />}
      />
      <RowGroup>
        {periods.map(({ title, count }) => (
          <MeterRow
            key={title}
            title={title}
            value={`${count} of ${accountCount}`}
            fraction={count / Math.max(accountCount, 1)}
          />
        ))}
      </RowGroup>
    </>
  );
}
