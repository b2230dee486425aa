import type { Conversation } from '@deckroam/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SyncBadge } from '@/components/sync/sync-badge';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { sizes, spacing } from '@/constants/theme';

import { ConversationAvatar } from './conversation-avatar';

interface ThreadHeaderProps {
  conversation: Conversation;
  title: string;
  subtitle: string;
}

export function ThreadHeader({ conversation, title, subtitle }: ThreadHeaderProps) {
  const { id, kind } = conversation;
  const identity = (
    <>
      <ConversationAvatar kind={kind} title={title} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {title}
        </AppText>
        <View style={styles.subtitle}>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
          {kind !== 'direct' && <Icon name="chevron-right" size={14} color="textMuted" />}
        </View>
      </View>
    </>
  );

  return (
    <View style={styles.header}>
      {kind === 'direct' ? (
        <View style={styles.identity}>{identity}</View>
      ) : (
        <AppPressable
          role="button"
          label={`Details of ${title}, ${subtitle}`}
          onPress={() => router.push(`/chats/${id}/details`)}
          style={styles.identity}
        >
          {identity}
        </AppPressable>
      )}
      <SyncBadge isCompact />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
