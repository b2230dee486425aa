import { expect, test } from 'vitest';

import { describeNumberAnswer, readNumberAnswer } from '../answers';
import { formatNumber, normaliseNumber } from '../typed-numbers';

test.each([
  [' 5,000 ', '5000'],
  ['5000.50', '5000.5'],
  ['12,5', '12.5'],
  ['0,125', '0.125'],
  ['1.234,56', '1234.56'],
  ['1,234.567', '1234.567'],
  ['1.234.567', '1234567'],
  ['1,00,000', '100000'],
  ['5\u202F000', '5000'],
  ['5,', '5'],
  ['1,000,', '1000'],
  ['.5', '0.5'],
  ['−7', '-7'],
  ['-0', '0'],
  ['007', '7'],
])('reads %j as %s', (text, expected) => {
  expect(normaliseNumber(text, '.')).toBe(expected);
});

test.each([
  '',
  '-',
  '5k',
  '1e3',
  '5²',
  '1,2,3',
  '5,0000',
  '5000,500',
  '1.2.3',
  '1.500.',
  '5 5',
  '10-20',
  '1234567890123456',
])('refuses %j', (text) => {
  expect(normaliseNumber(text, '.')).toBeNull();
});

test('a locale with a decimal comma decides the ambiguous forms', () => {
  expect([normaliseNumber('5.000', ','), normaliseNumber('1,125', ',')]).toEqual(['5000', '1.125']);
});

test.each(['.', ','])('a formatted number reads back with the separator %s', (separator) => {
  const values = [1.125, 5000, -1234567.891, 0.0000001];

  const readValues = values.map((value) =>
    Number(normaliseNumber(formatNumber(value, separator), separator)),
  );

  expect(readValues).toEqual(values);
});

const question = { kind: 'number', unit: '£', minimum: 10, maximum: 5000 };

test('an answer can include its unit', () => {
  expect(readNumberAnswer(question, '£5,000', '.')).toEqual({ value: '5000' });
});

test.each(['9', '5001'])('the answer %s is outside the range, and has no value', (text) => {
  expect(readNumberAnswer(question, text, '.')).toEqual({
    value: '',
    error: 'Enter a number from 10 to 5,000.',
  });
});

test('a blank answer is not an error', () => {
  expect(readNumberAnswer(question, '  ', '.')).toEqual({ value: '' });
});

test.each([
  ['£', '5000', 'Saved as £5,000'],
  ['US$', '-5', 'Saved as -US$5'],
  ['%', '12.5', 'Saved as 12.5%'],
  ['kWh', '5000', 'Saved as 5,000 kWh'],
  ['', '7', 'Saved as 7'],
])('the unit %j is written in its usual position', (unit, value, expected) => {
  expect(describeNumberAnswer({ ...question, unit }, value, '.')).toBe(expected);
});
