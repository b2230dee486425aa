import {
  AppError,
  canPublishPages,
  type DraftSlide,
  type HtmlPackages,
  listManifestPages,
  type ManifestSlide,
  type Page,
  resolvePageSlide,
  resolveQuestionSlide,
} from '@deckroam/domain';
import pLimit from 'p-limit';

import { loadManifest, MANIFEST_READ_CONCURRENCY } from '../media/manifests';
import type { ServerContext } from '../server-context';
import { getOrganisationRecords } from '../store/records';

interface LoadedContent {
  version: number;
  pages: Page[];
  packages?: HtmlPackages;
}

export function mergePackages(sources: { packages?: HtmlPackages }[]): HtmlPackages {
  return Object.fromEntries(sources.flatMap(({ packages = {} }) => Object.entries(packages)));
}

export async function loadDocumentContents(
  context: ServerContext,
  orgId: string,
  documentIds: string[],
): Promise<Map<string, LoadedContent>> {
  const documents = await getOrganisationRecords(
    context.firestore,
    'documents',
    orgId,
    documentIds,
  );
  const limit = pLimit(MANIFEST_READ_CONCURRENCY);
  const entries = await limit.map(documents.values(), async ({ id, status, content }) => {
    if (!content || !canPublishPages({ status, content })) {
      throw new AppError('document-not-ready', `document ${id} has status ${status}`);
    }
    const manifest = await loadManifest(context, orgId, content.manifest);
    return [
      id,
      { version: content.version, pages: listManifestPages(manifest), packages: manifest.packages },
    ] as const;
  });
  return new Map(entries);
}

/** Replaces each slide's `pageId` with the page, and fills in its default title and notes. */
export async function resolveSlides(
  context: ServerContext,
  orgId: string,
  slides: DraftSlide[],
): Promise<{
  slides: ManifestSlide[];
  documentVersions: Record<string, number>;
  packages: HtmlPackages;
}> {
  const documentIds = slides.flatMap((slide) => slide.documentId ?? []);
  const contents = await loadDocumentContents(context, orgId, documentIds);

  const resolvedSlides = slides.map((slide, slideIndex) => {
    if (slide.question) return resolveQuestionSlide(slide);
    const { documentId, pageId } = slide;
    const pages = contents.get(documentId)?.pages ?? [];
    const pageIndex = pages.findIndex((page) => page.id === pageId);
    const page = pages[pageIndex];
    if (!page) throw new AppError('page-missing', `document ${documentId} has no page ${pageId}`);
    return resolvePageSlide(slide, slideIndex, page, pageIndex);
  });
  const versions = [...contents].map(([documentId, { version }]) => [documentId, version]);
  return {
    slides: resolvedSlides,
    documentVersions: Object.fromEntries(versions),
    packages: mergePackages([...contents.values()]),
  };
}
