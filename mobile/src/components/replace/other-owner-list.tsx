import { router } from 'expo-router';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { PREVIEW_WIDTH } from '@/components/library/document-row';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { useDisplayName } from '@/hooks/use-directory';
import type { PresentationSummary } from '@/lib/content/catalogue-records';
import { getPresentationContent } from '@/lib/content/content-item';
import type { PresentationUpdate } from '@/lib/replace/presentation-updates';

function OtherOwnerRow({ presentation }: { presentation: PresentationSummary }) {
  const ownerName = useDisplayName(presentation.createdBy) ?? 'its owner';
  const content = getPresentationContent(presentation);
  return (
    <Row
      title={presentation.title}
      subtitle={`Flagged for ${ownerName} to update`}
      leading={<MediaThumbnail content={content} file={content.cover} width={PREVIEW_WIDTH} />}
      hasChevron
      onPress={() => router.push(`/presentations/${presentation.id}`)}
    />
  );
}

export function OtherOwnerList({ updates }: { updates: PresentationUpdate[] }) {
  return (
    <>
      <SectionHeader title="Owned by others" />
      <RowGroup>
        {updates.map(({ presentation }) => (
          <OtherOwnerRow key={presentation.id} presentation={presentation} />
        ))}
      </RowGroup>
    </>
  );
}
