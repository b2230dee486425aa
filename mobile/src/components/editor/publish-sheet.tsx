import { getUserMessage, LIMITS, truncateText } from '@deckroam/domain';
import { useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import type { ModalProps } from '@/components/ui/modal-frame';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useAction } from '@/hooks/use-action';
import { useDraftEditor, useDraftEditorState } from '@/hooks/use-draft-editor';
import type { PresentationSummary } from '@/lib/content/catalogue-records';
import { formatCount, formatDate } from '@/lib/format';

function describeAudience(presentation: PresentationSummary | undefined): string {
  if (!presentation) return 'Next, you choose who gets it.';
  if (presentation.status === 'archived') {
    return 'It stays archived, so no one gets this version until you unarchive it.';
  }
  return 'Everyone it’s assigned to gets this version at their next sync.';
}

interface PublishSheetProps extends ModalProps {
  /** Undefined before the first publication. */
  presentation: PresentationSummary | undefined;
}

export function PublishSheet({ presentation, isVisible, onClose, onClosed }: PublishSheetProps) {
  const editor = useDraftEditor();
  const { slides, expiresAt } = useDraftEditorState((state) => state.content);
  const [changeNote, setChangeNote] = useState('');
  const publish = useAction(async () => {
    await editor.publish(truncateText(changeNote, LIMITS.changeNoteLength));
    onClose();
  });
  const expiry = expiresAt === null ? '' : `, available until ${formatDate(expiresAt)}`;

  return (
    <Sheet
      title={`Publish version ${(presentation?.version ?? 0) + 1}`}
      isVisible={isVisible}
      onClose={() => !publish.isPending && onClose()}
      onClosed={onClosed}
      footer={
        <>
          {publish.errorCode && (
            <Notice tone="danger" message={`Not published. ${getUserMessage(publish.errorCode)}`} />
          )}
          <Button
            label={publish.errorCode ? 'Retry' : 'Publish now'}
            icon={publish.errorCode ? 'refresh-cw' : 'upload-cloud'}
            isLoading={publish.isPending}
            onPress={publish.run}
          />
        </>
      }
    >
      <AppText variant="label" color="textMuted">
        {formatCount(slides.length, 'slide')}
        {expiry}. {describeAudience(presentation)}
      </AppText>
      <TextField
        label="Change note"
        placeholder={
          presentation ? 'What’s different in this version?' : 'What’s this version for?'
        }
        hint="Optional. Shown in the version history."
        multiline
        maxLength={LIMITS.changeNoteLength}
        value={changeNote}
        onChangeText={setChangeNote}
      />
    </Sheet>
  );
}
