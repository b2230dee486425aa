import { getUserMessage } from '@deckroam/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { spacing } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import type { UnsentItem } from '@/hooks/use-unsent-items';
import { formatDayAndTime } from '@/lib/format';

function describeReason(item: UnsentItem, isOffline: boolean): string {
  if (item.errorCode) return getUserMessage(item.errorCode);
  return isOffline ? 'Waiting for a connection.' : 'Waiting to be sent.';
}

export function UnsentItemRow({ item, isOffline }: { item: UnsentItem; isOffline: boolean }) {
  const queuedAt = formatDayAndTime(item.queuedAt, useCurrentTime());
  const [isConfirming, setIsConfirming] = useState(false);
  // The sheet would cover a toast, so the row shows the error.
  const retry = useAction(item.retry);
  const discard = useAction(item.discard);
  const errorCode = isConfirming ? discard.errorCode : retry.errorCode;
  const isAlert = isConfirming || item.status === 'failed';

  return (
    <View>
      <Row
        leading={
          <IconTile
            icon={isAlert ? 'alert-triangle' : 'clock'}
            tone={isAlert ? 'danger' : 'warning'}
          />
        }
        title={item.title}
        subtitle={
          isConfirming
            ? 'It hasn’t been sent. Discarding it can’t be undone.'
            : `${queuedAt} · ${describeReason(item, isOffline)}`
        }
        subtitleTone={isAlert ? 'danger' : 'neutral'}
      />
      {errorCode && (
        <View style={styles.error}>
          <FieldError message={getUserMessage(errorCode)} />
        </View>
      )}
      {isConfirming ? (
        <View style={[styles.actions, styles.confirmation]}>
          <Button variant="danger" label="Discard for good" onPress={() => discard.run()} />
          <Button variant="plain" label="Keep" onPress={() => setIsConfirming(false)} />
        </View>
      ) : (
        <View style={styles.actions}>
          <Button
            variant="plain"
            label="Discard"
            accessibilityLabel={`Discard ${item.title}`}
            onPress={() => setIsConfirming(true)}
          />
          <Button
            variant="plain"
            label="Retry"
            accessibilityLabel={`Retry ${item.title}`}
            onPress={() => retry.run()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  confirmation: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
