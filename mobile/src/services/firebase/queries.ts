import type { CollectionName, QueryFilter, QueryPage, RecordQuery } from '@deckroam/domain';
import {
  and,
  collection,
  documentId,
  limit,
  or,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
  type QueryNonFilterConstraint,
} from 'firebase/firestore/lite';

function createFilter([field, operator, value]: QueryFilter) {
  return where(field, operator, value);
}

function createPageConstraints<Name extends CollectionName>(
  order: RecordQuery['orderBy'],
  page: QueryPage<Name>,
): QueryNonFilterConstraint[] {
  const constraints: QueryNonFilterConstraint[] = [
    ...(order ? [orderBy(order.field, order.direction)] : []),
    orderBy(documentId(), order?.direction ?? 'asc'),
    limit(page.limit),
  ];
  if (!page.after) return constraints;

  const lastRecord: Record<string, unknown> = page.after;
  const cursor = order ? [lastRecord[order.field], lastRecord.id] : [lastRecord.id];
  return [...constraints, startAfter(...cursor)];
}

export function createFirestoreQuery<Name extends CollectionName>(
  firestore: Firestore,
  recordQuery: RecordQuery<Name>,
  page: QueryPage<Name>,
): Query {
  const alternatives = recordQuery.anyOf ? [or(...recordQuery.anyOf.map(createFilter))] : [];
  return query(
    collection(firestore, recordQuery.collection),
    and(...recordQuery.allOf.map(createFilter), ...alternatives),
    ...createPageConstraints(recordQuery.orderBy, page),
  );
}
