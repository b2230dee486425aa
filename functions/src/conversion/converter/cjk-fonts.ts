import { createRequire } from 'node:module';
import { join } from 'node:path';

const CJK_FONTS = {
  japanese: { packageName: '@embedpdf/fonts-jp', family: 'NotoSansJP' },
  korean: { packageName: '@embedpdf/fonts-kr', family: 'NotoSansKR' },
  simplifiedChinese: { packageName: '@embedpdf/fonts-sc', family: 'NotoSansHans' },
  traditionalChinese: { packageName: '@embedpdf/fonts-tc', family: 'NotoSansHant' },
};

export type CjkLanguage = keyof typeof CJK_FONTS;

export function getCjkFontPath(language: CjkLanguage, style: 'Regular' | 'Bold'): string {
  const { packageName, family } = CJK_FONTS[language];
  // The packages publish their files in fonts/, and export only dist/index.
  const entryPath = createRequire(import.meta.url).resolve(packageName);
  return join(entryPath, '../../fonts', `${family}-${style}.otf`);
}
