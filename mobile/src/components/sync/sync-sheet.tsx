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
import { useAccountManager } from '@/hooks/use-access';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useUnsentItems } from '@/hooks/use-unsent-items';
import { useIsConnected, useWorkspace } from '@/hooks/use-workspace';
import { formatCount } from '@/lib/format';
import type { SyncStatus } from '@/lib/sync/sync-status';

import { describeLastSync, describeSyncStatus } from './describe-sync-status';
import { UnsentItemRow } from './unsent-item-row';

const MAXIMUM_ROW_COUNT = 30;

const HEADLINES: Record<SyncStatus['state'], string> = {
  synced: 'All your work is synced',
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
  const accountManager = useAccountManager();
  const { state, errorCode } = useSyncStatus();
  if (errorCode === 'token-missing') {
    return <Button label="Sign in" onPress={() => void accountManager.signOut('token-invalid')} />;
  }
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
  const items = useUnsentItems();
  const downloadCount = useStore(useWorkspace().downloads.activities.store, ({ size }) => size);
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
        {downloadCount > 0 && (
          <Row
            leading={<IconTile icon="download" tone="warning" />}
            title={`${formatCount(downloadCount, 'download')} unfinished`}
            subtitle="Each item shows its progress, or why it stopped."
          />
        )}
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
              <UnsentItemRow key={item.id} item={item} isOffline={status.state === 'offline'} />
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
