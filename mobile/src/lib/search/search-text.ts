import { foldText } from '@deckroam/domain';

const APOSTROPHES = /['’]/g;
const SEPARATORS = /[\s!-/:-@[-`{-~\u00a0-\u00bf\u2000-\u206f\u3000-\u303f]+/g;

/** Thai, Chinese and Japanese put no space before a word. */
const STARTS_WITH_UNSPACED_SCRIPT = /^[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/;

const SNIPPET_LENGTH = 90;
const SNIPPET_LEAD_WORD_COUNT = 3;

/** Returns `text` without case, accents or punctuation, with a space before each word. */
export function normaliseText(text: string): string {
  return ` ${foldText(text).replace(APOSTROPHES, '')}`.replace(SEPARATORS, ' ');
}

/** Returns the strings to look for in normalised text. Each matches the start of a word. */
export function parseQuery(query: string): string[] {
  return normaliseText(query)
    .split(' ')
    .filter(Boolean)
    .map((word) => (STARTS_WITH_UNSPACED_SCRIPT.test(word) ? word : ` ${word}`));
}

/** Returns the original words around the first match of `terms`, without repeating the title. */
export function createSnippet(
  { title, text }: { title: string; text: string },
  terms: string[],
): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const words = (line.startsWith(title) ? line.slice(title.length).trim() : line).split(' ');
  const matchIndex = words.findIndex((word) => {
    const normalisedWord = normaliseText(word);
    return terms.some((term) => normalisedWord.includes(term));
  });
  const startIndex = Math.max(0, matchIndex - SNIPPET_LEAD_WORD_COUNT);
  const characters = Array.from(words.slice(startIndex, startIndex + SNIPPET_LENGTH).join(' '));
  const prefix = startIndex > 0 ? '…' : '';
  const suffix = characters.length > SNIPPET_LENGTH ? '…' : '';
  return prefix + characters.slice(0, SNIPPET_LENGTH).join('').trimEnd() + suffix;
}
