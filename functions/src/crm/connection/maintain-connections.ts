import { DAY_MS } from '@deckroam/domain';
import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';

import { getAuthorisations, getConnections } from './connection-records';
import { retryRevocations } from './revocations';
import { refreshSalesforceSession } from './sessions';
import type { ServerContext } from '../../server-context';

export const MAINTENANCE_FUNCTION_TIMEOUT_SECONDS = 540;

/** Salesforce expires a refresh token after 30 idle days, which leaves 23 days for retries. */
const MAXIMUM_IDLE_MS = 7 * DAY_MS;
const BATCH_SIZE = 200;
const CONCURRENCY = 10;

async function refreshIdleConnections(context: ServerContext): Promise<void> {
  const { docs } = await getConnections(context)
    .where('status', '==', 'connected')
    .where('refreshedAt', '<=', context.getTime() - MAXIMUM_IDLE_MS)
    .limit(BATCH_SIZE)
    .get();
  await pLimit(CONCURRENCY).map(docs, (snapshot) =>
    refreshSalesforceSession(context, snapshot.id, snapshot.data()).catch((error: unknown) =>
      logger.warn(`the idle refresh of orgId ${snapshot.id} failed`, error),
    ),
  );
}

async function deleteExpiredAuthorisations(context: ServerContext): Promise<void> {
  const query = getAuthorisations(context)
    .where('expiresAt', '<=', context.getTime())
    .limit(BATCH_SIZE);
  await context.firestore.runTransaction(async (transaction) => {
    for (const { ref } of (await transaction.get(query)).docs) transaction.delete(ref);
  });
}

/** Keeps idle refresh tokens valid, deletes abandoned OAuth flows and retries failed revocations. */
export async function maintainCrmConnections(context: ServerContext): Promise<void> {
  await refreshIdleConnections(context);
  await deleteExpiredAuthorisations(context);
  await retryRevocations(context);
}
