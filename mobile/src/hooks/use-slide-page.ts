import { type DraftSlide, listManifestPages, type Page } from '@deckroam/domain';

import type { DocumentSummary } from '@/lib/content/catalogue-records';
import { type ContentVersion, getDocumentContent } from '@/lib/content/content-item';

import { useDraftEditor } from './use-draft-editor';
import { useManifest } from './use-media';
import { usePublishedVersion } from './use-published-version';

/**
 * Returns a draft slide's page and the version to load its files from. The published version is
 * preferred when its thumbnail is current: it can be installed, and it outlives the document.
 */
export function useSlidePage(
  slide: DraftSlide,
  document: DocumentSummary | undefined,
): { page: Page | undefined; content: ContentVersion | null } {
  const published = usePublishedVersion(useDraftEditor().presentationId);
  const documentContent = document ? getDocumentContent(document) : null;
  const { data: manifest } = useManifest(documentContent);

  const publishedPage = published.slides?.find(({ id }) => id === slide.id)?.page;
  const documentPages = manifest ? listManifestPages(manifest) : [];
  const page = documentPages.find(({ id }) => id === slide.pageId) ?? publishedPage;
  const isPublished = page?.thumbnail.sha256 === publishedPage?.thumbnail.sha256;
  return { page, content: isPublished ? published.content : documentContent };
}
