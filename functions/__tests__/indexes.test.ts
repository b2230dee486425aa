import * as domain from '@deckroam/domain';
import { describe, expect, test } from 'vitest';

import { hasIndex } from '../test-support/indexes';

const isArrayFilter = ([, operator]) => operator.startsWith('array-contains');
const getField = ([field]) => field;

/** Firestore runs each alternative of `anyOf` as its own query. */
function listShapes({ collection, allOf, anyOf, orderBy }) {
  const filterLists = anyOf?.map((filter) => [...allOf, filter]) ?? [allOf];
  const order = orderBy?.direction === 'desc' ? 'DESCENDING' : 'ASCENDING';
  return filterLists.map((filters) => ({
    collectionGroup: collection,
    queryScope: 'COLLECTION',
    equalityFields: filters.filter((filter) => !isArrayFilter(filter)).map(getField),
    arrayFields: filters.filter(isArrayFilter).map(getField),
    orderedFields: orderBy ? [{ fieldPath: orderBy.field, order }] : [],
  }));
}

// The emulator runs any query, so only this test notices a missing index.
test.each(domain.roleSchema.options)('indexes cover every domain query of a %s', (role) => {
  const user = { id: 'user', orgId: 'org', role, teamIds: ['team'] };
  const queries = Object.entries(domain)
    .filter(([name]) => /^create.+Query$/.test(name))
    .map(([, createQuery]) => createQuery(user));
  const deviceQueries = ['not-ready', 'failed'].map((filter) =>
    domain.createDevicesQuery(user, filter),
  );

  const shapes = [...queries, ...deviceQueries].flatMap(listShapes);

  expect(queries).not.toEqual([]);
  expect(shapes.filter((shape) => !hasIndex(shape))).toEqual([]);
});

describe('hasIndex', () => {
  const createField = (fieldPath, order = 'ASCENDING') => ({ fieldPath, order });
  const definitions = {
    indexes: [
      {
        collectionGroup: 'items',
        queryScope: 'COLLECTION',
        fields: [createField('a'), createField('b'), createField('time', 'DESCENDING')],
      },
    ],
    fieldOverrides: [
      { collectionGroup: 'items', fieldPath: 'exempt', indexes: [] },
      { collectionGroup: 'logs', fieldPath: '*', indexes: [] },
      {
        collectionGroup: 'logs',
        fieldPath: 'grouped',
        indexes: [{ queryScope: 'COLLECTION_GROUP', order: 'ASCENDING' }],
      },
    ],
  };
  const composite = {
    equalityFields: ['b', 'a'],
    orderedFields: [createField('time', 'DESCENDING')],
  };

  function isIndexed(fields) {
    const source = { collectionGroup: 'items', queryScope: 'COLLECTION' };
    const query = { ...source, equalityFields: [], arrayFields: [], orderedFields: [], ...fields };
    return hasIndex(query, definitions);
  }

  test.each([
    ['no field', {}],
    ['one field', { arrayFields: ['tags'] }],
    ['equality fields in another order than the index', composite],
    [
      'a field with its own collection group index',
      { collectionGroup: 'logs', queryScope: 'COLLECTION_GROUP', equalityFields: ['grouped'] },
    ],
  ])('accepts %s', (_name, fields) => {
    expect(isIndexed(fields)).toBe(true);
  });

  test.each([
    ['the opposite direction', { ...composite, orderedFields: [createField('time')] }],
    ['a prefix of an index', { equalityFields: ['a', 'b'] }],
    ['the index of another collection', { ...composite, collectionGroup: 'logs' }],
    ['a composite index of another scope', { ...composite, queryScope: 'COLLECTION_GROUP' }],
    ['one field of a collection group', { queryScope: 'COLLECTION_GROUP', equalityFields: ['a'] }],
    ['an exempt field', { equalityFields: ['exempt'] }],
    ['a field of an exempt map', { equalityFields: ['exempt.child'] }],
    ['a field of an exempt collection', { collectionGroup: 'logs', equalityFields: ['a'] }],
  ])('rejects %s', (_name, fields) => {
    expect(isIndexed(fields)).toBe(false);
  });
});
