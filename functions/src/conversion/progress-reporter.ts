import * as logger from 'firebase-functions/logger';

import { getDocumentReference } from '../documents/document-records';
import type { ServerContext } from '../server-context';
import { type ConversionJob, writeIfJobUnchanged } from './conversion-jobs';

const PROGRESS_INTERVAL_MS = 1_000;

/**
 * Writes progress to the document's `upload`, at most once per interval. The content revision
 * stays unchanged, because only the uploader watches progress.
 */
export function createProgressReporter(
  context: ServerContext,
  job: ConversionJob,
  onLeaseLost: () => void,
) {
  const reference = getDocumentReference(context.firestore, job.documentId);
  let pendingWrite: Promise<void> | null = null;
  let nextWriteTime = 0;

  async function writeProgress(convertedPageCount: number, pageCount: number): Promise<void> {
    try {
      const holdsLease = await writeIfJobUnchanged(context, job, (transaction) => {
        transaction.update(reference, {
          'upload.convertedPageCount': convertedPageCount,
          'upload.pageCount': pageCount,
        });
      });
      if (!holdsLease) onLeaseLost();
    } catch (error) {
      logger.warn(`Writing the progress of document ${job.documentId} failed`, error);
    } finally {
      pendingWrite = null;
    }
  }

  return {
    reportProgress(convertedPageCount: number, pageCount: number): void {
      if (pendingWrite || context.getTime() < nextWriteTime) return;
      nextWriteTime = context.getTime() + PROGRESS_INTERVAL_MS;
      pendingWrite = writeProgress(convertedPageCount, pageCount);
    },

    async waitUntilIdle(): Promise<void> {
      await pendingWrite;
    },
  };
}
