import { beforeEach, describe, expect, test } from 'vitest';

import { inviteUser } from '../../../test-support/administration';
import { createTestServer, matchFailure } from '../../../test-support/test-server';
import { updateUser } from '../update-user';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

test('changes the role and keeps the teams', async () => {
  const rep = await server.addUser({ role: 'rep', teamIds: [await server.addTeam()] });

  await server.call(server.admin, 'updateUser', { userId: rep.id, role: 'manager' });

  expect(await server.getRecord('users', rep.id)).toEqual({ ...rep, role: 'manager' });
});

test.each([{ role: 'admin' }, { teamIds: [] }])(
  'a rep cannot give themselves %j',
  async (change) => {
    const rep = await server.addUser({ role: 'rep' });

    await expect(
      server.call(rep, 'updateUser', { userId: rep.id, ...change }),
    ).rejects.toMatchObject(matchFailure('permission-denied'));
  },
);

test('refuses a caller who was demoted after authentication', async () => {
  await server.updateRecord('users', server.admin.id, { role: 'rep' });

  const update = updateUser(server.context, server.admin, {
    userId: server.admin.id,
    role: 'admin',
  });

  await expect(update).rejects.toMatchObject({ code: 'stale-token' });
});

test.each([
  ['updateUser', { role: 'admin' }],
  ['setUserActive', { active: false }],
  ['resendInvitation', {}],
  ['cancelInvitation', {}],
])('%s treats a user of another organisation as missing', async (name, input) => {
  const { id: userId } = await inviteUser(await createTestServer());

  await expect(server.call(server.admin, name, { userId, ...input })).rejects.toMatchObject(
    matchFailure('not-found'),
  );
});

test('refuses a team of another organisation', async () => {
  const teamIds = [await (await createTestServer()).addTeam()];

  await expect(
    server.call(server.admin, 'updateUser', { userId: server.manager.id, teamIds }),
  ).rejects.toMatchObject(matchFailure('not-found'));
});

test('reactivation restores the user', async () => {
  const userId = server.manager.id;
  await server.call(server.admin, 'setUserActive', { userId, active: false });

  await server.call(server.admin, 'setUserActive', { userId, active: true });

  expect(await server.getRecord('users', userId)).toEqual(server.manager);
});

describe.each([
  ['updateUser', { role: 'rep' }],
  ['setUserActive', { active: false }],
  ['deleteAccount', {}],
])('%s', (name, input) => {
  const removeAdministrator = (caller, user) =>
    server.call(caller, name, { userId: user.id, ...input });

  test('keeps the last administrator, beside an invited and a deactivated one', async () => {
    await inviteUser(server, { role: 'admin' });
    await server.addUser({ role: 'admin', active: false });

    await expect(removeAdministrator(server.admin, server.admin)).rejects.toMatchObject(
      matchFailure('last-administrator'),
    );
  });

  test('lets only one of two administrators remove themselves at once', async () => {
    const admins = [server.admin, await server.addUser({ role: 'admin' })];

    const results = await Promise.allSettled(
      admins.map((admin) => removeAdministrator(admin, admin)),
    );

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

test('lets only one of two administrators demote the other at once', async () => {
  const [first, second] = [server.admin, await server.addUser({ role: 'admin' })];

  const results = await Promise.allSettled([
    server.call(first, 'updateUser', { userId: second.id, role: 'rep' }),
    server.call(second, 'updateUser', { userId: first.id, role: 'rep' }),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
