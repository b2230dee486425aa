import { router } from 'expo-router';
import { useEffect } from 'react';
import { Controller } from 'react-hook-form';

import { navigateBack } from '@/components/navigation/navigate-back';
import { UnsavedChangesGuard } from '@/components/navigation/unsaved-changes-guard';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { useFolderNames } from '@/hooks/use-library';
import { useIsConnected } from '@/hooks/use-workspace';

import { FileChooser } from './file-chooser';
import { FolderField } from './folder-field';
import { RefusedFileList } from './refused-file-list';
import { UploadEntry } from './upload-entry';
import { useUploadForm } from './use-upload-form';

/** One document has a screen of its own for its progress; the Library shows that of several. */
function showProgress(documentIds: string[]): void {
  if (documentIds.length === 1) router.replace(`/documents/${documentIds[0]}`);
  else router.dismissTo('/library');
}

export function UploadForm({ initialFolder }: { initialFolder: string }) {
  const isConnected = useIsConnected();
  const folderNames = useFolderNames();
  const form = useUploadForm(initialFolder);
  const { control, entries, startedIds, addFiles, submit } = form;
  const hasFiles = entries.length > 0;
  const hasSeveralFiles = entries.length > 1;
  const isStarting = submit.isPending || startedIds !== null;

  useEffect(() => {
    if (startedIds) showProgress(startedIds);
  }, [startedIds]);

  const addAction: ButtonProps = {
    label: hasFiles ? 'Add more files' : 'Choose files',
    icon: 'file-plus',
    isLoading: addFiles.isPending,
    onPress: addFiles.run,
  };
  const uploadAction: ButtonProps = {
    label: hasSeveralFiles ? `Upload ${entries.length} files` : 'Upload',
    icon: 'upload',
    isLoading: isStarting,
    onPress: submit.run,
  };
  const folderField = (
    <Controller
      control={control}
      name="folder"
      render={({ field, fieldState }) => (
        <FolderField
          label={hasSeveralFiles ? 'Folder for all files' : 'Folder'}
          folderNames={folderNames}
          value={field.value}
          error={fieldState.error?.message}
          onChange={form.setSharedFolder}
        />
      )}
    />
  );

  return (
    <StackScreen
      title="Upload"
      subtitle="Each page becomes a slide that works offline."
      onBack={navigateBack}
      primaryAction={hasFiles ? uploadAction : addAction}
    >
      <ErrorNotice errorCode={submit.errorCode} isPinned />
      <ScreenScrollView>
        {!isConnected && (
          <Notice
            icon="wifi-off"
            message="You’re offline. Add your files now and they upload when you reconnect."
          />
        )}
        <RefusedFileList files={form.refusedFiles} />
        {hasFiles ? folderField : <FileChooser onChoose={addFiles.run} />}
        {entries.map(({ id, file }, index) => (
          <UploadEntry
            key={id}
            control={control}
            index={index}
            file={file}
            canChooseFolder={hasSeveralFiles}
            isDisabled={isStarting}
            onRemove={() => form.removeEntry(index)}
          />
        ))}
        {hasFiles && <Button variant="plain" isDisabled={isStarting} {...addAction} />}
      </ScreenScrollView>
      <UnsavedChangesGuard
        hasUnsavedChanges={hasFiles && startedIds === null}
        message={`${hasSeveralFiles ? 'These files haven’t' : 'This file hasn’t'} been uploaded yet.`}
      />
    </StackScreen>
  );
}
