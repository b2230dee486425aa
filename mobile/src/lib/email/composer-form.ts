import {
  type Client,
  collapseWhitespace,
  createTextSchema,
  type EmailItem,
  LIMITS,
  recipientSchema,
  truncateText,
} from '@deckroam/domain';
import { z } from 'zod';

import { formatClient, isSameClient } from '@/lib/personalisation/clients';
import { formatRequiredMessage } from '@/lib/personalisation/personalisation-form';

import type { ComposerItem } from './composer-item';

export const LINK_LIFETIMES_DAYS = [7, 30, 90, 365];

function createStorableTextSchema(maximumLength: number) {
  return createTextSchema(maximumLength).overwrite((text) => truncateText(text, text.length));
}

const inputSchema = z
  .object({
    key: z.string(),
    label: z.string(),
    required: z.boolean(),
    value: createStorableTextSchema(LIMITS.personalValueLength),
  })
  .superRefine(({ label, required, value }, context) => {
    if (!required || value !== '') return;
    const message = formatRequiredMessage(label, 'send this');
    context.addIssue({ code: 'custom', path: ['value'], message });
  });

const itemSchema = z
  .object({
    content: z.custom<ComposerItem['content']>(),
    inputs: z.array(inputSchema),
    includesCaptures: z.boolean(),
  })
  .transform(({ content, inputs, includesCaptures }): EmailItem => ({
    ...content,
    values: Object.fromEntries(inputs.map(({ key, value }) => [key, value])),
    captures: includesCaptures ? content.captures : [],
  }));

export const composerSchema = z.object({
  to: recipientSchema,
  items: z.array(itemSchema).min(1, 'Add a presentation or document.').max(LIMITS.emailItemCount),
  subject: z
    .string()
    .transform(collapseWhitespace)
    .pipe(createStorableTextSchema(LIMITS.emailSubjectLength).min(1, 'Enter a subject.')),
  body: createStorableTextSchema(LIMITS.textLength),
  linkLifetimeDays: z.number(),
  notifiesOnView: z.boolean(),
});

export type ComposerValues = z.input<typeof composerSchema>;
export type ComposedEmail = z.output<typeof composerSchema>;

/** False once `recipientText` is not the client's address. A client without one matches any. */
export function isClientRecipient({ clientEmail }: Client, recipientText: string): boolean {
  const readAddress = (text: string) => recipientSchema.safeParse(text).data?.address ?? text;
  return !clientEmail || readAddress(recipientText) === readAddress(clientEmail);
}

/**
 * True while the email is addressed to `draftClient`. Without an address, that client is compared
 * with `chosenClient` by name, and an unknown one matches any.
 */
export function isDraftRecipient(
  draftClient: Client,
  chosenClient: Client,
  recipientText: string,
): boolean {
  if (draftClient.clientEmail) return isClientRecipient(draftClient, recipientText);
  return formatClient(draftClient) === '' || isSameClient(draftClient, chosenClient);
}
