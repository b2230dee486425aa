import { z } from 'zod';

import { emailSchema } from './fields';
import { LIMITS } from './limits';
import { removeInvisibleCharacters, truncateText } from './text';

export interface Recipient {
  /** As `emailSchema` returns it. */
  address: string;
  /** The empty string when the text has none. */
  name: string;
}

const MAXIMUM_INPUT_LENGTH = 1_000;

const QUOTED_NAME = /^(?:"((?:[^"\\]|\\.)*)"|'([^']*)'|“([^”]*)”)$/;
const NAME_AND_ADDRESS = /^(.*)<([^<>]*)>$/;
const MAILTO_URL = /^mailto:([^?]*).*$/i;

/** Replaces each run of white space and control characters, line breaks included, by one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

function readAddress(text: string): string {
  return text
    .trim()
    .replace(MAILTO_URL, (_, path: string) => path.replace(/%40/g, '@').replace(/%2B/gi, '+'))
    .replace(/ ?@ ?/, '@');
}

function parseRecipient(input: string, context: z.RefinementCtx): Recipient {
  const text = collapseWhitespace(removeInvisibleCharacters(input)).replace(/[,; ]+$/, '');
  const [, nameText = '', addressText = text] = NAME_AND_ADDRESS.exec(text) ?? [];
  const address = readAddress(addressText);
  const quotedName = QUOTED_NAME.exec(nameText.trim())?.slice(1).join('');
  const name = quotedName?.replace(/\\(.)/g, '$1') ?? nameText.trim();
  // Mail programs repeat the address as the name of a contact that has none.
  const isNameAddress = name.toLowerCase() === address.toLowerCase();
  const hasAddressInName = quotedName === undefined && !isNameAddress && name.includes('@');

  if (hasAddressInName || /@.*[,; ].*@/.test(address)) {
    context.addIssue('Enter one address. Each person gets their own link.');
    return z.NEVER;
  }
  const result = emailSchema.safeParse(address);
  if (!result.success) {
    context.addIssue('Enter an email address, like name@example.com.');
    return z.NEVER;
  }
  return {
    address: result.data,
    name: isNameAddress ? '' : truncateText(name, LIMITS.personalValueLength),
  };
}

/** Parses one typed or pasted recipient: an address, `Name <address>` or a `mailto:` URL. */
export const recipientSchema = z
  .string()
  .max(MAXIMUM_INPUT_LENGTH, 'This is too long for an email address.')
  .transform(parseRecipient);
