import type { TextSpan } from './page-text';
import { calculateGap } from './rectangle';

const FONT_SIZE_TOLERANCE = 0.03;
const MAXIMUM_LINE_GAP_EM = 0.75;
const MAXIMUM_TITLE_LINE_COUNT = 3;
/** Excludes page numbers and decorative quotation marks. */
const TWO_LETTERS = /\p{L}\P{L}*\p{L}/u;
/** A number with at most one unit or word, such as "20 ms", "$3.5bn" or "up to 4 years". */
const FIGURE = /^(up to |over |under )?[^\p{L}\p{N}]*\p{N}\P{L}*[\p{L}/]*\P{L}*$/iu;
const LEADING_YEAR_OR_ORDINAL = /^((19|20)\d\d|\d+[.):]|0\d) /;

/** Returns the first paragraph in the largest font size, or '' for a page without words. */
export function findTitle(lines: TextSpan[]): string {
  const linesWithLetters = lines.filter((line) => TWO_LETTERS.test(line.text));
  // A figure is the title only where no other text is above it, as in "3 steps".
  const wordLines = linesWithLetters.filter(
    (line) =>
      !isFigure(line.text) ||
      !linesWithLetters.some((other) => other.box.bottom > line.box.top - line.fontSize / 2),
  );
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

function isFigure(text: string): boolean {
  return FIGURE.test(text) && !LEADING_YEAR_OR_ORDINAL.test(text);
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
