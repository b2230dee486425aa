import type { ManifestSlide } from '@deckroam/domain';

/** Returns the first shown slide with placed text, or else the first shown slide. */
export function findPreviewSlide<Slide extends ManifestSlide>(
  slides: Slide[],
  skippedSlideIds: string[],
): Slide | undefined {
  const shownSlides = slides.filter(({ id }) => !skippedSlideIds.includes(id));
  return shownSlides.find(({ textBoxes }) => textBoxes?.length) ?? shownSlides[0];
}

/** Shows an ellipsis where a value has not been typed yet. */
export function getPreviewValues(values: Record<string, string>): Record<string, string> {
  return Object.fromEntries(Object.entries(values).map(([key, value]) => [key, value || '…']));
}
