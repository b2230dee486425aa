const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;
/** Soft hyphens, zero-width spaces and direction marks, which copying adds. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Replaces lone surrogates, which Firestore cannot store, and keeps `maximumLength` code points. */
export function truncateText(text: string, maximumLength: number): string {
  return Array.from(text.replace(LONE_SURROGATE, '\uFFFD')).slice(0, maximumLength).join('');
}

/** Letters that Unicode does not decompose. */
const LETTER_FOLDS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** Returns the form used for comparison: lower case, without accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[łøđıßæœ]/g, (letter) => LETTER_FOLDS[letter] ?? letter);
}

/** The first letters of the first and the last word of `name`. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.match(/\p{L}\S*/gu) ?? [];
  // Spreading splits by code point, which keeps a surrogate pair whole.
  const initials = [firstWord, otherWords.at(-1) ?? ''].map((word) => [...word][0]);
  return initials.join('').toUpperCase();
}
