import { randomBytes, randomUUID } from 'node:crypto';

import { type DraftSlide, type LibraryDocument, UPLOAD_PART_SIZE_BYTES } from '@deckroam/domain';

import { createId, type TestServer } from './test-server';
import { runConversionJob } from '../src/conversion/run-conversion-job';

/** Begins an upload as the server's manager, and returns its remaining steps. */
export async function beginTestUpload(
  server: TestServer,
  bytes: Buffer = randomBytes(100),
  documentId = createId(server.manager),
) {
  const key = { documentId, uploadId: randomUUID() };
  const input = { ...key, title: 'Deck', folder: '', fileName: 'a.pdf', sizeBytes: bytes.length };
  const { document, missingParts } = await server.call(server.manager, 'beginUpload', input);
  return {
    key,
    input,
    document,
    missingParts,
    sendParts(parts = missingParts): void {
      for (const { index, url } of parts) {
        const offset = index * UPLOAD_PART_SIZE_BYTES;
        const partBytes = bytes.subarray(offset, offset + UPLOAD_PART_SIZE_BYTES);
        server.mediaStore.objects.set(url.replace('put:', ''), partBytes);
      }
    },
    begin: () => server.call(server.manager, 'beginUpload', input),
    complete: () => server.call(server.manager, 'completeUpload', key),
    cancel: () => server.call(server.manager, 'cancelUpload', key),
    convert: () => runConversionJob(server.context, documentId),
    getDocument: () => server.getRecord('documents', documentId),
  };
}

/** Returns an upload whose conversion job is queued. */
export async function completeTestUpload(server: TestServer, bytes?: Buffer, documentId?: string) {
  const upload = await beginTestUpload(server, bytes, documentId);
  upload.sendParts();
  await upload.complete();
  return upload;
}

export async function createReadyDocument(server: TestServer): Promise<LibraryDocument> {
  const upload = await completeTestUpload(server);
  await upload.convert();
  return (await upload.getDocument()) as LibraryDocument;
}

export function createSlide(documentId: string, pageIndex: number): DraftSlide {
  return { id: randomUUID(), documentId, pageId: `1-${pageIndex}`, title: null, notes: null };
}

export function createPublishInput(presentationId: string, slides: DraftSlide[]) {
  const content = { title: 'Pitch', tags: [], personalFields: [], expiresAt: null, slides };
  return { presentationId, requestId: randomUUID(), content };
}

/** Publishes the first page of `document` as a new presentation of the server's manager. */
export async function publishFirstPage(server: TestServer, document: LibraryDocument) {
  const input = createPublishInput(createId(server.manager), [createSlide(document.id, 0)]);
  return (await server.call(server.manager, 'publishPresentation', input)).presentation;
}

export function listStagingKeys(server: TestServer): string[] {
  return [...server.mediaStore.objects.keys()].filter((key) => key.startsWith('staging/'));
}
