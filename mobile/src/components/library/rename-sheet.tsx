import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FormTextField } from '@/components/ui/form-text-field';
import type { ModalProps } from '@/components/ui/modal-frame';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/use-action';
import { useWorkspace } from '@/hooks/use-workspace';
import type { DocumentSummary } from '@/lib/content/catalogue-records';
import { documentDetailsSchema } from '@/lib/library/document-edits';

const formSchema = documentDetailsSchema.pick({ title: true });

/** Keeps what was typed when it is dismissed. */
export function RenameSheet({
  document,
  ...modalProps
}: ModalProps & { document: DocumentSummary }) {
  const { documents } = useWorkspace();
  const form = useForm({ resolver: zodResolver(formSchema), values: { title: document.title } });
  const save = useAction(
    form.handleSubmit(async ({ title }) => {
      if (title !== document.title) await documents.edit(document, { title });
      modalProps.onClose();
    }),
  );

  return (
    <Sheet
      title="Rename"
      footer={<Button label="Save" isLoading={save.isPending} onPress={save.run} />}
      {...modalProps}
    >
      <ErrorNotice errorCode={save.errorCode} />
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => save.run()}
      />
    </Sheet>
  );
}
