import { type Pdfium, readFloatStruct } from './memory';
import { hasIntersection, readRectangle } from './rectangle';

export interface TextLine {
  text: string;
  /** The median size of the line's characters as drawn, in points. */
  fontSize: number;
}

/** Control characters include PDFium's marker for a hyphen at a line break. */
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}]/gu;

/** Returns the non-empty lines in content order, without text that is cropped out of the page. */
export function readTextLines(api: Pdfium, page: number): TextLine[] {
  const pageBox = readRectangle(api, (pointer) => api.FPDF_GetPageBoundingBox(page, pointer));
  const textPage = api.FPDFText_LoadPage(page);
  const characterCount = api.FPDFText_CountChars(textPage);

  let currentLine = { text: '', fontSizes: [] as number[] };
  const lines = [currentLine];
  for (let index = 0; index < characterCount; index++) {
    const character = String.fromCodePoint(api.FPDFText_GetUnicode(textPage, index));
    if (character === '\n') {
      currentLine = { text: '', fontSizes: [] };
      lines.push(currentLine);
    } else if (/\s/.test(character)) {
      currentLine.text += ' ';
    } else if (hasIntersection(readCharacterBox(api, textPage, index), pageBox)) {
      currentLine.text += character;
      currentLine.fontSizes.push(readFontSize(api, textPage, index));
    }
  }
  api.FPDFText_ClosePage(textPage);

  return lines
    .map(({ text, fontSizes }) => ({
      text: text.replace(UNPRINTABLE_CHARACTERS, '').replace(/ +/g, ' ').trim(),
      fontSize: calculateMedian(fontSizes),
    }))
    .filter((line) => line.text !== '');
}

function readCharacterBox(api: Pdfium, textPage: number, index: number) {
  return readRectangle(api, (pointer) => api.FPDFText_GetLooseCharBox(textPage, index, pointer));
}

/** Many producers set a size of 1 and scale the text with its matrix. */
function readFontSize(api: Pdfium, textPage: number, index: number): number {
  const { c, d } = readFloatStruct(api, ['a', 'b', 'c', 'd', 'e', 'f'], (pointer) =>
    api.FPDFText_GetMatrix(textPage, index, pointer),
  );
  return Math.abs(api.FPDFText_GetFontSize(textPage, index)) * Math.hypot(c, d);
}

function calculateMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}
