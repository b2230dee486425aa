import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';

import { useAction } from '@/hooks/use-action';
import { useFolderNames } from '@/hooks/use-library';
import { useServices } from '@/hooks/use-services';
import { useWorkspace } from '@/hooks/use-workspace';
import { resolveFolderName } from '@/lib/library/folders';
import { getDefaultTitle, getFileErrorCode } from '@/lib/library/picked-file';
import { uploadFormSchema, type UploadFormValues } from '@/lib/library/upload-form-values';

import { discardFiles, pickFiles } from './pick-file';
import type { RefusedFile } from './refused-file-list';

/** The chosen files and their details. Deletes the picker's copy of each file that is not uploaded. */
export function useUploadForm(initialFolder: string) {
  const { uploads } = useWorkspace();
  const { documentPicker } = useServices();
  const folderNames = useFolderNames();
  const form = useForm<UploadFormValues>({
    resolver: zodResolver(uploadFormSchema),
    defaultValues: { folder: initialFolder, entries: [] },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'entries' });
  const [refusedFiles, setRefusedFiles] = useState<RefusedFile[]>([]);
  const [startedIds, setStartedIds] = useState<string[] | null>(null);

  const { getValues } = form;
  useEffect(
    () => () => {
      const files = getValues('entries').map(({ file }) => file);
      discardFiles(documentPicker, files);
    },
    [documentPicker, getValues],
  );

  const addFiles = useAction(async () => {
    const files = await pickFiles(documentPicker);
    if (files.length === 0) return;
    const errorCodes = await Promise.all(
      files.map((file) => getFileErrorCode(documentPicker, file)),
    );
    const invalidFiles = files.flatMap((file, index) => {
      const errorCode = errorCodes[index];
      return errorCode ? { ...file, errorCode } : [];
    });
    discardFiles(documentPicker, invalidFiles);
    setRefusedFiles(invalidFiles);
    append(
      files
        .filter((_, index) => errorCodes[index] === null)
        .map((file) => ({ file, title: getDefaultTitle(file.name), folder: null })),
      { shouldFocus: false },
    );
  });

  function removeEntry(index: number): void {
    discardFiles(documentPicker, [getValues(`entries.${index}.file`)]);
    remove(index);
  }

  function setSharedFolder(folder: string): void {
    form.setValue('folder', folder, { shouldValidate: form.formState.isSubmitted });
    getValues('entries').forEach((_, index) => form.setValue(`entries.${index}.folder`, null));
  }

  /** After a failure the form keeps only the files that have not started. */
  async function startUploads(values: UploadFormValues): Promise<void> {
    const knownFolders = [...folderNames];
    const documentIds: string[] = [];
    try {
      for (const { file, title, folder: ownFolder } of values.entries) {
        const folder = resolveFolderName(ownFolder ?? values.folder, knownFolders);
        knownFolders.push(folder);
        documentIds.push(await uploads.start({ file, title, folder }));
      }
    } catch (error) {
      remove(documentIds.map((_, index) => index));
      throw error;
    }
    setStartedIds(documentIds);
  }
  const submit = useAction(() => form.handleSubmit(startUploads)());

  return {
    control: form.control,
    entries: fields,
    refusedFiles,
    /** The ids of the new documents, once every upload has started. */
    startedIds,
    addFiles,
    removeEntry,
    setSharedFolder,
    submit,
  };
}
