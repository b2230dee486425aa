import { router } from 'expo-router';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { describeUpload } from '@/components/upload/describe-upload';
import { useSentFraction } from '@/hooks/use-library';
import { useUser, useWorkspace } from '@/hooks/use-workspace';
import { getDocumentContent } from '@/lib/content/content-item';
import { formatBytes } from '@/lib/format';
import type { LibraryItem } from '@/lib/library/library-item';
import { showErrorToast } from '@/store/show-error-toast';

import { DOCUMENT_KIND_LABELS } from './document-kind-labels';

export const PREVIEW_WIDTH = 64;

export function DocumentRow({ item }: { item: LibraryItem }) {
  const { id, title, state } = item;
  const { uploads } = useWorkspace();
  const isOwner = useUser().id === item.ownerId;
  const sentFraction = useSentFraction(id);
  const openDocument = () => router.push(`/documents/${id}`);

  if (state.status === 'ready') {
    const content = getDocumentContent(state.document);
    return (
      <Row
        title={title}
        subtitle={`${DOCUMENT_KIND_LABELS[state.document.kind]} · ${formatBytes(item.sizeBytes)}`}
        leading={
          <MediaThumbnail
            content={content}
            file={content?.cover}
            width={PREVIEW_WIDTH}
            placeholderIcon="file-text"
          />
        }
        hasChevron
        onPress={openDocument}
      />
    );
  }

  const { detail, summary, tone, icon, progress } = describeUpload(state, sentFraction);
  const canRetry = isOwner && state.status === 'failed';
  return (
    <Row
      title={title}
      subtitle={summary ?? detail}
      subtitleTone={progress === undefined ? tone : 'neutral'}
      progress={progress}
      leading={<IconTile icon={icon} tone={tone} width={PREVIEW_WIDTH} />}
      trailing={
        canRetry && (
          <Button
            variant="plain"
            label="Retry"
            accessibilityLabel={`Retry ${title}`}
            onPress={() => void uploads.retry(id).catch(showErrorToast)}
          />
        )
      }
      onPress={openDocument}
    />
  );
}
