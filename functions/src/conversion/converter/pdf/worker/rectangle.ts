import { type Pdfium, readFloatStruct } from './memory';

/** In PDF user space: before rotation, with y increasing upwards. */
export type Rectangle = Record<'left' | 'top' | 'right' | 'bottom', number>;

/** Reads an FS_RECTF output parameter. */
export function readRectangle(api: Pdfium, writeOutput: (pointer: number) => unknown): Rectangle {
  return readFloatStruct(api, ['left', 'top', 'right', 'bottom'], writeOutput);
}

/** Returns the larger of the horizontal and vertical gaps, which is 0 if the rectangles touch. */
export function calculateGap(first: Rectangle, second: Rectangle): number {
  return Math.max(
    0,
    first.left - second.right,
    second.left - first.right,
    first.bottom - second.top,
    second.bottom - first.top,
  );
}

export function mergeRectangles(first: Rectangle, second: Rectangle): Rectangle {
  return {
    left: Math.min(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}
