import { LIMITS } from '@deckroam/domain';
import { beforeEach, expect, test, vi } from 'vitest';

import { runCleanupJobs } from '../../../test-support/administration';
import { createReadyDocument, publishFirstPage } from '../../../test-support/content';
import { createId, createTestServer, matchFailure } from '../../../test-support/test-server';
import { CLEANUP_PAGE_SIZE } from '../../organisations/cleanup-jobs';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

function saveTeam(name, teamId = createId(server.admin)) {
  return server.call(server.admin, 'saveTeam', { teamId, name });
}

function setMembers(teamId, addedUserIds, removedUserIds = []) {
  return server.call(server.admin, 'setTeamMembers', { teamId, addedUserIds, removedUserIds });
}

test('refuses a name that differs from another only by case and spacing', async () => {
  await saveTeam('North East');

  await expect(saveTeam('north  east')).rejects.toMatchObject(matchFailure('team-name-in-use'));
});

test('creates one of two teams that take a name at once', async () => {
  const results = await Promise.allSettled([saveTeam('North'), saveTeam('North')]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('renames a team to its own name in another case', async () => {
  const teamId = await server.addTeam();

  await saveTeam('DEMO TEAM', teamId);

  expect((await server.getRecord('teams', teamId)).name).toBe('DEMO TEAM');
});

test.each([
  ['saveTeam', { name: 'Taken' }, 'invalid-input'],
  ['deleteTeam', {}, 'not-found'],
  ['setTeamMembers', { addedUserIds: [], removedUserIds: [] }, 'not-found'],
])('%s refuses a team of another organisation', async (name, input, code) => {
  const teamId = await (await createTestServer()).addTeam();

  await expect(server.call(server.admin, name, { teamId, ...input })).rejects.toMatchObject(
    matchFailure(code),
  );
});

test('adds and removes members and keeps their other teams', async () => {
  const teamId = await server.addTeam();
  const rep = await server.addUser({ role: 'rep', teamIds: ['other', teamId] });

  await setMembers(teamId, [server.manager.id], [rep.id]);

  expect((await server.getRecord('users', server.manager.id)).teamIds).toEqual([teamId]);
  expect((await server.getRecord('users', rep.id)).teamIds).toEqual(['other']);
});

test('refuses a member who is in the maximum number of teams', async () => {
  const teamIds = Array.from({ length: LIMITS.teamsPerUser }, (_, index) => String(index));
  const rep = await server.addUser({ role: 'rep', teamIds });

  await expect(setMembers(await server.addTeam(), [rep.id])).rejects.toMatchObject(
    matchFailure('user-team-limit'),
  );
});

test('deleting a team unassigns it and increments the content revision', async () => {
  const teamId = await server.addTeam();
  const document = await createReadyDocument(server);
  const presentation = await publishFirstPage(server, document);
  await server.updateRecord('documents', document.id, { assignedTeamIds: [teamId] });
  await server.updateRecord('presentations', presentation.id, {
    assignedTeamIds: [teamId, 'other'],
  });
  const revision = await server.getContentRevision();

  await server.call(server.admin, 'deleteTeam', { teamId });
  await runCleanupJobs(server);

  expect((await server.getRecord('documents', document.id)).assignedTeamIds).toEqual([]);
  expect((await server.getRecord('presentations', presentation.id)).assignedTeamIds).toEqual([
    'other',
  ]);
  expect(await server.getContentRevision()).toBeGreaterThan(revision);
});

test('deleting a team removes more than one page of members, after a failed attempt', async () => {
  const { firestore } = server.context;
  const teamId = await server.addTeam();
  const batch = firestore.batch();
  for (let index = 0; index <= CLEANUP_PAGE_SIZE; index++) {
    batch.create(firestore.collection('users').doc(), {
      orgId: server.admin.orgId,
      teamIds: [teamId],
    });
  }
  await batch.commit();
  await server.call(server.admin, 'deleteTeam', { teamId });
  vi.spyOn(firestore, 'runTransaction').mockRejectedValueOnce(new Error('unavailable'));
  await expect(runCleanupJobs(server)).rejects.toThrow('unavailable');

  await runCleanupJobs(server);

  const members = await firestore
    .collection('users')
    .where('teamIds', 'array-contains', teamId)
    .get();
  expect(members.size).toBe(0);
});
