import { LIMITS } from './limits';

/** One package's `localStorage`, `sessionStorage` and cookies, as key and value pairs. */
export type WebStorage = Record<'local' | 'session' | 'cookies', [string, string][]>;

export const EMPTY_WEB_STORAGE: WebStorage = { local: [], session: [], cookies: [] };

export function isWebStorageWithinLimits({ local, session, cookies }: WebStorage): boolean {
  const entries = [...local, ...session, ...cookies];
  const length = entries.reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  return entries.length <= LIMITS.webStorageEntryCount && length <= LIMITS.webStorageLength;
}
