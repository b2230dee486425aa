import type { QueryFilter, RecordQuery } from '@deckroam/domain';

type StoredRecord = { id: string } & Record<string, unknown>;

function matchesFilter(record: StoredRecord, [field, operator, operand]: QueryFilter): boolean {
  const values = operator.startsWith('array') ? (record[field] as unknown[]) : [record[field]];
  return [operand].flat().some((candidate) => values.includes(candidate));
}

function compareField(first: StoredRecord, second: StoredRecord, field: string): number {
  if (first[field] === second[field]) return 0;
  return (first[field] as string | number) < (second[field] as string | number) ? -1 : 1;
}

export function evaluateQuery<Item extends StoredRecord>(
  records: Item[],
  { allOf, anyOf, orderBy = { field: 'id', direction: 'asc' } }: RecordQuery,
  { limit, after }: { limit: number; after?: Item },
): Item[] {
  const sign = orderBy.direction === 'asc' ? 1 : -1;
  const compareRecords = (first: Item, second: Item) =>
    sign * (compareField(first, second, orderBy.field) || compareField(first, second, 'id'));
  return records
    .filter((record) => allOf.every((filter) => matchesFilter(record, filter)))
    .filter((record) => anyOf?.some((filter) => matchesFilter(record, filter)) ?? true)
    .filter((record) => !after || compareRecords(record, after) > 0)
    .sort(compareRecords)
    .slice(0, limit);
}
