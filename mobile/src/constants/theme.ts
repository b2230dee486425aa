import type { TextStyle, ViewStyle } from 'react-native';

const lightColors = {
  background: '#FFFFFF',
  surface: '#F2F2F5',
  surfaceStrong: '#E4E5EA',
  /** Sheets and dialogs. */
  elevated: '#FFFFFF',
  /** Lighter than the rows that it covers, in both schemes. */
  toast: '#FFFFFF',
  text: '#111216',
  textMuted: '#5D626C',
  accent: '#4350B8',
  onAccent: '#FFFFFF',
  success: '#17703F',
  warning: '#8A5300',
  danger: '#BE2A30',
  neutralTint: '#5D626C1C',
  accentTint: '#4350B81F',
  successTint: '#17703F1F',
  warningTint: '#8A53001F',
  dangerTint: '#BE2A301A',
  /** Nearly opaque, because Android draws no blur behind it. */
  frost: '#F7F7F9F5',
  border: '#1112161A',
  scrim: '#00000066',
  switchThumb: '#FFFFFF',
  /** `background` at zero alpha. A gradient to `transparent` passes through grey on iOS. */
  backgroundClear: '#FFFFFF00',
};

export type ColorToken = keyof typeof lightColors;
export type ColorScheme = 'light' | 'dark';
export type Colors = Record<ColorToken, string>;

const darkColors: Colors = {
  background: '#0A0A0C',
  surface: '#1C1D21',
  surfaceStrong: '#2C2E34',
  elevated: '#131417',
  toast: '#2C2E34',
  text: '#ECEDF0',
  textMuted: '#A9ADB6',
  accent: '#A9B2F7',
  onAccent: '#11142E',
  success: '#5FD394',
  warning: '#F2B95B',
  danger: '#FF8F8F',
  neutralTint: '#A9ADB61F',
  accentTint: '#A9B2F724',
  successTint: '#5FD3941F',
  warningTint: '#F2B95B1F',
  dangerTint: '#FF8F8F1F',
  frost: '#212227F5',
  border: '#FFFFFF1F',
  scrim: '#000000A3',
  switchThumb: '#FFFFFF',
  backgroundClear: '#0A0A0C00',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Present mode is dark in both schemes, and letterboxes slides in pure black. */
export const presentColors: Colors = { ...darkColors, background: '#000000' };

/** Each tone pairs a text colour with the tint that goes behind it. */
export const tones = {
  neutral: { color: 'textMuted', tint: 'neutralTint' },
  accent: { color: 'accent', tint: 'accentTint' },
  success: { color: 'success', tint: 'successTint' },
  warning: { color: 'warning', tint: 'warningTint' },
  danger: { color: 'danger', tint: 'dangerTint' },
} as const satisfies Record<string, { color: ColorToken; tint: ColorToken }>;

export type Tone = keyof typeof tones;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { chip: 8, tile: 10, card: 16, bar: 20, sheet: 24, leaf: 28 } as const;

export type RadiusToken = keyof typeof radii;

/** Returns the style of a squircle: the radius, with a continuous curve on iOS. */
export function getCornerStyle(radius: RadiusToken) {
  return { borderRadius: radii[radius], borderCurve: 'continuous' } satisfies ViewStyle;
}

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  labelStrong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
export const SLIDE_ASPECT_RATIO = 16 / 9;

export const sizes = {
  screenMargin: 16,
  touchTarget: 44,
  tile: 36,
  field: 48,
  floatingControl: 52,
  tabBar: 60,
  minColumnWidth: 200,
  maxDialogWidth: 360,
  maxFloatingWidth: 520,
  maxSheetHeight: 840,
  maxContentWidth: 680,
  maxGridWidth: 1080,
} as const;

export const borderWidths = { hairline: 1, focus: 2 } as const;

export const shadows = {
  floating: '0 6px 18px #0000001A',
  thumb: '0 1px 3px #00000024',
} as const;

export const motion = {
  sheet: { enterMs: 260, exitMs: 220 },
  dialog: { enterMs: 180, exitMs: 140 },
  controlMs: 180,
  skeletonPulseMs: 900,
  pressedOpacity: 0.65,
} as const;

/** The presenter's laser dot, which must show on a slide of any colour. */
export const pointerAppearance = {
  size: 20,
  fingerOffset: 44,
  fill: '#FF3B30',
  ring: '#FFFFFF',
  glow: '0 0 14px 6px #FF3B3099',
} as const;

/** The gradient behind a question slide, from its top left corner. */
export const questionBackdrop = ['#232858', '#0E1022'] as const;

/** The font size of a question's thumbnail, as a fraction of its width. */
export const THUMBNAIL_PROMPT_SIZE = 0.068;

/** The colours that a manager can give text on a slide, by the name that they see. */
export const textBoxColors = {
  Black: '#111216',
  White: '#FFFFFF',
  Grey: '#5D626C',
  Blue: '#1F4FBF',
  Green: '#17703F',
  Yellow: '#FFC857',
  Red: '#BE2A30',
} as const;
