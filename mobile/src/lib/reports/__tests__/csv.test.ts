import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { createAnswerCell, formatCsv } from '../csv';

const textArbitrary = fc.string({
  unit: fc.oneof(fc.constantFrom(...'=+-@\t\r\n",; \'é€'), fc.string({ unit: 'grapheme' })),
  maxLength: 6,
});
const rowsArbitrary = fc.array(fc.tuple(textArbitrary, fc.integer(), textArbitrary), {
  minLength: 1,
});

function parseCsv(text: string): string[][] {
  return Papa.parse<string[]>(text, { delimiter: ',', newline: '\r\n', skipEmptyLines: true }).data;
}

test('writes a byte order mark, CRLF and doubled quotes', () => {
  expect(
    formatCsv([
      ['Café "Été"', 'a\nb'],
      [-2.5, null],
    ]),
  ).toBe('\ufeff"Café ""Été""","a\nb"\r\n-2.5,\r\n');
});

test.each([
  '=1+1',
  '+1',
  '-1+1',
  '@SUM(A1)',
  '\t1',
  '\r1',
  ' =1+1',
  '=1+1\nnext line',
  '007',
  '1234567890123456',
])('keeps %j as text', (text) => {
  expect(formatCsv([[text]])).toBe(`\ufeff"'${text}"\r\n`);
});

test('every cell reads back unchanged, but for the apostrophe before unsafe text', () => {
  const escapeText = (text: string) =>
    /^([\t\r]|0\d+$)/.test(text) || /^[=+\-@]/.test(text.trimStart()) ? `'${text}` : text;

  fc.assert(
    fc.property(rowsArbitrary, (rows) => {
      expect(parseCsv(formatCsv(rows))).toEqual(
        rows.map(([first, number, last]) => [escapeText(first), `${number}`, escapeText(last)]),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['7500', '-5', '0', '0.25'])('writes the answer %s as a number', (value) => {
  expect(createAnswerCell(value)).toBe(Number(value));
});

test.each(['', '007', '+44', '1e5', '-1+1', '1234567890123456'])(
  'writes the answer %j as text',
  (value) => {
    expect(createAnswerCell(value)).toBe(value);
  },
);
