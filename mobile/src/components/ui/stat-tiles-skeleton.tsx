import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Skeleton } from './skeleton';

export function StatTilesSkeleton({ height }: { height: number }) {
  return (
    <View style={styles.tiles}>
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.tile}>
          <Skeleton height={height} radius="card" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});
