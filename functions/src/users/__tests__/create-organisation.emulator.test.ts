import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { createEmail, createTestServer } from '../../../test-support/test-server';
import { createOrganisation } from '../create-organisation';
import { findUserByEmail } from '../user-emails';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

function createWithAdmin(email, id = randomUUID()) {
  const admin = { email, displayName: 'Demo Admin' };
  return createOrganisation(server.context, { id, name: 'Example', admin });
}

test('makes the administrator findable by the normalised address', async () => {
  const email = createEmail();

  const { organisation } = await createWithAdmin(` ${email.toUpperCase()}`);

  expect(await findUserByEmail(server.context.firestore, email)).toMatchObject({
    orgId: organisation.id,
    role: 'admin',
    active: true,
    invitedAt: null,
    deactivatedAt: null,
    deletedAt: null,
  });
});

test('creates nothing for an address that is in use', async () => {
  const id = randomUUID();

  await expect(createWithAdmin(server.manager.email, id)).rejects.toMatchObject({
    code: 'email-in-use',
  });
  expect(await server.getRecord('organisations', id)).toBeUndefined();
});

test('gives an address to only one of two concurrent organisations', async () => {
  const email = createEmail();

  const results = await Promise.allSettled([createWithAdmin(email), createWithAdmin(email)]);

  expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test.each([
  [{ orgId: 'missing' }, 'not-found'],
  [{ id: 'with_underscore' }, 'invalid-input'],
])('createUser refuses %j with %s', async (fields, code) => {
  await expect(server.addUser({ role: 'rep', ...fields })).rejects.toMatchObject({ code });
});
