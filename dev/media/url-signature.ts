import { createHmac } from 'node:crypto';

export interface SignedRequest {
  method: string;
  id: string;
  expiresAt: number;
  /** The body's length. 0 for a GET. */
  sizeBytes: number;
}

export function signRequest(secret: string, request: SignedRequest): string {
  const { method, id, expiresAt, sizeBytes } = request;
  return createHmac('sha256', secret)
    .update(JSON.stringify([method, id, expiresAt, sizeBytes]))
    .digest('hex');
}
