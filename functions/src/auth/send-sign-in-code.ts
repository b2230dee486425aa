import { randomInt } from 'node:crypto';

import { canSignIn, SIGN_IN_CODE_LENGTH } from '@deckroam/domain';
import * as logger from 'firebase-functions/logger';

import { MailError } from '../email/mailer';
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
 * Stores the hash of `code` and returns the address. Returns null for a request that is absent,
 * superseded or expired, or whose code another invocation has generated.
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

    if (storedCode?.requestId !== requestId || isCodeExpired(storedCode, context.getTime())) {
      transaction.delete(requestReference);
      return null;
    }
    if (storedCode.hash !== null) return null;
    const hash = hashSignInCode(context, requestId, code);
    transaction.update(stateReference, { code: { ...storedCode, hash } });
    return request.email;
  });
}

/** The plain code is not stored, so a retry generates another. It inherits `wrongGuessCount`. */
function clearCodeHash(context: ServerContext, requestId: string, email: string): Promise<void> {
  const stateReference = getSignInStateReference(context, email);
  return context.firestore.runTransaction(async (transaction) => {
    const storedCode = (await transaction.get(stateReference)).data()?.code;
    if (storedCode?.requestId !== requestId) return;
    transaction.update(stateReference, { code: { ...storedCode, hash: null } });
  });
}

/** Logs a mail failure, and rejects if it is temporary. */
async function emailCode(context: ServerContext, email: string, code: string): Promise<void> {
  const user = await findUserByEmail(context.firestore, email);
  if (!user || !canSignIn(user, context.getTime())) return;
  try {
    await context.mailer.send(createSignInEmail(email, code));
  } catch (error) {
    logger.error(`Sending a sign-in code to user ${user.id} failed`, error);
    if (error instanceof MailError && error.failure === 'temporary') throw error;
  }
}

/**
 * Generates the code of a request, and emails it if the address's user can sign in. Rejects after
 * a temporary failure, so that the trigger is retried until the request expires.
 */
export async function sendSignInCode(context: ServerContext, requestId: string): Promise<void> {
  const code = generateCode();
  const email = await storeCodeHash(context, requestId, code);
  if (email === null) return;

  try {
    await emailCode(context, email, code);
  } catch (error) {
    await clearCodeHash(context, requestId, email);
    throw error;
  }
  await getSignInRequests(context).doc(requestId).delete();
}
