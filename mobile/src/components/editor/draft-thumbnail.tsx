import type { DraftSlide } from '@deckroam/domain';

import { SlideThumbnail } from '@/components/slides/slide-thumbnail';
import type { RadiusToken } from '@/constants/theme';
import { useDraftPersonalFields } from '@/hooks/use-draft-editor';
import { useSlidePage } from '@/hooks/use-slide-page';
import type { DocumentSummary } from '@/lib/content/catalogue-records';
import { getPlaceholderValues } from '@/lib/personalisation/personal-values';

interface DraftThumbnailProps {
  slide: DraftSlide;
  document: DocumentSummary | undefined;
  width: number;
  radius?: RadiusToken;
}

/** Placed text shows the names of its fields. */
export function DraftThumbnail({ slide, document, ...frameProps }: DraftThumbnailProps) {
  const fields = useDraftPersonalFields();
  const slidePage = useSlidePage(slide, document);
  return (
    <SlideThumbnail
      slide={{ ...slide, ...slidePage }}
      personalValues={getPlaceholderValues(fields)}
      {...frameProps}
    />
  );
}
