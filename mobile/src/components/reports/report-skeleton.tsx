import { StyleSheet, View } from 'react-native';

import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { Skeleton } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';

export function ReportSkeleton() {
  return (
    <>
      <View style={styles.tiles}>
        {[0, 1, 2].map((index) => (
          <View key={index} style={styles.tile}>
            <Skeleton height={90} radius="card" />
          </View>
        ))}
      </View>
      <Skeleton height={196} radius="card" />
      <RowsSkeleton label="Loading the report" />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});
