import { readFileSync, statSync } from 'node:fs';

import { allocateStruct, getBytes, type Pdfium } from './memory';
import { type CjkLanguage, getCjkFontPath } from '../../cjk-fonts';

/** By PDFium charset: Shift JIS, Hangul, GB 2312 and Big5. */
const LANGUAGES_BY_CHARSET = new Map<number, CjkLanguage>([
  [128, 'japanese'],
  [129, 'korean'],
  [134, 'simplifiedChinese'],
  [136, 'traditionalChinese'],
]);

/** PDFium has built-in equivalents of the standard PDF fonts. */
const STANDARD_FONT_NAME = /^(Helvetica|Courier|Times|Symbol|ZapfDingbats)\b/;
const MINIMUM_BOLD_WEIGHT = 600;

/**
 * Registers an FPDF_SYSFONTINFO that supplies CJK fonts, without which PDFium draws their text
 * blank. System fonts are never used, so every machine draws the same pixels.
 */
export function registerFallbackFonts(
  api: Pdfium,
  onMissingFont: (fontName: string) => void,
): void {
  // A font handle is an index into this array plus 1, because 0 means no font.
  const fontPaths: string[] = [];

  function mapFont(
    _self: number,
    weight: number,
    _isItalic: number,
    charset: number,
    _pitchFamily: number,
    namePointer: number,
  ): number {
    const heap = api.pdfium.HEAPU8;
    const nameSizeBytes = heap.indexOf(0, namePointer) - namePointer;
    const fontName = getBytes(api, namePointer, nameSizeBytes).toString();
    if (fontName && !STANDARD_FONT_NAME.test(fontName)) onMissingFont(fontName);

    const fontPath = findFontPath(charset, weight);
    if (!fontPath) return 0;
    if (!fontPaths.includes(fontPath)) fontPaths.push(fontPath);
    return fontPaths.indexOf(fontPath) + 1;
  }

  function getFontData(
    _self: number,
    fontHandle: number,
    tableTag: number,
    pointer: number,
    capacityBytes: number,
  ): number {
    const fontPath = fontPaths[fontHandle - 1];
    // Tag 0 requests the whole file. The only other request is for a font collection's header.
    if (!fontPath || tableTag !== 0) return 0;
    const { size: sizeBytes } = statSync(fontPath);
    if (capacityBytes >= sizeBytes) readFileSync(fontPath).copy(getBytes(api, pointer, sizeBytes));
    return sizeBytes;
  }

  // In the order of the struct's fields. PDFium skips a null callback.
  const fontInfo = {
    version: 1,
    Release: 0,
    EnumFonts: 0,
    MapFont: api.pdfium.addFunction(mapFont, 'iiiiiiii'),
    GetFont: 0,
    GetFontData: api.pdfium.addFunction(getFontData, 'iiiiii'),
    GetFaceName: 0,
    GetFontCharset: 0,
    DeleteFont: 0,
  };
  api.FPDF_SetSystemFontInfo(allocateStruct(api, Object.values(fontInfo)));
}

function findFontPath(charset: number, weight: number): string | null {
  const language = LANGUAGES_BY_CHARSET.get(charset);
  if (!language) return null;
  return getCjkFontPath(language, weight >= MINIMUM_BOLD_WEIGHT ? 'Bold' : 'Regular');
}
