import { getTeamConversationId } from '@deckroam/domain';
import { beforeEach, expect, test } from 'vitest';

import { createMessage, getUnreadCount } from '../../../test-support/messages';
import { createTestServer } from '../../../test-support/test-server';
import { numberMessages } from '../number-messages';
import { reconcileTeam, reconcileUserTeams } from '../team-conversations';

let server, teamId, conversationId, rep;
beforeEach(async () => {
  server = await createTestServer();
  teamId = await server.addTeam();
  conversationId = getTeamConversationId(teamId);
  rep = await addMember();
});

const addMember = (fields = {}) => server.addUser({ role: 'rep', teamIds: [teamId], ...fields });
const getConversation = () => server.getRecord('conversations', conversationId);
const getMemberIds = async () => (await getConversation()).memberIds;
const runTeamTrigger = () => reconcileTeam(server.context, teamId);
const runJoinTrigger = (user) => reconcileUserTeams(server.context, user.id, undefined, user);
const runChangeTrigger = (user, fields) =>
  reconcileUserTeams(server.context, user.id, user, { ...user, ...fields });
const deleteTeam = () => server.context.firestore.doc(`teams/${teamId}`).delete();

async function postMessage() {
  await createMessage(server, rep, conversationId);
  await numberMessages(server.context, conversationId);
}

test('a new team gets a conversation of its active members', async () => {
  await addMember({ active: false });

  await runTeamTrigger();

  expect(await getConversation()).toMatchObject({
    kind: 'team',
    title: 'Demo Team',
    teamId,
    memberIds: [rep.id],
  });
});

test('concurrent joins before the team’s trigger add every member once', async () => {
  const users = [rep, ...(await Promise.all(Array.from({ length: 9 }, () => addMember())))];

  await Promise.all([...users, rep].map(runJoinTrigger));

  expect((await getMemberIds()).toSorted()).toEqual(users.map(({ id }) => id).toSorted());
});

test.each([{ teamIds: [] }, { active: false }])(
  'the change %j removes a member',
  async (fields) => {
    await runTeamTrigger();
    await server.updateRecord('users', rep.id, fields);

    await runChangeTrigger(rep, fields);

    expect(await getMemberIds()).toEqual([]);
  },
);

test('a late join trigger does not add a user who has since left', async () => {
  await server.updateRecord('users', rep.id, { teamIds: [] });

  await runJoinTrigger(rep);

  expect(await getMemberIds()).toEqual([]);
});

test('a late leave trigger does not remove a user who has since rejoined', async () => {
  await runTeamTrigger();

  await runChangeTrigger(rep, { teamIds: [] });

  expect(await getMemberIds()).toEqual([rep.id]);
});

test('renaming the team renames the conversation and keeps its messages', async () => {
  await runTeamTrigger();
  await postMessage();
  await server.updateRecord('teams', teamId, { name: 'West' });

  await runTeamTrigger();

  expect(await getConversation()).toMatchObject({ title: 'West', messageCount: 1 });
});

test('a deleted team’s conversation has no members, even after a late join trigger', async () => {
  await runTeamTrigger();
  await deleteTeam();

  await runTeamTrigger();
  await runJoinTrigger(rep);

  expect(await getMemberIds()).toEqual([]);
});

test.each([
  ['user', runJoinTrigger],
  ['team', runTeamTrigger],
])('the %s trigger leaves only messages after the join unread', async (_name, runTrigger) => {
  await runTeamTrigger();
  await postMessage();
  const user = await addMember();

  await runTrigger(user);
  await postMessage();
  await runTrigger(user);

  expect(await getUnreadCount(server, user, conversationId)).toBe(1);
});
