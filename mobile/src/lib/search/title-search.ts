import Fuse from 'fuse.js';

interface Searchable {
  title: string;
}

/** Returns a fuzzy search over `keys` that ignores case and accents. A blank query matches all. */
export function createTitleSearch<Item extends Searchable>(
  items: Item[],
  keys: (keyof Item & string)[],
): (query: string) => Item[] {
  const index = new Fuse(items, {
    keys,
    threshold: 0.3,
    ignoreLocation: true,
    ignoreDiacritics: true,
  });
  return (query) => (query.trim() ? index.search(query.trim()).map(({ item }) => item) : items);
}
