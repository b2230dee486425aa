/** The bridge that Deckroam gives every page of an HTML5 package, before its first script. */
interface DeckroamBridge {
  /** Records an answer in the meeting. The last value of a key wins, and `''` clears it. */
  capture(key: string, value: string | number | boolean): void;
  /** Returns the meeting's answer for `key`, from any slide, or null. */
  getCapture(key: string): string | null;
  /** Returns a personal field's value, by key or by label, or `''`. */
  personal(field: string): string;
  next(): void;
  goToPreviousSlide(): void;
  /** Shows the slide with this id or key. Does nothing if the meeting has no such slide. */
  goto(slideIdOrKey: string): void;
  /** Returns the meeting's slides, in order. */
  getSlides(): DeckroamSlide[];
  /** Sets whether a horizontal swipe on this page changes the slide. The default is true. */
  setSwipeEnabled(isEnabled: boolean): void;
}

interface DeckroamSlide {
  id: string;
  /** The name that a manager gave the slide in the editor. */
  key?: string;
  title: string;
  /** True for the slide that this page plays in. */
  isCurrent: boolean;
}

interface WindowEventMap {
  /** The slide is on screen and its page has loaded. */
  'deckroam:enter': Event;
  /** The slide has left the screen. */
  'deckroam:leave': Event;
}

declare const deckroam: DeckroamBridge;
declare const capture: DeckroamBridge['capture'];
declare const getCapture: DeckroamBridge['getCapture'];
declare const personal: DeckroamBridge['personal'];
declare const next: DeckroamBridge['next'];
declare const goToPreviousSlide: DeckroamBridge['goToPreviousSlide'];
declare const goto: DeckroamBridge['goto'];
declare const getSlides: DeckroamBridge['getSlides'];
declare const setSwipeEnabled: DeckroamBridge['setSwipeEnabled'];
