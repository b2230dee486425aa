import { join } from 'node:path';

import { AppError } from '@deckroam/domain';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import {
  claimJob,
  CONVERSION_FUNCTION_TIMEOUT_SECONDS,
  type ConversionJob,
  failJob,
  getJobReference,
  writeIfJobUnchanged,
} from './conversion-jobs';
import { convertAndStoreFile, type ConvertedFields } from './convert-and-store-file';
import { createProgressReporter } from './progress-reporter';
import { getConvertedUploadReference, writeDocument } from '../documents/document-records';
import { assembleParts, deleteParts } from '../documents/staging';
import type { ServerContext } from '../server-context';
import { getRecord } from '../store/records';
import { runInTemporaryDirectory } from '../temporary-directory';

/** Leaves time to record the failure before the function is terminated. */
export const CONVERSION_TIMEOUT_MS = (CONVERSION_FUNCTION_TIMEOUT_SECONDS - 60) * 1000;

/** Failures of the upload or the converter. Other messages can describe the infrastructure. */
const REPORTABLE_CODE = /^(file|conversion|upload)-/;

async function convertUpload(context: ServerContext, job: ConversionJob): Promise<ConvertedFields> {
  const controller = new AbortController();
  const { signal } = controller;
  const timer = setTimeout(() => {
    controller.abort(
      new AppError('conversion-timeout', `conversion exceeded ${CONVERSION_TIMEOUT_MS} ms`),
    );
  }, CONVERSION_TIMEOUT_MS);
  const reporter = createProgressReporter(context, job, () => {
    controller.abort(new AppError('cancelled', `upload ${job.uploadId} is no longer current`));
  });

  try {
    // Only the job that holds the lease can change the content, so this read stays current.
    const document = await getRecord(context.firestore, 'documents', job.documentId);
    return await runInTemporaryDirectory(async (directory) => {
      const file = await assembleParts(context.mediaStore, job, join(directory, 'source'), signal);
      return convertAndStoreFile(context, {
        orgId: job.orgId,
        file,
        previousContent: document?.content ?? null,
        signal,
        onProgress: reporter.reportProgress,
      });
    });
  } catch (error) {
    throw signal.aborted ? signal.reason : error;
  } finally {
    clearTimeout(timer);
    await reporter.waitUntilIdle();
  }
}

async function finishJob(
  context: ServerContext,
  job: ConversionJob,
  fields: ConvertedFields,
): Promise<void> {
  const { firestore, mediaStore } = context;
  const { documentId, uploadId } = job;
  const isFinished = await writeIfJobUnchanged(context, job, (transaction, document) => {
    transaction.delete(getJobReference(firestore, documentId));
    transaction.set(
      getConvertedUploadReference(firestore, documentId),
      { uploadIds: FieldValue.arrayUnion(uploadId) },
      { merge: true },
    );
    writeDocument(context, transaction, { ...document, ...fields });
  });
  if (isFinished) await deleteParts(mediaStore, job);
}

/** Converts a document's upload and marks the document ready or failed. Safe to repeat. */
export async function runConversionJob(context: ServerContext, documentId: string): Promise<void> {
  const job = await claimJob(context, documentId);
  if (!job) return;

  try {
    await finishJob(context, job, await convertUpload(context, job));
  } catch (error) {
    if (error instanceof AppError && error.code === 'cancelled') return;
    if (error instanceof AppError && REPORTABLE_CODE.test(error.code)) {
      return failJob(context, job, error);
    }
    logger.error(`Converting document ${documentId} failed`, error);
    await failJob(context, job, new AppError('conversion-failed', 'unexpected server error'));
  }
}
