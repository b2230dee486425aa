import type { Request } from 'express';
import { isbot } from 'isbot';

const APPLE_PRIVACY_PROXY = 'Mozilla/5.0';
const GMAIL_PREFETCH = /Chrome\/42\.0\.2311\.135.*Edge\/12\.246/;

/** These fetch an image when a person opens the email, but `isbot` lists them. */
const MAIL_READER = /GoogleImageProxy|YahooMailProxy|^Outlook-(Android|iOS)\//;

const PURPOSE_HEADERS = ['Sec-Purpose', 'Purpose', 'X-Purpose', 'X-Moz'];

/** True for a request that is recognisably not caused by a person reading. */
export function isAutomatedRequest(request: Request): boolean {
  if (request.method === 'HEAD') return true;
  if (PURPOSE_HEADERS.some((name) => /prefetch|preview/i.test(request.get(name) ?? '')))
    return true;

  const userAgent = request.get('User-Agent');
  if (!userAgent || userAgent === APPLE_PRIVACY_PROXY || GMAIL_PREFETCH.test(userAgent))
    return true;
  return isbot(userAgent) && !MAIL_READER.test(userAgent);
}
