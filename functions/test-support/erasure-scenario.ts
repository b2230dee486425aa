import { randomUUID } from 'node:crypto';

import { type Personalisation, QUEUED_CRM_LOG_STATE, type Session } from '@deckroam/domain';

import { createDeliveryFixture } from './email-delivery';
import { createSession } from './session-builder';
import { createId } from './test-server';
import { hashAddress } from '../src/email/suppressions';
import { getErasureJobs } from '../src/erasure/erasure-records';
import { runErasureJob } from '../src/erasure/run-erasure-job';

/** A rep who meets one client. Each personal value contains `marker`, which is unique to a test. */
export async function createErasureScenario() {
  const fixture = await createDeliveryFixture();
  const { context, clock, rep, admin } = fixture;
  const { firestore } = context;
  const marker = `marker${randomUUID().slice(0, 8)}`;
  const address = `${marker}@example.com`;
  const erasureId = hashAddress(context, rep.orgId, address);
  const client = {
    clientName: `Name ${marker}`,
    clientCompany: `Company ${marker}`,
    clientEmail: address,
    contactRef: `phone:${marker}`,
  };
  const values = { site: `Site ${marker}` };
  const captures = [{ key: 'Budget', value: `Answer ${marker}`, at: clock.now }];

  function createMeeting(fields: Partial<Session> = {}) {
    const session = createSession(rep, {
      ...client,
      presentationId: fixture.presentation.id,
      personalisationId: createId(rep),
      personalValues: values,
      notes: `Notes ${marker}`,
      captures,
      startedAt: clock.now,
      ...fields,
    });
    const personalisation: Personalisation = {
      ...client,
      id: String(session.personalisationId),
      orgId: rep.orgId,
      userId: rep.id,
      presentationId: session.presentationId,
      clientEmail: session.clientEmail,
      values,
      skippedSlideIds: [],
      createdAt: session.startedAt,
    };
    return { session, personalisation };
  }

  const storeRecord = (collection: string, record: { id: string }) =>
    firestore.collection(collection).doc(record.id).create(record);

  const createSendFields = (fields: object = {}) => ({
    to: address,
    toName: client.clientName,
    subject: `Subject ${marker}`,
    body: `Body ${marker}`,
    items: [fixture.createItem({ values, captures })],
    ...fields,
  });

  const requestErasure = (requestId: string = randomUUID()) =>
    fixture.call(admin, 'eraseClient', { address, requestId });
  const runJobPage = () => runErasureJob(context, erasureId);

  /** Does what the job's trigger does after each write. */
  async function finishJob(): Promise<void> {
    while ((await getErasureJobs(firestore).doc(erasureId).get()).exists) await runJobPage();
  }

  return {
    ...fixture,
    marker,
    address,
    createMeeting,
    storeRecord,
    createSendFields,
    requestErasure,
    runJobPage,
    finishJob,

    async addMeeting(fields?: Partial<Session>): Promise<Session> {
      const { session, personalisation } = createMeeting(fields);
      await storeRecord('sessions', session);
      await storeRecord('personalisations', personalisation);
      return session;
    },

    async addLogRequest({ id, orgId, userId }: Session): Promise<void> {
      const contact = { contactId: '003000000000001AAA', contactName: client.clientName };
      const request = { id, orgId, userId, ...contact, timeZone: 'UTC', createdAt: clock.now };
      await storeRecord('crmLogRequests', { ...request, ...QUEUED_CRM_LOG_STATE });
    },

    async eraseAddress(): Promise<void> {
      await requestErasure();
      await finishJob();
    },

    /** Scans the id and fields of every document in the database, and returns the collections. */
    async findCollectionsWith(text = marker): Promise<string[]> {
      const snapshots = await Promise.all(
        (await firestore.listCollections()).map((collection) => collection.get()),
      );
      const matches = snapshots
        .flatMap(({ docs }) => docs)
        .filter((record) => JSON.stringify([record.id, record.data()]).includes(text));
      return [...new Set(matches.map(({ ref }) => ref.parent.id))].sort();
    },
  };
}
