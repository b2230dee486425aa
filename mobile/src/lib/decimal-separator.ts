import type { DecimalSeparator } from '@deckroam/domain';

/** Returns the decimal separator of the phone's locale. */
export function getDecimalSeparator(): DecimalSeparator {
  return (1.5).toLocaleString().includes(',') ? ',' : '.';
}
