import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, type ColorScheme, palettes } from '@/constants/theme';

/** Overrides the system scheme for a subtree, such as Present mode. */
export const ColorSchemeContext = createContext<ColorScheme | null>(null);

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = use(ColorSchemeContext) ?? systemScheme;
  return { scheme, colors: palettes[scheme] };
}
