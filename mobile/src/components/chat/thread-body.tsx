import { type Conversation, getUserMessage } from '@deckroam/domain';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Notice } from '@/components/ui/notice';
import { StatusLabel } from '@/components/ui/status-label';
import { sizes } from '@/constants/theme';
import { useThread } from '@/hooks/use-chat';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { useStructuralSharing } from '@/hooks/use-structural-sharing';
import { useTheme } from '@/hooks/use-theme';
import { useIsConnected, useUser } from '@/hooks/use-workspace';
import { createThreadRows } from '@/lib/chat/thread-rows';

import { MessageList } from './message-list';
import { ThreadSkeleton } from './thread-skeleton';

type Thread = ReturnType<typeof useThread>;

export function ThreadBody({ conversation }: { conversation: Conversation }) {
  const thread = useThread(conversation.id);
  const userId = useUser().id;
  const isConnected = useIsConnected();
  const { sideInset } = useLayoutMetrics();
  const { messages, firstUnreadId, errorCode, retry } = thread;
  // The list re-renders only the rows whose identity has changed.
  const rows = useStructuralSharing(createThreadRows(messages, userId, firstUnreadId));

  function renderEmpty(): ReactNode {
    if (errorCode) {
      return (
        <ErrorState title="The messages haven’t loaded" errorCode={errorCode} onRetry={retry} />
      );
    }
    if (!thread.isPending) {
      return (
        <EmptyState
          icon="message-square"
          title="No messages yet"
          message="Say hello, or attach a presentation or document."
        />
      );
    }
    if (isConnected || !thread.isRestored) return <ThreadSkeleton />;
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title="You’re offline"
        message="The earlier messages appear when you reconnect. You can still write one now."
      />
    );
  }

  if (messages.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.empty, { paddingHorizontal: sideInset }]}
      >
        {renderEmpty()}
      </ScrollView>
    );
  }
  return (
    <>
      {errorCode && (
        <View style={{ paddingHorizontal: sideInset }}>
          <Notice
            tone="warning"
            message={`New messages aren’t arriving. ${getUserMessage(errorCode)}`}
            action={{ label: 'Retry', onPress: retry }}
          />
        </View>
      )}
      <MessageList
        rows={rows}
        showsSenderNames={conversation.kind !== 'direct'}
        header={<OlderMessages thread={thread} />}
        onStartReached={() => thread.hasOlder && thread.loadOlder()}
      />
    </>
  );
}

/** Its states share one minimum height, so that the messages below it do not move. */
function OlderMessages({ thread }: { thread: Thread }) {
  const { colors } = useTheme();
  const isConnected = useIsConnected();

  function renderState(): ReactNode {
    if (!isConnected)
      return <StatusLabel icon="wifi-off" label="Connect to see earlier messages." />;
    if (thread.isLoadingOlder) {
      return <ActivityIndicator aria-label="Loading earlier messages" color={colors.textMuted} />;
    }
    const label = thread.olderErrorCode
      ? 'Earlier messages didn’t load. Retry'
      : 'Load earlier messages';
    return <Button variant="plain" label={label} onPress={thread.loadOlder} />;
  }

  return <View style={styles.older}>{thread.hasOlder && renderState()}</View>;
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  older: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
