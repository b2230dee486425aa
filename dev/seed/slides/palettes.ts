export interface Palette {
  /** A gradient from the top left corner to the bottom right. */
  background: [string, string];
  text: string;
  muted: string;
  /** Cards and chart tracks. */
  surface: string;
  /** Chart marks that are not highlighted. */
  secondary: string;
  accent: string;
  onAccent: string;
}

export const PALETTES = {
  ocean: {
    background: ['#0C2240', '#187A80'],
    text: '#FFFFFF',
    muted: '#CFE6EA',
    surface: '#0D3349',
    secondary: '#4FA9B2',
    accent: '#FFC857',
    onAccent: '#0C2240',
  },
  mist: {
    background: ['#FFFFFF', '#F3F9FA'],
    text: '#0C2240',
    muted: '#4A6273',
    surface: '#DFEEF1',
    secondary: '#A9D1D8',
    accent: '#11697A',
    onAccent: '#FFFFFF',
  },
  sunshine: {
    background: ['#FFD878', '#FFB648'],
    text: '#0C2240',
    muted: '#4A3C1C',
    surface: '#FFE9B8',
    secondary: '#E8962A',
    accent: '#0C2240',
    onAccent: '#FFFFFF',
  },
  sand: {
    background: ['#F8F2E8', '#F3EADB'],
    text: '#2B1B10',
    muted: '#6B5745',
    surface: '#EBDDC6',
    secondary: '#E0C6A2',
    accent: '#CC4722',
    onAccent: '#FFFFFF',
  },
  ember: {
    background: ['#A92F14', '#D85427'],
    text: '#FFFFFF',
    muted: '#FFF0E6',
    surface: '#962A11',
    secondary: '#F0976B',
    accent: '#FFE2B0',
    onAccent: '#2B1B10',
  },
  mint: {
    background: ['#EAF4EE', '#DFEEE5'],
    text: '#0F3A2A',
    muted: '#41634F',
    surface: '#FFFFFF',
    secondary: '#A5D2B9',
    accent: '#1B7F55',
    onAccent: '#FFFFFF',
  },
  forest: {
    background: ['#0C2F23', '#1F7A53'],
    text: '#FFFFFF',
    muted: '#D2EBDD',
    surface: '#0E3A2A',
    secondary: '#4FAE80',
    accent: '#D4F27E',
    onAccent: '#0C2F23',
  },
  graphite: {
    background: ['#111217', '#1D2029'],
    text: '#FFFFFF',
    muted: '#B0B6C6',
    surface: '#292D39',
    secondary: '#454C61',
    accent: '#6B92FF',
    onAccent: '#0B1029',
  },
  cobalt: {
    background: ['#1B36B8', '#3D6BFF'],
    text: '#FFFFFF',
    muted: '#E6ECFF',
    surface: '#172E9C',
    secondary: '#7F9CFF',
    accent: '#9FF5DC',
    onAccent: '#0B1029',
  },
  violet: {
    background: ['#261650', '#6636A6'],
    text: '#FFFFFF',
    muted: '#E0D3F5',
    surface: '#2B1859',
    secondary: '#9470D4',
    accent: '#FF9FB2',
    onAccent: '#261650',
  },
  blush: {
    background: ['#FFF6F7', '#FBE9F0'],
    text: '#261650',
    muted: '#62527F',
    surface: '#F3DCEC',
    secondary: '#D9BCE6',
    accent: '#6636A6',
    onAccent: '#FFFFFF',
  },
} satisfies Record<string, Palette>;
