import { createHash } from 'node:crypto';
import { createRequire } from 'node:module';

import type { Sharp } from 'sharp';

import { getCjkFontPath } from '../cjk-fonts';
import { IMAGE_LONG_EDGE } from '../image-size';

export const COVER_SIZE = { width: IMAGE_LONG_EDGE, height: (IMAGE_LONG_EDGE * 9) / 16 };

const MARGIN = 140;
const TITLE_WIDTH = 1160;
const TITLE_TOP = 300;
const TITLE_HEIGHT = 640;

const PALETTES = [
  { dark: '#14183F', light: '#4350B8', accent: '#B9C0FF' },
  { dark: '#06292E', light: '#12707A', accent: '#8FE3D9' },
  { dark: '#2B1033', light: '#7B3587', accent: '#F0B6F2' },
  { dark: '#0B2140', light: '#1F62B0', accent: '#9FD0FF' },
] as const;
type Palette = (typeof PALETTES)[number];

const CJK_SCRIPTS = [
  { script: /\p{sc=Hangul}/u, language: 'korean' },
  { script: /\p{sc=Hiragana}|\p{sc=Katakana}/u, language: 'japanese' },
  { script: /\p{sc=Han}/u, language: 'simplifiedChinese' },
] as const;

/** Pango keeps each file that it is given, and falls back to one for glyphs that Inter lacks. */
function findFontPath(text: string): string {
  const language = CJK_SCRIPTS.find(({ script }) => script.test(text))?.language;
  return language
    ? getCjkFontPath(language, 'Bold')
    : createRequire(import.meta.url).resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

function selectPalette(seed: string): Palette {
  return (
    PALETTES[createHash('sha256').update(seed).digest().readUInt8() % PALETTES.length] ??
    PALETTES[0]
  );
}

/** Has no text, which librsvg would draw in a system font. The motif is a touch and its ripples. */
function renderBackground({ dark, light, accent }: Palette): string {
  const ripples = [130, 230, 350, 490, 650].map(
    (radius, index) =>
      `<circle cx="1640" cy="330" r="${radius}" fill="${accent}" fill-opacity="0.05" stroke="${accent}" stroke-width="3" stroke-opacity="${0.5 - index * 0.1}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${COVER_SIZE.width}" height="${COVER_SIZE.height}">
    <linearGradient id="ground" x1="0" y1="1" x2="1" y2="0">
      <stop stop-color="${dark}"/><stop offset="1" stop-color="${light}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#ground)"/>
    ${ripples.join('')}
    <path transform="translate(1640 330)" d="M0 0v190l50-45 36 80 38-17-36-79h68z" fill="white" stroke="white" stroke-width="16" stroke-linejoin="round"/>
  </svg>`;
}

/** Leaves a title of 120 characters room for its lines. */
function selectFontSize(title: string): number {
  if (title.length <= 28) return 148;
  return title.length <= 60 ? 112 : 76;
}

async function drawText(text: string, colour: string, fontSize: number) {
  const { default: sharp } = await import('sharp');
  const escapedText = text
    .replace(/\p{Cc}/gu, ' ')
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  return sharp({
    text: {
      text: `<span foreground="${colour}">${escapedText}</span>`,
      font: `Inter Bold ${fontSize}`,
      fontfile: findFontPath(text),
      width: TITLE_WIDTH,
      wrap: 'word-char',
      rgba: true,
    },
  })
    .resize({ width: TITLE_WIDTH, height: TITLE_HEIGHT, fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer({ resolveWithObject: true });
}

/** Covers with the same `paletteSeed` have the same colours. */
export async function drawCover(title: string, paletteSeed: string): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  const palette = selectPalette(paletteSeed);
  const label = await drawText('Interactive', palette.accent, 56);
  const layers = [{ input: label.data, left: MARGIN, top: MARGIN }];
  // Pango fails on text that has no ink.
  if (/[\p{L}\p{N}]/u.test(title)) {
    const { data, info } = await drawText(title, 'white', selectFontSize(title));
    layers.push({ input: data, left: MARGIN, top: TITLE_TOP + TITLE_HEIGHT - info.height });
  }
  return sharp(Buffer.from(renderBackground(palette))).composite(layers);
}
