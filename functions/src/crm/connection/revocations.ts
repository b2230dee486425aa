import { DAY_MS } from '@deckroam/domain';
import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';
import { z } from 'zod';

import {
  decryptCredentials,
  getConnections,
  getRevocations,
  type RevocationRecord,
} from './connection-records';
import { decryptJson, encryptJson } from './encryption';
import { requestRevocation } from './oauth-requests';
import type { ServerContext } from '../../server-context';

export const REVOCATION_RETRY_PERIOD_MS = 30 * DAY_MS;

const BATCH_SIZE = 100;
const CONCURRENCY = 10;

const tokenSchema = z.object({ token: z.string() });

/** During an outage, stores `token` for `retryRevocations` instead of rejecting. */
export async function revokeToken(
  context: ServerContext,
  { orgId, loginUrl }: Pick<RevocationRecord, 'orgId' | 'loginUrl'>,
  token: string,
): Promise<void> {
  if (await requestRevocation(context, loginUrl, token)) return;
  logger.warn(`a token revocation of orgId ${orgId} failed, and will be retried`);
  const encryptedToken = encryptJson(context.crmEncryptionSecret, orgId, { token });
  await getRevocations(context).add({
    orgId,
    loginUrl,
    encryptedToken,
    failedAt: context.getTime(),
  });
}

/** Returns true when the record needs no further attempt. */
async function retryRevocation(
  context: ServerContext,
  { orgId, loginUrl, encryptedToken, failedAt }: RevocationRecord,
): Promise<boolean> {
  const value = decryptJson(context.crmEncryptionSecret, orgId, encryptedToken);
  const token = tokenSchema.safeParse(value).data?.token;
  if (!token || context.getTime() >= failedAt + REVOCATION_RETRY_PERIOD_MS) {
    logger.error(`a token of orgId ${orgId} was not revoked: revoke it in Salesforce Setup`);
    return true;
  }
  // A reconnection can be given the same refresh token.
  const connection = (await getConnections(context).doc(orgId).get()).data();
  if (connection && decryptCredentials(context, connection)?.refreshToken === token) return true;
  return requestRevocation(context, loginUrl, token);
}

export async function retryRevocations(context: ServerContext): Promise<void> {
  const { docs } = await getRevocations(context).limit(BATCH_SIZE).get();
  await pLimit(CONCURRENCY).map(docs, async (snapshot) => {
    if (await retryRevocation(context, snapshot.data())) await snapshot.ref.delete();
  });
}
