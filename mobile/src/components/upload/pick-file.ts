import { logFailure } from '@/lib/async/log-failure';
import type { DocumentPicker, PickedFile } from '@/services/device';
import { showErrorToast } from '@/store/show-error-toast';
import { showToast } from '@/store/toast-store';

export function discardFiles(picker: DocumentPicker, files: PickedFile[]): void {
  for (const file of files) picker.discardFile(file).catch(logFailure);
}

/** Resolves to no files when the user cancels or the picker fails. */
export async function pickFiles(picker: DocumentPicker): Promise<PickedFile[]> {
  try {
    return await picker.pickFiles();
  } catch (error) {
    showErrorToast(error);
    return [];
  }
}

/** Picks the file for one document, and discards any others. */
export async function pickFile(picker: DocumentPicker): Promise<PickedFile | undefined> {
  const [file, ...otherFiles] = await pickFiles(picker);
  if (file && otherFiles.length > 0) {
    showToast({ message: `A document has one file, so only “${file.name}” was chosen.` });
    discardFiles(picker, otherFiles);
  }
  return file;
}
