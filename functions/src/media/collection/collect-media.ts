import { DAY_MS } from '@deckroam/domain';
import * as logger from 'firebase-functions/logger';

import { deleteCheckpoint, loadCheckpoint, saveCheckpoint } from './checkpoint';
import { advancePass, startPass } from './collection-pass';
import { COLLECTION_FUNCTION_TIMEOUT_SECONDS, getCollectionReference } from './deletion-marks';
import type { ServerContext } from '../../server-context';

/** The rest of the timeout is for the step that is running, and for the checkpoint. */
export const COLLECTION_BUDGET_MS = (COLLECTION_FUNCTION_TIMEOUT_SECONDS / 2) * 1000;

/** Returns false when the pass was suspended at `deadline`. */
async function runPass(context: ServerContext, orgId: string, deadline: number): Promise<boolean> {
  const { mediaStore } = context;
  const pass = (await loadCheckpoint(mediaStore, orgId)) ?? (await startPass(context, orgId));
  while (pass.phase !== 'finished') {
    if (context.getTime() >= deadline) {
      await saveCheckpoint(mediaStore, pass);
      return false;
    }
    await advancePass(context, pass);
  }
  return true;
}

/**
 * Deletes the media that no document, version or live link has referred to for seven days, and abandoned
 * upload parts. Each organisation gets one pass a day, which can span several invocations.
 */
export async function collectMedia(context: ServerContext): Promise<void> {
  const { firestore, mediaStore } = context;
  const deadline = context.getTime() + COLLECTION_BUDGET_MS;

  for (const { id: orgId } of await firestore.collection('organisations').listDocuments()) {
    if (context.getTime() >= deadline) return;
    const reference = getCollectionReference(firestore, orgId);
    if ((await reference.get()).get('nextPassAt') > context.getTime()) continue;
    try {
      if (!(await runPass(context, orgId, deadline))) return;
    } catch (error) {
      // The pass is abandoned, so that it cannot use up the budget of other organisations.
      logger.error(`Collecting the media of orgId ${orgId} failed`, error);
    }
    await deleteCheckpoint(mediaStore, orgId);
    await reference.set({ nextPassAt: context.getTime() + DAY_MS });
  }
}
