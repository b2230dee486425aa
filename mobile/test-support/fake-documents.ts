import {
  AppError,
  discardUpload,
  getVersionId,
  listManifestFiles,
  listUploadParts,
  type MediaSource,
  type User,
} from '@deckroam/domain';

import {
  authenticateManager,
  authenticateUser,
  getClaims,
  type Handlers,
} from './fake-authentication';
import { createUntitledDocument } from './fake-content';
import { canRead } from './fake-rules';
import type { FakeServer } from './fake-server';

function listMissingParts(server: FakeServer, uploadId: string, sizeBytes: number) {
  return listUploadParts(sizeBytes)
    .map(({ index }) => ({ index, key: `staging/${uploadId}/${index}` }))
    .filter(({ key }) => !server.media.objects.has(key));
}

function listReadableHashes(server: FakeServer, user: User, source: MediaSource): string[] {
  if (!canRead(server, getClaims(user), `${source.kind}s`, source.id)) return [];
  const content =
    source.kind === 'document'
      ? server.getRecord('documents', source.id)?.content
      : server.getRecord('presentationVersions', getVersionId(source.id, source.version));
  if (!content) return [];
  const files = listManifestFiles(server.media.readManifest(content.manifest));
  return [content.manifest, ...files].map(({ sha256 }) => sha256);
}

export const documentHandlers = {
  beginUpload(server, { documentId, uploadId, title, folder, fileName, sizeBytes }, claims) {
    const user = authenticateManager(server, claims);
    const existing = server.getRecord('documents', documentId);
    const fields = existing?.content
      ? existing
      : { ...createUntitledDocument(user, documentId), title, folder, sizeBytes };
    const isSent = listMissingParts(server, uploadId, sizeBytes).length === 0;
    const document =
      existing && (isSent || existing.upload?.id === uploadId)
        ? existing
        : server.setRecord('documents', {
            ...fields,
            status: 'uploading',
            upload: { id: uploadId, fileName, sizeBytes, pageCount: 0, convertedPageCount: 0 },
          });
    const missingParts = listMissingParts(server, uploadId, sizeBytes).map(({ index, key }) => ({
      index,
      url: server.media.signUrl(key),
    }));
    return { document, missingParts };
  },

  /** The document stays `converting` until the test calls `completeConversion`. */
  completeUpload(server, { documentId, uploadId }, claims) {
    authenticateManager(server, claims);
    const document = server.requireRecord('documents', documentId);
    if (!document.upload) return { document };
    if (listMissingParts(server, uploadId, document.upload.sizeBytes).length > 0) {
      throw new AppError('upload-incomplete', `upload ${uploadId} lacks parts`);
    }
    const fields = { status: 'converting', error: null, errorCode: null } as const;
    return { document: server.updateRecord('documents', documentId, fields) };
  },

  cancelUpload(server, { documentId, uploadId }, claims) {
    authenticateManager(server, claims);
    const document = server.getRecord('documents', documentId);
    if (document?.upload?.id !== uploadId) return {};
    if (document.content) server.setRecord('documents', discardUpload(document));
    else server.deleteRecord('documents', documentId);
    return {};
  },

  assignDocument(server, { documentId, ...assignment }, claims) {
    authenticateManager(server, claims);
    return { document: server.updateRecord('documents', documentId, assignment) };
  },

  deleteDocument(server, { documentId }, claims) {
    authenticateManager(server, claims);
    server.deleteRecord('documents', documentId);
    return {};
  },

  getMediaUrls(server, { requests }, claims) {
    const user = authenticateUser(server, claims);
    const hashes = requests.flatMap(({ source, hashes }) =>
      listReadableHashes(server, user, source).filter((hash) => hashes.includes(hash)),
    );
    return { urls: Object.fromEntries(hashes.map((hash) => [hash, server.media.signUrl(hash)])) };
  },
} satisfies Partial<Handlers>;
