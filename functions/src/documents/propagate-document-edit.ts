import type { DocumentData } from 'firebase-admin/firestore';

import type { ServerContext } from '../server-context';
import { incrementContentRevision } from '../store/records';

/**
 * Increments the content revision after a change of title or folder, which the owner's phone
 * writes directly. A repeated event costs each phone one more pull, and nothing else.
 */
export async function propagateDocumentEdit(
  { firestore }: ServerContext,
  before: DocumentData,
  after: DocumentData,
): Promise<void> {
  if (before.title === after.title && before.folder === after.folder) return;
  await firestore.runTransaction(async (transaction) => {
    incrementContentRevision(firestore, transaction, after.orgId);
  });
}
