import { calculateDurationMs, isErased, type Session } from '@deckroam/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { CRM_LOG_LABELS } from '@/components/crm/crm-log-labels';
import { formatMeetingClient } from '@/components/erasure/describe-erasure';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { getRowLabel, ROW_PADDING } from '@/components/ui/row-content';
import { StatusLabel } from '@/components/ui/status-label';
import { spacing } from '@/constants/theme';
import { useCrmLogState, useIsCrmConnected } from '@/hooks/use-crm';
import { formatDayAndTime, formatDuration } from '@/lib/format';

import { OUTCOMES } from './outcomes';
import { SYNC_STATUS_LABELS, useSessionSyncStatus } from './use-session-sync-status';

export function MeetingRow({ session, currentTime }: { session: Session; currentTime: number }) {
  const outcome = OUTCOMES[session.outcome];
  const outcomeLabel = session.outcome === 'none' ? undefined : outcome.label;
  const syncStatus = SYNC_STATUS_LABELS[useSessionSyncStatus(session)];
  const crmLogState = useCrmLogState(session);
  const hasCrmStatus = useIsCrmConnected() && !isErased(session);
  const crmStatus = hasCrmStatus ? CRM_LOG_LABELS[crmLogState.status] : undefined;
  const client = formatMeetingClient(session);
  const startedAt = formatDayAndTime(session.startedAt, currentTime);
  const times = `${startedAt} · ${formatDuration(calculateDurationMs(session))}`;

  return (
    <AppPressable
      role="button"
      label={getRowLabel(
        client,
        session.presentationTitle,
        times,
        outcomeLabel,
        crmStatus?.label,
        syncStatus.label,
      )}
      onPress={() => router.push(`/meetings/${session.id}`)}
      style={styles.row}
    >
      <IconTile icon={outcome.icon} tone={outcome.tone} />
      <View style={styles.text}>
        <AppText numberOfLines={2}>{client || session.presentationTitle}</AppText>
        {client !== '' && (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {session.presentationTitle}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {times}
        </AppText>
        <View style={styles.statuses}>
          <StatusLabel {...syncStatus} />
          {crmStatus && <StatusLabel {...crmStatus} />}
        </View>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: ROW_PADDING },
  text: { flex: 1 },
  statuses: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
    marginTop: spacing.xs,
  },
});
