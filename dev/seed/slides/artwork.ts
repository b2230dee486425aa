// Illustrations for the right half of a slide.
import { type Canvas, drawTranslucent, HEIGHT } from './canvas';
import { PALETTES } from './palettes';

export type Artwork = (canvas: Canvas) => void;

export function drawRing(
  { pdf, palette }: Canvas,
  { x, y, radius, fraction }: { x: number; y: number; radius: number; fraction: number },
  colour = palette.accent,
): void {
  const angle = 2 * Math.PI * fraction;
  const end = `${x + radius * Math.sin(angle)} ${y - radius * Math.cos(angle)}`;
  pdf.save().lineWidth(38).lineCap('round');
  pdf.circle(x, y, radius).stroke(palette.surface);
  pdf
    .path(`M ${x} ${y - radius} A ${radius} ${radius} 0 ${Number(fraction > 0.5)} 1 ${end}`)
    .stroke(colour);
  pdf.restore();
}

export const drawSun: Artwork = (canvas) => {
  const { pdf, palette } = canvas;
  pdf.circle(790, 115, 248).fill(palette.accent);
  drawTranslucent(canvas, 0.12, () => pdf.circle(560, 475, 192).fill('#FFFFFF'));
};

export const drawRisingBars: Artwork = ({ pdf, palette }) => {
  [130, 205, 175, 290, 400].forEach((height, index, heights) => {
    const colour = index === heights.length - 1 ? palette.accent : palette.secondary;
    pdf.roundedRect(548 + index * 73, 470 - height, 56, height, 12).fill(colour);
  });
};

export const drawRings: Artwork = (canvas) => {
  const centre = { x: 722, y: 240 };
  drawRing(canvas, { ...centre, radius: 158, fraction: 0.78 });
  drawRing(canvas, { ...centre, radius: 108, fraction: 0.6 }, canvas.palette.secondary);
  drawRing(canvas, { ...centre, radius: 58, fraction: 0.38 }, canvas.palette.text);
};

export const drawBattery: Artwork = ({ pdf, palette }) => {
  pdf.roundedRect(700, 56, 88, 30, 10).fill(palette.secondary);
  pdf.roundedRect(612, 76, 264, 400, 40).fill(palette.surface);
  for (let index = 0; index < 4; index++) {
    const colour = index === 0 ? palette.secondary : PALETTES.cobalt.background[1];
    pdf.roundedRect(634, 98 + index * 92, 220, 80, 20).fill(colour);
  }
  pdf.path('M 762 232 L 694 336 H 738 L 726 408 L 796 302 H 750 Z').fill('#FFFFFF');
};

export const drawPlanCards: Artwork = ({ pdf, palette }) => {
  [PALETTES.ocean.secondary, PALETTES.mist.accent, palette.accent].forEach((colour, index) => {
    const x = 486 + index * 142;
    const top = 250 - index * 76;
    pdf.roundedRect(x, top, 126, 470 - top, 22).fill(colour);
    for (let row = 0; row < 2 + index; row++) {
      pdf.circle(x + 29, top + 38 + row * 38, 9).fill(PALETTES.ocean.accent);
      pdf.roundedRect(x + 48, top + 32 + row * 38, 58, 12, 6).fill('#FFFFFF');
    }
  });
};

/** A shop with solar panels on its roof, on a full-height panel. */
export const drawBuilding: Artwork = (canvas) => {
  const { pdf, palette } = canvas;
  const sky = pdf.linearGradient(0, 0, 0, HEIGHT).stop(0, palette.accent).stop(1, palette.text);
  pdf.rect(540, 0, 420, HEIGHT).fill(sky);
  pdf.circle(848, 118, 58).fill(PALETTES.ocean.accent);
  drawTranslucent(canvas, 0.12, () => pdf.circle(848, 118, 90).fill('#FFFFFF'));

  for (let index = 0; index < 8; index++) {
    const row = Math.floor(index / 4);
    const x = 620 + (index % 4) * 70 - row * 12;
    const y = 230 + row * 36;
    pdf.polygon([x, y], [x + 64, y], [x + 54, y + 31], [x - 10, y + 31]).fill(palette.secondary);
  }
  pdf.rect(596, 310, 308, 160).fill('#FFFFFF');
  pdf.roundedRect(584, 302, 332, 18, 6).fill(PALETTES.ocean.accent);
  pdf.roundedRect(618, 352, 80, 76, 8).fill(palette.secondary);
  pdf.roundedRect(802, 352, 80, 76, 8).fill(palette.secondary);
  pdf.roundedRect(718, 352, 64, 130, 8).fill(palette.accent);
  pdf.rect(540, 470, 420, 70).fill(palette.text);
};
