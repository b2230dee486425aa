import {
  AppError,
  emailSchema,
  type EmailItem,
  type EmailSend,
  emailSendSchema,
  LIMITS,
} from '@deckroam/domain';

function isWithinLimits({ values, skippedSlideIds, captures }: EmailItem): boolean {
  const fitsLength = (text: string, maximumLength: number) => [...text].length <= maximumLength;
  return (
    Object.keys(values).length <= LIMITS.personalFieldCount &&
    Object.values(values).every((value) => fitsLength(value, LIMITS.personalValueLength)) &&
    skippedSlideIds.length <= LIMITS.slideCount &&
    captures.length <= LIMITS.captureCount &&
    captures.every(
      ({ key, value }) =>
        fitsLength(key, LIMITS.captureKeyLength) && fitsLength(value, LIMITS.captureValueLength),
    )
  );
}

const sendableSchema = emailSendSchema
  .refine(({ to }) => emailSchema.safeParse(to).data === to, 'to is not a normalised address')
  .refine(
    ({ items, itemIds }) => items.map(({ id }) => id).join() === itemIds.join(),
    'itemIds differs from the ids of items',
  )
  .refine(({ items }) => items.every(isWithinLimits), 'an item exceeds LIMITS');

/** Checks what the rules cannot. Throws an `AppError` with the code `invalid-input`. */
export function parseSend(data: unknown): EmailSend {
  const result = sendableSchema.safeParse(data);
  if (!result.success) throw new AppError('invalid-input', result.error.message);
  return result.data;
}
