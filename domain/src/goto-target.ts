/** Finds the slide that the `target` of a `goto` message names. An id takes precedence over a key. */
export function findGotoTarget<Slide extends { id: string; key?: string }>(
  slides: readonly Slide[],
  target: string,
): Slide | undefined {
  return slides.find(({ id }) => id === target) ?? slides.find(({ key }) => key === target);
}
