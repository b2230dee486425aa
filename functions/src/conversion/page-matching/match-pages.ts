import { createPageId, foldPath, type Page } from '@deckroam/domain';

import { PagePairs, type Side } from './page-pairs';
import { createTextComparer, listWords, type TextSimilarity } from './text-similarity';

const MINIMUM_SIMILARITY = 0.55;

/** Less text need agree when the position of the pages agrees too. */
const MINIMUM_SIMILARITY_IN_GAP = 0.3;

/** A longer run of unpaired pages is more likely a new section than edits. */
const MAXIMUM_GAP_LENGTH = 3;

type UnidentifiedPage = Omit<Page, 'id'>;

/** One key for each page. The empty string matches nothing. */
type PageKeys = Record<Side, string[]>;

/** By next index, then previous index. Has an entry for each next page that is still unpaired. */
type Similarities = Map<number, TextSimilarity[]>;

function pairInOrder(pairs: PagePairs, getKey: (side: Side, index: number) => string | null): void {
  for (const { previous, next } of pairs.groupUnpaired(getKey)) {
    previous.forEach((previousIndex, position) => {
      const nextIndex = next[position];
      if (nextIndex !== undefined) pairs.add(previousIndex, nextIndex);
    });
  }
}

function pairUniqueKeys(pairs: PagePairs, keys: PageKeys): void {
  pairInOrder(pairs, (side, index) => {
    const key = keys[side][index];
    return key && keys[side].indexOf(key) === keys[side].lastIndexOf(key) ? key : null;
  });
}

/** Pairs pages with equal keys that follow, or else precede, the same paired page. */
function pairDuplicateKeys(pairs: PagePairs, keys: PageKeys): void {
  for (const direction of [-1, 1] as const) {
    pairInOrder(pairs, (side, index) => {
      const key = keys[side][index];
      return key ? `${pairs.findAnchor(side, index, direction)}/${key}` : null;
    });
  }
}

function pairSimilarTexts(pairs: PagePairs, similarities: Similarities): void {
  const candidates = [...similarities].flatMap(([nextIndex, row]) =>
    row.flatMap(({ score, hasUniqueWord }, previousIndex) =>
      hasUniqueWord && score >= MINIMUM_SIMILARITY ? [{ previousIndex, nextIndex, score }] : [],
    ),
  );
  candidates.sort((first, second) => second.score - first.score);
  for (const { previousIndex, nextIndex } of candidates) pairs.add(previousIndex, nextIndex);
}

/** Pairs pages that were edited in position: both without text, or with some text in common. */
function pairGaps(pairs: PagePairs, texts: PageKeys, similarities: Similarities): void {
  for (const { previous, next } of pairs.listGaps()) {
    if (previous.length !== next.length || next.length > MAXIMUM_GAP_LENGTH) continue;
    previous.forEach((previousIndex, position) => {
      const nextIndex = next[position] as number;
      const isImageOnly = !texts.previous[previousIndex] && !texts.next[nextIndex];
      const score = similarities.get(nextIndex)?.[previousIndex]?.score ?? 0;
      if (isImageOnly || score >= MINIMUM_SIMILARITY_IN_GAP) pairs.add(previousIndex, nextIndex);
    });
  }
}

function matchPages(pages: Record<Side, UnidentifiedPage[]>): PagePairs {
  const mapPages = <Value>(getValue: (page: UnidentifiedPage, index: number) => Value) => ({
    previous: pages.previous.map(getValue),
    next: pages.next.map(getValue),
  });
  const htmlPaths = mapPages((page) => foldPath(page.html?.path ?? ''));
  // The image of an HTML page is only its cover, which other pages can share.
  const hashes = mapPages((page) => (page.html ? '' : page.image.sha256));
  const words = mapPages((page, index) => listWords(page.text, index));
  const texts = {
    previous: words.previous.map((pageWords) => pageWords.join(' ')),
    next: words.next.map((pageWords) => pageWords.join(' ')),
  };
  const pairs = new PagePairs({ previous: pages.previous.length, next: pages.next.length });

  pairUniqueKeys(pairs, htmlPaths);
  pairUniqueKeys(pairs, hashes);
  pairDuplicateKeys(pairs, hashes);
  pairInOrder(pairs, (side, index) => hashes[side][index] || null);
  pairUniqueKeys(pairs, texts);

  const compareText = createTextComparer(words.previous, words.next);
  const similarities: Similarities = new Map(
    pairs.listUnpairedIndexes('next').map((index) => [index, compareText(words.next[index] ?? [])]),
  );
  pairSimilarTexts(pairs, similarities);
  pairDuplicateKeys(pairs, texts);
  pairGaps(pairs, texts, similarities);
  return pairs;
}

/** Gives each page the id of the previous page that it matches, or else a new id. */
export function assignPageIds(
  previousPages: Page[],
  nextPages: UnidentifiedPage[],
  contentVersion: number,
): Page[] {
  const pairs = matchPages({ previous: previousPages, next: nextPages });
  return nextPages.map((page, index) => {
    const previousPage = previousPages[pairs.getPreviousIndex(index) ?? -1];
    return { ...page, id: previousPage?.id ?? createPageId(contentVersion, index) };
  });
}
