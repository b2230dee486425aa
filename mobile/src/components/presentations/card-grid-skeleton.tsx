import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { SLIDE_ASPECT_RATIO, spacing } from '@/constants/theme';

const ROW_COUNT = 3;

export function CardGridSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <View role="progressbar" aria-label="Loading" style={styles.grid}>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.card}>
              <Skeleton aspectRatio={SLIDE_ASPECT_RATIO} radius="card" />
              <Skeleton width="80%" height={spacing.md} />
              <Skeleton width="45%" height={spacing.md} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xl },
  row: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1, gap: spacing.sm },
});
