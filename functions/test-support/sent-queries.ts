import { setLogFunction } from 'firebase-admin/firestore';

import type { QueryShape } from './indexes';

// The parts of the RunQuery and RunAggregationQuery requests of Firestore's v1 API.
interface FieldReference {
  fieldPath: string;
}

interface Condition {
  field: FieldReference;
  op: string;
}

interface Filter {
  compositeFilter?: { op: 'AND' | 'OR'; filters: Filter[] };
  fieldFilter?: Condition;
  unaryFilter?: Condition;
}

interface StructuredQuery {
  from: [{ collectionId: string; allDescendants?: boolean }];
  where?: Filter;
  orderBy?: { field: FieldReference; direction: string }[];
}

type Aggregation = Partial<Record<'sum' | 'avg', { field: FieldReference }>>;

interface QueryRequest {
  structuredQuery?: StructuredQuery;
  structuredAggregationQuery?: { structuredQuery: StructuredQuery; aggregations: Aggregation[] };
}

const DOCUMENT_ID = '__name__';
const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'IS_NAN'];
const ARRAY_OPERATORS = ['ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];
const REQUEST_LOG_PATTERN = /^[^{]*\[Firestore\.requestStream\]: Sending request: (\{.*)$/s;

/** Returns the disjunctive normal form. Firestore runs each conjunction as its own query. */
function listConjunctions(filter: Filter = {}): Condition[][] {
  const condition = filter.fieldFilter ?? filter.unaryFilter;
  if (!filter.compositeFilter) return [condition ? [condition] : []];
  const operands = filter.compositeFilter.filters.map(listConjunctions);
  if (filter.compositeFilter.op === 'OR') return operands.flat();
  return operands.reduce((left, right) =>
    left.flatMap((conditions) => right.map((others) => [...conditions, ...others])),
  );
}

function listFieldPaths(conditions: Condition[], isIncluded: (op: string) => boolean): string[] {
  const paths = conditions.filter(({ op }) => isIncluded(op)).map(({ field }) => field.fieldPath);
  return [...new Set(paths)].filter((path) => path !== DOCUMENT_ID).sort();
}

function createShape(
  { from: [source], orderBy = [] }: StructuredQuery,
  conditions: Condition[],
  aggregatedPaths: string[],
): QueryShape {
  const directions = new Map(orderBy.map(({ field, direction }) => [field.fieldPath, direction]));
  const lastDirection = orderBy.at(-1)?.direction ?? 'ASCENDING';
  const inequalityPaths = listFieldPaths(
    conditions,
    (op) => ![...EQUALITY_OPERATORS, ...ARRAY_OPERATORS].includes(op),
  );
  const orderedFields = [...new Set([...directions.keys(), ...inequalityPaths, ...aggregatedPaths])]
    .filter((fieldPath) => fieldPath !== DOCUMENT_ID)
    .map((fieldPath) => ({ fieldPath, order: directions.get(fieldPath) ?? lastDirection }));
  // An index ends with the document id, in the direction of its last field unless it lists the id.
  if (lastDirection !== (orderedFields.at(-1)?.order ?? 'ASCENDING')) {
    orderedFields.push({ fieldPath: DOCUMENT_ID, order: lastDirection });
  }
  return {
    collectionGroup: source.collectionId,
    queryScope: source.allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
    equalityFields: listFieldPaths(conditions, (op) => EQUALITY_OPERATORS.includes(op)),
    arrayFields: listFieldPaths(conditions, (op) => ARRAY_OPERATORS.includes(op)),
    orderedFields,
  };
}

function listShapes({ structuredQuery, structuredAggregationQuery }: QueryRequest): QueryShape[] {
  const query = structuredQuery ?? structuredAggregationQuery?.structuredQuery;
  if (!query) return [];
  const aggregatedPaths = (structuredAggregationQuery?.aggregations ?? []).flatMap(
    ({ sum, avg }) => (sum ?? avg)?.field.fieldPath ?? [],
  );
  return listConjunctions(query.where).map((conditions) =>
    createShape(query, conditions, aggregatedPaths),
  );
}

const sentQueries: QueryShape[] = [];

setLogFunction((message) => {
  const request = REQUEST_LOG_PATTERN.exec(message)?.[1];
  if (request) sentQueries.push(...listShapes(JSON.parse(request)));
});

/** Returns the queries that the Admin SDK has sent from this process since the previous call. */
export function takeSentQueries(): QueryShape[] {
  return sentQueries.splice(0);
}
