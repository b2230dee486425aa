import type { CollectionName, QueryFilter, QueryPage, RecordQuery } from '@deckroam/domain';
import type * as lite from 'firebase/firestore/lite';

/** The Lite or the full SDK. A query accepts only the constraints that its own SDK created. */
type ConstraintFactory = Pick<
  typeof lite,
  'and' | 'documentId' | 'limit' | 'or' | 'orderBy' | 'startAfter' | 'where'
>;

function createPageConstraints<Name extends CollectionName>(
  sdk: ConstraintFactory,
  order: RecordQuery['orderBy'],
  page: QueryPage<Name>,
): lite.QueryNonFilterConstraint[] {
  const constraints: lite.QueryNonFilterConstraint[] = [
    ...(order ? [sdk.orderBy(order.field, order.direction)] : []),
    sdk.orderBy(sdk.documentId(), order?.direction ?? 'asc'),
    sdk.limit(page.limit),
  ];
  if (!page.after) return constraints;

  const lastRecord: Record<string, unknown> = page.after;
  const cursor = order ? [lastRecord[order.field], lastRecord.id] : [lastRecord.id];
  return [...constraints, sdk.startAfter(...cursor)];
}

export function createQueryConstraints<Name extends CollectionName>(
  sdk: ConstraintFactory,
  query: RecordQuery<Name>,
  page: QueryPage<Name>,
): [lite.QueryCompositeFilterConstraint, ...lite.QueryNonFilterConstraint[]] {
  const createFilter = ([field, operator, value]: QueryFilter) => sdk.where(field, operator, value);
  const alternatives = query.anyOf ? [sdk.or(...query.anyOf.map(createFilter))] : [];
  return [
    sdk.and(...query.allOf.map(createFilter), ...alternatives),
    ...createPageConstraints(sdk, query.orderBy, page),
  ];
}
