import { type Pdfium, readFloatStruct } from './memory';
import { calculateGap, mergeRectangles, readRectangle, type Rectangle } from './rectangle';

/** A character or a line. */
export interface TextSpan {
  text: string;
  /** The size as drawn, in points. For a line, the median of its characters. */
  fontSize: number;
  box: Rectangle;
}

interface Character extends TextSpan {
  /** The white space between the previous character and this one. */
  separator: string;
}

/** Stands for a hyphen at a line break. The rest of the word follows it without a separator. */
const HYPHEN_MARKER = '\x02';
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}]/gu;
const MAXIMUM_WORD_GAP_EM = 1.5;

/** Returns the non-empty lines in content order, without text that is cropped out of the page. */
export function readTextLines(api: Pdfium, page: number): TextSpan[] {
  const lines: Character[][] = [];
  for (const character of readCharacters(api, page)) {
    const line = lines.at(-1);
    const previous = line?.at(-1);
    if (line && previous && isOnSameLine(previous, character)) line.push(character);
    else lines.push([character]);
  }
  return lines.map(joinCharacters).filter((line) => line.text !== '');
}

function readCharacters(api: Pdfium, page: number): Character[] {
  const pageBox = readRectangle(api, (pointer) => api.FPDF_GetPageBoundingBox(page, pointer));
  const textPage = api.FPDFText_LoadPage(page);
  const characterCount = api.FPDFText_CountChars(textPage);

  const characters: Character[] = [];
  let separator = '';
  for (let index = 0; index < characterCount; index++) {
    const text = String.fromCodePoint(api.FPDFText_GetUnicode(textPage, index));
    if (/\s/.test(text)) {
      separator += text;
      continue;
    }
    const box = readRectangle(api, (pointer) =>
      api.FPDFText_GetLooseCharBox(textPage, index, pointer),
    );
    if (calculateGap(box, pageBox) > 0) continue;
    characters.push({ text, separator, box, fontSize: readFontSize(api, textPage, index) });
    separator = '';
  }
  api.FPDFText_ClosePage(textPage);
  return characters;
}

/** Many producers set a size of 1 and scale the text with its matrix. */
function readFontSize(api: Pdfium, textPage: number, index: number): number {
  const { c, d } = readFloatStruct(api, ['a', 'b', 'c', 'd', 'e', 'f'], (pointer) =>
    api.FPDFText_GetMatrix(textPage, index, pointer),
  );
  return Math.abs(api.FPDFText_GetFontSize(textPage, index)) * Math.hypot(c, d);
}

/** PDFium joins separate text boxes that are level with each other, sometimes without a space. */
function isOnSameLine(previous: Character, character: Character): boolean {
  if (character.separator.includes('\n')) return false;
  if (previous.text === HYPHEN_MARKER) return true;
  const fontSize = Math.max(previous.fontSize, character.fontSize);
  return calculateGap(previous.box, character.box) <= MAXIMUM_WORD_GAP_EM * fontSize;
}

function joinCharacters(characters: Character[]): TextSpan {
  const words = characters.map(({ separator, text }) => (separator ? ` ${text}` : text)).join('');
  const fontSizes = characters.map(({ fontSize }) => fontSize).sort((a, b) => a - b);
  return {
    text: words.replace(UNPRINTABLE_CHARACTERS, '').trim(),
    fontSize: fontSizes[Math.floor(fontSizes.length / 2)] ?? 0,
    box: characters.map(({ box }) => box).reduce(mergeRectangles),
  };
}
