import { type EmailSend, isErased } from '@deckroam/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ERASED_LABEL } from '@/components/erasure/describe-erasure';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { getRowLabel, ROW_PADDING } from '@/components/ui/row-content';
import { StatusLabel } from '@/components/ui/status-label';
import { spacing, tones } from '@/constants/theme';
import { formatCount, formatDayAndTime } from '@/lib/format';

import { describeProblem, EMAIL_STATUSES } from './describe-email';

export function EmailRow({ send, currentTime }: { send: EmailSend; currentTime: number }) {
  const { label, tone, icon } = EMAIL_STATUSES[send.status];
  const recipient = isErased(send) ? ERASED_LABEL : send.toName || send.to;
  const subject = isErased(send) ? send.items.map(({ title }) => title).join(', ') : send.subject;
  const opens = send.opens > 0 ? formatCount(send.opens, 'open') : undefined;
  const problem = isErased(send) ? undefined : describeProblem(send);
  const time = formatDayAndTime(send.createdAt, currentTime);
  const details = send.linkRevokedAt === null ? time : `${time} · Link revoked`;

  return (
    <AppPressable
      role="button"
      label={getRowLabel(recipient, subject, details, label, opens, problem)}
      onPress={() => router.push(`/emails/${send.id}`)}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText numberOfLines={1}>{recipient}</AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {subject}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textMuted">
            {details}
          </AppText>
          <StatusLabel label={opens ? `${label} · ${opens}` : label} tone={tone} />
        </View>
        {problem !== undefined && (
          <AppText variant="caption" color={tones[tone].color}>
            {problem}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: ROW_PADDING },
  text: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
