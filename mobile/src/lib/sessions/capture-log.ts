import { type Capture, createCapture, LIMITS, normaliseCaptureKey } from '@deckroam/domain';

/** The answers of one meeting. The last value of a key wins. */
export class CaptureLog {
  private readonly entries = new Map<string, { index: number; capture: Capture }>();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly getTime: () => number,
    /** Receives each change. `index` is the key's position, in order of first capture. */
    private readonly onCapture: (index: number, capture: Capture) => void = () => {},
    captures: Capture[] = [],
  ) {
    captures.forEach((capture, index) => this.entries.set(capture.key, { index, capture }));
  }

  /** Returns false, and records nothing, for a blank key or one past `LIMITS.captureCount`. */
  record(key: string, value: string): boolean {
    const capture = createCapture(key, value, this.getTime());
    if (!capture) return false;
    const index = this.entries.get(capture.key)?.index ?? this.entries.size;
    if (index >= LIMITS.captureCount) return false;

    this.entries.set(capture.key, { index, capture });
    this.onCapture(index, capture);
    for (const listener of this.listeners) listener();
    return true;
  }

  getValue(key: string): string | undefined {
    return this.entries.get(normaliseCaptureKey(key))?.capture.value;
  }

  /** An answer that was cleared is left out. */
  listCaptures(): Capture[] {
    return [...this.entries.values()]
      .map(({ capture }) => capture)
      .filter(({ value }) => value !== '');
  }

  /** Returns unsubscribe. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
