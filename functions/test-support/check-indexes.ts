// The setup file of the emulator tests. The emulator runs any query, whatever the indexes.
import { afterEach, expect } from 'vitest';

import { hasIndex } from './indexes';
import { takeSentQueries } from './sent-queries';

afterEach(() => {
  const unindexedQueries = takeSentQueries().filter((query) => !hasIndex(query));
  expect(unindexedQueries, 'queries with no index in firestore.indexes.json').toEqual([]);
});
