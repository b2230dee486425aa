import { z } from 'zod';

import { LIMITS, SIGN_IN_CODE_LENGTH } from './limits';
import { removeInvisibleCharacters } from './text';

/** Safe as a Firestore document id, a media key segment and a file name. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-][A-Za-z0-9_-]{0,127}$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int().nonnegative();

export const countSchema = z.number().int().nonnegative();

/** Names can need these, so `removeInvisibleCharacters` keeps them. */
const JOINERS = /\u200C|\u200D/g;

/** Word processors replace the apostrophe of an address such as o'brien@example.com. */
function normalisePastedAddress(text: string): string {
  return removeInvisibleCharacters(text).replace(JOINERS, '').replaceAll('’', "'");
}

export const emailSchema = z
  .string()
  .overwrite(normalisePastedAddress)
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an email address, like name@example.com.').max(254));

function normaliseSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export const signInCodeSchema = z
  .string()
  .max(100)
  .transform(normaliseSignInCode)
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH, `Enter the ${SIGN_IN_CODE_LENGTH}-digit code.`));

export function createTextSchema(maximumLength: number) {
  return z.string().trim().max(maximumLength, `Use ${maximumLength} characters or fewer.`);
}

export const titleSchema = createTextSchema(LIMITS.titleLength).min(1, 'Enter a title.');

/** The empty string means that the document is in no folder. */
export const folderSchema = createTextSchema(LIMITS.folderLength);

export const tagsSchema = z
  .array(createTextSchema(LIMITS.tagLength).min(1))
  .max(LIMITS.tagCount, `Use ${LIMITS.tagCount} tags or fewer.`);

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-GB', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** An IANA name. The pattern excludes offsets such as "+01:00", which only some runtimes accept. */
export const timeZoneSchema = z
  .string()
  .regex(/^[A-Z][\w+/-]{1,63}$/, 'Choose a time zone.')
  .refine(isTimeZone, 'Choose a time zone.');

/** The input or output of a callable that has no fields. */
export const emptySchema = z.object({});
