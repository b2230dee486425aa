import { LIMITS } from './limits';
import type { Capture } from './records/session';
import { truncateText } from './text';

/** Returns a capture within the limits, or null when `key` is blank. */
export function createCapture(key: string, value: string, at: number): Capture | null {
  const storedKey = normaliseCaptureKey(key);
  if (storedKey === '') return null;
  return { key: storedKey, value: truncateText(value, LIMITS.captureValueLength), at };
}

export function normaliseCaptureKey(key: string): string {
  return truncateText(key.trim(), LIMITS.captureKeyLength);
}
