import { LIMITS } from '@deckroam/domain';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ContentPicker } from '@/components/content/content-picker';
import { AppTextInput } from '@/components/ui/app-text-input';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FrostedPanel } from '@/components/ui/frosted-panel';
import { IconButton } from '@/components/ui/icon-button';
import { StatusLabel } from '@/components/ui/status-label';
import { sizes, spacing } from '@/constants/theme';
import { useMessageDraft } from '@/hooks/use-chat';
import { useWorkspace } from '@/hooks/use-workspace';
import { type ContentVersion, getItemId } from '@/lib/content/content-item';
import { formatCount } from '@/lib/format';
import { showErrorToast } from '@/store/show-error-toast';

import { createAttachment, removeAttachment } from './attachments';
import { ComposerBar } from './composer-bar';
import { SendButton } from './send-button';

/** The remaining character count is shown from this value down. */
const COUNTER_THRESHOLD = 200;
const MAX_INPUT_HEIGHT = 132;

function LengthCounter({ remainingCount }: { remainingCount: number }) {
  const isOver = remainingCount < 0;
  const count = formatCount(Math.abs(remainingCount), 'character');
  const limit = LIMITS.textLength.toLocaleString('en-GB');
  return (
    <View role="status" aria-live="polite" style={styles.counter}>
      <StatusLabel
        tone={isOver ? 'danger' : 'neutral'}
        icon={isOver ? 'alert-circle' : undefined}
        label={`${count} ${isOver ? 'too long' : 'left'}. The limit is ${limit}.`}
      />
    </View>
  );
}

export function MessageComposer({ conversationId }: { conversationId: string }) {
  const { chat } = useWorkspace();
  const { text, attachments, canSend, setText, setAttachments } = useMessageDraft(conversationId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const remainingCount = LIMITS.textLength - text.trim().length;
  const selectedItemIds = attachments.map(getItemId);

  function toggleContent(content: ContentVersion): void {
    setAttachments(
      selectedItemIds.includes(content.itemId)
        ? removeAttachment(attachments, content.itemId)
        : [...attachments, createAttachment(content)],
    );
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <View style={styles.composer}>
      {attachments.length > 0 && (
        <View style={styles.attachments}>
          <ChipRow>
            {attachments.map((attachment) => (
              <Chip
                key={getItemId(attachment)}
                label={attachment.title}
                accessibilityLabel={`Remove ${attachment.title}`}
                icon="x"
                isSelected
                onPress={() => setAttachments(removeAttachment(attachments, getItemId(attachment)))}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {remainingCount <= COUNTER_THRESHOLD && <LengthCounter remainingCount={remainingCount} />}
      <ComposerBar
        trailing={
          <SendButton
            isDisabled={!canSend || remainingCount < 0}
            onPress={() => chat.sendMessage(conversationId).catch(showErrorToast)}
          />
        }
      >
        <FrostedPanel style={styles.field}>
          <View style={styles.inputFrame}>
            <AppTextInput
              label="Message"
              placeholder="Message"
              multiline
              value={text}
              onChangeText={setText}
              style={styles.input}
            />
          </View>
          <IconButton
            icon="paperclip"
            label="Attach a presentation or document"
            onPress={openPicker}
          />
        </FrostedPanel>
      </ComposerBar>
      <ContentPicker
        title="Attach"
        selection={{
          selectedItemIds,
          maximumCount: LIMITS.attachmentCount,
          onToggle: toggleContent,
        }}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
  attachments: { paddingTop: spacing.sm },
  counter: { alignItems: 'flex-end', paddingTop: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: sizes.floatingControl,
    padding: spacing.xs,
  },
  inputFrame: { flex: 1, alignSelf: 'center' },
  input: {
    maxHeight: MAX_INPUT_HEIGHT,
    paddingLeft: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
});
