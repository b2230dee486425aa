import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useDownloadActivity } from '@/hooks/use-download';
import { useWorkspace } from '@/hooks/use-workspace';
import type { ContentVersion } from '@/lib/content/content-item';
import { showErrorToast } from '@/store/show-error-toast';

import { describeDownloadFailure } from './describe-download';

/** The progress of an unfinished download, or why it has stopped and how to continue it. */
export function DownloadNotice({ content }: { content: ContentVersion }) {
  const { downloads } = useWorkspace();
  const activity = useDownloadActivity(content.itemId);
  const startDownload = () => void downloads.download(content.itemId).catch(showErrorToast);

  switch (activity?.state) {
    case undefined:
      return null;
    case 'queued':
      return <ProgressBar label="Download" progress={0} />;
    case 'downloading':
      return <ProgressBar label="Download" progress={activity.progress} />;
    case 'waiting-for-connection':
      return (
        <Notice
          tone="warning"
          icon="wifi-off"
          message={`Version ${content.version} will download when you’re online.`}
        />
      );
    case 'waiting-for-wifi':
      return (
        <Notice
          tone="warning"
          icon="wifi"
          // U+2011 is a non-breaking hyphen.
          message={`Version ${content.version} is waiting for Wi\u2011Fi.`}
          action={{ label: 'Download now', onPress: startDownload }}
        />
      );
    case 'failed':
      return (
        <Notice
          tone="danger"
          message={describeDownloadFailure(activity)}
          action={{ label: 'Retry', onPress: startDownload }}
        />
      );
  }
}
