import { createHmac } from 'node:crypto';

import { countSchema, SIGN_IN_CODE_LIFETIME_MS, timestampSchema } from '@deckroam/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { ServerContext } from '../server-context';
import { createConverter } from '../store/records';

/** `expiresAt` is the field of each collection's TTL policy. */
const expiringSchema = z.object({ expiresAt: z.instanceof(Timestamp) });

const codeSchema = z.object({
  requestId: z.string(),
  requestedAt: timestampSchema,
  /** Null until `sendSignInCode` has generated the code. */
  hash: z.string().nullable(),
  wrongGuessCount: countSchema,
});
export type SignInCode = z.infer<typeof codeSchema>;

/** Exists for any address that requested a code, whether or not it is a user's. */
const signInStateSchema = expiringSchema.extend({
  /** The newest code. Null once it has been used. */
  code: codeSchema.nullable(),
  requestTimes: z.array(timestampSchema),
  wrongGuessTimes: z.array(timestampSchema),
});

const signInRequestSchema = expiringSchema.extend({ email: z.string() });

const clientUsageSchema = expiringSchema.extend({ requestCount: countSchema });

function computeHmac(context: ServerContext, ...values: (string | number)[]): string {
  return createHmac('sha256', context.signingSecret).update(JSON.stringify(values)).digest('hex');
}

export function hashSignInCode(context: ServerContext, requestId: string, code: string): string {
  return computeHmac(context, 'code', requestId, code);
}

export function isCodeExpired(code: SignInCode, now: number): boolean {
  return now >= code.requestedAt + SIGN_IN_CODE_LIFETIME_MS;
}

export function getSignInStateReference(context: ServerContext, email: string) {
  return context.firestore
    .collection('signInCodes')
    .withConverter(createConverter(signInStateSchema.parse))
    .doc(computeHmac(context, 'email', email));
}

/** Creating a request triggers `sendSignInCode`. */
export function getSignInRequests(context: ServerContext) {
  return context.firestore
    .collection('signInRequests')
    .withConverter(createConverter(signInRequestSchema.parse));
}

export function getClientUsageReference(
  context: ServerContext,
  ipAddress: string,
  windowIndex: number,
) {
  return context.firestore
    .collection('signInClients')
    .withConverter(createConverter(clientUsageSchema.parse))
    .doc(computeHmac(context, 'client', ipAddress, windowIndex));
}
