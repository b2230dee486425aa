import { z } from 'zod';

import {
  getSalesforceSession,
  refreshSalesforceSession,
  type SalesforceSession,
} from './connection/sessions';
import { SalesforceError } from './salesforce-error';
import { fetchSalesforce, type SalesforceResponse } from './salesforce-http';
import type { ServerContext } from '../server-context';

export { SalesforceError };

const API_PATH = '/services/data/v62.0';

const TRANSIENT_ERROR_CODES = ['UNABLE_TO_LOCK_ROW', 'SERVER_UNAVAILABLE', 'INVALID_SESSION_ID'];

const errorBodySchema = z.array(z.object({ errorCode: z.string(), message: z.string() }));

export interface SalesforceRequest {
  method: 'GET' | 'POST';
  /** Relative to `/services/data/vNN.0`, with a leading slash and any query string. */
  path: string;
  /** Sent as JSON. */
  body?: unknown;
}

function sendRequest(
  context: ServerContext,
  { instanceUrl, accessToken }: SalesforceSession,
  { method, path, body }: SalesforceRequest,
): Promise<SalesforceResponse> {
  return fetchSalesforce(context, `${instanceUrl}${API_PATH}${path}`, {
    method,
    headers: {
      Accept: 'application/json',
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': 'application/json',
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
}

function createResponseError({ status, body }: SalesforceResponse): SalesforceError {
  const [error] = errorBodySchema.safeParse(body).data ?? [];
  const message = `Salesforce answered ${status} with errorCode ${error?.errorCode ?? 'none'}`;
  const details = { errorCode: error?.errorCode, salesforceMessage: error?.message };

  if (!error || status >= 500) {
    return new SalesforceError('crm-unavailable', message, { ...details, isOutcomeUnknown: true });
  }
  if (error.errorCode === 'REQUEST_LIMIT_EXCEEDED') {
    return new SalesforceError('crm-limit-reached', message, details);
  }
  const isTransient = TRANSIENT_ERROR_CODES.includes(error.errorCode);
  return new SalesforceError(isTransient ? 'crm-unavailable' : 'crm-refused', message, details);
}

/**
 * Calls the REST API as the organisation's connected user, and returns the JSON body. After a 401
 * it refreshes the session and repeats the request once. Every failure is a `SalesforceError`.
 */
export async function requestSalesforce(
  context: ServerContext,
  orgId: string,
  request: SalesforceRequest,
): Promise<unknown> {
  const session = await getSalesforceSession(context, orgId);
  let response = await sendRequest(context, session, request);
  if (response.status === 401) {
    const refreshedSession = await refreshSalesforceSession(context, orgId, session);
    response = await sendRequest(context, refreshedSession, request);
  }
  if (response.status >= 300 || response.body === undefined) throw createResponseError(response);
  return response.body;
}
