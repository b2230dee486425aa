import { isDeepStrictEqual } from 'node:util';

import { AppError, type CallableOutput, type ParsedInput, type User } from '@deckroam/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { assertManager, assertSameOrganisation } from '../auth/authorisation';
import type { ServerContext } from '../server-context';
import { getCollection, getOrganisationRecords, incrementContentRevision } from '../store/records';

/** Returns `ids` without duplicates. Throws if one is not a record of the organisation. */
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

/** Replaces the assignment. Any manager of the organisation may, not only the owner. */
export async function assignPresentation(
  context: ServerContext,
  caller: User,
  input: ParsedInput<'assignPresentation'>,
): Promise<CallableOutput<'assignPresentation'>> {
  assertManager(caller);
  const { firestore } = context;
  const [assignedTeamIds, assignedUserIds] = await Promise.all([
    validateAssigneeIds(firestore, 'teams', caller.orgId, input.assignedTeamIds),
    validateAssigneeIds(firestore, 'users', caller.orgId, input.assignedUserIds),
  ]);

  const reference = getCollection(firestore, 'presentations').doc(input.presentationId);
  return firestore.runTransaction(async (transaction) => {
    const previous = (await transaction.get(reference)).data();
    assertSameOrganisation(caller, previous);
    const assigned = { ...previous, assignedTeamIds, assignedUserIds };
    if (isDeepStrictEqual(assigned, previous)) return { presentation: previous };

    const presentation = { ...assigned, updatedAt: context.getTime() };
    transaction.set(reference, presentation);
    incrementContentRevision(firestore, transaction, caller.orgId);
    return { presentation };
  });
}
