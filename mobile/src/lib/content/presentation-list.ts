import { foldText, type PresentationDraft } from '@deckroam/domain';

import type { PresentationSummary } from './catalogue-records';

export type PresentationListItem = { id: string; title: string; tags: string[] } & (
  | { kind: 'presentation'; presentation: PresentationSummary }
  | { kind: 'draft'; draft: PresentationDraft }
);

/** `drafts` includes unpublished changes, and `archived` includes expired presentations. */
export type PresentationFilter = 'published' | 'drafts' | 'archived';

/** Lists the items of one filter, newest first. */
export function listPresentations(
  presentations: PresentationSummary[],
  drafts: PresentationDraft[],
  filter: PresentationFilter,
): PresentationListItem[] {
  if (filter === 'drafts') {
    return [...drafts]
      .sort((first, second) => second.updatedAt - first.updatedAt)
      .map((draft) => {
        const title = draft.title || 'Untitled';
        return { kind: 'draft', id: draft.id, title, tags: draft.tags, draft };
      });
  }
  return presentations
    .filter(({ status }) =>
      filter === 'published' ? status === 'published' : status !== 'published',
    )
    .sort((first, second) => second.publishedAt - first.publishedAt)
    .map((presentation) => {
      const { id, title, tags } = presentation;
      return { kind: 'presentation', id, title, tags, presentation };
    });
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
