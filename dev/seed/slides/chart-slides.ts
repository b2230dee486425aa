import { drawRing } from './artwork';
import { CONTENT_WIDTH, drawText, drawTranslucent, getColumn, MARGIN, type Slide } from './canvas';
import { createHeadedSlide, createSplitSlide, type SlideContent } from './text-slides';

const BASELINE_Y = 456;
const PLOT_HEIGHT = 240;

interface Series {
  points: [label: string, value: number][];
  formatValue: (value: number) => string;
}

/** Adds each point's text, and its value as a fraction of the largest. */
function scaleSeries({ points, formatValue }: Series) {
  const maximum = Math.max(...points.map(([, value]) => value));
  return points.map(([label, value]) => ({
    label,
    text: formatValue(value),
    fraction: value / maximum,
  }));
}

/** Highlights the last column. */
export function createColumnChartSlide(content: SlideContent, series: Series): Slide {
  return createHeadedSlide(content, (canvas) => {
    const { pdf, palette } = canvas;
    scaleSeries(series).forEach(({ label, text, fraction }, index, points) => {
      const column = getColumn(index, points.length, 160 / points.length);
      const height = fraction * PLOT_HEIGHT;
      const top = BASELINE_Y - height;
      const fill = index === points.length - 1 ? palette.accent : palette.secondary;
      pdf.roundedRect(column.x, top, column.width, height, 12).fill(fill);
      drawText(canvas, text, { ...column, y: top - 38, size: 24, font: 'bold', align: 'center' });
      drawText(canvas, label, { ...column, y: BASELINE_Y + 14, size: 18, align: 'center' });
    });
  });
}

/** Highlights the largest value. */
export function createBarChartSlide(content: SlideContent, series: Series): Slide {
  return createHeadedSlide(content, (canvas) => {
    const { pdf, palette } = canvas;
    scaleSeries(series).forEach(({ label, text, fraction }, index) => {
      const y = 196 + index * 74;
      const width = fraction * 510;
      drawText(canvas, label, { x: MARGIN, y: y + 12, size: 24, colour: palette.text });
      pdf
        .roundedRect(270, y, width, 54, 14)
        .fill(fraction === 1 ? palette.accent : palette.secondary);
      drawText(canvas, text, { x: 286 + width, y: y + 10, size: 28, font: 'bold' });
    });
  });
}

/** Marks the largest value. */
export function createAreaChartSlide(content: SlideContent, series: Series): Slide {
  return createHeadedSlide(content, (canvas) => {
    const { pdf, palette } = canvas;
    const step = (CONTENT_WIDTH - 48) / (series.points.length - 1);
    const points = scaleSeries(series).map((point, index) => ({
      ...point,
      x: MARGIN + 24 + index * step,
      y: BASELINE_Y - point.fraction * PLOT_HEIGHT,
    }));
    const line = `M ${points.map(({ x, y }) => `${x} ${y}`).join(' L ')}`;
    const area = `${line} V ${BASELINE_Y} H ${MARGIN + 24} Z`;
    const fade = pdf.linearGradient(0, BASELINE_Y - PLOT_HEIGHT, 0, BASELINE_Y);
    pdf.path(area).fill(fade.stop(0, palette.accent, 0.55).stop(1, palette.accent, 0.04));
    drawTranslucent(canvas, 0.16, () => {
      for (let y = BASELINE_Y; y >= BASELINE_Y - PLOT_HEIGHT; y -= PLOT_HEIGHT / 3) {
        pdf.rect(MARGIN, y, CONTENT_WIDTH, 1).fill(palette.text);
      }
    });
    pdf.path(line).lineWidth(6).lineJoin('round').lineCap('round').stroke(palette.accent);

    for (const { label, text, fraction, x, y } of points) {
      const column = { x: x - 80, width: 160, align: 'center' } as const;
      drawText(canvas, label, { ...column, y: BASELINE_Y + 14, size: 18 });
      if (fraction < 1) continue;
      pdf.circle(x, y, 10).lineWidth(5).fillAndStroke('#FFFFFF', palette.accent);
      drawText(canvas, text, { ...column, y: y - 54, size: 28, font: 'bold' });
    }
  });
}

export function createRingSlide(content: SlideContent, percentage: number, caption: string): Slide {
  return createSplitSlide(content, (canvas) => {
    drawRing(canvas, { x: 716, y: 270, radius: 160, fraction: percentage / 100 });
    const column = { x: 596, width: 240, align: 'center' } as const;
    drawText(canvas, `${percentage}%`, { ...column, y: 204, size: 80, font: 'bold' });
    drawText(canvas, caption, { ...column, y: 300, size: 20 });
  });
}
