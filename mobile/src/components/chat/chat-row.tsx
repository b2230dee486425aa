import { collapseWhitespace, LIMITS, truncateText } from '@deckroam/domain';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { getRowLabel, ROW_PADDING } from '@/components/ui/row-content';
import { spacing, tones } from '@/constants/theme';
import type { ConversationRow } from '@/lib/chat/conversation-rows';
import { formatDay } from '@/lib/format';

import { ConversationAvatar } from './conversation-avatar';
import type { Preview } from './describe-preview';
import { UnreadCount } from './unread-count';

interface ChatRowProps {
  row: ConversationRow;
  title: string;
  preview: Preview;
  currentTime: number;
  onPress: () => void;
}

function formatTimeOrDay(time: number, currentTime: number): string {
  return isSameDay(time, currentTime) ? format(time, 'HH:mm') : formatDay(time, currentTime);
}

export function ChatRow({ row, title, preview, currentTime, onPress }: ChatRowProps) {
  const { conversation, newestMessage, unreadCount } = row;
  const isUnread = unreadCount > 0;
  const time = newestMessage ? formatTimeOrDay(newestMessage.sentAt, currentTime) : '';
  const text = truncateText(collapseWhitespace(preview.text), LIMITS.messagePreviewLength);
  const textColor = isUnread ? 'text' : 'textMuted';

  return (
    <AppPressable
      role="button"
      label={getRowLabel(
        title,
        isUnread ? `${unreadCount} unread` : '',
        preview.prefix + text,
        time,
      )}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <ConversationAvatar kind={conversation.kind} title={title} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText
            variant={isUnread ? 'heading' : 'bodyStrong'}
            numberOfLines={1}
            style={styles.main}
          >
            {title}
          </AppText>
          <AppText
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'accent' : 'textMuted'}
            isTabular
          >
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="label" color={textColor} numberOfLines={1} style={styles.main}>
            <AppText
              variant="label"
              color={preview.tone === 'neutral' ? textColor : tones[preview.tone].color}
            >
              {preview.prefix}
            </AppText>
            {text}
          </AppText>
          {isUnread && <UnreadCount count={unreadCount} />}
        </View>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: ROW_PADDING },
  lines: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  main: { flex: 1 },
});
