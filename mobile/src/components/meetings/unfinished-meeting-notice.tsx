import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useUnfinishedSession } from '@/hooks/use-sessions';
import { formatDayAndTime } from '@/lib/format';

/** Offers to resume or finish a meeting that was interrupted. */
export function UnfinishedMeetingNotice() {
  const session = useUnfinishedSession();
  const currentTime = useCurrentTime();
  if (!session) return null;

  return (
    <Card>
      <Row
        leading={<IconTile icon="pause" tone="warning" />}
        title="You have an unfinished meeting"
        subtitle={`${session.presentationTitle} · ${formatDayAndTime(session.startedAt, currentTime)}`}
      />
      <View style={styles.actions}>
        <Button
          variant="plain"
          label="Finish"
          onPress={() => router.navigate('/end-meeting')}
          style={styles.action}
        />
        <Button
          label="Resume"
          icon="play"
          onPress={() => router.navigate('/present')}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: 0,
  },
  action: { flex: 1 },
});
