import { randomUUID } from 'node:crypto';

import {
  type AppError,
  countSchema,
  idSchema,
  type LibraryDocument,
  timestampSchema,
  truncateText,
} from '@deckroam/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { readDocument, writeDocument } from '../documents/document-records';
import type { StagedUpload } from '../documents/staging';
import type { ServerContext } from '../server-context';
import { createConverter } from '../store/records';

export const CONVERSION_FUNCTION_TIMEOUT_SECONDS = 540;

/** Exceeds the function's timeout, so the holder of an expired lease is no longer running. */
export const JOB_DEADLINE_MS = (CONVERSION_FUNCTION_TIMEOUT_SECONDS + 30) * 1000;

const ERROR_MESSAGE_LENGTH = 1_000;

/** Exists exactly while its document is `converting`, and has that document's id. */
const conversionJobSchema = z.object({
  orgId: idSchema,
  documentId: idSchema,
  uploadId: idSchema,
  sizeBytes: countSchema,
  /** Null until an invocation claims the job. */
  leaseId: z.string().nullable(),
  /** After this time `sweepConversionJobs` fails the job. Claiming the job restarts it. */
  deadline: timestampSchema,
});
export type ConversionJob = z.infer<typeof conversionJobSchema>;

export function getJobs(firestore: Firestore) {
  return firestore
    .collection('conversionJobs')
    .withConverter(createConverter(conversionJobSchema.parse));
}

export function getJobReference(firestore: Firestore, documentId: string) {
  return getJobs(firestore).doc(documentId);
}

/** Creating a job triggers `runConversionJob`. */
export function enqueueJob(
  context: ServerContext,
  transaction: Transaction,
  upload: StagedUpload,
): void {
  transaction.create(getJobReference(context.firestore, upload.documentId), {
    ...upload,
    leaseId: null,
    deadline: context.getTime() + JOB_DEADLINE_MS,
  });
}

/** Returns null when the job is gone or another invocation has claimed it. */
export function claimJob(
  context: ServerContext,
  documentId: string,
): Promise<ConversionJob | null> {
  const reference = getJobReference(context.firestore, documentId);
  return context.firestore.runTransaction(async (transaction) => {
    const job = (await transaction.get(reference)).data();
    if (!job || job.leaseId !== null) return null;
    const lease = { leaseId: randomUUID(), deadline: context.getTime() + JOB_DEADLINE_MS };
    transaction.update(reference, lease);
    return { ...job, ...lease };
  });
}

/**
 * Calls `write` in a transaction if the stored job still equals `job`. Returns false otherwise:
 * the upload was cancelled or superseded, or the job was claimed, finished or swept.
 */
export function writeIfJobUnchanged(
  { firestore }: ServerContext,
  job: ConversionJob,
  write: (transaction: Transaction, document: LibraryDocument) => void,
): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const document = await readDocument(firestore, transaction, job.documentId);
    const storedJob = (await transaction.get(getJobReference(firestore, job.documentId))).data();
    if (!document || storedJob?.leaseId !== job.leaseId || storedJob.deadline !== job.deadline) {
      return false;
    }
    write(transaction, document);
    return true;
  });
}

/** Keeps the upload and its parts, so that `completeUpload` can convert them again. */
export async function failJob(
  context: ServerContext,
  job: ConversionJob,
  error: AppError,
): Promise<void> {
  await writeIfJobUnchanged(context, job, (transaction, document) => {
    transaction.delete(getJobReference(context.firestore, job.documentId));
    writeDocument(context, transaction, {
      ...document,
      status: 'failed',
      error: truncateText(error.message, ERROR_MESSAGE_LENGTH),
      errorCode: error.code,
    });
  });
}
