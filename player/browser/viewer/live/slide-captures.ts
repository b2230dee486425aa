import { createCapture, LIMITS } from '@deckroam/domain';

import type { LiveSlideRuntime } from './runtime';

/** Separates the answers that the client changes in one HTML5 slide from a script's defaults. */
export class SlideCaptures {
  private hasInput = false;
  /** The value that the current page last captured for each key before any input. */
  private readonly pageDefaults = new Map<string, string>();

  /** `itemDefaults` is shared by the item's slides, which read it where a key has no answer. */
  constructor(
    private readonly runtime: Pick<LiveSlideRuntime, 'getAnswers' | 'capture'>,
    private readonly itemDefaults: Map<string, string>,
  ) {}

  /** Input on the previous page, such as the click on a link, does not count for this one. */
  handlePageLoad(): void {
    this.hasInput = false;
    this.pageDefaults.clear();
  }

  handleInput(): void {
    this.hasInput = true;
  }

  listCaptures(): { key: string; value: string }[] {
    return Array.from(this.getValues(), ([key, value]) => ({ key, value }));
  }

  recordCapture(rawKey: string, rawValue: string): void {
    const capture = createCapture(rawKey, rawValue, 0);
    if (!capture) return;
    const { key, value } = capture;
    const values = this.getValues();
    if (!values.has(key) && values.size >= LIMITS.captureCount) return;

    if (!this.hasInput) {
      this.pageDefaults.set(key, value);
      this.itemDefaults.set(key, value);
      return;
    }
    // A script often captures all its fields when one changes.
    if (this.pageDefaults.get(key) === value) return;
    this.pageDefaults.delete(key);
    if (value !== (values.get(key) ?? '')) this.runtime.capture(key, value);
  }

  private getValues(): Map<string, string> {
    const answers = this.runtime.getAnswers().map(({ key, value }) => [key, value] as const);
    return new Map([...this.itemDefaults, ...answers]);
  }
}
