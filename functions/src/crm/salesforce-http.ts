import { SalesforceError } from './salesforce-error';
import type { ServerContext } from '../server-context';

export const SALESFORCE_TIMEOUT_MS = 10_000;

const ALLOWED_ORIGIN_PATTERN = /^https:\/\/(login|test|([a-z0-9-]+\.){1,2}my)\.salesforce\.com$/;

export interface SalesforceResponse {
  status: number;
  /** The parsed JSON, or undefined for any other body, such as a maintenance page. */
  body: unknown;
}

/** Returns the URL to request. Throws unless `url` is on a Salesforce login or My Domain host. */
export function resolveAllowedUrl(context: ServerContext, url: string): string {
  const { origin } = new URL(url);
  if (!ALLOWED_ORIGIN_PATTERN.test(origin)) {
    throw new SalesforceError('crm-refused', `origin ${origin} is not a Salesforce origin`);
  }
  return context.resolveSalesforceUrl(url);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Sends one request. It follows no redirect, which could take credentials to another host. */
export async function fetchSalesforce(
  context: ServerContext,
  url: string,
  init: Pick<RequestInit, 'method' | 'headers' | 'body'>,
  timeoutMs = SALESFORCE_TIMEOUT_MS,
): Promise<SalesforceResponse> {
  const resolvedUrl = resolveAllowedUrl(context, url);
  try {
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await fetch(resolvedUrl, { ...init, redirect: 'manual', signal });
    return { status: response.status, body: parseJson(await response.text()) };
  } catch (cause) {
    throw new SalesforceError('crm-unavailable', `no response from ${new URL(url).origin}`, {
      isOutcomeUnknown: true,
      cause,
    });
  }
}
