import { getUserMessage } from '@deckroam/domain';

import type { StatusLabelProps } from '@/components/ui/status-label';
import type { ContentVersion } from '@/lib/content/content-item';
import type { DownloadActivity, InstalledVersion } from '@/lib/downloads/download-state';
import { formatFileSize } from '@/lib/format';

/** The short download state of the newest version, for a card or badge. */
export function describeDownload(
  content: ContentVersion,
  installed: InstalledVersion | undefined,
  activity: DownloadActivity | undefined,
): Required<StatusLabelProps> {
  if (activity?.state === 'downloading' || activity?.state === 'queued') {
    return { label: installed ? 'Updating' : 'Downloading', tone: 'accent', icon: 'download' };
  }
  if (installed?.isDamaged) return { label: 'Needs repair', tone: 'danger', icon: 'alert-circle' };
  if (installed && installed.version !== content.version) {
    return { label: `v${installed.version} ready offline`, tone: 'warning', icon: 'clock' };
  }
  if (installed) return { label: 'Ready offline', tone: 'success', icon: 'check-circle' };

  switch (activity?.state) {
    case 'waiting-for-wifi':
      return { label: 'Waiting for Wi-Fi', tone: 'warning', icon: 'wifi' };
    case 'waiting-for-connection':
      return { label: 'Not downloaded', tone: 'warning', icon: 'wifi-off' };
    case 'failed': {
      const label = activity.errorCode === 'storage-full' ? 'Needs space' : 'Download failed';
      return { label, tone: 'danger', icon: 'alert-circle' };
    }
    case undefined: {
      const label = `Download · ${formatFileSize(content.downloadSizeBytes)}`;
      return { label, tone: 'neutral', icon: 'download' };
    }
  }
}

export function describeDownloadFailure(
  activity: Extract<DownloadActivity, { state: 'failed' }>,
): string {
  return activity.missingBytes === null
    ? getUserMessage(activity.errorCode)
    : `There isn’t enough space on this phone. Free ${formatFileSize(activity.missingBytes)}, then try again.`;
}
