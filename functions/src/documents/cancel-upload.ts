import { type CallableOutput, discardUpload, type ParsedInput, type User } from '@deckroam/domain';

import { assertManager, assertOwner } from '../auth/authorisation';
import { getJobReference } from '../conversion/conversion-jobs';
import type { ServerContext } from '../server-context';
import { getDocumentReference, readDocument, writeDocument } from './document-records';
import { deleteParts, getStagedUpload } from './staging';
import { incrementContentRevision } from '../store/records';

/** A document with content is ready again; one without is deleted. */
export async function cancelUpload(
  context: ServerContext,
  caller: User,
  { documentId, uploadId }: ParsedInput<'cancelUpload'>,
): Promise<CallableOutput<'cancelUpload'>> {
  assertManager(caller);
  const { firestore, mediaStore } = context;

  const cancelledUpload = await firestore.runTransaction(async (transaction) => {
    const document = await readDocument(firestore, transaction, documentId);
    if (!document) return null;
    assertOwner(caller, document);
    if (document.upload?.id !== uploadId) return null;

    transaction.delete(getJobReference(firestore, documentId));
    if (document.content) {
      writeDocument(context, transaction, discardUpload(document));
    } else {
      transaction.delete(getDocumentReference(firestore, documentId));
      incrementContentRevision(firestore, transaction, document.orgId);
    }
    return getStagedUpload(document, document.upload);
  });

  if (cancelledUpload) await deleteParts(mediaStore, cancelledUpload);
  return {};
}
