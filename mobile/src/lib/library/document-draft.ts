import { type DraftContent, LIMITS } from '@deckroam/domain';

import type { DocumentSummary } from '@/lib/content/catalogue-records';
import type { IdGenerator } from '@/services/device';

/** Returns a draft with a slide for each page of `document`, up to `LIMITS.slideCount`. */
export function createDocumentDraft(document: DocumentSummary, ids: IdGenerator): DraftContent {
  const pageIds = document.content?.pageIds.slice(0, LIMITS.slideCount) ?? [];
  return {
    title: document.title,
    tags: [],
    personalFields: [],
    expiresAt: null,
    slides: pageIds.map((pageId) => ({
      id: ids.createId(),
      documentId: document.id,
      pageId,
      title: null,
      notes: null,
    })),
  };
}
