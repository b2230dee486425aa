import type { ViewerItem } from '../../src/viewer/protocol';

type Item = Pick<ViewerItem, 'itemIndex' | 'slideCount'>;

export function clampSlideIndex({ slideCount }: Item, slideIndex: number): number {
  return Math.min(Math.max(slideIndex, 0), slideCount - 1);
}

/** `#30` is slide 30 of the email's first item, and `#2.30` is slide 30 of its second. */
export function formatHash({ itemIndex }: Item, slideIndex: number): string {
  return `#${itemIndex === 0 ? '' : `${itemIndex + 1}.`}${slideIndex + 1}`;
}

/** A hash that names none of `items` selects the first slide of the first. */
export function parseHash<Entry extends Item>(hash: string, items: [Entry, ...Entry[]]) {
  const [, itemNumber = '1', slideNumber = '1'] = /^#(?:(\d+)\.)?(\d+)$/.exec(hash) ?? [];
  const item = items.find(({ itemIndex }) => itemIndex === Number(itemNumber) - 1);
  if (!item) return { item: items[0], slideIndex: 0 };
  return { item, slideIndex: clampSlideIndex(item, Number(slideNumber) - 1) };
}
