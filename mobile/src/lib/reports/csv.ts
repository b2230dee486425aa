import Papa from 'papaparse';

/** A number is written bare, a string in quotes, and null as an empty cell. */
export type CsvCell = string | number | null;
export type CsvRow = CsvCell[];

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';

/**
 * A formula, or digits that a spreadsheet would shorten or round, such as a phone number. The
 * library's default pattern misses a formula that contains a line break.
 */
const UNSAFE_TEXT = /^\s*[=+\-@]|^[\t\r]|^0\d+$|^\d{16,}$/;

/** At most 15 digits, and no leading zero: a spreadsheet would change any other number. */
const EXACT_NUMBER = /^-?(?=(\d\.?){1,15}$)(0|[1-9]\d*)(\.\d+)?$/;

/** Text that a spreadsheet would evaluate or change gets an apostrophe in front. */
export function formatCsv(rows: CsvRow[]): string {
  const text = Papa.unparse(rows, {
    newline: LINE_BREAK,
    escapeFormulae: UNSAFE_TEXT,
    // Quotes also keep a semicolon in its cell where Excel splits on semicolons.
    quotes: (cell) => typeof cell === 'string',
  });
  return BYTE_ORDER_MARK + text + LINE_BREAK;
}

/** Answers are stored as text. One that is a plain number, such as `-5`, becomes a number. */
export function createAnswerCell(value: string): CsvCell {
  return EXACT_NUMBER.test(value) ? Number(value) : value;
}
