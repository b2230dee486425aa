import type { CallableOutput, ParsedInput, User } from '@deckroam/domain';

import { assertManager, assertOwner } from '../auth/authorisation';
import { getJobReference } from '../conversion/conversion-jobs';
import type { ServerContext } from '../server-context';
import { getDocumentReference, readDocument } from './document-records';
import { deleteParts, getStagedUpload } from './staging';
import { incrementContentRevision } from '../store/records';

/** `beginUpload` accepts only a document without content, so the document is deleted too. */
export async function cancelUpload(
  { firestore, mediaStore }: ServerContext,
  caller: User,
  { documentId, uploadId }: ParsedInput<'cancelUpload'>,
): Promise<CallableOutput<'cancelUpload'>> {
  assertManager(caller);

  const cancelledUpload = await firestore.runTransaction(async (transaction) => {
    const document = await readDocument(firestore, transaction, documentId);
    if (!document) return null;
    assertOwner(caller, document);
    if (document.upload?.id !== uploadId) return null;

    transaction.delete(getDocumentReference(firestore, documentId));
    transaction.delete(getJobReference(firestore, documentId));
    incrementContentRevision(firestore, transaction, document.orgId);
    return getStagedUpload(document, document.upload);
  });

  if (cancelledUpload) await deleteParts(mediaStore, cancelledUpload);
  return {};
}
