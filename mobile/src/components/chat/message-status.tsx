import { getUserMessage } from '@deckroam/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { StatusLabel } from '@/components/ui/status-label';
import { spacing } from '@/constants/theme';
import { useIsConnected, useWorkspace } from '@/hooks/use-workspace';
import type { ChatMessage } from '@/lib/chat/outbox';
import { showErrorToast } from '@/store/show-error-toast';

export function MessageStatus({ message }: { message: ChatMessage }) {
  const isConnected = useIsConnected();
  // The key stops a recycled row from passing its open dialog to another message.
  if (message.status === 'failed') return <MessageFailure key={message.id} message={message} />;
  const queuedLabel = isConnected ? 'Sending…' : 'Queued. Sends when you’re online.';
  return (
    <View role="status" aria-live="polite" style={styles.status}>
      {message.status === 'sent' ? (
        <StatusLabel icon="check" label="Sent" />
      ) : (
        <StatusLabel icon="clock" label={queuedLabel} />
      )}
    </View>
  );
}

function MessageFailure({ message }: { message: ChatMessage }) {
  const { chat } = useWorkspace();
  const [isConfirming, setIsConfirming] = useState(false);
  const reason = message.errorCode ? getUserMessage(message.errorCode) : '';

  function discardMessage(): void {
    setIsConfirming(false);
    chat.discardMessage(message.id).catch(showErrorToast);
  }

  return (
    <View style={styles.status}>
      <View role="alert">
        <StatusLabel tone="danger" icon="alert-circle" label={`Not sent. ${reason}`} />
      </View>
      <View style={styles.actions}>
        <Button
          variant="plain"
          label="Delete"
          accessibilityLabel="Delete message"
          onPress={() => setIsConfirming(true)}
        />
        <Button
          variant="plain"
          label="Retry"
          accessibilityLabel="Retry message"
          onPress={() => chat.retryMessage(message.id).catch(showErrorToast)}
        />
      </View>
      <Dialog
        title="Delete this message?"
        message="It wasn’t sent, so nobody else has seen it."
        confirmLabel="Delete"
        isDestructive
        isVisible={isConfirming}
        onConfirm={discardMessage}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: '82%', paddingTop: spacing.xxs, paddingHorizontal: spacing.xs },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.lg },
});
