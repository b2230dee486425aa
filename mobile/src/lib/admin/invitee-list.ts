import { emailSchema, removeInvisibleCharacters } from '@deckroam/domain';

export interface InviteeList {
  /** Distinct and in lower case. */
  emails: string[];
  /** Each entry that holds no valid address, as it was typed. */
  invalidEntries: string[];
  duplicateCount: number;
}

const COLUMN_HEADING = /^((work )?e-?mails?( address(es)?)?|address(es)?)$/i;
const NAMED_ADDRESS = /^([^<>]*)<([^<>]*)>$/;
/** Outlook copies `Surname, Forename <address>` without quotes. */
const SURNAME_FIRST_ADDRESS = /^[^<>@,.]+,[^<>@,]+<[^<>]*>\s*$/;
/** Runs up to a comma outside quotes, or to the end of an address in angle brackets. */
const COMMA_SEPARATED_ENTRY = /(?:"[^"]*"|[^,>])+>?/g;

function removeQuotes(text: string): string {
  return text.replace(/^[\s"'“”]+|[\s"'“”]+$/g, '');
}

/** Drops a spreadsheet's headings, and the other cells of a row that has an address. */
function selectAddressCells(line: string): string[] {
  const cells = line.split('\t');
  const addressCells = cells.filter((cell) => cell.includes('@'));
  if (addressCells.length > 0) return addressCells;
  return cells.some((cell) => COLUMN_HEADING.test(removeQuotes(cell))) ? [] : [line];
}

function splitEntries(text: string): string[] {
  return removeInvisibleCharacters(text)
    .split(/[\r\n]+/)
    .flatMap(selectAddressCells)
    .flatMap((cell) => cell.split(';'))
    .flatMap((part) =>
      SURNAME_FIRST_ADDRESS.test(part) ? [part] : (part.match(COMMA_SEPARATED_ENTRY) ?? []),
    )
    .map((entry) => entry.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function parseAddress(text: string): string | undefined {
  const address = removeQuotes(text).replace(/^mailto:|\.$/gi, '');
  return emailSchema.safeParse(address).data;
}

/** Returns null unless the whole entry is understood: `ann lee@example.com` is not `lee@…`. */
function parseEntry(entry: string): string[] | null {
  const compactEntry = entry.replace(/ ?@ ?/g, '@');
  const [, name = '', address] = NAMED_ADDRESS.exec(compactEntry) ?? [];
  if (address === undefined) {
    const emails = compactEntry.split(' ').map(parseAddress);
    return emails.every((email) => email !== undefined) ? emails : null;
  }
  const email = parseAddress(address);
  const isAmbiguous = name.includes('@') && parseAddress(name) !== email;
  return email && !isAmbiguous ? [email] : null;
}

/** Reads addresses as they are pasted from a mail client, a spreadsheet or a message. */
export function parseInviteeList(text: string): InviteeList {
  const entries = splitEntries(text).map((entry) => ({ entry, emails: parseEntry(entry) }));
  const allEmails = entries.flatMap(({ emails }) => emails ?? []);
  const emails = [...new Set(allEmails)];
  return {
    emails,
    invalidEntries: [...new Set(entries.flatMap(({ entry, emails }) => (emails ? [] : entry)))],
    duplicateCount: allEmails.length - emails.length,
  };
}
