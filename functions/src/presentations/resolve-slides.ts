import {
  AppError,
  type DraftSlide,
  LIMITS,
  listManifestPages,
  type ManifestSlide,
  type Page,
  truncateText,
} from '@deckroam/domain';
import pLimit from 'p-limit';

import { loadManifest, MANIFEST_READ_CONCURRENCY } from '../media/manifests';
import type { ServerContext } from '../server-context';
import { getOrganisationRecords } from '../store/records';

async function loadDocumentContents(
  context: ServerContext,
  orgId: string,
  documentIds: string[],
): Promise<Map<string, { version: number; pages: Page[] }>> {
  const documents = await getOrganisationRecords(
    context.firestore,
    'documents',
    orgId,
    documentIds,
  );
  const limit = pLimit(MANIFEST_READ_CONCURRENCY);
  const entries = await limit.map(documents.values(), async ({ id, content }) => {
    if (!content) throw new AppError('document-not-ready', `document ${id} has no content`);
    const manifest = await loadManifest(context, orgId, content.manifest);
    return [id, { version: content.version, pages: listManifestPages(manifest) }] as const;
  });
  return new Map(entries);
}

/** Replaces each slide's `pageId` with the page, and fills in its default title and notes. */
export async function resolveSlides(
  context: ServerContext,
  orgId: string,
  slides: DraftSlide[],
): Promise<{ slides: ManifestSlide[]; documentVersions: Record<string, number> }> {
  const documentIds = slides.map((slide) => slide.documentId);
  const contents = await loadDocumentContents(context, orgId, documentIds);

  const resolvedSlides = slides.map(({ id, documentId, pageId, title, notes }, slideIndex) => {
    const pages = contents.get(documentId)?.pages ?? [];
    const pageIndex = pages.findIndex((page) => page.id === pageId);
    const page = pages[pageIndex];
    if (!page) throw new AppError('page-missing', `document ${documentId} has no page ${pageId}`);
    return {
      id,
      documentId,
      pageIndex,
      title: title || truncateText(page.title, LIMITS.titleLength) || `Slide ${slideIndex + 1}`,
      notes: notes ?? page.notes,
      page,
    };
  });
  const versions = [...contents].map(([documentId, { version }]) => [documentId, version]);
  return { slides: resolvedSlides, documentVersions: Object.fromEntries(versions) };
}
