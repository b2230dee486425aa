import { LIMITS } from '@deckroam/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import type { ButtonProps } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useWorkspace } from '@/hooks/use-workspace';
import type { DocumentSummary } from '@/lib/content/catalogue-records';
import { createDocumentDraft } from '@/lib/library/document-draft';
import { showErrorToast } from '@/store/show-error-toast';

/** Returns the "Make a presentation" button, and the dialog that it opens past the slide limit. */
export function useMakePresentation(document: DocumentSummary) {
  const { drafts } = useWorkspace();
  const { ids } = useServices();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const pageCount = document.content?.pageIds.length ?? 0;

  const createDraft = useAction(() => {
    setIsDialogVisible(false);
    return drafts
      .create(createDocumentDraft(document, ids))
      .then((presentationId) => router.push(`/presentations/${presentationId}/edit`))
      .catch(showErrorToast);
  });
  const action: ButtonProps = {
    label: 'Make a presentation',
    isLoading: createDraft.isPending,
    onPress: pageCount > LIMITS.slideCount ? () => setIsDialogVisible(true) : createDraft.run,
  };
  const dialog = (
    <Dialog
      isVisible={isDialogVisible}
      title="Too many pages"
      message={`A presentation can have up to ${LIMITS.slideCount} slides, and this document has ${pageCount} pages.`}
      confirmLabel={`Use the first ${LIMITS.slideCount} pages`}
      onConfirm={createDraft.run}
      onClose={() => setIsDialogVisible(false)}
    />
  );
  return { action, dialog };
}
