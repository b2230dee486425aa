import type { Device } from '@deckroam/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { Avatar } from '@/components/ui/avatar';
import { getRowLabel, RowContent } from '@/components/ui/row-content';
import { StatusLabel } from '@/components/ui/status-label';
import { spacing } from '@/constants/theme';
import { useDisplayName } from '@/hooks/use-directory';
import { formatCount } from '@/lib/format';

import {
  describeDeviceStatus,
  describeDeviceSync,
  describeModel,
  listRecentFailures,
} from './describe-device';

export function DeviceRow({ device, time }: { device: Device; time: number }) {
  const name = useDisplayName(device.userId);
  const title = name ?? describeModel(device);
  const subtitle = `${describeModel(device)}\n${describeDeviceSync(device, time)}`;
  const status = describeDeviceStatus(device, time);
  const failureCount = listRecentFailures(device, time).length;
  const failures = failureCount > 0 ? formatCount(failureCount, 'failure') : undefined;

  return (
    <AppPressable
      role="button"
      label={getRowLabel(title, ...subtitle.split('\n'), status.label, failures)}
      onPress={() => router.push(`/metrics/${device.id}`)}
    >
      <RowContent leading={<Avatar name={name ?? ''} />} title={title} subtitle={subtitle}>
        <View style={styles.labels}>
          <StatusLabel {...status} />
          {failures && <StatusLabel label={failures} icon="alert-circle" tone="danger" />}
        </View>
      </RowContent>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  labels: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '40%' },
});
