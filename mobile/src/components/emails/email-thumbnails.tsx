import type { EmailItem } from '@deckroam/domain';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { listPlayableSlides } from '@/components/slides/playable-slide';
import { SlideThumbnail } from '@/components/slides/slide-thumbnail';
import { useDocuments, usePresentation } from '@/hooks/use-catalogue';
import { useInstalledVersion } from '@/hooks/use-download';
import { useManifest } from '@/hooks/use-media';
import {
  type ContentVersion,
  getDocumentContent,
  getItemId,
  getPresentationContent,
} from '@/lib/content/content-item';

export const THUMBNAIL_WIDTH = 56;

/** Slide ids are stable, so any version of the item can supply the thumbnails. */
function useItemContent(item: EmailItem): ContentVersion | null {
  const installed = useInstalledVersion(getItemId(item));
  const presentation = usePresentation(item.id);
  const document = useDocuments().find(({ id }) => id === item.id);
  if (installed) return installed;
  if (item.kind === 'document') return document ? getDocumentContent(document) : null;
  return presentation ? getPresentationContent(presentation) : null;
}

export function ItemCover({ item }: { item: EmailItem }) {
  const content = useItemContent(item);
  return <MediaThumbnail content={content} file={content?.cover} width={THUMBNAIL_WIDTH} />;
}

export function ItemSlideThumbnail({ item, slideId }: { item: EmailItem; slideId: string }) {
  const content = useItemContent(item);
  const manifest = useManifest(content).data;
  const slides = content && manifest ? listPlayableSlides(content, manifest) : [];
  const slide = slides.find(({ id }) => id === slideId) ?? { content };
  return <SlideThumbnail slide={slide} personalValues={item.values} width={THUMBNAIL_WIDTH} />;
}
