import {
  AppError,
  createSlideRecord,
  documentManifestSchema,
  getVersionId,
  isUpdateNeeded,
  type LibraryDocument,
  type MediaFile,
  type Page,
  type ParsedInput,
  planUpdate,
  type Presentation,
  presentationManifestSchema,
} from '@deckroam/domain';

import { storeManifest } from './fake-content';
import type { FakeServer } from './fake-server';

export function readDocumentPages(server: FakeServer, documentId: string) {
  const { content } = server.requireRecord('documents', documentId);
  if (!content) return { version: 0, pages: [] };
  const { pages } = documentManifestSchema.parse(server.media.readManifest(content.manifest));
  return { version: content.version, pages };
}

/** Makes `pages` the document's next content version. */
export function replacePages(
  server: FakeServer,
  documentId: string,
  pages: Page[],
  source: MediaFile = server.media.storeFile(JSON.stringify(pages), 'application/pdf'),
): LibraryDocument {
  const summary = storeManifest(server, { schemaVersion: 1, kind: 'document', source, pages });
  const version = readDocumentPages(server, documentId).version + 1;
  return server.updateRecord('documents', documentId, {
    status: 'ready',
    upload: null,
    content: { ...summary, version, pageIds: pages.map(({ id }) => id) },
  });
}

export function publishUpdate(
  server: FakeServer,
  { presentationId, requestId, documentIds, removedSlideIds }: ParsedInput<'updatePresentation'>,
): Presentation {
  const previous = server.requireRecord('presentations', presentationId);
  const { slides } = presentationManifestSchema.parse(server.media.readManifest(previous.manifest));
  const documents = new Map(documentIds.map((id) => [id, readDocumentPages(server, id)]));
  const plan = planUpdate({ slides, documentVersions: previous.documentVersions }, documents);
  if (!isUpdateNeeded(plan)) return previous;
  if (plan.removedSlides.some(({ id }) => !removedSlideIds.includes(id))) {
    throw new AppError('update-outdated', 'removedSlideIds lacks a slide whose page is gone');
  }

  const presentation = {
    ...previous,
    ...storeManifest(server, { schemaVersion: 1, kind: 'presentation', slides: plan.slides }),
    version: previous.version + 1,
    documentVersions: plan.documentVersions,
    slides: plan.slides.map(createSlideRecord),
  };
  server.setRecord('presentationVersions', {
    ...presentation,
    id: getVersionId(presentationId, presentation.version),
    presentationId,
    publishedBy: previous.createdBy,
    changeNote: '',
    requestId,
  });
  return server.setRecord('presentations', presentation);
}
