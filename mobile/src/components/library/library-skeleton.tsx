import { StyleSheet, View } from 'react-native';

import { ROW_PADDING } from '@/components/ui/row-content';
import { RowGroup } from '@/components/ui/row-group';
import { Skeleton } from '@/components/ui/skeleton';
import { sizes, spacing } from '@/constants/theme';

import { PREVIEW_WIDTH } from './document-row';

const TITLE_WIDTHS = ['55%', '75%', '45%', '65%', '50%'] as const;

export function LibrarySkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading documents" style={styles.skeleton}>
      <Skeleton height={sizes.touchTarget} radius="card" />
      <View style={styles.folders}>
        <Skeleton width="48%" height={84} radius="card" />
        <Skeleton width="48%" height={84} radius="card" />
      </View>
      <RowGroup>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={PREVIEW_WIDTH} height={sizes.tile} />
            <View style={styles.text}>
              <Skeleton width={width} height={14} />
              <Skeleton width="30%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  folders: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.xl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.sm },
});
