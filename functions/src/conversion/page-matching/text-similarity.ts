import { foldText } from '@deckroam/domain';

/** A word, or one character of a script that is written without spaces. */
const UNSPACED_SCRIPTS = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}`;
const WORD = new RegExp(
  String.raw`[${UNSPACED_SCRIPTS}]|(?:(?![${UNSPACED_SCRIPTS}])[\p{L}\p{M}\p{N}])+`,
  'gu',
);

export interface TextSimilarity {
  /** From 0 to 1. */
  score: number;
  /** True when the pages share a word that no other page of either file has. */
  hasUniqueWord: boolean;
}

/** Omits the page's own number, which changes when a page is inserted before it. */
export function listWords(text: string, pageIndex: number): string[] {
  return (foldText(text).match(WORD) ?? []).filter((word) => word !== String(pageIndex + 1));
}

/** Maps each word to the indexes of the pages that have it. */
function indexWords(pages: string[][]): Map<string, number[]> {
  const pageIndexes = new Map<string, number[]>();
  pages.forEach((words, pageIndex) => {
    for (const word of new Set(words)) {
      const indexes = pageIndexes.get(word) ?? [];
      indexes.push(pageIndex);
      pageIndexes.set(word, indexes);
    }
  });
  return pageIndexes;
}

/**
 * Returns a function that compares one next page with every previous page, by the Dice coefficient
 * of their words. A word weighs 1 / the number of pages that have it, so a footer counts for little.
 */
export function createTextComparer(previousPages: string[][], nextPages: string[][]) {
  const previousIndex = indexWords(previousPages);
  const nextIndex = indexWords(nextPages);
  const getWeight = (word: string) =>
    1 / Math.max(previousIndex.get(word)?.length ?? 0, nextIndex.get(word)?.length ?? 0);
  const sumWeights = (words: string[]) =>
    [...new Set(words)].reduce((total, word) => total + getWeight(word), 0);
  const previousWeights = previousPages.map(sumWeights);

  return (words: string[]): TextSimilarity[] => {
    const nextWeight = sumWeights(words);
    const similarities = previousPages.map(() => ({ score: 0, hasUniqueWord: false }));
    for (const word of new Set(words)) {
      const weight = getWeight(word);
      for (const pageIndex of previousIndex.get(word) ?? []) {
        const similarity = similarities[pageIndex] as TextSimilarity;
        similarity.score += (2 * weight) / (nextWeight + (previousWeights[pageIndex] as number));
        similarity.hasUniqueWord ||= weight === 1;
      }
    }
    return similarities;
  };
}
