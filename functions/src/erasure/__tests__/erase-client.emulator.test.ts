import { beforeEach, expect, test } from 'vitest';

import { createErasureScenario } from '../../../test-support/erasure-scenario';
import { createSession } from '../../../test-support/session-builder';
import { createTestServer, matchFailure } from '../../../test-support/test-server';
import { listRows } from '../../reports/column-block';
import { getPages } from '../../reports/fact-pages';
import { hashText } from '../../reports/facts';
import { readBlock } from '../../reports/page-content';
import { syncFacts } from '../../reports/sync-facts';
import { recordViewerEvents } from '../../share/tracking/record-viewer-events';
import { JOB_PAGE_SIZE } from '../run-erasure-job';

const OTHER_ADDRESS = 'colleague@example.com';

let scenario;
beforeEach(async () => {
  scenario = await createErasureScenario();
});

const getErasure = async () =>
  (await scenario.call(scenario.admin, 'listErasures', {})).erasures[0];
const getSession = ({ id }) => scenario.getRecord('sessions', id);

/** A meeting with no address, which has follow-ups to the client and to a colleague. */
async function addLinkedRecords() {
  const { context, marker, createSendFields, deliverSend } = scenario;
  const session = await scenario.addMeeting({ clientEmail: null });
  await scenario.addLogRequest(session);
  const send = await deliverSend(createSendFields({ sessionId: session.id }));
  await deliverSend(createSendFields({ sessionId: session.id, to: OTHER_ADDRESS }));
  const events = [{ type: 'answer', itemIndex: 0, key: 'Budget', value: `Changed ${marker}` }];
  await recordViewerEvents(context, send.id, { batchId: marker, events });
  await scenario.updateRecord('emailSends', send.id, { errorDetail: `550 ${marker}` });
  const aggregateReport = async () => {
    await syncFacts(context.firestore, 'sessions', [session.id]);
    await syncFacts(context.firestore, 'emailSends', [send.id]);
  };
  await aggregateReport();
  return { session, aggregateReport };
}

test('leaves no personal value in any document', async () => {
  await scenario.addMeeting();
  await addLinkedRecords();
  expect(await scenario.findCollectionsWith()).toEqual([
    'crmLogRequests',
    'emailActivities',
    'emailSends',
    'personalisations',
    'sessions',
    'shareTrackingStates',
  ]);

  await scenario.eraseAddress();

  expect(await scenario.findCollectionsWith()).toEqual([]);
  expect(await scenario.findCollectionsWith(OTHER_ADDRESS)).toEqual([]);
});

test('removes the hash of an answer from the report aggregates', async () => {
  const { aggregateReport } = await addLinkedRecords();
  const answerHash = hashText(`Answer ${scenario.marker}`);
  const listCompactedHashes = async () =>
    (await getPages(scenario.context.firestore).get()).docs
      .flatMap((page) => listRows(readBlock(page.data(), 'sessions', 'details')))
      .flatMap(({ valueHashes }) => valueHashes);
  expect(await listCompactedHashes()).toContain(answerHash);

  await scenario.eraseAddress();
  await aggregateReport();

  expect(await listCompactedHashes()).not.toContain(answerHash);
  expect(await scenario.findCollectionsWith(answerHash)).toEqual([]);
});

test('keeps every figure of a report', async () => {
  const { aggregateReport } = await addLinkedRecords();
  const day = new Date(scenario.clock.now).toISOString().slice(0, 10);
  const getReport = () =>
    scenario.call(scenario.admin, 'getReport', { filter: { fromDay: day, toDay: day } });
  const report = await getReport();
  expect(JSON.stringify(report)).toContain('Budget');

  await scenario.eraseAddress();
  await aggregateReport();

  expect(await getReport()).toEqual(report);
});

test('previews the records that it then redacts', async () => {
  await scenario.addMeeting();
  await addLinkedRecords();
  const address = `Sample Client <${scenario.address.toUpperCase()}>`;

  const preview = await scenario.call(scenario.admin, 'previewErasure', { address });
  await scenario.eraseAddress();

  const counts = { sessions: 2, emailSends: 2, personalisations: 2, crmLogRequests: 1 };
  expect(preview).toEqual({ counts, isLowerBound: false });
  expect(await getErasure()).toMatchObject({ counts, completedAt: scenario.clock.now });
});

test('stores the address nowhere while the job is unfinished', async () => {
  await scenario.requestErasure();

  expect(await scenario.findCollectionsWith()).toEqual([]);
});

test('counts each record once over several pages and a duplicate trigger', async () => {
  const sessionCount = JOB_PAGE_SIZE + 2;
  await Promise.all(Array.from({ length: sessionCount }, () => scenario.addMeeting()));
  await scenario.requestErasure();

  await Promise.all([scenario.runJobPage(), scenario.runJobPage()]);
  expect((await getErasure()).completedAt).toBeNull();
  await scenario.finishJob();

  expect((await getErasure()).counts).toMatchObject({ sessions: sessionCount });
  expect(await scenario.findCollectionsWith()).toEqual([]);
}, 60_000);

test('a repeated request changes nothing', async () => {
  await scenario.requestErasure('request');
  await scenario.finishJob();
  const erasure = await getErasure();
  scenario.clock.now += 1_000;

  expect(await scenario.requestErasure('request')).toEqual({ erasure });
});

test('increments the erasure revision on completion', async () => {
  await scenario.eraseAddress();

  const organisation = await scenario.getRecord('organisations', scenario.organisation.id);
  expect(organisation.erasureRevision).toBe(1);
});

test('records an audit event', async () => {
  await scenario.eraseAddress();

  const { docs } = await scenario.context.firestore
    .collection('auditEvents')
    .where('actorId', '==', scenario.admin.id)
    .get();
  expect(docs.map((event) => event.get('action'))).toContain('client-erased');
});

test('redacts a stored meeting that a wrong clock dated in the future', async () => {
  await scenario.addMeeting({ startedAt: Date.UTC(2100, 0) });
  scenario.clock.now = Date.now() + 1_000;

  await scenario.eraseAddress();

  expect(await scenario.findCollectionsWith()).toEqual([]);
});

test('redacts a meeting whose answers are malformed', async () => {
  await scenario.addMeeting({ captures: [scenario.marker] });

  await scenario.eraseAddress();

  expect(await scenario.findCollectionsWith()).toEqual([]);
});

test('keeps the same address in another organisation', async () => {
  const session = createSession((await createTestServer()).manager, {
    clientEmail: scenario.address,
  });
  await scenario.storeRecord('sessions', session);

  await scenario.eraseAddress();

  expect(await getSession(session)).toEqual(session);
});

test("keeps another user's meeting that a send names", async () => {
  const session = createSession(scenario.manager);
  await scenario.storeRecord('sessions', session);
  await scenario.queueSend({ to: scenario.address, sessionId: session.id });

  await scenario.eraseAddress();

  expect(await getSession(session)).toEqual(session);
});

test.each([
  ['previewErasure', { address: 'client@example.com' }],
  ['eraseClient', { address: 'client@example.com', requestId: 'a' }],
  ['listErasures', {}],
  ['listMeetings', { userId: null, latestStartedAt: null, after: null }],
])('%s refuses a manager', async (name, input) => {
  await expect(scenario.call(scenario.manager, name, input)).rejects.toMatchObject(
    matchFailure('permission-denied'),
  );
});
