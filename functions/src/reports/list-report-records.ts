import {
  calculateDurationMs,
  type CallableOutput,
  isDayInRange,
  type ParsedInput,
  type RecordCursor,
  reportEmailSchema,
  reportSessionSchema,
  type User,
} from '@deckroam/domain';
import { type DocumentData, FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';

import { createFact, type SourceCollection } from './facts';
import { parseAnswers, parseEmailItems, parseSlideViews } from './record-content';
import { getTimeBounds, matchesRecord, type ReportScope, resolveScope } from './report-scope';
import type { ServerContext } from '../server-context';

const TIME_FIELDS = { sessions: 'startedAt', emailSends: 'sentAt' } as const;

/** The records that one page examines, whether they match or not. */
const SCANNED_RECORD_COUNT = 250;

/** A page ends with the record that exceeds this, well within a callable's response limit. */
const PAGE_BYTES = 4 * 2 ** 20;

/** Firestore's limit for the values of `in` and `array-contains-any`, over a whole query. */
const DISJUNCTION_LIMIT = 30;

/** Filters by the scope's users or else its presentations, if they fit `DISJUNCTION_LIMIT`. */
function narrowQuery(
  query: Query,
  collection: SourceCollection,
  { users, presentations }: ReportScope,
): Query {
  if (users.ids && users.ids.size <= DISJUNCTION_LIMIT) {
    return query.where('userId', 'in', [...users.ids]);
  }
  if (presentations.ids && presentations.ids.size <= DISJUNCTION_LIMIT) {
    return collection === 'sessions'
      ? query.where('presentationId', 'in', [...presentations.ids])
      : query.where('itemIds', 'array-contains-any', [...presentations.ids]);
  }
  return query;
}

/** Returns one page of the records that the report counts, each with `repName`. */
async function listRecords(
  firestore: Firestore,
  caller: User,
  collection: SourceCollection,
  { filter, cursor }: ParsedInput<'listReportSessions'>,
): Promise<{ records: DocumentData[]; nextCursor: RecordCursor | null }> {
  const scope = await resolveScope(firestore, caller, filter);
  if (scope.users.ids?.size === 0 || scope.presentations.ids?.size === 0) {
    return { records: [], nextCursor: null };
  }

  const timeField = TIME_FIELDS[collection];
  const { startTime, endTime } = getTimeBounds(filter);
  let query = firestore
    .collection(collection)
    .where('orgId', '==', scope.orgId)
    .where(timeField, '>=', startTime)
    .where(timeField, '<', endTime)
    .orderBy(timeField, 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(SCANNED_RECORD_COUNT);
  query = narrowQuery(query, collection, scope);
  if (cursor) query = query.startAfter(cursor.time, cursor.id);

  const isCounted = (id: string, record: DocumentData) => {
    const summary = createFact(collection, id, record)?.summary;
    if (!summary) return false;
    const presentationIds =
      'presentationIds' in summary ? summary.presentationIds : [summary.presentationId];
    return (
      isDayInRange(scope.getDay(summary.time), filter) &&
      matchesRecord(scope, summary.userId, presentationIds)
    );
  };

  const records: DocumentData[] = [];
  let sizeBytes = 0;
  let nextCursor: RecordCursor | null = null;
  for (const [index, document] of (await query.get()).docs.entries()) {
    const record = document.data();
    if (isCounted(document.id, record)) {
      records.push(record);
      sizeBytes += Buffer.byteLength(JSON.stringify(record));
    }
    if (sizeBytes >= PAGE_BYTES || index + 1 === SCANNED_RECORD_COUNT) {
      nextCursor = { time: record[timeField], id: document.id };
      break;
    }
  }

  await scope.users.loadNames(records.map(({ userId }) => userId));
  return {
    records: records.map((record) => ({ ...record, repName: scope.users.getName(record.userId) })),
    nextCursor,
  };
}

/** The rules accept integers that are not safe in JavaScript. */
function clampCount(count: number): number {
  return Math.min(count, Number.MAX_SAFE_INTEGER);
}

export async function listReportSessions(
  { firestore }: ServerContext,
  caller: User,
  input: ParsedInput<'listReportSessions'>,
): Promise<CallableOutput<'listReportSessions'>> {
  const { records, nextCursor } = await listRecords(firestore, caller, 'sessions', input);
  const sessions = records.map((session) => {
    const views = parseSlideViews(session.slideViews);
    return reportSessionSchema.parse({
      ...session,
      presentationVersion: clampCount(session.presentationVersion),
      slideCount: clampCount(session.slideCount),
      durationMs: calculateDurationMs({ slideViews: [...views.values()] }),
      viewedSlideCount: views.size,
      lastSlideTitle: views.get(session.lastSlideId)?.title ?? '',
      answers: [...parseAnswers(session.captures)].map(([key, value]) => ({ key, value })),
    });
  });
  return { sessions, nextCursor };
}

export async function listReportEmails(
  { firestore }: ServerContext,
  caller: User,
  input: ParsedInput<'listReportEmails'>,
): Promise<CallableOutput<'listReportEmails'>> {
  const { records, nextCursor } = await listRecords(firestore, caller, 'emailSends', input);
  // Parsing drops every field that the schema does not name, such as `trackingToken`.
  const emails = records.map((send) =>
    reportEmailSchema.parse({
      ...send,
      itemTitles: parseEmailItems(send.items).map(({ title }) => title),
    }),
  );
  return { emails, nextCursor };
}
