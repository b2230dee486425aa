import { StyleSheet, View } from 'react-native';

import { type ColorToken, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export interface Segment {
  count: number;
  color: ColorToken;
}

/** Decorative: the text beside it gives the counts. */
export function StackedBar({ segments }: { segments: Segment[] }) {
  const { colors } = useTheme();
  const visibleSegments = segments.filter(({ count }) => count > 0);
  return (
    <View
      aria-hidden
      style={[styles.bar, visibleSegments.length === 0 && { backgroundColor: colors.border }]}
    >
      {visibleSegments.map(({ count, color }) => (
        <View key={color} style={{ flexGrow: count, backgroundColor: colors[color] }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.xxs,
    height: 6,
    borderRadius: radii.chip,
    overflow: 'hidden',
  },
});
