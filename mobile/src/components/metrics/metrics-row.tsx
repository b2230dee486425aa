import { router } from 'expo-router';

import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';

/** The administrator's row in Settings. */
export function MetricsRow() {
  return (
    <Row
      leading={<IconTile icon="activity" />}
      title="System metrics"
      hasChevron
      onPress={() => router.push('/metrics')}
    />
  );
}
