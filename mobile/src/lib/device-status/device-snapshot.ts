import { type Device, MAXIMUM_DEVICE_TEXT_LENGTH } from '@deckroam/domain';

import type { Catalogue } from '@/lib/content/catalogue';
import { listAvailableContent } from '@/lib/content/content-item';
import type { DownloadManager } from '@/lib/downloads/download-manager';
import { sumDownloadSizes } from '@/lib/downloads/download-state';
import { isVisibleToUser } from '@/lib/sync/queue-item';
import type { SyncScheduler } from '@/lib/sync/sync-scheduler';
import type { WriteQueue } from '@/lib/sync/write-queue';
import type { UserContext } from '@/lib/user-context';

/** The parts of a workspace that the reporter observes. It changes none of them. */
export interface DeviceStatusSources {
  context: UserContext;
  catalogue: Catalogue;
  downloads: DownloadManager;
  queue: WriteQueue;
  scheduler: SyncScheduler;
}

/** The fields of a device record that do not depend on the time. */
export type DeviceSnapshot = Omit<
  Device,
  'id' | 'reportedAt' | 'lastSyncedAt' | 'failures' | 'lastFailureAt' | 'lastFailureTimes'
>;

/** Before its first sync a phone does not know what is assigned, so it is not ready. */
export function createDeviceSnapshot(
  { context, catalogue, downloads, queue }: DeviceStatusSources,
  hasSynced: boolean,
): DeviceSnapshot {
  const { user } = context.profile.getState();
  const { model, system, appVersion } = context.services.deviceInfo;
  const assignedItems = listAvailableContent(catalogue.state.get(), user).filter(
    ({ isAssigned }) => isAssigned,
  );
  const readyItems = assignedItems.filter(({ itemId, version }) => {
    const installed = downloads.installed.get(itemId);
    return installed?.version === version && !installed.isDamaged;
  });
  const queueItems = queue.items.listValues().filter(({ operation }) => isVisibleToUser(operation));
  const failedItemCount = queueItems.filter(({ status }) => status === 'failed').length;

  return {
    orgId: user.orgId,
    userId: user.id,
    model: model.slice(0, MAXIMUM_DEVICE_TEXT_LENGTH),
    system: system.slice(0, MAXIMUM_DEVICE_TEXT_LENGTH),
    appVersion: appVersion.slice(0, MAXIMUM_DEVICE_TEXT_LENGTH),
    status: hasSynced && readyItems.length === assignedItems.length ? 'ready' : 'not-ready',
    assignedItemCount: assignedItems.length,
    readyItemCount: readyItems.length,
    usedBytes: sumDownloadSizes(downloads.installed.listValues()),
    pendingItemCount: queueItems.length - failedItemCount,
    failedItemCount,
  };
}
