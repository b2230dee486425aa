import { getUserMessage } from '@deckroam/domain';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import type { ModalProps } from '@/components/ui/modal-frame';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useIsConnected, useWorkspace } from '@/hooks/use-workspace';
import type { SyncStatus } from '@/lib/sync/sync-status';
import { sortQueueItems } from '@/lib/sync/write-queue';

import { describeLastSync, describeSyncStatus } from './describe-sync-status';
import { QueueItemRow } from './queue-item-row';

const MAXIMUM_ROW_COUNT = 30;

const HEADLINES: Record<SyncStatus['state'], string> = {
  synced: 'Everything is up to date',
  syncing: 'Syncing now',
  pending: 'Some changes are waiting',
  offline: 'You’re offline',
  failed: 'Something needs your attention',
};

export function SyncSheet(modalProps: ModalProps) {
  return (
    <Sheet title="Sync" footer={<SyncNowButton />} {...modalProps}>
      <SyncDetails />
    </Sheet>
  );
}

function SyncNowButton() {
  const workspace = useWorkspace();
  const isConnected = useIsConnected();
  const { state } = useSyncStatus();
  return (
    <Button
      label="Sync now"
      icon="refresh-cw"
      isLoading={state === 'syncing'}
      disabledReason={isConnected ? undefined : 'Deckroam syncs by itself when you’re back online.'}
      onPress={() => void workspace.refresh()}
    />
  );
}

function SyncDetails() {
  const status = useSyncStatus();
  const currentTime = useCurrentTime();
  const items = sortQueueItems(useStore(useWorkspace().queue.items.store).values());
  const failedItemsFirst = [
    ...items.filter((item) => item.status === 'failed'),
    ...items.filter((item) => item.status === 'pending'),
  ];
  const { icon, tone } = describeSyncStatus(status);

  return (
    <>
      <RowGroup>
        <Row
          leading={<IconTile icon={icon} tone={tone} />}
          title={HEADLINES[status.state]}
          subtitle={describeLastSync(status.lastSyncedAt, currentTime)}
        />
      </RowGroup>
      {status.state === 'failed' && status.errorCode && (
        <AppText variant="label" color="danger">
          {getUserMessage(status.errorCode)}
        </AppText>
      )}
      {items.length > 0 && (
        <>
          <SectionHeader title={`Saved on this phone (${items.length})`} />
          <RowGroup>
            {failedItemsFirst.slice(0, MAXIMUM_ROW_COUNT).map((item) => (
              <QueueItemRow key={item.id} item={item} isOffline={status.state === 'offline'} />
            ))}
          </RowGroup>
        </>
      )}
      {items.length > MAXIMUM_ROW_COUNT && (
        <AppText variant="caption" color="textMuted" isCentered>
          And {items.length - MAXIMUM_ROW_COUNT} more.
        </AppText>
      )}
    </>
  );
}
