import { AppError, DAY_MS, MINUTE_MS } from '@deckroam/domain';

interface RateLimit {
  count: number;
  windowMs: number;
}

export const SIGN_IN_LIMITS = {
  wrongGuessesPerCode: 5,
  hourlyWrongGuesses: { count: 10, windowMs: 60 * MINUTE_MS },
  dailyWrongGuesses: { count: 30, windowMs: DAY_MS },
  requestsPerEmail: { count: 5, windowMs: 10 * MINUTE_MS },
  requestsPerClient: { count: 600, windowMs: 10 * MINUTE_MS },
} satisfies Record<string, number | RateLimit>;

export function selectTimesInWindow(times: number[], limit: RateLimit, now: number): number[] {
  return times.filter((time) => time > now - limit.windowMs);
}

/** Bounds the guesses at one address across all of its codes. */
export function assertNotLocked(wrongGuessTimes: number[], now: number): void {
  for (const limit of [SIGN_IN_LIMITS.hourlyWrongGuesses, SIGN_IN_LIMITS.dailyWrongGuesses]) {
    if (selectTimesInWindow(wrongGuessTimes, limit, now).length >= limit.count) {
      throw new AppError('sign-in-locked', `${limit.count} wrong guesses in ${limit.windowMs} ms`);
    }
  }
}
