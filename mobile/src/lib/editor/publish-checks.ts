import { type DraftContent, type DraftSlide, publishableContentSchema } from '@deckroam/domain';

import type { DocumentSummary } from '@/lib/content/catalogue-records';

export type SlideProblem = 'document-missing' | 'document-not-ready' | 'page-missing';

/** Applies the server's rule for publishing a slide. `document` is undefined once deleted. */
export function getSlideProblem(
  slide: DraftSlide,
  document: DocumentSummary | undefined,
): SlideProblem | null {
  if (!document) return 'document-missing';
  if (!document.content) return 'document-not-ready';
  return document.content.pageIds.includes(slide.pageId) ? null : 'page-missing';
}

/** Returns the user's text for the first reason that `content` cannot be published. */
export function findPublishBlocker(
  content: DraftContent,
  documentsById: ReadonlyMap<string, DocumentSummary>,
): string | undefined {
  const result = publishableContentSchema.safeParse(content);
  if (!result.success) return result.error.issues[0]?.message;

  const [firstNumber, ...otherNumbers] = content.slides.flatMap((slide, index) =>
    getSlideProblem(slide, documentsById.get(slide.documentId)) ? [index + 1] : [],
  );
  if (firstNumber === undefined) return undefined;
  return otherNumbers.length === 0
    ? `Slide ${firstNumber} isn’t available. Remove it to publish.`
    : `Remove ${otherNumbers.length + 1} unavailable slides, starting with slide ${firstNumber}.`;
}
