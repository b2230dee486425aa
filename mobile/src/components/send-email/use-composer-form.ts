import { type Client, DEFAULT_LINK_LIFETIME_DAYS, UNKNOWN_CLIENT } from '@deckroam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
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
  isDraftRecipient,
} from '@/lib/email/composer-form';
import {
  applyClient,
  type ComposerItem,
  createComposerItem,
  listClientValues,
} from '@/lib/email/composer-item';
import { createDefaultMessage } from '@/lib/email/default-message';
import { formatClient, listClientDetails } from '@/lib/personalisation/clients';

export type ComposerControl = Control<ComposerValues, unknown, ComposedEmail>;

export function useComposerForm(draft: ComposerDraft) {
  const { preferences } = useWorkspace();
  const senderName = useUser().displayName;
  const createMessage = (items: ComposerItem[], { clientName }: Client) =>
    createDefaultMessage({ items, clientName, senderName, isFollowUp: draft.sessionId !== null });

  const [client, setClient] = useState<ChosenClient>({ ...draft.client, contactRef: null });
  const initialMessage = createMessage(draft.items, draft.client);
  const lastDefaultMessageRef = useRef(initialMessage);
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(composerSchema),
    defaultValues: {
      to: draft.client.clientEmail ?? '',
      items: draft.items,
      ...initialMessage,
      linkLifetimeDays: DEFAULT_LINK_LIFETIME_DAYS,
      notifiesOnView: preferences.get().notifiesOnEmailView,
      ...draft.values,
    },
  });
  const { fields: items, append, remove, replace } = useFieldArray({ control, name: 'items' });
  const { isDirty, isSubmitted, errors } = useFormState({ control });
  const recipientText = useWatch({ control, name: 'to' });
  const hasClient = formatClient(client) !== '' && isClientRecipient(client, recipientText);
  const currentClient = hasClient ? client : UNKNOWN_CLIENT;
  const { subject, body } = createMessage(items, currentClient);

  // The subject and the message follow the client and the items, until the user edits them.
  useEffect(() => {
    const message = { subject, body };
    for (const name of ['subject', 'body'] as const) {
      const isUnedited = getValues(name) === lastDefaultMessageRef.current[name];
      if (isUnedited && getValues(name) !== message[name]) {
        setValue(name, message[name], { shouldValidate: isSubmitted });
      }
    }
    lastDefaultMessageRef.current = message;
  }, [subject, body, isSubmitted, getValues, setValue]);

  // The answers are the draft's client's, so each other recipient starts without them.
  useLayoutEffect(() => {
    if (isDraftRecipient(draft.client, client, recipientText)) return;
    for (const index of getValues('items').keys())
      setValue(`items.${index}.includesCaptures`, false);
  }, [draft.client, client, recipientText, getValues, setValue]);

  function chooseClient(nextClient: ChosenClient): void {
    const isPreviousAddress = !!client.clientEmail && isClientRecipient(client, recipientText);
    const typedAddress = isPreviousAddress ? '' : recipientText;
    const previousDetails = [...listClientDetails(client), ...listClientValues(draft.items)];
    setClient(nextClient);
    setValue('to', nextClient.clientEmail ?? typedAddress, {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });
    replace(getValues('items').map((item) => applyClient(item, nextClient, previousDetails)));
  }

  function toggleContent(content: ContentVersion): void {
    const index = items.findIndex((item) => getItemId(item.content) === content.itemId);
    if (index >= 0) remove(index);
    else append(createComposerItem(content, currentClient), { shouldFocus: false });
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
    removeItem: remove,
    toggleContent,
  };
}
