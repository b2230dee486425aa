import type { User } from '@deckroam/domain';
import * as logger from 'firebase-functions/logger';

import { type Authorisation, consumeAuthorisation, getCallbackUrl } from './authorisations';
import { encryptCredentials } from './connection-records';
import { replaceConnection } from './connections';
import { fetchUsername, requestTokens } from './oauth-requests';
import { revokeToken } from './revocations';
import type { ServerContext } from '../../server-context';
import { getRecord } from '../../store/records';
import { SalesforceError } from '../salesforce-error';

export type ConnectionOutcome =
  | 'connected'
  | 'denied'
  | 'bad-credentials'
  | 'blocked'
  | 'missing-scope'
  | 'state-invalid'
  | 'not-administrator'
  | 'unavailable'
  | 'refused';

/** By the `error` of the callback or of the token response. Any other is `refused`. */
const ERROR_OUTCOMES = new Map<string | null, ConnectionOutcome>([
  // Salesforce documents both spellings.
  ['access_denied', 'denied'],
  ['access-denied', 'denied'],
  ['invalid_client', 'bad-credentials'],
  ['invalid_client_id', 'bad-credentials'],
  ['invalid_scope', 'missing-scope'],
  ['OAUTH_APP_ACCESS_DENIED', 'blocked'],
  ['OAUTH_APP_BLOCKED', 'blocked'],
  ['OAUTH_AUTHORIZATION_BLOCKED', 'blocked'],
]);

async function exchangeCode(
  context: ServerContext,
  user: User,
  { orgId, loginUrl, clientId, clientSecret, codeVerifier }: Authorisation,
  code: string,
): Promise<ConnectionOutcome> {
  const tokens = await requestTokens(context, loginUrl, {
    grant_type: 'authorization_code',
    code,
    client_id: clientId,
    client_secret: clientSecret,
    code_verifier: codeVerifier,
    redirect_uri: getCallbackUrl(context),
  });
  const { access_token: accessToken, refresh_token: refreshToken, scope } = tokens;
  const lacksApiScope = scope !== undefined && !/\b(api|full)\b/.test(scope);
  if (!refreshToken || lacksApiScope) {
    await revokeToken(context, { orgId, loginUrl }, refreshToken ?? accessToken);
    return 'missing-scope';
  }

  const credentials = { clientSecret, accessToken, refreshToken };
  const now = context.getTime();
  await replaceConnection(context, user, {
    orgId,
    status: 'connected',
    loginUrl,
    instanceUrl: tokens.instance_url,
    clientId,
    username: await fetchUsername(context, tokens),
    encryptedCredentials: encryptCredentials(context, orgId, credentials),
    connectedAt: now,
    refreshedAt: now,
    leaseExpiresAt: 0,
  });
  return 'connected';
}

/** Handles the OAuth callback's query. Only the outcome `connected` changes the connection. */
export async function completeConnection(
  context: ServerContext,
  query: URLSearchParams,
): Promise<ConnectionOutcome> {
  const authorisation = await consumeAuthorisation(context, query.get('state') ?? '');
  if (!authorisation) return 'state-invalid';

  const user = await getRecord(context.firestore, 'users', authorisation.userId);
  if (!user?.active || user.role !== 'admin') return 'not-administrator';

  const code = query.get('code');
  if (!code) return ERROR_OUTCOMES.get(query.get('error')) ?? 'refused';

  try {
    return await exchangeCode(context, user, authorisation, code);
  } catch (error) {
    if (!(error instanceof SalesforceError)) throw error;
    logger.info(`orgId ${authorisation.orgId} did not connect: ${error.message}`);
    if (error.code === 'crm-unavailable') return 'unavailable';
    return ERROR_OUTCOMES.get(error.errorCode) ?? 'refused';
  }
}
