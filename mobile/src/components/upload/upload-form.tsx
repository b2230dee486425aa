import { callables, getUserMessage } from '@deckroam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { navigateBack } from '@/components/navigation/navigate-back';
import { UnsavedChangesGuard } from '@/components/navigation/unsaved-changes-guard';
import type { ButtonProps } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { spacing } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useLibraryItems } from '@/hooks/use-library';
import { useServices } from '@/hooks/use-services';
import { useIsConnected, useWorkspace } from '@/hooks/use-workspace';
import { listFolders, resolveFolderName } from '@/lib/library/folders';
import { getDefaultTitle, getFileErrorCode } from '@/lib/library/picked-file';
import type { UploadRequest } from '@/lib/uploads/upload-manager';
import type { PickedFile } from '@/services/device';

import { FileChooser } from './file-chooser';
import { FolderField } from './folder-field';
import { pickFile } from './pick-file';

const detailsSchema = callables.beginUpload.input.pick({ title: true, folder: true });

export function UploadForm({ initialFolder }: { initialFolder: string }) {
  const { uploads } = useWorkspace();
  const { documentPicker } = useServices();
  const isConnected = useIsConnected();
  const folderNames = listFolders(useLibraryItems()).map(({ name }) => name);
  const [file, setFile] = useState<PickedFile>();
  const [documentId, setDocumentId] = useState<string>();
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { title: '', folder: initialFolder },
  });
  const isFileValid = file !== undefined && getFileErrorCode(file) === null;

  const choose = useAction(async () => {
    const pickedFile = await pickFile(documentPicker);
    if (!pickedFile) return;
    const title = form.getValues('title');
    if (title === '' || (file && title === getDefaultTitle(file.name))) {
      form.setValue('title', getDefaultTitle(pickedFile.name), { shouldValidate: true });
    }
    setFile(pickedFile);
  });
  const upload = useAction(async (request: UploadRequest) => {
    setDocumentId(await uploads.start(request));
  });

  function getPrimaryAction(): ButtonProps {
    if (!isFileValid) {
      const label = file ? 'Choose another file' : 'Choose a file';
      return { label, icon: 'file-plus', isLoading: choose.isPending, onPress: choose.run };
    }
    const submit = form.handleSubmit(({ title, folder }) =>
      upload.run({ file, title, folder: resolveFolderName(folder, folderNames) }),
    );
    const isLoading = upload.isPending || documentId !== undefined;
    return { label: 'Upload', icon: 'upload', isLoading, onPress: () => void submit() };
  }

  return (
    <StackScreen
      title="Upload"
      subtitle="Each page becomes a slide that works offline."
      onBack={navigateBack}
      primaryAction={getPrimaryAction()}
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        {!isConnected && (
          <Notice
            icon="wifi-off"
            message="You’re offline. Add your file now and it uploads when you reconnect."
          />
        )}
        {upload.errorCode && <Notice tone="danger" message={getUserMessage(upload.errorCode)} />}
        <FileChooser file={file} onChoose={choose.run} />
        {isFileValid && (
          <>
            <FormTextField control={form.control} name="title" label="Title" enterKeyHint="done" />
            <Controller
              control={form.control}
              name="folder"
              render={({ field, fieldState }) => (
                <FolderField
                  folderNames={folderNames}
                  value={field.value}
                  error={fieldState.error?.message}
                  onChange={field.onChange}
                />
              )}
            />
          </>
        )}
      </ScreenScrollView>
      <UnsavedChangesGuard
        hasUnsavedChanges={isFileValid && documentId === undefined}
        message="This file hasn’t been uploaded yet."
      />
      {documentId && <Redirect href={`/documents/${documentId}`} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
