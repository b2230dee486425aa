import { DELETED_USER_NAME, idSchema } from '@deckroam/domain';
import {
  type DocumentData,
  FieldValue,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import type { ServerContext } from '../server-context';
import { createConverter, incrementContentRevision } from '../store/records';

export const CLEANUP_PAGE_SIZE = 100;

/** `id` is that of the deleted team, the user of the cancelled invitation or the deleted user. */
const cleanupJobSchema = z.object({
  kind: z.enum(['team', 'invitation', 'account']),
  orgId: idSchema,
  id: idSchema,
});
type CleanupJob = z.infer<typeof cleanupJobSchema>;

function getJobs(firestore: Firestore) {
  return firestore.collection('cleanupJobs').withConverter(createConverter(cleanupJobSchema.parse));
}

/** Triggers `runCleanupJob` when the transaction commits. */
export function queueCleanup(
  firestore: Firestore,
  transaction: Transaction,
  job: CleanupJob,
): void {
  transaction.create(getJobs(firestore).doc(), job);
}

/** Updates one page in each transaction. `changes` must make a record stop matching `query`. */
async function updateMatches(
  query: Query,
  changes: DocumentData,
  writeWithPage?: (transaction: Transaction) => void,
): Promise<void> {
  let updatedCount;
  do {
    updatedCount = await query.firestore.runTransaction(async (transaction) => {
      const page = await transaction.get(query.select().limit(CLEANUP_PAGE_SIZE));
      for (const { ref } of page.docs) transaction.update(ref, changes);
      if (!page.empty) writeWithPage?.(transaction);
      return page.size;
    });
  } while (updatedCount === CLEANUP_PAGE_SIZE);
}

function queryReferrers(firestore: Firestore, collection: string, field: string, job: CleanupJob) {
  return firestore
    .collection(collection)
    .where('orgId', '==', job.orgId)
    .where(field, 'array-contains', job.id);
}

async function removeAssignee(
  { firestore, getTime }: ServerContext,
  field: 'assignedTeamIds' | 'assignedUserIds',
  job: CleanupJob,
): Promise<void> {
  for (const collection of ['presentations', 'documents']) {
    await updateMatches(
      queryReferrers(firestore, collection, field, job),
      { [field]: FieldValue.arrayRemove(job.id), updatedAt: getTime() },
      (transaction) => incrementContentRevision(firestore, transaction, job.orgId),
    );
  }
}

async function redactAuditEvents({ firestore }: ServerContext, userId: string): Promise<void> {
  const events = firestore.collection('auditEvents');
  for (const [idField, nameField] of [
    ['actorId', 'actorName'],
    ['target.id', 'target.name'],
  ] as const) {
    const query = events.where(idField, '==', userId).where(nameField, '!=', DELETED_USER_NAME);
    await updateMatches(query, { [nameField]: DELETED_USER_NAME });
  }
  await updateMatches(events.where('detailUserId', '==', userId), {
    detail: '',
    detailUserId: FieldValue.delete(),
  });
}

/** Removes what still refers to a deleted record. A retry continues where a failure stopped. */
export async function runCleanupJob(context: ServerContext, jobId: string): Promise<void> {
  const { firestore } = context;
  const reference = getJobs(firestore).doc(jobId);
  const job = (await reference.get()).data();
  if (!job) return;

  if (job.kind === 'team') {
    const members = queryReferrers(firestore, 'users', 'teamIds', job);
    await removeAssignee(context, 'assignedTeamIds', job);
    await updateMatches(members, { teamIds: FieldValue.arrayRemove(job.id) });
  } else {
    await removeAssignee(context, 'assignedUserIds', job);
  }
  if (job.kind === 'account') await redactAuditEvents(context, job.id);
  await reference.delete();
}
