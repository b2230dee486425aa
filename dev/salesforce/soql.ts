import { ApiError } from './api-error';
import type { OrgData, SalesforceRecord } from './org-data';

type ObjectName = keyof OrgData['records'];

/** The fields that a query can name. `Task.Description` is absent because it is not filterable. */
const FIELDS: Record<ObjectName, string[]> = {
  Contact: ['Id', 'Name', 'LastName', 'Email', 'Account.Name'],
  User: ['Id', 'Name', 'Email', 'Username', 'IsActive', 'UserType'],
  TaskStatus: ['Id', 'ApiName', 'IsClosed', 'SortOrder'],
  Task: ['Id', 'WhoId', 'OwnerId', 'Subject', 'Status', 'ActivityDate'],
};

const QUERY = /^SELECT (.+?) FROM (\w+) WHERE (.+?)(?: ORDER BY (\w+))?(?: LIMIT (\d+))?$/;
const CONDITION = /([\w.]+) (=|LIKE) (true|false|'(?:[^'\\]|\\.)*')(?: (AND|OR) |$)/gy;

const ESCAPES: Record<string, string> = {
  n: '\n',
  r: '\r',
  t: '\t',
  b: '\b',
  f: '\f',
  '"': '"',
  "'": "'",
  '\\': '\\',
};
const LIKE_ESCAPES: Record<string, string> = { ...ESCAPES, _: '_', '%': '%' };

function assertField(objectName: ObjectName, field: string): void {
  if (!FIELDS[objectName].includes(field)) {
    throw new ApiError('INVALID_FIELD', `No such column '${field}' on entity '${objectName}'.`);
  }
}

/** Text comparison ignores case. `%`, `_` and their escapes have a meaning only after LIKE. */
function compileLiteral(literal: string, isLike: boolean): RegExp {
  const text = literal.startsWith("'") ? literal.slice(1, -1) : literal;
  const source = text.replace(/\\(.)|./gu, (token, escaped?: string) => {
    if (isLike && token === '%') return '.*';
    if (isLike && token === '_') return '.';
    const character = escaped ? (isLike ? LIKE_ESCAPES : ESCAPES)[escaped] : token;
    if (!character) throw new ApiError('MALFORMED_QUERY', `Invalid string literal ${literal}`);
    return character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
  });
  return new RegExp(`^${source}$`, 'isu');
}

function compileFilter(objectName: ObjectName, clause: string) {
  const matches = [...clause.matchAll(CONDITION)];
  const connectives = new Set(matches.flatMap((match) => match[4] ?? []));
  if (matches.map(([text]) => text).join('') !== clause || connectives.size > 1) {
    throw new ApiError('MALFORMED_QUERY', `unexpected token in: ${clause}`);
  }
  const conditions = matches.map(([, field = '', operator, literal = '']) => {
    assertField(objectName, field);
    const pattern = compileLiteral(literal, operator === 'LIKE');
    return (record: SalesforceRecord) => pattern.test(String(record[field] ?? ''));
  });
  return (record: SalesforceRecord) =>
    conditions[connectives.has('OR') ? 'some' : 'every']((condition) => condition(record));
}

/** Returns a record as the REST API does: a related record is nested, or null when absent. */
export function selectFields(objectName: ObjectName, record: SalesforceRecord, fields: string[]) {
  const entries = fields.map((field) => {
    assertField(objectName, field);
    const [name, relatedName] = field.split('.');
    const value = record[field] ?? null;
    const isNested = relatedName && value !== null;
    return [name, isNested ? { attributes: { type: name }, [relatedName]: value } : value];
  });
  return { attributes: { type: objectName }, ...Object.fromEntries(entries) };
}

/** Runs a SOQL query whose conditions use `=` or LIKE, joined by only AND or only OR. */
export function runQuery(data: OrgData, query: string) {
  const [, fields, name = '', clause, orderField = 'Id', limit] = QUERY.exec(query) ?? [];
  if (!fields || !clause) throw new ApiError('MALFORMED_QUERY', `unexpected token in: ${query}`);
  if (!Object.hasOwn(FIELDS, name)) {
    throw new ApiError('INVALID_TYPE', `sObject type '${name}' is not supported.`);
  }
  const objectName = name as ObjectName;
  assertField(objectName, orderField);
  const records = data.records[objectName]
    .filter(compileFilter(objectName, clause))
    .sort((first, second) => String(first[orderField]).localeCompare(String(second[orderField])))
    .slice(0, Number(limit ?? 2000))
    .map((record) => selectFields(objectName, record, fields.split(/, */)));
  return { totalSize: records.length, done: true, records };
}
