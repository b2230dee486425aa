import { getUserMessage } from '@deckroam/domain';

import { discardFiles, pickFile } from '@/components/upload/pick-file';
import { type AsyncAction, useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useWorkspace } from '@/hooks/use-workspace';
import type { LibraryItem } from '@/lib/library/library-item';
import { getFileErrorCode } from '@/lib/library/picked-file';
import { showErrorToast } from '@/store/show-error-toast';
import { showToast } from '@/store/toast-store';

/** Opens the picker, and uploads the chosen file for an existing document. */
export function useReplaceFile({
  id: documentId,
  title,
  folder,
}: Pick<LibraryItem, 'id' | 'title' | 'folder'>): AsyncAction<[]> {
  const { uploads } = useWorkspace();
  const { documentPicker } = useServices();
  return useAction(async () => {
    const file = await pickFile(documentPicker);
    if (!file) return;
    const errorCode = await getFileErrorCode(documentPicker, file);
    if (errorCode) {
      discardFiles(documentPicker, [file]);
      return showToast({ message: `${file.name}: ${getUserMessage(errorCode)}`, tone: 'danger' });
    }
    await uploads.start({ file, documentId, title, folder }).catch(showErrorToast);
  });
}
