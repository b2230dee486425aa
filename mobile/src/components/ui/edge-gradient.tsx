import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

/** Fades scrolling content into the background along one edge of the parent. */
export function EdgeGradient({ edge, height }: { edge: 'top' | 'bottom'; height: number }) {
  const { background, backgroundClear } = useTheme().colors;
  const isTop = edge === 'top';
  return (
    <LinearGradient
      colors={isTop ? [background, backgroundClear] : [backgroundClear, background]}
      locations={isTop ? [0, 1] : [0, 0.55]}
      style={[styles.fade, { [edge]: 0, height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
