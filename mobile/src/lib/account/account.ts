import { MAXIMUM_OFFLINE_MS, type Organisation, type User } from '@deckroam/domain';

/** The signed-in user as last read from the server. It is enough to open the app offline. */
export interface Account {
  user: User;
  organisation: Organisation;
  /** The time offline that had passed by `measuredAt`. */
  offlineMs: number;
  measuredAt: number;
}

/** Adds the time since the last measurement. A clock that was set back subtracts nothing. */
export function measureOfflineTime(account: Account, time: number): Account {
  const elapsedMs = Math.max(0, time - account.measuredAt);
  return { ...account, offlineMs: account.offlineMs + elapsedMs, measuredAt: time };
}

export function hasOfflineAccessExpired(account: Account): boolean {
  return account.offlineMs > MAXIMUM_OFFLINE_MS;
}

export type SignOutReason = 'offline-too-long' | 'no-passcode' | 'token-invalid' | 'deactivated';
