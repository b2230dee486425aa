import { beforeEach, expect, test } from 'vitest';

import { createCrmLogScenario } from '../../../test-support/crm-log-scenario';
import { createErasureScenario } from '../../../test-support/erasure-scenario';
import { createSession } from '../../../test-support/session-builder';
import { createTestServer, matchFailure } from '../../../test-support/test-server';
import { beginAttempt, updateLeasedRecords } from '../../crm/logging/log-jobs';

let scenario;
beforeEach(async () => {
  scenario = await createErasureScenario();
});

async function listStartTimes(fields) {
  const input = { userId: null, latestStartedAt: null, after: null, ...fields };
  const { meetings } = await scenario.call(scenario.admin, 'listMeetings', input);
  return meetings.map(({ startedAt }) => startedAt);
}

async function eraseCrmMeeting({ server, rep, sessionId }) {
  await server.call(rep, 'eraseMeeting', { sessionId });
}

test.each(['rep', 'admin'])('the %s erases a meeting with its linked records', async (role) => {
  const session = await scenario.addMeeting({ clientEmail: null });
  await scenario.deliverSend(scenario.createSendFields({ sessionId: session.id }));

  await scenario.call(scenario[role], 'eraseMeeting', { sessionId: session.id });

  expect(await scenario.findCollectionsWith()).toEqual([]);
});

test("keeps the client's other meetings", async () => {
  const [session, otherSession] = [await scenario.addMeeting(), await scenario.addMeeting()];

  await scenario.call(scenario.rep, 'eraseMeeting', { sessionId: session.id });

  expect(await scenario.getRecord('sessions', otherSession.id)).toEqual(otherSession);
});

test("refuses a manager another user's meeting", async () => {
  const { id } = await scenario.addMeeting();

  await expect(
    scenario.call(scenario.manager, 'eraseMeeting', { sessionId: id }),
  ).rejects.toMatchObject(matchFailure('not-owner'));
});

test("refuses another organisation's administrator", async () => {
  const { id } = await scenario.addMeeting();
  const { admin } = await createTestServer();

  await expect(scenario.call(admin, 'eraseMeeting', { sessionId: id })).rejects.toMatchObject(
    matchFailure('not-found'),
  );
});

test('a running CRM attempt loses its lease', async () => {
  const crm = await createCrmLogScenario();
  const attempt = await beginAttempt(crm.server.context, crm.sessionId);

  await eraseCrmMeeting(crm);

  expect(await updateLeasedRecords(crm.server.context, attempt, { job: {} })).toBe(false);
});

test('a CRM retry is refused', async () => {
  const crm = await createCrmLogScenario();

  await eraseCrmMeeting(crm);

  await expect(crm.retryLog()).rejects.toMatchObject(matchFailure('client-erased'));
});

test("lists one rep's meetings up to a time, newest first", async () => {
  await scenario.storeRecord('sessions', createSession(scenario.manager, { startedAt: 2 }));
  for (const startedAt of [1, 3, 4]) await scenario.addMeeting({ startedAt });

  expect(await listStartTimes({ userId: scenario.rep.id, latestStartedAt: 3 })).toEqual([3, 1]);
});

test('continues the list after a meeting', async () => {
  await scenario.addMeeting({ startedAt: 1 });
  const after = await scenario.addMeeting({ startedAt: 2 });

  expect(await listStartTimes({ after })).toEqual([1]);
});
