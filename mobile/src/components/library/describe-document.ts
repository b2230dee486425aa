import { describeDownload } from '@/components/content/describe-download';
import type { RowContentProps } from '@/components/ui/row-content';
import { describeUpload } from '@/components/upload/describe-upload';
import type { DocumentSummary } from '@/lib/content/catalogue-records';
import { getDocumentContent } from '@/lib/content/content-item';
import type { DownloadActivity, InstalledVersion } from '@/lib/downloads/download-state';
import { formatFileSize } from '@/lib/format';
import type { PendingState } from '@/lib/library/library-item';
import type { QueueItem } from '@/lib/sync/queue-item';

import { DOCUMENT_KIND_LABELS } from './document-kind-labels';

type RowStatus = Pick<RowContentProps, 'subtitle' | 'subtitleTone' | 'progress'>;

export function describePendingRow(state: PendingState, sentFraction: number): RowStatus {
  const { detail, summary, tone, progress } = describeUpload(state, sentFraction);
  return {
    subtitle: summary ?? detail,
    subtitleTone: progress === undefined ? tone : 'neutral',
    progress,
  };
}

interface ReadyRowState {
  document: DocumentSummary;
  queuedEdit: QueueItem | undefined;
  installed: InstalledVersion | undefined;
  activity: DownloadActivity | undefined;
}

/** Returns the most urgent fact about a converted document, or else its type and size. */
export function describeReadyRow(state: ReadyRowState): RowStatus {
  const { document, queuedEdit, installed, activity } = state;
  if (queuedEdit?.status === 'failed') {
    return { subtitle: 'Your changes weren’t saved', subtitleTone: 'danger' };
  }
  if (queuedEdit) return { subtitle: 'Changes waiting to sync', subtitleTone: 'warning' };

  const kindLabel = DOCUMENT_KIND_LABELS[document.kind];
  const content = getDocumentContent(document);
  if (!content || !activity) {
    return { subtitle: `${kindLabel} · ${formatFileSize(document.sizeBytes)}` };
  }
  const { label, tone } = describeDownload(content, installed, activity);
  if (activity.state === 'downloading' || activity.state === 'queued') {
    const progress = activity.state === 'downloading' ? activity.progress : 0;
    return { subtitle: `${kindLabel} · ${label}`, progress };
  }
  const isOutdated = installed !== undefined && installed.version !== content.version;
  return { subtitle: `${isOutdated ? 'Out of date' : kindLabel} · ${label}`, subtitleTone: tone };
}
