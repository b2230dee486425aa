import {
  AppError,
  assertFileSize,
  type CallableOutput,
  createEmptyDocument,
  type DocumentKind,
  type LibraryDocument,
  type ParsedInput,
  type User,
} from '@deckroam/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { assertIdPrefix, assertManager, assertOwner } from '../auth/authorisation';
import { getJobReference } from '../conversion/conversion-jobs';
import type { ServerContext } from '../server-context';
import { isUploadConverted, readDocument, writeDocument } from './document-records';
import { deleteParts, getPartKey, getStagedUpload, listMissingParts } from './staging';

type Input = ParsedInput<'beginUpload'>;

interface Registration {
  document: LibraryDocument;
  supersededUpload?: LibraryDocument['upload'];
}

/** A successful conversion replaces this with the kind that the file's content has. */
function inferKind(fileName: string): DocumentKind {
  if (/\.pptx?$/i.test(fileName)) return 'ppt';
  return /\.zip$/i.test(fileName) ? 'html5' : 'pdf';
}

async function registerUpload(
  context: ServerContext,
  transaction: Transaction,
  caller: User,
  input: Input,
): Promise<Registration> {
  const { firestore } = context;
  const { documentId, uploadId, title, folder, fileName, sizeBytes } = input;
  const existing = await readDocument(firestore, transaction, documentId);

  if (existing) {
    assertOwner(caller, existing);
    if (existing.upload?.id === uploadId) {
      if (existing.upload.sizeBytes === sizeBytes) return { document: existing };
      throw new AppError('invalid-input', `upload ${uploadId} began with another sizeBytes`);
    }
    if (await isUploadConverted(firestore, transaction, input)) return { document: existing };
    transaction.delete(getJobReference(firestore, documentId));
  } else {
    assertIdPrefix(caller, documentId);
  }

  // A replacement changes only the status and the upload until its conversion succeeds.
  const fields = existing?.content
    ? existing
    : {
        ...(existing ?? createEmptyDocument(caller, { id: documentId, title, folder })),
        title,
        folder,
        kind: inferKind(fileName),
        sizeBytes,
      };
  const document = writeDocument(context, transaction, {
    ...fields,
    status: 'uploading',
    error: null,
    errorCode: null,
    upload: { id: uploadId, fileName, sizeBytes, pageCount: 0, convertedPageCount: 0 },
  });
  return { document, supersededUpload: existing?.upload };
}

export async function beginUpload(
  context: ServerContext,
  caller: User,
  input: Input,
): Promise<CallableOutput<'beginUpload'>> {
  assertManager(caller);
  assertFileSize(input.sizeBytes);
  const { firestore, mediaStore } = context;

  const { document, supersededUpload } = await firestore.runTransaction((transaction) =>
    registerUpload(context, transaction, caller, input),
  );
  if (supersededUpload) await deleteParts(mediaStore, getStagedUpload(document, supersededUpload));
  if (document.upload?.id !== input.uploadId || document.status === 'converting') {
    return { document, missingParts: [] };
  }

  const upload = getStagedUpload(document, document.upload);
  const missingParts = await Promise.all(
    (await listMissingParts(mediaStore, upload)).map(async (part) => ({
      index: part.index,
      url: await mediaStore.getUploadUrl(getPartKey(upload, part), part.sizeBytes),
    })),
  );
  return { document, missingParts };
}
