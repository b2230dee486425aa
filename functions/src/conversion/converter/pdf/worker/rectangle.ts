import { type Pdfium, readFloatStruct } from './memory';

/** In PDF user space: before rotation, with y increasing upwards. */
export type Rectangle = Record<'left' | 'top' | 'right' | 'bottom', number>;

/** Reads an FS_RECTF output parameter. */
export function readRectangle(api: Pdfium, writeOutput: (pointer: number) => unknown): Rectangle {
  return readFloatStruct(api, ['left', 'top', 'right', 'bottom'], writeOutput);
}

export function hasIntersection(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left <= second.right &&
    first.right >= second.left &&
    first.bottom <= second.top &&
    first.top >= second.bottom
  );
}
