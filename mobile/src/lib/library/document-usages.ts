import type { CatalogueRecords, PresentationStatus } from '@/lib/content/catalogue-records';

export interface DocumentUsage {
  presentationId: string;
  title: string;
  /** `draft` when only unpublished edits use the document. */
  status: PresentationStatus | 'draft';
}

/** Lists each presentation once whose newest version, or whose draft, has a page of the document. */
export function listDocumentUsages(
  documentId: string,
  { presentations, drafts }: Pick<CatalogueRecords, 'presentations' | 'drafts'>,
): DocumentUsage[] {
  const usages = new Map<string, DocumentUsage>();
  for (const { id, title, status, documentVersions } of presentations) {
    if (documentId in documentVersions) usages.set(id, { presentationId: id, title, status });
  }
  for (const { id, title, slides } of drafts) {
    if (usages.has(id) || !slides.some((slide) => slide.documentId === documentId)) continue;
    usages.set(id, { presentationId: id, title: title || 'Untitled', status: 'draft' });
  }
  return [...usages.values()].sort((first, second) => first.title.localeCompare(second.title));
}
