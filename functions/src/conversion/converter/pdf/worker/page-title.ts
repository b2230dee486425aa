import type { TextLine } from './page-text';

const FONT_SIZE_TOLERANCE = 0.03;
const MAXIMUM_TITLE_LINE_COUNT = 3;
/** Excludes figures such as "42%" and "3x", and decorative quotation marks. */
const TWO_LETTERS = /\p{L}\P{L}*\p{L}/u;

/** Returns the first run of lines in the largest font size, or '' for a page without words. */
export function findTitle(lines: TextLine[]): string {
  const wordLines = lines.filter((line) => TWO_LETTERS.test(line.text));
  const largestSize = wordLines.reduce((size, line) => Math.max(size, line.fontSize), 0);
  const hasTitleSize = (line: TextLine) =>
    Math.abs(line.fontSize - largestSize) <= largestSize * FONT_SIZE_TOLERANCE;

  const firstLine = wordLines.find(hasTitleSize);
  if (!firstLine) return '';
  const remainingLines = lines.slice(lines.indexOf(firstLine));
  const endIndex = remainingLines.findIndex((line) => !hasTitleSize(line));
  const titleLines = endIndex === -1 ? remainingLines : remainingLines.slice(0, endIndex);

  // A longer run is body text, for which the first line is the best label.
  if (titleLines.length > MAXIMUM_TITLE_LINE_COUNT) return firstLine.text;
  return titleLines.map((line) => line.text).join(' ');
}
