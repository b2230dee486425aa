import type { Conversation } from '@deckroam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FormTextField } from '@/components/ui/form-text-field';
import type { ModalProps } from '@/components/ui/modal-frame';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/use-action';
import { useWorkspace } from '@/hooks/use-workspace';

import { groupFormSchema } from './group-form';

export function RenameGroupSheet({ group, ...modalProps }: ModalProps & { group: Conversation }) {
  const { backend } = useWorkspace().context;
  const form = useForm({ resolver: zodResolver(groupFormSchema), values: { title: group.title } });
  const rename = useAction(
    form.handleSubmit(async ({ title }) => {
      await backend.call('updateGroup', { conversationId: group.id, title, addedUserIds: [] });
      modalProps.onClose();
    }),
  );

  return (
    <Sheet
      title="Rename group"
      footer={<Button label="Save" isLoading={rename.isPending} onPress={rename.run} />}
      {...modalProps}
    >
      <ErrorNotice errorCode={rename.errorCode} />
      <FormTextField
        control={form.control}
        name="title"
        label="Group name"
        hint="Leave it empty to show the members’ names."
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => rename.run()}
      />
    </Sheet>
  );
}
