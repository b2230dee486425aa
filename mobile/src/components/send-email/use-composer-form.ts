import { type Client, DEFAULT_LINK_LIFETIME_DAYS, UNKNOWN_CLIENT } from '@deckroam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useFieldArray, useForm, useFormState, useWatch } from 'react-hook-form';

import type { ChosenClient } from '@/components/personalise/client-picker';
import { useUser, useWorkspace } from '@/hooks/use-workspace';
import { type ContentVersion, getItemId } from '@/lib/content/content-item';
import type { ComposerDraft } from '@/lib/email/composer-draft';
import {
  type ComposedEmail,
  composerSchema,
  type ComposerValues,
  isClientRecipient,
} from '@/lib/email/composer-form';
import { applyClient, type ComposerItem, createComposerItem } from '@/lib/email/composer-item';
import { createDefaultMessage } from '@/lib/email/default-message';
import { formatClient } from '@/lib/personalisation/clients';

export type ComposerControl = Control<ComposerValues, unknown, ComposedEmail>;

export function useComposerForm(draft: ComposerDraft) {
  const { preferences } = useWorkspace();
  const senderName = useUser().displayName;
  const createMessage = (items: ComposerItem[], { clientName }: Client) =>
    createDefaultMessage({ items, clientName, senderName, isFollowUp: draft.sessionId !== null });

  const [client, setClient] = useState<ChosenClient>({ ...draft.client, contactRef: null });
  const [defaultMessage, setDefaultMessage] = useState(() => createMessage(draft.items, client));
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(composerSchema),
    defaultValues: {
      to: draft.client.clientEmail ?? '',
      items: draft.items,
      ...defaultMessage,
      linkLifetimeDays: DEFAULT_LINK_LIFETIME_DAYS,
      notifiesOnView: preferences.get().notifiesOnEmailView,
      ...draft.values,
    },
  });
  const { fields: items, replace: replaceItems } = useFieldArray({ control, name: 'items' });
  const { isDirty, isSubmitted, errors } = useFormState({ control });
  const recipientText = useWatch({ control, name: 'to' });
  const hasClient = formatClient(client) !== '' && isClientRecipient(client, recipientText);
  const currentClient = hasClient ? client : UNKNOWN_CLIENT;
  const setOptions = { shouldDirty: true, shouldValidate: isSubmitted };

  /** Also rewrites the subject and the message, unless the user has edited them. */
  function setItems(nextItems: ComposerItem[], nextClient: Client): void {
    const nextMessage = createMessage(nextItems, nextClient);
    replaceItems(nextItems);
    for (const name of ['subject', 'body'] as const) {
      if (getValues(name) === defaultMessage[name]) setValue(name, nextMessage[name], setOptions);
    }
    setDefaultMessage(nextMessage);
  }

  function chooseClient(nextClient: ChosenClient): void {
    const nextItems = getValues('items').map((item) => applyClient(item, nextClient));
    setClient(nextClient);
    setValue('to', nextClient.clientEmail ?? '', setOptions);
    setItems(nextItems, nextClient);
  }

  function removeItem(itemId: string): void {
    const nextItems = getValues('items').filter(({ content }) => getItemId(content) !== itemId);
    setItems(nextItems, currentClient);
  }

  function toggleContent(content: ContentVersion): void {
    const isIncluded = items.some((item) => getItemId(item.content) === content.itemId);
    if (isIncluded) return removeItem(content.itemId);
    setItems([...getValues('items'), createComposerItem(content, currentClient)], currentClient);
  }

  return {
    control,
    handleSubmit,
    items,
    itemsError: errors.items?.message ?? errors.items?.root?.message,
    client,
    hasClient,
    hasChanges: isDirty,
    chooseClient,
    removeItem,
    toggleContent,
  };
}
