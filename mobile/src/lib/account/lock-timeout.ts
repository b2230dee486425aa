import type { UserContext } from '@/lib/user-context';

import { type ClockReading, measureElapsedTime, readClock } from './elapsed-time';

/** Long enough for a document picker or share sheet, which put an Android app in the background. */
export const LOCK_TIMEOUT_MS = 5 * 60_000;

/** Calls `onTimeout` on a return to the foreground after the timeout, or with the clock set back. */
export function watchLockTimeout({ services, signal }: UserContext, onTimeout: () => void): void {
  let backgroundStart: ClockReading | null = null;
  const unsubscribe = services.lifecycle.subscribe((isForeground) => {
    const reading = readClock(services.clock);
    if (isForeground && backgroundStart) {
      const { elapsedMs, isClockSetBack } = measureElapsedTime(backgroundStart, reading);
      if (elapsedMs >= LOCK_TIMEOUT_MS || isClockSetBack) onTimeout();
    }
    backgroundStart = isForeground ? null : reading;
  });
  signal.addEventListener('abort', unsubscribe);
}
