/** What the viewer gives a live slide. Everything is scoped to the slide's item. */
export interface LiveSlideRuntime {
  slideId: string;
  /** The item's slides in order, without the skipped ones. */
  slides: { id: string; key?: string; title: string }[];
  /** By personal field key. */
  personalValues: Record<string, string>;
  /** Returns the meeting's answers with the client's changes applied. */
  getAnswers(): { key: string; value: string }[];
  /**
   * Records a change that the client made. It is called on each keystroke, and can be called just
   * after `unmount`. The empty string clears the answer.
   */
  capture(key: string, value: string): void;
  showNextSlide(): void;
  showPreviousSlide(): void;
  /** `slideId` is one of `slides`. */
  showSlide(slideId: string): void;
  /** Reports real input inside a frame, whose events the viewer's listeners do not receive. */
  reportInteraction(): void;
}

export interface MountedSlide {
  unmount(): void;
}
