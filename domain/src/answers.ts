import type { NumberQuestion, Question } from './questions';
import { type DecimalSeparator, formatNumber, normaliseNumber } from './typed-numbers';

export const MAXIMUM_RATING = 5;

export const NUMBER_FORMAT_MESSAGE = 'Enter a number, like 5000 or 12.5.';

/** A number is often invalid halfway through, so its error waits for a pause in typing. */
export const NUMBER_ERROR_DELAY_MS = 600;

export const QUESTION_INSTRUCTIONS: Record<Question['kind'], string> = {
  choice: 'Choose one',
  rating: 'Give a rating',
  number: 'Enter a number',
  text: 'In your own words',
};

/** Returns the key of the question's capture. It holds the unit, so the value is a plain number. */
export function getAnswerKey(question: Question): string {
  if (question.kind === 'rating') return `${question.answerName} (out of ${MAXIMUM_RATING})`;
  const unit = question.kind === 'number' ? question.unit : '';
  return unit ? `${question.answerName} (${unit})` : question.answerName;
}

/** Returns a phrase such as "from 1 to 10", or the empty string when any number is allowed. */
function describeRange(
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

/** Returns a captured `value` for a number field. An HTML slide can capture any text under its key. */
export function formatNumberAnswer(value: string, localeSeparator: DecimalSeparator): string {
  return /^-?\d+(\.\d+)?$/.test(value) ? formatNumber(Number(value), localeSeparator) : value;
}

/** Writes `unit` where English does: "-£5", "5%" and "5 kWh". */
function addUnit(numberText: string, unit: string): string {
  const isCurrencySymbol = /^[A-Z]{0,2}[£$€¥₹]$/.test(unit);
  if (isCurrencySymbol) return numberText.replace(/\d/, (digit) => unit + digit);
  return unit === '' || unit === '%' ? numberText + unit : `${numberText} ${unit}`;
}

/** Returns the line under a number field: the allowed range, or how `value` was understood. */
export function describeNumberAnswer(
  question: NumberQuestion,
  value: string,
  localeSeparator: DecimalSeparator,
): string {
  if (value !== '') {
    return `Saved as ${addUnit(formatNumberAnswer(value, localeSeparator), question.unit)}`;
  }
  const range = describeRange(question, localeSeparator);
  return range && `Any number ${range}`;
}
