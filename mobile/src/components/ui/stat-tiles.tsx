import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';

import { AppText } from './app-text';
import { Card } from './card';

export function StatTiles({ stats }: { stats: readonly { label: string; value: string }[] }) {
  const { isLargeText } = useLayoutMetrics();
  return (
    <View style={styles.tiles}>
      {stats.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.tile, !isLargeText && styles.equalWidth]}
        >
          <AppText variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, padding: spacing.md, paddingRight: spacing.xs },
  equalWidth: { flexBasis: 0 },
});
