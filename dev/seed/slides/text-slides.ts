import type { Artwork } from './artwork';
import { type Canvas, CONTENT_WIDTH, drawText, getColumn, MARGIN, type Slide } from './canvas';

export interface SlideContent extends Omit<Slide, 'draw'> {
  subtitle: string;
}

/** A heading and its detail. */
type Item = [string, string];

/** A slide with a heading at the top, above what `drawBody` draws. */
export function createHeadedSlide(content: SlideContent, drawBody: Slide['draw']): Slide {
  return {
    ...content,
    draw(canvas) {
      drawText(canvas, content.title, { x: MARGIN, y: 48, size: 48, font: 'bold' });
      drawText(canvas, content.subtitle, { x: MARGIN, y: 110, size: 22 });
      drawBody(canvas);
    },
  };
}

/** A large title at the bottom left, beside an illustration. `\n` breaks the title's lines. */
export function createCoverSlide(content: SlideContent, drawArtwork: Artwork): Slide {
  return {
    ...content,
    title: content.title.replaceAll('\n', ' '),
    draw(canvas) {
      drawArtwork(canvas);
      const y = 412 - 83 * content.title.split('\n').length;
      drawText(canvas, content.title, { x: MARGIN, y, size: 76, font: 'bold' });
      drawText(canvas, content.subtitle, { x: MARGIN, y: 432, size: 26, width: 440 });
    },
  };
}

/** A heading and a paragraph on the left half, beside an illustration. */
export function createSplitSlide(content: SlideContent, drawArtwork: Artwork): Slide {
  return {
    ...content,
    draw(canvas) {
      drawArtwork(canvas);
      const column = { x: MARGIN, width: 420 };
      canvas.pdf.roundedRect(MARGIN, 130, 56, 8, 4).fill(canvas.palette.accent);
      const y = drawText(canvas, content.title, { ...column, y: 160, size: 56, font: 'bold' });
      drawText(canvas, content.subtitle, { ...column, y: y + 24, size: 24 });
    },
  };
}

export function createFiguresSlide(content: SlideContent, figures: Item[]): Slide {
  return createHeadedSlide(content, (canvas) => {
    const { pdf, palette } = canvas;
    figures.forEach(([figure, caption], index) => {
      const column = getColumn(index, figures.length, 36);
      pdf.roundedRect(column.x, 246, column.width, 4, 2).fill(palette.secondary);
      drawText(canvas, figure, {
        ...column,
        y: 270,
        size: 80,
        font: 'bold',
        colour: palette.accent,
      });
      drawText(canvas, caption, { ...column, y: 376, size: 24, colour: palette.text });
    });
  });
}

function drawStepNumber(canvas: Canvas, index: number, x: number, y: number): void {
  const { pdf, palette } = canvas;
  pdf.circle(x + 28, y + 28, 28).fill(palette.accent);
  const style = { x, y: y + 12, width: 56, size: 26, colour: palette.onAccent };
  drawText(canvas, String(index + 1), { ...style, font: 'bold', align: 'center' });
}

function drawItem(canvas: Canvas, [heading, detail]: Item, x: number, y: number, width: number) {
  const bottom = drawText(canvas, heading, { x, y, width, size: 28, font: 'bold' });
  drawText(canvas, detail, { x, y: bottom + 12, width, size: 20 });
}

export function createCardsSlide(content: SlideContent, cards: Item[]): Slide {
  return createHeadedSlide(content, (canvas) => {
    cards.forEach((card, index) => {
      const { x, width } = getColumn(index, cards.length);
      canvas.pdf.roundedRect(x, 184, width, 296, 24).fill(canvas.palette.surface);
      drawStepNumber(canvas, index, x + 28, 212);
      drawItem(canvas, card, x + 28, 316, width - 52);
    });
  });
}

export function createTimelineSlide(content: SlideContent, steps: [string, ...Item][]): Slide {
  return createHeadedSlide(content, (canvas) => {
    const { pdf, palette } = canvas;
    pdf.roundedRect(MARGIN, 281, CONTENT_WIDTH, 6, 3).fill(palette.secondary);
    steps.forEach(([period, ...item], index) => {
      const { x, width } = getColumn(index, steps.length);
      drawText(canvas, period, { x, y: 212, size: 20, font: 'bold', colour: palette.accent });
      drawStepNumber(canvas, index, x, 256);
      drawItem(canvas, item, x, 336, width);
    });
  });
}

interface Plan {
  name: string;
  price: string;
  features: string[];
}

/** Highlights the second plan. */
export function createPlansSlide(content: SlideContent, plans: Plan[]): Slide {
  return createHeadedSlide(content, (canvas) => {
    const { pdf, palette } = canvas;
    plans.forEach(({ name, price, features }, index) => {
      const column = getColumn(index, plans.length);
      const x = column.x + 26;
      const [fill, colour] =
        index === 1 ? [palette.accent, palette.onAccent] : [palette.surface, palette.text];
      pdf.roundedRect(column.x, 176, column.width, 312, 24).fill(fill);
      drawText(canvas, name, { x, y: 202, size: 24, colour });
      drawText(canvas, price, { x, y: 238, size: 46, font: 'bold', colour });
      features.forEach((feature, row) => {
        const y = 334 + row * 44;
        pdf.lineWidth(3).lineCap('round').lineJoin('round');
        pdf.path(`M ${x + 1} ${y + 13} l 5 5 l 10 -12`).stroke(colour);
        drawText(canvas, feature, { x: x + 30, y, size: 20, colour });
      });
    });
  });
}

/** The first row is the header. */
export function createTableSlide(content: SlideContent, rows: string[][]): Slide {
  return createHeadedSlide(content, (canvas) => {
    const { pdf, palette } = canvas;
    rows.forEach((cells, rowIndex) => {
      const y = 178 + rowIndex * 62;
      const isHeader = rowIndex === 0;
      if (rowIndex % 2 === 0) {
        const fill = isHeader ? palette.accent : palette.surface;
        pdf.roundedRect(MARGIN, y, CONTENT_WIDTH, 60, 14).fill(fill);
      }
      cells.forEach((cell, index) => {
        const column = getColumn(index, cells.length, 0);
        drawText(canvas, cell, {
          x: column.x + (index === 0 ? 24 : -24),
          y: y + 16,
          width: column.width,
          size: 23,
          font: isHeader || index === 0 ? 'bold' : 'medium',
          colour: isHeader ? palette.onAccent : palette.text,
          align: index === 0 ? 'left' : 'right',
        });
      });
    });
  });
}
