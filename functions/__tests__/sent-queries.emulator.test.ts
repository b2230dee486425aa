import { initializeApp } from 'firebase-admin/app';
import { AggregateField, FieldPath, Filter, getFirestore } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';

import { assertEmulatorsConfigured, PROJECT_ID } from '../test-support/emulators';
import { takeSentQueries } from '../test-support/sent-queries';

// These fail if the SDK's log changes, after which check-indexes.ts would see no query.

assertEmulatorsConfigured();
const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }));
const items = firestore.collection('items');

test('records the filters and order of a query in a transaction', async () => {
  const query = items
    .where('owner', '==', null)
    .where('tags', 'array-contains', 'tag')
    .where('size', '>', 1)
    .orderBy('time', 'desc');

  await firestore.runTransaction((transaction) => transaction.get(query));

  expect(takeSentQueries()).toEqual([
    {
      collectionGroup: 'items',
      queryScope: 'COLLECTION',
      equalityFields: ['owner'],
      arrayFields: ['tags'],
      orderedFields: [
        { fieldPath: 'time', order: 'DESCENDING' },
        { fieldPath: 'size', order: 'DESCENDING' },
      ],
    },
  ]);
});

test('records each alternative of a disjunction', async () => {
  const alternatives = Filter.or(Filter.where('b', '==', 1), Filter.where('c', 'in', [1]));

  await items.where('a', '==', 1).where(alternatives).get();

  expect(takeSentQueries()).toMatchObject([
    { equalityFields: ['a', 'b'] },
    { equalityFields: ['a', 'c'] },
  ]);
});

test('records the field of a sum', async () => {
  await items.aggregate({ total: AggregateField.sum('size') }).get();

  expect(takeSentQueries()).toMatchObject([{ orderedFields: [{ fieldPath: 'size' }] }]);
});

test('records the scope of a collection group query', async () => {
  await firestore.collectionGroup('items').get();

  expect(takeSentQueries()).toMatchObject([{ queryScope: 'COLLECTION_GROUP' }]);
});

test('records an order by document id that opposes the last field', async () => {
  await items.orderBy('time').orderBy(FieldPath.documentId(), 'desc').get();

  expect(takeSentQueries()).toMatchObject([
    { orderedFields: [{ fieldPath: 'time' }, { fieldPath: '__name__', order: 'DESCENDING' }] },
  ]);
});
