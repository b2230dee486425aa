import type { Manifest, ManifestSlide } from '@deckroam/domain';
import pLimit from 'p-limit';

import type { ContentVersion, VersionReference } from '@/lib/content/content-item';

import { normaliseText, parseQuery } from './search-text';

const CONCURRENT_READ_COUNT = 20;

export interface IndexedPage {
  /** The slide's id in a presentation, and the page's id in a document. */
  id: string;
  index: number;
  title: string;
  text: string;
  /** What its thumbnail shows. */
  slide: Pick<ManifestSlide, 'page' | 'textBoxes' | 'question'>;
  normalisedTitle: string;
  normalisedText: string;
}

export interface IndexedItem {
  content: ContentVersion;
  pages: IndexedPage[];
}

export interface PageHit {
  content: ContentVersion;
  page: IndexedPage;
}

function indexPages(manifest: Manifest): IndexedPage[] {
  const entries: Pick<ManifestSlide, 'id' | 'title' | 'page' | 'question'>[] =
    manifest.kind === 'presentation'
      ? manifest.slides
      : manifest.pages.map((page) => ({ id: page.id, title: page.title, page }));
  return entries.map((slide, index) => {
    const { id, title } = slide;
    const text = slide.page?.text ?? slide.question?.prompt ?? '';
    const normalisedTitle = normaliseText(title);
    const normalisedText = normalisedTitle + normaliseText(text);
    return { id, index, title, text, slide, normalisedTitle, normalisedText };
  });
}

/** Finds the pages that have every word of `query`; those with them all in the title come first. */
export function searchPages(items: IndexedItem[], query: string): PageHit[] {
  const terms = parseQuery(query);
  if (terms.length === 0) return [];
  const includesTerms = (text: string) => terms.every((term) => text.includes(term));
  const titleHits: PageHit[] = [];
  const textHits: PageHit[] = [];
  for (const { content, pages } of items) {
    for (const page of pages) {
      if (!includesTerms(page.normalisedText)) continue;
      (includesTerms(page.normalisedTitle) ? titleHits : textHits).push({ content, page });
    }
  }
  return [...titleHits, ...textHits];
}

/** The searchable text of each item. A manifest is read once, when it is first searched. */
export class PageIndex {
  private readonly entries = new Map<string, { sha256: string; pages: IndexedPage[] }>();

  constructor(private readonly loadManifest: (content: VersionReference) => Promise<Manifest>) {}

  /**
   * Leaves out an item whose manifest cannot be read, such as one not downloaded while offline, and
   * every item that has not started when `signal` aborts.
   */
  async loadItems(contents: ContentVersion[], signal?: AbortSignal): Promise<IndexedItem[]> {
    const items = await pLimit(CONCURRENT_READ_COUNT).map(contents, (content) =>
      signal?.aborted ? null : this.loadItem(content).catch(() => null),
    );
    return items.filter((item) => item !== null);
  }

  private async loadItem(content: ContentVersion): Promise<IndexedItem> {
    const { sha256 } = content.manifest;
    let entry = this.entries.get(content.itemId);
    if (entry?.sha256 !== sha256) {
      entry = { sha256, pages: indexPages(await this.loadManifest(content)) };
      this.entries.set(content.itemId, entry);
    }
    return { content, pages: entry.pages };
  }
}
