import { AppError, type Assignment } from '@deckroam/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { getOrganisationRecords } from '../store/records';

async function validateAssigneeIds(
  firestore: Firestore,
  collection: 'teams' | 'users',
  orgId: string,
  ids: string[],
): Promise<string[]> {
  const records = await getOrganisationRecords(firestore, collection, orgId, ids);
  const unknownId = ids.find((id) => !records.has(id));
  if (unknownId) {
    throw new AppError('invalid-input', `${collection}/${unknownId} is not in orgId ${orgId}`);
  }
  return [...new Set(ids)];
}

/** Returns `assignment` without duplicates. Throws if an id is not a record of the organisation. */
export async function validateAssignment(
  firestore: Firestore,
  orgId: string,
  assignment: Assignment,
): Promise<Assignment> {
  const [assignedTeamIds, assignedUserIds] = await Promise.all([
    validateAssigneeIds(firestore, 'teams', orgId, assignment.assignedTeamIds),
    validateAssigneeIds(firestore, 'users', orgId, assignment.assignedUserIds),
  ]);
  return { assignedTeamIds, assignedUserIds };
}
