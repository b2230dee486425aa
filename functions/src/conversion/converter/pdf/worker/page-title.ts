import type { TextSpan } from './page-text';
import { calculateGap } from './rectangle';

const FONT_SIZE_TOLERANCE = 0.03;
const MAXIMUM_LINE_GAP_EM = 0.75;
const MAXIMUM_TITLE_LINE_COUNT = 3;
/** Excludes figures such as "42%" and "3x", and decorative quotation marks. */
const TWO_LETTERS = /\p{L}\P{L}*\p{L}/u;

/** Returns the first paragraph in the largest font size, or '' for a page without words. */
export function findTitle(lines: TextSpan[]): string {
  const wordLines = lines.filter((line) => TWO_LETTERS.test(line.text));
  const largestSize = wordLines.reduce((size, line) => Math.max(size, line.fontSize), 0);
  const firstLine = wordLines.find((line) => hasFontSize(line, largestSize));
  if (!firstLine) return '';

  const titleLines = [firstLine];
  let previousLine = firstLine;
  for (const line of lines.slice(lines.indexOf(firstLine) + 1)) {
    if (!isNextParagraphLine(previousLine, line)) break;
    titleLines.push(line);
    previousLine = line;
  }

  // A longer paragraph is body text, for which the first line is the best label.
  if (titleLines.length > MAXIMUM_TITLE_LINE_COUNT) return firstLine.text;
  return titleLines.map((line) => line.text).join(' ');
}

function hasFontSize(line: TextSpan, fontSize: number): boolean {
  return Math.abs(line.fontSize - fontSize) <= fontSize * FONT_SIZE_TOLERANCE;
}

function isNextParagraphLine(previousLine: TextSpan, line: TextSpan): boolean {
  return (
    hasFontSize(line, previousLine.fontSize) &&
    /[\p{L}\p{N}]/u.test(line.text) &&
    calculateGap(previousLine.box, line.box) <= MAXIMUM_LINE_GAP_EM * line.fontSize
  );
}
