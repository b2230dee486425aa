import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { borderWidths, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useUser } from '@/hooks/use-workspace';
import type { ThreadRow } from '@/lib/chat/thread-rows';
import { formatDay } from '@/lib/format';

import { AttachmentCard } from './attachment-card';
import { getUserName } from './describe-conversation';
import { MessageBubble } from './message-bubble';
import { MessageStatus } from './message-status';
import { useUsersById } from './use-users-by-id';

interface MessageRowProps {
  row: ThreadRow;
  showsSenderName: boolean;
  currentTime: number;
}

export function MessageRow({ row, showsSenderName, currentTime }: MessageRowProps) {
  const { message } = row;
  const isOwn = message.senderId === useUser().id;
  const ownVariant = message.status === 'failed' ? 'failed' : 'own';

  return (
    <View>
      {row.startsDay && (
        <AppText role="heading" variant="caption" color="textMuted" isCentered style={styles.day}>
          {formatDay(message.sentAt, currentTime)}
        </AppText>
      )}
      {row.startsUnread && <UnreadDivider />}
      <View style={[styles.message, isOwn && styles.own]}>
        {row.startsGroup && (
          <SenderLine
            senderId={message.senderId}
            sentAt={message.sentAt}
            showsName={showsSenderName}
          />
        )}
        {message.text !== '' && (
          <MessageBubble text={message.text} variant={isOwn ? ownVariant : 'received'} />
        )}
        {message.attachments.map((attachment, index) => (
          <AttachmentCard key={index} attachment={attachment} />
        ))}
        {row.showsStatus && <MessageStatus message={message} />}
      </View>
    </View>
  );
}

interface SenderLineProps {
  senderId: string;
  sentAt: number;
  showsName: boolean;
}

function SenderLine({ senderId, sentAt, showsName }: SenderLineProps) {
  const isOwn = senderId === useUser().id;
  const usersById = useUsersById(isOwn ? [] : [senderId]);
  const senderName = isOwn ? 'You' : getUserName(usersById, senderId);
  const time = format(sentAt, 'HH:mm');
  return (
    <View accessible aria-label={`${senderName}, ${time}`} style={styles.sender}>
      {showsName && !isOwn && (
        <AppText variant="captionStrong" numberOfLines={1}>
          {senderName}
        </AppText>
      )}
      <AppText variant="caption" color="textMuted" isTabular style={styles.time}>
        {time}
      </AppText>
    </View>
  );
}

function UnreadDivider() {
  const { colors } = useTheme();
  const line = <View style={[styles.line, { backgroundColor: colors.accent }]} />;
  return (
    <View style={styles.divider}>
      {line}
      <AppText role="heading" variant="badge" color="accent">
        New messages
      </AppText>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.lg },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.lg },
  line: { flex: 1, height: borderWidths.hairline, opacity: 0.4 },
  message: { alignItems: 'flex-start', gap: spacing.xs, paddingTop: spacing.xs },
  own: { alignItems: 'flex-end' },
  sender: {
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  time: { flexShrink: 0 },
});
