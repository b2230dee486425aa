import { type DraftSlide, listManifestPages } from '@deckroam/domain';

import type { DocumentSummary } from '@/lib/content/catalogue-records';
import { getDocumentContent } from '@/lib/content/content-item';
import { findSlidePage, type SlidePage } from '@/lib/editor/slide-page';

import { useDraftEditor } from './use-draft-editor';
import { useManifest } from './use-media';
import { usePublishedVersion } from './use-published-version';

export function useSlidePage(slide: DraftSlide, document: DocumentSummary | undefined): SlidePage {
  const published = usePublishedVersion(useDraftEditor().presentationId);
  const content = document ? getDocumentContent(document) : null;
  const { data: manifest } = useManifest(content);
  const pages = manifest ? listManifestPages(manifest) : [];
  return findSlidePage(slide, published, { content, pages });
}
