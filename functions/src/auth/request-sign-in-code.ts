import {
  AppError,
  type ParsedInput,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_RESEND_INTERVAL_MS,
} from '@deckroam/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import type { ServerContext } from '../server-context';
import { assertNotLocked, selectTimesInWindow, SIGN_IN_LIMITS } from './sign-in-limits';
import {
  getClientUsageReference,
  getSignInRequests,
  getSignInStateReference,
  type SignInCode,
} from './sign-in-records';

/** Uses no transaction, so that the users behind one IP address do not wait for each other. */
async function countClientRequest(context: ServerContext, ipAddress: string): Promise<void> {
  const { count, windowMs } = SIGN_IN_LIMITS.requestsPerClient;
  const windowIndex = Math.floor(context.getTime() / windowMs);
  const reference = getClientUsageReference(context, ipAddress, windowIndex);
  const expiresAt = Timestamp.fromMillis((windowIndex + 1) * windowMs);
  await reference.set({ requestCount: FieldValue.increment(1), expiresAt }, { merge: true });
  const usage = (await reference.get()).data();
  if (usage && usage.requestCount > count) {
    throw new AppError('sign-in-request-limit', `the client exceeded ${count} requests`);
  }
}

function isRecentAndUsable(code: SignInCode, now: number): boolean {
  return (
    now < code.requestedAt + SIGN_IN_RESEND_INTERVAL_MS &&
    code.wrongGuessCount < SIGN_IN_LIMITS.wrongGuessesPerCode
  );
}

/**
 * Reads no user and contacts no mail server, so neither the answer nor its timing depends on
 * whether the address is known. `sendSignInCode` does both afterwards.
 */
export async function requestSignInCode(
  context: ServerContext,
  ipAddress: string,
  { email }: ParsedInput<'requestSignInCode'>,
): Promise<Record<string, never>> {
  await countClientRequest(context, ipAddress);

  const stateReference = getSignInStateReference(context, email);
  await context.firestore.runTransaction(async (transaction) => {
    const state = (await transaction.get(stateReference)).data();
    const now = context.getTime();
    const wrongGuessTimes = state?.wrongGuessTimes ?? [];
    assertNotLocked(wrongGuessTimes, now);

    // A retry after a timeout succeeds, and the code that was already sent stays valid.
    if (state?.code && isRecentAndUsable(state.code, now)) return;

    const limit = SIGN_IN_LIMITS.requestsPerEmail;
    const requestTimes = selectTimesInWindow(state?.requestTimes ?? [], limit, now);
    if (requestTimes.length >= limit.count) {
      throw new AppError('sign-in-request-limit', `the address exceeded ${limit.count} requests`);
    }

    const requestReference = getSignInRequests(context).doc();
    const codeExpiryTime = now + SIGN_IN_CODE_LIFETIME_MS;
    transaction.create(requestReference, {
      email,
      expiresAt: Timestamp.fromMillis(codeExpiryTime),
    });
    transaction.set(stateReference, {
      code: { requestId: requestReference.id, requestedAt: now, hash: null, wrongGuessCount: 0 },
      requestTimes: [...requestTimes, now],
      wrongGuessTimes,
      expiresAt: Timestamp.fromMillis(codeExpiryTime + SIGN_IN_LIMITS.dailyWrongGuesses.windowMs),
    });
  });
  return {};
}
