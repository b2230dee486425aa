import type { CallableOutput, ParsedInput, User } from '@deckroam/domain';

import { createContentTarget, recordAuditEvent } from '../audit/record-audit-event';
import { assertManager, assertOwner } from '../auth/authorisation';
import { getJobReference } from '../conversion/conversion-jobs';
import type { ServerContext } from '../server-context';
import {
  getConvertedUploadReference,
  getDocumentReference,
  readDocument,
} from './document-records';
import { deleteParts, getStagedUpload } from './staging';
import { incrementContentRevision } from '../store/records';

/** Deletes no media: a published version lists its own files, and keeps working. */
export async function deleteDocument(
  context: ServerContext,
  caller: User,
  { documentId }: ParsedInput<'deleteDocument'>,
): Promise<CallableOutput<'deleteDocument'>> {
  assertManager(caller);
  const { firestore, mediaStore } = context;

  const abandonedUpload = await firestore.runTransaction(async (transaction) => {
    const document = await readDocument(firestore, transaction, documentId);
    if (!document) return null;
    assertOwner(caller, document);

    transaction.delete(getDocumentReference(firestore, documentId));
    transaction.delete(getJobReference(firestore, documentId));
    transaction.delete(getConvertedUploadReference(firestore, documentId));
    incrementContentRevision(firestore, transaction, document.orgId);
    recordAuditEvent(context, transaction, {
      actor: caller,
      action: 'document-deleted',
      target: createContentTarget('document', document),
    });
    return document.upload && getStagedUpload(document, document.upload);
  });

  if (abandonedUpload) await deleteParts(mediaStore, abandonedUpload);
  return {};
}
