import {
  AppError,
  createEmptyDocument,
  createSlideRecord,
  resolveQuestionSlide,
  getVersionId,
  type LibraryDocument,
  listManifestFiles,
  listManifestPages,
  type Manifest,
  type ManifestSlide,
  type DraftSlide,
  type Page,
  type ParsedInput,
  type Presentation,
  sumFileSizes,
  type User,
} from '@deckroam/domain';

import type { FakeServer } from './fake-server';

export function createUntitledDocument(owner: User, id: string): LibraryDocument {
  return { ...createEmptyDocument(owner, { id, title: '', folder: '' }), updatedAt: Date.now() };
}

export function storeManifest(server: FakeServer, content: Manifest) {
  const [firstPage] = listManifestPages(content);
  if (!firstPage) throw new AppError('invalid-input', 'the manifest has no pages');
  const manifest = server.media.storeFile(JSON.stringify(content), 'application/json');
  const downloadSizeBytes = sumFileSizes([manifest, ...listManifestFiles(content)]);
  return { manifest, cover: firstPage.thumbnail, downloadSizeBytes };
}

/** Makes the document `ready`, with pages titled "Page 1", "Page 2" and so on. */
export function completeConversion(
  server: FakeServer,
  documentId: string,
  pageCount = 3,
): LibraryDocument {
  const pages = Array.from({ length: pageCount }, (_, index): Page => {
    const number = index + 1;
    return {
      id: `page-${number}`,
      image: server.media.storeFile(`image ${number} of ${documentId}`, 'image/webp'),
      thumbnail: server.media.storeFile(`thumbnail ${number} of ${documentId}`, 'image/webp'),
      width: 1920,
      height: 1080,
      title: `Page ${number}`,
      text: `Text of page ${number}`,
      notes: '',
      // The left edge of each page links to the last page.
      links: [{ x: 0, y: 0, width: 0.1, height: 1, target: { pageIndex: pageCount - 1 } }],
    };
  });
  const source = server.media.storeFile(`source of ${documentId}`, 'application/pdf');
  const summary = storeManifest(server, { schemaVersion: 1, kind: 'document', source, pages });
  return server.updateRecord('documents', documentId, {
    status: 'ready',
    upload: null,
    sourceUrl: source.sha256,
    pageImageUrls: pages.map(({ image }) => image.sha256),
    content: { ...summary, version: 1, pageIds: pages.map(({ id }) => id) },
  });
}

function resolveSlide(server: FakeServer, slide: DraftSlide): ManifestSlide {
  if (slide.question) return resolveQuestionSlide(slide);
  const { pageId, title, notes, ...options } = slide;
  const { documentId } = slide;
  const content = server.getRecord('documents', documentId)?.content;
  if (!content) throw new AppError('document-not-ready', `document ${documentId} has no content`);
  const pageIndex = content.pageIds.indexOf(pageId);
  const page = listManifestPages(server.media.readManifest(content.manifest))[pageIndex];
  if (!page) throw new AppError('page-missing', `document ${documentId} has no page ${pageId}`);
  return {
    ...options,
    pageIndex,
    page,
    title: title ?? page.title,
    notes: notes ?? page.notes,
  };
}

/** Returns the packages of the documents that the HTML5 slides come from. */
function collectPackages(server: FakeServer, slides: ManifestSlide[]): Manifest['packages'] {
  const entries = slides.flatMap((slide) => {
    if (!slide.page?.html) return [];
    const { content } = server.requireRecord('documents', slide.documentId);
    return Object.entries((content && server.media.readManifest(content.manifest).packages) ?? {});
  });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

export function publishVersion(
  server: FakeServer,
  owner: User,
  { presentationId, requestId, content, changeNote = '' }: ParsedInput<'publishPresentation'>,
): Presentation {
  const previous = server.getRecord('presentations', presentationId);
  if (previous && previous.createdBy !== owner.id) {
    throw new AppError('not-owner', `createdBy is ${previous.createdBy}`);
  }
  const versions = Array.from({ length: previous?.version ?? 0 }, (_, index) =>
    server.getRecord('presentationVersions', getVersionId(presentationId, index + 1)),
  );
  if (previous && versions.some((version) => version?.requestId === requestId)) return previous;

  const slides = content.slides.map((slide) => resolveSlide(server, slide));
  const fields = {
    ...content,
    ...storeManifest(server, {
      schemaVersion: 1,
      kind: 'presentation',
      slides,
      packages: collectPackages(server, slides),
    }),
    orgId: owner.orgId,
    version: (previous?.version ?? 0) + 1,
    publishedAt: Date.now(),
    documentVersions: Object.fromEntries(
      slides
        .flatMap(({ documentId }) => documentId ?? [])
        .map((documentId) => [
          documentId,
          server.requireRecord('documents', documentId).content?.version ?? 1,
        ]),
    ),
    slides: slides.map(createSlideRecord),
  };
  server.setRecord('presentationVersions', {
    ...fields,
    id: getVersionId(presentationId, fields.version),
    presentationId,
    publishedBy: owner.id,
    changeNote,
    requestId,
  });
  server.deleteRecord('presentationDrafts', presentationId);
  return server.setRecord('presentations', {
    ...fields,
    id: presentationId,
    status: previous?.status ?? 'published',
    assignedTeamIds: previous?.assignedTeamIds ?? [],
    assignedUserIds: previous?.assignedUserIds ?? [],
    createdBy: owner.id,
    updatedAt: fields.publishedAt,
  });
}
