import { type DocumentReference, FieldPath, FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  ADDRESS_SOURCES,
  getErasureJobs,
  getErasures,
  incrementErasureRevision,
  isCreatedAtOrBefore,
  queryByAddress,
} from './erasure-records';
import { countRecords } from './linked-records';
import { redactLinkedRecords } from './redact-records';
import { decryptJson } from '../crm/connection/encryption';
import type { ServerContext } from '../server-context';

export const JOB_PAGE_SIZE = 25;
export const ERASURE_FUNCTION_TIMEOUT_SECONDS = 300;

const decryptedSchema = z.object({ address: z.string() });

function redactAndCount(context: ServerContext, erasureId: string, reference: DocumentReference) {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const counts = countRecords(await redactLinkedRecords(context, transaction, reference));
    const increments = Object.entries(counts).map(([name, count]) => [
      `counts.${name}`,
      FieldValue.increment(count),
    ]);
    transaction.update(getErasures(firestore).doc(erasureId), Object.fromEntries(increments));
  });
}

/**
 * Redacts one page of an erasure's records, then moves the job's cursor, which triggers the next
 * page. The caller retries when this rejects.
 */
export async function runErasureJob(context: ServerContext, erasureId: string): Promise<void> {
  const { firestore } = context;
  const jobSnapshot = await getErasureJobs(firestore).doc(erasureId).get();
  const erasureSnapshot = await getErasures(firestore).doc(erasureId).get();
  const job = jobSnapshot.data();
  const erasure = erasureSnapshot.data();
  const source = job && ADDRESS_SOURCES[job.sourceIndex];
  if (!job || !erasure || !source) return;

  const { orgId, requestedAt } = erasure;
  const decrypted = decryptJson(context.crmEncryptionSecret, orgId, job.encryptedAddress);
  const query = queryByAddress(firestore, source, orgId, decryptedSchema.parse(decrypted).address)
    .orderBy(FieldPath.documentId())
    .select(source.timeField)
    .limit(JOB_PAGE_SIZE);
  const { docs } = await (job.afterId === null ? query : query.startAfter(job.afterId)).get();
  for (const record of docs) {
    if (isCreatedAtOrBefore(record, source, requestedAt))
      await redactAndCount(context, erasureId, record.ref);
  }

  const afterId = docs[JOB_PAGE_SIZE - 1]?.id ?? null;
  const sourceIndex = afterId === null ? job.sourceIndex + 1 : job.sourceIndex;
  await firestore.runTransaction(async (transaction) => {
    const { updateTime } = await transaction.get(jobSnapshot.ref);
    // A duplicate invocation has moved the cursor, or a newer request has restarted the job.
    if (updateTime?.valueOf() !== jobSnapshot.updateTime?.valueOf()) return;
    if (sourceIndex < ADDRESS_SOURCES.length) {
      transaction.update(jobSnapshot.ref, { sourceIndex, afterId });
      return;
    }
    transaction.delete(jobSnapshot.ref);
    transaction.update(erasureSnapshot.ref, { completedAt: context.getTime() });
    incrementErasureRevision(firestore, transaction, orgId);
  });
}
