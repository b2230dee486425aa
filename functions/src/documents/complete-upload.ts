import { AppError, type CallableOutput, type ParsedInput, type User } from '@deckroam/domain';

import { assertManager, assertOwner } from '../auth/authorisation';
import { enqueueJob } from '../conversion/conversion-jobs';
import type { ServerContext } from '../server-context';
import { isUploadConverted, readDocument, writeDocument } from './document-records';
import { assertPartsComplete, getStagedUpload } from './staging';

export async function completeUpload(
  context: ServerContext,
  caller: User,
  input: ParsedInput<'completeUpload'>,
): Promise<CallableOutput<'completeUpload'>> {
  assertManager(caller);
  const { firestore, mediaStore } = context;

  return firestore.runTransaction(async (transaction) => {
    const document = await readDocument(firestore, transaction, input.documentId);
    assertOwner(caller, document);

    if (document.upload?.id !== input.uploadId) {
      if (await isUploadConverted(firestore, transaction, input)) return { document };
      throw new AppError('not-found', `document ${document.id} has no upload ${input.uploadId}`);
    }
    if (document.status === 'converting') return { document };

    const upload = getStagedUpload(document, document.upload);
    await assertPartsComplete(mediaStore, upload);
    enqueueJob(context, transaction, upload);
    return {
      document: writeDocument(context, transaction, {
        ...document,
        status: 'converting',
        error: null,
        errorCode: null,
        upload: { ...document.upload, pageCount: 0, convertedPageCount: 0 },
      }),
    };
  });
}
