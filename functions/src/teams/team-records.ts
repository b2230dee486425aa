import type { Team, User } from '@deckroam/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { assertSameOrganisation } from '../auth/authorisation';
import { getCollection } from '../store/records';

export function getTeamReference(firestore: Firestore, teamId: string) {
  return getCollection(firestore, 'teams').doc(teamId);
}

/** Throws unless the team is in the caller's organisation. */
export async function readTeam(
  firestore: Firestore,
  transaction: Transaction,
  caller: User,
  teamId: string,
): Promise<Team> {
  const team = (await transaction.get(getTeamReference(firestore, teamId))).data();
  assertSameOrganisation(caller, team);
  return team;
}

/** Returns one team for each distinct id. */
export function readTeams(
  firestore: Firestore,
  transaction: Transaction,
  caller: User,
  teamIds: string[],
): Promise<Team[]> {
  const distinctIds = [...new Set(teamIds)];
  return Promise.all(distinctIds.map((id) => readTeam(firestore, transaction, caller, id)));
}
