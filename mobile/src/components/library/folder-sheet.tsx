import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import type { ModalProps } from '@/components/ui/modal-frame';
import { Sheet } from '@/components/ui/sheet';
import { FolderField } from '@/components/upload/folder-field';
import { useAction } from '@/hooks/use-action';
import { useFolderNames } from '@/hooks/use-library';
import { documentDetailsSchema } from '@/lib/library/document-edits';
import { resolveFolderName } from '@/lib/library/folders';

const formSchema = documentDetailsSchema.pick({ folder: true });

interface FolderSheetProps extends ModalProps {
  title: string;
  confirmLabel: string;
  folder: string;
  /** Folders to offer besides the library's. */
  extraFolderNames?: string[];
  /** Called only when the folder changes. */
  onSave: (folder: string) => void | Promise<void>;
}

export function FolderSheet({
  title,
  confirmLabel,
  folder,
  extraFolderNames,
  onSave,
  ...modalProps
}: FolderSheetProps) {
  const folderNames = useFolderNames(extraFolderNames);
  const form = useForm({ resolver: zodResolver(formSchema), values: { folder } });
  const save = useAction(
    form.handleSubmit(async (values) => {
      const chosenFolder = resolveFolderName(values.folder, folderNames);
      if (chosenFolder !== folder) await onSave(chosenFolder);
      modalProps.onClose();
    }),
  );

  return (
    <Sheet
      title={title}
      footer={<Button label={confirmLabel} isLoading={save.isPending} onPress={save.run} />}
      {...modalProps}
    >
      <ErrorNotice errorCode={save.errorCode} />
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
    </Sheet>
  );
}
