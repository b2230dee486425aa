import { nameSchema } from '@deckroam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/ui/form-text-field';
import type { ModalProps } from '@/components/ui/modal-frame';
import { useAction } from '@/hooks/use-action';

import { AdminFormSheet } from './admin-form-sheet';

const formSchema = z.object({ name: nameSchema });

interface NameSheetProps extends ModalProps {
  title: string;
  label: string;
  saveLabel?: string;
  name: string;
  onSave: (name: string) => Promise<unknown>;
}

export function NameSheet({ label, name, onSave, ...props }: NameSheetProps) {
  const form = useForm({ resolver: zodResolver(formSchema), values: { name } });
  const save = useAction(() =>
    form.handleSubmit(async (values) => {
      await onSave(values.name);
      props.onClose();
    })(),
  );

  return (
    <AdminFormSheet
      save={save}
      {...props}
      onClosed={() => {
        form.reset({ name });
        props.onClosed?.();
      }}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => save.run()}
      />
    </AdminFormSheet>
  );
}
