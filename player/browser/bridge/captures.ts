import { createCapture, LIMITS, normaliseCaptureKey } from '@deckroam/domain';

import type { AppChannel } from './app-channel';

type Captures = AppChannel['state']['captures'];

function findValue(captures: Captures, key: string): string | null {
  return captures.find((entry) => entry.key === key)?.value || null;
}

function setValue(captures: Captures, key: string, value: string): void {
  const entry = captures.find((candidate) => candidate.key === key);
  if (entry) entry.value = value;
  else if (captures.length < LIMITS.captureCount) captures.push({ key, value });
}

export function createCaptureFunctions(
  channel: AppChannel,
): Pick<DeckroamBridge, 'capture' | 'getCapture'> {
  const { state } = channel;
  /** The answers that the page read before the first `enter`. */
  const preloadedValues = new Map<string, string | null>();
  let isPreloaded = true;

  function recordCapture(key: string, value: string): void {
    setValue(state.captures, key, value);
    channel.send({ type: 'capture', key, value });
  }

  channel.onEnter(({ captures }) => {
    // A default that the page chose without knowing the current answer must not overwrite it.
    const isStale = (key: string) =>
      (preloadedValues.get(key) ?? null) !== findValue(captures, key);
    const validCaptures = (state.pendingCaptures ?? []).filter(({ key }) => !isStale(key));

    isPreloaded = false;
    state.captures = captures;
    state.pendingCaptures = [];
    for (const { key, value } of validCaptures) recordCapture(key, value);
  });

  return {
    capture(key, value) {
      if (!['string', 'number', 'boolean'].includes(typeof value)) {
        throw new TypeError(`capture: the value of "${key}" must be a string, number or boolean`);
      }
      const entry = createCapture(String(key), String(value), 0);
      if (!entry) throw new TypeError('capture: key must not be blank');

      if (channel.isActive) {
        recordCapture(entry.key, entry.value);
      } else if (isPreloaded) {
        setValue(state.captures, entry.key, entry.value);
        setValue((state.pendingCaptures ??= []), entry.key, entry.value);
      }
      channel.saveState();
    },
    getCapture(key) {
      const storedKey = normaliseCaptureKey(String(key));
      const value = findValue(state.captures, storedKey);
      const isOwnValue = state.pendingCaptures?.some((entry) => entry.key === storedKey);
      if (isPreloaded && !isOwnValue) preloadedValues.set(storedKey, value);
      return value;
    },
  };
}
