import { z } from 'zod';

import type { ServerContext } from '../../server-context';
import { SalesforceError } from '../salesforce-error';
import { fetchSalesforce, resolveAllowedUrl } from '../salesforce-http';

const TRANSIENT_ERRORS = [
  'rate_limit_exceeded',
  'server_error',
  'temporarily_unavailable',
  'unknown_error',
];

const tokenResponseSchema = z.object({
  access_token: z.string(),
  /** Absent without the `refresh_token` scope, and from a refresh when rotation is off. */
  refresh_token: z.string().optional(),
  instance_url: z.url().transform((url) => new URL(url).origin),
  scope: z.string().optional(),
});
export type TokenResponse = z.infer<typeof tokenResponseSchema>;

const errorResponseSchema = z.object({
  error: z.string(),
  error_description: z.string().optional(),
});

const userInfoSchema = z.object({ preferred_username: z.string() });

/** Throws `crm-refused` when Salesforce rejects the grant, and `crm-unavailable` otherwise. */
export async function requestTokens(
  context: ServerContext,
  loginUrl: string,
  parameters: Record<string, string>,
  timeoutMs?: number,
): Promise<TokenResponse> {
  const url = `${loginUrl}/services/oauth2/token`;
  const init = {
    method: 'POST',
    headers: { Accept: 'application/json' },
    body: new URLSearchParams(parameters),
  };
  const { status, body } = await fetchSalesforce(context, url, init, timeoutMs);

  const tokens = tokenResponseSchema.safeParse(body).data;
  if (tokens) {
    // Throws for a host that is not Salesforce's, before anything stores it.
    resolveAllowedUrl(context, tokens.instance_url);
    return tokens;
  }

  const failure = errorResponseSchema.safeParse(body).data;
  const isRefused = failure && status < 500 && !TRANSIENT_ERRORS.includes(failure.error);
  throw new SalesforceError(
    isRefused ? 'crm-refused' : 'crm-unavailable',
    `the token endpoint answered ${status} with error ${failure?.error ?? 'none'}`,
    { errorCode: failure?.error, salesforceMessage: failure?.error_description },
  );
}

/** Returns null on a failure: the name is only displayed. */
export async function fetchUsername(
  context: ServerContext,
  tokens: TokenResponse,
): Promise<string | null> {
  const response = await fetchSalesforce(
    context,
    `${tokens.instance_url}/services/oauth2/userinfo`,
    { headers: { Accept: 'application/json', Authorization: `Bearer ${tokens.access_token}` } },
  ).catch(() => null);
  return userInfoSchema.safeParse(response?.body).data?.preferred_username ?? null;
}

/** Returns false when the request should be repeated. Status 400 means that `token` is invalid. */
export async function requestRevocation(
  context: ServerContext,
  loginUrl: string,
  token: string,
): Promise<boolean> {
  const response = await fetchSalesforce(context, `${loginUrl}/services/oauth2/revoke`, {
    method: 'POST',
    body: new URLSearchParams({ token }),
  }).catch(() => null);
  return response?.status === 200 || response?.status === 400;
}
