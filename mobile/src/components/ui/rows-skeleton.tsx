import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { ROW_PADDING } from './row-content';
import { RowGroup } from './row-group';
import { Skeleton } from './skeleton';

const ROW_COUNT = 6;

interface RowsSkeletonProps {
  /** Says what is loading, for screen readers. */
  label: string;
  leadingWidth?: number;
}

export function RowsSkeleton({ label, leadingWidth = sizes.tile }: RowsSkeletonProps) {
  return (
    <View accessible role="progressbar" aria-label={label}>
      <RowGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={leadingWidth} height={sizes.tile} />
            <View style={styles.text}>
              <Skeleton width="60%" height={spacing.md} />
              <Skeleton width="35%" height={spacing.md} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: ROW_PADDING },
  text: { flex: 1, gap: spacing.sm },
});
