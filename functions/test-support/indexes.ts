import { isDeepStrictEqual } from 'node:util';

import indexFile from '../../firestore.indexes.json';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

/** The parts of a query without disjunctions that decide which index serves it. */
export interface QueryShape {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  /** The fields of `==` and `in` filters. */
  equalityFields: string[];
  /** The field of an `array-contains` or `array-contains-any` filter. */
  arrayFields: string[];
  /** The sort fields, then the fields of aggregations. Excludes an implied document id. */
  orderedFields: IndexField[];
}

interface IndexDefinitions {
  indexes: { collectionGroup: string; queryScope: string; fields: IndexField[] }[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (Omit<IndexField, 'fieldPath'> & { queryScope: string })[];
  }[];
}

const AUTOMATIC_INDEXES = [
  { queryScope: 'COLLECTION', order: 'ASCENDING' },
  { queryScope: 'COLLECTION', order: 'DESCENDING' },
  { queryScope: 'COLLECTION', arrayConfig: 'CONTAINS' },
];

/** A field inherits the override of its nearest enclosing map, or else that of `*`. */
function listSingleFieldIndexes(
  { fieldOverrides }: IndexDefinitions,
  collectionGroup: string,
  fieldPath: string,
) {
  const enclosingPaths = fieldPath
    .split('.')
    .map((_, index, names) => names.slice(0, names.length - index).join('.'));
  const overrides = fieldOverrides.filter((entry) => entry.collectionGroup === collectionGroup);
  const [override] = [...enclosingPaths, '*'].flatMap((path) =>
    overrides.filter((entry) => entry.fieldPath === path),
  );
  return (override?.indexes ?? AUTOMATIC_INDEXES).map(({ queryScope, ...mode }) => ({
    collectionGroup,
    queryScope,
    fields: [{ fieldPath, ...mode }],
  }));
}

/**
 * Returns true when one index serves `query`. Firestore can also merge several indexes, which is
 * not accepted here, because a merge can scan entries of other organisations.
 */
export function hasIndex(query: QueryShape, definitions: IndexDefinitions = indexFile): boolean {
  const { collectionGroup, queryScope, orderedFields } = query;
  const filterFields = [
    ...query.equalityFields.map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
    ...query.arrayFields.map((fieldPath) => ({ fieldPath, arrayConfig: 'CONTAINS' })),
  ];
  const [firstField] = [...filterFields, ...orderedFields];
  if (!firstField) return true;

  return [
    ...definitions.indexes,
    ...listSingleFieldIndexes(definitions, collectionGroup, firstField.fieldPath),
  ].some(
    (index) =>
      index.collectionGroup === collectionGroup &&
      index.queryScope === queryScope &&
      // The filter fields can be in any order.
      isDeepStrictEqual(
        new Set(index.fields.slice(0, filterFields.length)),
        new Set(filterFields),
      ) &&
      isDeepStrictEqual(index.fields.slice(filterFields.length), orderedFields),
  );
}
