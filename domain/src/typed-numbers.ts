export type DecimalSeparator = '.' | ',';

/** A double represents this many decimal digits exactly. */
const MAXIMUM_DIGIT_COUNT = 15;

/** Plain digits, or groups with one kind of separator. Indian groups of two are accepted. */
const INTEGER_PART = /^(?:\d*|[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3})$/;

/** Returns the index of the decimal separator in `digits`, -1 for none, or null if ambiguous. */
function findDecimalIndex(digits: string, localeSeparator: DecimalSeparator): number | null {
  const index = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const separator = digits.charAt(index);
  const integer = digits.slice(0, index);
  const fractionLength = digits.length - index - 1;
  if (index === -1) return -1;
  // A repeated separator groups digits. In "1,000," the next group is yet to be typed.
  const isGroupPending = fractionLength === 0 && separator !== localeSeparator;
  if (integer.includes(separator) && !isGroupPending) return -1;

  const isDecimal =
    separator === localeSeparator ||
    fractionLength < 3 ||
    /^0?$/.test(integer) ||
    /\D/.test(integer);
  if (isDecimal) return index;
  return fractionLength === 3 ? -1 : null;
}

/**
 * Normalises a number as a person typed it, such as " 5,000 " or "12,5", to digits with an optional
 * sign and decimal point. `localeSeparator` decides "5,000". Returns null for anything else.
 */
export function normaliseNumber(text: string, localeSeparator: DecimalSeparator): string | null {
  const trimmed = text.replace(/\s/g, ' ').replace('−', '-').replaceAll('’', "'").trim();
  const [, sign, digits] = /^([+-]?)([\d.,' ]*\d[.,]?)$/.exec(trimmed) ?? [];
  if (!digits) return null;
  const decimalIndex = findDecimalIndex(digits, localeSeparator);
  if (decimalIndex === null) return null;

  const integerPart = decimalIndex === -1 ? digits : digits.slice(0, decimalIndex);
  const fractionPart = decimalIndex === -1 ? '' : digits.slice(decimalIndex + 1);
  if (!INTEGER_PART.test(integerPart) || /\D/.test(fractionPart)) return null;

  const integer = integerPart.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fraction = fractionPart.replace(/0+$/, '');
  if (integer.length + fraction.length > MAXIMUM_DIGIT_COUNT) return null;
  const magnitude = fraction ? `${integer}.${fraction}` : integer;
  return sign === '-' && magnitude !== '0' ? `-${magnitude}` : magnitude;
}

/** Writes `value` so that `normaliseNumber` reads it back. */
export function formatNumber(value: number, localeSeparator: DecimalSeparator): string {
  return value.toLocaleString(localeSeparator === '.' ? 'en-GB' : 'de-DE', {
    maximumFractionDigits: MAXIMUM_DIGIT_COUNT,
  });
}
