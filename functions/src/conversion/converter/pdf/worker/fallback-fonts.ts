import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { allocateStruct, getBytes, type Pdfium } from './memory';

/** By PDFium charset: Shift JIS, Hangul, GB 2312 and Big5. */
const FONTS_BY_CHARSET = new Map([
  [128, { packageName: '@embedpdf/fonts-jp', family: 'NotoSansJP' }],
  [129, { packageName: '@embedpdf/fonts-kr', family: 'NotoSansKR' }],
  [134, { packageName: '@embedpdf/fonts-sc', family: 'NotoSansHans' }],
  [136, { packageName: '@embedpdf/fonts-tc', family: 'NotoSansHant' }],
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
  const font = FONTS_BY_CHARSET.get(charset);
  if (!font) return null;
  const style = weight >= MINIMUM_BOLD_WEIGHT ? 'Bold' : 'Regular';
  // The packages publish their files in fonts/, and export only dist/index.
  const entryPath = createRequire(import.meta.url).resolve(font.packageName);
  return join(entryPath, '../../fonts', `${font.family}-${style}.otf`);
}
