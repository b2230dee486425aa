import type { NumberQuestion } from './questions';
import { type DecimalSeparator, formatNumber, normaliseNumber } from './typed-numbers';

export const NUMBER_FORMAT_MESSAGE = 'Enter a number, like 5000 or 12.5.';

/** Returns a phrase such as "from 1 to 10", or the empty string when any number is allowed. */
export function describeRange(
  { minimum, maximum }: NumberQuestion,
  localeSeparator: DecimalSeparator,
): string {
  const lowest = minimum !== null && formatNumber(minimum, localeSeparator);
  const highest = maximum !== null && formatNumber(maximum, localeSeparator);
  if (lowest && highest) return `from ${lowest} to ${highest}`;
  if (lowest) return `from ${lowest} upwards`;
  return highest ? `up to ${highest}` : '';
}

function removeUnit(text: string, unit: string): string {
  if (text.startsWith(unit)) return text.slice(unit.length);
  return text.endsWith(unit) ? text.slice(0, -unit.length) : text;
}

/** `value` is what to capture. It is empty for blank text, and whenever there is an `error`. */
export function readNumberAnswer(
  question: NumberQuestion,
  text: string,
  localeSeparator: DecimalSeparator,
): { value: string; error?: string } {
  const numberText = removeUnit(text.trim().toLowerCase(), question.unit.toLowerCase());
  if (numberText === '') return { value: '' };
  const value = normaliseNumber(numberText, localeSeparator);
  if (value === null) return { value: '', error: NUMBER_FORMAT_MESSAGE };

  const { minimum, maximum } = question;
  if (Number(value) < (minimum ?? -Infinity) || Number(value) > (maximum ?? Infinity)) {
    return { value: '', error: `Enter a number ${describeRange(question, localeSeparator)}.` };
  }
  return { value };
}
