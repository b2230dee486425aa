import type { Page } from '@playwright/test';

type TimingWindow = Window & typeof globalThis & { frameDurationMs: Promise<number> };

interface FrameTimerOptions {
  /** The XPath of the element whose appearance stops the timer. */
  path: string;
  /** The event that starts the timer. Without it, the timer starts with the navigation. */
  eventType?: 'click' | 'input';
}

/** Runs in the page. Sets `window.frameDurationMs` to the time until a frame shows `path`. */
export function startFrameTimer({ path, eventType }: FrameTimerOptions): void {
  function isShown(): boolean {
    const matches = document.evaluate(path, document, null, XPathResult.ORDERED_NODE_SNAPSHOT_TYPE);
    return Array.from(
      { length: matches.snapshotLength },
      (_, index) => matches.snapshotItem(index) as Element,
    ).some((element) => {
      if (!element.checkVisibility({ opacityProperty: true })) return false;
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });
  }

  if (isShown()) throw new Error(`${path} is shown before the timer starts`);
  (window as TimingWindow).frameDurationMs = new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error(`${path} was not shown within 120 s`)), 120_000);
    function checkFrames(startTime: number): void {
      requestAnimationFrame(() => {
        // The duration includes the frame's layout, but not the search for the element.
        document.body.getBoundingClientRect();
        const durationMs = performance.now() - startTime;
        if (isShown()) resolve(durationMs);
        else checkFrames(startTime);
      });
    }
    if (!eventType) return checkFrames(0);
    window.addEventListener(eventType, ({ timeStamp }) => checkFrames(timeStamp), {
      capture: true,
      once: true,
    });
  });
}

export function readFrameDurationMs(page: Page): Promise<number> {
  return page.evaluate(() => (window as TimingWindow).frameDurationMs);
}

export async function measureInteractionMs(
  page: Page,
  options: Required<FrameTimerOptions>,
  interact: () => Promise<void>,
): Promise<number> {
  await page.evaluate(startFrameTimer, options);
  await interact();
  return readFrameDurationMs(page);
}
