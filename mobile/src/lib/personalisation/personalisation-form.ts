import {
  type Client,
  createTextSchema,
  emailSchema,
  LIMITS,
  type PersonalField,
  type Personalisation,
  truncateText,
} from '@deckroam/domain';
import { z } from 'zod';

import { findClientDetail, getPersonalValue, getPersonalValues } from './personal-values';

/** The text of each input, by input name. */
export type FormValues = Record<string, string>;

export interface FormInput {
  name: string;
  label: string;
  isRequired: boolean;
}

const CLIENT_INPUT_LABELS: [keyof Client, string][] = [
  ['clientName', 'Client name'],
  ['clientCompany', 'Company'],
  ['clientEmail', 'Email'],
];

/** The prefix separates a field's key from the client's inputs and from Object's properties. */
function getInputName(field: PersonalField): string {
  return findClientDetail(field) ?? `field_${field.key}`;
}

/** Lists the client's inputs, then one for each field that those do not already cover. */
export function listFormInputs(fields: PersonalField[]): FormInput[] {
  const clientInputs = CLIENT_INPUT_LABELS.map(([name, defaultLabel]) => {
    const coveredFields = fields.filter((field) => findClientDetail(field) === name);
    return {
      name,
      label: coveredFields[0]?.label ?? defaultLabel,
      isRequired: coveredFields.some(({ required }) => required),
    };
  });
  const fieldInputs = fields
    .filter((field) => !findClientDetail(field))
    .map((field) => ({
      name: getInputName(field),
      label: field.label,
      isRequired: field.required,
    }));
  return [...clientInputs, ...fieldInputs];
}

/** Keeps the capital of an abbreviation such as "VAT number". */
export function formatRequiredMessage(label: string, purpose: string): string {
  const noun = label.replace(/^[A-Z](?=[a-z])/, (initial) => initial.toLowerCase());
  return `Enter the ${noun} to ${purpose}.`;
}

function createInputSchema({ name, label, isRequired }: FormInput) {
  const textSchema = z
    .string()
    // A version that is installed while the form is open can add an input, which has no value.
    .catch('')
    .pipe(
      z
        .string()
        .trim()
        .min(isRequired ? 1 : 0, formatRequiredMessage(label, 'start presenting')),
    );
  if (name !== 'clientEmail') return textSchema.pipe(createTextSchema(LIMITS.personalValueLength));
  return textSchema.superRefine((text, context) => {
    const message = text && emailSchema.safeParse(text).error?.issues[0]?.message;
    if (message) context.addIssue({ code: 'custom', message });
  });
}

export function createFormSchema(inputs: FormInput[]) {
  return z.object(
    Object.fromEntries(inputs.map((input) => [input.name, createInputSchema(input)])),
  );
}

/** True when `values` can be saved for later, for which required inputs may still be blank. */
export function canSaveForLater(inputs: FormInput[], values: Partial<FormValues>): boolean {
  const optionalInputs = inputs.map((input) => ({ ...input, isRequired: false }));
  return createFormSchema(optionalInputs).safeParse(values).success;
}

export function getFormValues(fields: PersonalField[], saved: Personalisation): FormValues {
  return Object.fromEntries([
    ...CLIENT_INPUT_LABELS.map(([name]) => [name, saved[name] ?? '']),
    ...fields.map((field) => [getInputName(field), getPersonalValue(field, saved)]),
  ]);
}

/** Returns the trimmed, storable form of `values`. */
export function readFormValues(
  fields: PersonalField[],
  values: Partial<FormValues>,
): Client & Pick<Personalisation, 'values'> {
  const readText = (name: string) =>
    truncateText((values[name] ?? '').trim(), LIMITS.personalValueLength);
  const client: Client = {
    clientName: readText('clientName'),
    clientCompany: readText('clientCompany'),
    clientEmail: emailSchema.safeParse(values.clientEmail).data ?? null,
  };
  const typedValues = Object.fromEntries(
    fields.map((field) => [field.key, readText(getInputName(field))]),
  );
  return { ...client, values: getPersonalValues(fields, { ...client, values: typedValues }) };
}
