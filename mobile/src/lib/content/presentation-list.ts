import { foldText, type PresentationDraft } from '@deckroam/domain';

import type { PresentationSummary } from './catalogue-records';

export type PresentationListItem = { id: string; title: string; tags: string[] } & (
  | { kind: 'presentation'; presentation: PresentationSummary }
  | { kind: 'draft'; draft: PresentationDraft }
);

/** Lists published presentations, newest first, after the drafts that were never published. */
export function listPresentations(
  presentations: PresentationSummary[],
  drafts: PresentationDraft[],
): PresentationListItem[] {
  const publishedIds = new Set(presentations.map(({ id }) => id));
  const draftItems = drafts
    .filter(({ id }) => !publishedIds.has(id))
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .map((draft): PresentationListItem => {
      const title = draft.title || 'Untitled';
      return { kind: 'draft', id: draft.id, title, tags: draft.tags, draft };
    });
  const publishedItems = presentations
    .filter(({ status }) => status === 'published')
    .sort((first, second) => second.publishedAt - first.publishedAt)
    .map((presentation): PresentationListItem => {
      const { id, title, tags } = presentation;
      return { kind: 'presentation', id, title, tags, presentation };
    });
  return [...draftItems, ...publishedItems];
}

/** Lists each tag once, whatever its case or accents, most used first. */
export function listTags(items: { tags: string[] }[]): string[] {
  const usage = new Map<string, { tag: string; count: number }>();
  for (const tag of items.flatMap(({ tags }) => tags)) {
    const entry = usage.get(foldText(tag)) ?? { tag, count: 0 };
    usage.set(foldText(tag), { ...entry, count: entry.count + 1 });
  }
  return [...usage.values()]
    .sort((first, second) => second.count - first.count || first.tag.localeCompare(second.tag))
    .map(({ tag }) => tag);
}

export function hasTag(item: { tags: string[] }, tag: string): boolean {
  return item.tags.some((itemTag) => foldText(itemTag) === foldText(tag));
}
