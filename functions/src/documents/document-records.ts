import { idSchema, type LibraryDocument } from '@deckroam/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { ServerContext } from '../server-context';
import { createConverter, getCollection, incrementContentRevision } from '../store/records';

const convertedUploadSchema = z.object({ uploadIds: z.array(idSchema) });

export function getDocumentReference(firestore: Firestore, documentId: string) {
  return getCollection(firestore, 'documents').doc(documentId);
}

export async function readDocument(
  firestore: Firestore,
  transaction: Transaction,
  documentId: string,
): Promise<LibraryDocument | undefined> {
  return (await transaction.get(getDocumentReference(firestore, documentId))).data();
}

/** Writes the document with a new `updatedAt`, and increments the content revision. */
export function writeDocument(
  context: ServerContext,
  transaction: Transaction,
  fields: Omit<LibraryDocument, 'updatedAt'>,
): LibraryDocument {
  const document = { ...fields, updatedAt: context.getTime() };
  transaction.set(getDocumentReference(context.firestore, document.id), document);
  incrementContentRevision(context.firestore, transaction, document.orgId);
  return document;
}

/** Lists a document's successfully converted uploads, so that a repeated call is recognised. */
export function getConvertedUploadReference(firestore: Firestore, documentId: string) {
  return firestore
    .collection('convertedUploads')
    .withConverter(createConverter(convertedUploadSchema.parse))
    .doc(documentId);
}

export async function isUploadConverted(
  firestore: Firestore,
  transaction: Transaction,
  { documentId, uploadId }: { documentId: string; uploadId: string },
): Promise<boolean> {
  const snapshot = await transaction.get(getConvertedUploadReference(firestore, documentId));
  return snapshot.data()?.uploadIds.includes(uploadId) ?? false;
}
