import { useStore } from 'zustand';

import { describeDownloadFailure } from '@/components/content/describe-download';
import { describeLastSync } from '@/components/sync/describe-sync-status';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { usePresentations } from '@/hooks/use-catalogue';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useIsConnected, useWorkspace } from '@/hooks/use-workspace';
import { getPresentationContent } from '@/lib/content/content-item';
import { showErrorToast } from '@/store/show-error-toast';

export function OfflineReadiness() {
  const workspace = useWorkspace();
  const { downloads } = workspace;
  const isConnected = useIsConnected();
  const lastSync = describeLastSync(useStore(workspace.lastSyncedAt.store), useCurrentTime());
  const installed = useStore(downloads.installed.store);
  const spaceFailure = useStore(downloads.activities.store, (activities) =>
    [...activities.values()]
      .filter((activity) => activity.state === 'failed')
      .find((activity) => activity.errorCode === 'storage-full'),
  );
  const contents = usePresentations()
    .filter(({ status }) => status === 'published')
    .map(getPresentationContent);
  if (contents.length === 0) return null;

  const readyCount = contents.filter(
    ({ itemId }) => installed.get(itemId)?.isDamaged === false,
  ).length;
  const outdated = contents.filter(
    ({ itemId, version }) =>
      installed.get(itemId)?.version !== version || installed.get(itemId)?.isDamaged,
  );
  const downloadAll = () =>
    downloads.download(...outdated.map(({ itemId }) => itemId)).catch(showErrorToast);

  return (
    <>
      <RowGroup>
        <Row
          leading={
            readyCount > 0 ? (
              <IconTile icon="check-circle" tone="success" />
            ) : (
              <IconTile icon="download" tone="neutral" />
            )
          }
          title={`${readyCount} of ${contents.length} ready offline`}
          subtitle={lastSync}
          trailing={
            outdated.length > 0 &&
            isConnected && <Button variant="plain" label="Download all" onPress={downloadAll} />
          }
        />
      </RowGroup>
      {spaceFailure && (
        <Notice
          tone="danger"
          icon="hard-drive"
          message={describeDownloadFailure(spaceFailure)}
          action={{ label: 'Retry', onPress: () => void downloads.reconcile() }}
        />
      )}
    </>
  );
}
