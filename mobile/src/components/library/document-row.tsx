import { router } from 'expo-router';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { describeUpload } from '@/components/upload/describe-upload';
import { useDownloadActivity, useInstalledVersion } from '@/hooks/use-download';
import { useSentFraction } from '@/hooks/use-library';
import { useQueueItem } from '@/hooks/use-queue-item';
import { useUser, useWorkspace } from '@/hooks/use-workspace';
import { getDocumentContent, getItemId } from '@/lib/content/content-item';
import type { LibraryItem, PendingState, ReadyState } from '@/lib/library/library-item';
import { showErrorToast } from '@/store/show-error-toast';

import { describePendingRow, describeReadyRow } from './describe-document';
import { OfflineToggle } from './offline-toggle';

export const PREVIEW_WIDTH = 64;

function RetryButton({ id, title }: { id: string; title: string }) {
  const { uploads } = useWorkspace();
  return (
    <Button
      variant="plain"
      label="Retry"
      accessibilityLabel={`Retry ${title}`}
      onPress={() => void uploads.retry(id).catch(showErrorToast)}
    />
  );
}

function ReadyRow({ document, replacement }: ReadyState) {
  const { id, title } = document;
  const itemId = getItemId({ kind: 'document', id });
  const installed = useInstalledVersion(itemId);
  const activity = useDownloadActivity(itemId);
  const queuedEdit = useQueueItem(id);
  const sentFraction = useSentFraction(id);
  const content = getDocumentContent(document);
  const status = replacement
    ? describePendingRow(replacement, sentFraction)
    : describeReadyRow({ document, queuedEdit, installed, activity });

  return (
    <Row
      {...status}
      title={title}
      subtitle={replacement ? `New file · ${status.subtitle}` : status.subtitle}
      leading={
        <MediaThumbnail
          content={installed ?? content}
          file={(installed ?? content)?.cover}
          width={PREVIEW_WIDTH}
          placeholderIcon="file-text"
        />
      }
      trailing={content && <OfflineToggle key={id} content={content} />}
      onPress={() => router.push(`/documents/${id}`)}
    />
  );
}

function PendingRow({ item, state }: { item: LibraryItem; state: PendingState }) {
  const { id, title } = item;
  const isOwner = useUser().id === item.ownerId;
  const sentFraction = useSentFraction(id);
  const { icon, tone } = describeUpload(state, sentFraction);
  return (
    <Row
      {...describePendingRow(state, sentFraction)}
      title={title}
      leading={<IconTile icon={icon} tone={tone} width={PREVIEW_WIDTH} />}
      trailing={isOwner && state.status === 'failed' && <RetryButton id={id} title={title} />}
      onPress={() => router.push(`/documents/${id}`)}
    />
  );
}

export function DocumentRow({ item }: { item: LibraryItem }) {
  const { state } = item;
  return state.status === 'ready' ? (
    <ReadyRow {...state} />
  ) : (
    <PendingRow item={item} state={state} />
  );
}
