import type { PersonalField, Personalisation } from '@deckroam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { formatClient, getClient, listClientDetails } from '@/lib/personalisation/clients';
import { limitSkippedSlideIds } from '@/lib/personalisation/meeting-plan';
import {
  canSaveForLater,
  createFormSchema,
  type FormValues,
  getFormValues,
  listFormInputs,
  readFormValues,
} from '@/lib/personalisation/personalisation-form';

import type { ChosenClient } from './client-picker';

/** Edits `initial`. `personalisation` is its current state, whether or not that is valid. */
export function usePersonaliseForm(
  initial: Personalisation,
  fields: PersonalField[],
  slides: { id: string }[],
) {
  const inputs = listFormInputs(fields);
  const [initialValues] = useState(() => getFormValues(fields, initial));
  const { control, handleSubmit, setValue } = useForm<FormValues>({
    resolver: zodResolver(createFormSchema(inputs)),
    defaultValues: initialValues,
  });
  const { isDirty, isSubmitted } = useFormState({ control });
  const values = useWatch({ control });
  const [skippedSlideIds, setSkippedSlideIds] = useState(initial.skippedSlideIds);
  const [lastChoice, setLastChoice] = useState<ChosenClient | null>(
    initial.contactRef ? initial : null,
  );

  const details = readFormValues(fields, values);
  const typedEmail = values.clientEmail?.trim().toLowerCase();
  // Typing another name, or changing the chosen email, makes it another client.
  const isChoiceCurrent =
    lastChoice &&
    listClientDetails(lastChoice)[0]?.trim() === listClientDetails(details)[0] &&
    (!lastChoice.clientEmail || lastChoice.clientEmail.trim().toLowerCase() === typedEmail);
  const chosenClient = isChoiceCurrent ? lastChoice : null;
  const personalisation: Personalisation = {
    ...initial,
    ...details,
    contactRef: chosenClient?.contactRef ?? null,
    skippedSlideIds:
      slides.length > 0 ? limitSkippedSlideIds(slides, skippedSlideIds) : skippedSlideIds,
  };

  function chooseClient(client: ChosenClient): void {
    setLastChoice(client);
    for (const [name, text] of Object.entries(getClient(client))) {
      setValue(name, text ?? '', { shouldDirty: true, shouldValidate: isSubmitted });
    }
  }

  return {
    control,
    inputs,
    handleSubmit,
    personalisation,
    chosenClient,
    chooseClient,
    setSkippedSlideIds,
    hasChanges:
      isDirty ||
      personalisation.contactRef !== initial.contactRef ||
      skippedSlideIds.join() !== initial.skippedSlideIds.join(),
    canSaveForLater: canSaveForLater(inputs, values),
    isBlank:
      formatClient(details) === '' &&
      Object.values(details.values).every((value) => value === '') &&
      personalisation.skippedSlideIds.length === 0,
  };
}
