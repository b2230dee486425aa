import { idSchema, timestampSchema } from '@deckroam/domain';
import { z } from 'zod';

import { decryptJson, encryptJson } from './encryption';
import type { ServerContext } from '../../server-context';
import { createConverter } from '../../store/records';

const credentialsSchema = z.object({
  clientSecret: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

const connectionRecordSchema = z.object({
  orgId: idSchema,
  status: z.enum(['connected', 'reconnect-needed']),
  loginUrl: z.string(),
  instanceUrl: z.string(),
  clientId: z.string(),
  username: z.string().nullable(),
  /** Changes with every connection and refresh, so it also identifies the session. */
  encryptedCredentials: z.string(),
  connectedAt: timestampSchema,
  refreshedAt: timestampSchema,
  /** Until this time, only the lease's holder may use the refresh token. */
  leaseExpiresAt: timestampSchema,
});
export type ConnectionRecord = z.infer<typeof connectionRecordSchema>;

/** An OAuth flow that awaits its callback. */
const authorisationRecordSchema = z.object({
  orgId: idSchema,
  userId: idSchema,
  stateHash: z.string(),
  loginUrl: z.string(),
  clientId: z.string(),
  /** The client secret and the PKCE verifier. */
  encryptedSecrets: z.string(),
  expiresAt: timestampSchema,
});
export type AuthorisationRecord = z.infer<typeof authorisationRecordSchema>;

/** A discarded token that Salesforce has not yet revoked. */
const revocationRecordSchema = z.object({
  orgId: idSchema,
  loginUrl: z.string(),
  encryptedToken: z.string(),
  failedAt: timestampSchema,
});
export type RevocationRecord = z.infer<typeof revocationRecordSchema>;

/** Server-only. A document's id is its `orgId`. */
export function getConnections({ firestore }: ServerContext) {
  return firestore
    .collection('crmConnections')
    .withConverter(createConverter((data) => connectionRecordSchema.parse(data)));
}

/** Server-only. A document's id is its `orgId`, so a new flow replaces the previous one. */
export function getAuthorisations({ firestore }: ServerContext) {
  return firestore
    .collection('crmAuthorisations')
    .withConverter(createConverter((data) => authorisationRecordSchema.parse(data)));
}

/** Server-only. */
export function getRevocations({ firestore }: ServerContext) {
  return firestore
    .collection('crmRevocations')
    .withConverter(createConverter((data) => revocationRecordSchema.parse(data)));
}

export function encryptCredentials(
  context: ServerContext,
  orgId: string,
  credentials: Credentials,
): string {
  return encryptJson(context.crmEncryptionSecret, orgId, credentials);
}

/** Returns undefined when the encryption secret has changed since the record was written. */
export function decryptCredentials(
  context: ServerContext,
  { orgId, encryptedCredentials }: ConnectionRecord,
): Credentials | undefined {
  const value = decryptJson(context.crmEncryptionSecret, orgId, encryptedCredentials);
  return credentialsSchema.safeParse(value).data;
}
