import {
  canPublishPages,
  type DraftContent,
  type DraftSlide,
  getUserMessage,
  isExpired,
  publishableContentSchema,
} from '@deckroam/domain';

import type { DocumentSummary } from '@/lib/content/catalogue-records';

export type SlideProblem = 'document-missing' | 'document-not-ready' | 'page-missing';

export function findSlideDocument(
  slide: DraftSlide,
  documentsById: ReadonlyMap<string, DocumentSummary>,
): DocumentSummary | undefined {
  return slide.question ? undefined : documentsById.get(slide.documentId);
}

/** Applies the server's rule for publishing a slide. `document` is undefined once deleted. */
export function getSlideProblem(
  slide: DraftSlide,
  document: DocumentSummary | undefined,
): SlideProblem | null {
  if (slide.question) return null;
  if (!document) return 'document-missing';
  if (!document.content || !canPublishPages(document)) return 'document-not-ready';
  return document.content.pageIds.includes(slide.pageId) ? null : 'page-missing';
}

/** Returns the user's text for the first reason that `content` cannot be published. */
export function findPublishBlocker(
  content: DraftContent,
  documentsById: ReadonlyMap<string, DocumentSummary>,
  time: number,
): string | undefined {
  const result = publishableContentSchema.safeParse(content);
  if (!result.success) return result.error.issues[0]?.message;
  if (isExpired(content, time)) return getUserMessage('expiry-passed');

  const problems = content.slides.map((slide) =>
    getSlideProblem(slide, findSlideDocument(slide, documentsById)),
  );
  const pendingIndex = problems.indexOf('document-not-ready');
  if (pendingIndex >= 0) return `Slide ${pendingIndex + 1}’s file isn’t ready yet.`;

  const [firstNumber, ...otherNumbers] = problems.flatMap((problem, index) =>
    problem ? [index + 1] : [],
  );
  if (firstNumber === undefined) return undefined;
  return otherNumbers.length === 0
    ? `Slide ${firstNumber} isn’t available. Remove it to publish.`
    : `Remove ${otherNumbers.length + 1} unavailable slides, starting at slide ${firstNumber}.`;
}
