import { AppError, DAY_MS } from '@deckroam/domain';
import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { getPages, listShards } from './fact-pages';
import { compactContent, hasPendingFacts, type PageContent } from './page-content';
import type { ReportScope } from './report-scope';

/** So many full pages hold about 4 million facts, which a callable scans within its timeout. */
export const MAXIMUM_SCANNED_PAGE_COUNT = 5_000;

const SUMMARY_FIELDS = [
  'sessions.summary',
  'sessions.pending',
  'emailSends.summary',
  'emailSends.pending',
];

interface TimeBounds {
  startTime: number;
  /** Exclusive. */
  endTime: number;
}

/** Selects the pages that can hold a fact of the scope's users within the bounds. */
function queryPages(
  firestore: Firestore,
  { orgId }: ReportScope,
  { startTime, endTime }: TimeBounds,
): Query {
  return getPages(firestore)
    .where('orgId', '==', orgId)
    .where('utcDay', '>=', Math.floor(startTime / DAY_MS))
    .where('utcDay', '<', Math.ceil(endTime / DAY_MS));
}

export async function assertScanWithinLimit(
  firestore: Firestore,
  scope: ReportScope,
  bounds: TimeBounds,
): Promise<void> {
  const shards = listShards(scope.users.ids);
  if (shards.length === 0) return;
  const query = queryPages(firestore, scope, bounds).where('shard', 'in', shards);
  const { count } = (await query.count().get()).data();
  if (count > MAXIMUM_SCANNED_PAGE_COUNT) {
    throw new AppError(
      'report-too-large',
      `the range has ${count} pages, and the maximum is ${MAXIMUM_SCANNED_PAGE_COUNT}`,
    );
  }
}

/**
 * Streams the pages, so that memory does not grow with the range. `visitPage` receives no pending
 * facts: a page that has some is read again in full and compacted in memory.
 */
export async function scanPages(
  firestore: Firestore,
  scope: ReportScope,
  { includesDetails, ...bounds }: TimeBounds & { includesDetails: boolean },
  visitPage: (content: PageContent) => void,
): Promise<void> {
  const fields = includesDetails ? [...SUMMARY_FIELDS, 'sessions.details'] : SUMMARY_FIELDS;
  const query = queryPages(firestore, scope, bounds).select(...fields);
  await Promise.all(
    listShards(scope.users.ids).map(async (shard) => {
      const stream: AsyncIterable<unknown> = query.where('shard', '==', shard).stream();
      for await (const page of stream as AsyncIterable<QueryDocumentSnapshot>) {
        const content = page.data();
        visitPage(
          hasPendingFacts(content) ? compactContent((await page.ref.get()).data() ?? {}) : content,
        );
      }
    }),
  );
}
