import { HOUR_MS } from '@deckroam/domain';

import type { ServerContext } from '../server-context';
import { createSignature, isSameSecret } from './signatures';

export const PREVIEW_LIFETIME_MS = HOUR_MS;

export function createPreviewToken(
  context: ServerContext,
  sendId: string,
  expiresAt: number,
): string {
  return `${expiresAt}-${createSignature(context, 'preview', sendId, expiresAt)}`;
}

/** Returns the expiry time of `token`, or null when it is not a preview token of `sendId`. */
export function verifyPreviewToken(
  context: ServerContext,
  sendId: string,
  token: string,
): number | null {
  const expiresAt = Number.parseInt(token, 10);
  return isSameSecret(token, createPreviewToken(context, sendId, expiresAt)) ? expiresAt : null;
}
