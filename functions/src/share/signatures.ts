import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

import type { ServerContext } from '../server-context';

/** Returns a URL-safe HMAC of `values` that is valid for no other `purpose`. */
export function createSignature(
  { signingSecret }: Pick<ServerContext, 'signingSecret'>,
  purpose: string,
  ...values: (string | number)[]
): string {
  return createHmac('sha256', signingSecret)
    .update(JSON.stringify([purpose, ...values.map(String)]))
    .digest('base64url');
}

/** Compares in constant time, also when the lengths differ. */
export function isSameSecret(actual: string, expected: string): boolean {
  const hashText = (text: string) => createHash('sha256').update(text).digest();
  return timingSafeEqual(hashText(actual), hashText(expected));
}
