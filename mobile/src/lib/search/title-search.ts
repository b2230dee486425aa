import Fuse from 'fuse.js';

import { normaliseText, parseQuery } from './search-text';

/** The share of a word's letters that may be mistyped. */
const FUZZY_THRESHOLD = 0.3;

/**
 * Returns the spellings to accept for `term`: itself if any text has it, otherwise similar words.
 * Comparing only the distinct words with the same initial keeps fuzzy matching fast on a phone.
 */
function findSpellings(term: string, texts: string[]): string[] {
  if (texts.some((text) => text.includes(term))) return [term];
  const typedWord = term.trim();
  const words = [...new Set(texts.join('').split(' '))].filter((word) => word[0] === typedWord[0]);
  const similarWords = new Fuse(words, { threshold: FUZZY_THRESHOLD, ignoreLocation: true });
  return similarWords.search(typedWord).map(({ item: word }) => ` ${word}`);
}

/**
 * Returns a search over `keys` that ignores case and accents, and tolerates typing mistakes. An
 * item needs every word of the query, in any order. A blank query matches all.
 */
export function createTitleSearch<Item>(
  items: Item[],
  keys: readonly (keyof Item & string)[],
): (query: string) => Item[] {
  let cachedTexts: string[] | undefined;

  return (query) => {
    const terms = parseQuery(query);
    if (terms.length === 0) return query.trim() === '' ? items : [];
    const texts = (cachedTexts ??= items.map((item) =>
      normaliseText(keys.flatMap((key) => item[key]).join(' ')),
    ));
    const spellingsByTerm = terms.map((term) => findSpellings(term, texts));
    return items.filter((_, index) =>
      spellingsByTerm.every((spellings) =>
        spellings.some((spelling) => texts[index]?.includes(spelling)),
      ),
    );
  };
}
