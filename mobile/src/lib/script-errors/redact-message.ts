const REDACTED_TEXT = '[hidden]';
const MINIMUM_VALUE_LENGTH = 2;
const MINIMUM_WORD_LENGTH = 3;

function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** Removes each of `values` from `message`. Their words go too, since an engine quotes only a part. */
export function redactMessage(message: string, values: string[]): string {
  const words = values.flatMap((value) => value.split(/[\s@,;"]+/));
  const terms = [
    ...values.map((value) => value.trim()).filter(({ length }) => length >= MINIMUM_VALUE_LENGTH),
    ...words.filter(({ length }) => length >= MINIMUM_WORD_LENGTH),
  ].sort((first, second) => second.length - first.length);
  if (terms.length === 0) return message;
  return message.replace(new RegExp(terms.map(escapePattern).join('|'), 'gi'), REDACTED_TEXT);
}
