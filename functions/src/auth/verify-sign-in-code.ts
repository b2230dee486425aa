import { timingSafeEqual } from 'node:crypto';

import { AppError, type CallableOutput, canSignIn, type ParsedInput } from '@deckroam/domain';

import type { ServerContext } from '../server-context';
import { issueCredentials } from './issue-credentials';
import { assertNotLocked, selectTimesInWindow, SIGN_IN_LIMITS } from './sign-in-limits';
import {
  getSignInStateReference,
  hashSignInCode,
  isCodeExpired,
  type SignInCode,
} from './sign-in-records';
import { acceptInvitation } from '../users/invitations';
import { findUserByEmail } from '../users/user-emails';

function matchesCode(context: ServerContext, storedCode: SignInCode, guess: string): boolean {
  if (storedCode.hash === null) return false;
  const guessHash = hashSignInCode(context, storedCode.requestId, guess);
  return timingSafeEqual(Buffer.from(guessHash), Buffer.from(storedCode.hash));
}

/** Returns false for a wrong guess: throwing would roll back the write that counts it. */
function consumeCode(context: ServerContext, email: string, guess: string): Promise<boolean> {
  const stateReference = getSignInStateReference(context, email);
  return context.firestore.runTransaction(async (transaction) => {
    const state = (await transaction.get(stateReference)).data();
    const now = context.getTime();
    if (!state?.code || isCodeExpired(state.code, now)) return false;

    const { code, wrongGuessTimes } = state;
    assertNotLocked(wrongGuessTimes, now);
    if (code.wrongGuessCount >= SIGN_IN_LIMITS.wrongGuessesPerCode) {
      throw new AppError('sign-in-guess-limit', `wrongGuessCount is ${code.wrongGuessCount}`);
    }

    if (matchesCode(context, code, guess)) {
      transaction.update(stateReference, { code: null, requestTimes: [] });
      return true;
    }
    const recentTimes = selectTimesInWindow(wrongGuessTimes, SIGN_IN_LIMITS.dailyWrongGuesses, now);
    transaction.update(stateReference, {
      code: { ...code, wrongGuessCount: code.wrongGuessCount + 1 },
      wrongGuessTimes: [...recentTimes, now],
    });
    return false;
  });
}

export async function verifySignInCode(
  context: ServerContext,
  { email, code }: ParsedInput<'verifySignInCode'>,
): Promise<CallableOutput<'verifySignInCode'>> {
  const isCorrect = await consumeCode(context, email, code);
  let user = isCorrect ? await findUserByEmail(context.firestore, email) : undefined;
  if (user && user.invitedAt !== null) user = await acceptInvitation(context, user.id);
  if (!user || !canSignIn(user, context.getTime())) {
    throw new AppError('sign-in-code-invalid', 'code is wrong, used or expired');
  }
  return issueCredentials(context, user);
}
