import { AppError, createActiveUsersQuery, LIMITS } from '@deckroam/domain';
import { beforeEach, expect, test, vi } from 'vitest';

import { addUser } from '../../../../test-support/builders';
import { FakeDevice } from '../../../../test-support/fake-device';
import { FakeServer } from '../../../../test-support/fake-server';
import { signInAs, syncWorkspace } from '../../../../test-support/test-app';
import { Administration } from '../administration';
import { DIRECTORY_QUERY_KEY, TEAMS_QUERY_KEY } from '../directory-cache';

let workspace, administration, rep;

const getCached = (queryKey) => workspace.queryCache.client.getQueryData(queryKey);
const createEmails = (count) => Array.from({ length: count }, (_, index) => `${index}@example.com`);

beforeEach(async () => {
  const server = new FakeServer();
  const admin = addUser(server, { role: 'admin' });
  rep = addUser(server, { role: 'rep', teamIds: [] });
  ({ workspace } = await signInAs(new FakeDevice(server), admin));
  await syncWorkspace(workspace);
  const users = await workspace.context.backend.queryAllRecords(createActiveUsersQuery(admin));
  workspace.queryCache.client.setQueryData(DIRECTORY_QUERY_KEY, users);
  workspace.queryCache.client.setQueryData(TEAMS_QUERY_KEY, []);
  administration = new Administration(workspace);
  return () => workspace.close();
});

test('adds a list longer than one request to the directory', async () => {
  const emails = createEmails(LIMITS.invitationsPerRequest + 1);

  await administration.inviteUsers({ emails, role: 'rep', teamIds: [] });

  const cachedEmails = getCached(DIRECTORY_QUERY_KEY).map(({ email }) => email);
  expect(cachedEmails).toEqual(expect.arrayContaining(emails));
});

test('keeps the results of earlier batches when one fails', async () => {
  const results = [{ email: '0@example.com', status: 'invited' }];
  vi.spyOn(workspace.context.backend, 'call')
    .mockResolvedValueOnce({ results })
    .mockRejectedValueOnce(new AppError('unavailable', 'the connection was lost'));
  const emails = createEmails(LIMITS.invitationsPerRequest + 1);

  const outcome = await administration.inviteUsers({ emails, role: 'rep', teamIds: [] });

  expect(outcome).toEqual({ results, errorCode: 'unavailable' });
});

test('removes a deactivated user from the directory', async () => {
  await administration.setUserActive(rep.id, false);

  expect(getCached(DIRECTORY_QUERY_KEY).map(({ id }) => id)).not.toContain(rep.id);
});

test('removes a deleted team from the lists and from its members', async () => {
  const teamId = workspace.context.createRecordId();
  const getTeamIds = () => getCached(DIRECTORY_QUERY_KEY).flatMap(({ teamIds }) => teamIds);
  await administration.saveTeam(teamId, 'East');
  await administration.setTeamMembers({ teamId, addedUserIds: [rep.id], removedUserIds: [] });
  expect(getTeamIds()).toContain(teamId);

  await administration.deleteTeam(teamId);

  expect(getCached(TEAMS_QUERY_KEY)).toEqual([]);
  expect(getTeamIds()).not.toContain(teamId);
});
