import { AppError, type CallableOutput, type User } from '@deckroam/domain';
import {
  type CollectionReference,
  FieldPath,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { getLocationReference, getPageId, getPages, measureFactBytes } from './fact-pages';
import { SOURCE_COLLECTIONS, type SourceCollection } from './facts';
import { encodeFacts, listFacts, type PageContent } from './page-content';
import { syncFacts } from './sync-facts';
import { recordAuditEvent } from '../audit/record-audit-event';
import { assertAdministrator } from '../auth/authorisation';
import type { ServerContext } from '../server-context';
import { getRecord } from '../store/records';

/** The collections that a rebuild passes through. 50 facts fit a transaction's 10 MiB. */
const PHASES = {
  sessions: { batchSize: 50, nextPhase: 'emailSends' },
  emailSends: { batchSize: 50, nextPhase: 'reportPages' },
  reportPages: { batchSize: 10, nextPhase: null },
} as const;

/** Its id is the organisation's. Each write of it triggers the next batch. */
interface Rebuild {
  phase: keyof typeof PHASES;
  /** The last document id that the phase has processed. */
  cursor: string | null;
  updatedAt: number;
}

function getRebuildReference(firestore: Firestore, orgId: string) {
  return (firestore.collection('reportRebuilds') as CollectionReference<Rebuild>).doc(orgId);
}

/** A rebuild that exists resumes from its cursor. */
export async function rebuildReports(
  context: ServerContext,
  caller: User,
): Promise<CallableOutput<'rebuildReports'>> {
  assertAdministrator(caller);
  const { firestore, getTime } = context;
  const { orgId } = caller;
  const organisation = await getRecord(firestore, 'organisations', orgId);
  if (!organisation) throw new AppError('not-found', `organisation ${orgId} does not exist`);

  const reference = getRebuildReference(firestore, orgId);
  await firestore.runTransaction(async (transaction) => {
    const rebuild = (await transaction.get(reference)).data();
    transaction.set(reference, {
      phase: rebuild?.phase ?? 'sessions',
      cursor: rebuild?.cursor ?? null,
      updatedAt: getTime(),
    });
    if (rebuild) return;
    const target = { kind: 'organisation', id: orgId, name: organisation.name } as const;
    recordAuditEvent(context, transaction, { actor: caller, action: 'reports-rebuilt', target });
  });
  return {};
}

/** Returns the ids among `recordIds` whose record exists and whose location is `pageId`. */
async function findLiveIds(
  firestore: Firestore,
  transaction: Transaction,
  { pageId, collection }: { pageId: string; collection: SourceCollection },
  recordIds: string[],
): Promise<Set<string>> {
  if (recordIds.length === 0) return new Set();
  const records = await transaction.getAll(
    ...recordIds.map((id) => firestore.collection(collection).doc(id)),
    { fieldMask: ['orgId'] },
  );
  const locations = await transaction.getAll(
    ...recordIds.map((id) => getLocationReference(firestore, collection, id)),
  );
  return new Set(
    recordIds.filter((_, index) => {
      const location = locations[index]?.data();
      return records[index]?.exists && location && getPageId(location.page) === pageId;
    }),
  );
}

/** Deletes the page's orphaned and duplicate facts, and recomputes its `sizeBytes`. */
function prunePage(firestore: Firestore, pageId: string): Promise<void> {
  const reference = getPages(firestore).doc(pageId);
  return firestore.runTransaction(async (transaction) => {
    const page = await transaction.get(reference);
    const content: PageContent = {};
    let sizeBytes = 0;
    for (const collection of SOURCE_COLLECTIONS) {
      const facts = listFacts(page.data() ?? {}, collection);
      const recordIds = facts.map(({ details }) => details.id);
      const liveIds = await findLiveIds(firestore, transaction, { pageId, collection }, recordIds);
      const liveFacts = facts.filter(({ details }) => liveIds.has(details.id));
      content[collection] = encodeFacts(liveFacts);
      for (const fact of liveFacts) sizeBytes += measureFactBytes(fact);
    }
    transaction.update(reference, { ...content, sizeBytes });
  });
}

/** Processes one batch in place, so reports stay readable, and then advances the cursor. */
export async function continueRebuild(
  { firestore, getTime }: ServerContext,
  orgId: string,
): Promise<void> {
  const reference = getRebuildReference(firestore, orgId);
  const rebuild = (await reference.get()).data();
  if (!rebuild) return;

  const { phase, cursor } = rebuild;
  const { batchSize, nextPhase } = PHASES[phase];
  const query = firestore
    .collection(phase)
    .where('orgId', '==', orgId)
    .orderBy(FieldPath.documentId())
    .select()
    .limit(batchSize);
  const ids = (await (cursor ? query.startAfter(cursor) : query).get()).docs.map(({ id }) => id);
  if (phase === 'reportPages') await Promise.all(ids.map((id) => prunePage(firestore, id)));
  else if (ids.length > 0) await syncFacts(firestore, phase, ids);

  const nextCursor = ids[batchSize - 1];
  const updatedAt = getTime();
  await firestore.runTransaction(async (transaction) => {
    const current = (await transaction.get(reference)).data();
    // A repeated trigger has processed the same batch and advanced the cursor.
    if (current?.phase !== phase || current.cursor !== cursor) return;
    if (nextCursor) transaction.set(reference, { phase, cursor: nextCursor, updatedAt });
    else if (nextPhase) transaction.set(reference, { phase: nextPhase, cursor: null, updatedAt });
    else transaction.delete(reference);
  });
}
