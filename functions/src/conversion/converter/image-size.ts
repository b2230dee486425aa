export const IMAGE_LONG_EDGE = 1920;
export const THUMBNAIL_LONG_EDGE = 400;

/** Scales a size to whole pixels, at least 1 on the short edge. */
export function fitToLongEdge(width: number, height: number, longEdge: number) {
  const scale = longEdge / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
