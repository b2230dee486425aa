import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { navigateBack } from '@/components/navigation/navigate-back';
import { FormTextField } from '@/components/ui/form-text-field';
import { StackScreen } from '@/components/ui/stack-screen';
import { useUser, useWorkspace } from '@/hooks/use-workspace';

import { groupFormSchema } from './group-form';
import { PeoplePicker } from './people-picker';
import { useOpenThread } from './use-open-thread';

export function NewChatScreen() {
  const { chat } = useWorkspace();
  const userId = useUser().id;
  const openThread = useOpenThread();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const form = useForm({ resolver: zodResolver(groupFormSchema), defaultValues: { title: '' } });
  const { isSubmitting, isSubmitSuccessful } = form.formState;
  const [firstId] = selectedIds;
  const isGroup = selectedIds.length > 1;
  const createGroup = form.handleSubmit(({ title }) =>
    openThread(chat.createGroup(title, selectedIds)),
  );

  return (
    <StackScreen
      title="New chat"
      subtitle="Choose one person, or several for a group."
      onBack={navigateBack}
      primaryAction={
        isGroup
          ? {
              label: 'Create group',
              icon: 'users',
              isLoading: isSubmitting || isSubmitSuccessful,
              onPress: createGroup,
            }
          : {
              label: 'Start chat',
              icon: 'message-square',
              isDisabled: !firstId,
              onPress: () => firstId && openThread(chat.openDirect(firstId)),
            }
      }
    >
      <PeoplePicker memberIds={[userId]} selectedIds={selectedIds} onChange={setSelectedIds}>
        {isGroup && (
          <FormTextField
            control={form.control}
            name="title"
            label="Group name (optional)"
            enterKeyHint="done"
          />
        )}
      </PeoplePicker>
    </StackScreen>
  );
}
