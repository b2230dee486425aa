import { setTimeout as sleep } from 'node:timers/promises';

import { GrpcStatus, type Timestamp } from 'firebase-admin/firestore';

import {
  type ConnectionRecord,
  type Credentials,
  decryptCredentials,
  encryptCredentials,
  getConnections,
} from './connection-records';
import { requestTokens, type TokenResponse } from './oauth-requests';
import { revokeToken } from './revocations';
import type { ServerContext } from '../../server-context';
import { getCollection } from '../../store/records';
import { SalesforceError } from '../salesforce-error';
import { SALESFORCE_TIMEOUT_MS } from '../salesforce-http';

/** Longer than other timeouts: aborting a refresh loses the rotated token, and with it the grant. */
const REFRESH_TIMEOUT_MS = 40_000;
/** Covers the token request and the write that follows it. */
const LEASE_MS = REFRESH_TIMEOUT_MS + 20_000;
const LEASE_POLL_INTERVAL_MS = 200;
const LEASE_POLL_COUNT = SALESFORCE_TIMEOUT_MS / LEASE_POLL_INTERVAL_MS;

/** A working connection as it was read, with its decrypted credentials. */
export type SalesforceSession = ConnectionRecord & Credentials & { updateTime: Timestamp };

export async function getSalesforceSession(
  context: ServerContext,
  orgId: string,
): Promise<SalesforceSession> {
  const snapshot = await getConnections(context).doc(orgId).get();
  const connection = snapshot.data();
  if (!connection || !snapshot.updateTime) {
    throw new SalesforceError('crm-not-connected', `orgId ${orgId} has no connection`);
  }
  const credentials = decryptCredentials(context, connection);
  if (connection.status !== 'connected' || !credentials) {
    throw new SalesforceError('crm-reconnect-needed', `orgId ${orgId} has no usable credentials`);
  }
  return { ...connection, ...credentials, updateTime: snapshot.updateTime };
}

/** Succeeds only if the record is unchanged since `session` was read, so one caller wins. */
async function acquireLease(context: ServerContext, session: SalesforceSession): Promise<boolean> {
  const now = context.getTime();
  if (session.leaseExpiresAt > now) return false;
  try {
    await getConnections(context)
      .doc(session.orgId)
      .update({ leaseExpiresAt: now + LEASE_MS }, { lastUpdateTime: session.updateTime });
    return true;
  } catch (error) {
    const { code } = error as { code?: GrpcStatus };
    if (code === GrpcStatus.FAILED_PRECONDITION || code === GrpcStatus.NOT_FOUND) return false;
    throw error;
  }
}

/** Stores `changes` with the release. Returns false if the connection was removed or replaced. */
function releaseLease(
  context: ServerContext,
  { orgId, encryptedCredentials, instanceUrl }: SalesforceSession,
  changes: Partial<ConnectionRecord>,
): Promise<boolean> {
  const reference = getConnections(context).doc(orgId);
  return context.firestore.runTransaction(async (transaction) => {
    const connection = (await transaction.get(reference)).data();
    if (connection?.encryptedCredentials !== encryptedCredentials) return false;
    transaction.update(reference, { ...changes, leaseExpiresAt: 0 });
    if (changes.instanceUrl && changes.instanceUrl !== instanceUrl) {
      const organisation = getCollection(context.firestore, 'organisations').doc(orgId);
      transaction.update(organisation, { crmInstanceUrl: changes.instanceUrl });
    }
    return true;
  });
}

/** The caller holds the lease. Stores the new tokens, or that the grant is no longer valid. */
async function exchangeRefreshToken(
  context: ServerContext,
  session: SalesforceSession,
): Promise<void> {
  const { orgId, loginUrl, clientId, clientSecret, refreshToken } = session;
  const parameters = {
    grant_type: 'refresh_token',
    client_id: clientId,
    client_secret: clientSecret,
    refresh_token: refreshToken,
  };
  let tokens: TokenResponse;
  try {
    tokens = await requestTokens(context, loginUrl, parameters, REFRESH_TIMEOUT_MS);
  } catch (cause) {
    if (cause instanceof SalesforceError && cause.code === 'crm-refused') {
      await releaseLease(context, session, { status: 'reconnect-needed' });
      return;
    }
    // After a lost response, only the next exchange can tell whether the token was rotated.
    await releaseLease(context, session, {});
    throw new SalesforceError('crm-unavailable', `the refresh of orgId ${orgId} failed`, { cause });
  }

  const isStored = await releaseLease(context, session, {
    instanceUrl: tokens.instance_url,
    refreshedAt: context.getTime(),
    encryptedCredentials: encryptCredentials(context, orgId, {
      clientSecret,
      accessToken: tokens.access_token,
      refreshToken: tokens.refresh_token ?? refreshToken,
    }),
  });
  if (!isStored && tokens.refresh_token) {
    await revokeToken(context, { orgId, loginUrl }, tokens.refresh_token);
  }
}

/**
 * Returns a session newer than `expiredSession`. Salesforce revokes the grant when a rotated
 * refresh token is reused, so one caller refreshes under a lease and the others await its result.
 */
export async function refreshSalesforceSession(
  context: ServerContext,
  orgId: string,
  expiredSession: Pick<ConnectionRecord, 'encryptedCredentials'>,
): Promise<SalesforceSession> {
  for (let pollIndex = 0; pollIndex < LEASE_POLL_COUNT; pollIndex++) {
    const session = await getSalesforceSession(context, orgId);
    if (session.encryptedCredentials !== expiredSession.encryptedCredentials) return session;
    if (await acquireLease(context, session)) {
      await exchangeRefreshToken(context, session);
      return getSalesforceSession(context, orgId);
    }
    await sleep(LEASE_POLL_INTERVAL_MS);
  }
  throw new SalesforceError('crm-unavailable', `the refresh lease of orgId ${orgId} is held`);
}
