import { randomUUID } from 'node:crypto';

import {
  type EmailSend,
  QUEUED_EMAIL_STATE,
  type ReportFilter,
  type Session,
  type User,
} from '@deckroam/domain';

import { createSession } from './session-builder';
import { createId, createTestServer } from './test-server';
import { getPages } from '../src/reports/fact-pages';
import type { SourceCollection } from '../src/reports/facts';
import { aggregateRecord } from '../src/reports/sync-facts';

/** Contains the default time of `createSession`, which is on 1 July in London. */
export const JULY = { fromDay: '2026-07-01', toDay: '2026-07-31' };

export function createSend(
  user: User,
  presentationIds: string[],
  fields: Partial<EmailSend> = {},
): EmailSend {
  const sentAt = Date.parse('2026-07-02T12:00:00Z');
  return {
    ...QUEUED_EMAIL_STATE,
    id: createId(user),
    orgId: user.orgId,
    userId: user.id,
    ownerId: user.id,
    to: 'client@example.com',
    toName: 'Sample Client',
    subject: 'Proposal',
    body: '',
    itemIds: presentationIds,
    items: presentationIds.map((id) => ({
      kind: 'presentation',
      id,
      version: 1,
      title: 'Commercial solar',
      values: {},
      skippedSlideIds: [],
      captures: [],
    })),
    sessionId: null,
    trackingToken: randomUUID(),
    linkLifetimeDays: 90,
    notifiesOnView: false,
    createdAt: sentAt,
    status: 'sent',
    sentAt,
    ...fields,
  };
}

export async function createReportFixture() {
  const server = await createTestServer();
  const { firestore } = server.context;
  const rep = await server.addUser({ role: 'rep', displayName: 'Demo Rep' });

  /** Writes or, without `after`, deletes a record. Returns a function that runs its trigger. */
  async function writeRecord(collection: SourceCollection, id: string, after?: object) {
    const reference = firestore.collection(collection).doc(id);
    const before = (await reference.get()).data();
    await (after ? reference.set(after) : reference.delete());
    return () => aggregateRecord(server.context, collection, id, { before, after });
  }

  async function saveRecord<Item extends { id: string }>(name: SourceCollection, record: Item) {
    const runTrigger = await writeRecord(name, record.id, record);
    await runTrigger();
    return record;
  }

  return {
    ...server,
    firestore,
    rep,
    writeRecord,
    saveRecord,
    addSession: (fields: Partial<Session> = {}, user = rep) =>
      saveRecord('sessions', createSession(user, fields)),
    getReport: (filter: Partial<ReportFilter> = {}, caller = server.manager) =>
      server.call(caller, 'getReport', { filter: { ...JULY, ...filter } }),
    listPages: async () => (await getPages(firestore).where('orgId', '==', rep.orgId).get()).docs,
  };
}
