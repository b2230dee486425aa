import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCornerStyle, sizes, type Tone, tones } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface TintedTileProps {
  tone: Tone;
  width?: number;
  children: ReactNode;
}

/** The decorative background of IconTile and Avatar. */
export function TintedTile({ tone, width = sizes.tile, children }: TintedTileProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { width, backgroundColor: colors[tones[tone].tint] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...getCornerStyle('tile'),
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
