import { useMemo } from 'react';

import { createTitleSearch } from '@/lib/search/title-search';

/** Reuses the normalised text of `items` from one keystroke to the next. `keys` is a constant. */
export function useTitleSearch<Item>(
  items: Item[],
  keys: readonly (keyof Item & string)[],
  query: string,
): Item[] {
  const search = useMemo(() => createTitleSearch(items, keys), [items, keys]);
  return search(query);
}
