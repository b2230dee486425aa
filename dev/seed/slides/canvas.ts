import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import type { Palette } from './palettes';

const WIDTH = 960;
export const HEIGHT = 540;
export const MARGIN = 64;
export const CONTENT_WIDTH = WIDTH - 2 * MARGIN;

export const FONT_FILES = {
  medium: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  bold: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};

export interface Canvas {
  pdf: PDFKit.PDFDocument;
  palette: Palette;
}

export interface Slide {
  title: string;
  /** Speaker notes. They belong to the presentation, and are not in the PDF. */
  notes?: string;
  palette: Palette;
  draw: (canvas: Canvas) => void;
}

interface TextStyle {
  x: number;
  y: number;
  size: number;
  width?: number;
  font?: keyof typeof FONT_FILES;
  colour?: string;
  align?: 'left' | 'center' | 'right';
}

/** Draws wrapped text, and returns the y coordinate below it. */
export function drawText({ pdf, palette }: Canvas, text: string, style: TextStyle): number {
  const { x, y, size, width = CONTENT_WIDTH, font = 'medium', colour, align } = style;
  const isBold = font === 'bold';
  pdf
    .font(font)
    .fontSize(size)
    .fillColor(colour ?? (isBold ? palette.text : palette.muted))
    .text(text, x, y, {
      width,
      height: HEIGHT,
      align,
      characterSpacing: isBold ? -0.025 * size : 0,
      lineGap: (isBold ? -0.12 : 0.14) * size,
    });
  return pdf.y;
}

export function drawTranslucent({ pdf }: Canvas, opacity: number, draw: () => void): void {
  pdf.save().opacity(opacity);
  draw();
  pdf.restore();
}

/** Divides the content width into `count` columns, and returns the bounds of one. */
export function getColumn(index: number, count: number, gap = 20) {
  const width = (CONTENT_WIDTH - gap * (count - 1)) / count;
  return { x: MARGIN + index * (width + gap), width };
}

export function renderPdf(title: string, slides: Slide[]): Promise<Buffer> {
  const pdf = new PDFDocument({ autoFirstPage: false, info: { Title: title } });
  for (const [name, file] of Object.entries(FONT_FILES)) {
    pdf.registerFont(name, createRequire(import.meta.url).resolve(file));
  }
  for (const { palette, draw } of slides) {
    pdf.addPage({ size: [WIDTH, HEIGHT], margin: 0 });
    const [startColour, endColour] = palette.background;
    const gradient = pdf.linearGradient(0, 0, WIDTH, HEIGHT);
    pdf.rect(0, 0, WIDTH, HEIGHT).fill(gradient.stop(0, startColour).stop(1, endColour));
    draw({ pdf, palette });
  }
  pdf.end();
  return buffer(pdf);
}
