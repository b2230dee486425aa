/** How far ahead a released swipe is projected at its velocity. */
const PROJECTION_SECONDS = 0.2;
const COMMIT_FRACTION = 0.25;
const OVERSCROLL_RESISTANCE = 0.25;

/** Returns -1, 0 or 1 slides for a released swipe. Both arguments are in screen widths. */
export function getSwipeStep(translation: number, velocity: number): number {
  'worklet';
  const projected = translation + velocity * PROJECTION_SECONDS;
  // A flick against the direction of the drag cancels it.
  if (Math.abs(projected) < COMMIT_FRACTION || projected * translation < 0) return 0;
  return projected < 0 ? 1 : -1;
}

/** Slows a drag past the first or last slide. `position` is a fractional slide index. */
export function dampenOverscroll(position: number, lastIndex: number): number {
  'worklet';
  const clamped = Math.min(Math.max(position, 0), lastIndex);
  return clamped + (position - clamped) * OVERSCROLL_RESISTANCE;
}
