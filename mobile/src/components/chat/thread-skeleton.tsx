import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { sizes, spacing } from '@/constants/theme';

const BUBBLES = [
  { width: '62%', alignItems: 'flex-start' },
  { width: '44%', alignItems: 'flex-start' },
  { width: '56%', alignItems: 'flex-end' },
  { width: '70%', alignItems: 'flex-start' },
  { width: '38%', alignItems: 'flex-end' },
] as const;

export function ThreadSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading messages" style={styles.container}>
      {BUBBLES.map(({ width, alignItems }) => (
        <View key={width} style={{ alignItems }}>
          <Skeleton width={width} height={sizes.touchTarget} radius="card" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, paddingBottom: spacing.md },
});
