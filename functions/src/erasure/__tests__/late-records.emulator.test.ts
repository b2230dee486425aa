import { beforeEach, expect, test } from 'vitest';

import { createErasureScenario } from '../../../test-support/erasure-scenario';
import { logSessionToCrm } from '../../crm/logging/log-session';
import { redactIfErased, redactPersonalisationIfErased } from '../redact-late-records';

let scenario;
beforeEach(async () => {
  scenario = await createErasureScenario();
});

const UPLOADS = {
  async session({ session }) {
    await scenario.storeRecord('sessions', session);
    await redactIfErased(scenario.context, 'sessions', session.id);
  },
  async personalisation({ personalisation }) {
    await scenario.storeRecord('personalisations', personalisation);
    await redactPersonalisationIfErased(scenario.context, personalisation.id);
  },
  send: ({ session }) => scenario.deliverSend(scenario.createSendFields({ sessionId: session.id })),
};

test.each(['session', 'personalisation', 'send'])('redacts a late %s', async (name) => {
  const meeting = scenario.createMeeting();
  await scenario.eraseAddress();

  await UPLOADS[name](meeting);

  expect(await scenario.findCollectionsWith()).toEqual([]);
});

test.each([
  ['session', 'personalisation', 'send'],
  ['send', 'session', 'personalisation'],
  ['personalisation', 'send', 'session'],
])('redacts a late meeting with no address in the order %s, %s, %s', async (...names) => {
  const meeting = scenario.createMeeting({ clientEmail: null });
  await scenario.eraseAddress();

  for (const name of names) await UPLOADS[name](meeting);

  expect(await scenario.findCollectionsWith()).toEqual([]);
});

test('redacts a meeting that arrives after the job has passed its collection', async () => {
  await scenario.requestErasure();
  await scenario.runJobPage();

  await UPLOADS.session(scenario.createMeeting());

  expect(await scenario.findCollectionsWith()).toEqual([]);
});

test('redacts uploads that race with the erasure', async () => {
  const meeting = scenario.createMeeting();

  await Promise.all([
    scenario.eraseAddress(),
    ...Object.values(UPLOADS).map((upload) => upload(meeting)),
  ]);

  expect(await scenario.findCollectionsWith()).toEqual([]);
}, 60_000);

test('redacts a meeting from uploadLateSessions', async () => {
  const { session, personalisation } = scenario.createMeeting();
  await scenario.eraseAddress();

  const input = { sessions: [session], personalisations: [personalisation] };
  await scenario.call(scenario.rep, 'uploadLateSessions', input);
  await redactIfErased(scenario.context, 'sessions', session.id);

  expect(await scenario.findCollectionsWith()).toEqual([]);
});

test('a repeated upload does not restore a redacted meeting', async () => {
  const session = await scenario.addMeeting();
  await scenario.eraseAddress();

  const input = { sessions: [session], personalisations: [] };
  await scenario.call(scenario.rep, 'uploadLateSessions', input);

  expect(await scenario.findCollectionsWith()).toEqual([]);
});

test('does not send an email that was written before the erasure', async () => {
  await scenario.eraseAddress();

  const send = await scenario.deliverSend(scenario.createSendFields());

  expect(send).toMatchObject({ status: 'failed', errorCode: 'client-erased' });
  expect(scenario.mailer.sentEmails).toEqual([]);
});

test("does not send a colleague's follow-up before its meeting's trigger has run", async () => {
  await scenario.eraseAddress();
  const session = await scenario.addMeeting();

  await scenario.deliverSend({ to: 'colleague@example.com', sessionId: session.id });

  expect(scenario.mailer.sentEmails).toEqual([]);
});

test('redacts a late CRM log request instead of attempting it', async () => {
  const session = await scenario.addMeeting();
  await scenario.eraseAddress();
  await scenario.addLogRequest(session);

  await logSessionToCrm(scenario.context, session.id);

  expect(await scenario.getRecord('crmLogRequests', session.id)).toMatchObject({
    contactName: '',
    errorCode: 'client-erased',
  });
});

test('keeps a meeting that was held after the erasure', async () => {
  await scenario.eraseAddress();
  scenario.clock.now += 1;
  const meeting = scenario.createMeeting();

  await UPLOADS.session(meeting);

  expect(await scenario.getRecord('sessions', meeting.session.id)).toEqual(meeting.session);
});

test('sends an email that was written after the erasure', async () => {
  await scenario.eraseAddress();
  scenario.clock.now += 1;

  const send = await scenario.deliverSend(scenario.createSendFields());

  expect(send).toMatchObject({ status: 'sent', to: scenario.address });
});
