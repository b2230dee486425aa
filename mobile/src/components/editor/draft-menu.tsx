import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Dialog } from '@/components/ui/dialog';
import type { ModalProps } from '@/components/ui/modal-frame';
import { useDraftEditor, useDraftEditorState } from '@/hooks/use-draft-editor';
import { showErrorToast } from '@/store/show-error-toast';

interface DraftMenuProps extends Omit<ModalProps, 'onClosed'> {
  publishedVersion: number | undefined;
}

export function DraftMenu({ publishedVersion, ...sheetProps }: DraftMenuProps) {
  const editor = useDraftEditor();
  const { saveStatus, phase } = useDraftEditorState((state) => state);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ActionSheet
        label="Draft options"
        actions={[
          {
            label: 'Discard draft',
            icon: 'trash-2',
            isDestructive: true,
            disabledReason:
              saveStatus === 'unchanged' ? 'You haven’t changed anything.' : undefined,
            onPress: () => setIsConfirming(true),
          },
        ]}
        {...sheetProps}
      />
      <Dialog
        title="Discard this draft?"
        message={
          publishedVersion
            ? `Your changes will be deleted. Version ${publishedVersion} stays as it is.`
            : 'This can’t be undone. Its documents stay in the library.'
        }
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        isLoading={phase === 'finishing'}
        isVisible={isConfirming}
        onConfirm={() =>
          editor
            .discard()
            .catch(showErrorToast)
            .finally(() => setIsConfirming(false))
        }
        onClose={() => setIsConfirming(false)}
        onClosed={() => phase === 'finished' && navigateBack()}
      />
    </>
  );
}
