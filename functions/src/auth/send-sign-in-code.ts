import { randomInt } from 'node:crypto';

import { canSignIn, SIGN_IN_CODE_LENGTH } from '@deckroam/domain';
import * as logger from 'firebase-functions/logger';

import { createSignInEmail } from '../email/sign-in-email';
import type { ServerContext } from '../server-context';
import {
  getSignInRequests,
  getSignInStateReference,
  hashSignInCode,
  isCodeExpired,
} from './sign-in-records';
import { findUserByEmail } from '../users/user-emails';

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/**
 * Consumes the request, stores the hash of `code` and returns the address. Returns null for a
 * request that was already consumed, superseded or has expired.
 */
function storeCodeHash(
  context: ServerContext,
  requestId: string,
  code: string,
): Promise<string | null> {
  return context.firestore.runTransaction(async (transaction) => {
    const requestReference = getSignInRequests(context).doc(requestId);
    const request = (await transaction.get(requestReference)).data();
    if (!request) return null;
    const stateReference = getSignInStateReference(context, request.email);
    const storedCode = (await transaction.get(stateReference)).data()?.code;

    transaction.delete(requestReference);
    if (storedCode?.requestId !== requestId || isCodeExpired(storedCode, context.getTime())) {
      return null;
    }
    const hash = hashSignInCode(context, requestId, code);
    transaction.update(stateReference, { code: { ...storedCode, hash } });
    return request.email;
  });
}

/** Generates the code of a request, and emails it if the address's user can sign in. */
export async function sendSignInCode(context: ServerContext, requestId: string): Promise<void> {
  const code = generateCode();
  const email = await storeCodeHash(context, requestId, code);
  if (email === null) return;

  const user = await findUserByEmail(context.firestore, email);
  if (!user || !canSignIn(user, context.getTime())) return;
  try {
    await context.mailer.send(createSignInEmail(email, code));
  } catch (error) {
    // The plain code is not stored, so a redelivery could not send it. The user requests another.
    logger.error(`Sending a sign-in code to user ${user.id} failed`, error);
  }
}
