import { router } from 'expo-router';
import { useState } from 'react';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { usePresentation } from '@/hooks/use-catalogue';
import { useDocumentUsages } from '@/hooks/use-library';
import { getPresentationContent } from '@/lib/content/content-item';
import type { DocumentUsage } from '@/lib/library/document-usages';

import { PREVIEW_WIDTH } from './document-row';

const COLLAPSED_COUNT = 3;
const STATUS_LABELS = {
  published: 'Published',
  archived: 'Archived',
  expired: 'Expired',
  draft: 'Your draft',
};

function UsageRow({ presentationId, title, status }: DocumentUsage) {
  const presentation = usePresentation(presentationId);
  const content = presentation && getPresentationContent(presentation);
  const path = `/presentations/${presentationId}`;
  return (
    <Row
      title={title}
      subtitle={STATUS_LABELS[status]}
      leading={
        content ? (
          <MediaThumbnail content={content} file={content.cover} width={PREVIEW_WIDTH} />
        ) : (
          <IconTile icon="edit-2" tone="neutral" width={PREVIEW_WIDTH} />
        )
      }
      hasChevron
      onPress={() => router.push(status === 'draft' ? `${path}/edit` : path)}
    />
  );
}

export function DocumentUsageList({ documentId }: { documentId: string }) {
  const usages = useDocumentUsages(documentId);
  const [isExpanded, setIsExpanded] = useState(false);
  if (usages.length === 0) return null;

  return (
    <>
      <SectionHeader title="Used in" />
      <RowGroup>
        {(isExpanded ? usages : usages.slice(0, COLLAPSED_COUNT)).map((usage) => (
          <UsageRow key={usage.presentationId} {...usage} />
        ))}
      </RowGroup>
      {usages.length > COLLAPSED_COUNT && (
        <Button
          variant="plain"
          label={isExpanded ? 'Show fewer' : `Show all ${usages.length} presentations`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
