import { LATE_UPLOAD_PERIOD_MS, LIMITS, UNKNOWN_CLIENT } from '@deckroam/domain';
import { beforeEach, expect, test } from 'vitest';

import { createSession } from '../../../test-support/session-builder';
import { createId, createTestServer, matchFailure } from '../../../test-support/test-server';

let server;
let rep;
beforeEach(async () => {
  server = await createTestServer();
  rep = await server.addUser({ role: 'rep' });
  await server.call(server.admin, 'setUserActive', { userId: rep.id, active: false });
});

function uploadSessions(sessions, caller = rep) {
  return server.call(caller, 'uploadLateSessions', { sessions, personalisations: [] });
}

test('stores a Session on the last day and returns nothing', async () => {
  const session = createSession(rep);
  server.clock.now += LATE_UPLOAD_PERIOD_MS;

  expect(await uploadSessions([session])).toEqual({});

  expect(await server.getRecord('sessions', session.id)).toEqual(session);
});

test('stores a Personalisation', async () => {
  const record = {
    ...UNKNOWN_CLIENT,
    id: createId(rep),
    orgId: rep.orgId,
    userId: rep.id,
    presentationId: 'presentation',
    contactRef: null,
    values: {},
    skippedSlideIds: [],
    createdAt: 1,
  };

  await server.call(rep, 'uploadLateSessions', { sessions: [], personalisations: [record] });

  expect(await server.getRecord('personalisations', record.id)).toEqual(record);
});

test('never replaces a stored Session', async () => {
  const session = createSession(rep);
  await uploadSessions([session]);

  await uploadSessions([{ ...session, notes: 'Changed' }]);

  expect(await server.getRecord('sessions', session.id)).toEqual(session);
});

test('refuses after the period', async () => {
  server.clock.now += LATE_UPLOAD_PERIOD_MS + 1;

  await expect(uploadSessions([createSession(rep)])).rejects.toMatchObject(
    matchFailure('late-upload-expired'),
  );
});

test('refuses a deleted user', async () => {
  await server.call(server.manager, 'deleteAccount', {});

  await expect(
    uploadSessions([createSession(server.manager)], server.manager),
  ).rejects.toMatchObject(matchFailure('late-upload-expired'));
});

test.each([
  ['another user', { userId: 'other' }, 'not-owner'],
  ['another organisation', { orgId: 'other' }, 'not-owner'],
  ['another id prefix', { id: 'other_a' }, 'invalid-input'],
  ['crmLogged', { crmLogged: true }, 'invalid-input'],
  ['erasedAt', { erasedAt: 1 }, 'invalid-input'],
  ['an unknown field', { unknownField: 1 }, 'invalid-input'],
  ['an unnormalised address', { clientEmail: 'Client@example.com' }, 'invalid-input'],
  ['oversized notes', { notes: '😀'.repeat(LIMITS.textLength + 1) }, 'invalid-input'],
])('refuses a Session with %s', async (_name, fields, code) => {
  await expect(uploadSessions([createSession(rep, fields)])).rejects.toMatchObject(
    matchFailure(code),
  );
});
