import {
  type DocumentPages,
  listManifestPages,
  type Manifest,
  planUpdate,
  presentationManifestSchema,
  type UpdatePlan,
} from '@deckroam/domain';

import type { DocumentSummary, PresentationSummary } from '@/lib/content/catalogue-records';
import {
  type ContentVersion,
  getDocumentContent,
  getPresentationContent,
} from '@/lib/content/content-item';
import type { Workspace } from '@/lib/workspace';

export interface OutdatedPresentation {
  presentation: PresentationSummary;
  /** The content of each document that was replaced after the presentation was published. */
  documents: ContentVersion[];
}

export interface PresentationUpdate extends OutdatedPresentation {
  plan: UpdatePlan;
}

/** Compares version numbers only. `loadUpdatePlan` tells whether any slide is affected. */
export function listOutdatedPresentations(
  presentations: PresentationSummary[],
  documents: DocumentSummary[],
): OutdatedPresentation[] {
  const replacedDocuments = documents
    .filter(({ content }) => content && content.version > 1)
    .flatMap((document) => getDocumentContent(document) ?? []);
  return presentations
    .filter(({ status }) => status === 'published')
    .map((presentation) => ({
      presentation,
      documents: replacedDocuments.filter(
        ({ source, version }) => (presentation.documentVersions[source.id] ?? version) < version,
      ),
    }))
    .filter((outdated) => outdated.documents.length > 0)
    .sort((first, second) => first.presentation.title.localeCompare(second.presentation.title));
}

export async function loadUpdatePlan(
  { presentation, documents }: OutdatedPresentation,
  loadManifest: (content: ContentVersion) => Promise<Manifest>,
): Promise<UpdatePlan> {
  async function loadPages(content: ContentVersion): Promise<[string, DocumentPages]> {
    const pages = listManifestPages(await loadManifest(content));
    return [content.source.id, { version: content.version, pages }];
  }
  const [manifest, entries] = await Promise.all([
    loadManifest(getPresentationContent(presentation)),
    Promise.all(documents.map(loadPages)),
  ]);
  const { slides } = presentationManifestSchema.parse(manifest);
  return planUpdate({ slides, documentVersions: presentation.documentVersions }, new Map(entries));
}

/** False when the page of every slide is gone, which would leave the presentation no cover. */
export function canApplyUpdate({ plan }: PresentationUpdate): boolean {
  return plan.slides.some(({ page }) => page);
}

/** A retry after a lost reply publishes nothing, because no slide is left to change. */
export async function applyUpdate(
  { context, catalogue, scheduler }: Workspace,
  { presentation, documents, plan }: PresentationUpdate,
): Promise<void> {
  try {
    const result = await context.backend.call('updatePresentation', {
      presentationId: presentation.id,
      requestId: context.services.ids.createId(),
      documentIds: documents.map(({ source }) => source.id),
      removedSlideIds: plan.removedSlides.map(({ id }) => id),
    });
    await catalogue.savePresentation(result.presentation);
  } finally {
    // After a refusal, this brings the records that the plan should have been made from.
    void scheduler.triggerSync();
  }
}
