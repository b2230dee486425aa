import { createContext, use } from 'react';

import { type Colors, type ColorScheme, palettes } from '@/constants/theme';

/** The app provides the user's scheme. A subtree, such as Present mode, can override it. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: palettes[scheme] };
}
