import type { SystemMetrics } from '@deckroam/domain';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { StackedBar } from '@/components/ui/stacked-bar';
import { StatusLabel } from '@/components/ui/status-label';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/lib/format';

export function ReadinessCard({ readyCount, notReadyCount }: SystemMetrics['devices']) {
  const deviceCount = readyCount + notReadyCount;
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <AppText role="heading" variant="heading">
          Offline readiness
        </AppText>
        <AppText variant="caption" color="textMuted" isTabular>
          {formatCount(deviceCount, 'device')} in use
        </AppText>
      </View>
      {deviceCount > 0 && (
        <>
          <StackedBar
            segments={[
              { count: readyCount, color: 'success' },
              { count: notReadyCount, color: 'warning' },
            ]}
          />
          <View style={styles.line}>
            <StatusLabel label={`${readyCount} ready`} icon="check-circle" tone="success" />
            <StatusLabel
              label={`${notReadyCount} not ready`}
              icon="download"
              tone={notReadyCount > 0 ? 'warning' : 'neutral'}
            />
          </View>
        </>
      )}
      <AppText variant="caption" color="textMuted">
        A device is ready if it had the newest version of everything assigned when it last synced.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
