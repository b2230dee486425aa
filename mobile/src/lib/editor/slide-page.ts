import {
  type DraftSlide,
  getDefaultSlideTitle,
  type ManifestSlide,
  type Page,
} from '@deckroam/domain';

import type { ContentVersion } from '@/lib/content/content-item';

export interface SlidePage {
  page: Page | undefined;
  /** The version to load the page's files from. */
  content: ContentVersion | null;
}

/** Returns the title that `slide` has while it has none of its own. */
export function getDefaultTitle(slide: DraftSlide, page: Page | undefined, index: number): string {
  return slide.question?.prompt ?? getDefaultSlideTitle(page?.title ?? '', index);
}

/**
 * Finds a draft slide's page. The published version is preferred as its source when its image is
 * current: it can be installed, and it outlives the document.
 */
export function findSlidePage(
  slide: DraftSlide,
  published: { content: ContentVersion | null; slides: ManifestSlide[] | undefined },
  document: { content: ContentVersion | null; pages: Page[] },
): SlidePage {
  if (slide.question) return { page: undefined, content: null };
  const publishedPage = published.slides?.find(({ id }) => id === slide.id)?.page;
  const page = document.pages.find(({ id }) => id === slide.pageId) ?? publishedPage;
  const isPublished = page?.image.sha256 === publishedPage?.image.sha256;
  return { page, content: isPublished ? published.content : document.content };
}
