import { createTeamConversation, getTeamConversationId, type User } from '@deckroam/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { writeJoinMarkers } from './conversation-members';
import { createConversationOnce } from './create-conversation';
import type { ServerContext } from '../server-context';
import { getCollection, getRecord } from '../store/records';

type Membership = Pick<User, 'active' | 'teamIds'>;

function listActiveTeamIds(user: Partial<Membership> | undefined): string[] {
  return (user?.active && user.teamIds) || [];
}

/** Adds or removes one member according to current state, with four reads at any team size. */
async function reconcileTeamMember(
  { firestore, getTime }: ServerContext,
  teamId: string,
  userId: string,
): Promise<void> {
  const team = await getRecord(firestore, 'teams', teamId);
  if (!team) return;
  // Read outside the transaction: read locks would make concurrent joins abort each other.
  const conversation =
    (await getRecord(firestore, 'conversations', getTeamConversationId(teamId))) ??
    (await createConversationOnce(firestore, createTeamConversation(team, getTime())));

  await firestore.runTransaction(async (transaction) => {
    const [teamSnapshot, userSnapshot] = await Promise.all([
      transaction.get(getCollection(firestore, 'teams').doc(teamId)),
      transaction.get(getCollection(firestore, 'users').doc(userId)),
    ]);
    const user = userSnapshot.data();
    const isMember =
      teamSnapshot.exists && user?.orgId === team.orgId && listActiveTeamIds(user).includes(teamId);

    transaction.update(getCollection(firestore, 'conversations').doc(conversation.id), {
      memberIds: isMember ? FieldValue.arrayUnion(userId) : FieldValue.arrayRemove(userId),
    });
    if (isMember) writeJoinMarkers(firestore, transaction, conversation, [userId]);
  });
}

/** `before` and `after` select the teams to reconcile. Neither is taken as current state. */
export async function reconcileUserTeams(
  context: ServerContext,
  userId: string,
  before: Partial<Membership> | undefined,
  after: Partial<Membership> | undefined,
): Promise<void> {
  const previousIds = listActiveTeamIds(before);
  const nextIds = listActiveTeamIds(after);
  const changedIds = [...previousIds, ...nextIds].filter(
    (teamId) => previousIds.includes(teamId) !== nextIds.includes(teamId),
  );
  await Promise.all(changedIds.map((teamId) => reconcileTeamMember(context, teamId, userId)));
}

/** Sets the title and all members from current state. A deleted team's conversation has none. */
export async function reconcileTeam(
  { firestore, getTime }: ServerContext,
  teamId: string,
): Promise<void> {
  const reference = getCollection(firestore, 'conversations').doc(getTeamConversationId(teamId));
  await firestore.runTransaction(async (transaction) => {
    const team = (await transaction.get(getCollection(firestore, 'teams').doc(teamId))).data();
    const existing = (await transaction.get(reference)).data();
    if (!team) {
      if (existing) transaction.update(reference, { memberIds: [] });
      return;
    }

    const members = await transaction.get(
      getCollection(firestore, 'users')
        .where('orgId', '==', team.orgId)
        .where('active', '==', true)
        .where('teamIds', 'array-contains', teamId)
        .select(),
    );
    const memberIds = members.docs.map(({ id }) => id);
    const conversation = existing ?? createTeamConversation(team, getTime());
    transaction.set(reference, { ...conversation, title: team.name, memberIds });
    writeJoinMarkers(firestore, transaction, conversation, memberIds);
  });
}
