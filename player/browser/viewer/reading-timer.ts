import type { ViewerEvent } from '@deckroam/domain';

/** Reading time stops this long after the last interaction. */
const IDLE_TIMEOUT_MS = 120_000;

/** A longer gap between two calls means that the device slept. It also bounds each event's `ms`. */
const MAXIMUM_REPORT_MS = 30_000;

type ReadEvent = Extract<ViewerEvent, { type: 'read' }>;
export type ReadSlide = Pick<ReadEvent, 'itemIndex' | 'slideId'>;

/** `getTime` returns milliseconds. Call `takeEvents` more often than `MAXIMUM_REPORT_MS`. */
export function createReadingTimer(getTime: () => number) {
  let events: ReadEvent[] = [];
  let slide: ReadSlide | undefined;
  let isVisible = true;
  let countedUntil = getTime();
  let idleAt = -Infinity;

  function countElapsedTime(): void {
    const ms = Math.min(getTime(), idleAt) - countedUntil;
    countedUntil = getTime();
    if (!slide || !isVisible || ms <= 0 || ms > MAXIMUM_REPORT_MS) return;
    const { itemIndex, slideId } = slide;
    const event = events.find(
      (other) => other.itemIndex === itemIndex && other.slideId === slideId,
    );
    if (event) event.ms = Math.min(event.ms + ms, MAXIMUM_REPORT_MS);
    else events.push({ type: 'read', itemIndex, slideId, ms });
  }

  return {
    recordInteraction(): void {
      countElapsedTime();
      idleAt = getTime() + IDLE_TIMEOUT_MS;
    },

    /** `shownSlide` is undefined while a slide is loading or has failed. */
    setSlide(shownSlide: ReadSlide | undefined): void {
      countElapsedTime();
      slide = shownSlide;
    },

    setVisible(isPageVisible: boolean): void {
      countElapsedTime();
      isVisible = isPageVisible;
    },

    takeEvents(): ReadEvent[] {
      countElapsedTime();
      const roundedEvents = events.map((event) => ({ ...event, ms: Math.round(event.ms) }));
      events = [];
      return roundedEvents.filter(({ ms }) => ms > 0);
    },
  };
}
