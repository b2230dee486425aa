import * as domain from '@deckroam/domain';
import { expect, test } from 'vitest';

import { indexes } from '../../firestore.indexes.json';

function describeFilter([fieldPath, operator]) {
  return operator.startsWith('array-contains')
    ? { fieldPath, arrayConfig: 'CONTAINS' }
    : { fieldPath, order: 'ASCENDING' };
}

/** Firestore runs each alternative of `anyOf` as its own query. */
function listRequiredIndexes({ collection, allOf, anyOf, orderBy }) {
  const filterLists = anyOf?.map((filter) => [...allOf, filter]) ?? [allOf];
  const order = orderBy?.direction === 'desc' ? 'DESCENDING' : 'ASCENDING';
  const orderFields = orderBy ? [{ fieldPath: orderBy.field, order }] : [];
  return filterLists
    .map((filters) => [...filters.map(describeFilter), ...orderFields])
    .filter((fields) => fields.length > 1)
    .map((fields) => ({ collectionGroup: collection, queryScope: 'COLLECTION', fields }));
}

// The emulator runs any query, so only this test notices a missing index.
test.each(domain.roleSchema.options)('indexes cover every domain query of a %s', (role) => {
  const user = { id: 'user', orgId: 'org', role, teamIds: ['team'] };

  const requiredIndexes = Object.entries(domain)
    .filter(([name]) => /^create.+Query$/.test(name))
    .flatMap(([, createQuery]) => listRequiredIndexes(createQuery(user)));

  expect(requiredIndexes).not.toEqual([]);
  expect(indexes).toEqual(expect.arrayContaining(requiredIndexes));
});
