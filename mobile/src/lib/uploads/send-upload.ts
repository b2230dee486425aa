import { getErrorCode, type LibraryDocument, listUploadParts } from '@deckroam/domain';

import { runTransfer, throwIfCancelled } from '@/lib/async/run-transfer';
import type { UserContext } from '@/lib/user-context';
import type { TransferOptions } from '@/services/file-store';

import type { UploadJob } from './upload-job';

/** Sends the parts that the store lacks, then starts conversion. */
export async function sendUpload(
  context: UserContext,
  job: UploadJob,
  path: string,
  options: TransferOptions,
): Promise<LibraryDocument> {
  await sendMissingParts(context, job, path, options);
  throwIfCancelled(options.signal);
  const { documentId, uploadId } = job;
  const { document } = await context.backend.call('completeUpload', { documentId, uploadId });
  return document;
}

async function sendMissingParts(
  context: UserContext,
  job: UploadJob,
  path: string,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  const { createdAt, errorCode, ...input } = job;
  const { missingParts } = await context.backend.call('beginUpload', input);
  const urls = new Map(missingParts.map(({ index, url }) => [index, url]));
  let hasSentPart = false;

  for (const part of listUploadParts(job.sizeBytes)) {
    const url = urls.get(part.index);
    if (url === undefined) continue;
    try {
      await runTransfer((transfer) => context.services.files.upload(url, path, part, transfer), {
        signal,
        onProgress: (sentBytes) => onProgress(part.offset + sentBytes),
      });
    } catch (error) {
      // A 403 for the first part is a refusal; after that, the URLs have expired.
      if (getErrorCode(error) !== 'media-url-expired' || !hasSentPart) throw error;
      return sendMissingParts(context, job, path, { signal, onProgress });
    }
    hasSentPart = true;
  }
  onProgress(job.sizeBytes);
}
