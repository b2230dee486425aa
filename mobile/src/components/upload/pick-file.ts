import type { DocumentPicker, PickedFile } from '@/services/device';
import { showErrorToast } from '@/store/show-error-toast';
import { showToast } from '@/store/toast-store';

/** Resolves to undefined when the user cancels or the picker fails. */
export async function pickFile(picker: DocumentPicker): Promise<PickedFile | undefined> {
  try {
    const [file, ...otherFiles] = await picker.pickFiles();
    if (file && otherFiles.length > 0) {
      showToast({ message: `Files upload one at a time, so only “${file.name}” was chosen.` });
    }
    return file;
  } catch (error) {
    showErrorToast(error);
    return undefined;
  }
}
