import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';

import { EdgeGradient } from '@/components/ui/edge-gradient';
import { FrostedPanel } from '@/components/ui/frosted-panel';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import type { ThreadRow } from '@/lib/chat/thread-rows';

import { MessageRow } from './message-row';

/** Within this fraction of the list's height from its end, the list follows new messages. */
const END_THRESHOLD = 0.2;

const ANCHOR_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
};

/** An animated scroll targets estimated row heights, and stops short of the end. */
const SCROLL_OPTIONS = { animated: false };

interface MessageListProps {
  /** Not empty: FlashList applies its initial position only to the rows that it mounts with. */
  rows: ThreadRow[];
  showsSenderNames: boolean;
  header: ReactElement | null;
  onStartReached: () => void;
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distance <= END_THRESHOLD * layoutMeasurement.height;
}

/** Opens at the first unread message, or else at the newest. */
export function MessageList({ rows, showsSenderNames, header, onStartReached }: MessageListProps) {
  const { sideInset } = useLayoutMetrics();
  const currentTime = useCurrentTime();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [unreadIndex] = useState(() => rows.findIndex((row) => row.startsUnread));
  const [isLoaded, setIsLoaded] = useState(false);
  const newestMessage = rows.at(-1)?.message;
  const queuedId = newestMessage?.status === 'queued' ? newestMessage.id : null;

  // Sending shows the new message, wherever the list was scrolled to.
  useEffect(() => {
    if (queuedId) listRef.current?.scrollToEnd(SCROLL_OPTIONS);
  }, [queuedId]);

  // The keyboard and a growing composer shrink the list from below.
  function keepEndVisible(): void {
    if (isLoaded && isAtEnd) listRef.current?.scrollToEnd(SCROLL_OPTIONS);
  }

  return (
    <View style={styles.fill} onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message }) => (message.attachments.length > 0 ? 'attachments' : 'text')}
        initialScrollIndex={unreadIndex === -1 ? undefined : unreadIndex}
        maintainVisibleContentPosition={ANCHOR_OPTIONS}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        onLoad={() => setIsLoaded(true)}
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: sideInset }}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <View style={item.isLast && styles.lastRow}>
            <MessageRow row={item} showsSenderName={showsSenderNames} currentTime={currentTime} />
          </View>
        )}
      />
      <EdgeGradient edge="top" height={spacing.md} />
      <EdgeGradient edge="bottom" height={spacing.sm} />
      {!isAtEnd && (
        <FrostedPanel style={[styles.jump, { right: sideInset }]}>
          <IconButton
            icon="chevrons-down"
            color="accent"
            label="Jump to the newest message"
            onPress={() => listRef.current?.scrollToEnd(SCROLL_OPTIONS)}
          />
        </FrostedPanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // FlashList's bottom alignment ignores the container's padding and a footer.
  lastRow: { paddingBottom: spacing.md },
  jump: { position: 'absolute', bottom: spacing.md },
});
