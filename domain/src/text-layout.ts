import type { TextBox } from './text-boxes';

export const TEXT_BOX_LINE_HEIGHT = 1.25;

const SHRINK_FACTOR = 0.94;

/** Upper estimates of a character's width in a bold system font, in ems. The first match applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ iljI.,:;'’!|]/, 0.33],
  [/[ftr()]/, 0.44],
  [/[mwMW@%]/, 1.04],
  [/[a-zà-ÿ]/, 0.64],
  [/[!-~À-Þ]/, 0.78],
  [/[\u00A0-\u1FFF]/, 0.95],
];
const WIDEST_CHARACTER = 1.3;

function estimateWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    width += CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? WIDEST_CHARACTER;
  }
  return width;
}

/** Breaks at spaces. A word wider than `lineWidth`, in ems, has a line to itself. */
function wrapParagraph(paragraph: string, lineWidth: number): string[] {
  const lines: string[] = [];
  for (const word of paragraph.split(/ +/)) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && estimateWidth(extendedLine) <= lineWidth) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

/**
 * Wraps `text`, and shrinks it until it fits `box`. No font is measured, so the lines are the same
 * at every scale and on every phone. The returned `fontSize` is a fraction of the page's width.
 */
export function layOutText(
  text: string,
  box: Pick<TextBox, 'width' | 'height' | 'fontSize'>,
  pageAspectRatio: number,
): { lines: string[]; fontSize: number } {
  const boxHeight = box.height / pageAspectRatio;
  for (let { fontSize } = box; ; fontSize *= SHRINK_FACTOR) {
    const lineWidth = box.width / fontSize;
    const lines = text.split('\n').flatMap((paragraph) => wrapParagraph(paragraph, lineWidth));
    const fitsHeight = lines.length * fontSize * TEXT_BOX_LINE_HEIGHT <= boxHeight;
    if (fitsHeight && lines.every((line) => estimateWidth(line) <= lineWidth)) {
      return { lines, fontSize };
    }
  }
}
