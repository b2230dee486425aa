import type { Clock } from '@/services/device';

/** Allows for the system's own corrections of the wall clock. */
const CLOCK_TOLERANCE_MS = 10_000;

export interface ClockReading {
  time: number;
  monotonicTime: number;
}

export function readClock(clock: Clock): ClockReading {
  return { time: clock.getTime(), monotonicTime: clock.getMonotonicTime() };
}

/**
 * Uses the larger of the two intervals, because each can be too small: the user can set the wall
 * clock back, and the monotonic clock restarts with the phone and stops in Android's deep sleep.
 */
export function measureElapsedTime(start: ClockReading, end: ClockReading) {
  const wallMs = end.time - start.time;
  const monotonicMs = Math.max(0, end.monotonicTime - start.monotonicTime);
  return {
    elapsedMs: Math.max(wallMs, monotonicMs),
    isClockSetBack: wallMs < monotonicMs - CLOCK_TOLERANCE_MS,
  };
}
