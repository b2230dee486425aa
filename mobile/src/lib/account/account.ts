import { DAY_MS, MAXIMUM_OFFLINE_MS, type Organisation, type User } from '@deckroam/domain';

import { type ClockReading, measureElapsedTime } from './elapsed-time';

/** The signed-in user as last read from the server. It is enough to open the app offline. */
export interface Account {
  user: User;
  organisation: Organisation;
  /**
   * `deletion-requested`: the server may have deleted the account without its reply arriving.
   * `deactivated`: the account is stored only until its queued meetings are uploaded.
   */
  status: 'active' | 'deletion-requested' | 'deactivated';
  /** The time offline that had passed by `measuredAt`. */
  offlineMs: number;
  measuredAt: ClockReading;
}

/** Adds the time since the last measurement: at least a day when the clock was set back. */
export function measureOfflineTime(account: Account, reading: ClockReading): Account {
  const { elapsedMs, isClockSetBack } = measureElapsedTime(account.measuredAt, reading);
  const addedMs = isClockSetBack ? Math.max(elapsedMs, DAY_MS) : elapsedMs;
  return { ...account, offlineMs: account.offlineMs + addedMs, measuredAt: reading };
}

export function hasOfflineAccessExpired(account: Account): boolean {
  return account.offlineMs > MAXIMUM_OFFLINE_MS;
}

export type SignOutReason = 'offline-too-long' | 'token-invalid' | 'deactivated' | 'deleted';
